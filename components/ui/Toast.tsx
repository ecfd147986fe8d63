import { type ReactElement, useEffect, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { createStylesHook } from '@/lib/theme/hooks';
import { FLOATING_SHADOW, MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/lib/theme/tokens';

import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

type ToastAction = { label: string; accessibilityLabel?: string; onPress: () => void };
type Toast = { message: string; action?: ToastAction };

const DURATION_MS = 5000;
/** Time to hear the message, and then to move a screen reader's focus to the action. */
const SCREEN_READER_DURATION_MS = 30_000;
/** Clears the header of every screen, so the back button stays reachable. */
const TOP_OFFSET = 80;

const useToastStore = create<{ toast?: Toast }>(() => ({}));

export function showToast(message: string, action?: ToastAction): void {
  useToastStore.setState({ toast: { message, action } });
}

export function hideToast(): void {
  useToastStore.setState({ toast: undefined });
}

export function ToastHost(): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);
  const [hasScreenReader, setHasScreenReader] = useState(false);
  useEffect(() => {
    if (toast) void AccessibilityInfo.isScreenReaderEnabled().then(setHasScreenReader);
  }, [toast]);
  useAnnouncement(toast?.message);
  useEffect(() => {
    if (!toast) return;
    const isExtended = hasScreenReader && toast.action !== undefined;
    const timer = setTimeout(hideToast, isExtended ? SCREEN_READER_DURATION_MS : DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, hasScreenReader]);
  useEffect(() => hideToast, []);

  if (!toast) return null;
  const { message, action } = toast;
  const runAction = (): void => {
    hideToast();
    action?.onPress();
  };
  return (
    <View
      pointerEvents={action ? 'box-none' : 'none'}
      style={[styles.host, { top: insets.top + TOP_OFFSET }]}
    >
      <Animated.View key={message} entering={FadeInUp.duration(180)} style={styles.toast}>
        <Text variant="captionStrong" color="background" style={styles.message}>
          {message}
        </Text>
        {action && (
          <Touchable
            aria-label={action.accessibilityLabel ?? action.label}
            onPress={runAction}
            style={styles.action}
          >
            <Text variant="captionStrong" color="background" style={styles.actionLabel}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </Animated.View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  host: { position: 'absolute', left: SPACING.lg, right: SPACING.lg, alignItems: 'center' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    maxWidth: '100%',
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.button,
    backgroundColor: colors.text,
    boxShadow: FLOATING_SHADOW,
  },
  message: { paddingVertical: SPACING.md },
  action: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  actionLabel: { textDecorationLine: 'underline' },
}));

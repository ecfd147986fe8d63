import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { type Tone, TONES } from '@/lib/theme/colors';
import { useColors } from '@/lib/theme/hooks';
import { MIN_TOUCH_SIZE, SPACING } from '@/lib/theme/tokens';

import { FloatingSurface, OVERLAY_FONT_SCALE } from './FloatingSurface';
import { IconButton } from './IconButton';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

export type Action = {
  label: string;
  onPress: () => void;
  /** Shown in place of `label`. */
  icon?: LucideIcon;
  isDestructive?: boolean;
};

export type ActionBarProps = {
  /** A line above `message`. */
  title?: string;
  message?: string;
  actions?: Action[];
  tone?: Tone;
  onDismiss?: () => void;
};

function ActionButton({ label, onPress, icon, isDestructive }: Action): ReactElement {
  const color = isDestructive ? 'fail' : 'primary';
  if (icon) {
    return <IconButton icon={icon} color={color} accessibilityLabel={label} onPress={onPress} />;
  }
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.action}>
      <Text variant="captionStrong" color={color} maxFontSizeMultiplier={OVERLAY_FONT_SCALE}>
        {label}
      </Text>
    </Touchable>
  );
}

/** One line over a canvas: a prompt, actions, or both. */
export function ActionBar({
  title,
  message,
  actions,
  tone,
  onDismiss,
}: ActionBarProps): ReactElement {
  const colors = useColors();
  useAnnouncement(message);
  const textProps = {
    color: tone ? TONES[tone].foreground : 'text',
    maxFontSizeMultiplier: OVERLAY_FONT_SCALE,
  } as const;
  return (
    <FloatingSurface
      style={[styles.bar, tone && { backgroundColor: colors[TONES[tone].background] }]}
    >
      {message !== undefined && (
        <Column style={styles.message}>
          {title ? (
            <Text variant="captionStrong" numberOfLines={1} {...textProps}>
              {title}
            </Text>
          ) : null}
          <Text variant="caption" {...textProps}>
            {message}
          </Text>
        </Column>
      )}
      <Row isWrapping style={message === undefined && styles.wrappedActions}>
        {actions?.map((action) => (
          <ActionButton key={action.label} {...action} />
        ))}
      </Row>
      {onDismiss && (
        <IconButton icon={X} color="textMuted" accessibilityLabel="Dismiss" onPress={onDismiss} />
      )}
    </FloatingSurface>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: SPACING.xs },
  message: { flexShrink: 1, paddingHorizontal: 10, paddingVertical: 6 },
  wrappedActions: { flexShrink: 1, justifyContent: 'center' },
  action: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
  },
});

import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook } from '@/lib/theme/hooks';
import { MAX_CONTENT_WIDTH, RADIUS, SPACING } from '@/lib/theme/tokens';

import { IconButton } from './IconButton';
import { SheetContext } from './SheetContext';
import { Row } from './Stack';
import { Text } from './Text';
import { useBackHandler } from './useBackHandler';

type Props = { title: string; onClose: () => void; children: ReactNode };

/** Short, because the backdrop takes touches until a closing sheet has settled. */
const SPRING_CONFIG = { mass: 1, stiffness: 700, damping: 44, overshootClamping: true };

function SheetBackdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} accessible={false} />
  );
}

/**
 * A modal bottom sheet, open while it is mounted. Its children render at the app's root,
 * so they get route data through props, not through route hooks.
 */
export function Sheet({ title, onClose, children }: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const sheetRef = useRef<BottomSheetModal>(null);
  useEffect(() => {
    const sheet = sheetRef.current;
    sheet?.present();
    return () => sheet?.dismiss();
  }, []);
  useBackHandler(true, onClose);

  // onDismiss also follows an unmount, by which time the parent may have opened another sheet.
  const handleDismiss = (): void => {
    if (sheetRef.current) onClose();
  };

  return (
    <BottomSheetModal
      ref={sheetRef}
      accessible={false}
      stackBehavior="push"
      animationConfigs={SPRING_CONFIG}
      topInset={insets.top + SPACING.sm}
      keyboardBlurBehavior="restore"
      enableBlurKeyboardOnGesture
      backdropComponent={SheetBackdrop}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
      style={{ marginHorizontal: Math.max(0, width - MAX_CONTENT_WIDTH) / 2 }}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView
        aria-modal
        onAccessibilityEscape={onClose}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
      >
        <Row isJustified style={styles.header}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          <IconButton icon={X} color="textMuted" accessibilityLabel="Close" onPress={onClose} />
        </Row>
        <SheetContext value>{children}</SheetContext>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const useStyles = createStylesHook((colors) => ({
  background: { borderRadius: RADIUS.sheet, backgroundColor: colors.surface },
  handle: { width: 36, backgroundColor: colors.border },
  content: { gap: SPACING.lg, paddingHorizontal: SPACING.lg },
  header: { marginRight: -SPACING.sm, marginBottom: -SPACING.sm },
}));

import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetFooter,
  type BottomSheetFooterProps,
  BottomSheetHandle,
  type BottomSheetHandleProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, type ReactNode, useCallback, useEffect, useRef, useState } from 'react';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook, useColors } from '@/lib/theme/hooks';
import { BUTTON_HEIGHT, MAX_CONTENT_WIDTH, RADIUS, SPACING } from '@/lib/theme/tokens';

import { Button } from './Button';
import { IconButton } from './IconButton';
import { SheetContext } from './SheetContext';
import { useSheetRegistration } from './SheetProvider';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { hideToast } from './Toast';
import { type Failure, FailureNotice } from './useAction';
import { useAnnouncement } from './useAnnouncement';
import { useBackHandler } from './useBackHandler';
import { useScrollToFocusedField } from './useScrollToFocusedField';

export type SheetProps = {
  title: string;
  /** Called by the X, a swipe, the backdrop and Back. It must discard the sheet's draft. */
  onClose: () => void;
  /** Adds a primary button that stays in view. It is the only control that commits the draft. */
  onSave?: () => void;
  saveLabel?: string;
  /** Shown above the primary button, where it is in view at any scroll position. */
  saveFailure?: Failure;
  /** Secondary buttons at the end of the content, such as Delete. */
  footer?: ReactNode;
  children: ReactNode;
};

/** Short, because the backdrop takes touches until a closing sheet has settled. */
const SPRING_CONFIG = { mass: 1, stiffness: 700, damping: 44, overshootClamping: true };

// Screen readers stop at the library's default backdrop, background and handle. They skip these.

function SheetBackdrop(props: BottomSheetBackdropProps): ReactElement {
  const backgroundColor = useColors().scrim;
  return (
    <BottomSheetBackdrop
      {...props}
      style={[props.style, { backgroundColor }]}
      opacity={1}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessible={false}
    />
  );
}

function SheetBackground({ style, pointerEvents }: BottomSheetBackgroundProps): ReactElement {
  return <View style={style} pointerEvents={pointerEvents} />;
}

function SheetHandle(props: BottomSheetHandleProps): ReactElement {
  return (
    <View aria-hidden>
      <BottomSheetHandle {...props} />
    </View>
  );
}

/**
 * A modal bottom sheet, open while it is mounted. Its children render at the app's root,
 * so they get route data through props, not through route hooks. Render it outside any branch on
 * the window's size, so that its draft survives rotating and folding.
 */
export function Sheet({
  title,
  onClose,
  onSave,
  saveLabel = 'Save',
  saveFailure,
  footer,
  children,
}: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const sheetRef = useRef<BottomSheetModal>(null);
  const topInset = insets.top + SPACING.sm;
  const saveBarPadding = Math.max(insets.bottom, SPACING.md);
  // The library's own footer adjustment races with its dynamic sizing, and can hide content.
  const [saveBarHeight, setSaveBarHeight] = useState(SPACING.sm + BUTTON_HEIGHT + saveBarPadding);
  const scrollViewRef = useScrollToFocusedField(topInset + (onSave ? saveBarHeight : 0));
  useEffect(() => {
    const sheet = sheetRef.current;
    // A sheet avoids only a keyboard that one of its own fields opened.
    Keyboard.dismiss();
    sheet?.present();
    return () => {
      sheet?.dismiss();
      Keyboard.dismiss();
    };
  }, []);
  const hasDraft = onSave !== undefined;
  useEffect(() => {
    // An earlier toast would cover the first field, and its Undo would outdate the draft.
    if (hasDraft) hideToast();
  }, [hasDraft]);
  useSheetRegistration();
  useAnnouncement(title);
  useBackHandler(true, onClose);

  // A new footer component would remount the button, and lose a press that is under way.
  const onSaveRef = useRef(onSave);
  useEffect(() => {
    onSaveRef.current = onSave;
    return () => void (onSaveRef.current = undefined);
  });
  const renderSaveBar = useCallback(
    (props: BottomSheetFooterProps) => (
      <BottomSheetFooter {...props}>
        <View
          testID="sheet-save-bar"
          onLayout={(event) => setSaveBarHeight(event.nativeEvent.layout.height)}
          style={[styles.saveBar, { paddingBottom: saveBarPadding }]}
        >
          <FailureNotice failure={saveFailure} />
          <Button label={saveLabel} onPress={() => onSaveRef.current?.()} />
        </View>
      </BottomSheetFooter>
    ),
    [saveLabel, saveFailure, styles, saveBarPadding],
  );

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
      topInset={topInset}
      keyboardBlurBehavior="restore"
      enableBlurKeyboardOnGesture
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      footerComponent={onSave && renderSaveBar}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
      style={{ marginHorizontal: Math.max(0, width - MAX_CONTENT_WIDTH) / 2 }}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <Column
          testID="sheet-content"
          gap="lg"
          collapsable={false}
          onAccessibilityEscape={onClose}
          // The content outlives this component while it slides out, and must ignore a second tap.
          onStartShouldSetResponderCapture={() => sheetRef.current === null}
        >
          <Row isJustified style={styles.header}>
            <Text role="heading" variant="title">
              {title}
            </Text>
            <IconButton icon={X} color="textMuted" accessibilityLabel="Close" onPress={onClose} />
          </Row>
          <SheetContext value>{children}</SheetContext>
          {footer ? <Column gap="xs">{footer}</Column> : null}
        </Column>
        {/* A view and not padding, so that a taller Save bar resizes the content, and so the sheet. */}
        <View
          style={{ height: onSave ? saveBarHeight + SPACING.sm : insets.bottom + SPACING.lg }}
        />
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const useStyles = createStylesHook((colors) => ({
  background: { borderRadius: RADIUS.sheet, backgroundColor: colors.surface },
  handle: { width: 36, backgroundColor: colors.border },
  content: { paddingHorizontal: SPACING.lg },
  saveBar: {
    gap: SPACING.sm,
    paddingTop: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    backgroundColor: colors.surface,
  },
  header: { marginRight: -SPACING.sm, marginBottom: -SPACING.sm },
}));

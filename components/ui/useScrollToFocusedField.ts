import type { BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { type RefObject, useEffect, useRef } from 'react';
import { Keyboard, TextInput } from 'react-native';

/** The sheet's handle, plus room for the field's error message. */
const FIELD_CLEARANCE = 72;

/**
 * A tall sheet shrinks to fit above the keyboard, which can hide the focused field. Returns the ref
 * for its scroll view, which then scrolls to that field. `reservedHeight` is the part of the window
 * above the keyboard that is not the scroll view.
 */
export function useScrollToFocusedField(
  reservedHeight: number,
): RefObject<BottomSheetScrollViewMethods | null> {
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const input = TextInput.State.currentlyFocusedInput();
      if (!input) return;
      scrollViewRef.current
        ?.getScrollResponder()
        .scrollResponderScrollNativeHandleToKeyboard(input, reservedHeight + FIELD_CLEARANCE, true);
    });
    return () => subscription.remove();
  }, [reservedHeight]);
  return scrollViewRef;
}

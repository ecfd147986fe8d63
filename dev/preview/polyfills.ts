import { BackHandler, TextInput } from 'react-native';

// react-native-web lacks currentlyFocusedInput, which BottomSheetTextInput calls on blur.
Object.assign(TextInput.State, {
  currentlyFocusedInput: () => TextInput.State.currentlyFocusedField(),
});

// The Escape key stands in for Android's back action.
Object.assign(BackHandler, {
  addEventListener(_eventName: string, onBack: () => void) {
    const handleKey = (event: KeyboardEvent): void => {
      if (event.key === 'Escape') onBack();
    };
    window.addEventListener('keyup', handleKey);
    return { remove: () => window.removeEventListener('keyup', handleKey) };
  },
});

// A phone draws no focus ring inside a text input, and never shrinks an icon.
document.head.insertAdjacentHTML(
  'beforeend',
  '<style>input, textarea { outline: none } svg { flex-shrink: 0; user-select: none }</style>',
);

// Focusing a field in a sheet that is still sliding in would scroll the sheet's container.
HTMLInputElement.prototype.focus = function focusWithoutScrolling() {
  HTMLElement.prototype.focus.call(this, { preventScroll: true });
};

import { AccessibilityInfo, BackHandler, TextInput } from 'react-native';

// react-native-web lacks currentlyFocusedInput, which BottomSheetTextInput calls on blur.
Object.assign(TextInput.State, {
  currentlyFocusedInput: () => TextInput.State.currentlyFocusedField(),
});

// react-native-web cannot detect a screen reader, and always reports one.
AccessibilityInfo.isScreenReaderEnabled = async () => false;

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

// A phone never scrolls a view that hides its overflow, such as a sheet's container. A browser does,
// to reveal a control of a sheet that is sliding in, and the sheet jumps when that scroll ends.
document.head.insertAdjacentHTML(
  'beforeend',
  '<style>[style*="overflow: hidden"] { overflow: clip !important }</style>',
);

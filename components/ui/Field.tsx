import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import type { LucideIcon } from 'lucide-react-native';
import { type ReactElement, type ReactNode, useContext, useState } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { createStylesHook, useColors } from '@/lib/theme/hooks';
import {
  BUTTON_HEIGHT,
  FONT_FAMILY,
  MAX_FONT_SCALE,
  RADIUS,
  SPACING,
  TEXT_STYLES,
} from '@/lib/theme/tokens';

import { SheetContext } from './SheetContext';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export type FieldProps = TextInputProps & {
  label: string;
  /** For a search field, whose icon and placeholder say what it is. */
  isLabelHidden?: boolean;
  error?: string;
  hint?: string;
  icon?: LucideIcon;
  /** A unit shown after the text, such as "ft". */
  suffix?: string;
  /** Buttons at the end of the frame. */
  trailing?: ReactNode;
};

const NEXT_KEY_PROPS: TextInputProps = {
  submitBehavior: 'submit',
  onSubmitEditing: () => KeyboardController.setFocusTo('next'),
};

/** With `returnKeyType="next"`, the return key moves to the next field and keeps the keyboard. */
export function Field({
  label,
  isLabelHidden,
  error,
  hint,
  icon: Icon,
  suffix,
  trailing,
  style,
  ...inputProps
}: FieldProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const Input = useContext(SheetContext) ? BottomSheetTextInput : TextInput;
  const note = error ?? hint;
  useAnnouncement(error);
  return (
    <Column gap="xs">
      {!isLabelHidden && (
        <Text variant="captionStrong" color="textMuted" aria-hidden>
          {label}
        </Text>
      )}
      <Row
        gap="sm"
        style={[styles.frame, isFocused && styles.focused, error !== undefined && styles.invalid]}
      >
        {Icon && <Icon size={20} color={colors.textMuted} />}
        <Input
          aria-label={label}
          accessibilityHint={note}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.primary}
          {...(inputProps.returnKeyType === 'next' && NEXT_KEY_PROPS)}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            inputProps.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline, style]}
        />
        {suffix !== undefined && <Text color="textMuted">{suffix}</Text>}
        {trailing}
      </Row>
      {note !== undefined && (
        <Text variant="caption" color={error === undefined ? 'textMuted' : 'fail'}>
          {note}
        </Text>
      )}
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.fail, boxShadow: `0 0 0 1px ${colors.fail}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: BUTTON_HEIGHT - 2,
    paddingVertical: SPACING.md,
    paddingHorizontal: 0,
    fontFamily: FONT_FAMILY.regular,
    fontSize: TEXT_STYLES.body.fontSize,
    color: colors.text,
  },
  multiline: { textAlignVertical: 'top' },
}));

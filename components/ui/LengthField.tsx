import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { AccessibilityInfo, Platform, StyleSheet } from 'react-native';
import { z } from 'zod';

import { formatFeet } from '@/lib/text/format';
import { explainLengthError, parseLength } from '@/lib/text/parseLength';
import { SPACING } from '@/lib/theme/tokens';
import { roundNumber } from '@/lib/utils/numbers';

import type { FieldProps } from './Field';
import { FormField } from './FormField';
import { IconButton } from './IconButton';
import { Row } from './Stack';

/** Parses the text of a `LengthField` to feet. */
export const lengthSchema = z.string().transform((text, context) => {
  const lengthFt = parseLength(text);
  if (lengthFt === null) context.addIssue(explainLengthError(text));
  return lengthFt ?? z.NEVER;
});

/** The decimal pad has no foot or inch mark. These keyboards show the digits and have both. */
const KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'visible-password';

/** For a `Field` that takes a length. */
export const LENGTH_INPUT_PROPS = {
  suffix: 'ft',
  keyboardType: KEYBOARD_TYPE,
  autoCorrect: false,
  selectTextOnFocus: true,
} as const;

export function formatLengthInput(lengthFt: number | undefined): string {
  return lengthFt === undefined ? '' : String(roundNumber(lengthFt, 2));
}

/** A measured length at the 0.1 ft of its label. While the text is unedited, keep the exact length. */
export function formatMeasuredInput(lengthFt: number): string {
  return String(roundNumber(lengthFt, 1));
}

type Props<Values extends FieldValues, Output> = FieldProps & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** The usual sizes, in ascending order. The field gets buttons that step through them. */
  presetsFt?: readonly number[];
};

type StepperProps = {
  label: string;
  valueFt: number | null;
  presetsFt: readonly number[];
  onChange: (valueFt: number) => void;
};

function PresetStepper({ label, valueFt, presetsFt, onChange }: StepperProps): ReactElement {
  const steps = [
    {
      icon: Minus,
      verb: 'Decrease',
      presetFt: presetsFt.filter((ft) => ft < (valueFt ?? 0)).at(-1),
    },
    { icon: Plus, verb: 'Increase', presetFt: presetsFt.find((ft) => ft > (valueFt ?? -1)) },
  ];
  const selectPreset = (presetFt = 0): void => {
    onChange(presetFt);
    AccessibilityInfo.announceForAccessibility(formatFeet(presetFt));
  };
  return (
    <Row style={styles.stepper}>
      {steps.map(({ icon, verb, presetFt }) => (
        <IconButton
          key={verb}
          icon={icon}
          color="primary"
          accessibilityLabel={`${verb} ${label.toLowerCase()}`}
          isRepeatable
          isDisabled={presetFt === undefined}
          onPress={() => selectPreset(presetFt)}
        />
      ))}
    </Row>
  );
}

export function LengthField<Values extends FieldValues, Output>({
  presetsFt,
  ...fieldProps
}: Props<Values, Output>): ReactElement {
  const { control, name, label } = fieldProps;
  const { value, onChange } = useController({ control, name }).field;
  return (
    <FormField
      {...LENGTH_INPUT_PROPS}
      returnKeyType={fieldProps.onSubmitEditing ? 'done' : 'next'}
      aria-label={presetsFt ? `${label} in feet` : label}
      trailing={
        presetsFt && (
          <PresetStepper
            label={label}
            valueFt={parseLength(value)}
            presetsFt={presetsFt}
            onChange={(presetFt) => onChange(formatLengthInput(presetFt))}
          />
        )
      }
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({ stepper: { marginRight: -SPACING.sm } });

import type { ReactElement } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { Platform } from 'react-native';
import { z } from 'zod';

import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import type { FieldProps } from '@/components/ui/Field';
import { FormField } from '@/components/ui/FormField';
import { Column } from '@/components/ui/Stack';
import { formatFeet } from '@/lib/text/format';
import { explainLengthError, parseLength } from '@/lib/text/parseLength';
import { roundNumber } from '@/lib/utils/numbers';

/** Parses the text of a `LengthField` to feet. */
export const lengthSchema = z.string().transform((text, context) => {
  const lengthFt = parseLength(text);
  if (lengthFt === null) context.addIssue(explainLengthError(text));
  return lengthFt ?? z.NEVER;
});

export const HEIGHT_PRESETS_FT = [3, 4, 5, 6, 8];

/** The decimal pad has no foot or inch mark. These keyboards show the digits and have both. */
const KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'visible-password';

export function formatLengthInput(lengthFt: number | undefined): string {
  return lengthFt === undefined ? '' : String(roundNumber(lengthFt, 2));
}

export function listFeetOptions(sizesFt: readonly number[]): { label: string; value: number }[] {
  return sizesFt.map((value) => ({ label: formatFeet(value), value }));
}

type Props<Values extends FieldValues, Output> = FieldProps & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  presetsFt?: readonly number[];
};

export function LengthField<Values extends FieldValues, Output>({
  presetsFt,
  ...fieldProps
}: Props<Values, Output>): ReactElement {
  const { control, name, label } = fieldProps;
  const { value, onChange } = useController({ control, name }).field;
  return (
    <Column gap="sm">
      {presetsFt && (
        <ChoiceGroup
          label={label}
          options={listFeetOptions(presetsFt)}
          value={parseLength(value)}
          onChange={(presetFt) => onChange(formatLengthInput(presetFt))}
        />
      )}
      <FormField
        suffix="ft"
        keyboardType={KEYBOARD_TYPE}
        returnKeyType={fieldProps.onSubmitEditing ? 'done' : 'next'}
        autoCorrect={false}
        selectTextOnFocus
        {...fieldProps}
        label={presetsFt ? `${label} in feet` : label}
        isLabelHidden={presetsFt !== undefined}
      />
    </Column>
  );
}

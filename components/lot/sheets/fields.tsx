import type { ReactElement, ReactNode } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { z } from 'zod';

import { Field, type FieldProps } from '@/components/ui/Field';
import { LENGTH_INPUT_PROPS, lengthSchema } from '@/components/ui/LengthField';
import { Column, Row } from '@/components/ui/Stack';
import { validateSize } from '@/lib/plan/limits';

type Range = { minFt: number; maxFt: number };

export const BOW_OPTIONS = [
  { label: 'Into the lot', value: 'in' },
  { label: 'Out of the lot', value: 'out' },
] as const;

/** A length whose range is checked in its own field. `noun` includes its article: "a width". */
export function createSizeSchema(noun: string, range: Range): z.ZodType<number, string> {
  return lengthSchema.superRefine((valueFt, context) => {
    const message = validateSize(noun, valueFt, range);
    if (message) context.addIssue(message);
  });
}

/** As `createSizeSchema`, with null for an empty field. */
export function createOptionalSizeSchema(
  noun: string,
  range: Range,
): z.ZodType<number | null, string> {
  return z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(createSizeSchema(noun, range).nullable());
}

type PrefilledFieldProps<Values extends FieldValues, Output> = FieldProps & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** The current value, rounded for display. */
  prefill: string;
};

/**
 * A length field whose form value is undefined until the user types in it, so that the rounded
 * `prefill` is never saved in place of the exact value.
 */
export function PrefilledField<Values extends FieldValues, Output>({
  control,
  name,
  prefill,
  ...fieldProps
}: PrefilledFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const { value, onChange, onBlur } = field;
  return (
    <Field
      {...LENGTH_INPUT_PROPS}
      returnKeyType={fieldProps.onSubmitEditing ? 'done' : 'next'}
      {...fieldProps}
      value={value ?? prefill}
      error={fieldState.error?.message}
      onChangeText={onChange}
      onBlur={onBlur}
    />
  );
}

const MAX_SIDE_BY_SIDE_FONT_SCALE = 1.3;

/** Two fields side by side, or stacked with large text. */
export function FieldPair({ children }: { children: [ReactNode, ReactNode] }): ReactElement {
  const { fontScale } = useWindowDimensions();
  if (fontScale > MAX_SIDE_BY_SIDE_FONT_SCALE) return <Column gap="lg">{children}</Column>;
  return (
    <Row gap="md" style={styles.pair}>
      <Column isFlexible>{children[0]}</Column>
      <Column isFlexible>{children[1]}</Column>
    </Row>
  );
}

const styles = StyleSheet.create({ pair: { alignItems: 'flex-start' } });

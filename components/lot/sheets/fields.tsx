import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { z } from 'zod';

import { lengthSchema } from '@/components/ui/LengthField';
import { Column, Row } from '@/components/ui/Stack';
import { validateSize } from '@/lib/plan/limits';
import { roundNumber } from '@/lib/utils/numbers';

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

/** A field shows two decimals, so saving it untouched must not round what is stored. */
export function isValueChanged(typedValue: number | null, savedValue: number | null): boolean {
  if (typedValue === null || savedValue === null) return typedValue !== savedValue;
  return roundNumber(typedValue, 2) !== roundNumber(savedValue, 2);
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

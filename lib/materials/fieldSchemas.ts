import { z } from 'zod';

import { INCHES_PER_FOOT } from '@/lib/geometry/units';
import { MAX_VALID_DAYS } from '@/lib/model/quote';
import type { PicketLayout } from '@/lib/model/takeoffInputs';
import { validatePostSpacing } from '@/lib/plan/limits';
import { formatDollars, formatNumber } from '@/lib/text/format';
import { explainLengthError, parseInches, parseLength, parseNumber } from '@/lib/text/parseLength';
import { MAX_PRICE, parsePrice } from '@/lib/text/parsePrice';
import { MAX_QUANTITY, parseQuantity, type QuantityError } from '@/lib/text/parseQuantity';
import { roundNumber } from '@/lib/utils/numbers';

/** Parses the text of one field. Its issue message is shown to the user. */
export type FieldSchema<Value> = z.ZodType<Value, string>;

const QUANTITY_MESSAGES: Record<QuantityError, string> = {
  empty: 'Enter a quantity. Use 0 for none.',
  not_a_number: 'Enter the quantity in digits, like 12.',
  negative: 'A quantity can’t be negative.',
  fractional: 'Stores sell whole units. Enter a whole number.',
  too_large: `Enter ${formatNumber(MAX_QUANTITY, 0)} or fewer.`,
};

const MIN_BARE_SPACING_IN = 24;
const MAX_WASTE_PERCENT = 50;
const RAIL_COUNT_RANGE = { minimum: 2, maximum: 6 };

/** `parse` returns the value, or the message for invalid text. */
function createFieldSchema<Value extends number | null>(
  parse: (text: string) => Value | string,
): FieldSchema<Value> {
  return z.string().transform((text, context) => {
    const result = parse(text.trim());
    if (typeof result !== 'string') return result;
    context.addIssue(result);
    return z.NEVER;
  });
}

function parseInchesInRange(text: string, minIn: number, maxIn: number): number | string {
  const sizeIn = parseInches(text);
  if (sizeIn === null && text !== '') return 'Enter inches in digits, like 5½ or 36.';
  return sizeIn !== null && sizeIn >= minIn && sizeIn <= maxIn
    ? sizeIn
    : `Enter ${minIn} to ${maxIn} inches.`;
}

function parsePercent(text: string): number | null {
  return parseNumber(text.replace(/ *(?:[%％]|percent)$/i, ''));
}

export const quantityFieldSchema = createFieldSchema<number>((text) => {
  const result = parseQuantity(text);
  return typeof result === 'number' ? result : QUANTITY_MESSAGES[result];
});

/** Gives cents. Empty text gives null, for no price. */
export const priceFieldSchema = createFieldSchema<number | null>((text) => {
  if (text === '') return null;
  const dollars = parsePrice(text);
  if (dollars === null) return `Enter a price like 12.50, from $0 to ${formatDollars(MAX_PRICE)}.`;
  return roundNumber(dollars * 100, 0);
});

export const wasteFieldSchema = createFieldSchema<number>((text) => {
  const percent = parsePercent(text);
  if (percent === null) return 'Enter a percent in digits, like 5 or 7½.';
  return percent <= MAX_WASTE_PERCENT ? percent : `Enter 0 to ${MAX_WASTE_PERCENT} percent.`;
});

/** Gives feet. A bare number above any spacing in feet is in inches, as makers state panels. */
export const postSpacingFieldSchema = createFieldSchema<number>((text) => {
  const lengthFt = parseLength(text);
  if (lengthFt === null) return explainLengthError(text);
  const isInches = parseNumber(text) !== null && lengthFt >= MIN_BARE_SPACING_IN;
  const spacingFt = isInches ? lengthFt / INCHES_PER_FOOT : lengthFt;
  return validatePostSpacing(spacingFt) ?? spacingFt;
});

/** Empty text gives null, for the derived count. */
export const railCountFieldSchema = createFieldSchema<number | null>((text) => {
  if (text === '') return null;
  const { minimum, maximum } = RAIL_COUNT_RANGE;
  const count = parseQuantity(text);
  const isValid = typeof count === 'number' && count >= minimum && count <= maximum;
  return isValid ? count : `Enter ${minimum} to ${maximum} rails.`;
});

/** Empty text gives null, for the derived size. */
function createOptionalInchesSchema(minIn: number, maxIn: number): FieldSchema<number | null> {
  return createFieldSchema<number | null>((text) =>
    text === '' ? null : parseInchesInRange(text, minIn, maxIn),
  );
}

export const postDepthFieldSchema = createOptionalInchesSchema(12, 72);
export const holeDiameterFieldSchema = createOptionalInchesSchema(4, 36);
export const picketWidthFieldSchema = createFieldSchema<number>((text) =>
  parseInchesInRange(text, 1, 12),
);
export const picketGapFieldSchema = createFieldSchema<number>((text) =>
  parseInchesInRange(text, 0, 12),
);

/** Gives the overlap as a negative gap. */
export const picketOverlapFieldSchema = picketGapFieldSchema.transform((sizeIn) => 0 - sizeIn);

/** The message for boards that cannot overlap so far, or null. */
export function validatePicketLayout({ widthIn, gapIn }: PicketLayout): string | null {
  return gapIn >= 0 || -2 * gapIn < widthIn ? null : 'Overlap less than half a board.';
}

/** Exact to three decimals, as some sales taxes are. Empty text gives 0. */
function createPercentSchema(maxPercent: number): FieldSchema<number> {
  return createFieldSchema<number>((text) => {
    const percent = text === '' ? 0 : parsePercent(text);
    if (percent === null) return 'Enter a percent in digits, like 6 or 7.25.';
    if (percent > maxPercent) return `Enter 0 to ${maxPercent} percent.`;
    return roundNumber(percent, 3) === percent ? percent : 'Use up to three decimals.';
  });
}

export const shareFieldSchema = createPercentSchema(100);
export const taxFieldSchema = createPercentSchema(25);
export const markupFieldSchema = createPercentSchema(500);

export const validDaysFieldSchema = createFieldSchema<number>((text) => {
  const count = parseQuantity(text.replace(/ *days?$/i, ''));
  const isValid = typeof count === 'number' && count >= 1 && count <= MAX_VALID_DAYS;
  return isValid ? count : `Enter 1 to ${MAX_VALID_DAYS} days.`;
});

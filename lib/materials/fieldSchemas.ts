import { z } from 'zod';

import { INCHES_PER_FOOT } from '@/lib/geometry/units';
import { formatDollars, formatNumber } from '@/lib/text/format';
import { parseLength } from '@/lib/text/parseLength';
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

/** A number without a unit is in inches. */
function parseInches(text: string, minIn: number, maxIn: number): number | string {
  const hasUnit = /[a-z'"‘’“”′″]/i.test(text);
  const lengthFt = parseLength(hasUnit ? text : `${text.replace(',', '.')} in`);
  const sizeIn = roundNumber((lengthFt ?? NaN) * INCHES_PER_FOOT, 4);
  return sizeIn >= minIn && sizeIn <= maxIn ? sizeIn : `Enter ${minIn} to ${maxIn} inches.`;
}

export const quantityFieldSchema = createFieldSchema<number>((text) => {
  const result = parseQuantity(text);
  return typeof result === 'number' ? result : QUANTITY_MESSAGES[result];
});

/** Empty text gives null, for no price. */
export const priceFieldSchema = createFieldSchema<number | null>((text) => {
  if (text === '') return null;
  return parsePrice(text) ?? `Enter a price like 12.50, from $0 to ${formatDollars(MAX_PRICE)}.`;
});

export const wasteFieldSchema = createFieldSchema<number>((text) => {
  const digits = /^(\d+(?:[.,]\d+)?) *%?$/.exec(text.normalize('NFKC'))?.[1];
  const percent = Number(digits?.replace(',', '.'));
  return percent <= MAX_WASTE_PERCENT ? percent : `Enter 0 to ${MAX_WASTE_PERCENT} percent.`;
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
    text === '' ? null : parseInches(text, minIn, maxIn),
  );
}

export const postDepthFieldSchema = createOptionalInchesSchema(12, 72);
export const holeDiameterFieldSchema = createOptionalInchesSchema(4, 36);
export const picketWidthFieldSchema = createFieldSchema<number>((text) => parseInches(text, 1, 12));
export const picketGapFieldSchema = createFieldSchema<number>((text) => parseInches(text, 0, 12));

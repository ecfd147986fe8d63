export const MAX_QUANTITY = 999_999;

export type QuantityError = 'empty' | 'not_a_number' | 'negative' | 'fractional' | 'too_large';

const INTEGER_PATTERN = /^\+?([1-9]\d{0,2}(?:,\d{3})+|\d+)(?:\.0{0,2})?$/;
const NEGATIVE_PATTERN = /^[-−–] *[.,]?\d/;
/** NFKC normalization turns "½" into "1⁄2", with U+2044. */
const FRACTION_PATTERN = /^[\d, ]*[.,/⁄]\d+$/;

/** Parses an integer from 0 to `MAX_QUANTITY`, or returns the reason that `text` is not one. */
export function parseQuantity(text: string): number | QuantityError {
  const normalizedText = text.normalize('NFKC').trim();
  if (normalizedText === '') return 'empty';
  const digits = INTEGER_PATTERN.exec(normalizedText)?.[1];
  if (digits !== undefined) {
    const quantity = Number(digits.replace(/,/g, ''));
    return quantity <= MAX_QUANTITY ? quantity : 'too_large';
  }
  if (NEGATIVE_PATTERN.test(normalizedText)) return 'negative';
  return FRACTION_PATTERN.test(normalizedText) ? 'fractional' : 'not_a_number';
}

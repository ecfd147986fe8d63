export const MAX_PRICE = 1_000_000;

/** A comma is a thousands separator before three digits, and a decimal mark before one or two. */
const PRICE_PATTERN = /^\$? *([1-9]\d{0,2}(?:,\d{3})+|\d*)(?:[.,](\d{0,2}))? *(?:\$|usd)?$/i;

/** Parses dollars such as "$1,250.50". Returns null unless `text` is from 0 to `MAX_PRICE`. */
export function parsePrice(text: string): number | null {
  const [, dollars = '', cents = ''] = PRICE_PATTERN.exec(text.normalize('NFKC').trim()) ?? [];
  if (dollars === '' && cents === '') return null;
  const price = Number(`0${dollars.replace(/,/g, '')}.${cents}0`);
  return price <= MAX_PRICE ? price : null;
}

/** True for "6,40", which is $6.40 on a comma keypad but more likely a mistyped large amount. */
export function hasDecimalComma(text: string): boolean {
  return /,\d{0,2}(?!\d)/.test(text.normalize('NFKC'));
}

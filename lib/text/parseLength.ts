import { INCHES_PER_FOOT } from '@/lib/geometry/units';

const DECIMAL = String.raw`(?:[1-9]\d{0,2}(?:,\d{3})+|\d+)(?:\.\d*)?|\.\d+`;
const FRACTION = String.raw`(?:\d+[ -])?\d+/\d+`;
const QUANTITY = `(${FRACTION}|${DECIMAL})`;
const FEET_UNIT = String.raw`(?:'|(?:feet|foot|ft)\.?)`;
const INCH_UNIT = String.raw`(?:"|(?:inches|inch|in)\.?)`;

const FEET_PATTERN = new RegExp(`^${QUANTITY} ?${FEET_UNIT}?$`);
const INCHES_PATTERN = new RegExp(`^${QUANTITY} ?${INCH_UNIT}$`);
const FEET_AND_INCHES_PATTERN = new RegExp(
  `^${QUANTITY} ?${FEET_UNIT} ?(?:-|,|and)? ?${QUANTITY} ?${INCH_UNIT}?$`,
);

/** Reduces smart punctuation, fraction characters, full-width digits and spacing to plain ASCII. */
function normalizeText(text: string): string {
  return (
    text
      .replace(/[‘’′´`ʼ]/g, "'")
      .replace(/[“”″]|''/g, '"')
      // Without the space, NFKC would turn "58½" into "581/2".
      .replace(/[¼-¾⅐-⅞²³¹]/g, ' $&')
      .normalize('NFKC')
      .replace(/[\u200B-\u200F\u202A-\u202E]/g, '')
      .replace(/[‐-—]/g, '-')
      .replace(/\s+/g, ' ')
      .replace(/ ?[/⁄] ?/g, '/')
      // A comma before one or two digits is a decimal comma, which some regions' keypads type.
      .replace(/^( ?\d+),(\d{1,2})(?= ?(?:'|f|$))/i, '$1.$2')
      .trim()
      .toLowerCase()
  );
}

/** NaN for an improper fraction: "581/2" is more likely a mistyped "58 1/2" than 290.5. */
function parseMixedNumber(text: string): number {
  if (!text.includes('/')) return Number(text.replace(/,/g, ''));
  const [denominator, numerator, whole = 0] = text.split(/[ /-]/).map(Number).reverse();
  return numerator < denominator ? whole + numerator / denominator : NaN;
}

function parseNormalizedLength(text: string): number {
  const feetMatch = FEET_PATTERN.exec(text);
  if (feetMatch) return parseMixedNumber(feetMatch[1]);
  const inchesMatch = INCHES_PATTERN.exec(text);
  if (inchesMatch) return parseMixedNumber(inchesMatch[1]) / INCHES_PER_FOOT;
  const match = FEET_AND_INCHES_PATTERN.exec(text);
  if (!match) return NaN;
  const [feet, inches] = match.slice(1).map(parseMixedNumber);
  return Number.isInteger(feet) && inches < INCHES_PER_FOOT ? feet + inches / INCHES_PER_FOOT : NaN;
}

/**
 * Parses a typed length into feet: 58, 58.5, 58 ft, 58' 6", 58 1/2, 58½, 6" or 1,200.
 * Returns null for text that is negative, in another unit or ambiguous, such as "58 6".
 */
export function parseLength(text: string): number | null {
  const lengthFt = parseNormalizedLength(normalizeText(text));
  return Number.isFinite(lengthFt) ? lengthFt : null;
}

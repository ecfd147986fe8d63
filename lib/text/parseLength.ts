import { INCHES_PER_FOOT } from '@/lib/geometry/units';
import { roundNumber } from '@/lib/utils/numbers';

const DECIMAL = String.raw`(?:[1-9]\d{0,2}(?:,\d{3})+|\d+)(?:\.\d*)?|\.\d+`;
const FRACTION = String.raw`(?:\d+[ -])?\d+/\d+`;
const QUANTITY = `(${FRACTION}|${DECIMAL})`;
const FEET_UNIT = String.raw`(?:'|(?:feet|foot|ft)\.?)`;
const INCH_UNIT = String.raw`(?:"|(?:inches|inch|in)\.?)`;

const METERS_PER_FOOT = 0.3048;
const METERS_PER_UNIT = { mm: 0.001, cm: 0.01, m: 1 };
const METRIC_PATTERN = new RegExp(`^(${DECIMAL}) ?(mm|cm|m)(?:eters?|etres?)?\\.?$`);
/** A builder's "58-6" or "58-6 1/2". */
const DASHED_PATTERN = new RegExp(String.raw`^(\d+) ?- ?${QUANTITY} ?${INCH_UNIT}?$`);
const NUMBER_PATTERN = new RegExp(`^${QUANTITY}$`);
const FEET_PATTERN = new RegExp(`^${QUANTITY} ?${FEET_UNIT}?$`);
const INCHES_PATTERN = new RegExp(`^${QUANTITY} ?${INCH_UNIT}$`);
const FEET_AND_INCHES_PATTERN = new RegExp(
  `^${QUANTITY} ?${FEET_UNIT} ?(?:-|,|and)? ?${QUANTITY} ?${INCH_UNIT}?$`,
);

/** Reduces smart punctuation, fraction characters, full-width digits and spacing to plain ASCII. */
export function normalizeMeasurement(text: string): string {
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
      .replace(/^( ?\d+),(\d{1,2})(?= ?(?:['"%a-z]|$))/i, '$1.$2')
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
  const metricMatch = METRIC_PATTERN.exec(text);
  if (metricMatch) {
    const metersPerUnit = METERS_PER_UNIT[metricMatch[2] as keyof typeof METERS_PER_UNIT];
    return (parseMixedNumber(metricMatch[1]) * metersPerUnit) / METERS_PER_FOOT;
  }
  const match = FEET_AND_INCHES_PATTERN.exec(text) ?? DASHED_PATTERN.exec(text);
  if (!match) return NaN;
  const [feet, inches] = match.slice(1).map(parseMixedNumber);
  return Number.isInteger(feet) && inches < INCHES_PER_FOOT ? feet + inches / INCHES_PER_FOOT : NaN;
}

/**
 * Parses a typed length into feet: 58, 58.5, 58 ft, 58' 6", 58-6, 58 1/2, 58½, 6", 17.8 m or 1,200.
 * Returns null for text that is negative, in an unknown unit or ambiguous, such as "58 6".
 */
export function parseLength(text: string): number | null {
  const lengthFt = parseNormalizedLength(normalizeMeasurement(text));
  return Number.isFinite(lengthFt) ? lengthFt : null;
}

/** Like `parseLength`, in inches, which are also the unit of a bare number. */
export function parseInches(text: string): number | null {
  const lengthFt = parseLength(text);
  return (
    parseNumber(text) ?? (lengthFt === null ? null : roundNumber(lengthFt * INCHES_PER_FOOT, 4))
  );
}

/** Parses a number without a sign or a unit: 7, 7.5, 7,5, 7½, 7 1/2 or 1,200. */
export function parseNumber(text: string): number | null {
  const normalizedText = normalizeMeasurement(text);
  const value = NUMBER_PATTERN.test(normalizedText) ? parseMixedNumber(normalizedText) : NaN;
  return Number.isFinite(value) ? value : null;
}

/** Why `parseLength` cannot read `text`, worded for the user. */
export function explainLengthError(text: string): string {
  const normalizedText = normalizeMeasurement(text);
  if (/^[-−] ?[.\d]/.test(normalizedText)) return 'A length can’t be negative.';
  const [, feet, inches] = /^(\d+)\D{1,8}?(\d+) ?(?:"|in\w*)?$/.exec(normalizedText) ?? [];
  if (/^\d+ \d+$/.test(normalizedText) && Number(inches) < INCHES_PER_FOOT) {
    return `For feet and inches, type ${feet}’ ${inches}” or ${feet}-${inches}.`;
  }
  if (/^\d+ ?['f-]/.test(normalizedText) && Number(inches) >= INCHES_PER_FOOT)
    return 'The inches must be less than 12.';
  const unit = /^[\d.,]+ ?(yards?|yds?|km|miles?|mi)\.?$/.exec(normalizedText)?.[1];
  if (unit) return `Enter feet, inches or meters, not “${unit}”.`;
  return 'Enter feet, such as 6, 6.5 or 6’ 6”.';
}

/** No post spacing is this many feet, and none is fewer inches. */
const MIN_BARE_SPACING_IN = 24;

/** Like `parseLength`, but a bare number such as 72¾ is in inches. */
export function parseSpacing(text: string): number | null {
  const value = parseNumber(text);
  return value !== null && value >= MIN_BARE_SPACING_IN
    ? value / INCHES_PER_FOOT
    : parseLength(text);
}

import { cleanText } from '@/lib/text/cleanText';

const MONTH_NAMES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');

/** Each spelling of a date, rewritten to "month day year". The day may be absent. */
const DATE_FORMATS: [pattern: RegExp, replacement: string][] = [
  [/^(\d{4}) (\d\d?) (\d\d?)$/, '$2 $3 $1'],
  [/^(\d\d)(\d\d)(\d{4})$/, '$1 $2 $3'],
  [/^(\d\d?) ([a-z]+) (\d{4})$/, '$2 $1 $3'],
];

/** The last valid day of a license, from a US date or a month and year. Null for other `text`. */
function parseLicenseExpiry(text: string): Date | null {
  const words = cleanText(text.toLowerCase().replace(/[/.,–-]|(?<=\d)(st|nd|rd|th)\b/g, ' '));
  const ordered = DATE_FORMATS.reduce((result, format) => result.replace(...format), words);
  const match = /^(\d\d?|[a-z]{3,9}) (?:(\d\d?) )?(\d\d|20\d\d|19\d\d)$/.exec(ordered);
  if (!match) return null;
  const [, monthText, dayText, yearText] = match;
  const month = Number(monthText) || MONTH_NAMES.indexOf(monthText.slice(0, 3)) + 1;
  const year = Number(yearText.padStart(4, '20'));
  const date = dayText ? new Date(year, month - 1, Number(dayText)) : new Date(year, month, 0);
  return date.getMonth() === month - 1 ? date : null;
}

/** A message for the user when `text` is not a date, or is before the day of `now`. */
export function describeExpiryProblem(text: string, now = new Date()): string | undefined {
  if (cleanText(text) === '') return undefined;
  const date = parseLicenseExpiry(text);
  if (!date) return 'Enter a date like 05/31/2030.';
  const today = new Date(now.getFullYear(), now.getMonth(), now.getDate());
  return date < today ? 'This license has expired.' : undefined;
}

import { roundNumber } from '@/lib/utils/numbers';

/** A number with thousands separators and exactly `decimalCount` decimals: "1,212.0". */
export function formatNumber(value: number, decimalCount: number): string {
  const rounded = roundNumber(value, decimalCount);
  const text = decimalCount === 0 ? String(rounded) : rounded.toFixed(decimalCount);
  if (Math.abs(value) < 999) return text;
  const [integerPart, ...fraction] = text.split('.');
  return [integerPart.replace(/\B(?=(\d{3})+$)/g, ','), ...fraction].join('.');
}

/** A measured length, always to 0.1 ft: "58.0 ft". */
export function formatLength(lengthFt: number): string {
  return `${formatNumber(lengthFt, 1)} ft`;
}

/** A chosen size or a limit, without trailing zeros: "6 ft", "4.5 ft". */
export function formatFeet(sizeFt: number): string {
  return `${roundNumber(sizeFt, 2)} ft`;
}

/** "$45" or "$1,250.50". */
export function formatDollars(amount: number): string {
  return `$${formatNumber(amount, Number.isInteger(roundNumber(amount, 2)) ? 0 : 2)}`;
}

/** "$45.00". Always with cents, so that a column of amounts lines up. */
export function formatCents(amountCents: number): string {
  return `$${formatNumber(amountCents / 100, 2)}`;
}

/** "1 gate", "2 gates". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count, 0)} ${count === 1 ? singular : plural}`;
}

/** "A", "A and B", "A, B and C". */
export function formatList(items: readonly string[]): string {
  if (items.length < 2) return items.join('');
  return `${items.slice(0, -1).join(', ')} and ${items[items.length - 1]}`;
}

/** "6%" or "8.875%". */
export function formatPercent(percent: number): string {
  return `${roundNumber(percent, 3)}%`;
}

import { INCHES_PER_FOOT } from '@/lib/geometry/units';
import { roundNumber, roundUpCount } from '@/lib/utils/numbers';

import { formatFeet, formatList } from './format';

const EIGHTHS = ['', '⅛', '¼', '⅜', '½', '⅝', '¾', '⅞'];

/** "5½ in" for a multiple of an eighth, otherwise "5.4 in". */
export function formatInches(sizeIn: number): string {
  const fraction: string | undefined = EIGHTHS[(sizeIn % 1) * EIGHTHS.length];
  if (!fraction) return `${roundNumber(sizeIn, 2)} in`;
  return `${Math.floor(sizeIn) || ''}${fraction} in`;
}

/** A post spacing or panel width as makers state it: "8 ft", "7.5 ft" or "72¾ in". */
export function formatSpacing(spacingFt: number): string {
  const spacingIn = roundNumber(spacingFt * INCHES_PER_FOOT, 3);
  return spacingIn % 6 === 0 ? formatFeet(spacingFt) : formatInches(spacingIn);
}

/** As read from a tape, to the nearest `stepIn`, a multiple of an eighth: "12′ 3½″". */
export function formatTapeLength(lengthFt: number, stepIn = 0.25): string {
  const totalIn = roundNumber((lengthFt * INCHES_PER_FOOT) / stepIn, 0) * stepIn;
  const inchesText = `${Math.floor(totalIn % INCHES_PER_FOOT)}${EIGHTHS[(totalIn % 1) * EIGHTHS.length]}″`;
  return `${Math.floor(totalIn / INCHES_PER_FOOT)}′\u00a0${inchesText}`;
}

/** "6.75 ft" for a multiple of 3 in, otherwise rounded up to a whole inch: "6′ 7″". */
export function formatDrawnHeight(heightFt: number): string {
  const heightIn = roundNumber(heightFt * INCHES_PER_FOOT, 3);
  return heightIn % 3 === 0
    ? formatFeet(heightFt)
    : formatTapeLength(Math.ceil(heightIn) / INCHES_PER_FOOT);
}

/** Ascending, without duplicates. */
export function listDistinctSizes(sizes: readonly number[]): number[] {
  return [...new Set(sizes)].sort((a, b) => a - b);
}

/** "6 ft" or "4 and 6 ft". */
export function formatHeights(heightsFt: readonly number[]): string {
  return `${formatList(heightsFt.map((heightFt) => String(roundNumber(heightFt, 2))))} ft`;
}

export function roundUpToMultiple(value: number, step: number): number {
  return roundUpCount(value / step) * step;
}

/**
 * The shortest of the ascending `stockLengthsFt` that covers `requiredFt`.
 * Past the longest, the result is a special order in whole feet.
 */
export function selectStockLength(
  requiredFt: number,
  stockLengthsFt: readonly number[],
): { lengthFt: number; isSpecialOrder: boolean } {
  const roundedFt = roundNumber(requiredFt, 4);
  const stockFt = stockLengthsFt.find((lengthFt) => lengthFt >= roundedFt);
  return { lengthFt: stockFt ?? roundUpCount(requiredFt), isSpecialOrder: stockFt === undefined };
}

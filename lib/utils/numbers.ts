export function clampNumber(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}

export function sumNumbers(values: readonly number[]): number {
  let total = 0;
  for (let index = 0; index < values.length; index++) total += values[index];
  return total;
}

const ROUNDING_TOLERANCE = 1e-6;
/** A lookup is faster than `**` without a JIT. */
const POWERS_OF_TEN = [1, 1e1, 1e2, 1e3, 1e4, 1e5, 1e6];

/** Rounds half up to `decimalCount` decimals, ignoring floating-point noise. Never returns -0. */
export function roundNumber(value: number, decimalCount: number): number {
  const factor = POWERS_OF_TEN[decimalCount] ?? 10 ** decimalCount;
  return Math.round(value * factor + ROUNDING_TOLERANCE) / factor + 0;
}

/** Rounds up to an integer, ignoring floating-point noise: 3.0000000000000004 gives 3. */
export function roundUpCount(value: number): number {
  return Math.max(0, Math.ceil(value - ROUNDING_TOLERANCE));
}

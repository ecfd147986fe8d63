export function clampNumber(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}

export function sumNumbers(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

const ROUNDING_TOLERANCE = 1e-6;

/** Rounds half up to `decimalCount` decimals, ignoring floating-point noise. Never returns -0. */
export function roundNumber(value: number, decimalCount: number): number {
  const factor = 10 ** decimalCount;
  return Math.round(value * factor + ROUNDING_TOLERANCE) / factor + 0;
}

/** Rounds up to an integer, ignoring floating-point noise: 3.0000000000000004 gives 3. */
export function roundUpCount(value: number): number {
  return Math.max(0, Math.ceil(value - ROUNDING_TOLERANCE));
}

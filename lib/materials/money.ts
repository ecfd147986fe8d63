/** `amountCents` × `factor` ÷ `divisor`, rounded half up. `factor` is exact to three decimals. */
function scaleCents(amountCents: number, factor: number, divisor: number): number {
  const denominator = BigInt(1000 * divisor);
  const numerator = BigInt(amountCents) * BigInt(Math.round(factor * 1000));
  return Number((numerator + denominator / BigInt(2)) / denominator);
}

export function multiplyCents(unitCents: number, quantity: number): number {
  return scaleCents(unitCents, quantity, 1);
}

export function getPercentOfCents(amountCents: number, percent: number): number {
  return scaleCents(amountCents, percent, 100);
}

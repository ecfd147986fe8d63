import type { QuantityOverride, TakeoffInputs } from '@/lib/model/takeoffInputs';
import { formatNumber } from '@/lib/text/format';
import { sumNumbers } from '@/lib/utils/numbers';

import type { Item } from './lines/item';

type OverridableLine = { id: string; computedQuantity: number; override: QuantityOverride | null };

/** `override` for the whole line of `items`. Items of heights that it leaves out are added. */
export function resolveOverride(
  override: QuantityOverride | undefined,
  items: Item[],
): QuantityOverride | null {
  if (!override) return null;
  const { quantity, computedQuantity, heightsFt } = override;
  const otherItems = items.filter(({ heightFt = NaN }) => !heightsFt?.includes(heightFt));
  const isPartial = otherItems.length < items.length;
  const otherQuantity = isPartial ? sumNumbers(otherItems.map((item) => item.quantity)) : 0;
  return { quantity: quantity + otherQuantity, computedQuantity: computedQuantity + otherQuantity };
}

/** Whether the computed quantity has changed since the override was saved. */
export function isOverrideStale({ override, computedQuantity }: OverridableLine): boolean {
  return override !== null && override.computedQuantity !== computedQuantity;
}

/** Null for a line without an override. */
export function describeOverride(line: OverridableLine): string | null {
  if (!line.override) return null;
  const originalText = `Changed from ${formatNumber(line.override.computedQuantity, 0)}`;
  if (!isOverrideStale(line)) return originalText;
  return `${originalText}, but the plan now needs ${formatNumber(line.computedQuantity, 0)}`;
}

/** Sets the quantity of `line`. Its computed quantity removes the override. */
export function overrideQuantity(
  inputs: TakeoffInputs,
  { id, computedQuantity }: OverridableLine,
  quantity: number,
): TakeoffInputs {
  const overrides = { ...inputs.overrides, [id]: { quantity, computedQuantity } };
  if (quantity === computedQuantity) delete overrides[id];
  return { ...inputs, overrides };
}

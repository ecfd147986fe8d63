import { describeStyle, getMaterial } from '@/lib/model/catalog';
import type { FenceStyle } from '@/lib/model/fenceStyle';
import type { MaterialId } from '@/lib/model/takeoffInputs';
import { formatCount } from '@/lib/text/format';
import { groupValues } from '@/lib/utils/groupValues';
import { sumNumbers } from '@/lib/utils/numbers';

import type { ItemKind } from './lines/item';
import { multiplyCents } from './money';
import type { Takeoff, TakeoffLine } from './takeoff';

/** Integer cents per unit, by product id. Every price is typed by the user. */
export type Prices = Partial<Record<string, number>>;

export const EMPTY_PRICES: Prices = {};

export type LineCost = { unitCents: number; amountCents: number };

/** `unitCents` is per foot, and `lengthFt` includes the style's gates. */
export type LaborCost = LineCost & { style: FenceStyle; lengthFt: number };

/** A sum is null while any of its prices is missing, since a part of it would look like a bargain. */
export type Estimate = {
  costByLineId: Partial<Record<string, LineCost>>;
  materialsCents: number | null;
  /** One for each style that has a labor rate. */
  laborCosts: LaborCost[];
  totalCents: number | null;
  /** The prices that the total still needs. Labor is needed once any style has a rate. */
  missingPriceCount: number;
  hasPrices: boolean;
};

/** A price that the user can enter. */
/** `styleName` says which style `label` belongs to. It is empty when the label is clear alone. */
export type PriceEntry = {
  productId: string;
  label: string;
  styleName: string;
  isOptional: boolean;
};

/** The rough cost of one unit relative to the other kinds. It only orders the price list. */
const RELATIVE_UNIT_COSTS: Record<ItemKind, number> = {
  gate: 80,
  fabric: 45,
  panel: 35,
  post: 9,
  hardware: 1,
  rail: 2.5,
  concrete: 2,
  post_fitting: 1.5,
  picket: 1,
};

/** The key in `Prices` of a material's labor rate per foot. */
export function getLaborProductId(materialId: MaterialId): string {
  return `${materialId}:labor`;
}

export function estimateRelativeCost({ kind, quantity }: TakeoffLine): number {
  return quantity * RELATIVE_UNIT_COSTS[kind];
}

function sumAmounts(costs: LineCost[]): number {
  return sumNumbers(costs.map(({ amountCents }) => amountCents));
}

export function priceTakeoff({ lines, styles }: Takeoff, prices: Prices): Estimate {
  const costByLineId: Record<string, LineCost> = {};
  const unpricedIds = new Set<string>();
  for (const { id, productId, quantity } of lines) {
    const unitCents = prices[productId];
    if (unitCents !== undefined)
      costByLineId[id] = { unitCents, amountCents: unitCents * quantity };
    else if (quantity > 0) unpricedIds.add(productId);
  }
  const lineCosts = Object.values(costByLineId);
  const materialsCents = unpricedIds.size === 0 ? sumAmounts(lineCosts) : null;

  const laborIds = styles.map(({ style }) => getLaborProductId(style.materialId));
  const laborCosts = styles.flatMap(({ style, lengthFt }, index): LaborCost[] => {
    const unitCents = prices[laborIds[index]];
    if (unitCents === undefined) return [];
    return [{ style, lengthFt, unitCents, amountCents: multiplyCents(unitCents, lengthFt) }];
  });
  if (laborCosts.length > 0) {
    for (const id of laborIds) if (prices[id] === undefined) unpricedIds.add(id);
  }
  const hasPrices = lineCosts.length + laborCosts.length > 0;
  return {
    costByLineId,
    materialsCents,
    laborCosts,
    totalCents:
      hasPrices && unpricedIds.size === 0 ? sumAmounts([...lineCosts, ...laborCosts]) : null,
    missingPriceCount: unpricedIds.size,
    hasPrices,
  };
}

/** What the total covers, or what it still needs. */
export function describeEstimate({ totalCents, laborCosts, missingPriceCount }: Estimate): string {
  if (totalCents === null) return `${formatCount(missingPriceCount, 'price')} to go`;
  return laborCosts.length > 0 ? 'With labor, before tax' : 'Before labor and tax';
}

/** Each product once, those with the largest likely share of the total first, and then labor. */
export function listPriceEntries({ lines, styles }: Takeoff): PriceEntry[] {
  const isMixed = styles.length > 1;
  const getWeight = (productLines: TakeoffLine[]): number =>
    sumNumbers(productLines.map(estimateRelativeCost));
  const products = groupValues(lines, ({ productId }) => productId)
    .sort((a, b) => getWeight(b) - getWeight(a))
    .map((productLines): PriceEntry => ({
      productId: productLines[0].productId,
      label: productLines[0].name,
      styleName: isMixed && productLines.length === 1 ? describeStyle(productLines[0].style) : '',
      isOptional: false,
    }));
  const labor = groupValues(styles, ({ style }) => style.materialId).map((users): PriceEntry => {
    const { id, name } = getMaterial(users[0].style.materialId);
    const styleName = isMixed ? name : '';
    return {
      productId: getLaborProductId(id),
      label: 'Labor per foot',
      styleName,
      isOptional: true,
    };
  });
  return [...products, ...labor];
}

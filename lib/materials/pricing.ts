import { z } from 'zod';

import type { MaterialId } from '@/lib/model/takeoffInputs';
import { formatCount } from '@/lib/text/format';
import { roundNumber, sumNumbers } from '@/lib/utils/numbers';

import { getNetLength } from './fenceModel';
import type { Takeoff } from './takeoff';

/** Dollars per unit, by product id. Every price is typed by the user. */
export const pricesSchema = z.record(z.string(), z.number().nonnegative());
export type Prices = Partial<z.infer<typeof pricesSchema>>;

export const EMPTY_PRICES: Prices = {};

export type LineCost = { unitPrice: number; amount: number };

export type Estimate = {
  costByLineId: Partial<Record<string, LineCost>>;
  materialsAmount: number;
  /** `lengthFt` includes gates. Null without a labor rate. */
  labor: { pricePerFt: number; lengthFt: number; amount: number } | null;
  totalAmount: number;
  /** Lines with a quantity and no price. */
  unpricedLineCount: number;
  hasPrices: boolean;
};

/** The key in `Prices` of a material's labor rate per foot. */
export function getLaborProductId(materialId: MaterialId): string {
  return `${materialId}:labor`;
}

function priceLabor({ materialId, model }: Takeoff, prices: Prices): Estimate['labor'] {
  const pricePerFt = prices[getLaborProductId(materialId)];
  if (pricePerFt === undefined) return null;
  const gatesFt = sumNumbers(model.gates.map(({ gate }) => gate.widthFt));
  const lengthFt = roundNumber(getNetLength(model) + gatesFt, 1);
  return { pricePerFt, lengthFt, amount: roundNumber(pricePerFt * lengthFt, 2) };
}

export function priceTakeoff(takeoff: Takeoff, prices: Prices): Estimate {
  const costByLineId: Record<string, LineCost> = {};
  let unpricedLineCount = 0;
  for (const { id, productId, quantity } of takeoff.lines) {
    const unitPrice = prices[productId];
    if (unitPrice !== undefined) {
      costByLineId[id] = { unitPrice, amount: roundNumber(unitPrice * quantity, 2) };
    } else if (quantity > 0) {
      unpricedLineCount++;
    }
  }
  const amounts = Object.values(costByLineId).map(({ amount }) => amount);
  const materialsAmount = roundNumber(sumNumbers(amounts), 2);
  const labor = priceLabor(takeoff, prices);
  return {
    costByLineId,
    materialsAmount,
    labor,
    totalAmount: roundNumber(materialsAmount + (labor?.amount ?? 0), 2),
    unpricedLineCount,
    hasPrices: amounts.length > 0 || labor !== null,
  };
}

/** The label for an estimate's total, and a note on what it leaves out. */
export function describeEstimate(estimate: Estimate): { label: string; note: string } {
  const { unpricedLineCount, labor } = estimate;
  const scopeText = labor ? 'With labor, before tax' : 'Before labor and tax';
  if (unpricedLineCount === 0) return { label: 'Total', note: scopeText };
  const countText = formatCount(unpricedLineCount, 'item has', 'items have');
  return { label: 'Partial total', note: `${countText} no price. ${scopeText}` };
}

import type { Material } from '@/lib/model/catalog';
import type { Plan } from '@/lib/model/plan';
import type { TakeoffInputs } from '@/lib/model/takeoffInputs';
import { formatFeet, formatNumber } from '@/lib/text/format';
import { roundNumber, roundUpCount } from '@/lib/utils/numbers';

import type { FenceModel } from '../fenceModel';

export type ItemKind =
  | 'post'
  | 'concrete'
  | 'post_fitting'
  | 'rail'
  | 'picket'
  | 'panel'
  | 'fabric'
  | 'gate'
  | 'hardware';

/** One computed line of the list. */
export type Item = {
  kind: ItemKind;
  /** Identifies what the store sells. Materials that use the same product share its price. */
  productId: string;
  /** Set when one product can have a line for each fence height. */
  heightFt?: number;
  name: string;
  /** The arithmetic behind `quantity`. */
  detail: string;
  quantity: number;
  isSpecialOrder?: boolean;
};

export type TakeoffContext = {
  plan: Plan;
  material: Material;
  inputs: TakeoffInputs;
  model: FenceModel;
};

export function createProductId(...parts: (string | number)[]): string {
  return parts.map((part) => (typeof part === 'number' ? roundNumber(part, 3) : part)).join(':');
}

export function isStockHeight({ stockHeightsFt }: Material, heightFt: number): boolean {
  return stockHeightsFt?.includes(heightFt) ?? true;
}

export function addWaste(count: number, { wastePercent }: TakeoffInputs): number {
  return roundUpCount(count * (1 + wastePercent / 100));
}

export function describeWaste({ wastePercent }: TakeoffInputs): string {
  return wastePercent > 0 ? ` + ${wastePercent}% spare` : '';
}

/** Prefixes `detail` with `heightFt` when the fence has more than one height. */
export function prefixHeight({ model }: TakeoffContext, heightFt: number, detail: string): string {
  return model.heightGroups.length > 1 ? `${formatFeet(heightFt)} fence: ${detail}` : detail;
}

type Fastener = { id: string; name: string; packSize: number; count: number; rate: string };

/** A line for `count` fasteners, plus waste, in whole packs. */
export function createFastenerItem(fastener: Fastener, inputs: TakeoffInputs): Item {
  const { id, name, packSize, count, rate } = fastener;
  return {
    kind: 'hardware',
    productId: createProductId(id, packSize),
    name: `${name}, packs of ${packSize}`,
    detail: `${rate} = ${formatNumber(count, 0)}${describeWaste(inputs)}`,
    quantity: roundUpCount(addWaste(count, inputs) / packSize),
  };
}

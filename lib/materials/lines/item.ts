import { getMaterial, type Material } from '@/lib/model/catalog';
import type { FenceStyle } from '@/lib/model/fenceStyle';
import type { TakeoffInputs } from '@/lib/model/takeoffInputs';
import { formatNumber } from '@/lib/text/format';
import { roundNumber, roundUpCount } from '@/lib/utils/numbers';

import type { StyleModel } from '../fenceModel';
import type { TakeoffSettings } from '../postDepth';
import type { PostSpecification } from '../posts';
import type { PostSet } from '../postSets';

/** In the order of the list. */
export const ITEM_KINDS = [
  'post',
  'panel',
  'fabric',
  'picket',
  'rail',
  'gate',
  'concrete',
  'post_fitting',
  'hardware',
] as const;
export type ItemKind = (typeof ITEM_KINDS)[number];

/** A computed quantity of one product. The items of one product and style form one line. */
export type Item = {
  kind: ItemKind;
  /** Identifies what the store sells. Styles that use the same product share its price. */
  productId: string;
  /** Set when one product can have an item for each fence height. */
  heightFt?: number;
  name: string;
  /** The arithmetic behind `quantity`. */
  detail: string;
  quantity: number;
  isSpecialOrder?: boolean;
};

export type SpecifiedPosts = PostSet & { specification: PostSpecification };

/** What the items of one style are computed from. */
export type TakeoffContext = {
  style: FenceStyle;
  material: Material;
  settings: TakeoffSettings;
  model: StyleModel;
  posts: SpecifiedPosts[];
};

export function createProductId(name: string, ...parts: (string | number)[]): string {
  let id = name;
  for (let index = 0; index < parts.length; index++) {
    const part = parts[index];
    id += `:${typeof part === 'number' ? roundNumber(part, 3) : part}`;
  }
  return id;
}

/** Extends `productId` for a product that is sold in the style's color. The usual color adds nothing. */
export function addColor({ materialId, colorId }: FenceStyle, productId: string): string {
  const { colorIds, isColoredOnSite } = getMaterial(materialId);
  const isUsualColor = isColoredOnSite || colorId === null || colorId === colorIds[0];
  return isUsualColor ? productId : `${productId}:${colorId}`;
}

/** Extends `productId` for a product that is made for the style's variant and color. */
export function addVariantAndColor(style: FenceStyle, productId: string): string {
  const { variantId } = style;
  return addColor(style, variantId === 'standard' ? productId : `${productId}:${variantId}`);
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

import { describeStyle, getMaterial, getPicketLayout } from '@/lib/model/catalog';
import type { FenceStyle } from '@/lib/model/fenceStyle';
import { getPlan, type Job } from '@/lib/model/job';
import { getLineId, type QuantityOverride } from '@/lib/model/takeoffInputs';
import { sumDisplayedLengths } from '@/lib/plan/layout';
import { listSegments } from '@/lib/plan/segments';
import { formatCount, formatFeet, formatLength } from '@/lib/text/format';
import { formatHeights } from '@/lib/text/sizes';
import { concatArrays } from '@/lib/utils/concatArrays';
import { groupValues } from '@/lib/utils/groupValues';
import { roundNumber, sumNumbers } from '@/lib/utils/numbers';

import type { FenceMeasures } from './fenceMeasures';
import { buildStyleModels, getNetLength, listModelHeights, type StyleModel } from './fenceModel';
import { listChainLinkItems } from './lines/chainLinkItems';
import { listMountItems } from './lines/fittingItems';
import { listGateItems } from './lines/gateItems';
import { type Item, ITEM_KINDS, type ItemKind, type TakeoffContext } from './lines/item';
import { listPanelFenceItems } from './lines/panelItems';
import { listPostItems } from './lines/postItems';
import { listHorizontalFenceItems, listPicketFenceItems, listRailItems } from './lines/woodItems';
import { resolveOverride } from './overrides';
import { getTakeoffSettings, type TakeoffSettings } from './postDepth';
import { getPostSpecification } from './posts';

/** One product of one style. */
export type TakeoffLine = Pick<Item, 'kind' | 'productId' | 'name' | 'detail'> & {
  id: string;
  style: FenceStyle;
  /** The quantity to order: the override's, if there is one. */
  quantity: number;
  computedQuantity: number;
  override: QuantityOverride | null;
};

export type StyleTakeoff = {
  style: FenceStyle;
  model: StyleModel;
  /** "6 ft white vinyl". */
  title: string;
  /** "208.0 ft of fence + 1 gate". */
  summaryText: string;
  /** Horizontal, with the style's gates. */
  lengthFt: number;
  /** In the order of `ITEM_KINDS`. */
  lines: TakeoffLine[];
};

export type Takeoff = {
  settings: TakeoffSettings;
  styles: StyleTakeoff[];
  /** The lines of all styles, in order. */
  lines: TakeoffLine[];
  /** The length of the fence that is to be removed. */
  tearOutFt: number;
  summaryText: string;
};

const KIND_INDEXES = Object.fromEntries(ITEM_KINDS.map((kind, index) => [kind, index]));

function listInfillItems(context: TakeoffContext): Item[] {
  const { style, material, settings } = context;
  const layout = getPicketLayout(style, settings);
  if (layout && style.variantId === 'horizontal') return listHorizontalFenceItems(context, layout);
  if (layout) return listPicketFenceItems(context, layout);
  if (material.isPanel) return listPanelFenceItems(context);
  return material.id === 'split_rail' ? listRailItems(context) : listChainLinkItems(context);
}

function describeItem({ heightFt, detail }: Item): string {
  return heightFt ? `${formatFeet(heightFt)} fence: ${detail}` : detail;
}

/** `items` are of one product, one for each fence height that uses it. */
function createLine({ style, settings }: TakeoffContext, items: Item[]): TakeoffLine {
  const { kind, productId, name, detail, isSpecialOrder } = items[0];
  const id = getLineId(style.id, style.materialId, productId);
  const computedQuantity = items.reduce((total, { quantity }) => total + quantity, 0);
  const override = resolveOverride(settings.overrides[id], items);
  return {
    id,
    style,
    kind,
    productId,
    name: isSpecialOrder ? `${name} (special order)` : name,
    detail: items.length === 1 ? detail : items.map(describeItem).join('; '),
    quantity: override?.quantity ?? computedQuantity,
    computedQuantity,
    override,
  };
}

function summarizeFence(models: StyleModel[]): string {
  const lengthFt = sumNumbers(models.map(getNetLength));
  const gateCount = sumNumbers(models.map(({ gates }) => gates.length));
  const gatesText = formatCount(gateCount, 'gate');
  if (gateCount === 0) return `${formatLength(lengthFt)} of fence`;
  return lengthFt > 0 ? `${formatLength(lengthFt)} of fence + ${gatesText}` : gatesText;
}

function calculateStyle(model: StyleModel, settings: TakeoffSettings): StyleTakeoff {
  const { style, postSets, gates } = model;
  // Adding a property after a spread is several times slower without a JIT.
  const posts = postSets.map((set) =>
    Object.assign({ specification: getPostSpecification(set, settings) }, set),
  );
  const context = { style, material: getMaterial(style.materialId), settings, model, posts };
  const items = listPostItems(context)
    .concat(listGateItems(context), listInfillItems(context), listMountItems(context))
    .filter(({ quantity }) => quantity > 0)
    .sort((a, b) => KIND_INDEXES[a.kind] - KIND_INDEXES[b.kind]);
  const lines = groupValues(items, ({ productId }) => productId).map((productItems) =>
    createLine(context, productItems),
  );
  return {
    style,
    model,
    title: `${formatHeights(listModelHeights(model))} ${describeStyle(style).toLowerCase()}`,
    summaryText: summarizeFence([model]),
    lengthFt: roundNumber(
      getNetLength(model) + sumNumbers(gates.map(({ gate }) => gate.widthFt)),
      1,
    ),
    lines,
  };
}

/** The list to order for the job's new fence, with its overrides. See `buildStyleModels` for `measures`. */
export function calculateTakeoff(job: Job, measures?: FenceMeasures): Takeoff {
  const plan = getPlan(job);
  const settings = getTakeoffSettings(job);
  const models = buildStyleModels(plan, measures);
  const styles = models.map((model) => calculateStyle(model, settings));
  const removedSegments = listSegments(plan).filter(
    ({ constructionStatus }) => constructionStatus === 'to_remove',
  );
  return {
    settings,
    styles,
    lines: concatArrays(styles.map(({ lines }) => lines)),
    tearOutFt: sumDisplayedLengths(removedSegments),
    summaryText: styles.length === 1 ? styles[0].summaryText : summarizeFence(models),
  };
}

export function sumQuantities({ lines }: { lines: TakeoffLine[] }, kind: ItemKind): number {
  return sumNumbers(lines.filter((line) => line.kind === kind).map(({ quantity }) => quantity));
}

export function listTakeoffHeights({ styles }: Takeoff): number[] {
  return styles.flatMap(({ model }) => listModelHeights(model));
}

/** The height whose posts are set deepest. */
export function getTallestHeight(takeoff: Takeoff): number {
  return Math.max(0, ...listTakeoffHeights(takeoff));
}

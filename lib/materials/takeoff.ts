import { getMaterial, getPicketLayout } from '@/lib/model/catalog';
import { getDefaultStyle, type Plan } from '@/lib/model/plan';
import type { MaterialId, QuantityOverride, TakeoffInputs } from '@/lib/model/takeoffInputs';
import { formatCount, formatLength, formatNumber } from '@/lib/text/format';
import { sumNumbers } from '@/lib/utils/numbers';

import { buildFenceModel, type FenceModel, getNetLength } from './fenceModel';
import { listChainLinkItems } from './lines/chainLinkItems';
import { listGateItems } from './lines/gateItems';
import type { Item, ItemKind, TakeoffContext } from './lines/item';
import { listPanelFenceItems } from './lines/panelItems';
import { listPostItems } from './lines/postItems';
import { listPicketFenceItems, listRailItems } from './lines/woodItems';

export type TakeoffLine = Pick<Item, 'kind' | 'productId' | 'name' | 'detail'> & {
  /** Includes the material id, so an override never applies to another material. */
  id: string;
  /** The quantity to order: the override's, if there is one. */
  quantity: number;
  computedQuantity: number;
  override: QuantityOverride | null;
};

export type Takeoff = {
  materialId: MaterialId;
  model: FenceModel;
  groups: { title: string; lines: TakeoffLine[] }[];
  /** The lines of all groups, in order. */
  lines: TakeoffLine[];
  /** "208.0 ft of fence + 1 gate". */
  summaryText: string;
};

function calculateInfill(context: TakeoffContext): { title: string; items: Item[] } {
  const { material, inputs } = context;
  const layout = getPicketLayout(material.id, inputs);
  if (layout) return { title: 'Rails and pickets', items: listPicketFenceItems(context, layout) };
  if (material.isPanel) return { title: 'Panels', items: listPanelFenceItems(context) };
  if (material.id === 'split_rail') return { title: 'Rails', items: listRailItems(context) };
  return { title: 'Fabric and rails', items: listChainLinkItems(context) };
}

function createLine({ material, inputs }: TakeoffContext, item: Item): TakeoffLine {
  const { kind, productId, heightFt, name, detail, quantity, isSpecialOrder } = item;
  const id = [material.id, productId, heightFt].filter((part) => part !== undefined).join('/');
  const override = inputs.overrides[id] ?? null;
  return {
    id,
    kind,
    productId,
    name: isSpecialOrder ? `${name} (special order)` : name,
    detail,
    quantity: override?.quantity ?? quantity,
    computedQuantity: quantity,
    override,
  };
}

function summarizeFence(model: FenceModel): string {
  const gatesText = model.gates.length > 0 ? ` + ${formatCount(model.gates.length, 'gate')}` : '';
  return `${formatLength(getNetLength(model))} of fence${gatesText}`;
}

/** The list to order for the new fence of `plan`, with the overrides in `inputs` applied. */
export function calculateTakeoff(plan: Plan, inputs: TakeoffInputs): Takeoff {
  const model = buildFenceModel(plan);
  const context = { plan, inputs, model, material: getMaterial(getDefaultStyle(plan).materialId) };
  const infill = calculateInfill(context);
  const lines = [...listPostItems(context), ...listGateItems(context), ...infill.items]
    .filter(({ quantity }) => quantity > 0)
    .map((item) => createLine(context, item));

  const kindsByTitle: [string, ItemKind[]][] = [
    ['Posts and concrete', ['post', 'concrete', 'post_fitting']],
    [infill.title, ['rail', 'picket', 'panel', 'fabric']],
    [model.gates.length > 0 ? 'Gates and hardware' : 'Hardware', ['gate', 'hardware']],
  ];
  const groups = kindsByTitle
    .map(([title, kinds]) => ({ title, lines: lines.filter(({ kind }) => kinds.includes(kind)) }))
    .filter((group) => group.lines.length > 0);
  return {
    materialId: getDefaultStyle(plan).materialId,
    model,
    groups,
    lines: groups.flatMap((group) => group.lines),
    summaryText: summarizeFence(model),
  };
}

export function sumQuantities({ lines }: Takeoff, kind: ItemKind): number {
  return sumNumbers(lines.filter((line) => line.kind === kind).map(({ quantity }) => quantity));
}

/** Whether the computed quantity has changed since the override was saved. */
export function isOverrideStale({ override, computedQuantity }: TakeoffLine): boolean {
  return override !== null && override.computedQuantity !== computedQuantity;
}

/** Null for a line without an override. */
export function describeOverride(line: TakeoffLine): string | null {
  if (!line.override) return null;
  const originalText = `Changed from ${formatNumber(line.override.computedQuantity, 0)}`;
  if (!isOverrideStale(line)) return originalText;
  return `${originalText}, but the plan now needs ${formatNumber(line.computedQuantity, 0)}`;
}

/** Sets the quantity of `line`. Its computed quantity removes the override. */
export function overrideQuantity(
  inputs: TakeoffInputs,
  { id, computedQuantity }: TakeoffLine,
  quantity: number,
): TakeoffInputs {
  const overrides = { ...inputs.overrides, [id]: { quantity, computedQuantity } };
  if (quantity === computedQuantity) delete overrides[id];
  return { ...inputs, overrides };
}

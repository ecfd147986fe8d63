import type { Gate } from '@/lib/model/plan';
import { formatFeet } from '@/lib/text/format';
import { groupValues } from '@/lib/utils/groupValues';

import type { SizedGate } from '../fenceModel';
import {
  addVariantAndColor,
  createProductId,
  isStockHeight,
  type Item,
  type TakeoffContext,
} from './item';

const MAX_STOCK_LEAF_WIDTH_FT = 6;
const MAX_STOCK_GATE_HEIGHT_FT = 8;

function countLeaves({ kind }: Gate): number {
  return kind === 'double' ? 2 : 1;
}

const HARDWARE: { id: string; name: string; detail: string; countPerGate(gate: Gate): number }[] = [
  {
    id: 'hinge',
    name: 'Hinges',
    detail: '2 for each gate leaf',
    countPerGate: (gate) => (gate.isSelfClosing ? 0 : 2 * countLeaves(gate)),
  },
  {
    id: 'self_closing_hinge',
    name: 'Self-closing hinges',
    detail: '2 for each self-closing leaf',
    countPerGate: (gate) => (gate.isSelfClosing ? 2 * countLeaves(gate) : 0),
  },
  {
    id: 'latch',
    name: 'Latches',
    detail: '1 for each gate',
    countPerGate: (gate) => (gate.isSelfLatching ? 0 : 1),
  },
  {
    id: 'self_latching_latch',
    name: 'Self-latching latches',
    detail: '1 for each self-latching gate',
    countPerGate: (gate) => (gate.isSelfLatching ? 1 : 0),
  },
  {
    id: 'drop_rod',
    name: 'Drop rods',
    detail: '1 for each double gate',
    countPerGate: (gate) => countLeaves(gate) - 1,
  },
];

/** A gate's leaves or its hardware. Its posts count as fence. */
export function isGateProduct({ kind, productId }: Pick<Item, 'kind' | 'productId'>): boolean {
  return kind === 'gate' || HARDWARE.some(({ id }) => productId.endsWith(`:${id}`));
}

function listLeafItems({ style, material, model }: TakeoffContext): Item[] {
  const getProductId = ({ gate, segment }: SizedGate): string =>
    addVariantAndColor(
      style,
      createProductId(material.id, 'gate', gate.kind, gate.widthFt, segment.heightFt),
    );
  const gates = [...model.gates].sort(
    (a, b) => a.gate.widthFt - b.gate.widthFt || b.segment.heightFt - a.segment.heightFt,
  );
  return groupValues(gates, getProductId).map((group) => {
    const { gate } = group[0];
    const { heightFt } = group[0].segment;
    const isDouble = gate.kind === 'double';
    const widthText = formatFeet(gate.widthFt);
    return {
      kind: 'gate',
      productId: getProductId(group[0]),
      name: `${isDouble ? 'Double' : 'Single'} gate, ${formatFeet(heightFt)} high × ${widthText}`,
      detail: `${isDouble ? '2 leaves' : '1 leaf'}, for ${widthText} between the posts`,
      quantity: group.length,
      isSpecialOrder:
        gate.widthFt / countLeaves(gate) > MAX_STOCK_LEAF_WIDTH_FT ||
        heightFt > MAX_STOCK_GATE_HEIGHT_FT ||
        !isStockHeight(material, heightFt),
    };
  });
}

export function listGateItems(context: TakeoffContext): Item[] {
  const { material, model } = context;
  if (model.gates.length === 0) return [];
  const items = listLeafItems(context);
  HARDWARE.forEach(({ id, name, detail, countPerGate }) => {
    const quantity = model.gates.reduce((total, { gate }) => total + countPerGate(gate), 0);
    if (quantity === 0) return;
    items.push({
      kind: 'hardware',
      productId: createProductId(material.id, id),
      name,
      detail,
      quantity,
    });
  });
  return items;
}

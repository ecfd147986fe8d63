import { formatFeet } from '@/lib/text/format';
import { groupValues } from '@/lib/utils/groupValues';

import type { SizedGate } from '../fenceModel';
import { createProductId, isStockHeight, type Item, type TakeoffContext } from './item';

const MAX_STOCK_LEAF_WIDTH_FT = 6;
const MAX_STOCK_GATE_HEIGHT_FT = 8;

function listLeafItems({ material, model }: TakeoffContext): Item[] {
  const getProductId = ({ gate, heightFt }: SizedGate): string =>
    createProductId(material.id, 'gate', gate.kind, gate.widthFt, heightFt);
  const gates = [...model.gates].sort(
    (a, b) => a.gate.widthFt - b.gate.widthFt || b.heightFt - a.heightFt,
  );
  return groupValues(gates, getProductId).map((group) => {
    const [{ gate, heightFt }] = group;
    const isDouble = gate.kind === 'double';
    const leafWidthFt = isDouble ? gate.widthFt / 2 : gate.widthFt;
    const widthText = formatFeet(gate.widthFt);
    return {
      kind: 'gate',
      productId: getProductId(group[0]),
      name: `${isDouble ? 'Double' : 'Single'} gate, ${formatFeet(heightFt)} high × ${widthText}`,
      detail: `${isDouble ? '2 leaves' : '1 leaf'}, for ${widthText} between the posts`,
      quantity: group.length,
      isSpecialOrder:
        leafWidthFt > MAX_STOCK_LEAF_WIDTH_FT ||
        heightFt > MAX_STOCK_GATE_HEIGHT_FT ||
        !isStockHeight(material, heightFt),
    };
  });
}

export function listGateItems(context: TakeoffContext): Item[] {
  const { gates } = context.model;
  const doubleCount = gates.filter(({ gate }) => gate.kind === 'double').length;
  const leafCount = gates.length + doubleCount;
  const hardware = [
    { id: 'hinge', name: 'Hinges', detail: '2 for each gate leaf', quantity: 2 * leafCount },
    { id: 'latch', name: 'Latches', detail: '1 for each gate', quantity: gates.length },
    { id: 'drop_rod', name: 'Drop rods', detail: '1 for each double gate', quantity: doubleCount },
  ];
  return [
    ...listLeafItems(context),
    ...hardware.map(({ id, ...item }): Item => ({
      ...item,
      kind: 'hardware',
      productId: createProductId(context.material.id, id),
    })),
  ];
}

// What each line of a quote is made of, before any price is known.
import { describeStyle, getMaterial } from '@/lib/model/catalog';
import type { FenceStyle } from '@/lib/model/fenceStyle';
import type { PricingMethod, QuoteLine } from '@/lib/model/quote';
import { formatFeet, formatLength } from '@/lib/text/format';
import { groupValues } from '@/lib/utils/groupValues';
import { roundNumber, sumNumbers } from '@/lib/utils/numbers';

import type { SizedGate } from '../fenceModel';
import { isGateProduct } from '../lines/gateItems';
import { addVariantAndColor, createProductId } from '../lines/item';
import { estimateRelativeCost, getLaborProductId } from '../pricing';
import type { StyleTakeoff, Takeoff, TakeoffLine } from '../takeoff';

/** `quantity` units at the price list's entry `productId`. */
export type Charge = {
  productId: string;
  label: string;
  /** Says which style `label` belongs to. Empty when the label is clear alone. */
  styleName: string;
  unit: 'each' | 'foot';
  quantity: number;
  /** On the scale of `estimateRelativeCost`. It only orders the price list. */
  relativeCost: number;
};

export type UnpricedLine = Pick<QuoteLine, 'kind' | 'styleId' | 'styleName' | 'description'> & {
  charges: Charge[];
  /** The charges are costs. Otherwise they are what the client pays. */
  isMarkedUp: boolean;
};

type StyleCharges = { fence: Charge[]; gates: Charge[] };

const TEAR_OUT_PRODUCT_ID = 'tear_out';
const RELATIVE_COSTS_PER_FOOT = { installed: 10, labor: 4, tearOut: 1.2 };

function createLengthCharge(
  productId: string,
  label: string,
  lengthFt: number,
  kind: keyof typeof RELATIVE_COSTS_PER_FOOT,
): Charge {
  const quantity = roundNumber(lengthFt, 1);
  const relativeCost = quantity * RELATIVE_COSTS_PER_FOOT[kind];
  return { productId, label, styleName: '', unit: 'foot', quantity, relativeCost };
}

function createProductCharge(line: TakeoffLine): Charge {
  const { productId, name, style, quantity } = line;
  const styleName = describeStyle(style);
  const relativeCost = estimateRelativeCost(line);
  return { productId, label: name, styleName, unit: 'each', quantity, relativeCost };
}

/** The sum of the heights' displayed lengths, without gates. */
function getFenceLength({ model }: StyleTakeoff): number {
  return sumNumbers(model.heightGroups.map(({ lengthFt }) => roundNumber(lengthFt, 1)));
}

function listCostCharges(takeoff: StyleTakeoff): StyleCharges {
  const { style, lines, model } = takeoff;
  const { id, name } = getMaterial(style.materialId);
  const createLabor = (lengthFt: number): Charge => ({
    ...createLengthCharge(getLaborProductId(id), 'Labor per foot', lengthFt, 'labor'),
    styleName: name,
  });
  const isGatePart = (line: TakeoffLine): boolean =>
    model.heightGroups.length === 0 || isGateProduct(line);
  return {
    fence: [
      ...lines.filter((line) => !isGatePart(line)).map(createProductCharge),
      createLabor(getFenceLength(takeoff)),
    ],
    gates: [
      ...lines.filter(isGatePart).map(createProductCharge),
      createLabor(sumNumbers(model.gates.map(({ gate }) => gate.widthFt))),
    ],
  };
}

function describeSizedStyle(style: FenceStyle, heightFt: number): string {
  return `${formatFeet(heightFt)} ${describeStyle(style).toLowerCase()}`;
}

function listInstalledCharges({ style, lines, model }: StyleTakeoff): StyleCharges {
  return {
    fence: model.heightGroups.map(({ heightFt, lengthFt }) =>
      createLengthCharge(
        addVariantAndColor(style, createProductId(style.materialId, 'installed', heightFt)),
        `${describeSizedStyle(style, heightFt)}, per foot`,
        lengthFt,
        'installed',
      ),
    ),
    // The client pays for the plan's gates, whatever quantity is ordered.
    gates: lines
      .filter(({ kind }) => kind === 'gate')
      .map((line) =>
        createProductCharge({
          ...line,
          productId: createProductId(line.productId, 'installed'),
          quantity: line.computedQuantity,
        }),
      ),
  };
}

/** "4 ft single gate, 2 × 10 ft double gate". */
function describeGates(gates: SizedGate[]): string {
  const texts = gates.map(({ gate }) => {
    const closingText = gate.isSelfClosing ? 'self-closing ' : '';
    return `${formatFeet(gate.widthFt)} ${closingText}${gate.kind} gate`;
  });
  return groupValues(texts, (text) => text)
    .map((group) => (group.length > 1 ? `${group.length} × ${group[0]}` : group[0]))
    .join(', ');
}

function listStyleLines(takeoff: StyleTakeoff, method: PricingMethod): UnpricedLine[] {
  const { style, model, title } = takeoff;
  const isMarkedUp = method === 'materials';
  const { fence, gates } = isMarkedUp ? listCostCharges(takeoff) : listInstalledCharges(takeoff);
  const createLine = (
    kind: QuoteLine['kind'],
    description: string,
    charges: Charge[],
  ): UnpricedLine => ({
    kind,
    styleId: style.id,
    styleName: kind === 'fence' ? title : describeStyle(style).toLowerCase(),
    description,
    charges: charges.filter(({ quantity }) => quantity > 0),
    isMarkedUp,
  });
  return [
    model.heightGroups.length > 0 &&
      createLine('fence', formatLength(getFenceLength(takeoff)), fence),
    model.gates.length > 0 && createLine('gates', describeGates(model.gates), gates),
  ].filter((line) => line !== false);
}

export function listUnpricedLines(takeoff: Takeoff, method: PricingMethod): UnpricedLine[] {
  const { styles, tearOutFt } = takeoff;
  const lines = styles.flatMap((style) => listStyleLines(style, method));
  if (tearOutFt === 0) return lines;
  const charge = createLengthCharge(TEAR_OUT_PRODUCT_ID, 'Tear-out per foot', tearOutFt, 'tearOut');
  const description = `${formatLength(tearOutFt)} of old fence`;
  return [
    ...lines,
    {
      kind: 'tear_out',
      styleId: '',
      styleName: '',
      description,
      charges: [charge],
      isMarkedUp: false,
    },
  ];
}

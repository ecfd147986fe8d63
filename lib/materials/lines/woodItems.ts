import { INCHES_PER_FOOT } from '@/lib/geometry/units';
import { getDefaultStyle } from '@/lib/model/plan';
import type { PicketLayout } from '@/lib/model/takeoffInputs';
import { formatCount, formatFeet, formatLength } from '@/lib/text/format';
import { formatInches, selectStockLength } from '@/lib/text/sizes';
import { roundUpCount, sumNumbers } from '@/lib/utils/numbers';

import type { HeightGroup } from '../fenceModel';
import { countRailsPerBay } from '../rails';
import {
  addWaste,
  createFastenerItem,
  createProductId,
  describeWaste,
  type Item,
  prefixHeight,
  type TakeoffContext,
} from './item';

const RAIL_LENGTHS_FT = [6, 8, 10, 12, 16];
const SPLIT_RAIL_LENGTHS_FT = [8, 10, 11];
const PICKET_LENGTHS_FT = [3, 3.5, 4, 6, 8];

export function listRailItems(context: TakeoffContext): Item[] {
  const { plan, material, inputs, model } = context;
  const isSplitRail = material.id === 'split_rail';
  const { lengthFt, isSpecialOrder } = selectStockLength(
    getDefaultStyle(plan).postSpacingFt,
    isSplitRail ? SPLIT_RAIL_LENGTHS_FT : RAIL_LENGTHS_FT,
  );
  return model.heightGroups.map(({ heightFt, bayCount }) => {
    const railsPerBay = countRailsPerBay(material.id, inputs, heightFt);
    const detail = `${formatCount(bayCount, 'section')} × ${railsPerBay} rails`;
    return {
      kind: 'rail',
      productId: createProductId(isSplitRail ? 'split_rail' : 'wood_rail', lengthFt),
      heightFt,
      name: `${isSplitRail ? 'Split' : '2×4'} rails, ${formatFeet(lengthFt)}`,
      detail: prefixHeight(context, heightFt, detail),
      quantity: bayCount * railsPerBay,
      isSpecialOrder,
    };
  });
}

/** Not rounded. */
function countPickets(lengthFt: number, { widthIn, gapIn }: PicketLayout): number {
  return (lengthFt * INCHES_PER_FOOT) / (widthIn + gapIn);
}

/** The pickets installed: the offcut of a span's last picket is not reused. */
function countInstalledPickets({ spansBySegment }: HeightGroup, layout: PicketLayout): number {
  return sumNumbers(
    spansBySegment.flat().map(({ lengthFt }) => roundUpCount(countPickets(lengthFt, layout))),
  );
}

function createPicketItem(context: TakeoffContext, layout: PicketLayout, group: HeightGroup): Item {
  const { heightFt } = group;
  const { lengthFt, isSpecialOrder } = selectStockLength(heightFt, PICKET_LENGTHS_FT);
  const countWithWaste = addWaste(countPickets(group.lengthFt, layout), context.inputs);
  const quantity = Math.max(countWithWaste, countInstalledPickets(group, layout));
  const divisionText = `${formatLength(group.lengthFt)} ÷ ${formatInches(layout.widthIn + layout.gapIn)}`;
  const marginText =
    quantity > countWithWaste ? ', rounded up for each stretch' : describeWaste(context.inputs);
  return {
    kind: 'picket',
    productId: createProductId(context.material.id, 'picket', layout.widthIn, lengthFt),
    heightFt,
    name: `Pickets, ${formatInches(layout.widthIn)} × ${formatFeet(lengthFt)}`,
    detail: prefixHeight(context, heightFt, divisionText + marginText),
    quantity,
    isSpecialOrder,
  };
}

/** Rails, pickets and screws of a fence that is built picket by picket. */
export function listPicketFenceItems(context: TakeoffContext, layout: PicketLayout): Item[] {
  const { material, inputs, model } = context;
  const railItems = listRailItems(context);
  const crossingCounts = model.heightGroups.map(
    (group) =>
      countInstalledPickets(group, layout) * countRailsPerBay(material.id, inputs, group.heightFt),
  );
  const screws = [
    {
      id: 'picket_screw',
      name: 'Picket screws',
      packSize: 500,
      count: 2 * sumNumbers(crossingCounts),
      rate: '2 per picket per rail',
    },
    {
      id: 'rail_screw',
      name: 'Rail screws',
      packSize: 100,
      count: 4 * sumNumbers(railItems.map(({ quantity }) => quantity)),
      rate: '4 per rail',
    },
  ];
  return [
    ...railItems,
    ...model.heightGroups.map((group) => createPicketItem(context, layout, group)),
    ...screws.map((screw) => createFastenerItem(screw, inputs)),
  ];
}

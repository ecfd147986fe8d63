import { INCHES_PER_FOOT } from '@/lib/geometry/units';
import type { FenceStyle } from '@/lib/model/fenceStyle';
import type { PicketLayout } from '@/lib/model/takeoffInputs';
import { formatCount, formatFeet, formatLength } from '@/lib/text/format';
import { formatInches, selectStockLength } from '@/lib/text/sizes';
import { roundUpCount, sumNumbers } from '@/lib/utils/numbers';

import type { HeightGroup } from '../fenceModel';
import { countBoardRows, countRailsPerBay, getBoardedHeight, hasStiffeners } from '../rails';
import {
  addWaste,
  createFastenerItem,
  createProductId,
  describeWaste,
  type Item,
  type TakeoffContext,
} from './item';

const LUMBER_LENGTHS_FT = [6, 8, 10, 12, 16];
const SPLIT_RAIL_LENGTHS_FT = [8, 10, 11];
const PICKET_LENGTHS_FT = [3, 3.5, 4, 6, 8];
const PICKET_SCREWS = { id: 'picket_screw', name: 'Picket screws', packSize: 500 };

export function selectPicketLength(
  style: FenceStyle,
  heightFt: number,
): ReturnType<typeof selectStockLength> {
  return selectStockLength(getBoardedHeight(style, heightFt), PICKET_LENGTHS_FT);
}

export function listRailItems({ style, settings, model }: TakeoffContext): Item[] {
  const isSplitRail = style.materialId === 'split_rail';
  const { lengthFt, isSpecialOrder } = selectStockLength(
    style.postSpacingFt,
    isSplitRail ? SPLIT_RAIL_LENGTHS_FT : LUMBER_LENGTHS_FT,
  );
  return model.heightGroups.map(({ heightFt, bayCount }) => {
    const railsPerBay = countRailsPerBay(style, settings, heightFt);
    return {
      kind: 'rail',
      productId: createProductId(isSplitRail ? 'split_rail' : 'wood_rail', lengthFt),
      heightFt,
      name: `${isSplitRail ? 'Split' : '2×4'} rails, ${formatFeet(lengthFt)}`,
      detail: `${formatCount(bayCount, 'section')} × ${railsPerBay} rails`,
      quantity: bayCount * railsPerBay,
      isSpecialOrder,
    };
  });
}

function countFaces({ variantId }: FenceStyle): number {
  return variantId === 'shadowbox' ? 2 : 1;
}

/** The pickets installed: the offcut of a span's last picket is not reused. */
function countInstalledPickets(
  style: FenceStyle,
  layout: PicketLayout,
  group: HeightGroup,
): number {
  const picketsPerFt = INCHES_PER_FOOT / (layout.widthIn + layout.gapIn);
  let count = 0;
  for (const { spanSets } of group.sides) {
    for (const set of spanSets) count += set.count * roundUpCount(set.size.lengthFt * picketsPerFt);
  }
  return count * countFaces(style);
}

function createPicketItem(
  { style, settings }: TakeoffContext,
  layout: PicketLayout,
  group: HeightGroup,
  installedCount: number,
): Item {
  const { heightFt } = group;
  const { lengthFt, isSpecialOrder } = selectPicketLength(style, heightFt);
  const pitchIn = layout.widthIn + layout.gapIn;
  const faceCount = countFaces(style);
  const countWithWaste = addWaste(
    (faceCount * group.lengthFt * INCHES_PER_FOOT) / pitchIn,
    settings,
  );
  const facesText = faceCount > 1 ? ` × ${faceCount} sides` : '';
  const marginText =
    installedCount > countWithWaste ? ', rounded up for each stretch' : describeWaste(settings);
  return {
    kind: 'picket',
    productId: createProductId(style.materialId, 'picket', layout.widthIn, lengthFt),
    heightFt,
    name: `Pickets, ${formatInches(layout.widthIn)} × ${formatFeet(lengthFt)}`,
    detail: `${formatLength(group.lengthFt)} ÷ ${formatInches(pitchIn)}${facesText}${marginText}`,
    quantity: Math.max(countWithWaste, installedCount),
    isSpecialOrder,
  };
}

/** Rails, pickets and screws of a fence with upright boards. */
export function listPicketFenceItems(context: TakeoffContext, layout: PicketLayout): Item[] {
  const { style, settings, model } = context;
  const railItems = listRailItems(context);
  const groups = model.heightGroups.map((group) => ({
    group,
    picketCount: countInstalledPickets(style, layout, group),
    railCount: countRailsPerBay(style, settings, group.heightFt),
  }));
  const screws = [
    {
      ...PICKET_SCREWS,
      count: 2 * sumNumbers(groups.map(({ picketCount, railCount }) => picketCount * railCount)),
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
    ...groups.map(({ group, picketCount }) =>
      createPicketItem(context, layout, group, picketCount),
    ),
    ...screws.map((screw) => createFastenerItem(screw, settings)),
  ];
}

function createStiffenerItem(style: FenceStyle, { heightFt, bayCount }: HeightGroup): Item {
  const stock = selectStockLength(getBoardedHeight(style, heightFt), LUMBER_LENGTHS_FT);
  return {
    kind: 'rail',
    productId: createProductId('wood_stiffener', stock.lengthFt),
    heightFt,
    name: `2×4 uprights, ${formatFeet(stock.lengthFt)}`,
    detail: `1 behind the middle of each of ${formatCount(bayCount, 'section')}`,
    quantity: hasStiffeners(style) ? bayCount : 0,
  };
}

/** Boards, stiffeners and screws of a fence whose boards run from post to post. */
export function listHorizontalFenceItems(context: TakeoffContext, layout: PicketLayout): Item[] {
  const { style, settings, model } = context;
  const { lengthFt, isSpecialOrder } = selectStockLength(style.postSpacingFt, LUMBER_LENGTHS_FT);
  const groups = model.heightGroups.map((group) => ({
    ...group,
    rowCount: countBoardRows(style, layout, group.heightFt),
  }));
  const boardItems = groups.map(({ heightFt, bayCount, rowCount }): Item => ({
    kind: 'picket',
    productId: createProductId('wood_board', layout.widthIn, lengthFt),
    heightFt,
    name: `Boards, ${formatInches(layout.widthIn)} × ${formatFeet(lengthFt)}`,
    detail: `${formatCount(bayCount, 'section')} × ${rowCount} rows${describeWaste(settings)}`,
    quantity: addWaste(bayCount * rowCount, settings),
    isSpecialOrder,
  }));
  const screwsPerBoard = hasStiffeners(style) ? 6 : 4;
  const screws = {
    ...PICKET_SCREWS,
    count: screwsPerBoard * sumNumbers(groups.map((group) => group.bayCount * group.rowCount)),
    rate: `${screwsPerBoard} per board`,
  };
  return [
    ...boardItems,
    ...groups.map((group) => createStiffenerItem(style, group)),
    createFastenerItem(screws, settings),
  ];
}

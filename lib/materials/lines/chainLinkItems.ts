import { INCHES_PER_FOOT } from '@/lib/geometry/units';
import { formatCount, formatFeet, formatLength } from '@/lib/text/format';
import { roundUpCount, sumNumbers } from '@/lib/utils/numbers';

import type { HeightGroup, StyleModel } from '../fenceModel';
import { countPosts, type PostSet } from '../postSets';
import { type Fitting, listFittingItems } from './fittingItems';
import {
  addColor,
  createFastenerItem,
  createProductId,
  isStockHeight,
  type Item,
  type TakeoffContext,
} from './item';

const ROLL_LENGTH_FT = 50;
const TOP_RAIL_LENGTH_FT = 21;
const RAIL_TIE_INTERVAL_IN = 24;
const POST_TIE_INTERVAL_IN = 16;

/** The height of each fabric end on a post. Fabric passes a line post without ending. */
function listFabricEnds({ role, spanHeightsFt }: PostSet): number[] {
  return role === 'line' ? [] : spanHeightsFt;
}

/** The number of fabric ends of `heightFt`, or of all heights. */
function countFabricEnds({ postSets }: StyleModel, heightFt?: number): number {
  const isCounted = (endHeightFt: number): boolean =>
    heightFt === undefined || endHeightFt === heightFt;
  return sumNumbers(
    postSets.map((set) => set.count * listFabricEnds(set).filter(isCounted).length),
  );
}

const BANDS: Fitting[] = [
  {
    kind: 'hardware',
    id: 'tension_band',
    name: 'Tension bands',
    detail: '1 per foot of height at each fabric end',
    countPerPost: (post) => sumNumbers(listFabricEnds(post).map(roundUpCount)),
  },
  {
    kind: 'hardware',
    id: 'brace_band',
    name: 'Brace bands',
    detail: '1 for each fabric end',
    countPerPost: (post) => listFabricEnds(post).length,
  },
];

const CAPS: Fitting[] = [
  {
    kind: 'post_fitting',
    id: 'loop_cap',
    name: 'Loop caps',
    detail: '1 for each line post',
    countPerPost: ({ role }) => (role === 'line' ? 1 : 0),
  },
  {
    kind: 'post_fitting',
    id: 'terminal_cap',
    name: 'Post caps',
    detail: '1 for each terminal post',
    countPerPost: ({ role }) => (role === 'line' ? 0 : 1),
  },
];

function listFabricItems({ style, material, model }: TakeoffContext, group: HeightGroup): Item[] {
  const { heightFt, groundLengthFt: lengthFt } = group;
  const isSpecialOrder = !isStockHeight(material, heightFt);
  return [
    {
      kind: 'fabric',
      productId: addColor(style, createProductId('fabric', heightFt)),
      name: `Fabric, ${formatFeet(heightFt)} × ${ROLL_LENGTH_FT} ft rolls`,
      detail: `${formatLength(lengthFt)} ÷ ${ROLL_LENGTH_FT} ft`,
      quantity: roundUpCount(lengthFt / ROLL_LENGTH_FT),
      isSpecialOrder,
    },
    {
      kind: 'hardware',
      productId: addColor(style, createProductId('tension_bar', heightFt)),
      name: `Tension bars, ${formatFeet(heightFt)}`,
      detail: '1 for each fabric end; a corner has 2',
      quantity: countFabricEnds(model, heightFt),
      isSpecialOrder,
    },
  ];
}

function countTies({ model }: TakeoffContext, railLengthFt: number): number {
  const postTieCounts = model.postSets.map(
    (set) =>
      countPosts([set], 'line') *
      roundUpCount((set.heightFt * INCHES_PER_FOOT) / POST_TIE_INTERVAL_IN),
  );
  const railTieCount = roundUpCount((railLengthFt * INCHES_PER_FOOT) / RAIL_TIE_INTERVAL_IN);
  return railTieCount + sumNumbers(postTieCounts);
}

export function listChainLinkItems(context: TakeoffContext): Item[] {
  const { style, model, settings } = context;
  const railLengthFt = sumNumbers(model.heightGroups.map((group) => group.groundLengthFt));
  const bandItems = BANDS.flatMap((band) => listFittingItems(context, band));
  const bandCount = sumNumbers(bandItems.map(({ quantity }) => quantity));
  const ties = {
    id: 'tie_wire',
    name: 'Tie wires',
    packSize: 100,
    count: countTies(context, railLengthFt),
    rate: `Every ${RAIL_TIE_INTERVAL_IN} in on rails, ${POST_TIE_INTERVAL_IN} in on posts`,
  };
  return [
    ...model.heightGroups.flatMap((group) => listFabricItems(context, group)),
    {
      kind: 'rail',
      productId: addColor(style, 'top_rail'),
      name: `Top rails, 1⅜ in × ${TOP_RAIL_LENGTH_FT} ft`,
      detail: `${formatLength(railLengthFt)} ÷ ${TOP_RAIL_LENGTH_FT} ft`,
      quantity: roundUpCount(railLengthFt / TOP_RAIL_LENGTH_FT),
    },
    ...bandItems,
    {
      kind: 'hardware',
      productId: 'carriage_bolt',
      name: 'Carriage bolts with nuts',
      detail: `1 for each of ${formatCount(bandCount, 'band')}`,
      quantity: bandCount,
    },
    {
      kind: 'hardware',
      productId: addColor(style, 'rail_end'),
      name: 'Rail ends, 1⅜ in',
      detail: '1 for each fabric end',
      quantity: countFabricEnds(model),
    },
    ...CAPS.flatMap((cap) => listFittingItems(context, cap)),
    createFastenerItem(ties, settings),
  ];
}

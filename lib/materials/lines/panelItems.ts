import { formatCount, formatFeet, formatLength } from '@/lib/text/format';
import { formatSpacing } from '@/lib/text/sizes';
import { roundNumber, roundUpCount, sumNumbers } from '@/lib/utils/numbers';

import { countBays, type HeightGroup } from '../fenceModel';
import { countPanels } from '../panelCutting';
import { type Fitting, listFittingItems } from './fittingItems';
import {
  addVariantAndColor,
  createFastenerItem,
  createProductId,
  isStockHeight,
  type Item,
  type TakeoffContext,
} from './item';

const BRACKETS_PER_BAY = 4;

const POST_CAP: Fitting = {
  kind: 'post_fitting',
  id: 'post_cap',
  name: 'Post caps',
  detail: '1 for each post',
  countPerPost: () => 1,
};

const GATE_POST_INSERT: Fitting = {
  kind: 'post_fitting',
  id: 'post_insert',
  name: 'Gate post inserts',
  detail: '1 for each gate post',
  countPerPost: ({ role }) => (role === 'gate' ? 1 : 0),
};

function createPanelItem({ style, material }: TakeoffContext, group: HeightGroup): Item {
  const { heightFt, groundLengthFt: lengthFt, sides } = group;
  const widthFt = style.postSpacingFt;
  const quantity = sumNumbers(sides.map(({ spanSets }) => countPanels(spanSets, widthFt)));
  const exactCount = roundNumber(lengthFt / widthFt, 2);
  const note = quantity > roundUpCount(exactCount) ? ' + offcuts' : '';
  return {
    kind: 'panel',
    productId: addVariantAndColor(style, createProductId(material.id, 'panel', heightFt, widthFt)),
    name: `Panels, ${formatFeet(heightFt)} high × ${formatSpacing(widthFt)}`,
    detail: `${formatLength(lengthFt)} ÷ ${formatSpacing(widthFt)} = ${exactCount} needed${note}`,
    quantity,
    isSpecialOrder: !isStockHeight(material, heightFt),
  };
}

function listBracketItems({ model, settings }: TakeoffContext): Item[] {
  const bracketCount = BRACKETS_PER_BAY * countBays(model);
  const screws = {
    id: 'bracket_screw',
    name: 'Bracket screws',
    packSize: 100,
    count: 4 * bracketCount,
    rate: '4 per bracket',
  };
  return [
    {
      kind: 'hardware',
      productId: 'panel_bracket',
      name: 'Panel brackets',
      detail: `${formatCount(countBays(model), 'section')} × ${BRACKETS_PER_BAY}`,
      quantity: bracketCount,
    },
    createFastenerItem(screws, settings),
  ];
}

function listPostFittingItems(context: TakeoffContext): Item[] {
  const fittings = context.material.id === 'vinyl' ? [POST_CAP, GATE_POST_INSERT] : [POST_CAP];
  return fittings.flatMap((fitting) => listFittingItems(context, fitting));
}

export function listPanelFenceItems(context: TakeoffContext): Item[] {
  const isWood = context.material.id === 'wood_panel';
  return [
    ...context.model.heightGroups.map((group) => createPanelItem(context, group)),
    ...(isWood ? listBracketItems(context) : listPostFittingItems(context)),
  ];
}

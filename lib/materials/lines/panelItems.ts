import { formatCount, formatFeet, formatLength } from '@/lib/text/format';
import { roundNumber, roundUpCount, sumNumbers } from '@/lib/utils/numbers';

import { countBays, countPosts, type HeightGroup } from '../fenceModel';
import { cutPanels } from '../panelCutting';
import {
  createFastenerItem,
  createProductId,
  isStockHeight,
  type Item,
  type TakeoffContext,
} from './item';

const BRACKETS_PER_BAY = 4;

function createPanelItem({ plan, material }: TakeoffContext, group: HeightGroup): Item {
  const { heightFt, lengthFt, spansBySegment } = group;
  const widthFt = plan.postSpacingFt;
  const quantity = sumNumbers(spansBySegment.map((spans) => cutPanels(spans, widthFt).length));
  const exactCount = roundNumber(lengthFt / widthFt, 2);
  const note = quantity > roundUpCount(exactCount) ? ', plus offcuts' : '';
  return {
    kind: 'panel',
    productId: createProductId(material.id, 'panel', heightFt, widthFt),
    name: `Panels, ${formatFeet(heightFt)} high × ${formatFeet(widthFt)}`,
    detail: `${formatLength(lengthFt)} ÷ ${formatFeet(widthFt)} = ${exactCount} needed${note}`,
    quantity,
    isSpecialOrder: !isStockHeight(material, heightFt),
  };
}

function listBracketItems({ model, inputs }: TakeoffContext): Item[] {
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
    createFastenerItem(screws, inputs),
  ];
}

function listPostFittingItems({ material, model: { postSets } }: TakeoffContext): Item[] {
  const isVinyl = material.id === 'vinyl';
  const gatePostCount = countPosts(postSets, 'gate');
  return [
    {
      kind: 'post_fitting',
      productId: createProductId(material.id, 'post_cap'),
      name: 'Post caps',
      detail:
        isVinyl || gatePostCount === 0
          ? '1 for each post'
          : `1 for each post; ${gatePostCount} to fit the gate posts`,
      quantity: countPosts(postSets),
    },
    {
      kind: 'post_fitting',
      productId: 'gate_post_insert',
      name: 'Gate post inserts',
      detail: '1 for each gate post',
      quantity: isVinyl ? gatePostCount : 0,
    },
  ];
}

export function listPanelFenceItems(context: TakeoffContext): Item[] {
  const isWood = context.material.id === 'wood_panel';
  return [
    ...context.model.heightGroups.map((group) => createPanelItem(context, group)),
    ...(isWood ? listBracketItems(context) : listPostFittingItems(context)),
  ];
}

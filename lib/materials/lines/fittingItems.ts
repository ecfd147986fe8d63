import { getDefaultStyle } from '@/lib/model/plan';
import { groupValues } from '@/lib/utils/groupValues';
import { sumNumbers } from '@/lib/utils/numbers';

import type { PostSet } from '../fenceModel';
import { getPostSpecification } from '../posts';
import { createProductId, type Item, type TakeoffContext } from './item';

/** A part that is sold by the size of its post. */
export type Fitting = Pick<Item, 'kind' | 'name' | 'detail'> & {
  id: string;
  countPerPost(post: PostSet): number;
};

/** One line of `fitting` for each post size. */
export function listFittingItems(
  { plan, inputs, model }: TakeoffContext,
  fitting: Fitting,
): Item[] {
  const posts = model.postSets.map((set) => ({
    ...getPostSpecification(getDefaultStyle(plan), inputs, set.heightFt, set.role),
    fittingCount: set.count * fitting.countPerPost(set),
  }));
  return groupValues(posts, ({ sizeText }) => sizeText).map((group) => ({
    kind: fitting.kind,
    productId: createProductId(getDefaultStyle(plan).materialId, fitting.id, group[0].widthIn),
    name: `${fitting.name}, ${group[0].sizeText}`,
    detail: fitting.detail,
    quantity: sumNumbers(group.map(({ fittingCount }) => fittingCount)),
  }));
}

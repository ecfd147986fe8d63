import { groupValues } from '@/lib/utils/groupValues';
import { sumNumbers } from '@/lib/utils/numbers';

import type { PostSet } from '../postSets';
import { countRailsPerBay } from '../rails';
import { addColor, createProductId, type Item, type TakeoffContext } from './item';

/** A part that is sold by the size of its post. */
export type Fitting = Pick<Item, 'kind' | 'name' | 'detail'> & {
  id: string;
  countPerPost(post: PostSet): number;
};

/** One line of `fitting` for each post size. */
export function listFittingItems({ style, posts }: TakeoffContext, fitting: Fitting): Item[] {
  return groupValues(posts, ({ specification }) => specification.sizeText).map((sets) => {
    const { widthIn, sizeText } = sets[0].specification;
    return {
      kind: fitting.kind,
      productId: addColor(style, createProductId(style.materialId, fitting.id, widthIn)),
      name: `${fitting.name}, ${sizeText}`,
      detail: fitting.detail,
      quantity: sumNumbers(sets.map((set) => set.count * fitting.countPerPost(set))),
    };
  });
}

/** Another style's post has no holes for this style's rails, so each rail takes a bracket. */
export function listMountItems({ style, material, settings, model }: TakeoffContext): Item[] {
  if (!material.hasRoutedPosts || model.mountedEnds.length === 0) return [];
  const counts = model.mountedEnds.map(
    ({ heightFt, count }) =>
      count * (material.panelRailCount ?? countRailsPerBay(style, settings, heightFt)),
  );
  return [
    {
      kind: 'hardware',
      productId: addColor(style, createProductId(material.id, 'rail_mount')),
      name: 'Rail mounting brackets',
      detail: '1 for each rail that ends on another style’s post',
      quantity: sumNumbers(counts),
    },
  ];
}

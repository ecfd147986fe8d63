import { getDefaultStyle } from '@/lib/model/plan';
import { formatCount, formatFeet } from '@/lib/text/format';
import { formatHeights } from '@/lib/text/sizes';
import { groupValues } from '@/lib/utils/groupValues';
import { roundUpCount, sumNumbers } from '@/lib/utils/numbers';

import { countPosts, POST_ROLES, type PostRole, type PostSet } from '../fenceModel';
import { calculateBagsPerPost, getPostSpecification, type PostSpecification } from '../posts';
import { countRailsPerBay } from '../rails';
import {
  createProductId,
  isStockHeight,
  type Item,
  prefixHeight,
  type TakeoffContext,
} from './item';

type SpecifiedPosts = PostSet & { specification: PostSpecification };

const ROLE_LABELS: Record<PostRole, string> = {
  line: 'Line',
  corner: 'Corner',
  junction: 'Junction',
  transition: 'Height change',
  end: 'End',
  gate: 'Gate',
};

const ROLE_RATES: Record<PostRole, string> = {
  line: '1 between each two sections',
  corner: '1 at each corner',
  junction: '1 where fences meet',
  transition: '1 at each change',
  end: '1 at each end',
  gate: '1 at each side of a gate',
};

function describeRoles(postSets: PostSet[]): string {
  return POST_ROLES.filter((role) => countPosts(postSets, role) > 0)
    .map((role) => `${countPosts(postSets, role)} ${ROLE_LABELS[role].toLowerCase()}`)
    .join(' · ');
}

/** Lumber and pipe: one product serves every role that uses its size. */
function listPlainPostItems(context: TakeoffContext, posts: SpecifiedPosts[]): Item[] {
  const isChainLink = context.material.id === 'chain_link';
  return groupValues(posts, (set) => `${set.heightFt}:${set.specification.widthIn}`).map((sets) => {
    const [{ role, heightFt, specification }] = sets;
    const { sizeText, widthIn, lengthFt, isSpecialOrder } = specification;
    const detail = isChainLink && role === 'line' ? ROLE_RATES.line : describeRoles(sets);
    const pipeName = `${role === 'line' ? 'Line' : 'Terminal'} posts, ${sizeText} ×`;
    return {
      kind: 'post',
      productId: createProductId(isChainLink ? 'pipe_post' : 'wood_post', widthIn, lengthFt),
      heightFt,
      name: `${isChainLink ? pipeName : `${sizeText} posts,`} ${formatFeet(lengthFt)}`,
      detail: prefixHeight(context, heightFt, detail),
      quantity: countPosts(sets),
      isSpecialOrder,
    };
  });
}

/** Says how a post is routed when its role and the fence's height leave that open. */
function describeRouting({ model }: TakeoffContext, { role, spanHeightsFt }: PostSet): string {
  const sideCount = spanHeightsFt.length;
  if (sideCount === 0) return ', blank';
  const hasExtraSides = role === 'junction' || (role === 'gate' && sideCount > 1);
  const sidesText = hasExtraSides ? `, ${sideCount}-way` : '';
  if (model.heightGroups.length === 1) return sidesText;
  const heightsFt = new Set(spanHeightsFt).size > 1 ? spanHeightsFt : [spanHeightsFt[0]];
  return `${sidesText}, for ${formatHeights(heightsFt)} fence`;
}

/** Posts with factory-made rail holes: each role and pattern of holes is its own product. */
function listRoutedPostItems(context: TakeoffContext, posts: SpecifiedPosts[]): Item[] {
  const { material, inputs } = context;
  const getProductId = ({ role, spanHeightsFt, specification }: SpecifiedPosts): string =>
    createProductId(`${material.id}_post`, role, specification.lengthFt, ...spanHeightsFt);
  return groupValues(posts, getProductId).map((sets) => {
    const [{ role, spanHeightsFt, specification }] = sets;
    const sizeText =
      material.id === 'split_rail' && spanHeightsFt.length > 0
        ? `${countRailsPerBay(material.id, inputs, Math.max(...spanHeightsFt))}-rail`
        : specification.sizeText;
    const isHeavy = material.id === 'aluminum' && role === 'gate';
    const roleLabel = isHeavy ? 'Heavy gate' : ROLE_LABELS[role];
    const name = `${roleLabel} posts, ${sizeText}, ${formatFeet(specification.lengthFt)}`;
    return {
      kind: 'post',
      productId: getProductId(sets[0]),
      name: name + describeRouting(context, sets[0]),
      detail: ROLE_RATES[role],
      quantity: countPosts(sets),
      isSpecialOrder:
        specification.isSpecialOrder ||
        spanHeightsFt.some((spanHeightFt) => !isStockHeight(material, spanHeightFt)),
    };
  });
}

function createConcreteItem({ inputs }: TakeoffContext, posts: SpecifiedPosts[]): Item {
  const footings = posts
    .filter(({ specification }) => specification.hasFooting)
    .map((set) => ({ ...set, bagsPerPost: calculateBagsPerPost(set.specification, inputs) }));
  const terms = groupValues(footings, (set) => String(set.bagsPerPost)).map(
    (sets) => `${formatCount(countPosts(sets), 'post')} × ${sets[0].bagsPerPost}`,
  );
  const note = footings.length < posts.length ? '; line posts are tamped' : '';
  return {
    kind: 'concrete',
    productId: createProductId('concrete', inputs.bagSizeLb),
    name: `Concrete, ${inputs.bagSizeLb} lb bags`,
    detail: `${terms.join(' + ')} bags${note}`,
    quantity: roundUpCount(sumNumbers(footings.map((set) => set.count * set.bagsPerPost))),
  };
}

/** Posts by role and stock length, then the concrete for their footings. */
export function listPostItems(context: TakeoffContext): Item[] {
  const { plan, inputs, model, material } = context;
  const posts = model.postSets.map((set) => ({
    ...set,
    specification: getPostSpecification(getDefaultStyle(plan), inputs, set.heightFt, set.role),
  }));
  const listItems = material.hasRoutedPosts ? listRoutedPostItems : listPlainPostItems;
  return [...listItems(context, posts), createConcreteItem(context, posts)];
}

import { formatCount, formatFeet } from '@/lib/text/format';
import { formatHeights } from '@/lib/text/sizes';
import { groupValues } from '@/lib/utils/groupValues';
import { roundUpCount, sumNumbers } from '@/lib/utils/numbers';

import { calculateBagsPerPost, POST_ROLES, type PostRole } from '../posts';
import { countPosts, type PostSet } from '../postSets';
import { countRailsPerBay } from '../rails';
import {
  addColor,
  addVariantAndColor,
  createProductId,
  isStockHeight,
  type Item,
  type SpecifiedPosts,
  type TakeoffContext,
} from './item';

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

/** "21 line · 4 corner · 2 end". */
function describeRoles(postSets: PostSet[]): string {
  return groupValues(postSets, ({ role }) => role)
    .sort((a, b) => POST_ROLES.indexOf(a[0].role) - POST_ROLES.indexOf(b[0].role))
    .map((sets) => `${countPosts(sets)} ${ROLE_LABELS[sets[0].role].toLowerCase()}`)
    .join(' · ');
}

/** Lumber and pipe: one product serves every role that uses its size. */
function listPlainPostItems({ style, posts }: TakeoffContext): Item[] {
  const isChainLink = style.materialId === 'chain_link';
  const getKey = ({ heightFt, specification }: SpecifiedPosts): string =>
    `${heightFt}:${specification.widthIn}:${specification.lengthFt}`;
  return groupValues(posts, getKey).map((sets) => {
    const { role, heightFt, specification } = sets[0];
    const { sizeText, widthIn, lengthFt, isSpecialOrder } = specification;
    const pipeName = `${role === 'line' ? 'Line' : 'Terminal'} posts, ${sizeText} ×`;
    const productName = isChainLink ? 'pipe_post' : 'wood_post';
    return {
      kind: 'post',
      productId: addColor(style, createProductId(productName, widthIn, lengthFt)),
      heightFt,
      name: `${isChainLink ? pipeName : `${sizeText} posts,`} ${formatFeet(lengthFt)}`,
      detail: isChainLink && role === 'line' ? ROLE_RATES.line : describeRoles(sets),
      quantity: countPosts(sets),
      isSpecialOrder,
    };
  });
}

/** Says how a post is routed when its role and the style's height leave that open. */
function describeRouting({ model }: TakeoffContext, set: PostSet): string {
  const { role, spanHeightsFt, isStepped } = set;
  const sideCount = spanHeightsFt.length;
  if (sideCount === 0) return ', blank';
  const hasExtraSides = role === 'junction' || (role === 'gate' && sideCount > 1);
  const holesText = `${hasExtraSides ? `, ${sideCount}-way` : ''}${isStepped ? ', stepped' : ''}`;
  if (model.heightGroups.length === 1) return holesText;
  const heightsFt = new Set(spanHeightsFt).size > 1 ? spanHeightsFt : [spanHeightsFt[0]];
  return `${holesText}, for ${formatHeights(heightsFt)} fence`;
}

/** Posts with factory-made rail holes: each role and pattern of holes is its own product. */
function listRoutedPostItems(context: TakeoffContext): Item[] {
  const { style, material, settings, posts } = context;
  const getProductId = ({
    role,
    spanHeightsFt,
    isStepped,
    specification,
  }: SpecifiedPosts): string =>
    addVariantAndColor(
      style,
      createProductId(
        `${material.id}_post`,
        role,
        specification.lengthFt,
        ...spanHeightsFt,
        ...(isStepped ? ['stepped'] : []),
      ),
    );
  return groupValues(posts, getProductId).map((sets) => {
    const { role, spanHeightsFt, specification } = sets[0];
    const sizeText =
      material.id === 'split_rail' && spanHeightsFt.length > 0
        ? `${countRailsPerBay(style, settings, Math.max(...spanHeightsFt))}-rail`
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

function createConcreteItem({ settings, posts }: TakeoffContext): Item {
  const footings = posts.filter(({ specification }) => specification.hasFooting);
  const getBags = (set: SpecifiedPosts): number =>
    calculateBagsPerPost(set.specification, settings);
  const terms = groupValues(footings, getBags).map((sets) => ({
    postCount: countPosts(sets),
    bagsPerPost: getBags(sets[0]),
  }));
  const termsText = terms
    .map(({ postCount, bagsPerPost }) => `${formatCount(postCount, 'post')} × ${bagsPerPost}`)
    .join(' + ');
  return {
    kind: 'concrete',
    productId: createProductId('concrete', settings.bagSizeLb),
    name: `Concrete, ${settings.bagSizeLb} lb bags`,
    detail: `${termsText} bags${footings.length < posts.length ? '; line posts are tamped' : ''}`,
    quantity: roundUpCount(sumNumbers(terms.map((term) => term.postCount * term.bagsPerPost))),
  };
}

/** Posts by role and stock length, then the concrete for their footings. */
export function listPostItems(context: TakeoffContext): Item[] {
  const listItems = context.material.hasRoutedPosts ? listRoutedPostItems : listPlainPostItems;
  return [...listItems(context), createConcreteItem(context)];
}

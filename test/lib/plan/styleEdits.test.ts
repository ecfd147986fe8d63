import { getDefaultStyle } from '@/lib/model/plan';
import { describeFence } from '@/lib/plan/fenceSummary';
import { hitTestSegment } from '@/lib/plan/hitTesting';
import { computeTotals } from '@/lib/plan/layout';
import { createPost, deletePost, insertPost } from '@/lib/plan/postEdits';
import { listReplacedFence, setReplacedFence } from '@/lib/plan/replacedFence';
import { changeSegments, setPlanHeight } from '@/lib/plan/segmentEdits';
import { listNewSegments, listSegments } from '@/lib/plan/segments';
import {
  createStyle,
  deleteStyle,
  saveStyle,
  selectMaterial,
  setPostSpacing,
} from '@/lib/plan/styleEdits';

import { listHeights, parsePlan, unwrapPlan } from './support';

const plan = parsePlan('0,0 40,0 40,30', { materialId: 'vinyl' });
const aluminum = { ...createStyle('aluminum'), colorId: 'black' } as const;
const mixedPlan = unwrapPlan(
  changeSegments(unwrapPlan(saveStyle(plan, aluminum)), ['a1'], {
    styleId: aluminum.id,
    heightFt: 4,
  }),
);
const getFirstSegment = (result) => listSegments(unwrapPlan(result))[0];

test('the description names each style with its heights', () => {
  expect(describeFence(mixedPlan)).toBe('6 ft vinyl and 4 ft black aluminum');
});

test('a material keeps its spacing while another is tried', () => {
  const triedPlan = selectMaterial(setPostSpacing(plan, 6), 'chain_link');
  expect(getDefaultStyle(selectMaterial(triedPlan, 'vinyl')).postSpacingFt).toBe(6);
});

test('the segments of a deleted style take the default', () => {
  expect(describeFence(deleteStyle(mixedPlan, aluminum.id))).toBe('4 and 6 ft vinyl');
});

test.each([{ postSpacingFt: 72.75 }, { postSpacingFt: 0 }, { groundGapIn: 13 }])(
  'a style with %j is refused',
  (changes) => {
    expect(saveStyle(plan, { ...aluminum, ...changes })).toHaveProperty('message');
  },
);

test('a height set back to the default follows it again', () => {
  const resetPlan = unwrapPlan(changeSegments(mixedPlan, ['a1'], { heightFt: 6 }));
  expect(listHeights(setPlanHeight(resetPlan, 5))).toEqual([5, 5]);
});

test.each([
  ['stepped', 6.8],
  ['follow_ground', 6],
] as const)('40 ft with a 4 ft drop, %s, is tested at %d ft', (slopeMethod, expectedFt) => {
  const result = changeSegments(plan, ['a0'], { elevationChangeFt: -4, slopeMethod });
  expect(getFirstSegment(result).testedHeightFt).toBeCloseTo(expectedFt);
});

test.each([
  ['vinyl', 6.25],
  ['wood_privacy', 6],
] as const)('%s with a 3 in gap is tested at %d ft', (materialId, expectedFt) => {
  const result = saveStyle(plan, { ...getDefaultStyle(plan), materialId, groundGapIn: 3 });
  expect(getFirstSegment(result).testedHeightFt).toBe(expectedFt);
});

describe('a drop', () => {
  const slopedPlan = unwrapPlan(changeSegments(plan, ['a0'], { elevationChangeFt: -4 }));
  const post = createPost({ x: 10, y: 0 });
  const splitPlan = unwrapPlan(insertPost(slopedPlan, 'a0', post));

  test('is shared by length when a post is inserted', () => {
    expect(listSegments(splitPlan).map((segment) => segment.elevationChangeFt)).toEqual([
      -1, -3, 0,
    ]);
  });

  test('is whole again when that post is deleted', () => {
    expect(getFirstSegment(deletePost(splitPlan, post.id)).elevationChangeFt).toBe(-4);
  });
});

describe('old fence under a new segment', () => {
  const segment = getFirstSegment(plan);
  const replacingPlan = unwrapPlan(setReplacedFence(plan, segment, 'chain_link'));

  test('has its own material', () => {
    expect(listReplacedFence(replacingPlan, segment)).toMatchObject([
      { lengthFt: 40, style: { materialId: 'chain_link' } },
    ]);
  });

  test('is not counted', () => {
    expect(computeTotals(replacingPlan)).toEqual(computeTotals(plan));
  });

  test('leaves a tap to the new segment', () => {
    expect(hitTestSegment(replacingPlan, { x: 20, y: 1 }, 4)).toBe(
      listNewSegments(replacingPlan)[0],
    );
  });

  test('cannot be marked as new', () => {
    const [{ id }] = listReplacedFence(replacingPlan, segment);
    expect(changeSegments(replacingPlan, [id], { constructionStatus: 'new' })).toHaveProperty(
      'message',
    );
  });

  test('can be taken off again', () => {
    expect(unwrapPlan(setReplacedFence(replacingPlan, segment, null)).runs).toEqual(plan.runs);
  });
});

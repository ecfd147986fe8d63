import {
  deleteGate,
  moveGate,
  placeGate,
  proposeGate,
  resizeGate,
  saveGate,
  validateGate,
} from '@/lib/plan/gates';
import { listGateSummaries } from '@/lib/plan/gateSummaries';
import { computeLayout } from '@/lib/plan/layout';
import { createPost, deletePost, insertPost, movePost } from '@/lib/plan/postEdits';
import { appendRun } from '@/lib/plan/runEdits';
import { listSegments } from '@/lib/plan/segments';
import { addStructure } from '@/lib/plan/structureEdits';
import { createBackYardPlan, createGate, createSite } from '@/test/fixtures/plans';

import { createRectangularStructure, parsePlan, unwrapPlan } from './support';

const gatelessPlan = parsePlan('0,0 30,0 30,40');
/** Its gate opens from x = 5 to x = 9. */
const plan = unwrapPlan(saveGate(gatelessPlan, createGate()));

const proposeOnFirstSegment = (basePlan, x, widthFt?) =>
  proposeGate(basePlan, listSegments(basePlan)[0], { x, y: 0 }, widthFt);
const listOpenings = (result) =>
  computeLayout(unwrapPlan(result)).segmentLayouts.flatMap(({ openings }) => openings);
const listInvalidGates = (result) => computeLayout(unwrapPlan(result)).invalidGates;

describe('validateGate', () => {
  test.each([2, 16])('accepts a width of %d ft', (widthFt) => {
    expect(validateGate(gatelessPlan, createGate({ widthFt }))).toBeNull();
  });

  test.each([1.9, 18, NaN])('rejects a width of %d ft', (widthFt) => {
    expect(validateGate(gatelessPlan, createGate({ widthFt }))).toBe(
      'A gate must be 2 to 16 ft wide.',
    );
  });

  test('states a segment length that is visibly too short', () => {
    expect(validateGate(parsePlan('0,0 3.97,0'), createGate())).toBe(
      'This 4 ft gate doesn’t fit. The segment is only 3.9 ft long.',
    );
  });

  test('rejects a gate past the end of its segment', () => {
    expect(validateGate(gatelessPlan, createGate({ offsetFt: 27 }))).toContain('past the end');
  });

  test('rejects an overlap', () => {
    expect(validateGate(plan, createGate({ id: 'gate2', offsetFt: 8 }))).toContain(
      'overlaps another gate',
    );
  });

  test('accepts gates that share a post', () => {
    expect(validateGate(plan, createGate({ id: 'gate2', offsetFt: 9 }))).toBeNull();
  });
});

describe('a proposed gate', () => {
  test.each([
    ['is centered on the tap', 20, 18],
    ['slides in from the end', 30, 26],
    ['slides past another gate', 8, 9],
    ['leaves no span under a foot', 27.5, 26],
  ])('%s', (_, x, expectedOffsetFt) => {
    expect(proposeOnFirstSegment(plan, x).offsetFt).toBe(expectedOffsetFt);
  });

  test('is double from 8 ft', () => {
    expect(proposeOnFirstSegment(plan, 20, 8).kind).toBe('double');
  });

  test.each([
    ['0,0 30,0 30,40', 'left'],
    ['0,0 30,0 30,-40', 'right'],
  ])('swings into the corner of %s', (path, expectedSide) => {
    expect(proposeOnFirstSegment(parsePlan(path), 9).swingSide).toBe(expectedSide);
  });

  test('swings toward the back yard on a straight run beside the house', () => {
    expect(
      proposeOnFirstSegment(parsePlan('16,54 2,54', { site: createSite() }), 9).swingSide,
    ).toBe('right');
  });

  test('is refused where there is no room', () => {
    const shortPlan = parsePlan('0,0 3,0');
    expect(saveGate(shortPlan, proposeOnFirstSegment(shortPlan, 1))).toEqual({
      message: expect.stringContaining('doesn’t fit'),
    });
  });
});

describe('editing a gate', () => {
  test('resizing keeps its center', () => {
    expect(resizeGate(plan, plan.gates[0], 10)).toMatchObject({ offsetFt: 2, widthFt: 10 });
  });

  test('a drag stays on its segment', () => {
    expect(listOpenings(moveGate(plan, 'gate1', { x: 20, y: 15 }))).toMatchObject([
      { start: { x: 18, y: 0 } },
    ]);
  });

  test('a drag that ends where it began returns the same plan', () => {
    expect(moveGate(plan, 'gate1', { x: 7.1, y: 0 })).toBe(plan);
  });

  test('deleting removes it', () => {
    expect(deleteGate(plan, 'gate1')).toEqual(gatelessPlan);
  });
});

describe('when the fence changes, a gate', () => {
  test('follows a dragged segment', () => {
    expect(listOpenings(movePost(plan, 'a1', { x: 0, y: 30 }))).toMatchObject([
      { start: { x: 0, y: 5 }, gate: { lastCenter: { x: 0, y: 7 } } },
    ]);
  });

  test.each([2, 5, 9, 20])('keeps its position when a post is inserted at %d ft', (x) => {
    expect(listOpenings(insertPost(plan, 'a0', createPost({ x, y: 0 })))).toMatchObject([
      { start: { x: 5, y: 0 }, end: { x: 9, y: 0 } },
    ]);
  });

  test('slides aside when a post is inserted in its opening', () => {
    expect(insertPost(plan, 'a0', createPost({ x: 6, y: 0 }))).toMatchObject({
      gates: [{ lastCenter: { x: 8, y: 0 } }],
    });
  });

  test('slides back when its segment is shortened', () => {
    expect(movePost(plan, 'a1', { x: 6, y: 0 })).toMatchObject({ gates: [{ offsetFt: 2 }] });
  });

  test('pushes another gate along to make room', () => {
    const gates = [createGate({ offsetFt: 3 }), createGate({ id: 'gate2', offsetFt: 20 })];
    expect(movePost({ ...plan, gates }, 'a1', { x: 9, y: 0 })).toMatchObject({
      gates: [{ offsetFt: 1 }, { offsetFt: 5 }],
    });
  });

  test.each(['a0', 'a1'])(
    'keeps its position from segment %s when a post on its side is deleted',
    (startPostId) => {
      const gate = createGate({ startPostId, endPostId: startPostId === 'a0' ? 'a1' : 'a2' });
      const result = deletePost(parsePlan('0,0 20,0 50,0', { gates: [gate] }), 'a1');
      expect(computeLayout(result).segmentLayouts[0].openings).toMatchObject([
        { start: { x: expect.closeTo(startPostId === 'a0' ? 5 : 25) } },
      ]);
    },
  );

  test('is marked on its segment when that becomes too short', () => {
    expect(listInvalidGates(movePost(plan, 'a1', { x: 0, y: 3 }))).toMatchObject([
      { lastCenter: { x: 0, y: 3 } },
    ]);
  });

  test('becomes valid again when its room returns', () => {
    const shortPlan = unwrapPlan(movePost(plan, 'a1', { x: 3, y: 0 }));
    expect(movePost(shortPlan, 'a1', { x: 30, y: 0 })).toEqual(plan);
  });

  test('stays at its last center when its end post is deleted', () => {
    expect(listInvalidGates(deletePost(plan, 'a0'))).toMatchObject([
      { lastCenter: { x: 7, y: 0 } },
    ]);
  });

  test('can be placed on another segment after losing a post', () => {
    const brokenPlan = deletePost(plan, 'a0');
    const gate = placeGate(brokenPlan, brokenPlan.gates[0], listSegments(brokenPlan)[0], {
      x: 30,
      y: 20,
    });
    expect(listOpenings(saveGate(brokenPlan, gate))).toMatchObject([
      { start: { x: 30, y: 18 }, gate: { id: 'gate1' } },
    ]);
  });
});

test('summaries number the gates along the fence and describe their swing', () => {
  const gates = [
    createGate({ id: 'gate2', startPostId: 'a4', endPostId: 'a5', swingSide: 'left' }),
    createGate(),
  ];
  expect(listGateSummaries(createBackYardPlan({ gates }))).toMatchObject([
    { label: 'G1', segment: { label: 'A' }, swingText: 'swings in' },
    { label: 'G2', segment: { label: 'E' }, swingText: 'swings out' },
  ]);
});

describe('a gate at a junction', () => {
  const addJunction = (basePlan, x) =>
    appendRun(basePlan, [createPost({ x, y: 0 }), createPost({ x, y: 20 })]);

  test('is invalid when the junction is in its opening', () => {
    expect(listInvalidGates(addJunction(plan, 7))).toEqual(plan.gates);
  });

  test('names the other fence as the cause', () => {
    expect(validateGate(addJunction(plan, 7), plan.gates[0])).toMatch('Another fence');
  });

  test('stays valid when the junction is at its post', () => {
    expect(listInvalidGates(addJunction(plan, 9))).toEqual([]);
  });

  test('is proposed beside the junction', () => {
    expect(proposeOnFirstSegment(addJunction(gatelessPlan, 15), 16).offsetFt).toBe(15);
  });
});

test('a new gate near a pool swings away from it, and closes and latches itself', () => {
  const plan = addStructure(
    createBackYardPlan(),
    createRectangularStructure('pool', 20, 70, 40, 100),
  );
  expect(proposeGate(plan, listSegments(plan)[4], { x: 50, y: 54 })).toMatchObject({
    swingSide: 'left',
    isSelfClosing: true,
    isSelfLatching: true,
  });
});

import {
  addSegment,
  describeBearing,
  getSegmentBearing,
  setSegmentBearing,
} from '@/lib/plan/directions';
import { closeRun } from '@/lib/plan/runEdits';
import {
  changeSegments,
  deleteSegment,
  setPlanHeight,
  setSegmentLength,
} from '@/lib/plan/segmentEdits';
import { listSegments } from '@/lib/plan/segments';
import { createBackYardPlan, createSite, EMPTY_PLAN } from '@/test/fixtures/plans';

import { formatRuns, listHeights, parsePlan, unwrapPlan } from './support';

const openPlan = parsePlan('0,0 30,0 30,40 0,40');
const closedPlan = unwrapPlan(closeRun(openPlan, 'a'));

describe('a typed length', () => {
  test('moves the following posts, so their lengths and corners are kept', () => {
    expect(formatRuns(setSegmentLength(openPlan, 'a0', 58.5))).toEqual([
      '0,0 58.5,0 58.5,40 28.5,40',
    ]);
  });

  test.each([
    ['a0', '0,0 50,0 50,40 0,40 Z'],
    ['a3', '0,-10 30,-10 30,40 0,40 Z'],
  ])('keeps a rectangle square when applied to %s', (segmentId, expected) => {
    expect(formatRuns(setSegmentLength(closedPlan, segmentId, 50))).toEqual([expected]);
  });

  test('moves one post of a triangle', () => {
    const triangle = unwrapPlan(closeRun(parsePlan('0,0 30,0 30,40'), 'a'));
    expect(formatRuns(setSegmentLength(triangle, 'a0', 35))).toEqual(['0,0 35,0 30,40 Z']);
  });

  test.each([
    ['a1', 58, '16,54 2,54 2,112 58,112 58,54 44,54'],
    ['a2', 50, '16,54 2,54 2,118 52,118 52,54 44,54'],
    ['a3', 58, '16,54 2,54 2,112 58,112 58,54 44,54'],
    ['a4', 10, '16,54 2,54 2,118 54,118 54,54 44,54'],
  ])('keeps both ends at the house when %s becomes %d ft', (segmentId, lengthFt, expected) => {
    expect(formatRuns(setSegmentLength(createBackYardPlan(), segmentId, lengthFt))).toEqual([
      expected,
    ]);
  });

  test('slides a return along the house where the rear side would leave the lot', () => {
    expect(formatRuns(setSegmentLength(createBackYardPlan(), 'a1', 70))).toEqual([
      '16,48 2,48 2,118 58,118 58,54 44,54',
    ]);
  });

  test('moves the first post where the following posts would leave the lot', () => {
    const plan = parsePlan('2,2 2,118 58,118 58,2', { site: createSite() });
    expect(formatRuns(setSegmentLength(plan, 'a0', 60))).toEqual(['2,58 2,118 58,118 58,2']);
  });

  test.each([0, NaN, 20001])('of %d ft is refused', (lengthFt) => {
    expect(setSegmentLength(openPlan, 'a0', lengthFt)).toHaveProperty('message');
  });
});

describe('heights', () => {
  const mixedPlan = unwrapPlan(changeSegments(openPlan, ['a1'], { heightFt: 2 }));

  test('a segment keeps its own height when the plan height changes', () => {
    expect(listHeights(setPlanHeight(mixedPlan, 12))).toEqual([12, 2, 12]);
  });

  test('null returns a segment to the plan height', () => {
    expect(changeSegments(mixedPlan, ['a1'], { heightFt: undefined })).toStrictEqual(openPlan);
  });

  test.each([1.9, 12.1, NaN])('refuses %d ft', (heightFt) => {
    const refusal = { message: 'Enter a height from 2 to 12 ft.' };
    expect(setPlanHeight(openPlan, heightFt)).toEqual(refusal);
    expect(changeSegments(openPlan, ['a0'], { heightFt })).toEqual(refusal);
  });
});

describe('deleting a segment', () => {
  test('splits an open run', () => {
    expect(formatRuns(deleteSegment(openPlan, 'a1'))).toEqual(['0,0 30,0', '30,40 0,40']);
  });

  test('leaves no post alone', () => {
    expect(formatRuns(deleteSegment(openPlan, 'a0'))).toEqual(['30,0 30,40 0,40']);
  });

  test('opens a loop', () => {
    expect(formatRuns(deleteSegment(closedPlan, 'a1'))).toEqual(['30,40 0,40 0,0 30,0']);
  });
});

describe('length and direction', () => {
  test('starts a fence on an empty plan', () => {
    expect(formatRuns(addSegment(EMPTY_PLAN, null, { lengthFt: 30, bearingDeg: 90 }))).toEqual([
      '0,0 30,0',
    ]);
  });

  test('starts the first run at a corner of the house', () => {
    const plan = { ...EMPTY_PLAN, site: createSite() };
    expect(formatRuns(addSegment(plan, null, { lengthFt: 14, bearingDeg: 270 }))).toEqual([
      '16,54 2,54',
    ]);
  });

  test('closes the loop on returning to the first post', () => {
    expect(formatRuns(addSegment(openPlan, 'a3', { lengthFt: 40, bearingDeg: 180 }))).toEqual(
      formatRuns(closedPlan),
    );
  });

  test('turning a segment moves the following posts', () => {
    expect(formatRuns(setSegmentBearing(openPlan, 'a1', 180))).toEqual(['0,0 30,0 30,-40 0,-40']);
  });

  test('names the direction of each segment', () => {
    const segments = listSegments(parsePlan('0,0 30,0 29,40 20,30'));
    expect(segments.map(getSegmentBearing).map(describeBearing)).toEqual([
      'Right',
      'Up',
      'Down and left',
    ]);
  });
});

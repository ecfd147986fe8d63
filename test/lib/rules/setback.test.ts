import { EMPTY_SITE } from '@/lib/model/site';
import { getClearOffset } from '@/lib/rules/limits';
import { createClause } from '@/test/fixtures/jobs';
import { createLot, createRectangle, createSite } from '@/test/fixtures/plans';

import {
  CORNER_SITE,
  createFenceJob,
  createSetbackRule,
  createSiteWithRoles,
  findCheck,
  NOTCHED_SITE,
} from './ruleJobs';

const ZERO_SETBACK = [createSetbackRule('any', 0)];

function checkLeftFence(x, rules, title = 'Setback') {
  return findCheck(createFenceJob(`${x},60 ${x},100`, { rules }), title);
}

describe('distance to the lot line', () => {
  test.each([
    [2.94, 'fail', '2.9 ft'],
    [2.96, 'check', '3.0 ft'],
    [3, 'check', '3.0 ft'],
    [3.5, 'check', '3.5 ft'],
    [3.94, 'check', '3.9 ft'],
    [3.96, 'pass', '4.0 ft'],
    [4, 'pass', '4.0 ft'],
  ])('%s ft against a 3 ft limit is %s and reads %s', (x, verdict, planText) => {
    expect(checkLeftFence(x, [createSetbackRule('any', 3)])).toMatchObject({ verdict, planText });
  });

  test.each([
    [0.9, 'fail'],
    [1, 'check'],
    [2, 'pass'],
  ])('%s ft against a 4 ft limit, or 1 ft from the left line, is %s', (x, expected) => {
    const clauses = [createClause({ lotLines: ['left'] }, { limitValue: 1 })];
    const rules = [createSetbackRule('any', 4, { clauses })];
    expect(checkLeftFence(x, rules).verdict).toBe(expected);
  });

  test('the middle of a segment counts as well as its posts', () => {
    const job = createFenceJob('10,98 50,98', {
      site: NOTCHED_SITE,
      rules: [createSetbackRule('any', 3)],
    });
    expect(findCheck(job, 'Setback')).toMatchObject({ verdict: 'fail', planText: '2.0 ft' });
  });

  test('only the part within the limit is highlighted', () => {
    const job = createFenceJob('30,80 30,119', { rules: [createSetbackRule('any', 3)] });
    expect(findCheck(job, 'Setback').highlights).toEqual([
      { start: { x: 30, y: expect.closeTo(117, 0) }, end: { x: 30, y: 119 }, segmentId: 'a0' },
    ]);
  });

  test('with no lot the row asks for one', () => {
    expect(findCheck(createFenceJob('5,60 5,100', { site: EMPTY_SITE }), 'Setback')).toMatchObject({
      verdict: 'check',
      missingSiteInput: 'lot',
    });
  });

  test.each([0, 0.25, 1.5, 3.33])(
    'a fence at the clear offset passes a %s ft limit',
    (limitValue) => {
      const rules = [createSetbackRule('any', limitValue)];
      const offsetFt = getClearOffset(createFenceJob('0,0', { rules }), 'side_rear');
      expect(checkLeftFence(offsetFt, rules).verdict).toBe('pass');
    },
  );
});

describe('a fence outside the lot', () => {
  test.each([
    ['a zero setback', ZERO_SETBACK],
    ['no setback on file', []],
    ['a setback under review', [createSetbackRule('any', 0, { outcome: 'requires_review' })]],
  ])('a post 3 ft into the neighbor’s yard fails with %s', (_, rules) => {
    expect(findCheck(createFenceJob('10,80 -3,80', { rules }), 'Setback')).toMatchObject({
      verdict: 'fail',
      planText: '3.0 ft outside',
    });
  });

  test('fails beyond a side line when only a front setback is on file', () => {
    expect(
      checkLeftFence(-20, [createSetbackRule('front', 5)], 'Side and rear setback').verdict,
    ).toBe('fail');
  });

  test('fails in the street when only a side and rear setback is on file', () => {
    const job = createFenceJob('10,-4 50,-4', { rules: [createSetbackRule('side_rear', 0)] });
    expect(findCheck(job, 'Front yard setback').verdict).toBe('fail');
  });

  test.each(['10,110 50,110', '10,120 50,120'])('the segment %s fails across a notch', (posts) => {
    expect(
      findCheck(createFenceJob(posts, { site: NOTCHED_SITE, rules: ZERO_SETBACK }), 'Setback'),
    ).toMatchObject({ verdict: 'fail', planText: '5.0 ft outside' });
  });

  test('posts snapped onto the lot line are not outside', () => {
    const job = createFenceJob('0,60 0,120 60,120 60,60', { rules: ZERO_SETBACK });
    expect(findCheck(job, 'Setback')).toMatchObject({ verdict: 'check', planText: '0.0 ft' });
  });

  test.each([
    [-0.04, 'check', '0.0 ft'],
    [-0.06, 'fail', '0.1 ft outside'],
  ])('x = %s is %s and reads %s', (x, verdict, planText) => {
    expect(checkLeftFence(x, ZERO_SETBACK)).toMatchObject({ verdict, planText });
  });

  test('a hole in the lot is outside', () => {
    const site = createSite({ lot: { ...createLot(), holes: [createRectangle(20, 80, 40, 100)] } });
    expect(
      findCheck(createFenceJob('10,90 50,90', { site, rules: ZERO_SETBACK }), 'Setback').verdict,
    ).toBe('fail');
  });

  test('a detached part of the lot is inside', () => {
    const site = createSite({
      lot: { ...createLot(), otherParts: [createRectangle(0, 140, 60, 180)] },
    });
    expect(findCheck(createFenceJob('10,160 50,160', { site }), 'Setback')).toMatchObject({
      verdict: 'pass',
      planText: '10.0 ft',
    });
  });
});

describe('setbacks by zone', () => {
  const rules = [createSetbackRule('front', 10), createSetbackRule('street_side', 10)];

  test('each rule measures to the lot lines of its own zone', () => {
    const job = createFenceJob('55,60 55,100', { rules, site: CORNER_SITE });
    expect(findCheck(job, 'Front yard setback')).toMatchObject({
      verdict: 'pass',
      planText: '60.0 ft',
    });
    expect(findCheck(job, 'Street-side setback')).toMatchObject({
      verdict: 'fail',
      planText: '5.0 ft',
    });
  });

  test('a fenced zone with no rule gets a row that is not on file', () => {
    expect(checkLeftFence(5, rules, 'Side and rear setback')).toMatchObject({
      verdict: 'check',
      limitText: 'Not on file',
    });
  });

  test('an alley counts as side and rear', () => {
    const site = createSiteWithRoles({ 2: 'alley' });
    const job = createFenceJob('10,118 50,118', {
      site,
      rules: [createSetbackRule('side_rear', 3)],
    });
    expect(findCheck(job, 'Side and rear setback').verdict).toBe('fail');
  });

  test('a nearby lot line of unknown role is check', () => {
    const job = createFenceJob('55,60 55,100', {
      rules,
      site: createSiteWithRoles({ 1: 'unknown' }),
    });
    expect(findCheck(job, 'Street-side setback')).toMatchObject({
      verdict: 'check',
      missingSiteInput: 'lotLineRoles',
    });
  });
});

test.each([
  [24.9, 'fail'],
  [25.5, 'check'],
  [26, 'pass'],
])('a fence %s ft from the front, with a 25 ft setback, is %s', (y, expected) => {
  const job = createFenceJob(`5,${y} 5,100`, { rules: [createSetbackRule('front', 25)] });
  expect(findCheck(job, 'Front yard setback')).toMatchObject({
    verdict: expected,
    planText: `${y.toFixed(1)} ft`,
  });
});

test('a row names every segment that ties for the nearest', () => {
  const job = createFenceJob('1,60 1,119 50,119', { rules: [createSetbackRule('any', 3)] });
  expect(findCheck(job, 'Setback').segmentText).toBe('Segments A and B');
});

test('a passing row names every segment that ties for the nearest', () => {
  const job = createFenceJob('9,60 9,111 40,111', { rules: [createSetbackRule('any', 3)] });
  expect(findCheck(job, 'Setback').segmentText).toBe('Segments A and B');
});

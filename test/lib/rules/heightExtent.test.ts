import { rotatePoint } from '@/lib/geometry/point';
import { listFixes } from '@/lib/rules/fixes/listFixes';
import { getCity } from '@/test/fixtures/cities';
import { changeJob, createClause, createCoveredJob } from '@/test/fixtures/jobs';
import { createSite, EMPTY_PLAN } from '@/test/fixtures/plans';
import { proposeYard } from '@/test/lib/plan/support';

import {
  createFenceJob,
  createHeightRule,
  createShapedLot,
  createSiteWithRoles,
  findCheck,
} from './ruleJobs';

const FRONT = 'Front yard height';
const SIDE_REAR = 'Side and rear height';

// The default house spans y = 25 to 54.
describe('a limit stated for the rear yard only', () => {
  const clauses = [
    createClause({ yards: ['side'] }, { limitValue: 6, outcome: 'requires_review' }),
  ];
  const rules = [createHeightRule('side_rear', 6, { clauses })];

  test.each([
    [54, 'pass'],
    [53.9, 'check'],
  ])('a fence that starts at y = %s is %s', (y, expected) => {
    expect(findCheck(createFenceJob(`5,${y} 5,100`, { rules }), SIDE_REAR).verdict).toBe(expected);
  });

  test.each([
    ['5,30 5,50', 'check'],
    ['20,100 40,100', 'check'],
    ['5,60 5,100', 'pass'],
  ])('with two fronts, only land behind both is rear yard: %s is %s', (postsText, expected) => {
    const job = createFenceJob(postsText, { rules, site: createSiteWithRoles({ 1: 'front' }) });
    expect(findCheck(job, SIDE_REAR).verdict).toBe(expected);
  });

  test('highlights only the part beside the house', () => {
    expect(findCheck(createFenceJob('5,30 5,100', { rules }), SIDE_REAR)).toMatchObject({
      reason: 'Segment A: confirm the rule that applies in the sample case.',
      highlights: [{ start: { y: 30 }, end: { y: expect.closeTo(54) } }],
    });
  });

  test('still fails a taller fence beside the house', () => {
    const job = createFenceJob('5,30 5,50', { rules, heightFt: 7 });
    expect(findCheck(job, SIDE_REAR).verdict).toBe('fail');
  });

  test('asks for the house when only the front yard line is known', () => {
    const site = createSite({ structures: [], frontYardDepthFt: 25 });
    expect(findCheck(createFenceJob('5,90 5,100', { rules, site }), SIDE_REAR)).toMatchObject({
      verdict: 'check',
      missingSiteInput: 'house',
    });
  });

  test('passes the proposed back yard fence of a house at an angle to the street', () => {
    const [house] = createSite().structures;
    const ring = house.ring.map((point) => rotatePoint(point, 0.1));
    const site = createSite({ structures: [{ ...house, ring }] });
    const plan = proposeYard({ ...EMPTY_PLAN, site }, { getOffset: () => 1 });
    const job = createCoveredJob({ city: getCity('irving-tx'), plan });
    expect(findCheck(job, SIDE_REAR).verdict).toBe('pass');
  });
});

describe('a 4 ft limit within 30 ft of the front lot line', () => {
  const within = { features: ['front_line'], distanceFt: 30 };
  const rules = [
    createHeightRule('side_rear', 6, { clauses: [createClause({ within }, { limitValue: 4 })] }),
  ];

  test.each([
    [6, 30.96, 'pass'],
    [6, 30.94, 'check'],
    [6, 29.96, 'check'],
    [6, 29.94, 'fail'],
    [4, 26, 'pass'],
  ])('a %s ft fence that starts at y = %s is %s', (heightFt, y, expected) => {
    const job = createFenceJob(`5,${y} 5,100`, { rules, heightFt });
    expect(findCheck(job, SIDE_REAR).verdict).toBe(expected);
  });

  test('names the segment and the clause, and highlights the part within that depth', () => {
    expect(findCheck(createFenceJob('40,100 5,100 5,26', { rules }), SIDE_REAR)).toMatchObject({
      limitText: 'Up to 4 ft',
      planText: '6 ft',
      segmentText: 'Segment B',
      clause: rules[0].clauses[0],
      highlights: [{ start: { y: expect.closeTo(30, 0) }, end: { y: expect.closeTo(26) } }],
    });
  });

  test('has a fix that makes the row pass', () => {
    const job = createFenceJob('5,26 5,100', { rules });
    const [{ fence }] = listFixes(job, findCheck(job, SIDE_REAR)).fixes;
    expect(findCheck({ ...job, fence }, SIDE_REAR).verdict).toBe('pass');
  });

  test('is measured from a slight bend beside an alley too', () => {
    const lot = createShapedLot('-30,3 0,0 90,0 90,120 -30,120', {
      0: 'front',
      1: 'front',
      4: 'alley',
    });
    const job = createFenceJob('-28,32 -28,100', { rules, site: createSite({ lot }) });
    expect(findCheck(job, SIDE_REAR).verdict).toBe('fail');
  });
});

test.each(['milford-mi', 'shawano-wi', 'west-valley-city-ut'])(
  'a front yard line dragged toward the street does not lift the front limit of %s',
  (cityId) => {
    const job = createFenceJob('5,8 5,100', { site: createSite({ frontYardDepthFt: 5 }) });
    expect(findCheck(changeJob(job, { city: getCity(cityId) }), FRONT).verdict).toBe('fail');
  },
);

test('a pass that relies on a moved front yard line says so', () => {
  const site = createSite({ frontYardDepthFt: 10 });
  expect(findCheck(createFenceJob('5,15 5,100', { site }), FRONT)).toMatchObject({
    verdict: 'pass',
    reason: expect.stringContaining('front yard line that you set at 10 ft'),
  });
});

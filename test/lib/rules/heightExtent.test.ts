import { rotatePoint } from '@/lib/geometry/point';
import { EMPTY_PLAN } from '@/lib/model/plan';
import { computeFix } from '@/lib/rules/fixes/computeFix';
import { getCity } from '@/test/fixtures/cities';
import { changeJob, createCoveredJob } from '@/test/fixtures/jobs';
import { createSite } from '@/test/fixtures/plans';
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
  const rules = [createHeightRule('side_rear', 6, { rearYardOnly: true })];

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
      reason: expect.stringContaining('Segment A is not fully behind the house'),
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

  test.each(['goodyear-az', 'irving-tx', 'south-st-paul-mn', 'winona-mn'])(
    'makes a side yard fence check in %s',
    (cityId) => {
      const job = createFenceJob('5,30 5,50', { rules: getCity(cityId).rules });
      expect(findCheck(job, SIDE_REAR).verdict).toBe('check');
    },
  );
});

describe('a front limit that holds for 30 ft from the lot line', () => {
  const rules = [createHeightRule('front', 4, { frontDepthFt: 30 })];

  test.each([
    [6, 30, 'pass'],
    [6, 29.9, 'check'],
    [4, 26, 'pass'],
    [6, 24, 'fail'],
  ])('a %s ft fence that starts at y = %s is %s', (heightFt, y, expected) => {
    const job = createFenceJob(`5,${y} 5,100`, { rules, heightFt });
    expect(findCheck(job, FRONT).verdict).toBe(expected);
  });

  test('shows the height and the part within that depth', () => {
    expect(findCheck(createFenceJob('5,26 5,100', { rules }), FRONT)).toMatchObject({
      planText: '6 ft',
      reason: expect.stringContaining('Segment A is within 30 ft of the front lot line'),
      highlights: [{ start: { y: 26 }, end: { y: expect.closeTo(30) } }],
    });
  });

  test('has a fix that makes the row pass', () => {
    const job = createFenceJob('5,26 5,100', { rules });
    const { plan } = computeFix(job, findCheck(job, FRONT));
    expect(findCheck(changeJob(job, { plan }), FRONT).verdict).toBe('pass');
  });

  test('extends its open-fence condition to that depth', () => {
    const openRules = [{ ...rules[0], requiresOpen: true }];
    const job = createFenceJob('5,26 5,100', { rules: openRules, heightFt: 4 });
    expect(findCheck(job, FRONT)).toMatchObject({
      verdict: 'check',
      reason: expect.stringContaining('see-through'),
    });
  });
});

test.each(['shawano-wi', 'west-valley-city-ut'])(
  'a front yard line dragged toward the street does not lift the front limit of %s',
  (cityId) => {
    const site = createSite({ frontYardDepthFt: 10 });
    const job = createFenceJob('5,15 5,100', { rules: getCity(cityId).rules, site });
    expect(findCheck(job, FRONT).verdict).toBe('check');
  },
);

test('a pass that relies on a moved front yard line says so', () => {
  const site = createSite({ frontYardDepthFt: 10 });
  expect(findCheck(createFenceJob('5,15 5,100', { site }), FRONT)).toMatchObject({
    verdict: 'pass',
    reason: expect.stringContaining('front yard line that you set at 10 ft'),
  });
});

test('a front depth is measured from a slight bend beside an alley too', () => {
  const lot = createShapedLot('-30,3 0,0 90,0 90,120 -30,120', {
    0: 'front',
    1: 'front',
    4: 'alley',
  });
  const rules = [createHeightRule('front', 4, { frontDepthFt: 30 })];
  const job = createFenceJob('-28,32 -28,100', { rules, site: createSite({ lot }) });
  expect(findCheck(job, FRONT).verdict).toBe('check');
});

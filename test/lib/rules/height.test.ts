import { EMPTY_SITE } from '@/lib/model/site';
import { changeJob, createClause } from '@/test/fixtures/jobs';
import { createRun, createSite } from '@/test/fixtures/plans';

import {
  CORNER_SITE,
  createFenceJob,
  createHeightRule,
  createSiteWithRoles,
  findCheck,
  parseCoordinates,
} from './ruleJobs';

const FRONT = 'Front yard height';
const STREET_SIDE = 'Street-side height';
const SIDE_REAR = 'Side and rear height';

const FRONT_FENCE = '5,5 55,5';
const REAR_FENCE = '5,115 40,115';
const RIGHT_FENCE = '58,60 58,115';

describe('height limits', () => {
  test.each([
    [4, 'pass'],
    [4.004, 'pass'],
    [4.01, 'check'],
    [6, 'check'],
    [6.01, 'fail'],
  ])('%s ft against a 4 ft limit, or 6 ft on review, is %s', (heightFt, expected) => {
    const clauses = [
      createClause({ heightAboveFt: 4 }, { limitValue: 6, outcome: 'requires_review' }),
    ];
    const rules = [createHeightRule('front', 4, { clauses })];
    expect(findCheck(createFenceJob(FRONT_FENCE, { rules, heightFt }), FRONT).verdict).toBe(
      expected,
    );
  });

  test('a fence just over an unconditional limit fails and shows both values', () => {
    expect(findCheck(createFenceJob(FRONT_FENCE, { heightFt: 4.01 }), FRONT)).toMatchObject({
      verdict: 'fail',
      limitText: 'Up to 4 ft',
      planText: '4.01 ft',
    });
  });

  test('a zone with no fence passes', () => {
    expect(findCheck(createFenceJob(REAR_FENCE), FRONT)).toMatchObject({
      verdict: 'pass',
      planText: 'No fence here',
    });
  });

  test('a limit of 0 fails the lowest fence', () => {
    const job = createFenceJob(FRONT_FENCE, { rules: [createHeightRule('front', 0)], heightFt: 2 });
    expect(findCheck(job, FRONT)).toMatchObject({ verdict: 'fail', limitText: 'No fence' });
  });

  test('a segment is tested in each zone that it enters', () => {
    const job = createFenceJob('5,10 5,70');
    expect(findCheck(job, SIDE_REAR).verdict).toBe('pass');
    expect(findCheck(job, FRONT)).toMatchObject({
      verdict: 'fail',
      segmentIds: ['a0'],
      highlights: [{ start: { y: 10 }, end: { y: expect.closeTo(25) } }],
    });
  });

  test.each([
    [25, 'pass'],
    [24.96, 'pass'],
    [24.9, 'fail'],
  ])('6 ft across the lot at y = %s, with the front yard line at 25, is %s', (y, expected) => {
    expect(findCheck(createFenceJob(`2,${y} 16,${y}`), FRONT).verdict).toBe(expected);
  });

  test('a segment with its own height is tested at that height', () => {
    const run = createRun(parseCoordinates('5,5 5,25 5,80'));
    run.posts[0].segmentSettings = { heightFt: 4 };
    expect(findCheck(createFenceJob('0,0', { runs: [run] }), FRONT)).toMatchObject({
      verdict: 'pass',
      planText: '4 ft',
    });
  });
});

describe('open-fence conditions', () => {
  const createOpenFenceJob = (materialId, openPercentBelow, heightFt = 4) =>
    createFenceJob(FRONT_FENCE, {
      rules: [
        createHeightRule('front', 4, {
          clauses: [createClause({ openPercentBelow }, { outcome: 'prohibited' })],
        }),
      ],
      materialId,
      heightFt,
    });

  test.each([
    ['wood_privacy', 50, 'fail'],
    ['wood_picket', 50, 'pass'],
    ['wood_picket', 51, 'fail'],
  ])('%s where less than %s percent open is prohibited is %s', (materialId, percent, expected) => {
    expect(findCheck(createOpenFenceJob(materialId, percent), FRONT).verdict).toBe(expected);
  });

  test('an open fence over the limit still fails', () => {
    expect(findCheck(createOpenFenceJob('wood_picket', 50, 5), FRONT).verdict).toBe('fail');
  });

  test('narrowing the picket gap removes the pass', () => {
    const job = createOpenFenceJob('wood_picket', 50);
    const picketLayouts = { wood_picket: { widthIn: 3.5, gapIn: 2 } };
    const takeoffInputs = { ...job.fence.takeoffInputs, picketLayouts };
    expect(findCheck(changeJob(job, { takeoffInputs }), FRONT).verdict).toBe('fail');
  });
});

describe('street-side yards', () => {
  const throughSite = createSiteWithRoles({ 2: 'street_side' });

  test.each([
    [4, 'fail'],
    [6, 'pass'],
    [null, 'check'],
  ])('6 ft along the side street with a street-side limit of %s is %s', (limitValue, expected) => {
    const rules = [createHeightRule('side_rear', 6), createHeightRule('street_side', limitValue)];
    expect(
      findCheck(createFenceJob(RIGHT_FENCE, { rules, site: CORNER_SITE }), STREET_SIDE).verdict,
    ).toBe(expected);
  });

  test.each([
    [6, 'check'],
    [6.5, 'fail'],
  ])(
    'with no street-side rule, %s ft against the side and rear limit is %s',
    (heightFt, expected) => {
      expect(
        findCheck(createFenceJob(RIGHT_FENCE, { heightFt, site: CORNER_SITE }), STREET_SIDE)
          .verdict,
      ).toBe(expected);
    },
  );

  test('a street behind the house makes the back fence check', () => {
    expect(findCheck(createFenceJob(REAR_FENCE, { site: throughSite }), STREET_SIDE).verdict).toBe(
      'check',
    );
  });

  test.each([
    [4, 'fail'],
    [6, 'check'],
  ])(
    '6 ft along a street behind the house, with a %s ft street-side limit, is %s',
    (limitValue, expected) => {
      const rules = [createHeightRule('street_side', limitValue)];
      expect(
        findCheck(createFenceJob(REAR_FENCE, { rules, site: throughSite }), STREET_SIDE).verdict,
      ).toBe(expected);
    },
  );

  test('an alley counts as side and rear', () => {
    const job = createFenceJob(REAR_FENCE, { site: createSiteWithRoles({ 2: 'alley' }) });
    expect(findCheck(job, SIDE_REAR)).toMatchObject({ verdict: 'pass', planText: '6 ft' });
    expect(findCheck(job, STREET_SIDE)).toBeUndefined();
  });
});

describe('unknown zones', () => {
  const unknownSites = [
    ['lot', EMPTY_SITE],
    ['house', createSite({ structures: [] })],
    ['lotLineRoles', createSiteWithRoles({ 2: 'unknown' })],
    ['lotLineRoles', createSiteWithRoles({ 0: 'side_rear' })],
  ];

  test.each(unknownSites)(
    'asks for the %s when the zone changes the outcome',
    (missingSiteInput, site) => {
      expect(findCheck(createFenceJob(REAR_FENCE, { site }), FRONT)).toMatchObject({
        verdict: 'check',
        missingSiteInput,
      });
    },
  );

  test.each(unknownSites)('without the %s, a fence within every limit passes', (_, site) => {
    expect(findCheck(createFenceJob(REAR_FENCE, { site, heightFt: 4 }), FRONT).verdict).toBe(
      'pass',
    );
  });

  test.each(unknownSites)('without the %s, a fence over every limit fails', (_, site) => {
    expect(findCheck(createFenceJob(REAR_FENCE, { site, heightFt: 7 }), SIDE_REAR).verdict).toBe(
      'fail',
    );
  });

  test('an unknown lot line on the far side of the house changes nothing', () => {
    const site = createSiteWithRoles({ 3: 'unknown' });
    expect(findCheck(createFenceJob(RIGHT_FENCE, { site }), FRONT).verdict).toBe('pass');
  });

  test('a front yard line set by the user stands in for the house', () => {
    const site = createSite({ structures: [], frontYardDepthFt: 30 });
    expect(findCheck(createFenceJob(REAR_FENCE, { site }), FRONT).verdict).toBe('pass');
  });
});

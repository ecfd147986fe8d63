import { DEFAULT_STYLE } from '@/lib/model/fenceStyle';
import { getPlan } from '@/lib/model/job';
import { evaluateRules } from '@/lib/rules/evaluateRules';
import { describeYardLimit, getLotLineOffset, listHeightSpans } from '@/lib/rules/limits';
import { getRequiredPostDepthIn } from '@/lib/rules/ruleLimits';
import { listLimitEntries } from '@/lib/rules/userLimits';
import { getCity } from '@/test/fixtures/cities';
import { EXAMPLE_SITES } from '@/test/fixtures/exampleSites';
import { changeJob } from '@/test/fixtures/jobs';
import { createGate, createRun } from '@/test/fixtures/plans';

import { createFenceJob, findCheck, parseCoordinates, parsePoints } from './ruleJobs';

const ALUMINUM = { ...DEFAULT_STYLE, id: 'aluminum', materialId: 'aluminum' as const };

function createCityJob(cityId, postsText = '2,60 2,110', planOverrides = {}) {
  return changeJob(createFenceJob(postsText, planOverrides), { city: getCity(cityId) });
}

describe('the offset from a lot line', () => {
  test('in Duluth is 4 ft from a street or alley, and 1 ft from a neighbor', () => {
    const job = createCityJob('duluth-mn', undefined, { site: EXAMPLE_SITES.alley });
    expect([0, 1, 2, 3].map((index) => getLotLineOffset(job, index))).toEqual([4, 1, 4, 1]);
  });

  test('in Goodyear depends on the style', () => {
    const job = createCityJob('goodyear-az');
    expect([getLotLineOffset(job, 1), getLotLineOffset(job, 1, ALUMINUM)]).toEqual([5, 1]);
  });

  test('is not widened by an open question', () => {
    expect(getLotLineOffset(createCityJob('bowie-md'), 2)).toBe(1);
  });
});

describe('the height along a line', () => {
  const findLimits = (job, lineText, y, style = DEFAULT_STYLE) => {
    const [start, end] = parsePoints(lineText);
    const spans = listHeightSpans(job, { start, end }, style).filter(
      (span) => span.start.y < y && y < span.end.y,
    );
    return ['maxHeightFt', 'safeHeightFt'].map((key) =>
      Math.min(...spans.map((span) => span[key])),
    );
  };

  test.each([
    ['inside the assumed front setback', 5, [4, 4]],
    ['between it and the house', 20, [7, 4]],
    ['beside the house', 40, [7, 7]],
  ])('in Saint Paul %s', (_, y, expected) => {
    expect(findLimits(createCityJob('saint-paul-mn'), '1,1 1,110', y)).toEqual(expected);
  });

  test('is 0 for a style that is not allowed there', () => {
    const job = createCityJob('cleveland-oh', undefined, { site: EXAMPLE_SITES.corner });
    expect(findLimits(job, '59,60 59,110', 80)).toEqual([0, 0]);
    expect(findLimits(job, '59,60 59,110', 80, ALUMINUM)).toEqual([4, 4]);
  });

  test('is captioned in the city’s unit', () => {
    expect(describeYardLimit(createCityJob('toledo-oh'), 'front')).toBe('Up to 42 in');
  });

  test('a yard’s label leaves out a higher limit that has further conditions', () => {
    expect(describeYardLimit(createCityJob('durham-nc'), 'front')).toBe('Up to 4 ft');
  });

  test('a yard’s label has the higher limit that holds away from the street', () => {
    expect(describeYardLimit(createCityJob('cleveland-oh'), 'street_side')).toBe(
      'Up to 4 ft, 6 ft farther in',
    );
  });
});

describe('the tested fence', () => {
  test('includes the step of a stepped panel', () => {
    const run = createRun(parseCoordinates('5,60 5,100'));
    run.posts[0].segmentSettings = { elevationChangeFt: 2.5, slopeMethod: 'stepped' };
    expect(findCheck(createFenceJob('0,0', { runs: [run] }), 'Side and rear height')).toMatchObject(
      {
        verdict: 'fail',
        planText: '6.5 ft',
      },
    );
  });

  test('includes a gate in a style of its own', () => {
    const job = createCityJob('irving-tx', '5,5 40,5', { heightFt: 4 });
    const gates = [createGate({ styleId: DEFAULT_STYLE.id })];
    const plan = { ...getPlan(job), styles: [ALUMINUM, DEFAULT_STYLE], gates };
    expect(findCheck(changeJob(job, { plan }), 'Front yard height')).toMatchObject({
      verdict: 'fail',
      highlights: [{ start: { x: 10 }, end: { x: 14 } }],
    });
  });
});

test('a general setback rule without a number takes one entry for all sides', () => {
  const entries = listLimitEntries(createCityJob('plymouth-mi'));
  expect(entries.filter(({ kind }) => kind === 'setback')).toMatchObject([{ zone: 'any' }]);
});

describe('a city with nothing on file', () => {
  const job = createCityJob('gp-city-mi');
  const enterValues = (values) => {
    const entries = Object.entries(values).map(([key, value]) => [`gp-city-mi:${key}`, value]);
    return changeJob(job, { limits: Object.fromEntries(entries) });
  };

  test('is asked only about the yards that are fenced', () => {
    expect(listLimitEntries(job).map(({ kind, zone }) => `${kind} ${zone}`)).toEqual([
      'height side_rear',
      'allows_solid side_rear',
      'setback side_rear',
      'neighbor_consent any',
      'fee any',
      'post_depth any',
    ]);
  });

  test.each([
    [{ 'allows_solid:side_rear': false }, 'Side and rear solid fence', 'fail'],
    [{ 'allows_solid:side_rear': true }, 'Side and rear solid fence', 'pass'],
    [{ 'neighbor_consent:any': false }, 'Neighbor consent', 'pass'],
    [{ 'neighbor_consent:any': true }, 'Neighbor consent', 'check'],
    [{ 'setback:side_rear': 3 }, 'Side and rear setback', 'fail'],
    [{ 'setback:any': 3, 'setback:front': 0 }, 'Side and rear setback', 'fail'],
    [{ 'setback:any': 3, 'setback:side_rear': 0 }, 'Side and rear setback', 'pass'],
  ])('with the entries %j, %s is %s', (values, title, verdict) => {
    expect(findCheck(enterValues(values), title)).toMatchObject({ verdict, isUserLimit: true });
  });

  test('takes an entered post depth, which adds no row', () => {
    const changedJob = enterValues({ 'post_depth:any': 42 });
    expect(getRequiredPostDepthIn(changedJob)).toBe(42);
    expect(evaluateRules(changedJob)).toEqual(evaluateRules(job));
  });
});

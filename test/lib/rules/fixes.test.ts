import { getPlan } from '@/lib/model/job';
import { computeLayout } from '@/lib/plan/layout';
import { changeSegments, setSegmentLength } from '@/lib/plan/segmentEdits';
import { listSegments } from '@/lib/plan/segments';
import { listFixes } from '@/lib/rules/fixes/listFixes';
import { roundNumber } from '@/lib/utils/numbers';
import { getCity } from '@/test/fixtures/cities';
import { EXAMPLE_SITES } from '@/test/fixtures/exampleSites';
import { changeJob } from '@/test/fixtures/jobs';
import { createGate, createRun } from '@/test/fixtures/plans';

import {
  CORNER_SITE,
  createFenceJob,
  createHeightRule,
  createSetbackRule,
  findCheck,
  NOTCHED_SITE,
  parseCoordinates,
} from './ruleJobs';

const getOptions = (job, title) => listFixes(job, findCheck(job, title));
const listLabels = (job, title) => getOptions(job, title).fixes.map(({ label }) => label);

function findFix(job, title, kind) {
  return getOptions(job, title).fixes.find((fix) => fix.kind === kind);
}

function fixPlan(job, title, kind = 'move') {
  const fix = findFix(job, title, kind);
  return fix ? getPlan({ ...job, fence: fix.fence }) : null;
}

function createCityJob(cityId, postsText, overrides = {}) {
  return changeJob(createFenceJob(postsText, overrides), { city: getCity(cityId) });
}

function formatPosts(plan, runIndex = 0) {
  return plan.runs[runIndex].posts
    .map(({ x, y }) => `${roundNumber(x, 2)},${roundNumber(y, 2)}`)
    .join(' ');
}

function listHeights(plan) {
  return listSegments(plan).map(({ heightFt }) => heightFt);
}

function listOpenings(plan) {
  return computeLayout(plan).segmentLayouts.flatMap(({ openings }) => openings);
}

describe('lowering', () => {
  const lowerFront = (posts, overrides = {}) =>
    fixPlan(createFenceJob(posts, overrides), 'Front yard height', 'lower');

  test('adds a post at the front yard line and lowers only the part ahead of it', () => {
    const plan = lowerFront('5,70 5,10 55,10 55,70');
    expect(formatPosts(plan)).toBe('5,70 5,25 5,10 55,10 55,25 55,70');
    expect(listHeights(plan)).toEqual([6, 4, 4, 4, 6]);
  });

  test('puts the new post past a gate that straddles the line', () => {
    const plan = lowerFront('5,10 5,70', { gates: [createGate({ offsetFt: 13 })] });
    expect(formatPosts(plan)).toBe('5,10 5,27 5,70');
    expect(listOpenings(plan)).toMatchObject([{ start: { y: 23 }, end: { y: 27 } }]);
  });

  test('leaves no sliver of taller fence', () => {
    expect(listHeights(lowerFront('5,10 5,25.5 5,70'))).toEqual([4, 6]);
  });

  test('changes the plan’s height when the whole fence is lowered', () => {
    const plan = lowerFront('5,10 55,10');
    expect(plan.heightFt).toBe(4);
    expect(plan.runs[0].posts[0].segmentSettings).toBeUndefined();
  });

  test('allows for the step of a stepped segment', () => {
    const job = createFenceJob('10,10 50,10');
    const changes = { elevationChangeFt: 2.5, slopeMethod: 'stepped' };
    const plan = changeSegments(getPlan(job), ['a0'], changes);
    expect(listHeights(fixPlan(changeJob(job, { plan }), 'Front yard height', 'lower'))).toEqual([
      3.5,
    ]);
  });

  test('leaves the height of existing fence', () => {
    const runs = [
      createRun(parseCoordinates('5,10 55,10')),
      createRun(parseCoordinates('0,60 0,120'), { id: 'b', constructionStatus: 'existing' }),
    ];
    expect(listHeights(lowerFront('0,0', { runs }))).toEqual([4, 6]);
  });

  test('is not offered where no fence is allowed', () => {
    expect(lowerFront('5,10 55,10', { rules: [createHeightRule('front', 0)] })).toBeNull();
  });
});

describe('moving', () => {
  const rules = [createSetbackRule('any', 3)];
  const moveFence = (posts, overrides = {}) =>
    fixPlan(createFenceJob(posts, { rules, ...overrides }), 'Setback');

  test('moves posts on and over the line to where the row passes', () => {
    expect(formatPosts(moveFence('16,54 0,54 0,120 63,124 58,54 44,54'))).toBe(
      '16,54 4,54 4,116 56,116 56,54 44,54',
    );
  });

  test('moves a fence that follows a notch clear of its corners', () => {
    expect(formatPosts(moveFence('25,110 25,100 35,100 35,110', { site: NOTCHED_SITE }))).toBe(
      '21,110 21,96 39,96 39,110',
    );
  });

  test('brings a fence back onto the lot with no setback on file', () => {
    expect(formatPosts(moveFence('10,80 -3,80', { rules: [] }))).toBe('10,80 1,80');
  });

  test('moves a fence only from the lot lines of the row’s zone', () => {
    const job = createFenceJob('60,60 60,120 0,120', {
      site: CORNER_SITE,
      rules: [createSetbackRule('street_side', 3)],
    });
    expect(formatPosts(fixPlan(job, 'Street-side setback'))).toBe('56,60 56,120 0,120');
  });

  test('keeps one gate in position and slides another that would lose its room', () => {
    const gates = [createGate({ offsetFt: 1 }), createGate({ id: 'gate2', offsetFt: 20 })];
    expect(listOpenings(moveFence('0,80 40,80', { gates }))).toMatchObject([
      { start: { x: 4 } },
      { start: { x: 20 } },
    ]);
  });

  test('leaves an existing fence where it is', () => {
    const runs = [
      createRun(parseCoordinates('0,80 40,80')),
      createRun(parseCoordinates('0,60 0,120'), { id: 'b', constructionStatus: 'existing' }),
    ];
    expect(formatPosts(moveFence('0,0', { runs }), 1)).toBe('0,60 0,120');
  });

  test.each([
    ['a gate would no longer fit', '0,80 6,80', { gates: [createGate({ offsetFt: 1 })] }],
    ['the fence would still cross a notch', '10,110 50,110', { site: NOTCHED_SITE }],
    [
      'the fence would pass through the house',
      '2,22 2,80',
      { rules: [createSetbackRule('any', 18)] },
    ],
  ])('is not offered when %s', (_, posts, overrides) => {
    expect(moveFence(posts, overrides)).toBeNull();
  });
});

describe('by clause', () => {
  test('Cleveland’s street side offers a move and an open style', () => {
    const job = createCityJob('cleveland-oh', '44,54 59,54 59,110', { site: CORNER_SITE });
    expect(listLabels(job, 'Street-side height')).toEqual(['Move 5 ft in', 'Use 4 ft wood picket']);
  });

  test('a style that keeps the height is offered beside lowering', () => {
    expect(listLabels(createCityJob('duluth-mn', '10,10 50,10'), 'Front yard height')).toEqual([
      'Lower to 4 ft',
      'Use aluminum',
    ]);
  });

  test('only the failing part changes its style', () => {
    const plan = fixPlan(createCityJob('irving-tx', '5,10 5,70'), 'Front yard height', 'style');
    expect(
      listSegments(plan).map(({ heightFt, style }) => `${heightFt} ${style.materialId}`),
    ).toEqual(['4 wood_picket', '6 wood_privacy']);
  });

  test('a fence in a sight triangle is angled across the corner', () => {
    const job = createCityJob('lake-mary-fl', '10,2 58,2 58,50', { site: CORNER_SITE });
    expect(formatPosts(fixPlan(job, 'Corner visibility'))).toBe('10,2 32.16,2 58,27.84 58,50');
  });

  test('a finished side is turned outward', () => {
    const job = changeJob(createCityJob('duluth-mn', '10,80 50,80'), { isFinishedSideOut: false });
    expect(findFix(job, 'Finished side', 'style').fence.isFinishedSideOut).toBe(true);
  });

  test('a yard that cannot be fenced offers to redraw the fence or remove that part', () => {
    const job = createCityJob('milford-mi', '2,2 2,118 58,118 58,2');
    expect(listLabels(job, 'Front yard height')).toEqual([
      'Redraw as a back yard',
      'Remove that part',
    ]);
  });
});

describe('side effects', () => {
  test('added posts are noted', () => {
    const fix = findFix(createFenceJob('5,70 5,10 55,10 55,70'), 'Front yard height', 'lower');
    expect(fix).toMatchObject({ notes: ['Added 2 posts.'], warnings: [] });
  });

  test('lowering a pool’s barrier under 4 ft is a warning', () => {
    const job = createFenceJob('16,54 2,54 2,118 58,118 58,54 44,54', {
      site: EXAMPLE_SITES.pool,
      rules: [createHeightRule('side_rear', 3)],
    });
    expect(findFix(job, 'Side and rear height', 'lower').warnings).toEqual([
      '5 segments are too low for a pool.',
    ]);
  });

  test('a changed typed length is a warning', () => {
    const job = createFenceJob('0,80 40,80', { rules: [createSetbackRule('any', 3)] });
    const plan = setSegmentLength(getPlan(job), 'a0', 40);
    expect(findFix(changeJob(job, { plan }), 'Setback', 'move').warnings).toEqual([
      expect.stringContaining('A from 40.0 ft to 36.0 ft'),
    ]);
  });

  test('a removal that opens the yard and deletes a gate says both', () => {
    const runs = [createRun(parseCoordinates('2,2 58,2 58,118 2,118'), { isClosed: true })];
    const job = createCityJob('milford-mi', '0,0', { runs, gates: [createGate()] });
    expect(findFix(job, 'Front yard height', 'remove').warnings).toEqual([
      'This leaves a gap in the fence.',
      'This deletes 1 gate.',
    ]);
  });
});

test('a fail with no fix says why', () => {
  const job = createFenceJob('2,22 2,80', { rules: [createSetbackRule('any', 18)] });
  expect(getOptions(job, 'Setback').reason).toMatch(/^Moving it would run it through a building/);
});

test('a fence that doubles back at a narrow angle is lowered', () => {
  const job = createFenceJob('58,47 58,22 59,47');
  expect(listHeights(fixPlan(job, 'Front yard height', 'lower'))).toEqual([6, 4, 4, 6]);
});

describe('moving away from a structure', () => {
  test.each([
    ['14,30 14,50', '12,30 12,50'],
    ['16,50 16,30', '12,50 12,30'],
    ['14,30 14,40 14,50', '12,30 12,40 12,50'],
    ['14,30 14,56 40,56', '12,30 12,58 40,58'],
  ])('takes a fence through %s clear of the house', (postsText, expected) => {
    const job = createCityJob('cleveland-oh', postsText);
    expect(formatPosts(fixPlan(job, 'Gap to your buildings'))).toBe(expected);
  });

  test('takes a fence clear of the driveway, and the next segment follows', () => {
    const job = createCityJob('mount-airy-md', '30,5 46,5 46,20', { site: EXAMPLE_SITES.driveway });
    expect(formatPosts(fixPlan(job, 'Driveways'))).toBe('30,5 42,5 42,20');
  });
});

import { changeSegments } from '@/lib/plan/segmentEdits';
import { listSiteChecks } from '@/lib/plan/siteChecks/listSiteChecks';
import { EXAMPLE_SITES } from '@/test/fixtures/exampleSites';
import {
  createBackYardPlan,
  createGate,
  createLot,
  createPoints,
  createRun,
  createSite,
} from '@/test/fixtures/plans';

import {
  createRectangularStructure,
  parseCoordinates,
  parsePlan,
  proposeYard,
  unwrapPlan,
} from './support';

const listMessages = (plan) =>
  listSiteChecks(plan)
    .filter(({ isReminder }) => !isReminder)
    .map(({ message }) => message);
const checkFence = (postsText, overrides = {}) =>
  listMessages(parsePlan(postsText, { site: createSite(), ...overrides }));
const parseRun = (postsText, overrides = {}) => createRun(parseCoordinates(postsText), overrides);
const addStructure = (site, ...args: Parameters<typeof createRectangularStructure>) => ({
  ...site,
  structures: [...site.structures, createRectangularStructure(...args)],
});

test('a back yard with a gate has nothing to check', () => {
  expect(listSiteChecks(createBackYardPlan())).toEqual([]);
});

test.each([
  ['2,40 58,40', ['Segment A runs through the house']],
  ['2,40 16,40', []],
  ['2,54 58,54', []],
])('a fence through %s gives %j', (postsText, expected) => {
  expect(checkFence(postsText)).toEqual(expected);
});

describe('a driveway', () => {
  const site = EXAMPLE_SITES.driveway;

  test.each([
    [[], ['Segment A blocks the driveway']],
    [[createGate({ offsetFt: 6 })], ['Segment A blocks the driveway']],
    [[createGate({ offsetFt: 4, widthFt: 10, kind: 'double' })], []],
  ])('needs a gate for a car where a fence crosses it', (gates, expected) => {
    expect(checkFence('44,20 59,20', { site, gates })).toEqual(expected);
  });

  test('on the lot line is reported when a fence runs along it', () => {
    const sharedSite = addStructure(createSite(), 'driveway', 52, 0, 64, 54);
    expect(checkFence('59,5 59,50', { site: sharedSite })).toEqual([
      'Segment A runs along a driveway on the lot line',
    ]);
  });

  test.each([
    ['crosses it on the lot line', '59,20 59,30', [50, 20, 70, 30]],
    ['follows the lot line at a setback', '57,5 57,50', [52, 0, 64, 54]],
  ] as const)('is reported as shared when a fence %s', (_, postsText, bounds) => {
    const sharedSite = addStructure(createSite(), 'driveway', ...bounds);
    expect(checkFence(postsText, { site: sharedSite })).toEqual([
      'Segment A runs along a driveway on the lot line',
    ]);
  });

  test('is blocked by short segments that cross it together', () => {
    const postsText = '44,20 51,20 53,20 55,20 59,20';
    expect(checkFence(postsText, { site })).toEqual(['Segments A, B, C and D block the driveway']);
  });

  test('is not reported for a fence along its inner edge', () => {
    expect(checkFence('48,5 48,50', { site })).toEqual([]);
  });
});

describe('an easement', () => {
  const site = EXAMPLE_SITES.easement;

  test.each([
    ['10,120 50,120', 1],
    ['10,114.1 50,114.1', 1],
    ['10,114 50,114', 0],
    ['0,60 0,117', 1],
    ['60,60 60,117', 1],
  ])('from y = 114 to 120 gives a fence through %s %d checks', (postsText, expectedCount) => {
    expect(checkFence(postsText, { site })).toHaveLength(expectedCount);
  });

  test('covers its whole lot line where the lot is narrower than the easement', () => {
    const lot = createLot(undefined, createPoints(parseCoordinates('54,0 60,0 60,120 0,120')));
    const narrowSite = createSite({ lot, easements: [{ lotLineIndex: 1, widthFt: 12 }] });
    expect(checkFence('55,1 58,1', { site: narrowSite })).toEqual(['Segment A is in an easement']);
  });
});

test.each([
  ['new', 1],
  ['existing', 1],
  ['neighbor', 1],
  ['to_remove', 0],
])('new fence on %s fence gives %d checks', (constructionStatus, expectedCount) => {
  const runs = [parseRun('10,80 50,80'), parseRun('20,80 40,80', { id: 'b', constructionStatus })];
  expect(checkFence('0,0', { runs })).toHaveLength(expectedCount);
});

describe('a yard with no gate', () => {
  test.each([
    ['the house', [parseRun('16,54 2,54 2,118 58,118 58,54 44,54')]],
    ['its own loop', [parseRun('10,70 50,70 50,110 10,110', { isClosed: true })]],
    [
      'a neighbor’s fence',
      [
        parseRun('16,54 2,54 2,120'),
        parseRun('44,54 58,54 58,120', { id: 'b' }),
        parseRun('0,120 60,120', { id: 'c', constructionStatus: 'neighbor' }),
      ],
    ],
  ])('is reported when %s closes it', (_, runs) => {
    expect(checkFence('0,0', { runs })).toEqual(['The fenced yard has no gate']);
  });

  test('is not reported while it has an opening', () => {
    expect(checkFence('16,54 2,54 2,118 58,118 58,54 48,54')).toEqual([]);
  });

  test('is not reported when the gate is in another run', () => {
    const runs = [parseRun('16,54 2,54'), parseRun('2,54 2,118 58,118 58,54 44,54', { id: 'b' })];
    expect(checkFence('0,0', { runs, gates: [createGate()] })).toEqual([]);
  });
});

test('a gate that swings into the house is reported', () => {
  const gates = [createGate({ swingSide: 'right' })];
  expect(checkFence('14,30 14,50', { gates })).toEqual(['The gate in A hits the house']);
});

describe('a pool', () => {
  const site = EXAMPLE_SITES.pool;
  const poolGate = createGate({ swingSide: 'left', isSelfClosing: true, isSelfLatching: true });
  const createPoolPlan = (overrides = {}) =>
    createBackYardPlan({ site, gates: [poolGate], ...overrides });

  test('behind a proper barrier leaves only the reminder', () => {
    expect(listSiteChecks(createPoolPlan())).toMatchObject([{ isReminder: true }]);
  });

  test('is enclosed by the proposed back yard, whose gate needs no change', () => {
    const plan = unwrapPlan(proposeYard(createPoolPlan({ runs: [], gates: [] })));
    expect(listMessages(plan)).toEqual([]);
  });

  test('is enclosed although a shed stands between it and the fence', () => {
    const plan = createPoolPlan({ site: addStructure(site, 'shed', 44, 85, 54, 105) });
    expect(listMessages(plan)).toEqual([]);
  });

  test.each([
    ['a 1 ft gap at the house', [parseRun('16,54 2,54 2,118 58,118 58,54 45,54')]],
    ['a fence around other ground', [parseRun('44,80 56,80 56,110 44,110', { isClosed: true })]],
  ])('is not enclosed with %s', (_, runs) => {
    expect(listMessages(createPoolPlan({ runs }))).toEqual([
      'The fence and house don’t enclose the pool',
    ]);
  });

  test('is not enclosed by fence that is to be removed', () => {
    const plan = changeSegments(createPoolPlan(), ['a2'], { constructionStatus: 'to_remove' });
    expect(listMessages(plan)).toEqual(['The fence and house don’t enclose the pool']);
  });

  test.each([
    [3.5, ['Segment C is too low for a pool']],
    [4, []],
  ])('behind a %s ft segment gives %j', (heightFt, expected) => {
    expect(listMessages(changeSegments(createPoolPlan(), ['a2'], { heightFt }))).toEqual(expected);
  });

  test('ignores a low dead-end fence inside its barrier', () => {
    const runs = [...createPoolPlan().runs, parseRun('2,70 15,70', { id: 'b' })];
    const plan = changeSegments(createPoolPlan({ runs }), ['b0'], { heightFt: 3 });
    expect(listMessages(plan)).toEqual([]);
  });

  test('is not protected by split rail', () => {
    expect(listMessages(createPoolPlan({ materialId: 'split_rail' }))).toEqual([
      '5 segments are too open for a pool',
    ]);
  });

  test.each([
    [{ swingSide: 'right' }, 'swing away from the pool'],
    [{ isSelfClosing: false, isSelfLatching: false }, 'close itself and latch itself'],
    [{ kind: 'double', swingSide: 'right', isSelfLatching: false }, 'latch itself'],
  ])('with a gate of %j says that it should %s', (changes, expected) => {
    expect(listMessages(createPoolPlan({ gates: [{ ...poolGate, ...changes }] }))).toEqual([
      `The pool gate in A should ${expected}`,
    ]);
  });
});

import { EMPTY_SITE } from '@/lib/model/site';
import { evaluateRules, listInapplicableRules } from '@/lib/rules/evaluateRules';
import { computeSightTriangles } from '@/lib/rules/sightTriangles';
import { getOfficePhoneUrl, isSurveyRequested } from '@/lib/rules/summary';
import { getCity } from '@/test/fixtures/cities';
import {
  changeJob,
  createChainLinkBan,
  createCity,
  createGridJob,
  createRule,
} from '@/test/fixtures/jobs';
import { createRun, createSite } from '@/test/fixtures/plans';

import {
  CORNER_SITE,
  createFenceJob,
  createHeightRule,
  createShapedLot,
  createSightTriangleRule,
  findCheck,
  parseCoordinates,
  parsePoints,
} from './ruleJobs';

const REAR_FENCE = '5,115 40,115';

describe('rows', () => {
  test('a job with no city has none', () => {
    expect(evaluateRules(createGridJob())).toEqual([]);
  });

  test('a rule for certain yards says that a fence passes by being elsewhere', () => {
    const job = changeJob(createFenceJob(REAR_FENCE), { city: getCity('gp-woods-mi') });
    expect(findCheck(job, 'Side yards')).toMatchObject({
      verdict: 'pass',
      reason: 'Your fence isn’t in a side yard.',
    });
  });

  test('the five main categories are check when nothing is on file', () => {
    const categories = ['height_front', 'height_side_rear', 'setback', 'neighbor_consent', 'fee'];
    expect(evaluateRules(createFenceJob(REAR_FENCE, { rules: [] }))).toMatchObject(
      categories.map((category) => ({ category, verdict: 'check', limitText: 'Not on file' })),
    );
  });

  test('fails come first and passes last', () => {
    const verdicts = evaluateRules(createFenceJob('0,60 0,100')).map(({ verdict }) => verdict);
    expect(verdicts).toEqual(['fail', 'check', 'check', 'pass', 'pass']);
  });

  test('an existing fence is not checked', () => {
    const existingRun = createRun(parseCoordinates('-5,5 70,5'), {
      id: 'b',
      constructionStatus: 'existing',
    });
    const runs = [createRun(parseCoordinates(REAR_FENCE)), existingRun];
    expect(evaluateRules(createFenceJob(REAR_FENCE, { runs }))).toEqual(
      evaluateRules(createFenceJob(REAR_FENCE)),
    );
  });

  test('rules for other lots and unfenced yards are set aside', () => {
    const rules = [
      createHeightRule('street_side', 4),
      createRule({ category: 'setback', zone: 'street_side', limitValue: 3 }),
      createRule({ category: 'other', zone: 'front' }),
    ];
    expect(listInapplicableRules(createFenceJob(REAR_FENCE, { rules }))).toEqual(rules);
  });

  test.each([
    ['finished_side', 'Finished side'],
    ['material', 'Materials'],
    ['other', 'Other rule'],
  ])('a %s rule that cannot be computed is check, with its source', (category, title) => {
    const rule = createRule({ category, sourceDate: '2024-03-18' });
    expect(findCheck(createFenceJob(REAR_FENCE, { rules: [rule] }), title)).toMatchObject({
      verdict: 'check',
      ruleText: rule.text,
      section: rule.section,
      sourceDate: 'Mar 2024',
    });
  });

  test.each([
    ['code', null, 'View code'],
    ['city_page', 4, 'View code'],
    ['city_page', null, 'City page'],
    ['secondary', null, 'News report'],
  ])('a %s source with the limit %s is labeled %s', (sourceKind, limitValue, expected) => {
    const rules = [createHeightRule('front', limitValue, { sourceKind })];
    expect(findCheck(createFenceJob(REAR_FENCE, { rules }), 'Front yard height').link.label).toBe(
      expected,
    );
  });

  test('a fee is check and shows its amount', () => {
    expect(findCheck(createFenceJob(REAR_FENCE), 'Permit fee')).toMatchObject({
      verdict: 'check',
      limitText: '$45',
    });
  });
});

describe('neighbor consent', () => {
  const job = changeJob(createFenceJob(REAR_FENCE), { limits: {}, isLetterConfirmed: true });

  test('passes once confirmed, and still asks for signatures', () => {
    expect(findCheck(job, 'Neighbor consent')).toMatchObject({
      verdict: 'pass',
      reason: expect.stringContaining('sign'),
    });
  });

  test('returns to check when the letter leaves the packet', () => {
    const changes = { excludedSectionIds: ['neighborLetter'] };
    expect(findCheck(changeJob(job, changes), 'Neighbor consent').verdict).toBe('check');
  });
});

describe('prohibited materials', () => {
  const rule = createChainLinkBan('front');
  const checkMaterial = (overrides) =>
    findCheck(createFenceJob('5,10 5,70', { rules: [rule], ...overrides }), 'Front yard materials');

  test('fails in the rule’s zone', () => {
    expect(checkMaterial({ materialId: 'chain_link' }).verdict).toBe('fail');
  });

  test('is check where the zone is unknown', () => {
    expect(checkMaterial({ materialId: 'chain_link', site: EMPTY_SITE }).verdict).toBe('check');
  });

  test('another material passes', () => {
    expect(checkMaterial({ materialId: 'vinyl' }).verdict).toBe('pass');
  });
});

describe('corner visibility', () => {
  const createCornerJob = (posts, site = CORNER_SITE) =>
    createFenceJob(posts, {
      site,
      rules: [createSightTriangleRule(25)],
    });

  test.each([
    ['inside the triangle', '55,5 55,60', 'fail'],
    ['on the lot line inside the triangle', '60,10 60,60', 'fail'],
    ['past the triangle but within 25 ft of the corner', '45,15 45,60', 'check'],
    ['25.9 ft from the corner', '60,25.9 60,60', 'check'],
    ['26 ft from the corner', '60,26 60,60', 'pass'],
  ])('a fence %s (%s) is %s', (_, posts, expected) => {
    expect(findCheck(createCornerJob(posts), 'Corner visibility').verdict).toBe(expected);
  });

  test.each([
    ['square', CORNER_SITE.lot],
    [
      'cut',
      createShapedLot('0,0 50,0 60,10 60,120 0,120', { 0: 'front', 1: 'front', 2: 'street_side' }),
    ],
  ])('the triangle of a %s corner starts where the street lines meet', (_, lot) => {
    expect(computeSightTriangles(createCornerJob(REAR_FENCE, createSite({ lot })))).toEqual([
      parsePoints('35,0 60,0 60,25'),
    ]);
  });

  test('an interior lot has no triangle', () => {
    expect(computeSightTriangles(createCornerJob(REAR_FENCE, createSite()))).toEqual([]);
  });
});

describe('the permit office', () => {
  test.each([
    ['Plat of survey', true],
    ['Online application (the zoning fence permit needs no survey)', false],
    ['Site plan', false],
  ])('"%s" asks for a survey: %s', (submittal, expected) => {
    expect(isSurveyRequested(createCity({ submittals: [submittal] }))).toBe(expected);
  });

  test('a phone extension is not dialed', () => {
    const permitOffice = { ...createCity().permitOffice, phone: '(313) 555-0100 ext. 12' };
    expect(getOfficePhoneUrl(createCity({ permitOffice }))).toBe('tel:3135550100');
  });
});

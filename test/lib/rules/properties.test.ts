import * as fc from 'fast-check';

import { addPoints, rotatePoint } from '@/lib/geometry/point';
import { listPathEdges, listRingEdges } from '@/lib/geometry/polygon';
import { getPointAtFraction } from '@/lib/geometry/segment';
import { MATERIALS } from '@/lib/model/catalog';
import { getPlan } from '@/lib/model/job';
import { computeTotals } from '@/lib/plan/layout';
import { validateHeight, validateRuns } from '@/lib/plan/limits';
import { MAX_ANSWER_FT } from '@/lib/rules/clauses/resolveAnswers';
import { getAnswerKey } from '@/lib/rules/context';
import { evaluateRules } from '@/lib/rules/evaluateRules';
import { listFixes } from '@/lib/rules/fixes/listFixes';
import { VERDICT_SEVERITY } from '@/lib/rules/verdicts';
import { computeYardZones } from '@/lib/site/yardZones';
import { CITIES } from '@/test/fixtures/cities';
import { changeJob, createCoveredJob } from '@/test/fixtures/jobs';
import { createGate, createPlan, createSite } from '@/test/fixtures/plans';

import { CORNER_SITE, createShapedLot, createSiteWithRoles, NOTCHED_SITE } from './ruleJobs';

const RUNS_PER_CITY = 6;

const SITES = [
  createSite(),
  createSite({ frontYardDepthFt: 40, easements: [{ lotLineIndex: 2, widthFt: 6 }] }),
  CORNER_SITE,
  NOTCHED_SITE,
  createSiteWithRoles({ 2: 'street_side' }),
  createSiteWithRoles({ 2: 'alley', 3: 'unknown' }),
  createSite({
    lot: createShapedLot('15,0 25,3 35,3 45,0 90,120 -30,120', {
      0: 'front',
      1: 'front',
      2: 'front',
    }),
  }),
  createSite({
    lot: createShapedLot('0,8 20,0 41,0 60,7 60,120 0,120', {
      0: 'front',
      1: 'front',
      2: 'front',
      3: 'street_side',
    }),
  }),
];

/** Free positions, and positions snapped onto a lot line or a yard line. */
function createPositionArbitrary(site) {
  const { frontYards, streetSideYards } = computeYardZones(site);
  const yardEdges = [...frontYards, ...streetSideYards].flatMap(({ line }) => listPathEdges(line));
  const snappedPositions = fc
    .tuple(
      fc.constantFrom(...yardEdges, ...listRingEdges(site.lot.ring)),
      fc.subarray([0, 0.3, 0.5, 1], { minLength: 1, maxLength: 2 }),
    )
    .map(([edge, fractions]) => fractions.map((fraction) => getPointAtFraction(edge, fraction)));
  const freePositions = fc.tuple(
    fc.record({ x: fc.integer({ min: -3, max: 63 }), y: fc.integer({ min: -3, max: 123 }) }),
  );
  return fc
    .array(fc.oneof(snappedPositions, freePositions), { minLength: 1, maxLength: 3 })
    .map((groups) => groups.flat());
}

const planArbitrary = fc.constantFrom(...SITES).chain((site) =>
  fc
    .tuple(
      createPositionArbitrary(site).filter((points) => points.length > 1),
      fc.constantFrom(2, 3, 3.5, 4, 5, 6, 7, 8),
      fc.constantFrom(...MATERIALS.map(({ id }) => id)),
    )
    .map(([points, heightFt, materialId]) =>
      createPlan(
        points.map(({ x, y }) => [x, y]),
        { site, heightFt, materialId, gates: [createGate()] },
      ),
    ),
);

function assertForAllCities(parameterArbitrary, assertProperty) {
  CITIES.forEach((city, seed) => {
    const job = createCoveredJob({ city });
    const property = fc.property(planArbitrary, parameterArbitrary, (plan, parameter) =>
      assertProperty(changeJob(job, { plan }), parameter),
    );
    fc.assert(property, { seed, numRuns: RUNS_PER_CITY });
  });
}

function getVerdicts(job) {
  return Object.fromEntries(evaluateRules(job).map(({ id, verdict }) => [id, verdict]));
}

function changePlan(job, changes) {
  return changeJob(job, { plan: { ...getPlan(job), ...changes } });
}

function listNewPasses(job, changedJob) {
  const verdicts = getVerdicts(changedJob);
  return evaluateRules(job).filter(
    ({ id, verdict }) => verdict !== 'pass' && verdicts[id] === 'pass',
  );
}

function transformPlan({ runs, site }, transformPoint) {
  const transformRing = (owner) => ({ ...owner, ring: owner.ring.map(transformPoint) });
  return {
    runs: runs.map((run) => ({
      ...run,
      posts: run.posts.map((post) => ({ ...post, ...transformPoint(post) })),
    })),
    site: { ...site, lot: transformRing(site.lot), structures: site.structures.map(transformRing) },
  };
}

test('the properties cover all 57 cities', () => {
  expect(CITIES).toHaveLength(57);
});

test('raising a fence never improves a verdict', () => {
  assertForAllCities(fc.constantFrom(0.01, 0.5, 1, 4), (job, increaseFt) => {
    const verdicts = getVerdicts(changePlan(job, { heightFt: getPlan(job).heightFt + increaseFt }));
    const improvedChecks = evaluateRules(job).filter(
      ({ id, verdict }) => !(VERDICT_SEVERITY[verdicts[id]] >= VERDICT_SEVERITY[verdict]),
    );
    expect(improvedChecks).toEqual([]);
  });
});

test('nulling a limit never turns a verdict into pass', () => {
  assertForAllCities(fc.nat(), (job, ruleNumber) => {
    const rules = job.property.city.rules.map((rule, index, { length }) =>
      index === ruleNumber % length ? { ...rule, limitValue: null } : rule,
    );
    expect(listNewPasses(job, changeJob(job, { city: { ...job.property.city, rules } }))).toEqual(
      [],
    );
  });
});

test.each([
  ['the lot', { lot: null }],
  ['the front yard line', { structures: [], frontYardDepthFt: null }],
])('nulling %s never turns a verdict into pass', (_, siteChanges) => {
  assertForAllCities(fc.constant(siteChanges), (job, changes) => {
    expect(
      listNewPasses(job, changePlan(job, { site: { ...job.property.site, ...changes } })),
    ).toEqual([]);
  });
});

test('rotating and moving the whole site changes no verdict', () => {
  const coordinate = fc.integer({ min: -50000, max: 50000 }).map((value) => value / 100);
  assertForAllCities(
    fc.tuple(coordinate, fc.record({ x: coordinate, y: coordinate })),
    (job, [angleRad, offset]) => {
      const changes = transformPlan(getPlan(job), (point) =>
        addPoints(rotatePoint(point, angleRad), offset),
      );
      expect(getVerdicts(changePlan(job, changes))).toEqual(getVerdicts(job));
    },
  );
});

/** An unknown front setback is taken to be at least 10 ft, and to end at the house or before it. */
function createAnswerArbitrary({ id, kind }) {
  if (id === 'front_setback') return fc.integer({ min: 10, max: 17 });
  return kind === 'yes_no' ? fc.boolean() : fc.oneof(fc.nat(12), fc.nat(MAX_ANSWER_FT));
}

test('with a question unanswered, a row passes or fails only if it does for every answer', () => {
  CITIES.filter(({ questions }) => questions.length > 0).forEach((city, seed) => {
    const answersArbitrary = fc.record(
      Object.fromEntries(
        city.questions.map((question) => [
          getAnswerKey(city, question.id),
          createAnswerArbitrary(question),
        ]),
      ),
    );
    const property = fc.property(
      // A front yard line that the user has set answers the front setback question.
      planArbitrary.filter(({ site }) => site.frontYardDepthFt === null),
      answersArbitrary,
      fc.constantFrom(...city.questions),
      fc.boolean(),
      (plan, answers, question, isOnlyOneOpen) => {
        const { [getAnswerKey(city, question.id)]: _, ...otherAnswers } = answers;
        const job = createCoveredJob({ city, plan, answers: isOnlyOneOpen ? otherAnswers : {} });
        const verdicts = getVerdicts(changeJob(job, { answers }));
        const contradicted = evaluateRules(job).filter(
          ({ id, verdict }) => verdict !== 'check' && verdicts[id] !== verdict,
        );
        expect(contradicted).toEqual([]);
      },
    );
    fc.assert(property, { seed, numRuns: RUNS_PER_CITY });
  });
});

test('a question that a row does not ask cannot change its verdict', () => {
  assertForAllCities(fc.tuple(fc.nat(), fc.boolean()), (job, [questionNumber, answer]) => {
    const { city } = job.property;
    const questions = city.questions.filter(({ kind }) => kind === 'yes_no');
    if (questions.length === 0) return;
    const { id: questionId } = questions[questionNumber % questions.length];
    const verdicts = getVerdicts(
      changeJob(job, { answers: { [getAnswerKey(city, questionId)]: answer } }),
    );
    const changedChecks = evaluateRules(job).filter(
      ({ id, verdict, questionIds }) =>
        !questionIds.includes(questionId) && verdicts[id] !== verdict,
    );
    expect(changedChecks).toEqual([]);
  });
});

test('a fence with a post off the lot always has a failing setback row', () => {
  const position = fc.constantFrom(
    { x: 30, y: -2 },
    { x: 95, y: 60 },
    { x: 10, y: 121 },
    { x: -40, y: -40 },
  );
  assertForAllCities(position, (job, point) => {
    const runs = getPlan(job).runs.map((run) => ({
      ...run,
      posts: [...run.posts, { id: 'outside', ...point }],
    }));
    expect(evaluateRules(changePlan(job, { runs }))).toContainEqual(
      expect.objectContaining({ category: 'setback', verdict: 'fail' }),
    );
  });
});

test('every height over a buildable limit has a fix that ends the failure and keeps the gates', () => {
  assertForAllCities(fc.constantFrom(7, 10), (sampledJob, heightFt) => {
    const job = changePlan(sampledJob, { heightFt });
    fc.pre(validateRuns(getPlan(job)) === null);
    const checks = evaluateRules(job).filter(
      ({ verdict, fix }) =>
        verdict === 'fail' && fix?.kind === 'lower' && !validateHeight(fix.heightFt),
    );
    for (const check of checks) {
      const [{ fence }] = listFixes(job, check).fixes;
      const plan = getPlan({ ...job, fence });
      expect(getVerdicts(changeJob(job, { plan }))[check.id]).not.toBe('fail');
      expect(computeTotals(plan).gateCount).toBe(computeTotals(getPlan(job)).gateCount);
    }
  });
});

import { DEFAULT_STYLE } from '@/lib/model/fenceStyle';
import { DEFAULT_TAKEOFF_INPUTS } from '@/lib/model/takeoffInputs';
import { getAnswerKey } from '@/lib/rules/context';
import { evaluateRules } from '@/lib/rules/evaluateRules';
import { getPermitRequirement } from '@/lib/rules/permit';
import { CITIES, CITY_DEFINITIONS } from '@/test/fixtures/cities';
import { EXAMPLE_SITES } from '@/test/fixtures/exampleSites';
import { createCoveredJob } from '@/test/fixtures/jobs';
import { createGate, createPlan } from '@/test/fixtures/plans';

import { parseCoordinates } from './ruleJobs';

function createExamplePlan(example) {
  const { site = 'interior', heightFt = 6, lastHeightFt, gateWidthFt } = example;
  if (!EXAMPLE_SITES[site]) throw new Error(`EXAMPLE_SITES has no site named ${site}`);
  const coordinates = parseCoordinates(example.fence);
  const [[startX, startY], [endX, endY]] = coordinates;
  const offsetFt = (Math.hypot(endX - startX, endY - startY) - gateWidthFt) / 2;
  const style = {
    ...DEFAULT_STYLE,
    materialId: example.material ?? 'wood_privacy',
    variantId: example.variant ?? 'standard',
    groundGapIn: example.groundGapIn ?? 0,
  };
  const gates = gateWidthFt ? [createGate({ widthFt: gateWidthFt, offsetFt })] : [];
  const plan = createPlan(coordinates, { site: EXAMPLE_SITES[site], heightFt, gates });
  if (lastHeightFt) plan.runs[0].posts.at(-2).segmentSettings = { heightFt: lastHeightFt };
  return { ...plan, styles: [style] };
}

function createExampleJob(city, example, rule?) {
  const { answers = {}, enteredLimit, picketGapIn, material = 'wood_privacy' } = example;
  const picketLayouts = picketGapIn ? { [material]: { widthIn: 3.5, gapIn: picketGapIn } } : {};
  return createCoveredJob({
    city,
    plan: createExamplePlan(example),
    answers: Object.fromEntries(
      Object.entries(answers).map(([id, answer]) => [getAnswerKey(city, id), answer]),
    ),
    limits:
      enteredLimit === undefined
        ? {}
        : { [`${city.id}:${rule.category}:${rule.zone}`]: enteredLimit },
    isFinishedSideOut: !example.isFinishedSideIn,
    takeoffInputs: { ...DEFAULT_TAKEOFF_INPUTS, picketLayouts },
  });
}

function formatResult(example, verdict, questionIds = [], limitText = '') {
  const asked = [...questionIds].sort().join(', ');
  const limit = example.limitText ? limitText : '';
  return `${JSON.stringify(example)}: ${verdict}; asks ${asked}; ${limit}`;
}

function createRuleCase(city, rule, examples) {
  const runExamples = (clauses) => {
    const rules = city.rules.map((other) => (other === rule ? { ...rule, clauses } : other));
    return examples.map((example) => {
      const job = createExampleJob({ ...city, rules }, example, rule);
      const check = evaluateRules(job).find(({ id }) => id === rule.id);
      return formatResult(example, check?.verdict, check?.questionIds, check?.limitText);
    });
  };
  const expected = examples.map((example) =>
    formatResult(example, example.verdict, example.asks, example.limitText),
  );
  return { id: rule.id, clauses: rule.clauses, runExamples, expected };
}

function createPermitCase(city, examples) {
  const runExamples = (permitClauses) =>
    examples.map((example) => {
      const permit = getPermitRequirement(createExampleJob({ ...city, permitClauses }, example));
      return formatResult(example, permit.status, permit.questionIds);
    });
  const expected = examples.map((example) => formatResult(example, example.permit, example.asks));
  return { id: `${city.id}:permit`, clauses: city.permitClauses, runExamples, expected };
}

const CASES = CITIES.flatMap((city, cityIndex) => {
  const { rules, permitExamples = [] } = CITY_DEFINITIONS[cityIndex];
  return [
    ...city.rules.map((rule, index) => createRuleCase(city, rule, rules[index].examples ?? [])),
    createPermitCase(city, permitExamples),
  ];
}).filter(({ clauses, expected }) => clauses.length + expected.length > 0);

test('the app understands every rule and permit clause in the city files', () => {
  const rules = CITIES.flatMap((city) => city.rules);
  const permitClauses = CITIES.flatMap((city) => city.permitClauses);
  expect(rules.filter(({ isIncomplete }) => isIncomplete)).toEqual([]);
  expect(permitClauses.filter(({ label }) => label === '')).toEqual([]);
});

describe.each(CASES)('$id', ({ clauses, runExamples, expected }) => {
  test('gives the verdicts of its examples', () => {
    expect(runExamples(clauses)).toEqual(expected);
  });

  // An example is on a clause's side if it needs the clause, and off it if it needs the conditions.
  test('has an example on each side of every clause', () => {
    const isUnnoticed = (changedClauses) => runExamples(changedClauses).join() === expected.join();
    const untestedLabels = clauses.flatMap((clause, index) => {
      const hasConditions = Object.keys(clause.when).length > 0;
      const isUntested =
        isUnnoticed(clauses.toSpliced(index, 1)) ||
        (hasConditions && isUnnoticed(clauses.with(index, { ...clause, when: {} })));
      return isUntested ? clause.label : [];
    });
    expect(untestedLabels).toEqual([]);
  });
});

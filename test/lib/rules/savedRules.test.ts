import { citySchema } from '@/lib/model/city';
import { migrateCity } from '@/lib/model/migrations/format1City';
import { evaluateRules } from '@/lib/rules/evaluateRules';
import { getPermitRequirement } from '@/lib/rules/permit';
import { changeJob, createCity, createClause } from '@/test/fixtures/jobs';
import record from '@/test/fixtures/jobVersion1.json';

import { createFenceJob, createHeightRule, findCheck } from './ruleJobs';

const SIDE_REAR = 'Side and rear height';

function createJobIn(city, planOverrides = {}) {
  return changeJob(createFenceJob('5,60 5,110', planOverrides), { city });
}

describe('a rule from a newer server', () => {
  const parseCity = (ruleOverrides) =>
    citySchema.parse(createCity({ rules: [createHeightRule('side_rear', 6, ruleOverrides)] }));

  describe.each([
    ['category', { category: 'lighting' }],
    ['zone', { zone: 'courtyard' }],
    ['condition', { clauses: [createClause({ isLit: true }, { limitValue: 8 })] }],
    ['material', { clauses: [createClause({ materials: ['bamboo'] }, { limitValue: 8 })] }],
    ['outcome', { clauses: [createClause({}, { outcome: 'fined' })] }],
  ])('with an unknown %s', (_, ruleOverrides) => {
    const city = parseCity(ruleOverrides);

    test.each([4, 7])('is check for a %s ft fence, and shows its sentence', (heightFt) => {
      const [rule] = city.rules;
      expect(evaluateRules(createJobIn(city, { heightFt }))).toContainEqual(
        expect.objectContaining({ id: rule.id, verdict: 'check', ruleText: rule.text }),
      );
    });

    test('is unchanged by saving and reading it', () => {
      expect(citySchema.parse(JSON.parse(JSON.stringify(city)))).toEqual(city);
    });
  });

  test('with a question of an unknown kind is check, and asks nothing', () => {
    const clauses = [createClause({ answeredYes: 'soil' }, { limitValue: 4 })];
    const city = citySchema.parse({
      ...parseCity({ clauses }),
      questions: [{ id: 'soil', kind: 'choice', text: 'Which soil?' }],
    });
    expect(findCheck(createJobIn(city), SIDE_REAR)).toMatchObject({
      verdict: 'check',
      questionIds: [],
    });
  });

  test('with an unknown permit condition leaves the permit unknown', () => {
    const permitClauses = [{ when: { isLit: true }, label: 'when lit', isRequired: true }];
    const city = citySchema.parse(createCity({ permitRequired: false, permitClauses }));
    expect(getPermitRequirement(createJobIn(city)).status).toBe('unknown');
  });
});

describe('a rule cached in format 1', () => {
  const sideRule = record.city.rules.find(({ category }) => category === 'height_side_rear');
  const migrateRule = (overrides) =>
    migrateCity({ ...record.city, rules: [{ ...sideRule, limitValue: 6, ...overrides }] });

  test.each([
    [6, null, 'check'],
    [7, null, 'fail'],
    [7, 8, 'check'],
    [9, 8, 'fail'],
  ])(
    '%s ft against 6 ft, or %s ft on a condition, is %s',
    (heightFt, conditionalLimitValue, expected) => {
      const job = createJobIn(migrateRule({ conditionalLimitValue }), { heightFt });
      expect(findCheck(job, SIDE_REAR).verdict).toBe(expected);
    },
  );

  test('still fails a prohibited material', () => {
    const city = migrateRule({
      category: 'material',
      zone: 'any',
      limitValue: null,
      prohibitedMaterials: ['chain_link'],
    });
    expect(findCheck(createJobIn(city, { materialId: 'chain_link' }), 'Materials').verdict).toBe(
      'fail',
    );
  });
});

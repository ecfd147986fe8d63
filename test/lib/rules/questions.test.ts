import { getAnswerKey } from '@/lib/rules/context';
import {
  listAnsweredQuestions,
  listOpenQuestions,
  listPendingQuestions,
} from '@/lib/rules/questions';
import { getCity } from '@/test/fixtures/cities';
import { changeJob, createCity, createClause } from '@/test/fixtures/jobs';
import { createRectangle, createSite } from '@/test/fixtures/plans';

import { createFenceJob, createHeightRule, findCheck } from './ruleJobs';

const FRONT = 'Front yard height';
const SIDE_REAR = 'Side and rear height';
const BACK_FENCE = '1.5,60 1.5,110';

function createCityJob(city, postsText, answersById = {}, planOverrides = {}) {
  const answers = Object.fromEntries(
    Object.entries(answersById).map(([id, answer]) => [getAnswerKey(city, id), answer]),
  );
  return changeJob(createFenceJob(postsText, planOverrides), { city, answers });
}

describe('a yes or no question', () => {
  const city = getCity('big-lake-mn');
  const findLakeQuestion = (job) => listOpenQuestions(job).find(({ id }) => id === 'lakeshore');

  test('names the row that it decides, which shows the limit either way', () => {
    expect(
      findLakeQuestion(createCityJob(city, BACK_FENCE, {}, { materialId: 'aluminum' })),
    ).toMatchObject({
      answer: undefined,
      checks: [
        {
          verdict: 'check',
          limitText: 'Up to 7 ft',
          alternativeText: '4 ft along the sides behind a lakeshore house',
        },
      ],
    });
  });

  test('is not asked when every answer passes', () => {
    const job = createCityJob(city, BACK_FENCE, {}, { materialId: 'aluminum', heightFt: 4 });
    expect(findLakeQuestion(job)).toBeUndefined();
  });

  test('is not asked when every answer fails', () => {
    expect(findLakeQuestion(createCityJob(city, BACK_FENCE, {}, { heightFt: 8 }))).toBeUndefined();
  });

  test('stays open after "Not sure"', () => {
    const job = createCityJob(city, BACK_FENCE, { lakeshore: null });
    expect(findLakeQuestion(job).answer).toBeNull();
    expect(listPendingQuestions(job).map(({ id }) => id)).not.toContain('lakeshore');
  });

  test('moves to the answered questions once answered', () => {
    const job = createCityJob(city, BACK_FENCE, { lakeshore: false });
    expect(findLakeQuestion(job)).toBeUndefined();
    expect(listAnsweredQuestions(job)).toMatchObject([{ id: 'lakeshore', answer: false }]);
  });

  test('ignores an answer of another kind, given before the city changed the question', () => {
    expect(findCheck(createCityJob(city, BACK_FENCE, { lakeshore: 5 }), SIDE_REAR).verdict).toBe(
      'check',
    );
  });

  test('fails a row in which each answer fails a different part', () => {
    const clauses = [
      createClause({ answeredYes: 'lake', yards: ['rear'] }, { limitValue: 4 }),
      createClause({ answeredNo: 'lake', yards: ['side'] }, { limitValue: 4 }),
    ];
    const twoWayCity = createCity({
      questions: [{ id: 'lake', kind: 'yes_no', text: 'Lake?' }],
      rules: [createHeightRule('side_rear', 6, { clauses })],
    });
    expect(findCheck(createCityJob(twoWayCity, '5,30 5,100'), SIDE_REAR)).toMatchObject({
      verdict: 'fail',
      questionIds: [],
    });
  });
});

describe('the required front setback', () => {
  const city = getCity('saint-paul-mn');

  test('is taken to include the first 10 ft, and the row says so and asks for it', () => {
    expect(findCheck(createCityJob(city, '5,9.9 40,9.9'), FRONT)).toMatchObject({
      verdict: 'fail',
      isSetbackAssumed: true,
      reason: expect.stringContaining('first 10 ft'),
      questionIds: ['front_setback'],
    });
  });

  test('reaches beside a house that is nearer than 10 ft', () => {
    const house = { ...createSite().structures[0], ring: createRectangle(16, 4, 44, 40) };
    const job = createCityJob(city, '5,5 5,40', {}, { site: createSite({ structures: [house] }) });
    expect(findCheck(job, FRONT)).toMatchObject({ verdict: 'fail', isSetbackAssumed: true });
  });

  test('is not assumed past 10 ft', () => {
    expect(findCheck(createCityJob(city, '5,10 40,10'), FRONT).verdict).toBe('check');
  });

  test('replaces the assumption once entered', () => {
    expect(findCheck(createCityJob(city, '5,8 40,8', { front_setback: 5 }), FRONT).verdict).toBe(
      'pass',
    );
  });

  test('is not blamed for a fence that is too tall behind it too', () => {
    expect(findCheck(createCityJob(city, '5,5 40,5', {}, { heightFt: 8 }), FRONT)).toMatchObject({
      verdict: 'fail',
      isSetbackAssumed: false,
      questionIds: [],
    });
  });

  test.each([
    [15, 'pass'],
    [22, 'fail'],
  ])(
    'is a front yard line set at %s ft, so a fence at 20 ft is %s',
    (frontYardDepthFt, expected) => {
      const job = createCityJob(city, '5,20 40,20', {}, { site: createSite({ frontYardDepthFt }) });
      expect(findCheck(job, FRONT).verdict).toBe(expected);
    },
  );
});

test('a row that is check with every answer is explained by the part that makes it so', () => {
  const site = createSite({ easements: [{ lotLineIndex: 2, widthFt: 6 }] });
  const job = createCityJob(getCity('raleigh-nc'), '5,60 5,100 5,118', {}, { site });
  expect(findCheck(job, 'Trees and easements').reason).toBe(
    'Segment B: confirm the rule that applies in an easement.',
  );
});

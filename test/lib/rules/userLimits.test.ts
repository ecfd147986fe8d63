import { describeYardLimit } from '@/lib/rules/limits';
import { createLimitSchema } from '@/lib/rules/userLimits';
import { changeJob, createCity } from '@/test/fixtures/jobs';

import { CORNER_SITE, createFenceJob, enterLimit, findCheck } from './ruleJobs';

const job = createFenceJob('2,10 2,70', { rules: [] });

test.each([
  ['Front yard height', 4, 'fail', 'Up to 4 ft'],
  ['Side and rear height', 6, 'pass', 'Up to 6 ft'],
  ['Setback', 3, 'fail', 'At least 3 ft'],
  ['Setback', 0, 'pass', 'Up to the line'],
  ['Permit fee', 62.5, 'check', '$62.50'],
])('%s entered as %s is %s and is marked as the user’s', (title, value, verdict, limitText) => {
  expect(findCheck(enterLimit(job, title, value), title)).toMatchObject({
    verdict,
    limitText,
    isUserLimit: true,
  });
});

test('an entered side and rear limit is marked as the user’s on the street-side row too', () => {
  const cornerJob = createFenceJob('58,60 58,100', { rules: [], site: CORNER_SITE });
  const enteredJob = enterLimit(cornerJob, 'Side and rear height', 6);
  expect(findCheck(enteredJob, 'Street-side height')).toMatchObject({
    limitText: 'Up to 6 ft',
    isUserLimit: true,
  });
});

test('a limit that comes on file replaces the user’s', () => {
  const refreshedJob = changeJob(enterLimit(job, 'Front yard height', 8), { city: createCity() });
  expect(findCheck(refreshedJob, 'Front yard height')).toMatchObject({
    verdict: 'fail',
    isUserLimit: false,
    limitKey: null,
  });
});

test('a limit does not follow the job to another city', () => {
  const enteredJob = enterLimit(job, 'Front yard height', 8);
  expect(describeYardLimit(enteredJob, 'front')).toBe('Up to 8 ft');
  expect(
    describeYardLimit(
      changeJob(enteredJob, { city: createCity({ id: 'other-mi', rules: [] }) }),
      'front',
    ),
  ).toBeNull();
});

test.each([
  ['height', ' 3.5 ft', 3.5],
  ['height', '42"', 3.5],
  ['height', '6’ 4”', 6.33],
  ['setback', '0', 0],
  ['setback', ' ', null],
  ['fee', '$1,250.50', 1250.5],
])('the %s typed as %s is %s', (kind, text, expected) => {
  expect(createLimitSchema(kind).parse(text)).toBe(expected);
});

test.each([
  ['height', 'tall', 'Enter feet, such as 4 or 3.5'],
  ['height', '42', 'Enter at most 20 ft. For 42 inches, enter 3.5'],
  ['setback', '-1', 'Enter feet, such as 4 or 3.5'],
  ['fee', 'free', 'Enter an amount, such as 45 or 62.50'],
])('the %s typed as "%s" is refused', (kind, text, expected) => {
  expect(createLimitSchema(kind).safeParse(text).error.issues[0].message).toBe(expected);
});

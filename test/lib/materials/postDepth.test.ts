import {
  describeDepthShortfall,
  describeDepthSource,
  getPostDepth,
  getTakeoffSettings,
} from '@/lib/materials/postDepth';
import { DEFAULT_TAKEOFF_INPUTS } from '@/lib/model/takeoffInputs';
import { getLimitKey } from '@/lib/rules/ruleLimits';
import { changeJob, createCity, createCoveredJob, createGridJob } from '@/test/fixtures/jobs';

function describeDepth(job, heightFt = 6) {
  const settings = getTakeoffSettings(job);
  return [getPostDepth(settings, heightFt), describeDepthSource(settings, heightFt)];
}

test.each([
  ['MI', [42, 'Estimated for frost in Michigan']],
  ['OH', [36, 'Estimated for frost in Ohio']],
  ['FL', [24, null]],
])('a city in %s without a stated depth gives %j', (state, expected) => {
  expect(describeDepth(createCoveredJob({ city: createCity({ state }) }))).toEqual(expected);
});

test.each([
  ['1 Elm St, Duluth, MN 55802', 42],
  ['1 elm st duluth mn 55802', 42],
  ['1 Elm St, Duluth, Minnesota, USA', 42],
  ['1 Elm St, Charleston, West Virginia', 36],
  ['1 Elm St, Richmond, Virginia', 24],
  ['12 Oak Ct', 24],
  ['', 24],
])('the uncovered address %j gives %d in', (addressText, expectedIn) => {
  expect(describeDepth(createGridJob({ addressText }))[0]).toBe(expectedIn);
});

test('a city’s stated depth replaces the estimate for frost', () => {
  const job = createCoveredJob({ city: createCity({ postDepthIn: 30 }) });
  expect(describeDepth(job)).toEqual([30, 'Required by Sampleton']);
});

test('a depth that the user got from the city counts as stated', () => {
  const job = createCoveredJob();
  const limits = { [getLimitKey(job, 'post_depth', 'any')]: 48 };
  expect(describeDepth(changeJob(job, { limits }))).toEqual([48, 'Required by Sampleton']);
});

test('a third of a tall fence outweighs frost', () => {
  expect(describeDepth(createCoveredJob(), 12)).toEqual([48, null]);
});

test('a typed depth is kept, and reported when the place calls for more', () => {
  const job = createCoveredJob({ takeoffInputs: { ...DEFAULT_TAKEOFF_INPUTS, postDepthIn: 30 } });
  expect(describeDepth(job)).toEqual([30, null]);
  expect(describeDepthShortfall(getTakeoffSettings(job), 6)).toBe(
    'Frost in Michigan calls for about 42 in',
  );
});

import { screen } from 'expo-router/testing-library';

import { createGridJob } from '@/test/fixtures/jobs';
import { createSerpentinePlan } from '@/test/fixtures/plans';

import { getTotals, openPlot, tapLabel, tapPlan } from './canvas';
import { enterText, pressControl } from './renderApp';

async function addPostToPlan(postCount: number) {
  const { readPlan } = await openPlot(createGridJob({ plan: createSerpentinePlan(postCount) }));
  await pressControl('New run');
  await tapPlan([5000, 2000]);
  return (await readPlan()).runs.flatMap(({ posts }) => posts);
}

/** The other segment is 30 ft long. */
async function enterSegmentLength(text: string) {
  await openPlot(createGridJob());
  await tapLabel('40.0 ft');
  await enterText('Length', text);
  await pressControl('Save');
}

test('the 500th post is placed', async () => {
  expect(await addPostToPlan(499)).toHaveLength(500);
});

test('the 501st post is refused with the limit', async () => {
  expect(await addPostToPlan(500)).toHaveLength(500);
  expect(screen.getByText(/up to 500 posts/)).toBeOnTheScreen();
});

test('a length that makes 20,000 ft of fence is saved', async () => {
  await enterSegmentLength('19970');
  expect(getTotals()).toMatch('Total 20,000.0 ft');
});

test('a length that makes over 20,000 ft of fence is refused with the limit', async () => {
  await enterSegmentLength('19971');
  expect(screen.getByText('A plan can have up to 20,000 ft of fence.')).toBeOnTheScreen();
  expect(getTotals()).toMatch('Total 70.0 ft');
});

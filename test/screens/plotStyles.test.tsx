import { screen } from 'expo-router/testing-library';

import { describeFence } from '@/lib/plan/fenceSummary';
import { listSegments } from '@/lib/plan/segments';
import { createGridJob } from '@/test/fixtures/jobs';
import { createPlan, createRun } from '@/test/fixtures/plans';

import { dragPlan, openPlot, tapLabel, tapPlan } from './canvas';
import { advanceTime, enterText, pressControl } from './renderApp';

function openTypedTriangle() {
  const run = createRun(
    [
      [0, 0],
      [30, 0],
      [30, 40],
    ],
    { isClosed: true },
  );
  [30, 40, 50].forEach(
    (fixedLengthFt, index) => (run.posts[index].segmentSettings = { fixedLengthFt }),
  );
  return openPlot(createGridJob({ plan: createPlan([], { runs: [run] }) }));
}

async function fillAluminumStyle() {
  await pressControl('Style');
  await pressControl('Add a style');
  await enterText('Height in feet', '4');
  await pressControl('Aluminum', 'radio');
  await pressControl('Black', 'radio');
}

test('a new style is painted by tapping sides', async () => {
  const { readPlan } = await openPlot(createGridJob());

  await fillAluminumStyle();
  await pressControl('Save');
  await tapPlan([30, 8]);

  expect(describeFence(await readPlan())).toBe('6 ft wood privacy and 4 ft black aluminum');
});

test('a style that is made in a segment’s sheet is saved with the segment', async () => {
  const { readPlan } = await openPlot(createGridJob());
  await tapLabel('30.0');
  await pressControl('Another style…', 'radio');
  await pressControl('Aluminum', 'radio');
  await pressControl('Save');
  await advanceTime(1000);

  await pressControl('Save');

  expect(listSegments(await readPlan())[0].style.materialId).toBe('aluminum');
});

test('a segment’s sheet saves its slope', async () => {
  const { readPlan } = await openPlot(createGridJob());

  await tapLabel('30.0');
  await enterText('Drop from end to end', '3');
  await pressControl('Left end', 'radio');
  await pressControl('Stepped', 'radio');
  await pressControl('Save');

  expect(listSegments(await readPlan())[0]).toMatchObject({
    elevationChangeFt: 3,
    slopeMethod: 'stepped',
  });
});

test('a length that changes another typed length is saved only after a warning', async () => {
  const { readPlan } = await openTypedTriangle();

  await tapLabel('30.0');
  await enterText('Length', '120');
  await pressControl('Save');

  expect(screen.getByText(/B from 40.0 ft to 98.5 ft/)).toBeOnTheScreen();
  expect(listSegments(await readPlan())[0].lengthFt).toBe(30);
  await pressControl('Save anyway');
  expect(listSegments(await readPlan())[0].lengthFt).toBe(120);
});

test('a drag names the typed lengths that it changed', async () => {
  await openTypedTriangle();

  await dragPlan([30, 40], [30, 30]);

  expect(screen.getByText(/B from 40.0 ft to 30.0 ft/)).toBeOnTheScreen();
});

import { screen } from 'expo-router/testing-library';

import { getPlan, type Job } from '@/lib/model/job';
import { computeYardZones } from '@/lib/site/yardZones';
import { createCoveredJob, createGridJob } from '@/test/fixtures/jobs';
import { createBackYardPlan, createRectangle, createSite, EMPTY_PLAN } from '@/test/fixtures/plans';

import { dragPlan, getCanvasScale, resizeWindow, tapLabel, tapPlan } from './canvas';
import { enterText, pressControl, readStoredJob, renderApp } from './renderApp';

async function openLot(job: Job = createCoveredJob(), path = 'lot') {
  resizeWindow(390, 844);
  await renderApp({ url: `/jobs/${job.id}/${path}`, jobs: [job] });
  return async () => getPlan(await readStoredJob(job.id)).site;
}

async function pressControls(...names: (string | RegExp)[]) {
  for (const name of names) await pressControl(name);
}

test('a dragged corner reports the fence that is outside, and Undo takes it back', async () => {
  const readSite = await openLot();

  await dragPlan([60, 120], [50, 120]);
  expect(screen.getByText(/^Over the lot line: fence/)).toBeTruthy();
  expect(screen.queryByTestId('map-view')).toBeNull();

  await pressControl('Undo');
  expect((await readSite()).lot.source).toBe('county');
});

test('a drag across another side is refused with both sides', async () => {
  const readSite = await openLot();

  await dragPlan([60, 120], [-10, 60]);

  expect(screen.getByText(/right line meets the left line/)).toBeTruthy();
  expect((await readSite()).lot.source).toBe('county');
});

test('a lot line’s length, role and easement are saved together', async () => {
  const readSite = await openLot();

  await tapLabel('Rear');
  await enterText('Length', '62');
  await pressControl('An alley', 'radio');
  await enterText('Easement width', '6');
  await pressControl('Save');

  const { lot, easements } = await readSite();
  expect(lot.ring).toEqual(createRectangle(0, 0, 62, 120));
  expect(lot.lotLines[2].role).toBe('alley');
  expect(easements).toEqual([{ lotLineIndex: 2, widthFt: 6 }]);
});

test('the front yard line drags, and the house moves, resizes and turns', async () => {
  const readSite = await openLot();

  await dragPlan([0, 25], [0, 35]);
  expect(computeYardZones(await readSite()).frontYards[0].depthFt).toBe(35);

  await dragPlan([30, 40], [32, 40]);
  await dragPlan([46, 54], [50, 60]);
  expect((await readSite()).structures[0].ring).toEqual(createRectangle(18, 25, 50, 60));

  // The turn handle is 30 points beyond the rear wall.
  await dragPlan([34, 60 + 30 / getCanvasScale()], [58.5, 42.5]);
  expect((await readSite()).structures[0].ring[0]).toEqual({
    x: expect.closeTo(16.5),
    y: expect.closeTo(58.5),
  });
});

test('a structure’s refusals mark their own fields, and typed distances place it', async () => {
  const readSite = await openLot();
  await tapPlan([30, 40]);
  await pressControl('Size and position');

  await enterText('Width', '1');
  await pressControl('Save');
  expect(screen.getByLabelText('Width').props.accessibilityHint).toMatch(/^Enter a width/);

  await enterText('Width', '30');
  await enterText('Distance from the front lot line', '500');
  await pressControl('Save');
  expect(screen.getByText('It doesn’t fit on the lot there.')).toBeTruthy();

  await enterText('Distance from the front lot line', '20');
  await pressControl('Save');
  expect((await readSite()).structures[0].ring[2]).toEqual({
    x: expect.closeTo(46),
    y: expect.closeTo(49),
  });
});

test('closing any sheet changes nothing', async () => {
  const point = { x: 30, y: 90 };
  const site = createSite({
    trees: [{ id: 'tree', point, canopyWidthFt: 10 }],
    notes: [{ id: 'note', point, text: 'Gas meter' }],
  });
  const readSite = await openLot(createGridJob({ plan: createBackYardPlan({ site }) }));
  const edits: [names: (string | RegExp)[], label: string][] = [
    [['List', /^Rear lot line/], 'Length'],
    [['List', 'Lot corners', /^Front and right/], 'Distance'],
    [['List', /^Front yard depth/], 'Depth'],
    [['List', /^House/], 'Width'],
    [['List', /^Tree/], 'Width of its branches'],
    [['List', /^Note/], 'Text'],
    [['Lot lines', /^Rectangle/], 'Depth'],
  ];

  for (const [names, label] of edits) {
    await pressControls(...names);
    await enterText(label, '33');
    await pressControl('Close');
  }
  await pressControls('List', /^North/);
  await pressControl('East', 'radio');
  await pressControl('Close');

  expect(await readSite()).toEqual(site);
});

test('a plat that is refused, and then left, keeps what was typed', async () => {
  const readSite = await openLot(createGridJob({ plan: EMPTY_PLAN }));
  await pressControl(/^From a plat/);
  for (const [index, call] of ['W 60', 'N 120', 'E 66', 'S 120'].entries()) {
    await enterText(new RegExp(`^Side ${index + 1}`), call);
  }

  await pressControl('Save');
  expect(screen.getByText(/misses closing by 6.00 ft.*side 3/)).toBeTruthy();

  await pressControls('Back', 'Enter your lot', /^From a plat/);
  await enterText('Side 3', 'E 60');
  await pressControl('Save');
  expect((await readSite()).lot).toMatchObject({ source: 'survey', headingDeg: expect.closeTo(0) });
});

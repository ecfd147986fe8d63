import { screen, within } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';

import { getPlan, type Job } from '@/lib/model/job';
import type { Plan } from '@/lib/model/plan';
import { EMPTY_SITE, type Site } from '@/lib/model/site';
import type { Services } from '@/lib/services/types';
import { getStructureBox } from '@/lib/site/structures';
import { createUnmatchedSurvey } from '@/lib/site/survey';
import { computeYardZones } from '@/lib/site/yardZones';
import { createFakeServices } from '@/test/fakes/services';
import { createCoveredJob, createGridJob } from '@/test/fixtures/jobs';
import { createSurvey } from '@/test/fixtures/packetFiles';
import {
  createBackYardPlan,
  createLot,
  createRectangle,
  createSite,
  EMPTY_PLAN,
} from '@/test/fixtures/plans';

import { beginDrag, dragPlan, getCanvasScale, resizeWindow, tapLabel, tapPlan } from './canvas';
import {
  enterText,
  expectCloseToDiscard,
  pressControl,
  readStoredJob,
  renderApp,
} from './renderApp';

const SURVEY = createUnmatchedSurvey({
  kind: 'photo',
  fileName: 'survey.jpg',
  width: 800,
  height: 800,
});

async function openLot(job: Job = createCoveredJob(), path = 'lot', services?: Partial<Services>) {
  resizeWindow(390, 844);
  await renderApp({ url: `/jobs/${job.id}/${path}`, jobs: [job], services });
  return async () => getPlan(await readStoredJob(job.id)).site;
}

function openSite(overrides: Partial<Site>) {
  return openLot(createGridJob({ plan: createBackYardPlan({ site: createSite(overrides) }) }));
}

async function enterCalls(calls: string[]) {
  for (const [index, call] of calls.entries())
    await enterText(new RegExp(`^Side ${index + 1}`), call);
}

async function pressControls(...names: (string | RegExp)[]) {
  for (const name of names) await pressControl(name);
}

test('the readout of a drag stays above the lot while the finger moves', async () => {
  await openLot();

  const drag = await beginDrag([60, 0]);
  await drag.moveTo([48, 0]);

  const readout = screen.getByTestId('drag-readout');
  expect(within(readout).getByText('48.0 · 120.6 ft')).toBeOnTheScreen();
  expect(readout).toHaveStyle({ top: 4 });
});

test('the turn handle leaves a note behind the house readable', async () => {
  await openSite({ notes: [{ id: 'note1', point: { x: 30, y: 61 }, text: 'Gas meter' }] });

  await tapPlan([30, 40]);

  expect(screen.getByTestId('handle-turn')).toBeOnTheScreen();
  expect(screen.getByTestId('label-Gas meter')).toBeOnTheScreen();
});

test('the north sheet has at most four directions in a row', async () => {
  await openSite({ lot: { ...createLot(), source: 'applicant' } });

  await pressControls('List', /^North/);

  expect(screen.getByRole('radio', { name: 'Northwest' })).toHaveStyle({ minWidth: '20%' });
});

test('a short lot line has its unit', async () => {
  await openSite({ lot: createLot(undefined, createRectangle(0, 0, 60, 500)) });

  expect(screen.getAllByTestId('label-60.0 ft')).toHaveLength(2);
});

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

test('the front yard line drags', async () => {
  const readSite = await openLot();

  await dragPlan([0, 25], [0, 35]);

  expect(computeYardZones(await readSite()).frontYards[0].depthFt).toBe(35);
});

describe('the house', () => {
  let readSite;
  const readRing = async () => (await readSite()).structures[0].ring;

  beforeEach(async () => {
    readSite = await openLot();
    await tapPlan([30, 40]);
  });

  test('moves and resizes by dragging', async () => {
    await dragPlan([30, 40], [32, 40]);
    await dragPlan([46, 54], [50, 60]);

    expect(await readRing()).toEqual(createRectangle(18, 25, 50, 60));
  });

  test('turns by its handle', async () => {
    // The turn handle is 30 points beyond the rear wall.
    await dragPlan([30, 54 + 30 / getCanvasScale()], [55, 39.5]);

    expect((await readRing())[0]).toEqual({ x: expect.closeTo(15.5), y: expect.closeTo(53.5) });
  });

  test.each([
    ['Width', '1', /^Enter a width/],
    ['Distance from the front lot line', '500', /^It doesn’t fit on the lot there/],
  ])('with a %s of %s ft has the error in that field', async (label, text, message) => {
    await pressControl('Size and position');
    await enterText(label, text);
    await pressControl('Save');

    expect(screen.getByLabelText(label).props.accessibilityHint).toMatch(message);
  });

  test('is placed by a typed size and distance', async () => {
    await pressControl('Size and position');
    await enterText('Width', '30');
    await enterText('Distance from the front lot line', '20');
    await pressControl('Save');

    expect((await readRing())[2]).toEqual({ x: expect.closeTo(46), y: expect.closeTo(49) });
  });
});

describe('a length with more decimals than its field shows', () => {
  const lot = createLot(undefined, createRectangle(0, 0, 60.037, 120.264));
  const ring = createRectangle(16, 25.437, 44.04, 54.563);
  const site: Partial<Site> = {
    lot,
    structures: [{ id: 'house', kind: 'house', source: 'recorded', ring }],
    easements: [{ lotLineIndex: 2, widthFt: 22 / 3 }],
  };

  test.each([
    [/^Rear lot line/, 'Length', '60'],
    [/^Front yard depth/, 'Depth', '25.4'],
    [/^House/, 'Distance from the front lot line', '25.4'],
  ])('is rounded in %s, and kept by Save', async (rowName, label, expectedText) => {
    const readSite = await openSite(site);
    await pressControls('List', rowName);
    expect(screen.getByLabelText(label)).toHaveDisplayValue(expectedText);

    await pressControl('Save');

    expect(await readSite()).toEqual(createSite(site));
  });

  test('is replaced only in the field that was typed in, even by the text shown', async () => {
    const readSite = await openSite(site);
    await pressControls('List', /^House/);

    await enterText('Width', '2');
    await enterText('Width', '28');
    await pressControl('Save');

    expect(getStructureBox((await readSite()).structures[0])).toMatchObject({
      widthFt: expect.closeTo(28, 5),
      depthFt: expect.closeTo(29.126, 5),
    });
  });

  test('is kept by a shape that replaces the lot', async () => {
    const readSite = await openSite(site);
    await pressControls('Lot lines', /^Rectangle/);

    await enterText('Width at the street', '62');
    await pressControl('Save');

    expect((await readSite()).lot.ring[2].y).toBeCloseTo(120.264, 5);
  });
});

test('over a survey on a small phone, every lot line keeps its label', async () => {
  const job = createGridJob({ plan: createBackYardPlan({ site: createSite({ survey: SURVEY }) }) });
  resizeWindow(320, 640);

  await renderApp({ url: `/jobs/${job.id}/lot`, jobs: [job] });

  expect(screen.getByLabelText('Show the grid')).toBeOnTheScreen();
  expect(screen.getAllByTestId(/^label-(Front|Rear|Left|Right) \d/)).toHaveLength(4);
});

test('a typed radius shows the length that the curve will have', async () => {
  await openLot();
  await tapLabel('Front 60');

  await enterText('Curve radius', '60');

  // A 60 ft chord at a 60 ft radius spans a sixth of the circle.
  expect(screen.getByLabelText('Length along the curve')).toHaveDisplayValue('62.8');
});

describe('closing a sheet changes nothing', () => {
  const point = { x: 30, y: 90 };
  const site: Partial<Site> = {
    trees: [{ id: 'tree', point, canopyWidthFt: 10 }],
    notes: [{ id: 'note', point, text: 'Gas meter' }],
    survey: SURVEY,
  };
  const typeInto = (label: string) => () => enterText(label, '33');

  const sheets: [title: string, controlNames: (string | RegExp)[], edit?: () => Promise<void>][] = [
    ['On the lot', ['List']],
    ['Corners', ['List', 'Lot corners']],
    ['Replace the lot lines', ['Lot lines']],
    ['Add to the plan', ['Add']],
    ['Your survey', ['Survey']],
    ['Trace a structure', ['Survey', 'Trace a structure']],
    ['Lot line', ['List', /^Rear lot line/], typeInto('Length')],
    ['Corner', ['List', 'Lot corners', /^Front right corner/], typeInto('Distance')],
    ['Front yard depth', ['List', /^Front yard depth/], typeInto('Depth')],
    ['North', ['List', /^North/], () => pressControl('East', 'radio')],
    ['House', ['List', /^House/], typeInto('Width')],
    ['Tree', ['Add', 'Tree'], typeInto('Width of its branches')],
    ['Note', ['List', /^Note/], typeInto('Text')],
    ['Rectangle', ['Lot lines', /^Rectangle/], typeInto('Depth')],
  ];

  test.each(sheets)('%s', async (...[, controlNames, edit]) => {
    await openSite(site);
    await pressControls(...controlNames);

    await expectCloseToDiscard(edit);
  });
});

describe('marking a survey with buttons alone', () => {
  async function markThreeCorners(plan: Plan) {
    const bytes = await (await createSurvey()).save();
    const picked = { name: 'Survey.pdf', sizeBytes: bytes.length, readBytes: async () => bytes };
    const pickers = { ...createFakeServices().pickers, pickPdf: async () => picked };
    await openLot(createGridJob({ plan }), 'survey', { pickers });
    await pressControl('Choose a PDF');
    for (const arrow of ['Move left', 'Move right', 'Move down']) {
      await pressControls('Show the cross', arrow, 'Mark corner');
    }
  }

  test('an arrow announces the position of the cross', async () => {
    const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
    await openLot(
      createGridJob({ plan: { ...EMPTY_PLAN, site: { ...EMPTY_SITE, survey: SURVEY } } }),
      'trace',
    );

    await pressControls('Show the cross', 'Move right');

    // The square page is fitted to 374 points, so 16 points are 4.3% of it.
    expect(announce).toHaveBeenLastCalledWith('54.3% across the page, 50.0% down');
  });

  test('closing the lengths sheet changes nothing', async () => {
    await markThreeCorners(EMPTY_PLAN);

    await expectCloseToDiscard(() => enterText('Corner 1 to corner 2', '100'));
  });

  test('closing the report of a mismatch changes nothing', async () => {
    await markThreeCorners(createBackYardPlan());
    expect(screen.getByText(/^Corner 3 is .* off$/)).toBeOnTheScreen();

    await expectCloseToDiscard();
  });
});

test('a plat that is refused, and then left, keeps what was typed', async () => {
  const readSite = await openLot(createGridJob({ plan: EMPTY_PLAN }));
  await pressControl(/^From a plat/);
  await enterCalls(['W 60', 'N 120', 'E 66', 'S 120']);

  await pressControl('Save');
  expect(screen.getByText(/misses closing by 6.00 ft.*side 3/)).toBeTruthy();

  await pressControls('Back', 'Enter your lot', /^From a plat/);
  await enterText('Side 3', 'E 60');
  await pressControl('Save');
  expect((await readSite()).lot).toMatchObject({ source: 'survey', headingDeg: expect.closeTo(0) });
});

test('a plat that fits either way round is saved only once the street’s direction is chosen', async () => {
  const readSite = await openLot(createGridJob({ plan: EMPTY_PLAN }));
  await pressControl(/^From a plat/);
  await enterCalls(['W 60', 'N 120', 'W 60', 'N 120']);
  await pressControl('Save');
  expect((await readSite()).lot).toBeNull();

  await pressControl('North', 'radio');
  await pressControl('Save');

  expect((await readSite()).lot.headingDeg).toBeCloseTo(180);
});

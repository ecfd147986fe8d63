import { act, fireEvent, screen } from 'expo-router/testing-library';

import { editPlan } from '@/lib/jobs/history';
import { DEFAULT_STYLE } from '@/lib/model/fenceStyle';
import type { Plan } from '@/lib/model/plan';
import { createCity, createCoveredJob, createGridJob, createRule } from '@/test/fixtures/jobs';
import { createGate } from '@/test/fixtures/plans';
import { createCornerPlan } from '@/test/lib/materials/support';

import { addGate, openPlot, resizeWindow } from './canvas';
import { enterText, pressControl, readStoredJob, renderApp, restartApp } from './renderApp';

const CONCRETE = 'Concrete, 80 lb bags';

async function openMaterials(job = createGridJob(), services = {}) {
  const url = `/jobs/${job.id}/materials`;
  return { job, url, services: await renderApp({ url, jobs: [job], services }) };
}

function expectQuantity(name: string, quantity: number) {
  expect(screen.getByLabelText(`${name}: ${quantity}`)).toBeOnTheScreen();
}

function changePlan(jobId: string, changes: Partial<Plan>) {
  return act(async () => editPlan(jobId, (plan) => ({ ...plan, ...changes })));
}

async function saveConcreteField(label: string, text: string) {
  await pressControl(/^Concrete/);
  await enterText(label, text);
  await pressControl('Save');
}

describe('a gate in 70 ft of fence', () => {
  async function addGateOnPlot(widthFt: number) {
    await pressControl('Back');
    await addGate(`${widthFt}`);
    await pressControl('Materials');
  }

  test('of 4 ft lowers the picket count', async () => {
    await openPlot(createGridJob());
    await pressControl('Materials');
    expectQuantity('Pickets, 5½ in × 6 ft', 161);
    await addGateOnPlot(4);
    expect(screen.getByText('66.0 ft of fence + 1 gate')).toBeOnTheScreen();
    expectQuantity('Pickets, 5½ in × 6 ft', 152);
  });

  test.each([
    [4, '66.0 ft ÷ 8 ft = 8.25 needed', 9],
    [8, '62.0 ft ÷ 8 ft = 7.75 needed', 8],
  ])('of %d ft shows "%s" and buys %d panels', async (widthFt, detail, panelCount) => {
    const plan = createCornerPlan({ materialId: 'wood_panel' });
    await openPlot(createGridJob({ plan }));
    await pressControl('Materials');
    expect(screen.getByText('70.0 ft ÷ 8 ft = 8.75 needed')).toBeOnTheScreen();
    await addGateOnPlot(widthFt);
    expect(screen.getByText(detail)).toBeOnTheScreen();
    expectQuantity('Panels, 6 ft high × 8 ft', panelCount);
  });

  test('has its own drawing', async () => {
    await openMaterials(createGridJob({ plan: createCornerPlan({ gates: [createGate()] }) }));
    await pressControl('4 ft gate', 'tab');
    expect(screen.getByLabelText(/^Drawing of the 4 ft gate/)).toBeOnTheScreen();
  });

  test('is reported when it no longer fits', async () => {
    const plan = createCornerPlan({ gates: [createGate({ offsetFt: 28 })] });
    await openMaterials(createGridJob({ plan }));
    expect(screen.getByText('1 gate isn’t counted')).toBeOnTheScreen();
  });
});

describe('an override', () => {
  test('survives a restart and resets in one tap', async () => {
    const { url } = await openMaterials();
    await saveConcreteField('Quantity', '30');
    await restartApp({ url });
    expectQuantity(CONCRETE, 30);
    expect(screen.getByText('Changed from 26')).toBeOnTheScreen();
    await pressControl(`Reset ${CONCRETE}`);
    expectQuantity(CONCRETE, 26);
  });

  test('reports a change of the plan until the user keeps the quantity', async () => {
    const { job } = await openMaterials();
    await saveConcreteField('Quantity', '30');
    await changePlan(job.id, { styles: [{ ...DEFAULT_STYLE, postSpacingFt: 6 }] });
    expect(screen.getByText('Changed from 26, but the plan now needs 34')).toBeOnTheScreen();
    await pressControl(/^Concrete/);
    await pressControl('Keep 30');
    expect(screen.getByText('Changed from 34', { includeHiddenElements: true })).toBeTruthy();
  });

  test.each([
    ['-3', 'A quantity can’t be negative.'],
    ['2.5', 'Stores sell whole units. Enter a whole number.'],
    ['', 'Enter a quantity. Use 0 for none.'],
  ])('of %j gets an inline message and keeps the saved quantity', async (text, message) => {
    const { job } = await openMaterials();
    await saveConcreteField('Quantity', '30');
    await saveConcreteField('Quantity', text);
    expect(screen.getByText(message)).toBeOnTheScreen();
    await pressControl('Close');
    const { takeoffInputs } = (await readStoredJob(job.id)).fence;
    expect(Object.values(takeoffInputs.overrides)).toEqual([
      { quantity: 30, computedQuantity: 26 },
    ]);
  });
});

describe('a price', () => {
  test('of "$1,250.50" gives a partial total, in another job too', async () => {
    await openMaterials();
    await saveConcreteField('Price each', '$1,250.50');
    const otherJob = createGridJob();
    await restartApp({ url: `/jobs/${otherJob.id}/materials`, jobs: [otherJob] });
    expect(screen.getByText('$1,250.50 each = $32,513')).toBeOnTheScreen();
    expect(screen.getByText('Partial total')).toBeOnTheScreen();
  });

  test('is removed by clearing its field', async () => {
    await openMaterials();
    await saveConcreteField('Price each', '6');
    await saveConcreteField('Price each', '');
    expect(screen.getByText('Add your prices')).toBeOnTheScreen();
  });

  test('is kept when its sheet is closed without Save', async () => {
    await openMaterials();
    await pressControl('Prices');
    await enterText('Labor', '15');
    await pressControl('Close');
    expect(screen.getByText('70.0 ft × $15')).toBeOnTheScreen();
  });
});

test('settings change the list', async () => {
  await openMaterials();
  await pressControl('Settings');
  await enterText('Post depth', '42');
  await enterText('Picket width', '3.5');
  await enterText('Picket gap', '0.5');
  await enterText('Spare parts', '0');
  await pressControl('6 ft', 'radio');
  await pressControl('60 lb', 'radio');
  await pressControl('Save');
  expectQuantity('4×4 posts, 10 ft', 13);
  expectQuantity('Pickets, 3½ in × 6 ft', 210);
  expectQuantity('Concrete, 60 lb bags', 78);
});

test('the rail setting changes the rail count', async () => {
  await openMaterials();
  await pressControl('Settings');
  await enterText('Rails per section', '2');
  await pressControl('Save');
  expectQuantity('2×4 rails, 8 ft', 18);
});

test('the return key of a sheet’s last field saves the form', async () => {
  await openMaterials();
  await pressControl(/^Concrete/);
  await enterText('Quantity', '30');
  await act(async () => fireEvent(screen.getByLabelText('Price each'), 'submitEditing'));
  expectQuantity(CONCRETE, 30);
});

describe('Compare', () => {
  test.each([
    [1180, 820],
    [390, 844],
  ])('chooses a material in one tap at %s × %s', async (width, height) => {
    resizeWindow(width, height);
    await openMaterials();
    await pressControl('Compare', 'tab');
    await pressControl(/^Aluminum\. Posts: 13\. Fencing: 12 panels/, 'radio');
    await pressControl('List', 'tab');
    expectQuantity('Panels, 6 ft high × 6 ft', 12);
  });

  test('prices the chosen material', async () => {
    await openMaterials();
    await pressControl('Compare', 'tab');
    await pressControl(/^Vinyl/, 'radio');
    await pressControl('Prices for vinyl');
    await enterText('Panels, 6 ft high × 8 ft', '100');
    await pressControl('Save');
    expect(screen.getByLabelText(/^Vinyl.*Partial total: \$900$/)).toBeOnTheScreen();
  });

  test('keeps a typed price when a foldable is unfolded', async () => {
    resizeWindow(390, 844);
    await openMaterials();
    await pressControl('Compare', 'tab');
    await pressControl('Prices for wood privacy');
    await enterText('Labor', '15');
    await act(async () => resizeWindow(840, 844));
    expect(screen.getByLabelText('Labor')).toHaveDisplayValue('15');
  });

  test('names the rule that a material would fail', async () => {
    const rules = [createRule({ category: 'material', prohibitedMaterials: ['chain_link'] })];
    await openMaterials(createCoveredJob({ city: createCity({ rules }) }));
    await pressControl('Compare', 'tab');
    expect(screen.getByLabelText(/Fail: /)).toHaveTextContent(/^Chain link.*FailMaterial/);
  });
});

describe('sharing', () => {
  test('sends the list as text', async () => {
    const { services } = await openMaterials();
    await pressControl('Share list');
    expect(services.sharing.shareText).toHaveBeenCalledWith(
      expect.stringContaining(`${CONCRETE}: 26`),
    );
  });

  test('reports a failure', async () => {
    const sharing = { shareText: () => Promise.reject(new Error('No activity found')) };
    await openMaterials(createGridJob(), { sharing });
    await pressControl('Share list');
    expect(screen.getByText('Couldn’t share the list. Try again.')).toBeOnTheScreen();
  });
});

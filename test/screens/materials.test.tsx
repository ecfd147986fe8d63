import { act, fireEvent, screen } from 'expo-router/testing-library';

import { editPlan } from '@/lib/jobs/history';
import { DEFAULT_STYLE } from '@/lib/model/fenceStyle';
import type { Plan } from '@/lib/model/plan';
import { DEFAULT_TAKEOFF_INPUTS } from '@/lib/model/takeoffInputs';
import { createCornerYardPlan } from '@/test/fixtures/cornerYard';
import {
  createChainLinkBan,
  createCity,
  createCoveredJob,
  createGridJob,
} from '@/test/fixtures/jobs';
import { createGate } from '@/test/fixtures/plans';
import { changeStyle, createCornerPlan } from '@/test/lib/materials/support';

import { addGate, openPlot, resizeWindow } from './canvas';
import {
  enterText,
  expectCloseToDiscard,
  pressControl,
  readStoredJob,
  renderApp,
  restartApp,
} from './renderApp';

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
  ])('of %d ft shows "%s" on a tap and buys %d panels', async (widthFt, detail, panelCount) => {
    await openPlot(createGridJob({ plan: createCornerPlan({ materialId: 'wood_panel' }) }));
    await addGate(`${widthFt}`);
    await pressControl('Materials');
    await pressControl(`Panels, 6 ft high × 8 ft: ${panelCount}`);
    expect(screen.getByText(detail)).toBeOnTheScreen();
  });

  test('has its own drawing', async () => {
    await openMaterials(createGridJob({ plan: createCornerPlan({ gates: [createGate()] }) }));
    await pressControl('4 ft wide gate', 'tab');
    expect(screen.getByLabelText(/^Drawing: Wood privacy gate, 4 ft wide/)).toBeOnTheScreen();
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
    await pressControl('Save');
    expect(screen.getByText('Changed from 34')).toBeOnTheScreen();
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
  test('of "$1,250.50" applies in another job too, without a partial total', async () => {
    await openMaterials();
    await saveConcreteField('Price each', '$1,250.50');
    const otherJob = createGridJob();
    await restartApp({ url: `/jobs/${otherJob.id}/materials`, jobs: [otherJob] });
    expect(screen.getByText('$32,513.00 at $1,250.50 each')).toBeOnTheScreen();
    expect(screen.getByText('5 prices to go')).toBeOnTheScreen();
  });

  test('that is invalid is named in a toast, since its field may be off screen', async () => {
    await openMaterials();
    await pressControl('Prices');
    await enterText('Labor per foot', 'cheap');
    await pressControl('Save');
    expect(screen.getByText('Check “Labor per foot”')).toBeOnTheScreen();
  });

  test('is removed by clearing its field', async () => {
    await openMaterials();
    await saveConcreteField('Price each', '6');
    await saveConcreteField('Price each', '');
    expect(screen.getByText('Add prices for a total')).toBeOnTheScreen();
  });

  test('for every line gives a total, which the shared list leaves out', async () => {
    const plan = createCornerPlan({ materialId: 'wood_panel' });
    const { services } = await openMaterials(createGridJob({ plan }));
    await pressControl('Prices');
    for (const field of screen.getAllByPlaceholderText(/^(Each|Optional)$/)) {
      await enterText(field.props['aria-label'] ?? field.props.accessibilityLabel, '1');
    }
    await pressControl('Save');
    // 10 posts, 26 bags, 9 panels, 36 brackets, 2 packs of screws and 70 ft of labor.
    expect(screen.getByText('$153.00')).toBeOnTheScreen();
    await pressControl('Share list');
    expect(services.sharing.shareText).toHaveBeenCalledWith(expect.not.stringContaining('$'));
  });
});

test.each([
  ['line', /^Concrete/, ['Quantity', 'Price each'], []],
  ['prices', 'Prices', ['Labor per foot'], []],
  ['post holes', /^Post holes/, ['Depth'], ['60 lb']],
  ['sizes', /Change sizes$/, ['Post spacing', 'Board width'], []],
  ['order', 'Order', [], []],
])('closing the %s sheet changes nothing', async (_, buttonName, fieldLabels, choices) => {
  await openMaterials();
  await pressControl(buttonName);
  await expectCloseToDiscard(async () => {
    for (const label of fieldLabels) await enterText(label, '12');
    for (const choice of choices) await pressControl(choice, 'radio');
  });
});

test('the post hole settings change the list', async () => {
  await openMaterials();
  await pressControl(/^Post holes/);
  await enterText('Depth', '42');
  await pressControl('60 lb', 'radio');
  await pressControl('Save');
  expectQuantity('4×4 posts, 10 ft', 10);
  expectQuantity('Concrete, 60 lb bags', 60);
});

test('the sizes change the list', async () => {
  await openMaterials();
  await pressControl(/Change sizes$/);
  await enterText('Post spacing', '6');
  await enterText('Rails per section', '2');
  await enterText('Board width', '3½');
  await enterText('Gap between', '0.5');
  await enterText('Spare parts', '0');
  await pressControl('Save');
  expectQuantity('2×4 rails, 6 ft', 24);
  expectQuantity('Pickets, 3½ in × 6 ft', 210);
});

test('an overlap of half a board is refused', async () => {
  await openMaterials(
    createGridJob({ plan: changeStyle(createCornerPlan(), { variantId: 'board_on_board' }) }),
  );
  await pressControl(/Change sizes$/);
  await enterText('Overlap', '2¾');
  await pressControl('Save');
  expect(screen.getByText('Overlap less than half a board.')).toBeOnTheScreen();
});

test('a style’s posts are one row, which opens to their kinds', async () => {
  await openMaterials(createCoveredJob({ plan: createCornerYardPlan() }));
  expect(screen.queryByLabelText(/^Line posts/)).toBeNull();
  await pressControl('Posts: 12');
  expectQuantity('Line posts, 5×5, 10 ft', 6);
});

test('a saved depth above the frost line is replaced in one tap', async () => {
  const takeoffInputs = { ...DEFAULT_TAKEOFF_INPUTS, usesLocalPostDepth: false };
  await openMaterials(createCoveredJob({ takeoffInputs }));
  await pressControl('Use that depth');
  expect(screen.getByLabelText(/^Post holes, 42 in deep, Estimated for frost/)).toBeOnTheScreen();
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

  test('attributes a shared fail to the style that causes it', async () => {
    const plan = createCornerYardPlan();
    plan.runs[0].posts[2].segmentSettings = { heightFt: 8 };
    await openMaterials(createCoveredJob({ plan }));
    await pressControl('Compare', 'tab');
    expect(screen.getByText('Fails in every material')).toBeOnTheScreen();
    await pressControl('4 ft black aluminum', 'tab');
    expect(screen.getByText('Another part of the fence fails')).toBeOnTheScreen();
  });

  test('changes only the chosen style of two', async () => {
    const { job } = await openMaterials(createCoveredJob({ plan: createCornerYardPlan() }));
    await pressControl('Compare', 'tab');
    await pressControl('4 ft black aluminum', 'tab');
    await pressControl(/^Wood picket/, 'radio');
    const { styles } = (await readStoredJob(job.id)).fence.design;
    expect(styles.map(({ materialId }) => materialId)).toEqual([
      'vinyl',
      'wood_picket',
      'chain_link',
    ]);
  });

  test('shares every material', async () => {
    const { services } = await openMaterials();
    await pressControl('Compare', 'tab');
    await pressControl('Share comparison');
    expect(services.sharing.shareText).toHaveBeenCalledWith(
      expect.stringMatching(/VINYL[^]*SPLIT RAIL/),
    );
  });

  test('keeps a typed price when a foldable is unfolded', async () => {
    resizeWindow(390, 844);
    await openMaterials();
    await pressControl('Compare', 'tab');
    await pressControl('Prices for wood privacy');
    await enterText('Labor per foot', '15');
    await act(async () => resizeWindow(840, 844));
    expect(screen.getByLabelText('Labor per foot')).toHaveDisplayValue('15');
  });

  test('names the rule that a material would fail', async () => {
    const rules = [createChainLinkBan()];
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

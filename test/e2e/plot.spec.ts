import { expect, type Page, test } from '@playwright/test';

import { createGridJob } from '@/test/fixtures/jobs';
import { EMPTY_PLAN } from '@/test/fixtures/plans';

import { openApp, tapButton } from './support/app';
import {
  beginTouch,
  dragPlan,
  getCanvasProjection,
  getPagePoint,
  longPressPlan,
  tapPlan,
} from './support/canvas';

async function openPlot(page: Page, job = createGridJob()) {
  await openApp(page, `/jobs/${job.id}/plot`, [job]);
  return getCanvasProjection(page);
}

function expectTotal(page: Page, length: string) {
  return expect(page.getByLabel(`Total ${length} ft`)).toBeVisible();
}

test('taps place posts', async ({ page }) => {
  await openPlot(page, createGridJob({ plan: EMPTY_PLAN }));

  await tapPlan(page, [0, 0], [30, 0], [30, 40]);

  await expectTotal(page, '70.0');
});

test('dragging a post moves it and not the view', async ({ page }) => {
  const projection = await openPlot(page);

  await dragPlan(page, [30, 40], [30, 20]);

  await expectTotal(page, '50.0');
  expect(await getCanvasProjection(page)).toEqual({
    scale: projection.scale,
    originX: expect.closeTo(projection.originX, 0),
    originY: expect.closeTo(projection.originY, 0),
  });
});

test('a long press deletes a post and adds none', async ({ page }) => {
  await openPlot(page);

  await longPressPlan(page, [30, 40]);

  await expectTotal(page, '30.0');
});

test('dragging the ground pans the view and edits nothing', async ({ page }) => {
  const { originY } = await openPlot(page);

  const touch = await beginTouch(page, { x: 100, y: 250 });
  await touch.moveTo({ x: 100, y: 430 });
  await touch.release();

  await expect
    .poll(async () => (await getCanvasProjection(page)).originY)
    .toBeGreaterThan(originY + 140);
  await expectTotal(page, '70.0');
});

test('a pinch zooms, and Fit to plan returns', async ({ page }) => {
  const { scale } = await openPlot(page);
  const getScale = async () => (await getCanvasProjection(page)).scale;

  const touch = await beginTouch(page, { x: 150, y: 300 }, { x: 210, y: 300 });
  await touch.moveTo({ x: 60, y: 300 }, { x: 300, y: 300 });
  await touch.release();
  await expect.poll(getScale).toBeGreaterThan(scale * 1.5);

  await tapButton(page, 'Fit to plan');
  await expect.poll(getScale).toBeCloseTo(scale, 1);
});

test('resting on a post and then dragging moves it', async ({ page }) => {
  await openPlot(page);
  const target = await getPagePoint(page, [30, 20]);
  const touch = await beginTouch(page, await getPagePoint(page, [30, 40]));
  await page.getByText('Let go to delete').waitFor();

  await touch.moveTo(target);
  await touch.release();

  await expectTotal(page, '50.0');
});

for (const { width, height, minShare } of [
  { width: 390, height: 844, minShare: 0.65 },
  { width: 320, height: 640, minShare: 0.55 },
]) {
  test(`the canvas keeps its share of a ${width} × ${height} screen`, async ({ page }) => {
    // The preview has no status bar or home indicator.
    const systemBarsHeight = 80;
    await page.setViewportSize({ width, height });
    await openPlot(page);

    const canvasTop = (await page.getByTestId('workspace').boundingBox())!.y;
    const dockTop = (await page.getByTestId('dock').boundingBox())!.y;

    expect((dockTop - canvasTop - systemBarsHeight) / height).toBeGreaterThanOrEqual(minShare);
  });
}

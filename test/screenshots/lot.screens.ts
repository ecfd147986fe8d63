import { type Page, test } from '@playwright/test';

import { setPlatLot } from '@/lib/plan/lotReplacement';
import { solvePlat } from '@/lib/site/plat/solvePlat';
import { createUnmatchedSurvey } from '@/lib/site/survey';
import { fillField, openApp, tapButton } from '@/test/e2e/support/app';
import { getCanvasProjection, holdDrag, tapLabel, tapPlan } from '@/test/e2e/support/canvas';
import { aimAtPixel, choosePlat, markPixels } from '@/test/e2e/support/survey';
import { createCoveredJob, createGridJob } from '@/test/fixtures/jobs';
import { createSite, EMPTY_PLAN } from '@/test/fixtures/plans';
import { createPlat, PIE_CALLS, PIE_PICTURE } from '@/test/fixtures/plats';

import { captureScreen } from './captureScreen';

/** A wide window shows the list already. */
async function openList(page: Page) {
  await getCanvasProjection(page);
  if (await page.getByRole('button', { name: 'List' }).isVisible()) await tapButton(page, 'List');
}

test('correcting a county lot', async ({ page }) => {
  const job = createCoveredJob();
  await openApp(page, `/jobs/${job.id}/lot`, [job]);
  await captureScreen(page, 'lot', 'County parcel map');
  const touch = await holdDrag(page, [60, 120], [48, 120]);
  await captureScreen(page, 'lot-drag', /\d · .* ft$/);
  await touch.release();
  await captureScreen(page, 'lot-outside', 'Over the lot line');
  await tapLabel(page, 'Front \\d');
  await captureScreen(page, 'lot-line', 'Front lot line');
  await tapButton(page, 'Close');
  await tapButton(page, 'Lot lines');
  await captureScreen(page, 'lot-replace', 'Replace the lot lines');
});

test('a curved lot line and its corner', async ({ page }) => {
  const job = createCoveredJob();
  await openApp(page, `/jobs/${job.id}/lot`, [job]);
  await tapPlan(page, [15, 0]);
  await (await holdDrag(page, [30, 0], [30, 8])).release();
  await captureScreen(page, 'lot-curve', 'Length and street');
  await tapButton(page, 'Length and street');
  await captureScreen(page, 'lot-line-curved', 'The curve bows');
  await tapButton(page, 'Close');
  await tapPlan(page, [0, 0]);
  await tapButton(page, 'Move by a distance');
  await captureScreen(page, 'lot-corner', 'Move it on the plan');
});

test('structures, trees and notes', async ({ page }) => {
  const job = createCoveredJob();
  await openApp(page, `/jobs/${job.id}/lot`, [job]);
  await tapButton(page, 'Add');
  await captureScreen(page, 'lot-add', 'Add to the plan');
  await tapButton(page, 'Tree');
  await captureScreen(page, 'lot-tree', 'Width of its branches');
  await tapButton(page, 'Save');
  await tapButton(page, 'Add');
  await tapButton(page, 'Note');
  await captureScreen(page, 'lot-note', 'It prints');
  await fillField(page, 'Text', 'Gas meter');
  await tapButton(page, 'Save');
  await tapPlan(page, [30, 40]);
  await captureScreen(page, 'lot-structure', 'Size and position');
  await tapButton(page, 'Size and position');
  await captureScreen(page, 'lot-structure-sheet', 'Turned clockwise');
  await fillField(page, 'Width', '1');
  await tapButton(page, 'Save');
  await captureScreen(page, 'lot-structure-refused', 'Enter a width');
  await tapButton(page, 'Change its outline');
  await captureScreen(page, 'lot-outline', 'Tap a wall');
});

test('the list', async ({ page }) => {
  const job = createCoveredJob();
  await openApp(page, `/jobs/${job.id}/lot`, [job]);
  await openList(page);
  await captureScreen(page, 'lot-list', 'Lot corners');
  await tapButton(page, 'Lot corners');
  await captureScreen(page, 'lot-corners', 'to the next');
  await tapButton(page, 'Close');
  await openList(page);
  await tapButton(page, /^Front yard depth/);
  await captureScreen(page, 'lot-front-yard', 'Usually');
});

test('entering a lot by lengths or from a plat', async ({ page }) => {
  const job = createGridJob({ plan: EMPTY_PLAN });
  await openApp(page, `/jobs/${job.id}/lot`, [job]);
  await captureScreen(page, 'lot-empty', 'Width and depth');
  await tapButton(page, /^Pie or wedge/);
  await captureScreen(page, 'lot-pie', 'The street curves');
  await tapButton(page, 'Close');
  await captureScreen(page, 'lot-none', 'No lot lines yet');
  await tapButton(page, 'Enter your lot');
  await tapButton(page, /^Rectangle/);
  await tapButton(page, 'Save');
  await captureScreen(page, 'lot-rectangle-refused', 'Enter feet');
  await tapButton(page, 'Close');
  await tapButton(page, 'Enter your lot');
  await tapButton(page, /^Corner lot/);
  await captureScreen(page, 'lot-corner-shape', 'Side street');
  await tapButton(page, 'Close');
  await tapButton(page, 'Enter your lot');
  await tapButton(page, /^From a plat/);
  await captureScreen(page, 'plat-empty', 'Your lot appears here');
  for (const [index, call] of PIE_CALLS.entries()) {
    await fillField(page, new RegExp(`^Side ${index + 1}`), call.replace('L=52', 'L=42'));
  }
  await page.getByRole('radio', { name: 'Into the lot' }).tap();
  await tapButton(page, 'Save');
  await captureScreen(page, 'plat-refused', 'misses closing');
  await fillField(page, /^Side 1/, PIE_CALLS[0]);
  await tapButton(page, 'Save');
  await captureScreen(page, 'plat-closed', 'Choose which way the street is');
  await page.getByRole('radio', { name: 'South' }).tap();
  await tapButton(page, 'Save');
  await captureScreen(page, 'lot-from-plat', 'Entered from a survey');
});

test('tracing a survey', async ({ page }) => {
  const { frontLeft, frontMiddle, frontRight, rearRight, rearLeft } = PIE_PICTURE;
  const job = createGridJob({ plan: EMPTY_PLAN });
  await openApp(page, `/jobs/${job.id}/lot`, [job]);
  await tapButton(page, /^Trace a survey/);
  await captureScreen(page, 'survey-source', 'Add your survey');
  const chooser = page.waitForEvent('filechooser');
  await tapButton(page, 'Choose a PDF');
  const buffer = Buffer.from('Not a PDF');
  await (await chooser).setFiles({ name: 'plat.pdf', mimeType: 'application/pdf', buffer });
  await captureScreen(page, 'survey-unreadable', 'Couldn’t open the PDF');
  await choosePlat(page, 'photo');
  await captureScreen(page, 'survey-match', 'Tap one end');
  await markPixels(page, [rearLeft, rearRight]);
  await aimAtPixel(page, frontRight);
  await captureScreen(page, 'survey-crosshair', 'Line up the cross');
  await tapButton(page, 'Mark corner');
  await captureScreen(page, 'survey-lengths', 'Lengths on the survey');
  await fillField(page, 'Corner 1 to corner 2', '165.23');
  await fillField(page, 'Corner 2 to corner 3', '123');
  await tapButton(page, 'Save');
  await captureScreen(page, 'survey-mismatch', 'Corner 3 is');
  await tapButton(page, 'Check the lengths');
  await fillField(page, 'Corner 2 to corner 3', '120');
  await tapButton(page, 'Save');
  await page.getByText('Trace the lot').waitFor();
  await markPixels(page, [frontLeft]);
  await aimAtPixel(page, frontMiddle);
  await captureScreen(page, 'survey-trace-curve', 'Mark curve');
  await tapButton(page, 'Mark curve');
  await markPixels(page, [frontRight, rearRight, rearLeft]);
  await captureScreen(page, 'survey-trace', 'or finish');
  await tapButton(page, 'Back');
  await captureScreen(page, 'survey-discard', 'Discard the tracing?');
  await tapButton(page, 'Cancel');
  await tapButton(page, 'Finish');
  await captureScreen(page, 'lot-over-survey', 'Entered from a survey');
  await openList(page);
  await tapButton(page, /^North/);
  await captureScreen(page, 'lot-north', 'Which way is north?');
});

test('matching a PDF to a lot', async ({ page }) => {
  const plat = createPlat(PIE_CALLS);
  const job = createGridJob({ plan: setPlatLot(EMPTY_PLAN, solvePlat(plat).sides, plat) });
  await openApp(page, `/jobs/${job.id}/lot`, [job]);
  await tapButton(page, 'Survey');
  await choosePlat(page, 'PDF');
  await page.getByTestId('survey').locator('img[src]').waitFor();
  await captureScreen(page, 'survey-match-lot', 'Tap the rear right corner');
  await markPixels(page, [PIE_PICTURE.rearRight, PIE_PICTURE.rearLeft, PIE_PICTURE.frontLeft]);
  await tapButton(page, 'Survey');
  await page.getByTestId('survey').locator('img[src]').waitFor();
  await captureScreen(page, 'survey-sheet', 'It matches');
  await tapButton(page, 'Trace a structure');
  await captureScreen(page, 'survey-structures', 'Driveway');
});

test('a survey that is not matched', async ({ page }) => {
  const surveyPage = { kind: 'photo', fileName: 'survey.jpg', width: 600, height: 800 } as const;
  const survey = { ...createUnmatchedSurvey(surveyPage), checkErrorFt: null };
  const job = createGridJob({ plan: { ...EMPTY_PLAN, site: createSite({ survey }) } });
  await openApp(page, `/jobs/${job.id}/lot`, [job]);
  await captureScreen(page, 'lot-survey-unmatched', 'isn’t matched');
});

import { test } from '@playwright/test';

import { openApp, tapButton } from '@/test/e2e/support/app';
import { createPhoto } from '@/test/e2e/support/photos';
import { createCoveredJob, createGridJob } from '@/test/fixtures/jobs';
import { createEncryptedSurvey, createSurvey } from '@/test/fixtures/packetFiles';
import { selectSections, setPacketInputs } from '@/test/fixtures/packetJobs';
import { savePdf } from '@/test/fixtures/permitForms';
import { createPermitJob } from '@/test/fixtures/permitJobs';
import { createBackYardPlan } from '@/test/fixtures/plans';

import { captureScreen } from './captureScreen';

async function chooseFile(page, buttonName: string, name: string, bytes: Uint8Array) {
  const chooser = page.waitForEvent('filechooser');
  await tapButton(page, buttonName);
  const mimeType = name.endsWith('.pdf') ? 'application/pdf' : 'image/jpeg';
  await (await chooser).setFiles({ name, mimeType, buffer: Buffer.from(bytes) });
}

test('a complete packet', async ({ page }) => {
  const job = createPermitJob({ isLetterConfirmed: true });
  await openApp(page, `/jobs/${job.id}/packet`, [job]);
  await captureScreen(page, 'packet-complete', 'before you file');
  await page.getByText('Show prices').scrollIntoViewIfNeeded();
  await captureScreen(page, 'packet-details', 'Show prices');
  await page.getByRole('tab', { name: 'Neighbors' }).tap();
  await captureScreen(page, 'packet-neighbors', 'Each letter is its own');
  await page.getByRole('tab', { name: 'For the city' }).tap();
  await captureScreen(page, 'packet-city', 'Plot plan');

  await tapButton(page, /^Edit Neighbor letter/);
  await captureScreen(page, 'letter', 'Who gets one');
  await tapButton(page, /^Edit 102 Sample St/);
  await captureScreen(page, 'letter-neighbor', 'Edit neighbor');
  await tapButton(page, 'Close');
  await tapButton(page, /^Add a neighbor/);
  await tapButton(page, 'Save');
  await captureScreen(page, 'letter-neighbor-error', /^Enter a/);
  await tapButton(page, 'Close');
  await tapButton(page, 'Back');

  await tapButton(page, 'Add photos');
  await captureScreen(page, 'photos-empty', 'No photos yet');
  await chooseFile(page, 'Library', 'yard.jpg', await createPhoto(page, 0));
  await page.getByLabel('Caption for photo 1').fill('The old fence along the back');
  await chooseFile(page, 'Camera', 'gate.jpg', await createPhoto(page, 1));
  await captureScreen(page, 'photos', '2 of 20 photos');
  await tapButton(page, 'Back');

  await tapButton(page, 'Attach a file');
  await captureScreen(page, 'attachments-empty', 'No attachments yet');
  await chooseFile(
    page,
    'Attach a PDF',
    'Boundary survey.pdf',
    await savePdf(await createSurvey(2)),
  );
  await page.getByText('Boundary survey.pdf').waitFor();
  await chooseFile(
    page,
    'Attach a PDF',
    'Deed.pdf',
    await savePdf(await createEncryptedSurvey('secret')),
  );
  await captureScreen(page, 'attachments-refused', 'protected by a password');
  await tapButton(page, 'Back');

  await tapButton(page, /before you file/);
  await page.getByRole('checkbox', { name: /^Check off/ }).tap();
  await page.getByRole('button', { name: /^Undo/ }).waitFor({ state: 'hidden' });
  await captureScreen(page, 'packet-ready', 'nothing missing');

  await tapButton(page, /^Separate files/);
  await captureScreen(page, 'separate-files', 'Your original');
  await tapButton(page, 'Back');

  await tapButton(page, 'Build PDF');
  await page.getByAltText('Page 1', { exact: true }).waitFor();
  await captureScreen(page, 'preview', 'Print single-sided');
  await tapButton(page, 'Share');
  await captureScreen(page, 'preview-next-steps', 'What’s next');
});

test('a packet with problems', async ({ page }) => {
  const job = setPacketInputs(createCoveredJob({ plan: createBackYardPlan({ heightFt: 8 }) }), {
    editedLetter: {
      text: 'We are putting up a 6 ft fence this spring.',
      hasUncheckedFigures: true,
    },
    photos: [{ id: 'lost', fileName: 'lost.jpg', caption: 'Back corner' }],
    attachments: [
      { id: 'deed', fileName: 'deed.pdf', name: 'Deed.pdf', pageCount: 1, sizeBytes: 1000 },
    ],
  });
  await openApp(page, `/jobs/${job.id}/packet`, [job]);
  await tapButton(page, /before you file/);
  await captureScreen(page, 'packet', 'rule fails');
  await tapButton(page, /^Check the figures/);
  await captureScreen(page, 'letter-unchecked', 'Each letter now adds');
  await page.getByRole('textbox', { name: 'Message' }).fill('A long letter. '.repeat(700));
  await tapButton(page, 'Back');
  await captureScreen(page, 'letter-too-long', 'Leave without');
  await tapButton(page, 'Leave');

  const printRequest = new Promise<{ abort(): Promise<void> }>((resolve) =>
    page.route('**/print', resolve, { times: 1 }),
  );
  await tapButton(page, 'Build PDF');
  const route = await printRequest;
  await captureScreen(page, 'preview-building', 'Building your PDF');
  await route.abort();
  await captureScreen(page, 'preview-failed', 'Couldn’t build the PDF');
  await tapButton(page, 'Try again');
  await page.getByAltText('Page 1', { exact: true }).waitFor();
  await captureScreen(page, 'preview-missing-photo', 'Left out of this PDF');
  await tapButton(page, 'Photo 1 is missing from this device');
  await captureScreen(page, 'photos-missing', 'The PDF leaves it out');
  await page.goto(`/jobs/${job.id}/attachments`);
  await captureScreen(page, 'attachments-missing', 'Missing from this device');
});

test('a grid job with every section off', async ({ page }) => {
  const job = selectSections(createGridJob(), []);
  await openApp(page, `/jobs/${job.id}/packet`, [job]);
  await captureScreen(page, 'packet-no-sections', 'The packet has no pages');
  await page.goto(`/jobs/${job.id}/files`);
  await captureScreen(page, 'separate-files-empty', 'No files yet');
});

test('a PDF that the viewer cannot show', async ({ page }) => {
  const job = createGridJob();
  await page.route('**/rasterize', (route) => route.abort());
  await openApp(page, `/jobs/${job.id}/preview`, [job]);
  await captureScreen(page, 'preview-not-shown', 'Couldn’t show the pages');
});

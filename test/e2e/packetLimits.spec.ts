import { expect, test } from '@playwright/test';

import { createMemoryFiles } from '@/dev/memoryFiles';
import { createCity, createGridJob } from '@/test/fixtures/jobs';
import { attachPdf, createImageDocument } from '@/test/fixtures/packetFiles';
import { createSerpentinePlan } from '@/test/fixtures/plans';

import { buildPacketPdf, readPageTexts } from './support/packet';
import { addPhotos } from './support/photos';

test('a packet builds with 500 posts, 20 photos and a 50-page, 20 MB attachment', async ({
  browser,
  page,
}) => {
  const files = createMemoryFiles();
  const planJob = createGridJob({ plan: createSerpentinePlan(500), city: createCity() });
  const photoJob = await addPhotos(page, planJob, files, Array(20).fill('Back corner'));
  const job = await attachPdf(photoJob, files, await createImageDocument(50, 399_000));

  const pageTexts = await readPageTexts(await buildPacketPdf(browser, job, files));

  const lastPhotoPageIndex = pageTexts.findLastIndex((text) => text.includes('Back corner'));
  expect(pageTexts[0]).toMatch(/19,960\.0\sft/);
  expect(pageTexts.join(' ').match(/Back corner/g)).toHaveLength(20);
  expect(pageTexts.slice(lastPhotoPageIndex + 1)).toHaveLength(50);
});

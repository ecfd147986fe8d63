import { mkdir, writeFile } from 'node:fs/promises';

import { test } from '@playwright/test';

import { buildPacketPdf } from '@/test/e2e/support/packet';
import { getCity } from '@/test/fixtures/cities';
import { EXAMPLE_SITES } from '@/test/fixtures/exampleSites';
import { createCoveredJob, createGridJob } from '@/test/fixtures/jobs';
import {
  createCornerLotJob,
  createFiveAcreJob,
  createManySegmentJob,
  createMixedYardJob,
} from '@/test/fixtures/packetJobs';
import { createPermitJob } from '@/test/fixtures/permitJobs';
import { createBackYardPlan } from '@/test/fixtures/plans';

const OUTPUT_DIRECTORY = '.artifacts/packets';

const JOBS = {
  'grosse-pointe': createPermitJob(),
  'raleigh-corner-lot': createCornerLotJob(),
  'mixed-yard': createMixedYardJob(),
  'five-acres': createFiveAcreJob(),
  '60-segments': createManySegmentJob(),
  'cleveland-answers': createCoveredJob({
    city: getCity('cleveland-oh'),
    plan: createBackYardPlan({ site: EXAMPLE_SITES.corner }),
    answers: { 'cleveland-oh:rear_house': false },
    limits: { 'cleveland-oh:fee:any': 45 },
  }),
  grid: createGridJob(),
};

test('for-the-city', async ({ browser }) => {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  const bytes = await buildPacketPdf(browser, createPermitJob(), undefined, { kind: 'city' });
  await writeFile(`${OUTPUT_DIRECTORY}/for-the-city.pdf`, bytes);
});

for (const [name, job] of Object.entries(JOBS)) {
  test(name, async ({ browser }) => {
    await mkdir(OUTPUT_DIRECTORY, { recursive: true });
    await writeFile(`${OUTPUT_DIRECTORY}/${name}.pdf`, await buildPacketPdf(browser, job));
  });
}

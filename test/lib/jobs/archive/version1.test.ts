// archiveVersion1.cornerpost.zip is what `createBackupBytes` wrote in the first release of the format.
// Never replace the file: when one of these tests fails, extend the reader or a migration.
import { readFileSync } from 'node:fs';

import { COMPANY_LOGO, SAVED_CONTRACTOR } from '@/lib/jobs/company';
import { PRICES } from '@/lib/jobs/prices';
import { getJob } from '@/lib/jobs/store';
import { getPlan } from '@/lib/model/job';
import { computeTotals } from '@/lib/plan/layout';
import { getPreference } from '@/lib/storage/preferences';
import { createSeededBytes } from '@/test/fixtures/archives';

import { createDevice, importBytes } from './support';

let device;
beforeAll(async () => {
  device = await createDevice();
  await importBytes(
    device,
    Uint8Array.from(readFileSync('test/fixtures/archiveVersion1.cornerpost.zip')),
  );
});

test('its job opens with the same fence and quote', () => {
  const job = getJob('released');

  expect(job.name).toBe('Back yard');
  expect(computeTotals(getPlan(job)).lengthFt).toBe(212);
  expect(job.documents.quote.options[0].lines[0].amountCents).toBe(420_000);
});

test('its files come back exactly', () => {
  expect(Object.fromEntries(device.bytesByPath)).toEqual({
    'jobs/released/photo-0.jpg': createSeededBytes(0, 100),
    'jobs/released/photo-1.jpg': createSeededBytes(1, 100),
    'company/logo-a.jpg': createSeededBytes(2, 100),
  });
});

test('its settings are restored', () => {
  expect(getPreference(PRICES)).toEqual({ post: 1873, labor: 2241 });
  expect(getPreference(SAVED_CONTRACTOR).name).toBe('Sample Fence Co.');
  expect(getPreference(COMPANY_LOGO)).toEqual({ fileName: 'logo-a.jpg' });
});

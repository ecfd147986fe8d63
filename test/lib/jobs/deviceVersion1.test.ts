// deviceVersion1.json is the storage and the files of version 1.0.0 after a script used every
// feature through its screens, with built packets cut to a stub. `shown` is what that version
// computed for each job. Never edit the file: when one of these tests fails, extend a migration.
import { createMemoryFiles } from '@/dev/memoryFiles';
import { CACHED_COVERAGE } from '@/lib/api/coverageCache';
import { getRememberedFormPreference } from '@/lib/formFill/rememberedForm';
import { SAVED_CONTRACTOR } from '@/lib/jobs/company';
import { deleteUnusedFiles } from '@/lib/jobs/files';
import { applyRememberedForm, confirmCityFormPages } from '@/lib/jobs/forms';
import { PRICES } from '@/lib/jobs/prices';
import { getJob, saveJob, useJobStore } from '@/lib/jobs/store';
import { priceTakeoff } from '@/lib/materials/pricing';
import { calculateTakeoff, type TakeoffLine } from '@/lib/materials/takeoff';
import { getJobTitle, getPlan } from '@/lib/model/job';
import { migrateJob } from '@/lib/model/migrateJob';
import { listRecipients } from '@/lib/packet/letter/recipients';
import { resolveContent } from '@/lib/permit/values';
import { computeTotals } from '@/lib/plan/layout';
import { listNewSegments } from '@/lib/plan/segments';
import { evaluateRules } from '@/lib/rules/evaluateRules';
import { getPreference, updatePreference } from '@/lib/storage/preferences';
import { flushWrites } from '@/lib/storage/writeQueue';
import { splitAddress } from '@/lib/text/postalAddress';
import { groupValues } from '@/lib/utils/groupValues';
import { sumNumbers } from '@/lib/utils/numbers';
import device from '@/test/fixtures/deviceVersion1.json';
import { createCoveredJob } from '@/test/fixtures/jobs';

import { buildPacketText, reloadStore, storage } from './support';

const files = createMemoryFiles({
  bytesByPath: new Map(
    Object.entries(device.files).map(([path, text]) => [
      path,
      Uint8Array.from(Buffer.from(text, 'base64')),
    ]),
  ),
});
/** Version 1.0.0 did not round spans, so two cut pieces were under 0.02 ft too long to share a panel. */
const CORRECTED_QUANTITIES = { 'Panels, 6 ft high × 8 ft': 23, 'Panels, 6 ft high × 6 ft': 34 };

const getShownJob = (name) => getJob(device.shown[name].jobId);
const getRecord = (name) => device.storage[`job:${device.shown[name].jobId}`];

function getReviewedJob(name) {
  confirmCityFormPages(getShownJob(name).id);
  return getShownJob(name);
}

beforeAll(async () => {
  await storage.multiSet(
    Object.entries(device.storage).map(([key, value]) => [key, JSON.stringify(value)]),
  );
  await reloadStore();
  await deleteUnusedFiles(files);
});

test('every job opens', () => {
  expect(useJobStore.getState().unreadableJobs).toEqual([]);
  expect(useJobStore.getState().jobsById.size).toBe(Object.keys(device.shown).length);
});

test('only the built packets are deleted at the first start', () => {
  const paths = Object.keys(device.files);

  expect(paths.filter((path) => !files.hasFile(path))).toEqual(
    paths.filter((path) => path.includes('/packet/')),
  );
});

describe.each(Object.entries(device.shown))('%s', (name, shown) => {
  const getTakeoff = () => calculateTakeoff(getShownJob(name));
  // Version 1.0.0 had a line for each fence height of one product.
  const listQuantities = (lines) =>
    groupValues<TakeoffLine>(lines, (line) => line.name)
      .map((group) => {
        const sumField = (field) => sumNumbers(group.map((line) => line[field]));
        return `${group[0].name}: ${sumField('quantity')} for ${sumField('computedQuantity')}`;
      })
      .sort();

  test('the fence has its length, heights and gates', () => {
    const plan = getPlan(getShownJob(name));

    expect(computeTotals(plan)).toMatchObject({
      ...shown.totals,
      lengthFt: expect.closeTo(shown.totals.lengthFt, 1),
    });
    expect(listNewSegments(plan)).toMatchObject(shown.segments);
  });

  test('each line has its quantity and its override', () => {
    const expectedLines = shown.lines.map((line) => ({
      ...line,
      computedQuantity: CORRECTED_QUANTITIES[line.name] ?? line.computedQuantity,
    }));
    const overriddenLines = getTakeoff().lines.filter(({ override }) => override);

    expect(listQuantities(overriddenLines)).toEqual(listQuantities(expectedLines));
  });

  test('the saved prices give the same amounts', () => {
    const { costByLineId, laborCosts } = priceTakeoff(getTakeoff(), getPreference(PRICES));
    const amountsCents = [...Object.values(costByLineId), ...laborCosts].map(
      (cost) => cost!.amountCents,
    );

    expect(sumNumbers(amountsCents)).toBe(Math.round(shown.totalAmount * 100));
  });

  test('each entered limit applies', () => {
    const checks = evaluateRules(getShownJob(name)).filter(({ isUserLimit }) => isUserLimit);

    expect(checks.map(({ limitText }) => limitText).sort()).toEqual(
      shown.limits.map(({ limitText }) => limitText).sort(),
    );
  });

  test('the neighbors have their names', () => {
    expect(listRecipients(getShownJob(name))).toMatchObject(shown.recipients);
  });

  test('the city’s form has its values', () => {
    const job = getShownJob(name);

    expect(
      job.documents.cityForm?.entries.map(({ content }) => resolveContent(content, job)) ?? [],
    ).toEqual(shown.formValues);
  });

  test('once its form is reviewed, the packet builds with nothing left out', async () => {
    expect((await buildPacketText(getReviewedJob(name), files)).warnings).toEqual([]);
  });

  test('the job is the same after it is saved in the current format', async () => {
    const job = getShownJob(name);
    saveJob(job);
    await flushWrites();

    expect(migrateJob(JSON.parse(await storage.getItem(`job:${job.id}`)))).toEqual({
      status: 'current',
      job,
    });
  });
});

test('the packet has the typed texts', async () => {
  const { text } = await buildPacketText(getReviewedJob('everyFeature'), files);
  const expectedTexts = [
    'Sample Owner',
    'Sample Neighbor',
    'The dog stays inside',
    'The old fence',
    'Zone R-1',
    'Sample survey',
  ];

  expect(expectedTexts.filter((expected) => !text.includes(expected))).toEqual([]);
});

test('the people are kept', () => {
  const { applicantRole, owner, tenant, contractor } = getRecord('everyFeature').permit;

  expect(getShownJob('everyFeature').people).toMatchObject({
    applicantRole,
    owner: { ...owner, address: splitAddress(owner.address) },
    tenant,
    contractor: {
      ...contractor,
      address: { street: '9 Shop Rd', city: 'Sampleton', zip: '48230' },
    },
  });
});

test('the remembered contractor is kept', () => {
  expect(getPreference(SAVED_CONTRACTOR)).toMatchObject({
    ...device.storage['preference:lastContractor'],
    address: { street: '9 Shop Rd', state: 'MI' },
  });
});

test('the confirmed consent is kept', () => {
  expect(getShownJob('cornerLot').property.isLetterConfirmed).toBe(true);
});

test('the remembered form serves a new job in its city once it is confirmed to be blank', async () => {
  const job = createCoveredJob({ city: getShownJob('everyFeature').property.city });
  saveJob(job);
  await applyRememberedForm(job, files);
  expect(getJob(job.id).documents.cityForm).toBeNull();

  updatePreference(getRememberedFormPreference('gp-park-mi'), ({ form }) => ({
    form,
    isConfirmedBlank: true,
  }));
  await applyRememberedForm(job, files);

  expect((await buildPacketText(getJob(job.id), files)).text).toContain('SAMPLE FENCE PERMIT');
});

test('the remembered form loses the name of the picked file, which may be a client’s', () => {
  const { form } = getPreference(getRememberedFormPreference('gp-park-mi'));

  expect(form.displayName).toBe('Your saved form');
});

test.each(['6 ft privacy along the drive copy', "4' picket on Elm St copy"])(
  'the typed name "%s" is kept, although it ends like an address',
  (name) => {
    expect(migrateJob({ ...getRecord('cornerLot'), name }).job.name).toBe(name);
  },
);

test('the cached coverage is kept', () => {
  expect(getPreference(CACHED_COVERAGE)?.cities).toHaveLength(57);
});

test('a job that saved a newer server’s category, role and building kind opens', () => {
  const record = structuredClone(getRecord('cornerLot'));
  record.city.rules[0].category = 'gate_width';
  record.plan.site.lot.lotLines[0].role = 'railway';
  record.plan.site.structures[0].kind = 'barn';

  const { city, site } = migrateJob(record).job.property;

  expect([city.rules[0].category, site.lot.lotLines[0].role, site.structures[0].kind]).toEqual([
    'other',
    'unknown',
    'shed',
  ]);
});

describe('a duplicate that was given another address', () => {
  const migrateDuplicate = (changes) => migrateJob({ ...getRecord('duplicate'), ...changes }).job;

  test.each([
    ['100 Sample St copy', '7 Other Ave'],
    ['100 Sample St copy copy', '7 Other Ave'],
    ['Fence plan copy', '7 Other Ave'],
    ['6 ft cedar copy', '6 ft cedar copy'],
    ['100 Sample St', '100 Sample St'],
  ])('named "%s" has the title "%s"', (name, title) => {
    expect(getJobTitle(migrateDuplicate({ name, addressText: '7 Other Ave, Bowie, MD' }))).toBe(
      title,
    );
  });

  test('loses the previous lot’s neighbors and their consent', () => {
    const { plan, ruleInputs } = getRecord('cornerLot');

    const { property } = migrateDuplicate({ plan, ruleInputs });

    expect(property).toMatchObject({
      isLetterConfirmed: false,
      recipientEdits: [{ name: 'Sample Association' }],
    });
  });
});

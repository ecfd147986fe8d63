import { createMemoryFiles } from '@/dev/memoryFiles';
import { putEntry } from '@/lib/formFill/entryEdits';
import { applyLookup, applyLookupAtAnotherProperty } from '@/lib/jobs/applyLookup';
import { clearClient, createNewClientCopy, createOptionCopy } from '@/lib/jobs/copies';
import { addCityForm } from '@/lib/jobs/formImports';
import { applyRememberedForm, rememberForm, saveForm } from '@/lib/jobs/forms';
import { saveCopy } from '@/lib/jobs/lifecycle';
import { getJob, saveJob } from '@/lib/jobs/store';
import { createJob, getPlan, jobSchema } from '@/lib/model/job';
import { getJobFilePath, listJobFileNames } from '@/lib/model/jobFiles';
import { changeSegments } from '@/lib/plan/segmentEdits';
import { listSegments } from '@/lib/plan/segments';
import { flushWrites } from '@/lib/storage/writeQueue';
import { getCity } from '@/test/fixtures/cities';
import { changeJob, createCoveredJob } from '@/test/fixtures/jobs';
import { createFoundOutcome } from '@/test/fixtures/lookups';
import { createMarkedValue } from '@/test/fixtures/markedValue';
import { createFormPdf, createPickedForm, createTextEntry } from '@/test/fixtures/permitForms';
import { createBackYardPlan } from '@/test/fixtures/plans';

import { buildPacketText, clearStorage, storage } from './support';

const SEED = 13;
/** The only texts that may follow the user from one client to the next. */
const SHARED_PATH_PATTERN = /^(fence|people\.contractor)\./;

const { value, markers } = createMarkedValue(jobSchema, SEED);
const markedJob = { ...value, fence: createCoveredJob().fence };
const city = getCity('gp-park-mi');
const outcome = createFoundOutcome({ city });

function listLeakedPaths(text: string) {
  return [...markers].flatMap(([marker, path]) =>
    text.includes(marker) && !SHARED_PATH_PATTERN.test(path) ? path : [],
  );
}

beforeEach(clearStorage);

describe('with a marker in every text of a job', () => {
  test('another option has every marker of the client and the property, and none of the quote', () => {
    const copy = createOptionCopy(markedJob);

    expect(listLeakedPaths(JSON.stringify(copy))).toEqual(
      listLeakedPaths(JSON.stringify(markedJob)).filter(
        (path) => path !== 'id' && !path.startsWith('documents.quote.'),
      ),
    );
  });

  test('every file that the job names is among its listed files', () => {
    const fileNames = [...markers].flatMap(([marker, path]) =>
      /\.(fileName|directoryName)$/.test(path) ? marker : [],
    );

    expect(listJobFileNames(markedJob)).toEqual(expect.arrayContaining(fileNames));
  });

  test('a copy for a new client has none, and no file', async () => {
    const files = createMemoryFiles();
    for (const name of listJobFileNames(markedJob))
      await files.writeBytes(getJobFilePath(markedJob.id, name), Uint8Array.of(1));
    const copy = createNewClientCopy(markedJob);

    await saveCopy(markedJob.id, copy, files);

    expect(listLeakedPaths(JSON.stringify(getJob(copy.id)))).toEqual([]);
    expect(await files.listNames(`jobs/${copy.id}`)).toEqual([]);
  });

  test('that copy’s packet has the contractor and none of the others', async () => {
    const copy = createNewClientCopy(markedJob);
    const { job } = applyLookup(changeJob(copy, { excludedSectionIds: [] }), outcome);

    const { text } = await buildPacketText(job, createMemoryFiles());

    expect(text).toContain(markedJob.people.contractor.name);
    expect(listLeakedPaths(text)).toEqual([]);
  });

  test('a job that moves to another property and client has none', () => {
    const job = changeJob(markedJob, { id: 'moved', plan: createBackYardPlan() });

    expect(
      listLeakedPaths(JSON.stringify(applyLookupAtAnotherProperty(clearClient(job), outcome).job)),
    ).toEqual([]);
  });

  test('a later job in the city, its packet and the preferences have none', async () => {
    const files = createMemoryFiles();
    const job = createCoveredJob({
      city,
      people: markedJob.people,
      documents: { ...markedJob.documents, cityForm: null },
    });
    saveJob(job);
    const { name, phone } = job.people.owner;
    const bytes = await createFormPdf([{ name: 'Owner Name', value: name }, { name: 'Remarks' }]);
    await addCityForm(
      job,
      { cityId: city.id, document: { ...createPickedForm(bytes), name: `${name}.pdf` } },
      files,
    );
    saveForm(
      job.id,
      undefined,
      putEntry(getJob(job.id).documents.cityForm, createTextEntry(phone)),
    );
    await rememberForm(job.id, getJob(job.id).documents.cityForm, files);

    const laterJob = applyLookup({ ...createJob(), fence: markedJob.fence }, outcome).job;
    saveJob(laterJob);
    await applyRememberedForm(laterJob, files);
    await flushWrites();

    const { text } = await buildPacketText(getJob(laterJob.id), files);
    const otherKeys = (await storage.getAllKeys()).filter((key) => key !== `job:${job.id}`);
    expect(getJob(laterJob.id).documents.cityForm).not.toBeNull();
    expect(listLeakedPaths(text + JSON.stringify(await storage.multiGet(otherKeys)))).toEqual([]);
  });
});

describe('the fence of a new client', () => {
  const copyPlan = (segmentId, changes) =>
    getPlan(
      createNewClientCopy(
        createCoveredJob({ plan: changeSegments(createBackYardPlan(), [segmentId], changes) }),
      ),
    );

  test('has only the new segments and their gates', () => {
    const plan = copyPlan('a0', { constructionStatus: 'existing' });

    expect(listSegments(plan).map(({ id }) => id)).toEqual(['a1', 'a2', 'a3', 'a4']);
    expect(plan.gates).toEqual([]);
  });

  test('is level', () => {
    expect(listSegments(copyPlan('a1', { elevationChangeFt: 3 }))[1].elevationChangeFt).toBe(0);
  });

  test('has no changed quantity', () => {
    expect(
      createNewClientCopy({
        ...markedJob,
        fence: { ...markedJob.fence, takeoffInputs: value.fence.takeoffInputs },
      }).fence.takeoffInputs.overrides,
    ).toEqual({});
  });
});

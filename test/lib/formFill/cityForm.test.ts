import { PDFDocument } from '@cantoo/pdf-lib';
import AsyncStorage from '@react-native-async-storage/async-storage';

import { createMemoryFiles } from '@/dev/memoryFiles';
import { buildCityFormPdf } from '@/lib/formFill/buildCityFormPdf';
import { getRememberedForm } from '@/lib/formFill/rememberedForm';
import { addCityForm, applyRememberedForm, removeCityForm, saveEntry } from '@/lib/jobs/cityForms';
import { createOptionCopy } from '@/lib/jobs/copies';
import { deleteJob, saveCopy } from '@/lib/jobs/lifecycle';
import { getJob, saveJob, useJobStore } from '@/lib/jobs/store';
import type { EntryContent } from '@/lib/model/cityForm';
import { getPlan, type Job } from '@/lib/model/job';
import { loadPreferences } from '@/lib/storage/preferences';
import { flushWrites } from '@/lib/storage/writeQueue';
import { diskFonts } from '@/test/fakes/fonts';
import { getCity } from '@/test/fixtures/cities';
import { changeJob } from '@/test/fixtures/jobs';
import { createFormPdf, createPickedForm } from '@/test/fixtures/permitForms';
import { COMPLETE_PERMIT_INPUTS, createPermitJob } from '@/test/fixtures/permitJobs';
import { resetJobStore } from '@/test/fixtures/resetJobStore';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const CITY_ID = 'gp-park-mi';
let files = createMemoryFiles();

beforeEach(async () => {
  files = createMemoryFiles();
  resetJobStore();
  await flushWrites();
  await AsyncStorage.clear();
  await loadPreferences();
});

function saveOwnerJob(name: string) {
  const job = createPermitJob({ owner: { ...COMPLETE_PERMIT_INPUTS.owner, name } });
  saveJob(job);
  return job;
}

async function createJobWithForm(ownerName = 'Sample Nguyễn') {
  const job = saveOwnerJob(ownerName);
  const bytes = await createFormPdf([{ name: 'Owner Name' }, { name: 'Fence Height' }]);
  await addCityForm(job, { cityId: CITY_ID, document: createPickedForm(bytes) }, files);
  return getJob(job.id)!;
}

async function createNextJob() {
  const job = saveOwnerJob('Second Owner');
  await applyRememberedForm(job, files);
  return getJob(job.id)!;
}

function placeContent(job: Job, content: EntryContent) {
  saveEntry(job.id, {
    id: content.kind,
    pageIndex: 0,
    box: { x: 50, y: 300, width: 200, height: 13 },
    content,
  });
}

async function readFilledValues(job: Job) {
  const bytes = await buildCityFormPdf(job, { files, fonts: diskFonts });
  const contents = (await PDFDocument.load(bytes!)).getPage(0).extractContents();
  return contents.flatMap((item) => (item.kind === 'text' ? item.getText().trim() : []));
}

test('values follow the plan', async () => {
  const job = await createJobWithForm();
  expect(
    await readFilledValues(changeJob(job, { plan: { ...getPlan(job), heightFt: 4 } })),
  ).toEqual(['Sample Nguyễn', '4 ft']);
});

test('the next job gets the positions with its own values', async () => {
  placeContent(await createJobWithForm(), { kind: 'value', valueKey: 'fence_length' });
  expect(await readFilledValues(await createNextJob())).toEqual([
    'Second Owner',
    '6 ft',
    '212.0 ft',
  ]);
});

test('own text is remembered without its words, and a plain check mark not at all', async () => {
  const job = await createJobWithForm();
  placeContent(job, { kind: 'text', text: 'Gate code 1234' });
  placeContent(job, { kind: 'check' });
  expect(getRememberedForm(CITY_ID)?.entries.slice(2)).toMatchObject([
    { content: { kind: 'text', text: '' } },
  ]);
});

test('the next job keeps the application page when the remembered files are gone', async () => {
  await createJobWithForm();
  await files.deleteDirectory('city-forms');
  expect((await createNextJob()).documents.isCityFormSelected).toBe(false);
});

test('the remembered form outlives the job that added it', async () => {
  await deleteJob((await createJobWithForm()).id, { files, cache: createMemoryFiles() });
  expect(await readFilledValues(await createNextJob())).toContain('Second Owner');
});

test('a duplicate keeps its form when the original is deleted', async () => {
  const job = await createJobWithForm();
  await saveCopy(job.id, createOptionCopy(job), files);
  await deleteJob(job.id, { files, cache: createMemoryFiles() });
  expect(await readFilledValues([...useJobStore.getState().jobsById.values()][0])).toContain(
    'Sample Nguyễn',
  );
});

test('removing a form forgets it and leaves other jobs their copies', async () => {
  const job = await createJobWithForm();
  const nextJob = await createNextJob();
  removeCityForm(job, job.documents.cityForm!);
  expect(getRememberedForm(CITY_ID)).toBeNull();
  expect(await readFilledValues(nextJob)).toContain('Second Owner');
});

test('editing an older edition does not replace the remembered one', async () => {
  const olderJob = await createJobWithForm();
  const newerJob = await createJobWithForm();
  placeContent(olderJob, { kind: 'value', valueKey: 'fence_length' });
  expect(getRememberedForm(CITY_ID).entries).toEqual(newerJob.documents.cityForm.entries);
});

test('a job that moves to another city does not use the first city’s form', async () => {
  const job = changeJob(await createJobWithForm(), { city: getCity('gp-woods-mi') });
  expect(await buildCityFormPdf(job, { files, fonts: diskFonts })).toBeNull();
});

test('a character that the font lacks is refused by name', async () => {
  await expect(readFilledValues(await createJobWithForm('Sample 李'))).rejects.toThrow(
    '“李” can’t be printed',
  );
});

test('a missing file is refused with its cause', async () => {
  const job = await createJobWithForm();
  files = createMemoryFiles();
  await expect(readFilledValues(job)).rejects.toThrow('missing or damaged');
});

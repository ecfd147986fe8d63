import { arrayAsString, PDFDocument } from '@cantoo/pdf-lib';

import { createMemoryFiles } from '@/dev/memoryFiles';
import { putEntry, removeEntry } from '@/lib/formFill/entryEdits';
import { fillFormPdf } from '@/lib/formFill/fill/fillFormPdf';
import { listFormItems } from '@/lib/formFill/formChecklist';
import { getJobFormDirectory, writeFormFiles } from '@/lib/formFill/formFiles';
import { getRememberedForm } from '@/lib/formFill/rememberedForm';
import { addAttachment } from '@/lib/jobs/attachments';
import { createNewClientCopy, createOptionCopy } from '@/lib/jobs/copies';
import { addAttachmentForm, addCityForm, analyzeCityForm } from '@/lib/jobs/formImports';
import {
  applyRememberedForm,
  confirmCityFormPages,
  rememberForm,
  saveForm,
} from '@/lib/jobs/forms';
import { deleteJob, saveCopy } from '@/lib/jobs/lifecycle';
import { getJob, saveJob } from '@/lib/jobs/store';
import { getPlan, type Job } from '@/lib/model/job';
import { migrateJob } from '@/lib/model/migrateJob';
import { migrateCityForm } from '@/lib/model/migrations/format1Form';
import { renderAttachments } from '@/lib/packet/sections/attachments';
import { renderPermitForm } from '@/lib/packet/sections/permitForm';
import { exportAttachment, listSeparateFiles } from '@/lib/packet/separateFiles';
import { readStream } from '@/lib/pdf/pdfObjects';
import { getSelectedCityForm } from '@/lib/permit/formSelection';
import { diskFonts } from '@/test/fakes/fonts';
import { getCity } from '@/test/fixtures/cities';
import { changeJob } from '@/test/fixtures/jobs';
import jobVersion1 from '@/test/fixtures/jobVersion1.json';
import {
  addMarkup,
  createFormDocument,
  createFormPdf,
  createPickedForm,
  createTextEntry,
  savePdf,
} from '@/test/fixtures/permitForms';
import { COMPLETE_PERMIT_INPUTS, createPermitJob } from '@/test/fixtures/permitJobs';
import { buildPacketText, clearStorage } from '@/test/lib/jobs/support';

const CITY_ID = 'gp-park-mi';
const FIELDS = [{ name: 'Owner Name' }, { name: 'Fence Height' }];
let files = createMemoryFiles();

beforeEach(async () => {
  files = createMemoryFiles();
  await clearStorage();
});

function saveOwnerJob(name: string) {
  const job = createPermitJob({ owner: { ...COMPLETE_PERMIT_INPUTS.owner, name } });
  saveJob(job);
  return job;
}

const getForm = (job: Job) => getJob(job.id).documents.cityForm;
const editForm = (job: Job, edit) => saveForm(job.id, undefined, edit(getForm(job)));
const saveLayout = (job: Job) => rememberForm(job.id, getForm(job), files);

async function createJobWithForm(ownerName = 'Sample Nguyễn', bytes?: Uint8Array) {
  const job = saveOwnerJob(ownerName);
  const document = createPickedForm(bytes ?? (await createFormPdf(FIELDS)));
  await addCityForm(job, { cityId: CITY_ID, document }, files);
  return getJob(job.id)!;
}

async function createNextJob() {
  const job = saveOwnerJob('Second Owner');
  await applyRememberedForm(job, files);
  return getJob(job.id)!;
}

async function readTexts(document: PDFDocument) {
  const contents = (await PDFDocument.load(await savePdf(document))).getPage(0).extractContents();
  return contents
    .flatMap((item) => (item.kind === 'text' ? item.getText().trim() : []))
    .filter(Boolean);
}

async function readFilledValues(job: Job) {
  return readTexts(await fillFormPdf(job, job.documents.cityForm, { files, fonts: diskFonts }));
}

async function createOversizedForm() {
  const document = await createFormDocument(FIELDS);
  document.getPage(0).setSize(1224, 1584);
  return savePdf(document);
}

test('values follow the plan', async () => {
  const job = await createJobWithForm();
  expect(
    await readFilledValues(changeJob(job, { plan: { ...getPlan(job), heightFt: 4 } })),
  ).toEqual(['Sample Nguyễn', '4 ft']);
});

test('a picked form is not remembered until the user saves it', async () => {
  await createJobWithForm();
  expect((await createNextJob()).documents.cityForm).toBeNull();
});

test('the next job gets the saved layout with its own values', async () => {
  const job = await createJobWithForm();
  editForm(job, (form) =>
    putEntry(form, {
      ...createTextEntry(''),
      content: { kind: 'value', valueKey: 'fence_length' },
    }),
  );
  await saveLayout(job);
  expect(await readFilledValues(await createNextJob())).toEqual([
    'Second Owner',
    '6 ft',
    '212.0 ft',
  ]);
});

test('nothing of one job’s form or of its picked file reaches the next job’s PDF', async () => {
  const document = await createFormDocument([
    { name: 'Owner Name', value: 'Client value' },
    { name: 'Remarks', value: 'Client read-only' },
  ]);
  document.getForm().getField('Remarks').enableReadOnly();
  document.setAuthor('Client author');
  for (const subtype of ['Ink', 'FreeText', 'Stamp'])
    addMarkup(document, subtype, `Client ${subtype}`);
  const job = await createJobWithForm('Client owner', await savePdf(document));
  editForm(job, (form) =>
    putEntry({ ...form, fileAnswers: 'kept' }, createTextEntry('Client text')),
  );
  await saveLayout(job);
  const nextJob = await createNextJob();

  expect(await readFilledValues(getJob(job.id))).toHaveLength(6);
  expect(await readFilledValues(nextJob)).toEqual(['Second Owner']);
  const { context } = await fillFormPdf(nextJob, getForm(nextJob), { files, fonts: diskFonts });
  const objectTexts = context
    .enumerateIndirectObjects()
    .map(([, object]) => String(object) + arrayAsString(readStream(object, Infinity)));
  // A PDF string may be hexadecimal, in one or two bytes for each character.
  expect(objectTexts.join() + JSON.stringify(getRememberedForm(CITY_ID))).not.toMatch(
    /Client|436C69656E74|0043006C0069/i,
  );
});

test('an edit after saving stays with its job', async () => {
  const job = await createJobWithForm();
  await saveLayout(job);
  editForm(job, (form) => removeEntry(form, form.entries[0].id));
  expect(await readFilledValues(await createNextJob())).toEqual(['Second Owner', '6 ft']);
});

test('text typed over a value is saved as that value', async () => {
  const job = await createJobWithForm();
  editForm(job, (form) =>
    putEntry(form, { ...form.entries[1], content: { kind: 'text', text: '5' } }),
  );
  await saveLayout(job);
  expect(await readFilledValues(await createNextJob())).toEqual(['Second Owner', '6 ft']);
});

test('a job without the city’s saved form is offered it', async () => {
  await saveLayout(await createJobWithForm());
  expect(listFormItems(createPermitJob())).toMatchObject([
    { message: 'Use your saved form for Grosse Pointe Park' },
  ]);
});

test('the next job keeps the application page when the remembered files are gone', async () => {
  await saveLayout(await createJobWithForm());
  await files.deleteDirectory('city-forms');
  expect((await createNextJob()).documents.isCityFormSelected).toBe(false);
});

test('the remembered form outlives the job that added it', async () => {
  const job = await createJobWithForm();
  await saveLayout(job);
  await deleteJob(job.id, { files, cache: createMemoryFiles() });
  expect(await readFilledValues(await createNextJob())).toContain('Second Owner');
});

test('a duplicate keeps its form when the original is deleted', async () => {
  const job = await createJobWithForm();
  const copy = createOptionCopy(job);
  await saveCopy(job.id, copy, files);
  await deleteJob(job.id, { files, cache: createMemoryFiles() });
  expect(await readFilledValues(copy)).toContain('Sample Nguyễn');
});

test('a job that moves to another city does not use the first city’s form', async () => {
  expect(
    getSelectedCityForm(changeJob(await createJobWithForm(), { city: getCity('gp-woods-mi') })),
  ).toBeNull();
});

test('an oversized scan of the city’s form prints at Letter size', async () => {
  const job = await createJobWithForm('Sample Owner', await createOversizedForm());
  const [part] = await renderPermitForm({ job, files, fonts: diskFonts });
  expect((await part.loadDocument()).getPage(0).getSize()).toEqual({ width: 612, height: 792 });
});

describe('a filled-in attachment', () => {
  async function createFilledAttachment() {
    const services = { files, cache: createMemoryFiles(), fonts: diskFonts };
    const bytes = await createOversizedForm();
    const { id } = saveOwnerJob('Sample Owner');
    await addAttachment(getJob(id), createPickedForm(bytes), services);
    await addAttachmentForm(id, getJob(id).documents.attachments[0], files);
    return { job: getJob(id), services, bytes };
  }

  test('prints its values at its own page size', async () => {
    const { job, services } = await createFilledAttachment();
    const document = await renderAttachments({
      ...services,
      job,
      request: {},
      addWarning: jest.fn(),
    })[0].loadDocument();
    expect(document.getPage(0).getSize()).toEqual({ width: 1224, height: 1584 });
    expect(await readTexts(document)).toEqual(['Sample Owner', '6 ft']);
  });

  test('can be shared filled in, or as its original bytes', async () => {
    const { job, services, bytes } = await createFilledAttachment();
    const [filled, original] = listSeparateFiles(job).slice(-2);
    expect(filled.request.attachmentId).toBe(original.attachment.id);
    expect(
      await services.cache.readBytes(await exportAttachment(job, original.attachment, services)),
    ).toEqual(bytes);
  });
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

describe('a format 1 job whose form has a signature drawn into its page', () => {
  const SIGNATURE = 'Earlier client signature';

  async function createSignedJob() {
    const { job } = migrateJob(jobVersion1);
    const directory = getJobFormDirectory(job.id, job.documents.cityForm);
    const barePdf = await createFormPdf([{ label: SIGNATURE }]);
    const page = { width: 612, height: 792, blanks: [], textBounds: [] };
    await writeFormFiles(files, directory, { barePdf, pages: [page] });
    saveJob(job);
    return job;
  }

  async function buildFormText(job: Job) {
    const request = { kind: 'city', sectionId: 'permitForm' };
    return (await buildPacketText(getJob(job.id), files, { request })).text;
  }

  test('prints our application page until the form is reviewed', async () => {
    const text = await buildFormText(await createSignedJob());
    expect(text).toContain('Application for Fence Permit');
    expect(text).not.toContain(SIGNATURE);
  });

  test('prints the form once it is reviewed', async () => {
    const job = await createSignedJob();
    confirmCityFormPages(job.id);
    expect(await buildFormText(job)).toContain(SIGNATURE);
  });

  test('does not print it in another option either', async () => {
    const job = await createSignedJob();
    const copy = createOptionCopy(job);
    await saveCopy(job.id, copy, files);
    expect(await buildFormText(copy)).not.toContain(SIGNATURE);
  });

  test('gives no form to a new client', async () => {
    expect(createNewClientCopy(await createSignedJob()).documents.cityForm).toBeNull();
  });

  test('saves a form that needs no review, once it is confirmed to be blank', async () => {
    const job = await createSignedJob();
    await saveLayout(job);
    expect(getRememberedForm(getForm(job).cityId).form).not.toHaveProperty('needsReview');
  });
});

describe('a form imported in format 1, once analyzed', () => {
  async function createAnalyzedJob() {
    const box = { x: 112, y: 68, width: 100, height: 13 };
    const cityForm = migrateCityForm({
      cityId: CITY_ID,
      directoryName: 'form-1',
      displayName: 'Form.pdf',
      entries: [
        { id: 'a', pageIndex: 0, box, content: { kind: 'value', valueKey: 'fence_height' } },
      ],
    });
    const job = createPermitJob({ cityForm, isCityFormSelected: true });
    const directory = getJobFormDirectory(job.id, cityForm);
    const pdf = await createFormPdf([
      { label: 'Fence height', y: 80 },
      { label: 'ft.', x: 215, y: 80 },
      { label: `Zone ${'_'.repeat(30)}`, y: 120 },
    ]);
    const targets = [
      { box, isCheckbox: false, label: 'Fence height', suggestedValueKey: 'fence_height' },
    ];
    await files.writeBytes(`${directory}/blank.pdf`, pdf);
    await files.writeBytes(
      `${directory}/pages.json`,
      new TextEncoder().encode(JSON.stringify([{ width: 612, height: 792, targets }])),
    );
    saveJob(job);
    await analyzeCityForm(job.id, files);
    return getJob(job.id);
  }

  test('prints a unit once', async () => {
    expect((await readFilledValues(await createAnalyzedJob())).at(-1)).toBe('6');
  });

  test('lists its empty blanks', async () => {
    expect(listFormItems(await createAnalyzedJob())).toMatchObject([
      { message: '1 empty blank on the city’s form: Zone' },
    ]);
  });
});

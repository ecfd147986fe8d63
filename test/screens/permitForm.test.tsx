import { act, fireEvent, screen } from 'expo-router/testing-library';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createMemoryFiles } from '@/dev/memoryFiles';
import { getRememberedForm, getRememberedFormPreference } from '@/lib/formFill/rememberedForm';
import type { PickedDocument } from '@/lib/services/types';
import { setPreference } from '@/lib/storage/preferences';
import { createGridJob } from '@/test/fixtures/jobs';
import {
  createCityForm,
  createFormPdf,
  createPickedForm,
  createSampleForm,
} from '@/test/fixtures/permitForms';
import { COMPLETE_PERMIT_INPUTS, createPermitJob } from '@/test/fixtures/permitJobs';

import {
  enterText,
  expectCloseToDiscard,
  pressControl,
  readStoredJob,
  renderApp,
  restartApp,
} from './renderApp';

const PAGE_MARGIN = 8;
const PAGE_SCALE = 2;

let sampleForm: PickedDocument;
beforeAll(async () => {
  sampleForm = createPickedForm(await createSampleForm());
});

async function openPermitForm(document: PickedDocument | null, job = createPermitJob()) {
  const pickers = { pickPhotos: jest.fn(), pickPdf: async () => document };
  const url = `/jobs/${job.id}/permit-form`;
  return { job, services: await renderApp({ url, jobs: [job], services: { pickers } }) };
}

async function openEditor(job = createPermitJob(), document = sampleForm) {
  const result = await openPermitForm(document, job);
  await pressControl('Choose the PDF');
  // At this width the page fits at `PAGE_SCALE`.
  const layout = { width: 612 * PAGE_SCALE + 2 * PAGE_MARGIN, height: 2000 };
  fireEvent(await screen.findByTestId('form-viewport'), 'layout', { nativeEvent: { layout } });
  await screen.findByTestId('pdf-viewer');
  return result;
}

function tapPage(x: number, y: number) {
  return act(async () =>
    fireGestureHandler(
      getByGestureTestId('tap-form'),
      [State.BEGAN, State.ACTIVE, State.END].map((state) => ({
        state,
        x: x * PAGE_SCALE + PAGE_MARGIN,
        y: y * PAGE_SCALE + PAGE_MARGIN,
      })),
    ),
  );
}

async function readLastEntry(jobId: string) {
  return (await readStoredJob(jobId)).documents.cityForm?.entries.at(-1);
}

test('the city’s page opens in the browser', async () => {
  const { job, services } = await openPermitForm(null);
  await pressControl('Open the city’s page');
  expect(services.openUrl).toHaveBeenCalledWith(job.property.city?.cityForm?.pageUrl);
});

test('a damaged file is refused, and our page stays selected', async () => {
  await openPermitForm(createPickedForm(Uint8Array.of(1, 2, 3)));
  await pressControl('Choose the PDF');
  expect(await screen.findByText(/is damaged or isn’t a PDF/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Our application page' })).toBeChecked();
});

async function typeZone() {
  await tapPage(180, 245);
  await enterText('Answer', 'R-1');
}

test('own text goes into the tapped field when it is saved', async () => {
  const { job } = await openEditor();
  await typeZone();
  await pressControl('Save');
  expect(await readLastEntry(job.id)).toMatchObject({
    content: { text: 'R-1' },
    bounds: { minY: 236.5 },
  });
});

async function chooseParcelNumber() {
  await pressControl('Choose from this job');
  await pressControl(/^Parcel number/);
}

test.each([
  ['answer sheet after typing', () => tapPage(180, 245), () => enterText('Answer', 'R-1')],
  ['answer sheet after choosing a value', () => tapPage(180, 245), chooseParcelNumber],
  ['menu', () => pressControl('More'), undefined],
])('closing the %s changes nothing', async (_, openSheet, editDraft) => {
  await openEditor();
  await openSheet();
  await expectCloseToDiscard(editDraft);
});

test('an empty blank offers its suggestion, which stays linked when it is saved', async () => {
  const { job } = await openEditor();
  await pressControl('Next page');
  await pressControl('Next blank');
  await pressControl('Fill in');
  expect(screen.getByLabelText('Answer')).toHaveDisplayValue('6,400');
  await pressControl('Save');
  expect((await readLastEntry(job.id))?.content).toMatchObject({ valueKey: 'work_value' });
});

test('a check mark goes where the user taps outside any field', async () => {
  const { job } = await openEditor();
  await tapPage(300, 600);
  await pressControl('Choose from this job');
  await pressControl('Check', 'radio');
  await pressControl('Check mark, Checked');
  await pressControl('Save');
  expect((await readLastEntry(job.id))?.bounds).toEqual({
    minX: 293.5,
    minY: 593.5,
    maxX: 306.5,
    maxY: 606.5,
  });
});

test('Next steps through the blanks, past a third party’s and onto the next page', async () => {
  await openEditor();
  await pressControl('Next blank');
  expect(screen.getByLabelText(/^Selected: Job address/)).toBeOnTheScreen();
  for (let stepCount = 0; stepCount < 10; stepCount++) await pressControl('Next');
  expect(screen.getByLabelText('Selected: Estimated cost. Empty')).toBeOnTheScreen();
});

test('a value is moved without gestures', async () => {
  const { job } = await openEditor();
  await pressControl('Next blank');
  fireEvent(screen.getByLabelText(/^Selected/), 'accessibilityAction', {
    nativeEvent: { actionName: 'Move down' },
  });
  expect((await readLastEntry(job.id))?.bounds.minY).toBe(92.5 + 6);
});

test('suggestions stay available after a manual entry, and each edit can be undone', async () => {
  const { job } = await openEditor();
  const { documents } = await readStoredJob(job.id);
  await typeZone();
  await pressControl('Save');
  await pressControl('Deselect');
  await pressControl('Fill in 1 blank for me');
  expect(await readLastEntry(job.id)).toMatchObject({
    pageIndex: 1,
    content: { printedUnit: '$' },
  });

  await pressControl('Undo');
  await pressControl('Undo');
  expect((await readStoredJob(job.id)).documents).toEqual(documents);
});

test('a file with answers offers this job’s', async () => {
  const bytes = await createFormPdf([{ name: 'Owner Name', value: 'First Client' }]);
  await openEditor(createPermitJob(), createPickedForm(bytes));
  expect(screen.getByText('First Client')).toBeOnTheScreen();
  await pressControl('Use this job’s');
  expect(screen.queryByText('First Client')).toBeNull();
  expect(screen.getByText('Sample Nguyễn')).toBeOnTheScreen();
});

test('a name that the font cannot print is explained', async () => {
  await openEditor(createPermitJob({ owner: { ...COMPLETE_PERMIT_INPUTS.owner, name: '李' } }));
  await pressControl('“Owner” won’t print well');
  expect(screen.getByLabelText(/^Selected: Owner. “李” can’t be printed/)).toBeOnTheScreen();
});

test('a form confirmed to be blank opens in the next job, whose packet keeps our page', async () => {
  const { services } = await openEditor();
  await pressControl('Done');
  await pressControl('Save for my next jobs');
  await pressControl('It’s blank');
  await screen.findByText('Saved for your next jobs');

  const job = createPermitJob({ owner: { ...COMPLETE_PERMIT_INPUTS.owner, name: 'Second Owner' } });
  await restartApp({ url: `/jobs/${job.id}/permit-form`, jobs: [job], services });
  await pressControl('Fill in');
  expect(await screen.findByLabelText('Owner, Second Owner')).toBeOnTheScreen();
  expect((await readStoredJob(job.id)).documents.isCityFormSelected).toBe(false);
});

test('a form that was remembered without asking is shown first, and can be deleted', async () => {
  const { services } = await openPermitForm(null);
  await services.files.writeBytes('city-forms/form/blank.pdf', Uint8Array.of(1));
  const remembered = { form: createCityForm(), isConfirmedBlank: false };
  await act(async () => setPreference(getRememberedFormPreference('gp-park-mi'), remembered));
  await pressControl('The city’s own form', 'radio');
  await pressControl('It has writing');
  expect(getRememberedForm('gp-park-mi')).toBeNull();
});

test('an attachment is filled in outside any covered city', async () => {
  const job = createGridJob({ people: createPermitJob().people });
  const pickers = { pickPhotos: jest.fn(), pickPdf: async () => sampleForm };
  await renderApp({ url: `/jobs/${job.id}/attachments`, jobs: [job], services: { pickers } });
  await pressControl('Attach a PDF');
  fireEvent.press(await screen.findByLabelText('Fill in “Fence Permit.pdf”'));
  expect(await screen.findByLabelText('Owner, Sample Nguyễn')).toBeOnTheScreen();
});

test('a form whose files are gone says so', async () => {
  const job = createPermitJob({ cityForm: createCityForm() });
  await renderApp({ url: `/jobs/${job.id}/form`, jobs: [job] });
  expect(await screen.findByText(/Its file is missing or damaged/)).toBeOnTheScreen();
});

describe('a form that may come from another client’s job', () => {
  async function openScreen(screenName: string) {
    const cityForm = createCityForm({ needsReview: true });
    const job = createPermitJob({ cityForm, isCityFormSelected: true });
    const files = createMemoryFiles();
    await files.writeBytes(`jobs/${job.id}/form/blank.pdf`, await sampleForm.readBytes());
    await renderApp({ url: `/jobs/${job.id}/${screenName}`, jobs: [job], services: { files } });
    return job;
  }

  test('is shown before the packet is built, and can be removed', async () => {
    const job = await openScreen('preview');
    expect(screen.getByTestId('pdf-viewer')).toBeOnTheScreen();
    await pressControl('Remove form');
    expect((await readStoredJob(job.id)).documents.cityForm).toBeNull();
  });

  test('is shown before the separate files, and can be kept', async () => {
    const job = await openScreen('files');
    await pressControl('Use form');
    expect(screen.getByLabelText('Share Permit form')).toBeOnTheScreen();
    expect((await readStoredJob(job.id)).documents.cityForm?.needsReview).toBe(false);
  });
});

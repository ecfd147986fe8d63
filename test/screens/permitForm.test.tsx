import { act, fireEvent, screen } from 'expo-router/testing-library';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import type { PickedDocument } from '@/lib/services/types';
import { createFormPdf, createPickedForm, createSampleForm } from '@/test/fixtures/permitForms';
import { COMPLETE_PERMIT_INPUTS, createPermitJob } from '@/test/fixtures/permitJobs';

import { enterText, pressControl, readStoredJob, renderApp, restartApp } from './renderApp';

const PAGE_MARGIN = 8;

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
  // At this width one screen point is one page point.
  const layout = { width: 612 + 2 * PAGE_MARGIN, height: 900 };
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
        x: x + PAGE_MARGIN,
        y: y + PAGE_MARGIN,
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
  expect(screen.getByRole('radio', { name: 'Use our application page' })).toBeChecked();
});

test('own text goes into the tapped field as it is typed', async () => {
  const { job } = await openEditor();
  await tapPage(180, 245);
  await pressControl('Text', 'radio');
  await enterText('Your text', 'R-1');
  expect(await readLastEntry(job.id)).toMatchObject({
    content: { text: 'R-1' },
    box: { y: 236.5 },
  });
});

test('a check mark goes where the user taps outside any field', async () => {
  const { job } = await openEditor();
  await tapPage(300, 600);
  await pressControl('Check', 'radio');
  await pressControl('Check mark, Checked');
  expect((await readLastEntry(job.id))?.box).toEqual({ x: 293.5, y: 593.5, width: 13, height: 13 });
});

test('a blank on a later page is filled and moved without gestures', async () => {
  const { job } = await openEditor();
  await pressControl('Next page');
  await pressControl('Estimated cost');
  fireEvent.press(await screen.findByText('Suggested'));
  const placed = await readLastEntry(job.id);
  expect(placed).toMatchObject({ pageIndex: 1, content: { valueKey: 'work_amount' } });

  fireEvent(screen.getByLabelText(/^Selected/), 'accessibilityAction', {
    nativeEvent: { actionName: 'Move down' },
  });
  expect((await readLastEntry(job.id))?.box.y).toBe(placed!.box.y + 6);
});

test('the suggestions for a flat page are applied together', async () => {
  await openEditor();
  await pressControl('Next page');
  await pressControl('Fill in 1 blank for me');
  expect(screen.getByText('Value, without the $ sign · 6,400')).toBeOnTheScreen();
});

test('on a scan, a tap just after a value starts the next one', async () => {
  await openEditor(createPermitJob(), createPickedForm(await createFormPdf([])));
  await tapPage(100, 300);
  await pressControl('Site’s state, MI');
  await tapPage(150, 300);
  await pressControl('Site’s ZIP code, 48230');
  expect(screen.getAllByText('Placed by you')).toHaveLength(2);
});

test('removing a recognized value can be undone', async () => {
  await openEditor();
  await tapPage(200, 149);
  await pressControl('Remove');
  expect(screen.queryByText('Owner’s name · Sample Nguyễn')).toBeNull();
  await pressControl('Undo');
  expect(screen.getByText('Owner’s name · Sample Nguyễn')).toBeOnTheScreen();
});

test('a name that the font cannot print is explained', async () => {
  await openEditor(createPermitJob({ owner: { ...COMPLETE_PERMIT_INPUTS.owner, name: '李' } }));
  await pressControl(/Owner’s name won’t print well/);
  expect(screen.getByText(/“李” can’t be printed/)).toBeOnTheScreen();
});

test('switching back to our page keeps the city’s form', async () => {
  const { job } = await openEditor();
  await pressControl('Done');
  await pressControl('Use our application page', 'radio');
  expect((await readStoredJob(job.id)).documents).toMatchObject({
    isCityFormSelected: false,
    cityForm: { displayName: 'Fence Permit.pdf' },
  });
});

test('the next job in the city gets the form with its own values', async () => {
  const { services } = await openEditor();
  const job = createPermitJob({ owner: { ...COMPLETE_PERMIT_INPUTS.owner, name: 'Second Owner' } });
  await restartApp({ url: `/jobs/${job.id}/permit-form`, jobs: [job], services });
  await pressControl('Review and fill in');
  expect(await screen.findByText('Owner’s name · Second Owner')).toBeOnTheScreen();
});

test('a form whose files are gone says so', async () => {
  const { job } = await openEditor();
  await restartApp({ url: `/jobs/${job.id}/city-form` });
  expect(await screen.findByText(/Its file is missing or damaged/)).toBeOnTheScreen();
});

test.each([
  ['gp-shores-mi', 1],
  ['duluth-mn', 0],
])('the packet for %s has %i permit form toggles', async (cityId, expectedCount) => {
  const job = createPermitJob({}, cityId);
  await renderApp({ url: `/jobs/${job.id}/packet`, jobs: [job] });
  expect(screen.getByRole('switch', { name: 'Cover' })).toBeOnTheScreen();
  expect(screen.queryAllByRole('switch', { name: 'Permit form' })).toHaveLength(expectedCount);
});

import { screen } from 'expo-router/testing-library';

import { createCoveredJob, createGridJob } from '@/test/fixtures/jobs';
import { createSurvey } from '@/test/fixtures/packetFiles';
import { selectSections, setPacketInputs } from '@/test/fixtures/packetJobs';
import { createPickedForm, savePdf } from '@/test/fixtures/permitForms';

import {
  advanceTime,
  enterText,
  expectCloseToDiscard,
  pressControl,
  readStoredJob,
  renderApp,
  restartApp,
  toggleSwitch,
} from './renderApp';

async function openScreen(screenName: string, job = createCoveredJob()) {
  const services = await renderApp({ url: `/jobs/${job.id}/${screenName}`, jobs: [job] });
  return {
    pickers: jest.mocked(services.pickers),
    services,
    readDocuments: async () => (await readStoredJob(job.id)).documents,
    readProperty: async () => (await readStoredJob(job.id)).property,
    listFileNames: () => services.files.listNames(`jobs/${job.id}`),
  };
}

const createPickedPhotos = (count: number) => ({
  status: 'picked' as const,
  photos: Array(count).fill(new Uint8Array(1)),
  unreadableCount: 0,
});

async function attachFile(buttonName: string) {
  await pressControl(buttonName);
  await advanceTime(100);
}

describe('the letter', () => {
  test('saves 10,000 characters', async () => {
    const { readDocuments } = await openScreen('letter');
    await enterText('Message', 'a'.repeat(10_000));
    expect((await readDocuments()).editedLetter?.text).toHaveLength(10_000);
  });

  test('refuses 10,001 characters and keeps them in the field', async () => {
    const { readDocuments } = await openScreen('letter');
    await enterText('Message', 'a'.repeat(10_001));
    expect(screen.getByText('The limit is 10,000 characters. Remove 1 to save.')).toBeVisible();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('a'.repeat(10_001));
    expect((await readDocuments()).editedLetter).toBeNull();
  });

  test('asks before leaving with unsaved text', async () => {
    await openScreen('packet');
    await pressControl(/^Edit Neighbor letter/);
    await enterText('Message', 'a'.repeat(10_001));
    await pressControl('Back');
    expect(screen.getByText('Leave without your last changes?')).toBeVisible();
  });

  test('from format 1 asks once for its figures to be checked, and keeps its text', async () => {
    const editedLetter = { text: 'A 4 ft fence.', hasUncheckedFigures: true };
    const { readDocuments } = await openScreen('letter', createCoveredJob({ editedLetter }));
    await pressControl('I’ve checked it');
    expect((await readDocuments()).editedLetter).toEqual({
      ...editedLetter,
      hasUncheckedFigures: false,
    });
  });

  test('gets its wording back when starting over is undone', async () => {
    const editedLetter = { text: 'Hello.', hasUncheckedFigures: false };
    await openScreen('letter', createCoveredJob({ editedLetter }));
    await pressControl('Start over');
    await pressControl(/^Undo: /);
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Hello.');
  });

  test.each(['Edit 102 Sample St', 'Add a neighbor'])(
    'is unchanged when the sheet of “%s” is closed',
    async (label) => {
      await openScreen('letter');
      await pressControl(new RegExp(`^${label}`));
      await expectCloseToDiscard(() => enterText('Name', 'Sample Neighbor'));
    },
  );

  test('keeps a neighbor whose side is no longer fenced, on request', async () => {
    const edit = { id: 'lot:9 Example Ave', name: '', address: '9 Example Ave', isIncluded: true };
    await openScreen('letter', createCoveredJob({ recipientEdits: [edit] }));
    await toggleSwitch('9 Example Ave');
    expect(screen.getByRole('switch', { name: '9 Example Ave' })).toBeChecked();
  });

  test('adds a neighbor', async () => {
    const { readProperty } = await openScreen('letter', createGridJob());
    await pressControl(/^Add a neighbor/);
    await enterText('Address', ' 9 Example Ave ');
    await pressControl('Save');
    expect((await readProperty()).recipientEdits).toMatchObject([
      { address: '9 Example Ave', isIncluded: true },
    ]);
  });
});

describe('photos', () => {
  test('a photo is stored in the job’s directory with its caption', async () => {
    const { pickers, readDocuments, listFileNames } = await openScreen('photos');
    pickers.pickPhotos.mockResolvedValue(createPickedPhotos(1));
    await pressControl('Camera');
    await enterText('Caption for photo 1', 'Back corner');
    const [fileName] = await listFileNames();
    expect((await readDocuments()).photos).toMatchObject([{ fileName, caption: 'Back corner' }]);
  });

  test('a photo taken while Android destroyed the app reaches its job at the next launch', async () => {
    const job = createCoveredJob();
    const { pickers } = await openScreen('photos', job);
    pickers.pickPhotos.mockReturnValue(new Promise(() => {}));
    await pressControl('Camera');
    pickers.recoverPhotos.mockResolvedValue(createPickedPhotos(1));

    await restartApp({ services: { pickers } });

    expect(await screen.findByLabelText('Photo 1')).toBeVisible();
    expect((await readStoredJob(job.id)).documents.photos).toHaveLength(1);
  });

  test('a pick that ended is not recovered at the next launch', async () => {
    const { pickers } = await openScreen('photos');
    await pressControl('Camera');

    await restartApp({ services: { pickers } });

    expect(pickers.recoverPhotos).not.toHaveBeenCalled();
  });

  test('a removed photo comes back with Undo', async () => {
    const { pickers } = await openScreen('photos');
    pickers.pickPhotos.mockResolvedValue(createPickedPhotos(1));
    await pressControl('Library');
    await pressControl('Remove photo 1');
    expect(screen.getByText('No photos yet')).toBeVisible();
    await pressControl(/^Undo: /);
    expect(screen.getByLabelText('Photo 1')).toBeVisible();
  });

  test('a denied camera is explained, with a way to Settings', async () => {
    const { pickers, services } = await openScreen('photos');
    pickers.pickPhotos.mockResolvedValue({ status: 'denied', canAskAgain: false });
    await pressControl('Camera');
    expect(screen.getByText('Camera access is off')).toBeVisible();
    await pressControl('Open Settings', 'link');
    expect(services.openSettings).toHaveBeenCalled();
  });

  test('20 photos are accepted', async () => {
    const { pickers, listFileNames } = await openScreen('photos');
    pickers.pickPhotos.mockResolvedValue(createPickedPhotos(20));
    await pressControl('Library');
    expect(screen.queryByText('Couldn’t add every photo')).toBeNull();
    expect(await listFileNames()).toHaveLength(20);
  });

  test('the 21st photo is refused and the first 20 are kept', async () => {
    const { pickers, readDocuments } = await openScreen('photos');
    pickers.pickPhotos.mockResolvedValue(createPickedPhotos(21));
    await pressControl('Library');
    // The failure notice and the footer both name the limit.
    expect(screen.getAllByText(/^A job holds 20 photos/)).toHaveLength(2);
    expect((await readDocuments()).photos).toHaveLength(20);
  });

  test('a photo that cannot be written leaves no record', async () => {
    const { pickers, services, readDocuments } = await openScreen('photos');
    pickers.pickPhotos.mockResolvedValue(createPickedPhotos(1));
    jest.spyOn(services.files, 'writeBytes').mockRejectedValue(new Error('ENOSPC'));
    await pressControl('Camera');
    expect(screen.getByText(/out of space/)).toBeVisible();
    expect((await readDocuments()).photos).toEqual([]);
  });
});

describe('attachments', () => {
  test('the photo of a document is attached, and turns its section on', async () => {
    const { pickers, readDocuments } = await openScreen(
      'attachments',
      selectSections(createGridJob(), []),
    );
    // The start of a 1280 × 960 JPEG, which is all that pdf-lib parses.
    const jpeg = new Uint8Array(Buffer.from('ffd8ffc000110803c0050003', 'hex'));
    pickers.pickPhotos.mockResolvedValue({ ...createPickedPhotos(0), photos: [jpeg] });
    await attachFile('Camera');
    expect(await readDocuments()).toMatchObject({
      attachments: [{ pageCount: 1 }],
      excludedSectionIds: expect.not.arrayContaining(['attachments']),
    });
  });

  test('a PDF is stored with its name and page count', async () => {
    const document = createPickedForm(await savePdf(await createSurvey(2)));
    const { pickers, readDocuments, listFileNames } = await openScreen('attachments');
    pickers.pickPdf.mockResolvedValue(document);
    await attachFile('Attach a PDF');
    const [fileName] = await listFileNames();
    expect((await readDocuments()).attachments).toMatchObject([
      { fileName, name: document.name, pageCount: 2 },
    ]);
  });

  test.each([
    [10, 1000, /The limit is 10 files/],
    [2, 20_000_000, /to 40.1 MB. The limit is 40 MB in all/],
  ])('a PDF is refused after %d of %d bytes', async (count, sizeBytes, expectedMessage) => {
    const attachments = Array.from({ length: count }, (_, index) => ({
      id: `${index}`,
      fileName: `${index}.pdf`,
      name: 'Survey.pdf',
      pageCount: 1,
      sizeBytes,
    }));
    const job = setPacketInputs(createGridJob(), { attachments });
    const document = createPickedForm(await savePdf(await createSurvey()));
    const { pickers, listFileNames } = await openScreen('attachments', job);
    pickers.pickPdf.mockResolvedValue(document);
    await attachFile('Attach a PDF');
    expect(screen.getByText(expectedMessage)).toBeVisible();
    expect(await listFileNames()).toEqual([]);
  });

  test('a damaged PDF is refused with its cause', async () => {
    const { pickers, listFileNames } = await openScreen('attachments');
    pickers.pickPdf.mockResolvedValue(createPickedForm(new Uint8Array(9)));
    await attachFile('Attach a PDF');
    expect(screen.getByText(/is damaged/)).toBeVisible();
    expect(await listFileNames()).toEqual([]);
  });
});

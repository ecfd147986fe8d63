import { screen } from 'expo-router/testing-library';

import { createCoveredJob, createGridJob } from '@/test/fixtures/jobs';
import { createSurvey } from '@/test/fixtures/packetFiles';
import { setPacketInputs } from '@/test/fixtures/packetJobs';
import { createPickedForm, savePdf } from '@/test/fixtures/permitForms';

import { enterText, pressControl, readStoredJob, renderApp } from './renderApp';

async function openScreen(screenName: string, job = createCoveredJob()) {
  const services = await renderApp({ url: `/jobs/${job.id}/${screenName}`, jobs: [job] });
  return {
    pickers: jest.mocked(services.pickers),
    services,
    readPacket: async () => (await readStoredJob(job.id)).documents,
    readProperty: async () => (await readStoredJob(job.id)).property,
    listFileNames: () => services.files.listNames(`jobs/${job.id}`),
  };
}

const createPickedPhotos = (count: number) => ({
  status: 'picked' as const,
  photos: Array(count).fill(new Uint8Array(1)),
});

describe('the letter', () => {
  test('saves 10,000 characters', async () => {
    const { readPacket } = await openScreen('letter');
    await enterText('Letter text', 'a'.repeat(10_000));
    expect((await readPacket()).editedLetter?.text).toHaveLength(10_000);
  });

  test('refuses 10,001 characters and keeps them in the field', async () => {
    const { readPacket } = await openScreen('letter');
    await enterText('Letter text', 'a'.repeat(10_001));
    expect(screen.getByText('The limit is 10,000 characters. Remove 1 to save.')).toBeVisible();
    expect(screen.getByLabelText('Letter text')).toHaveDisplayValue('a'.repeat(10_001));
    expect((await readPacket()).editedLetter).toBeNull();
  });

  test('asks before leaving with unsaved text', async () => {
    await openScreen('packet');
    await pressControl(/^Edit Neighbor letter/);
    await enterText('Letter text', 'a'.repeat(10_001));
    await pressControl('Back');
    expect(screen.getByText('Leave without your last changes?')).toBeVisible();
  });

  test('updates a stale figure on request', async () => {
    const editedLetter = { text: 'A 4 ft fence.', quotedFigures: { height: '4 ft' } };
    await openScreen('letter', setPacketInputs(createCoveredJob(), { editedLetter }));
    await pressControl('Update it');
    expect(screen.getByLabelText('Letter text')).toHaveDisplayValue('A 6 ft fence.');
  });

  test('adds a neighbor', async () => {
    const { readProperty } = await openScreen('letter', createGridJob());
    await pressControl(/^Add a neighbor/);
    await enterText('Address', ' 9 Example Ave ');
    expect((await readProperty()).recipientEdits).toMatchObject([
      { address: '9 Example Ave', isIncluded: true },
    ]);
  });
});

describe('photos', () => {
  test('a photo is stored in the job’s directory with its caption', async () => {
    const { pickers, readPacket, listFileNames } = await openScreen('photos');
    pickers.pickPhotos.mockResolvedValue(createPickedPhotos(1));
    await pressControl('Camera');
    await enterText('Caption for photo 1', 'Back corner');
    const [fileName] = await listFileNames();
    expect((await readPacket()).photos).toMatchObject([{ fileName, caption: 'Back corner' }]);
  });

  test('removing a photo deletes its file', async () => {
    const { pickers, listFileNames } = await openScreen('photos');
    pickers.pickPhotos.mockResolvedValue(createPickedPhotos(1));
    await pressControl('Library');
    await pressControl('Remove photo 1');
    await pressControl('Remove');
    expect(await listFileNames()).toEqual([]);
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
    const { pickers, readPacket } = await openScreen('photos');
    pickers.pickPhotos.mockResolvedValue(createPickedPhotos(21));
    await pressControl('Library');
    // The failure notice and the footer both name the limit.
    expect(screen.getAllByText(/^A job holds 20 photos/)).toHaveLength(2);
    expect((await readPacket()).photos).toHaveLength(20);
  });

  test('a photo that cannot be written leaves no record', async () => {
    const { pickers, services, readPacket } = await openScreen('photos');
    pickers.pickPhotos.mockResolvedValue(createPickedPhotos(1));
    jest.spyOn(services.files, 'writeBytes').mockRejectedValue(new Error('ENOSPC'));
    await pressControl('Camera');
    expect(screen.getByText(/out of space/)).toBeVisible();
    expect((await readPacket()).photos).toEqual([]);
  });
});

describe('attachments', () => {
  test('a PDF is stored with its name and page count', async () => {
    const document = createPickedForm(await savePdf(await createSurvey(2)));
    const { pickers, readPacket, listFileNames } = await openScreen('attachments');
    pickers.pickPdf.mockResolvedValue(document);
    await pressControl('Attach a PDF');
    const [fileName] = await listFileNames();
    expect((await readPacket()).attachments).toMatchObject([
      { fileName, name: document.name, pageCount: 2 },
    ]);
  });

  test.each([
    [10, 1000, /The limit is 10 PDFs/],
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
    await pressControl('Attach a PDF');
    expect(screen.getByText(expectedMessage)).toBeVisible();
    expect(await listFileNames()).toEqual([]);
  });

  test('a damaged PDF is refused with its cause', async () => {
    const { pickers, listFileNames } = await openScreen('attachments');
    pickers.pickPdf.mockResolvedValue(createPickedForm(new Uint8Array(9)));
    await pressControl('Attach a PDF');
    expect(screen.getByText(/is damaged/)).toBeVisible();
    expect(await listFileNames()).toEqual([]);
  });
});

import { fireEvent, screen } from 'expo-router/testing-library';

import { getCity } from '@/test/fixtures/cities';
import { createCoveredJob, createGridJob } from '@/test/fixtures/jobs';
import { selectSections, setPacketInputs } from '@/test/fixtures/packetJobs';
import { createCityForm } from '@/test/fixtures/permitForms';
import { createPermitJob } from '@/test/fixtures/permitJobs';
import { createBackYardPlan } from '@/test/fixtures/plans';

import { advanceTime, expectCloseToDiscard, pressControl, renderApp } from './renderApp';

const openPacket = (job = createCoveredJob()) =>
  renderApp({ url: `/jobs/${job.id}/packet`, jobs: [job] });
const createFailingJob = () => createCoveredJob({ plan: createBackYardPlan({ heightFt: 8 }) });

async function buildPdf(buttonName = 'Build PDF') {
  await pressControl(buttonName);
  await advanceTime(100);
}

test('a Grosse Pointe job has a permit form toggle', async () => {
  await openPacket(createPermitJob());
  expect(screen.getByRole('switch', { name: 'Permit form' })).toBeChecked();
});

test('another covered city has no permit form toggle', async () => {
  await openPacket(createCoveredJob({ city: getCity('raleigh-nc') }));
  expect(screen.getByRole('switch', { name: 'Ordinance check' })).toBeChecked();
  expect(screen.queryByRole('switch', { name: 'Permit form' })).toBeNull();
});

test('a grid job prints no ordinance check, permit form or north arrow', async () => {
  const { printer } = await openPacket(createGridJob());
  await buildPdf();
  const [[markup]] = jest.mocked(printer.renderPdf).mock.calls;
  expect(markup.match(/Ordinance check|Application for|>N<|FENCE SCHEDULE/g)).toEqual([
    'FENCE SCHEDULE',
  ]);
});

test('a failed rule links to the rules', async () => {
  const job = createFailingJob();
  await openPacket(job);
  await pressControl(/before you file/);
  await pressControl('The side and rear height rule fails');
  expect(screen).toHavePathname(`/jobs/${job.id}/rules`);
});

test('with prices on, unpriced materials link to the materials list', async () => {
  const job = setPacketInputs(createGridJob(), { includesPrices: true });
  await openPacket(job);
  await pressControl(/before you file/);
  await pressControl(/prices are missing/);
  expect(screen).toHavePathname(`/jobs/${job.id}/materials`);
});

test('a plan with a failed rule still builds, and is shared under its address', async () => {
  const job = createFailingJob();
  const { sharing } = await openPacket(job);
  await buildPdf();
  await pressControl('Share');
  expect(sharing.sharePdf).toHaveBeenCalledWith(`jobs/${job.id}/100-Sample-St-fence-packet.pdf`);
});

test('turning off the last section explains why there is nothing to build', async () => {
  await openPacket(selectSections(createGridJob(), ['cover']));
  await pressControl('Cover', 'switch');
  expect(screen.getByText('The packet has no pages. Turn on a section.')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Build PDF' })).toBeDisabled();
});

test('a second build shows its progress, never the earlier PDF', async () => {
  const { printer } = await openPacket();
  await buildPdf();
  await pressControl('Back');
  jest.mocked(printer.renderPdf).mockReturnValue(new Promise(() => {}));
  await buildPdf();
  expect(screen.getByRole('progressbar', { name: 'Laying out the pages' })).toBeVisible();
  expect(screen.queryByTestId('pdf-viewer')).toBeNull();
});

test('a build goes to the cache, and not among the files that are backed up', async () => {
  const job = createGridJob();
  const { files, cache } = await openPacket(job);
  await buildPdf();
  expect(await cache.listNames(`jobs/${job.id}`)).toEqual(['Fence-packet.pdf']);
  expect(await files.listNames('jobs')).toEqual([]);
});

test('leaving during a build writes no file', async () => {
  const { cache, printer } = await openPacket();
  const renderPdf = jest.mocked(printer.renderPdf);
  renderPdf.mockImplementationOnce(
    (...args) => new Promise((resolve) => setTimeout(() => resolve(renderPdf(...args)), 5000)),
  );
  await buildPdf();
  await pressControl('Back');
  await advanceTime(6000);
  expect(await cache.listNames('jobs')).toEqual([]);
});

test('a failed build names its cause and can be tried again', async () => {
  const { cache } = await openPacket();
  jest.spyOn(cache, 'writeBytes').mockRejectedValueOnce(new Error('ENOSPC'));
  await buildPdf();
  expect(screen.getByText(/Free some space/)).toBeVisible();
  await buildPdf('Try again');
  expect(screen.getByTestId('pdf-viewer')).toBeVisible();
});

test('a missing photo file is named, and the rest of the packet is built', async () => {
  await openPacket(
    setPacketInputs(createGridJob(), {
      photos: [{ id: 'lost', fileName: 'lost.jpg', caption: '' }],
    }),
  );
  await buildPdf();
  expect(screen.getByText('Photo 1 is missing from this device')).toBeVisible();
  expect(screen.getByTestId('pdf-viewer')).toBeVisible();
});

test('the preview does not repeat a missing file among the open items', async () => {
  const photos = [{ id: 'lost', fileName: 'lost.jpg', caption: '' }];
  await openPacket(setPacketInputs(createGridJob(), { photos }));
  await buildPdf();
  await pressControl(/before you file/);
  expect(screen.getAllByText('Photo 1 is missing from this device')).toHaveLength(1);
});

test('a damaged photo is named', async () => {
  const job = setPacketInputs(createGridJob(), {
    photos: [{ id: 'yard', fileName: 'yard.jpg', caption: '' }],
  });
  const { files } = await openPacket(job);
  await files.writeBytes(`jobs/${job.id}/yard.jpg`, new Uint8Array(9));
  await buildPdf();
  expect(screen.getByText(/Photo 1 is damaged/)).toBeVisible();
});

test('a city form whose file is missing gives way to our application page', async () => {
  const cityForm = createCityForm();
  const { printer } = await openPacket(createPermitJob({ cityForm, isCityFormSelected: true }));
  await buildPdf();
  expect(screen.getByText(/our application page instead/)).toBeVisible();
  expect(jest.mocked(printer.renderPdf).mock.calls[0][0].includes('Application for')).toBe(true);
});

test('a failed print is explained, and the PDF stays', async () => {
  const { printer } = await openPacket();
  jest.mocked(printer.printFile).mockRejectedValue(new Error('No print service'));
  await buildPdf();
  await pressControl('Print');
  expect(screen.getByText('Couldn’t print')).toBeVisible();
  expect(screen.getByTestId('pdf-viewer')).toBeVisible();
});

test('a PDF that the viewer cannot show can still be shared', async () => {
  await openPacket();
  await buildPdf();
  fireEvent(screen.getByTestId('pdf-viewer'), 'error');
  expect(screen.getByText('Couldn’t show the pages')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Share' })).toBeEnabled();
});

test('the preview repeats what is open', async () => {
  const job = createFailingJob();
  await renderApp({ url: `/jobs/${job.id}/preview`, jobs: [job] });
  await advanceTime(100);
  await pressControl(/before you file/);
  expect(screen.getByText('The side and rear height rule fails')).toBeVisible();
});

test('sharing the city’s copy is followed by what to do next', async () => {
  const { sharing } = await openPacket(createPermitJob());
  await pressControl('For the city', 'tab');
  await buildPdf();
  await pressControl('Share');
  expect(sharing.sharePdf).toHaveBeenCalledWith(expect.stringContaining('permit-application'));
  expect(await screen.findByText('Have the permit form signed by the owner.')).toBeOnTheScreen();
});

test('closing the next steps changes nothing', async () => {
  const job = createGridJob();
  await renderApp({ url: `/jobs/${job.id}/preview`, jobs: [job] });
  await advanceTime(100);
  await pressControl('Share');
  await expectCloseToDiscard();
});

test('the chosen neighbor’s letter prints by itself', async () => {
  const { printer } = await openPacket();
  await pressControl('Neighbors', 'tab');
  await pressControl('104 Sample St', 'radio');
  await buildPdf();
  await pressControl('Print');
  expect(printer.printFile).toHaveBeenCalledWith(
    expect.stringContaining('letter-to-104-Sample-St'),
  );
});

test('a separate file is built and shared from its row', async () => {
  const { sharing } = await openPacket();
  await pressControl('For the city', 'tab');
  await pressControl(/^Separate files/);
  await buildPdf('Share Plot plan');
  expect(sharing.sharePdf).toHaveBeenCalledWith(expect.stringContaining('St-plot-plan.pdf'));
});

test('a checked-off item leaves the list, and Undo brings it back', async () => {
  await openPacket(createGridJob());
  await pressControl(/before you file/);
  await pressControl(/^Check off: Ask your city/, 'checkbox');
  expect(screen.queryByText(/^Ask your city/)).toBeNull();
  await pressControl(/^Undo: /);
  expect(screen.getByText(/^Ask your city/)).toBeVisible();
});

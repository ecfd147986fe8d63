import { createMemoryFiles } from '@/dev/memoryFiles';
import type { Job } from '@/lib/model/job';
import { listChecklistItems } from '@/lib/packet/checklist';
import { listNextSteps } from '@/lib/packet/nextSteps';
import { getCity } from '@/test/fixtures/cities';
import { changeJob, createCity, createCoveredJob, createGridJob } from '@/test/fixtures/jobs';
import { selectSections } from '@/test/fixtures/packetJobs';
import { createCityForm } from '@/test/fixtures/permitForms';
import { createPermitJob } from '@/test/fixtures/permitJobs';
import { createBackYardPlan, createLot, createSite } from '@/test/fixtures/plans';

const listMessages = (job: Job) =>
  listChecklistItems(job, createMemoryFiles(), {}).map(({ message }) => message);
const listRequests = (job: Job) => listMessages(job).filter((text) => text.startsWith('Needed: '));

test.each(['gp-park-mi', 'gp-woods-mi'])(
  '%s lists its own form while the packet has ours',
  (id) => {
    expect(listRequests(createPermitJob({ city: getCity(id) }))).toContainEqual(
      expect.stringMatching(/form/),
    );
  },
);

test('the city’s form is no longer listed once it is in the packet', () => {
  const cityForm = createCityForm();
  expect(listRequests(createPermitJob({ cityForm, isCityFormSelected: true }))).not.toContainEqual(
    expect.stringMatching(/form/),
  );
});

test.each([
  ['Two copies of a survey', 1],
  ['Building permit application', 1],
  ['Easement agreement', 1],
  ['Site plan marking where the fence will go', 0],
  ['Permit fee', 0],
])('the submittal "%s" gives %d open items', (submittal, expectedCount) => {
  const city = createCity({ submittals: [submittal], cityForm: null, permitRequired: true });
  expect(listRequests(createCoveredJob({ city }))).toHaveLength(expectedCount);
});

test('an item that the user checked off is no longer listed', () => {
  const job = createPermitJob();
  expect(listMessages(changeJob(job, { checkedItemMessages: listMessages(job) }))).toEqual([]);
});

test('outside coverage, the city’s rules are an open item', () => {
  expect(listMessages(createGridJob())).toContain('Ask your city for its fence rules and its form');
});

test('a lot with no front is an open item', () => {
  const site = createSite({ lot: createLot(Array(4).fill('side_rear')) });
  const job = createCoveredJob({ plan: { ...createBackYardPlan(), site } });
  expect(listMessages(job)).toContain('Mark the front of your lot');
});

test('a photo in a section that is off is an open item', () => {
  const job = createCoveredJob({ photos: [{ id: 'yard', fileName: 'yard.jpg', caption: '' }] });
  expect(listMessages(selectSections(job, ['plotPlan']))).toContain(
    'Turn on Photos, which the packet leaves out',
  );
});

test('a city that needs no permit gets no filing step', () => {
  const job = createCoveredJob({ city: createCity({ permitRequired: false }) });
  expect(listNextSteps(job, 'city').join()).not.toContain('File it');
});

test('a site check is an open item outside coverage too', () => {
  const job = createGridJob({ plan: createBackYardPlan({ gates: [] }) });
  expect(listMessages(job)).toContainEqual(expect.stringMatching(/^The fenced yard has no gate/));
});

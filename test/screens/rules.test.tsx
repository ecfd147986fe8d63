import { screen, within } from 'expo-router/testing-library';

import { REMEMBERED_LIMITS } from '@/lib/jobs/ruleEdits';
import { getPostDepth, getTakeoffSettings } from '@/lib/materials/postDepth';
import { getPlan } from '@/lib/model/job';
import { getPreference } from '@/lib/storage/preferences';
import { createFakeNetwork } from '@/test/fakes/services';
import { getCity } from '@/test/fixtures/cities';
import { changeJob, createCity, createCoveredJob, createGridJob } from '@/test/fixtures/jobs';
import { createFenceJob, createHeightRule, createSetbackRule } from '@/test/lib/rules/ruleJobs';

import { countDrawnPosts, dragPlan, openPlot } from './canvas';
import {
  enterText,
  expectCloseToDiscard,
  pressControl,
  readStoredJob,
  renderApp,
  restartApp,
  toggleSwitch,
} from './renderApp';

const SIDE_REAR = 'Side and rear height';
const HEIGHT_QUESTION = 'How tall in the side or back yard?';

const createLakeJob = (answers = {}) => createCoveredJob({ city: getCity('big-lake-mn'), answers });
const createFrontSetbackJob = () =>
  changeJob(createFenceJob('10,5 50,5'), { city: getCity('saint-paul-mn') });
const createJobWithoutLimits = (id = 'sampleton-mi') =>
  createCoveredJob({ city: createCity({ id, rules: [] }) });

function openRules(job) {
  return renderApp({ url: `/jobs/${job.id}/rules`, jobs: [job] });
}

function getRuleRow(title: string) {
  return screen
    .getAllByTestId('rule-row')
    .map(within)
    .find((row) => row.queryByText(title));
}

function getVerdict(title: string) {
  return getRuleRow(title).getByText(/^(Pass|Check|Fail)$/).props.children;
}

function expandRow(title: string) {
  return pressControl(new RegExp(`^${title}, `));
}

test('raising the fence to 6 ft on Plot fails a 4 ft side and rear limit', async () => {
  await openPlot(
    createFenceJob('10,70 10,100', { rules: [createHeightRule('side_rear', 4)], heightFt: 4 }),
  );
  await pressControl(/^Fence settings/);
  await enterText('Height in feet', '6');
  await pressControl('Save');
  await pressControl('Rules, 1 fail');
  expect(getVerdict(SIDE_REAR)).toBe('Fail');
});

test('dragging a post to half a foot past the setback limit makes the row check', async () => {
  await openPlot(createFenceJob('20,70 30,70', { rules: [createSetbackRule('any', 7.5)] }));
  await dragPlan([20, 70], [8, 70]);
  await pressControl('Rules');
  expect(getVerdict('Setback')).toBe('Check');
  expect(getRuleRow('Setback').getByText(/yours 8.0.ft/)).toBeOnTheScreen();
});

test('a saved job reopened offline shows its posts and verdicts', async () => {
  const job = createFenceJob('5,10 5,70 30,70');
  await openPlot(job);
  const services = await restartApp({
    url: `/jobs/${job.id}/plot`,
    services: { subscribeToNetwork: createFakeNetwork(false) },
  });
  expect(countDrawnPosts()).toBe(3);
  await pressControl('Rules, 1 fail');
  expect([getVerdict('Front yard height'), getVerdict(SIDE_REAR)]).toEqual(['Fail', 'Pass']);
  expect(services.fetch).not.toHaveBeenCalled();
});

test('the links open the city code, a rule’s section and the office’s phone', async () => {
  const services = await openRules(createCoveredJob());
  await pressControl('Open city code');
  await pressControl('View code: Setback', 'link');
  await pressControl(/^Call 313-555-0100/, 'link');
  expect(services.openUrl.mock.calls.flat()).toEqual([
    'https://example.org/code',
    'https://example.org/code/12.04',
    'tel:3135550100',
  ]);
});

test('an office that asks for a survey is called out, with its list', async () => {
  await openRules(createCoveredJob({ city: createCity({ submittals: ['Plat of survey'] }) }));
  expect(screen.getByText('A survey is on this office’s list.')).toBeOnTheScreen();
  await pressControl(/^What the office asks for/);
  expect(screen.getByText('Plat of survey')).toBeOnTheScreen();
});

test('one tap lowers the front-yard part, and Undo restores the plan', async () => {
  const job = createFenceJob('5,10 5,70');
  await openRules(job);
  await pressControl('Lower to 4 ft');
  expect(getVerdict('Front yard height')).toBe('Pass');
  await pressControl(/^Undo/);
  expect(getVerdict('Front yard height')).toBe('Fail');
  expect(getPlan(await readStoredJob(job.id))).toEqual(getPlan(job));
});

test('Show on plan opens Plot at the row’s check', async () => {
  await openRules(createFenceJob('5,10 5,70'));
  await pressControl('Show on plan: Front yard height');
  expect(screen.getByTestId('lot-outline')).toBeOnTheScreen();
  expect(screen.getByText(/Front yard height/)).toBeOnTheScreen();
});

test('confirming the letter passes the consent row and puts the letter in the packet', async () => {
  const job = createCoveredJob();
  await openRules(changeJob(job, { excludedSectionIds: ['neighborLetter'] }));
  await expandRow('Neighbor consent');
  await toggleSwitch('The neighbor letter is in my packet');
  expect(getVerdict('Neighbor consent')).toBe('Pass');
  expect((await readStoredJob(job.id)).documents.excludedSectionIds).toEqual([]);
});

test('the consent row takes the city’s answer where none is on file', async () => {
  await openRules(createFenceJob('10,70 10,100', { rules: [createHeightRule('side_rear', 6)] }));
  await expandRow('Neighbor consent');
  await pressControl('Enter the city’s answer: Neighbor consent');
  await pressControl('No', 'radio');
  await pressControl('Save');
  expect(getVerdict('Neighbor consent')).toBe('Pass');
});

test('a job with no city says why it has no rules', async () => {
  await openRules(createGridJob());
  expect(screen.getByText('No city rules for this job')).toBeOnTheScreen();
});

test('a site check shows on Plot with no city, until it is dismissed', async () => {
  await openPlot(changeJob(createFenceJob('2,40 58,40'), { city: null }));
  await pressControl('Show');
  expect(screen.getByText(/^Segment A runs through the house. Move/)).toBeOnTheScreen();
  await pressControl('Dismiss');
  expect(screen.queryByText(/runs through the house/)).toBeNull();
});

test.each([
  [
    'yes or no',
    createLakeJob({ 'big-lake-mn:lakeshore': false }),
    /^No, /,
    () => pressControl('Yes', 'radio'),
  ],
  ['distance', createFrontSetbackJob(), 'Enter distance', () => enterText('Distance', '20')],
  ['call', createJobWithoutLimits(), 'Enter answers', () => enterText(HEIGHT_QUESTION, '6')],
])('closing the %s sheet changes nothing', async (_, job, buttonName, editDraft) => {
  await openRules(job);
  await pressControl(buttonName);
  await expectCloseToDiscard(editDraft);
});

describe('a question about the lot', () => {
  test('decides its row, and can be changed', async () => {
    await openRules(createLakeJob());
    await pressControl('No');
    expect(getVerdict(SIDE_REAR)).toBe('Pass');
    await pressControl(/^No, /);
    await pressControl('Yes', 'radio');
    await pressControl('Save');
    expect(getVerdict(SIDE_REAR)).toBe('Fail');
  });

  test('takes a distance', async () => {
    await openRules(createFrontSetbackJob());
    await pressControl('Enter distance');
    await enterText('Distance', '3');
    await pressControl('Save');
    expect(getVerdict('Front yard height')).toBe('Pass');
  });
});

describe('a city with no limits on file', () => {
  const openLaterJob = (job = createJobWithoutLimits()) =>
    restartApp({ url: `/jobs/${job.id}/rules`, jobs: [job] });

  async function saveAnswer(question: string, text: string) {
    await pressControl('Enter answers');
    await enterText(question, text);
    await pressControl('Save');
  }

  let job;
  beforeEach(() => openRules((job = createJobWithoutLimits())));

  test('has a row only once it is answered, labeled as the user’s', async () => {
    expect(getRuleRow(SIDE_REAR)).toBeUndefined();
    await saveAnswer(HEIGHT_QUESTION, '4');
    expect(getVerdict(SIDE_REAR)).toBe('Fail');
    expect(getRuleRow(SIDE_REAR).getByText('Entered by you')).toBeOnTheScreen();
  });

  test('refuses text that is not a length', async () => {
    await saveAnswer(HEIGHT_QUESTION, 'tall');
    expect(screen.getByText('Enter feet, such as 4 or 3.5')).toBeOnTheScreen();
  });

  test('takes the post depth into the takeoff', async () => {
    await saveAnswer('How deep must posts go?', '48');
    expect(getPostDepth(getTakeoffSettings(await readStoredJob(job.id)), 6)).toBe(48);
  });

  test('offers a later job an answer that was removed from this one', async () => {
    await saveAnswer(HEIGHT_QUESTION, '6');
    await saveAnswer(HEIGHT_QUESTION, '');
    await openLaterJob();
    expect(getRuleRow(SIDE_REAR)).toBeUndefined();
    await pressControl('Use them here');
    expect(getVerdict(SIDE_REAR)).toBe('Pass');
  });

  test('does not remember an answer when told not to', async () => {
    await pressControl('Enter answers');
    await enterText(HEIGHT_QUESTION, '6');
    await toggleSwitch(/^Offer these/);
    await pressControl('Save');
    expect(getPreference(REMEMBERED_LIMITS)).toEqual({});
  });

  test('forgets saved answers on request, and Undo restores them', async () => {
    await saveAnswer(HEIGHT_QUESTION, '6');
    await openLaterJob();
    await pressControl('Forget them');
    expect(getPreference(REMEMBERED_LIMITS)).toEqual({});
    await pressControl(/^Undo/);
    expect(Object.values(getPreference(REMEMBERED_LIMITS))).toEqual([6]);
  });

  test('offers nothing to a job in another city', async () => {
    await saveAnswer(HEIGHT_QUESTION, '6');
    await openLaterJob(createJobWithoutLimits('other-mi'));
    expect(screen.queryByText('Your saved answers')).toBeNull();
  });
});

import { screen, within } from 'expo-router/testing-library';

import { getPlan } from '@/lib/model/job';
import { createFakeNetwork } from '@/test/fakes/services';
import { changeJob, createCity, createCoveredJob, createGridJob } from '@/test/fixtures/jobs';
import { createFenceJob, createHeightRule, createSetbackRule } from '@/test/lib/rules/ruleJobs';

import { countDrawnPosts, dragPlan, openPlot } from './canvas';
import {
  enterText,
  pressControl,
  readStoredJob,
  renderApp,
  restartApp,
  toggleSwitch,
} from './renderApp';

const SIDE_REAR = 'Side and rear height';

function openRules(job) {
  return renderApp({ url: `/jobs/${job.id}/rules`, jobs: [job] });
}

function getCard(title: string) {
  return screen
    .getAllByTestId('rule-card')
    .map(within)
    .find((card) => card.queryByText(title));
}

function getVerdict(title: string) {
  return getCard(title).getByText(/^(Pass|Check|Fail)$/).props.children;
}

async function enterSideRearLimit(text: string) {
  await pressControl(`Enter the limit the city gave you: ${SIDE_REAR}`);
  await enterText('Tallest fence allowed', text);
  await pressControl('Save');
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
  expect(getCard('Setback').getByText('8.0 ft')).toBeOnTheScreen();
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
  await toggleSwitch('The neighbor letter is in my packet');
  expect(getVerdict('Neighbor consent')).toBe('Pass');
  expect((await readStoredJob(job.id)).documents.excludedSectionIds).toEqual([]);
});

test('a job with no city says why it has no rules', async () => {
  await openRules(createGridJob());
  expect(screen.getByText('No city rules for this job')).toBeOnTheScreen();
});

describe('a city with no limit on file', () => {
  const createJobWithoutLimits = (id = 'sampleton-mi') =>
    createCoveredJob({ city: createCity({ id, rules: [] }) });
  const openLaterJob = (job) => restartApp({ url: `/jobs/${job.id}/rules`, jobs: [job] });

  beforeEach(() => openRules(createJobWithoutLimits()));

  test('an entered limit is evaluated and labeled as the user’s', async () => {
    await enterSideRearLimit('4');
    expect(getVerdict(SIDE_REAR)).toBe('Fail');
    expect(getCard(SIDE_REAR).getByText('Entered by you')).toBeOnTheScreen();
  });

  test('text that is not a length is refused', async () => {
    await enterSideRearLimit('tall');
    expect(screen.getByText('Enter feet, such as 4 or 3.5')).toBeOnTheScreen();
  });

  test('a removed limit leaves the row not on file', async () => {
    await enterSideRearLimit('6');
    await pressControl(`Change the limit: ${SIDE_REAR}`);
    await pressControl('Remove');
    expect(getCard(SIDE_REAR).getByText('Not on file')).toBeOnTheScreen();
  });

  test('a later job in the city is offered the limit, and uses it only when asked', async () => {
    await enterSideRearLimit('6');
    await openLaterJob(createJobWithoutLimits());
    expect(getVerdict(SIDE_REAR)).toBe('Check');
    await pressControl('Use 6 ft, as you entered before');
    expect(getVerdict(SIDE_REAR)).toBe('Pass');
  });

  test('a later job in the city takes all entered limits in one tap', async () => {
    await enterSideRearLimit('6');
    await pressControl('Enter the limit the city gave you: Setback');
    await enterText('Distance from the lot line', '3');
    await pressControl('Save');
    await openLaterJob(createJobWithoutLimits());
    await pressControl('Use them here');
    expect([getVerdict(SIDE_REAR), getVerdict('Setback')]).toEqual(['Pass', 'Fail']);
  });

  test('a job in another city is not offered the limit', async () => {
    await enterSideRearLimit('6');
    await openLaterJob(createJobWithoutLimits('other-mi'));
    expect(getCard(SIDE_REAR).queryByText(/entered before/)).toBeNull();
  });
});

import { screen } from 'expo-router/testing-library';

import { createCoveredJob } from '@/test/fixtures/jobs';
import { createBackYardPlan, createGate } from '@/test/fixtures/plans';

import { openPlot, openSegmentList, tapLabel, tapPlan } from './canvas';
import { advanceTime, enterText, expectCloseToDiscard, pressControl } from './renderApp';

async function pressButtons(...names: (string | RegExp)[]) {
  for (const name of names) await pressControl(name);
}

const enterHeight = () => enterText('Height in feet', '5');
const enterLength = () => enterText('Length', '5');

async function addStyleToSegment() {
  await enterLength();
  await pressControl('Another style…', 'radio');
  await pressControl('Save');
  await advanceTime(1000);
}

test.each([
  ['menu', () => pressControl('More'), undefined],
  ['segment list', openSegmentList, undefined],
  ['proposals', () => pressButtons('More', 'Fence the back yard'), undefined],
  [
    'settings',
    () => pressControl(/^Fence settings/),
    () => enterHeight().then(() => enterText('Job name', 'Dog run')),
  ],
  ['segment', () => tapLabel('56.0 ft'), addStyleToSegment],
  [
    'new segment',
    () => openSegmentList().then(() => pressControl('Add a segment')),
    () => enterLength().then(() => enterText('Distance from the left lot line', '5')),
  ],
  [
    'move run',
    () => openSegmentList().then(() => pressControl(/^Move the whole run/)),
    () => enterText('Distance', '1').then(() => pressControl('Down', 'radio')),
  ],
  ['gate', () => tapPlan([9, 54]), () => enterText('Width in feet', '5')],
  ['new style', () => pressButtons('Style', 'Add a style'), enterHeight],
  [
    'style',
    () => pressButtons('Style', '6 ft wood privacy', 'Edit 6 ft wood privacy'),
    enterHeight,
  ],
])('closing the %s sheet changes nothing', async (_, openSheet, editDraft) => {
  await openPlot(createCoveredJob());
  await openSheet();

  await expectCloseToDiscard(editDraft);
});

test('closing the sheet of a gate that is on no fence changes nothing', async () => {
  const gates = [createGate({ endPostId: 'deleted' })];
  await openPlot(createCoveredJob({ plan: createBackYardPlan({ gates }) }));
  await pressControl('Fix');

  await expectCloseToDiscard();
});

test('closing the offset sheet keeps the offset', async () => {
  await openPlot(createCoveredJob());
  await pressButtons('New run', 'Along a lot line', '2 ft inside');

  await expectCloseToDiscard(() => enterText('Distance in feet', '5'));

  expect(screen.getByLabelText('2 ft inside')).toBeOnTheScreen();
});

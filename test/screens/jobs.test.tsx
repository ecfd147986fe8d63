import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from 'expo-router/testing-library';
import {
  AccessibilityInfo,
  AppState,
  BackHandler,
  DeviceEventEmitter,
  Keyboard,
  ScrollView,
  TextInput,
} from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { IS_DRAWING_HINT_DISMISSED, PREFERS_IMAGERY } from '@/components/plot/preferences';
import { Field } from '@/components/ui/Field';
import { showUndoToast } from '@/components/ui/undoToast';
import { createMemoryFiles } from '@/dev/memoryFiles';
import { REMEMBERED_LIMITS } from '@/lib/jobs/ruleEdits';
import { useJobStore } from '@/lib/jobs/store';
import { EMPTY_DOCUMENTS } from '@/lib/model/documents';
import { getJobFilePath } from '@/lib/model/jobFiles';
import { getPreference } from '@/lib/storage/preferences';
import * as dates from '@/lib/text/dates';
import device from '@/test/fixtures/deviceVersion1.json';
import { createCoveredJob, createGridJob } from '@/test/fixtures/jobs';

import { tapPlan } from './canvas';
import {
  advanceTime,
  enterText,
  expectCloseToDiscard,
  pressControl,
  readStoredJob,
  renderApp,
  restartApp,
} from './renderApp';

const SAVE_FAILURE_TITLE = 'Changes not saved yet';

async function typeJobName(title: string, name: string) {
  await pressControl(`Options for ${title}`);
  await pressControl('Rename');
  await enterText('Job name', name);
}

async function renameJob(title: string, name: string) {
  await typeJobName(title, name);
  await pressControl('Save');
}

/** Makes every write fail while `action` runs. */
async function runWithFullStorage(action: () => Promise<void>) {
  await jest
    .mocked(AsyncStorage.setItem)
    .withImplementation(() => Promise.reject(new Error('database or disk is full')), action);
}

describe('the job list', () => {
  test('a fresh install shows the empty state and the New job button', async () => {
    await renderApp();

    expect(screen.getByText('No fence plans yet')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'New job' })).toBeOnTheScreen();
  });

  test('cards show name, address, length, coverage and date, newest first', async () => {
    await renderApp({
      jobs: [
        createGridJob({ name: 'Dog run', updatedAt: new Date(2020, 11, 18).toISOString() }),
        createCoveredJob({ name: 'Back yard', updatedAt: new Date(2021, 0, 6).toISOString() }),
      ],
    });

    const [firstCard, secondCard] = screen.getAllByRole('button', { name: / ft, / });
    expect(firstCard).toHaveAccessibleName(
      'Back yard, 100 Sample St, 212.0 ft, Lot and rules, Jan 6, 2021',
    );
    expect(secondCard).toHaveAccessibleName(
      'Dog run, No address, 70.0 ft, Grid only, Dec 18, 2020',
    );
  });

  test('deleting a job with two photos removes its card and its files', async () => {
    const photos = ['a.jpg', 'b.jpg'].map((fileName) => ({ id: fileName, fileName, caption: '' }));
    const job = createGridJob({ name: 'Dog run', ...EMPTY_DOCUMENTS, photos });
    const bytesByPath = new Map(
      photos.map(({ fileName }) => [getJobFilePath(job.id, fileName), new Uint8Array(1)]),
    );
    await renderApp({ jobs: [job], services: { files: createMemoryFiles({ bytesByPath }) } });
    await pressControl('Options for Dog run');
    await pressControl('Delete');
    expect(bytesByPath.size).toBe(2);

    await pressControl('Delete job');

    expect(screen.getByText('No fence plans yet')).toBeOnTheScreen();
    expect(bytesByPath.size).toBe(0);
  });

  test('canceling the confirmation keeps the job', async () => {
    const job = createGridJob({ name: 'Dog run' });
    await renderApp({ jobs: [job] });
    await pressControl('Options for Dog run');
    await pressControl('Delete');

    await pressControl('Cancel');

    expect(await readStoredJob(job.id)).toEqual(job);
  });

  test('a new name survives a restart', async () => {
    await renderApp({ jobs: [createGridJob({ name: 'Dog run' })] });
    await renameJob('Dog run', 'Garden');

    await restartApp();

    expect(screen.getByText('Garden')).toBeOnTheScreen();
  });

  test.each([
    ['options', undefined, undefined],
    ['rename', 'Rename', () => enterText('Job name', 'Garden')],
    ['duplicate', 'Duplicate', undefined],
  ])('closing the %s sheet changes nothing', async (_sheetName, optionName, editDraft) => {
    await renderApp({ jobs: [createGridJob({ name: 'Dog run' })] });
    await pressControl('Options for Dog run');
    if (optionName) await pressControl(optionName);

    await expectCloseToDiscard(editDraft);
  });

  test.each([
    [/^Another option/, 'plot'],
    [/^Same fence, new client/, 'lookup'],
  ])('the duplicate %p opens on its %s screen', async (choice, screenName) => {
    const job = createCoveredJob();
    await renderApp({ jobs: [job] });
    await pressControl('Options for 100 Sample St');
    await pressControl('Duplicate');

    await pressControl(choice);

    const [copyId] = [...useJobStore.getState().jobsById.keys()].filter((id) => id !== job.id);
    expect(screen).toHavePathname(`/jobs/${copyId}/${screenName}`);
  });

  test('"Today" becomes a date when the app returns on a later day', async () => {
    const addListener = jest.mocked(AppState.addEventListener).mockClear();
    await renderApp({ jobs: [createGridJob()] });
    expect(screen.getByText('Today')).toBeOnTheScreen();

    jest.setSystemTime(Date.now() + 2 * 86_400_000);
    await act(async () => addListener.mock.calls.forEach(([, listener]) => listener('active')));

    expect(screen.queryByText('Today')).toBeNull();
  });

  test('a job whose read failed opens on Retry', async () => {
    jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(new Error('database is locked'));
    await renderApp({ jobs: [createGridJob({ name: 'Dog run' })] });

    await pressControl('Retry');

    expect(screen.getByText('Dog run')).toBeOnTheScreen();
  });

  test('a long list can be searched', async () => {
    const otherJobs = Array.from({ length: 6 }, () => createGridJob());
    await renderApp({ jobs: [...otherJobs, createGridJob({ name: 'Nguyễn yard' })] });

    await enterText('Search jobs', 'nguyen');

    expect(screen.getByRole('button', { name: / ft, / })).toHaveAccessibleName(/^Nguyễn yard/);
  });

  test('a search hides the notice about an unreadable job', async () => {
    await AsyncStorage.setItem('job:unreadable', '{');
    await renderApp({ jobs: Array.from({ length: 7 }, () => createGridJob()) });
    const notice = screen.getByText('A saved job can’t be opened');

    await enterText('Search jobs', 'pool');

    expect(notice).not.toBeOnTheScreen();
  });

  test.each([
    ['corrupt', '{"schemaVersion":1,', 'A saved job can’t be opened'],
    ['newer', '{"schemaVersion":3}', 'A saved job needs a newer Cornerpost'],
  ])('a %s job is reported beside the readable ones', async (_name, record, expectedTitle) => {
    await AsyncStorage.setItem('job:unreadable', record);

    await renderApp({ jobs: [createGridJob({ name: 'Dog run' })] });

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(screen.getByText('Dog run')).toBeOnTheScreen();
  });
});

test('the screens’ preferences from version 1.0.0 are read', async () => {
  const preferences = [REMEMBERED_LIMITS, PREFERS_IMAGERY, IS_DRAWING_HINT_DISMISSED];
  const keys = preferences.map(({ name }) => `preference:${name}`);
  await AsyncStorage.multiSet(keys.map((key) => [key, JSON.stringify(device.storage[key])]));

  await renderApp();

  expect(preferences.map(getPreference)).toMatchObject(keys.map((key) => device.storage[key]));
});

describe('full storage', () => {
  test('a failed write is shown until a retry succeeds', async () => {
    const job = createGridJob({ name: 'Dog run' });
    await renderApp({ jobs: [job] });
    await runWithFullStorage(() => renameJob('Dog run', 'Garden'));
    expect(screen.getByText(SAVE_FAILURE_TITLE)).toBeOnTheScreen();

    await advanceTime(5000);

    expect(screen.queryByText(SAVE_FAILURE_TITLE)).toBeNull();
    expect((await readStoredJob(job.id)).name).toBe('Garden');
  });

  test('going to the background retries a pending write at once', async () => {
    const job = createGridJob({ name: 'Dog run' });
    const addListener = jest.mocked(AppState.addEventListener).mockClear();
    await renderApp({ jobs: [job] });
    await runWithFullStorage(() => renameJob('Dog run', 'Garden'));

    await act(async () => addListener.mock.calls.forEach(([, listener]) => listener('background')));

    expect((await readStoredJob(job.id)).name).toBe('Garden');
  });
});

describe('sheets and the keyboard', () => {
  beforeEach(() => renderApp({ jobs: [createGridJob({ name: 'Dog run' })] }));

  test('an open sheet hides the screen behind it from screen readers', async () => {
    const button = screen.getByRole('button', { name: 'New job' });

    await pressControl('Options for Dog run');

    expect(button).not.toBeVisible();
  });

  test('opening a form dismisses an earlier toast', async () => {
    await act(async () => showUndoToast('Gate deleted', jest.fn()));

    await typeJobName('Dog run', 'Garden');

    expect(screen.queryByText('Gate deleted')).toBeNull();
  });

  test('opening a sheet dismisses the keyboard', async () => {
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

    await pressControl('Options for Dog run');

    expect(dismissKeyboard).toHaveBeenCalled();
  });

  test('a sheet scrolls to its focused field once the keyboard is open', async () => {
    const scrollToInput = jest.fn();
    jest
      .mocked(ScrollView.prototype.getScrollResponder)
      .mockReturnValueOnce({ scrollResponderScrollNativeHandleToKeyboard: scrollToInput });
    await typeJobName('Dog run', 'Garden');
    const input = {};
    jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValueOnce(input);

    act(() =>
      DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 300, screenY: 500 } }),
    );

    expect(scrollToInput).toHaveBeenCalledWith(input, expect.any(Number), true);
  });
});

test('the Next key moves to the following field', () => {
  render(<Field label="Name" returnKeyType="next" />);

  fireEvent(screen.getByLabelText('Name'), 'submitEditing');

  expect(KeyboardController.setFocusTo).toHaveBeenCalledWith('next');
});

test.each([false, true])(
  'Undo outlasts 10 s only with a screen reader: %p',
  async (hasScreenReader) => {
    jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValueOnce(hasScreenReader);
    await renderApp();
    await act(async () => showUndoToast('Gate deleted', jest.fn()));

    await advanceTime(10_000);

    expect(screen.queryByText('Undo') !== null).toBe(hasScreenReader);
  },
);

describe('navigation', () => {
  test('an unknown route has a screen', async () => {
    await renderApp({ url: '/no-such-route' });

    expect(screen.getByText('This page isn’t here')).toBeOnTheScreen();
  });

  test.each(['missing', 'constructor'])('the unknown job id %p has a screen', async (jobId) => {
    await renderApp({ url: `/jobs/${jobId}/lookup` });

    expect(screen.getByText('This job isn’t here')).toBeOnTheScreen();
  });

  test('the back action closes an open sheet first', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderApp({ jobs: [createGridJob({ name: 'Dog run' })] });
    await pressControl('Options for Dog run');

    await act(async () => addListener.mock.lastCall?.[1]());
    await advanceTime(1000);

    expect(screen.queryByText('Duplicate')).toBeNull();
  });

  test('a screen under the current one does not consume the back action', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    const job = createGridJob();
    await renderApp({ url: `/jobs/${job.id}/plot`, jobs: [job] });
    await tapPlan([10, 0]);
    const [, clearSelection] = addListener.mock.lastCall;

    await pressControl(/^Materials/);

    expect(clearSelection()).toBe(false);
  });

  test('a render error keeps the jobs, and "Try again" shows them', async () => {
    const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
    const formatDate = jest.spyOn(dates, 'formatShortDate').mockImplementation(() => {
      throw new Error('Render failure');
    });
    await renderApp({ jobs: [createGridJob({ name: 'Dog run' })] });
    formatDate.mockRestore();
    logError.mockRestore();

    await pressControl('Try again');

    expect(await screen.findByText('Dog run')).toBeOnTheScreen();
  });

  test('About states that the app is independent and submits nothing', async () => {
    await renderApp();

    await pressControl('About Cornerpost');

    expect(screen.getByText(/It represents no city, county or state/)).toBeOnTheScreen();
    expect(screen.getByText('It submits nothing for you')).toBeOnTheScreen();
  });

  test('About links to our privacy policy, and to Google’s terms and policy', async () => {
    const privacyPolicyUrl = 'https://example.org/privacy';
    const { openUrl } = await renderApp({ url: '/about', services: { privacyPolicyUrl } });

    for (const name of [/^Our privacy/, /^Google Maps/, /^Google Privacy/])
      await pressControl(name, 'link');

    expect(jest.mocked(openUrl).mock.calls.flat()).toEqual([
      privacyPolicyUrl,
      'https://maps.google.com/help/terms_maps/',
      'https://policies.google.com/privacy',
    ]);
  });
});

import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import type { Job } from '@/lib/model/job';
import { ServicesContext } from '@/lib/services/context';
import type { Services } from '@/lib/services/types';
import { flushWrites } from '@/lib/storage/writeQueue';
import { createFakeServices } from '@/test/fakes/services';
import { resetJobStore } from '@/test/fixtures/resetJobStore';

beforeEach(async () => {
  await flushWrites();
  await AsyncStorage.clear();
});

const SHEET_TRANSITION_MS = 1000;

type Options = { url?: string; jobs?: Job[]; services?: Partial<Services> };

/** Starts the app at `url` with `jobs` added to storage. Timers are fake from here on. */
export async function renderApp({ url = '/', jobs = [], services: overrides }: Options = {}) {
  await AsyncStorage.multiSet(jobs.map((job) => [`job:${job.id}`, JSON.stringify(job)]));
  resetJobStore();
  const services = createFakeServices(overrides);
  renderRouter('./app', {
    initialUrl: url,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  await advanceTime(0);
  return services;
}

/** Unmounts the app and starts it again from what is in storage. */
export async function restartApp(options: Options = {}) {
  await advanceTime(0);
  screen.unmount();
  return renderApp(options);
}

export function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime(0);
}

export async function toggleSwitch(name: string | RegExp) {
  const control = await screen.findByRole('switch', { name });
  fireEvent(control, 'valueChange', !(control.props.value ?? control.props.on));
  await advanceTime(0);
}

export async function enterText(label: string | RegExp, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime(0);
}

export async function readStoredJob(jobId: string): Promise<Job> {
  await advanceTime(0);
  return JSON.parse((await AsyncStorage.getItem(`job:${jobId}`)) ?? 'null');
}

/** Every stored job and preference, parsed, by storage key, once pending writes have finished. */
export async function readStorage(): Promise<Record<string, unknown>> {
  await advanceTime(0);
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return Object.fromEntries(entries.map(([key, text]) => [key, JSON.parse(text ?? 'null')]));
}

/**
 * Runs `editDraft` in the topmost sheet and presses its Close button. Asserts that the sheet closes,
 * and that no stored job or preference has changed.
 */
export async function expectCloseToDiscard(editDraft?: () => Promise<unknown>) {
  const storageBefore = await readStorage();
  await editDraft?.();
  const closeButton = screen.getAllByRole('button', { name: 'Close' }).at(-1);
  fireEvent.press(closeButton);
  await advanceTime(SHEET_TRANSITION_MS);
  expect(closeButton).not.toBeOnTheScreen();
  expect(await readStorage()).toEqual(storageBefore);
}

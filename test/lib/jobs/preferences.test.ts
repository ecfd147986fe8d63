import { z } from 'zod';

import { getPreference, loadPreferences, updatePreference } from '@/lib/storage/preferences';
import { flushWrites } from '@/lib/storage/writeQueue';

import { clearStorage, storage } from './support';

const KEY = 'preference:sizes';
const SIZES = {
  name: 'sizes',
  schema: z.array(z.number()),
  defaultValue: [],
  migrations: [(size) => [z.number().parse(size)]],
};

async function loadText(text: string) {
  await storage.setItem(KEY, text);
  await loadPreferences();
}

async function appendSize(size: number) {
  updatePreference(SIZES, (sizes) => [...sizes, size]);
  await new Promise(setImmediate);
  await flushWrites();
}

beforeEach(clearStorage);

test('a version 1 value, which has no envelope, is migrated on read', async () => {
  await loadText('4');

  expect(getPreference(SIZES)).toEqual([4]);
});

test('a saved value is not migrated again', async () => {
  await loadText('4');
  await appendSize(6);
  await loadPreferences();

  expect(getPreference(SIZES)).toEqual([4, 6]);
});

describe.each(['{', '"text"', '{"schemaVersion":3,"value":[1]}'])('the stored text %s', (text) => {
  test('gives the default value', async () => {
    await loadText(text);

    expect(getPreference(SIZES)).toEqual([]);
  });

  test('is kept under another key when a new value is saved', async () => {
    await loadText(text);
    await appendSize(6);

    expect(await storage.getItem(`unreadable:${KEY}`)).toBe(text);
  });
});

test('a change after a failed read is applied to the stored value', async () => {
  storage.getItem.mockRejectedValueOnce(new Error('database is locked'));
  await loadText('4');
  await appendSize(6);
  await loadPreferences();

  expect(getPreference(SIZES)).toEqual([4, 6]);
});

test('a value that cannot be read is not overwritten', async () => {
  await storage.getItem.withImplementation(
    () => Promise.reject(new Error('database is locked')),
    async () => {
      await loadText('4');
      await appendSize(6);
    },
  );

  expect(await storage.getItem(KEY)).toBe('4');
});

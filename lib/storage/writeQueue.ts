import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

/** The latest unwritten value of each key; null removes the key. */
const pendingValues = new Map<string, string | null>();
let activeFlush: Promise<void> = Promise.resolve();

/** `hasFailed` is true while a value that could not be written is waiting for `flushWrites`. */
export const useWriteStatus = create(() => ({ hasFailed: false }));

async function writePendingValues(): Promise<void> {
  let hasFailed = false;
  for (const [key, value] of [...pendingValues]) {
    try {
      await (value === null ? AsyncStorage.removeItem(key) : AsyncStorage.setItem(key, value));
      if (pendingValues.get(key) === value) pendingValues.delete(key);
    } catch {
      hasFailed = true;
    }
  }
  useWriteStatus.setState({ hasFailed });
}

/** Writes every pending value. Flushes run one at a time, so an old value never lands last. */
export function flushWrites(): Promise<void> {
  activeFlush = activeFlush.then(writePendingValues);
  return activeFlush;
}

/** Starts writing `value` without delay; null removes `key`. Resolves to whether it was stored. */
export async function enqueueWrite(key: string, value: string | null): Promise<boolean> {
  pendingValues.set(key, value);
  await flushWrites();
  return pendingValues.get(key) !== value;
}

/** Whether the latest value of `key` is still waiting to be stored. */
export function hasPendingWrite(key: string): boolean {
  return pendingValues.has(key);
}

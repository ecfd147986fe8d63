import AsyncStorage from '@react-native-async-storage/async-storage';
import { useMemo } from 'react';
import type { z } from 'zod';
import { create } from 'zustand';

import { parseJson } from './json';
import { enqueueWrite } from './writeQueue';

/** A value remembered on the device across jobs. Declare each one as a module constant. */
export type Preference<Value> = { name: string; schema: z.ZodType<Value>; defaultValue: Value };

const KEY_PREFIX = 'preference:';

/** JSON text by storage key. */
const usePreferenceStore = create<Partial<Record<string, string | null>>>(() => ({}));

function parsePreference<Value>(preference: Preference<Value>, text?: string | null): Value {
  const result = preference.schema.safeParse(parseJson(text ?? ''));
  return result.success ? result.data : preference.defaultValue;
}

export async function loadPreferences(): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  const entries = await Promise.all(
    keys.map(async (key) => [key, await AsyncStorage.getItem(key)]),
  );
  usePreferenceStore.setState(Object.fromEntries(entries), true);
}

export function getPreference<Value>(preference: Preference<Value>): Value {
  return parsePreference(preference, usePreferenceStore.getState()[KEY_PREFIX + preference.name]);
}

export function usePreference<Value>(preference: Preference<Value>): Value {
  const text = usePreferenceStore((state) => state[KEY_PREFIX + preference.name]);
  return useMemo(() => parsePreference(preference, text), [preference, text]);
}

export function setPreference<Value>(preference: Preference<Value>, value: Value): void {
  const key = KEY_PREFIX + preference.name;
  const text = JSON.stringify(value);
  usePreferenceStore.setState({ [key]: text });
  void enqueueWrite(key, text);
}

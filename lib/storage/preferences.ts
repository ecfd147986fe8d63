import AsyncStorage from '@react-native-async-storage/async-storage';
import { useMemo } from 'react';
import { z } from 'zod';
import { create } from 'zustand';

import { parseJson } from './json';
import { enqueueWrite, hasPendingWrite } from './writeQueue';

/** A value remembered on the device across jobs. Declare each one as a module constant. */
export type Preference<Value> = {
  name: string;
  schema: z.ZodType<Value>;
  defaultValue: Value;
  /** Step n converts a value of version n + 1 to the next, and throws on an invalid one. */
  migrations?: ((value: unknown) => unknown)[];
};

const KEY_PREFIX = 'preference:';
/** Holds the text of a corrupt or newer preference once a new value has taken its key. */
const BACKUP_KEY_PREFIX = 'unreadable:';

/** Version 1 values were stored without this envelope. */
const envelopeSchema = z.strictObject({ schemaVersion: z.int().positive(), value: z.unknown() });

/** JSON text by storage key. */
const usePreferenceStore = create<Partial<Record<string, string>>>(() => ({}));
/** Keys whose read failed. They are not written until a read succeeds. */
const unreadKeys = new Set<string>();
let wasKeyListEmpty = true;

function getVersion({ migrations = [] }: Preference<unknown>): number {
  return migrations.length + 1;
}

/** `value` with its version, as it is stored. */
export function createEnvelope<Value>(
  preference: Preference<Value>,
  value: Value,
): z.infer<typeof envelopeSchema> {
  return { schemaVersion: getVersion(preference), value };
}

/** Converts stored `json` of any released version to the current one. */
export function parseEnvelope<Value>(
  preference: Preference<Value>,
  json: unknown,
): { value: Value } | { status: 'corrupt' | 'newer_version' } {
  const stored = envelopeSchema.safeParse(json).data ?? { schemaVersion: 1, value: json };
  if (stored.schemaVersion > getVersion(preference)) return { status: 'newer_version' };
  try {
    const steps = preference.migrations?.slice(stored.schemaVersion - 1) ?? [];
    return {
      value: preference.schema.parse(steps.reduce((value, step) => step(value), stored.value)),
    };
  } catch {
    return { status: 'corrupt' };
  }
}

/** Returns null for corrupt `text`, or for a newer version. */
function parsePreference<Value>(
  preference: Preference<Value>,
  text: string | undefined,
): { value: Value } | null {
  if (text === undefined) return { value: preference.defaultValue };
  const result = parseEnvelope(preference, parseJson(text));
  return 'status' in result ? null : result;
}

function parseOrDefault<Value>(preference: Preference<Value>, text: string | undefined): Value {
  return (parsePreference(preference, text) ?? { value: preference.defaultValue }).value;
}

function getText({ name }: Preference<unknown>): string | undefined {
  return usePreferenceStore.getState()[KEY_PREFIX + name];
}

async function readUnreadKey(key: string): Promise<void> {
  const text = await AsyncStorage.getItem(key).catch(() => null);
  if (text !== null && unreadKeys.delete(key)) usePreferenceStore.setState({ [key]: text });
}

/** Repeats the reads that failed. */
export async function readUnreadPreferences(): Promise<void> {
  await Promise.all([...unreadKeys].map(readUnreadKey));
}

/** A preference that cannot be read has its default value. Rejects only if the key list fails. */
export async function loadPreferences(): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  wasKeyListEmpty = keys.length === 0;
  usePreferenceStore.setState({}, true);
  unreadKeys.clear();
  for (const key of keys) if (key.startsWith(KEY_PREFIX)) unreadKeys.add(key);
  await readUnreadPreferences();
}

export function getPreference<Value>(preference: Preference<Value>): Value {
  return parseOrDefault(preference, getText(preference));
}

export function usePreference<Value>(preference: Preference<Value>): Value {
  const text = usePreferenceStore((state) => state[KEY_PREFIX + preference.name]);
  return useMemo(() => parseOrDefault(preference, text), [preference, text]);
}

/** Saves the value that `change` derives from the current one. `change` may be called twice. */
export function updatePreference<Value>(
  preference: Preference<Value>,
  change: (value: Value) => Value,
): void {
  const key = KEY_PREFIX + preference.name;
  const previousText = getText(preference);
  const previous = parsePreference(preference, previousText);
  const value = change(previous ? previous.value : preference.defaultValue);
  const text = JSON.stringify(createEnvelope(preference, value));
  usePreferenceStore.setState({ [key]: text });
  if (unreadKeys.has(key)) {
    // The stored value may be healthy, so the change is applied to it once it has been read.
    void readUnreadKey(key).then(() => unreadKeys.has(key) || updatePreference(preference, change));
    return;
  }
  if (!previous && previousText) void enqueueWrite(BACKUP_KEY_PREFIX + key, previousText);
  void enqueueWrite(key, text);
}

/** Replaces the whole value. To change a part of it, use `updatePreference`. */
export function setPreference<Value>(preference: Preference<Value>, value: Value): void {
  updatePreference(preference, () => value);
}

/** The names of the stored preferences that start with `namePrefix`. */
export function listPreferenceNames(namePrefix: string): string[] {
  return [...new Set([...Object.keys(usePreferenceStore.getState()), ...unreadKeys])]
    .filter((key) => key.startsWith(KEY_PREFIX + namePrefix))
    .map((key) => key.slice(KEY_PREFIX.length));
}

/** Whether `getPreference` is known to return the value that is in storage. */
export function isPreferenceStored(preference: Preference<unknown>): boolean {
  const key = KEY_PREFIX + preference.name;
  if (unreadKeys.has(key) || hasPendingWrite(key)) return false;
  return parsePreference(preference, getText(preference)) !== null;
}

/** False after an empty key list, which a failing store can return too. */
export function hasLoadedStoredKeys(): boolean {
  return !wasKeyListEmpty;
}

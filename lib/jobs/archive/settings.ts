// The preferences that a backup holds, and how they join those of the importing device.
import { getRememberedFormPreference } from '@/lib/formFill/rememberedForm';
import {
  createEnvelope,
  getPreference,
  isPreferenceStored,
  listPreferenceNames,
  parseEnvelope,
  type Preference,
  updatePreference,
} from '@/lib/storage/preferences';

import { COMPANY_LOGO, QUOTE_DEFAULTS, SAVED_CONTRACTOR } from '../company';
import { PRICES } from '../prices';
import { REMEMBERED_LIMITS } from '../ruleEdits';
import { ArchiveRefusal, type Manifest, validateName } from './format';

export const SETTING_KINDS = ['prices', 'company', 'quoteDefaults', 'forms', 'limits'] as const;
export type SettingKind = (typeof SETTING_KINDS)[number];

type Definition = {
  kind: SettingKind;
  preference: Preference<unknown>;
  /** The value is a record whose keys merge one by one. */
  isKeyed?: boolean;
};

export type Setting = Definition & { value: unknown };

const DEFINITIONS: Definition[] = [
  { kind: 'prices', preference: PRICES, isKeyed: true },
  { kind: 'company', preference: SAVED_CONTRACTOR },
  { kind: 'company', preference: COMPANY_LOGO },
  { kind: 'quoteDefaults', preference: QUOTE_DEFAULTS },
  { kind: 'limits', preference: REMEMBERED_LIMITS, isKeyed: true },
];

const REMEMBERED_FORM_PREFIX = getRememberedFormPreference('').name;

function findDefinition(name: string): Definition | undefined {
  if (!name.startsWith(REMEMBERED_FORM_PREFIX)) {
    return DEFINITIONS.find(({ preference }) => preference.name === name);
  }
  const cityId = name.slice(REMEMBERED_FORM_PREFIX.length);
  return { kind: 'forms', preference: getRememberedFormPreference(cityId) };
}

/** The JSON of each part of `value` that merges separately. A default value has no part. */
function splitValue({ preference, isKeyed }: Definition, value: unknown): Map<string, string> {
  if (JSON.stringify(value) === JSON.stringify(preference.defaultValue)) return new Map();
  const parts = Object.entries(isKeyed ? (value as object) : { value });
  return new Map(parts.map(([key, part]) => [key, JSON.stringify(part)]));
}

/** The settings that the user has entered on this device. */
export function listSettings(): Setting[] {
  return listPreferenceNames('')
    .flatMap((name) => findDefinition(name) ?? [])
    .map((definition) => ({ ...definition, value: getPreference(definition.preference) }))
    .filter((setting) => splitValue(setting, setting.value).size > 0);
}

export function countSettings(settings: Setting[], kind: SettingKind): number {
  return settings
    .filter((setting) => setting.kind === kind)
    .reduce((count, setting) => count + splitValue(setting, setting.value).size, 0);
}

export function serializeSettings(settings: Setting[]): Manifest['preferences'] {
  return Object.fromEntries(
    settings.map(({ preference, value }) => [preference.name, createEnvelope(preference, value)]),
  );
}

/** By convention, a field that names a file is called `fileName` or `directoryName`. */
function validateFileFields(value: unknown): void {
  if (typeof value !== 'object' || value === null) return;
  for (const [key, member] of Object.entries(value)) {
    if (key === 'fileName' || key === 'directoryName') validateName(String(member));
    else validateFileFields(member);
  }
}

export function parseSettings(preferences: Manifest['preferences']): Setting[] {
  return Object.entries(preferences).map(([name, envelope]) => {
    const definition = findDefinition(name);
    if (!definition) throw new ArchiveRefusal('newer_version', `Preference "${name}" is unknown.`);
    const result = parseEnvelope(definition.preference, envelope);
    if ('status' in result)
      throw new ArchiveRefusal(result.status, `Preference "${name}" is unreadable.`);
    validateFileFields(result.value);
    return { ...definition, value: result.value };
  });
}

/** `conflictCount` parts have another value on this device, which stays. */
type Comparison = { addedCount: number; conflictCount: number };

function compareSetting(setting: Setting): Comparison {
  const parts = [...splitValue(setting, setting.value)];
  // A stored value that cannot be read now may be healthy, so it is not replaced.
  if (!isPreferenceStored(setting.preference))
    return { addedCount: 0, conflictCount: parts.length };
  const localParts = splitValue(setting, getPreference(setting.preference));
  return {
    addedCount: parts.filter(([key]) => !localParts.has(key)).length,
    conflictCount: parts.filter(([key, json]) => (localParts.get(key) ?? json) !== json).length,
  };
}

/** A logo never joins another company's name. */
function isBlocked({ kind }: Setting, settings: Setting[]): boolean {
  return (
    kind === 'company' &&
    settings.some((other) => other.kind === kind && compareSetting(other).conflictCount > 0)
  );
}

export type SettingChange = Comparison & { kind: SettingKind };

/** What `mergeSettings` would do, for each kind that `settings` hold. */
export function listSettingChanges(settings: Setting[]): SettingChange[] {
  return SETTING_KINDS.filter((kind) => countSettings(settings, kind) > 0).map((kind) => {
    const change = { kind, addedCount: 0, conflictCount: 0 };
    for (const setting of settings.filter((candidate) => candidate.kind === kind)) {
      const { addedCount, conflictCount } = compareSetting(setting);
      change.addedCount += isBlocked(setting, settings) ? 0 : addedCount;
      change.conflictCount += conflictCount;
    }
    return change;
  });
}

/** Adds what this device lacks, and replaces nothing. */
export function mergeSettings(settings: Setting[]): void {
  const additions = settings.filter(
    (setting) => compareSetting(setting).addedCount > 0 && !isBlocked(setting, settings),
  );
  for (const { preference, isKeyed, value } of additions) {
    updatePreference(preference, (localValue) =>
      isKeyed ? { ...(value as object), ...(localValue as object) } : value,
    );
  }
}

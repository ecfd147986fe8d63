import { getStreetLine, isStreetAddress } from '@/lib/text/address';

import type { Job } from '../job';
import { migrateDocuments } from './format1Documents';
import { migrateFence } from './format1Fence';
import { migratePeople } from './format1People';
import { migrateProperty } from './format1Property';
import { type Format1Job, format1JobSchema } from './format1Schema';

/** By the last two keys of a field's path, without array indices. */
const SAFE_VALUES: Partial<Record<string, string>> = {
  'rules.category': 'other',
  'rules.zone': 'any',
  'rules.sourceKind': 'secondary',
  'city.codeUrlKind': 'home_page',
  'fields.kind': 'text',
  'lotLines.role': 'unknown',
  'structures.kind': 'shed',
};

/** Format 1 stored responses unparsed, so a newer server's values can be in a healthy record. */
function parseRecord(record: unknown): Format1Job {
  const result = format1JobSchema.safeParse(record);
  if (result.success) return result.data;
  const repairedRecord = JSON.parse(JSON.stringify(record));
  for (const { path } of result.error.issues) {
    const fieldName = path
      .filter((key) => typeof key === 'string')
      .slice(-2)
      .join('.');
    if (!SAFE_VALUES[fieldName]) throw result.error;
    const owner = path.slice(0, -1).reduce((value, key) => value[key], repairedRecord);
    owner[path[path.length - 1]] = SAFE_VALUES[fieldName];
  }
  return format1JobSchema.parse(repairedRecord);
}

/** Duplicate stored the original's title with " copy" added. A derived title is no name. */
function migrateName({ name, addressText }: Format1Job): string {
  const title = name.replace(/( copy)+$/, '');
  const isDerived =
    ['Fence plan', getStreetLine(addressText)].includes(title) || isStreetAddress(title);
  return title !== name && isDerived ? '' : name;
}

export function migrateFormat1Job(record: unknown): Job {
  const job = parseRecord(record);
  const { id, createdAt, updatedAt } = job;
  return {
    schemaVersion: 2,
    id,
    name: migrateName(job),
    createdAt,
    updatedAt,
    property: migrateProperty(job),
    fence: migrateFence(job),
    people: migratePeople(job),
    documents: migrateDocuments(job),
  };
}

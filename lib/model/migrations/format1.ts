import { getStreetLine, isStreetAddress } from '@/lib/text/address';

import type { Job } from '../job';
import { migrateDocuments } from './format1Documents';
import { migrateFence } from './format1Fence';
import { migratePeople } from './format1People';
import { migrateProperty } from './format1Property';
import { type Format1Job, format1JobSchema } from './format1Schema';

/** Duplicate stored the original's title with " copy" added. A derived title is no name. */
function migrateName({ name, addressText }: Format1Job): string {
  const title = name.replace(/( copy)+$/, '');
  const isDerived =
    ['Fence plan', getStreetLine(addressText)].includes(title) || isStreetAddress(title);
  return title !== name && isDerived ? '' : name;
}

export function migrateFormat1Job(record: unknown): Job {
  const job = format1JobSchema.parse(record);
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

import type { Job } from '../job';
import { migrateDocuments } from './format1Documents';
import { migrateFence } from './format1Fence';
import { migratePeople } from './format1People';
import { migrateProperty } from './format1Property';
import { format1JobSchema } from './format1Schema';

export function migrateFormat1Job(record: unknown): Job {
  const job = format1JobSchema.parse(record);
  const { id, name, createdAt, updatedAt } = job;
  return {
    schemaVersion: 2,
    id,
    name,
    createdAt,
    updatedAt,
    property: migrateProperty(job),
    fence: migrateFence(job),
    people: migratePeople(job),
    documents: migrateDocuments(job),
  };
}

import { z } from 'zod';

import { type Job, jobSchema, SCHEMA_VERSION } from './job';
import { migrateFormat1Job } from './migrations/format1';

export type MigrationResult =
  { status: 'current' | 'migrated'; job: Job } | { status: 'corrupt' | 'newer_version' };

/** Each step reads a record of its version and returns one of the next. It throws on an invalid one. */
const STEPS_BY_VERSION: Record<number, (record: unknown) => unknown> = { 1: migrateFormat1Job };

const versionSchema = z.object({ schemaVersion: z.int().positive() });

/** Converts a stored `record` of any released format to a valid job of the current one. */
export function migrateJob(record: unknown): MigrationResult {
  try {
    const { schemaVersion } = versionSchema.parse(record);
    if (schemaVersion > SCHEMA_VERSION) return { status: 'newer_version' };
    let migratedRecord = record;
    for (let version = schemaVersion; version < SCHEMA_VERSION; version++) {
      migratedRecord = STEPS_BY_VERSION[version](migratedRecord);
    }
    const status = schemaVersion === SCHEMA_VERSION ? 'current' : 'migrated';
    return { status, job: jobSchema.parse(migratedRecord) };
  } catch {
    return { status: 'corrupt' };
  }
}

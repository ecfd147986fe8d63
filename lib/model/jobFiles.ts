import { getStreetLine } from '@/lib/text/address';
import { createId } from '@/lib/utils/createId';

import { DEFAULT_PACKET_INPUTS } from './documents';
import { type Job, SCHEMA_VERSION } from './job';
import { DEFAULT_PERMIT_INPUTS } from './permit';
import { EMPTY_PLAN } from './plan';
import { DEFAULT_RULE_INPUTS } from './ruleInputs';
import { DEFAULT_TAKEOFF_INPUTS } from './takeoffInputs';

export const JOBS_DIRECTORY = 'jobs';

export function createJob(): Job {
  const now = new Date().toISOString();
  return {
    schemaVersion: SCHEMA_VERSION,
    id: createId(),
    name: '',
    addressText: '',
    createdAt: now,
    updatedAt: now,
    city: null,
    origin: null,
    parcel: null,
    plan: EMPTY_PLAN,
    ruleInputs: DEFAULT_RULE_INPUTS,
    takeoffInputs: DEFAULT_TAKEOFF_INPUTS,
    packet: DEFAULT_PACKET_INPUTS,
    permit: DEFAULT_PERMIT_INPUTS,
  };
}

/** The job's name, else its street address, else a generic title. */
export function getJobTitle(job: Job): string {
  return job.name.trim() || getStreetLine(job.addressText) || 'Fence plan';
}

/** The directory that holds all of a job's files. It is deleted and duplicated with the job. */
export function getJobDirectory(jobId: string): string {
  return `${JOBS_DIRECTORY}/${jobId}`;
}

export function getJobFilePath(jobId: string, fileName: string): string {
  return `${getJobDirectory(jobId)}/${fileName}`;
}

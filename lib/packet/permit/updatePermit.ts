import { updateJob } from '@/lib/jobs/store';

import type { PermitInputs } from './schema';

export function updatePermit(jobId: string, changes: Partial<PermitInputs>): void {
  updateJob(jobId, ({ permit }) => ({ permit: { ...permit, ...changes } }));
}

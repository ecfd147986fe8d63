import type { PermitInputs } from '@/lib/model/permit';

import { updateJob } from './store';

export function updatePermit(jobId: string, changes: Partial<PermitInputs>): void {
  updateJob(jobId, ({ permit }) => ({ permit: { ...permit, ...changes } }));
}

import { updateJob } from '@/lib/jobs/store';
import type { TakeoffInputs } from '@/lib/materials/schema';
import { overrideQuantity, type TakeoffLine } from '@/lib/materials/takeoff';

/** Saves the fields that `getChanges` returns. */
export function updateTakeoffInputs(
  jobId: string,
  getChanges: (inputs: TakeoffInputs) => Partial<TakeoffInputs>,
): void {
  updateJob(jobId, ({ takeoffInputs }) => ({
    takeoffInputs: { ...takeoffInputs, ...getChanges(takeoffInputs) },
  }));
}

export function saveQuantity(jobId: string, line: TakeoffLine, quantity: number): void {
  updateTakeoffInputs(jobId, (inputs) => overrideQuantity(inputs, line, quantity));
}

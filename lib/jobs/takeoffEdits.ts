import { overrideQuantity, type TakeoffLine } from '@/lib/materials/takeoff';
import type { TakeoffInputs } from '@/lib/model/takeoffInputs';

import { updateJobPart } from './store';

/** Saves the fields that `getChanges` returns. */
export function updateTakeoffInputs(
  jobId: string,
  getChanges: (inputs: TakeoffInputs) => Partial<TakeoffInputs>,
): void {
  updateJobPart(jobId, 'fence', ({ takeoffInputs }) => ({
    takeoffInputs: { ...takeoffInputs, ...getChanges(takeoffInputs) },
  }));
}

export function saveQuantity(jobId: string, line: TakeoffLine, quantity: number): void {
  updateTakeoffInputs(jobId, (inputs) => overrideQuantity(inputs, line, quantity));
}

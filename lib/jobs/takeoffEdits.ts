import { overrideQuantity } from '@/lib/materials/overrides';
import type { TakeoffLine } from '@/lib/materials/takeoff';
import { getPicketLayout, getPicketLayoutKey } from '@/lib/model/catalog';
import type { FenceStyle } from '@/lib/model/fenceStyle';
import type { TakeoffInputs } from '@/lib/model/takeoffInputs';
import { setPostSpacing } from '@/lib/plan/styleEdits';

import { editPlan } from './history';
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

/** An absent field is unchanged. A null `railCount` derives it from the height. */
export type StyleSizes = Partial<{
  postSpacingFt: number;
  widthIn: number;
  gapIn: number;
  railCount: number | null;
  wastePercent: number;
}>;

export function saveStyleSizes(jobId: string, style: FenceStyle, changes: StyleSizes): void {
  const { postSpacingFt, wastePercent, ...layoutChanges } = changes;
  if (postSpacingFt !== undefined) {
    editPlan(jobId, (plan) => setPostSpacing(plan, postSpacingFt, style.id));
  }
  if (wastePercent !== undefined) updateTakeoffInputs(jobId, () => ({ wastePercent }));
  if (Object.keys(layoutChanges).length === 0) return;
  updateTakeoffInputs(jobId, (inputs) => {
    const oldLayout = getPicketLayout(style, inputs);
    if (!oldLayout) return {};
    const { railCount, ...sizes } = { ...oldLayout, ...layoutChanges };
    const layout = { ...sizes, railCount: railCount ?? undefined };
    return { picketLayouts: { ...inputs.picketLayouts, [getPicketLayoutKey(style)]: layout } };
  });
}

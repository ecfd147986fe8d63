import type { FenceStyle } from '@/lib/model/fenceStyle';
import type { Plan } from '@/lib/model/plan';
import type { MaterialId } from '@/lib/model/takeoffInputs';
import { setSegmentBearing } from '@/lib/plan/directions';
import { type EditResult, isRefusal } from '@/lib/plan/editResult';
import { setReplacedFence } from '@/lib/plan/replacedFence';
import { changeSegments, type SegmentChanges, setSegmentLength } from '@/lib/plan/segmentEdits';
import { findSegment } from '@/lib/plan/segments';
import { saveStyle } from '@/lib/plan/styleEdits';

/** What the user changed in the segment's sheet. An absent field stays as it is. */
export type SegmentDraft = SegmentChanges & {
  /** A style that was made in this sheet. It joins the plan only if `styleId` selects it. */
  addedStyle?: FenceStyle;
  bearingDeg?: number;
  lengthFt?: number;
  /** The old fence under the segment; null for none. */
  replacedMaterialId?: MaterialId | null;
};

export function applySegmentDraft(
  firstPlan: Plan,
  segmentId: string,
  { addedStyle, bearingDeg, lengthFt, replacedMaterialId, ...changes }: SegmentDraft,
): EditResult {
  const edits: ((plan: Plan) => EditResult)[] = [
    (plan) =>
      addedStyle && addedStyle.id === changes.styleId ? saveStyle(plan, addedStyle) : plan,
    (plan) => (bearingDeg === undefined ? plan : setSegmentBearing(plan, segmentId, bearingDeg)),
    (plan) => (lengthFt === undefined ? plan : setSegmentLength(plan, segmentId, lengthFt)),
    (plan) => changeSegments(plan, [segmentId], changes),
    (plan) => {
      const segment = findSegment(plan, segmentId);
      return replacedMaterialId === undefined || !segment?.isNew
        ? plan
        : setReplacedFence(plan, segment, replacedMaterialId);
    },
  ];
  return edits.reduce<EditResult>(
    (result, edit) => (isRefusal(result) ? result : edit(result)),
    firstPlan,
  );
}

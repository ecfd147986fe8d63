import { getSegmentLength } from '@/lib/geometry/segment';
import type { Plan } from '@/lib/model/plan';
import type { MaterialId } from '@/lib/model/takeoffInputs';

import { type EditResult, isRefusal } from './editResult';
import { listUnfencedParts, SAME_LINE_DISTANCE_FT } from './overlaps';
import { createPost } from './postEdits';
import { appendRun } from './runEdits';
import { finishEdit } from './runUpdates';
import { deleteSegment } from './segmentEdits';
import { listSegments, type PlanSegment } from './segments';
import { replaceSettings } from './segmentSettings';
import { createStyle, saveStyle } from './styleEdits';

/** The fence to be removed that lies wholly under `segment`. */
export function listReplacedFence(plan: Plan, segment: PlanSegment): PlanSegment[] {
  return listSegments(plan).filter(
    (other) =>
      other.constructionStatus === 'to_remove' &&
      listUnfencedParts(other, [segment], () => SAME_LINE_DISTANCE_FT).length === 0,
  );
}

/** Records that `segment` replaces an old fence of `materialId`, or with null that it replaces none. */
export function setReplacedFence(
  plan: Plan,
  segment: PlanSegment,
  materialId: MaterialId | null,
): EditResult {
  const clearedPlan = listReplacedFence(plan, segment).reduce(
    (nextPlan, { id }) => deleteSegment(nextPlan, id),
    plan,
  );
  if (materialId === null) return clearedPlan;

  // The default style is left alone, since the user changes it to try other materials.
  const style =
    plan.styles.slice(1).find((other) => other.materialId === materialId) ??
    createStyle(materialId);
  const styledPlan = saveStyle(clearedPlan, style);
  if (isRefusal(styledPlan)) return styledPlan;
  const oldFence = listSegments(styledPlan).filter(
    ({ constructionStatus }) => constructionStatus === 'to_remove',
  );
  const settings = { constructionStatus: 'to_remove', styleId: style.id } as const;
  const nextPlan = listUnfencedParts(segment, oldFence, () => SAME_LINE_DISTANCE_FT)
    .filter((part) => getSegmentLength(part) >= SAME_LINE_DISTANCE_FT)
    .reduce(
      (current, { start, end }) =>
        appendRun(current, [replaceSettings(createPost(start), settings), createPost(end)]),
      styledPlan,
    );
  // Runs of old fence go first, so that drawing continues from the last new one.
  const addedRuns = nextPlan.runs.slice(styledPlan.runs.length);
  return finishEdit({ ...nextPlan, runs: [...addedRuns, ...styledPlan.runs] }, plan);
}

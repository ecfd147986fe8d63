import { listBoundsCorners } from '@/lib/geometry/bounds';
import { splitSegmentByRing } from '@/lib/geometry/clip';
import { fromFrame } from '@/lib/geometry/frame';
import { getDirection } from '@/lib/geometry/segment';
import type { Plan } from '@/lib/model/plan';
import type { EditResult } from '@/lib/plan/editResult';
import { createFenceParts, type FencePart } from '@/lib/plan/fenceParts';
import { deletePosts } from '@/lib/plan/postEdits';
import { finishEdit, finishSplit } from '@/lib/plan/runUpdates';
import { deleteSegments } from '@/lib/plan/segmentEdits';
import { listNewSegments, listSegments } from '@/lib/plan/segments';

import type { Corner } from '../clauses/features';
import { isolateParts } from './changeParts';

/** The cut reaches this many times its depth to either side, which spans an obtuse corner. */
const CUT_WIDTH_RATIO = 3;

/** Replaces the fence within `depthFt` of `corner`, measured along its bisector, with a chord. */
export function cutCorner(oldPlan: Plan, corner: Corner, depthFt: number): EditResult {
  const xAxis = getDirection({ start: corner.incoming, end: corner.outgoing });
  const maxY = CUT_WIDTH_RATIO * depthFt;
  const region = listBoundsCorners({ minX: -depthFt, maxX: depthFt, minY: -maxY, maxY }).map(
    (point) => fromFrame({ origin: corner.point, xAxis }, point),
  );
  const parts = listNewSegments(oldPlan).flatMap((segment) =>
    createFenceParts(segment, splitSegmentByRing(segment, region).inside),
  );
  const { plan, segmentIds } = isolateParts(oldPlan, parts);
  const cutIds = new Set(segmentIds);
  const listPostIds = (isCut: boolean): string[] =>
    listSegments(plan)
      .filter(({ id }) => cutIds.has(id) === isCut)
      .flatMap(({ start, end }) => [start.id, end.id]);
  const keptPostIds = new Set(listPostIds(false));
  const innerPostIds = new Set(listPostIds(true).filter((id) => !keptPostIds.has(id)));
  return finishEdit(deletePosts(plan, innerPostIds), oldPlan);
}

/** Deletes `parts`, with the gates in them. */
export function removeParts(oldPlan: Plan, parts: readonly FencePart[]): EditResult {
  const { plan, segmentIds } = isolateParts(oldPlan, parts);
  return finishSplit(deleteSegments(plan, segmentIds), oldPlan);
}

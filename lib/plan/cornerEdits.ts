import type { Point } from '@/lib/geometry/point';
import { listRingEdges } from '@/lib/geometry/polygon';
import { getClosestPoint, getPointAtFraction } from '@/lib/geometry/segment';
import type { Plan } from '@/lib/model/plan';
import type { Site } from '@/lib/model/site';
import { listCorners } from '@/lib/site/outline';
import { getLotLineName } from '@/lib/site/sideNames';

import type { EditResult } from './editResult';
import { addLotCorner, moveLotCorner, removeLotCorner } from './lotEdits';
import { setStructureOutline } from './structureEdits';

/** A corner of a structure, or without `structureId` of the lot. */
export type CornerReference = { structureId?: string; index: number };

export function listOutlineCorners({ lot, structures }: Site, structureId?: string): Point[] {
  if (structureId === undefined) return lot ? listCorners(lot) : [];
  return structures.find(({ id }) => id === structureId)?.ring ?? [];
}

/** "Front and right corner" for the lot, and "Corner 3" for a structure. */
export function getCornerName({ lot }: Site, { structureId, index }: CornerReference): string {
  if (structureId !== undefined || !lot) return `Corner ${index + 1}`;
  const previousIndex = (index + lot.lotLines.length - 1) % lot.lotLines.length;
  const names = [previousIndex, index].map((lotLineIndex) => getLotLineName(lot, lotLineIndex));
  const [first, second] = /^(Left|Right)/.test(names[0]) ? names.reverse() : names;
  const separator = /^(Front|Rear) (Left|Right)$/.test(`${first} ${second}`) ? ' ' : ' and ';
  return `${first}${separator}${second.toLowerCase()} corner`;
}

export function moveCorner(plan: Plan, corner: CornerReference, point: Point): EditResult {
  const { structureId, index } = corner;
  if (structureId === undefined) return moveLotCorner(plan, index, point);
  const ring = [...listOutlineCorners(plan.site, structureId)];
  ring[index] = point;
  return setStructureOutline(plan, structureId, ring);
}

/** Splits the side that starts at `corner`, nearest to `point` or in the middle. */
export function addCornerAfter(plan: Plan, corner: CornerReference, point?: Point): EditResult {
  const { structureId, index } = corner;
  if (structureId === undefined) return addLotCorner(plan, index, point);
  const ring = [...listOutlineCorners(plan.site, structureId)];
  const wall = listRingEdges(ring)[index];
  ring.splice(index + 1, 0, point ? getClosestPoint(wall, point) : getPointAtFraction(wall, 0.5));
  return setStructureOutline(plan, structureId, ring);
}

export function removeCorner(plan: Plan, { structureId, index }: CornerReference): EditResult {
  if (structureId === undefined) return removeLotCorner(plan, index);
  const ring = listOutlineCorners(plan.site, structureId).filter((_, other) => other !== index);
  return setStructureOutline(plan, structureId, ring);
}

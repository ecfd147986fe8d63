import { getClosestPathPoint } from '@/lib/geometry/path';
import type { Point } from '@/lib/geometry/point';
import type { Plan } from '@/lib/model/plan';
import { listNewSegments, type PlanSegment } from '@/lib/plan/segments';
import { isPointInLot, listLotEdges } from '@/lib/site/lotLines';
import { isBuilding, STRUCTURE_NAMES } from '@/lib/site/structures';
import { formatList } from '@/lib/text/format';

import { measureClearance } from './lotBoundary';

/** A mapped roof overhangs its walls, so a building this little over a line is not reported. */
const STRUCTURE_TOLERANCE_FT = 0.5;
const MAX_NAMED_SEGMENT_COUNT = 4;

/** The new fence that is partly or wholly outside the lot. */
export function listOutsideSegments(plan: Plan): PlanSegment[] {
  const { lot } = plan.site;
  return listNewSegments(plan).filter(
    (segment) => lot && measureClearance(segment, lot).outsideParts.length > 0,
  );
}

/** "Over the lot line: fence B and C, the shed", or null. A driveway may reach the street. */
export function describeOutsideItems(plan: Plan): string | null {
  const { lot, structures } = plan.site;
  if (!lot) return null;
  const isOutside = (point: Point): boolean =>
    !isPointInLot(lot, point) &&
    !getClosestPathPoint(listLotEdges(lot), point, STRUCTURE_TOLERANCE_FT);
  const structureNames = structures
    .filter((structure) => isBuilding(structure) || structure.kind === 'pool')
    .filter(({ ring }) => ring.some(isOutside))
    .map(({ kind }) => `the ${STRUCTURE_NAMES[kind].toLowerCase()}`);
  const labels = listOutsideSegments(plan).map(({ label }) => label);
  const fenceName =
    labels.length > MAX_NAMED_SEGMENT_COUNT
      ? `${labels.length} fence segments`
      : `fence ${formatList(labels)}`;
  const names = [...(labels.length > 0 ? [fenceName] : []), ...new Set(structureNames)];
  return names.length > 0 ? `Over the lot line: ${names.join(', ')}` : null;
}

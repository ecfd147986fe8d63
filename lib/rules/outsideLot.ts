import { getClosestPathPoint } from '@/lib/geometry/path';
import type { Point } from '@/lib/geometry/point';
import type { Segment } from '@/lib/geometry/segment';
import type { Plan } from '@/lib/model/plan';
import { listNewSegments } from '@/lib/plan/segments';
import { isPointInLot, listLotEdges } from '@/lib/site/lotLines';
import { isBuilding, STRUCTURE_NAMES } from '@/lib/site/structures';
import { formatList } from '@/lib/text/format';

import { measureClearance } from './lotBoundary';

/** A mapped roof overhangs its walls, so a building this little over a line is not reported. */
const STRUCTURE_TOLERANCE_FT = 0.5;
const MAX_NAMED_SEGMENT_COUNT = 4;

/** The stretches of new fence that are outside the lot, each with its segment's letter. */
export function listOutsideParts(plan: Plan): (Segment & { label: string })[] {
  const { lot } = plan.site;
  if (!lot) return [];
  return listNewSegments(plan).flatMap((segment) =>
    measureClearance(segment, lot).outsideParts.map((part) => ({ ...part, label: segment.label })),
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
    // Two public maps that disagree are not the user's doing.
    .filter(({ source }) => source === 'user' || lot.source !== 'county')
    .filter(({ ring }) => ring.some(isOutside))
    .map(({ kind }) => `the ${STRUCTURE_NAMES[kind].toLowerCase()}`);
  const labels = [...new Set(listOutsideParts(plan).map(({ label }) => label))];
  const fenceName =
    labels.length > MAX_NAMED_SEGMENT_COUNT
      ? `${labels.length} fence segments`
      : `fence ${formatList(labels)}`;
  const names = [...(labels.length > 0 ? [fenceName] : []), ...new Set(structureNames)];
  return names.length > 0 ? `Over the lot line: ${names.join(', ')}` : null;
}

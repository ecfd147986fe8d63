import { getClosestPathPoint } from '@/lib/geometry/path';
import { getDistance, type Point } from '@/lib/geometry/point';
import { listPathEdges, listRingEdges } from '@/lib/geometry/polygon';
import { getPointAtFraction, type Segment } from '@/lib/geometry/segment';
import { getPlan, type Job } from '@/lib/model/job';
import type { Plan } from '@/lib/model/plan';
import type { RecipientEdit } from '@/lib/model/property';
import { listNewSegments, type PlanSegment } from '@/lib/plan/segments';
import { getLotLinePath } from '@/lib/site/lotLines';
import { memoizeByReference } from '@/lib/utils/memoize';
import { clampNumber } from '@/lib/utils/numbers';

export type Recipient = RecipientEdit & {
  /** The segments that run along this neighbor's lot. Empty for a neighbor that the user added. */
  segments: PlanSegment[];
};

/** A fence farther than this from a lot line does not border it. */
const MAX_BORDER_DISTANCE_FT = 15;
/** Parcel maps leave gaps up to this width between adjoining lots. */
const MAX_PARCEL_GAP_FT = 3;
const SAMPLE_SPACING_FT = 5;
const MAX_SAMPLE_COUNT = 40;
/** The cosine of the widest angle at which a fence still runs along a lot line. */
const MIN_ALIGNMENT = 0.6;

export const BLANK_RECIPIENT: Recipient = {
  id: '',
  name: '',
  address: '',
  isIncluded: true,
  segments: [],
};

/** Whether part of `segment` follows `lineEdges`, beside `neighborEdges` when there are any. */
function isBordering(
  segment: PlanSegment,
  lineEdges: Segment[],
  neighborEdges: Segment[],
): boolean {
  const stepCount = clampNumber(
    Math.floor(segment.lengthFt / SAMPLE_SPACING_FT),
    1,
    MAX_SAMPLE_COUNT,
  );
  const projections = Array.from({ length: stepCount + 1 }, (_, index): Point | null => {
    const sample = getPointAtFraction(segment, index / stepCount);
    const projection = getClosestPathPoint(lineEdges, sample, MAX_BORDER_DISTANCE_FT)?.point;
    if (!projection) return null;
    if (neighborEdges.length === 0) return projection;
    return getClosestPathPoint(neighborEdges, projection, MAX_PARCEL_GAP_FT) ? projection : null;
  });
  const minAdvanceFt = (MIN_ALIGNMENT * segment.lengthFt) / stepCount;
  return projections.slice(1).some((end, index) => {
    const start = projections[index];
    return start && end && getDistance(start, end) >= minAdvanceFt;
  });
}

const listBorderedNeighbors = memoizeByReference((plan: Plan): Recipient[] => {
  const { lot } = plan.site;
  if (!lot) return [];
  const addresses = new Set(lot.lotLines.flatMap((lotLine) => lotLine.adjoiningAddresses));
  const neighbors = [...addresses].map((address) => {
    const lineEdges = lot.lotLines
      .filter((lotLine) => lotLine.adjoiningAddresses.includes(address))
      .flatMap((lotLine) => listPathEdges(getLotLinePath(lot, lotLine)));
    const neighborEdges = lot.neighbors
      .filter((neighbor) => neighbor.siteAddress === address)
      .flatMap((neighbor) => listRingEdges(neighbor.ring));
    const segments = listNewSegments(plan).filter((segment) =>
      isBordering(segment, lineEdges, neighborEdges),
    );
    return { id: `lot:${address}`, name: '', address, isIncluded: true, segments };
  });
  return neighbors.filter(({ segments }) => segments.length > 0);
});

/** The lots that the fence borders, with the user's changes, then the user's other neighbors. */
export function listRecipients(job: Job): Recipient[] {
  const plan = getPlan(job);
  const recipientsById = new Map(
    listBorderedNeighbors(plan).map((neighbor) => [neighbor.id, neighbor]),
  );
  for (const edit of job.property.recipientEdits) {
    recipientsById.set(edit.id, { ...edit, segments: recipientsById.get(edit.id)?.segments ?? [] });
  }
  return [...recipientsById.values()];
}

/** One copy per included recipient, or a single unaddressed copy when there is none. */
export function listLetterCopies(job: Job): Recipient[] {
  const recipients = listRecipients(job).filter((recipient) => recipient.isIncluded);
  return recipients.length > 0 ? recipients : [BLANK_RECIPIENT];
}

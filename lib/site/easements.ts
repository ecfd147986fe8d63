import {
  buildEdgeTree,
  type EdgeTree,
  listNearbyEdges,
  mayBeWithin,
} from '@/lib/geometry/edgeTree';
import { type Point } from '@/lib/geometry/point';
import { isPointInRing, listRingEdges } from '@/lib/geometry/polygon';
import { splitByProximity } from '@/lib/geometry/proximity';
import { getPointAtFraction, type Segment } from '@/lib/geometry/segment';
import type { Easement, Lot, Site } from '@/lib/model/site';
import { memoizeLatestCall } from '@/lib/utils/memoize';

import { getLotLineStrip } from './lotLines';
import { BOUNDARY_TOLERANCE_FT } from './yards/yardClipping';

type Strip = { ring: Point[]; tree: EdgeTree };

/** Touching the strip counts, so it is narrowed to leave out a fence on the easement's inner edge. */
function createStrip(lot: Lot, { lotLineIndex, widthFt }: Easement): Strip {
  const { ring } = getLotLineStrip(lot, lotLineIndex, widthFt - 2 * BOUNDARY_TOLERANCE_FT);
  return { ring, tree: buildEdgeTree(listRingEdges(ring)) };
}

function clipToStrip(segment: Segment, { ring, tree }: Strip): Segment[] {
  if (!mayBeWithin(tree, segment, BOUNDARY_TOLERANCE_FT)) return [];
  const edges = listNearbyEdges(tree, segment, BOUNDARY_TOLERANCE_FT);
  const { near, far } = splitByProximity(segment, edges, BOUNDARY_TOLERANCE_FT);
  const inside = far.filter((part) => isPointInRing(ring, getPointAtFraction(part, 0.5)));
  return [...near, ...inside];
}

/** Keyed by lot and easement, so dragging the house or the front yard line recomputes nothing. */
const listStrips = memoizeLatestCall((lot: Lot, easements: Easement[]): Strip[] =>
  easements.map((easement) => createStrip(lot, easement)),
);

const clipToStrips = memoizeLatestCall((segment: Segment, strips: Strip[]): Segment[] =>
  strips.flatMap((strip) => clipToStrip(segment, strip)),
);

/** The parts of `segment` inside a marked easement. They may overlap. */
export function listEasementParts({ lot, easements }: Site, segment: Segment): Segment[] {
  return lot ? clipToStrips(segment, listStrips(lot, easements)) : [];
}

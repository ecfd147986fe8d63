import { getSegmentFrame, toFrame } from '@/lib/geometry/frame';
import { joinOffsetEdges, type OffsetEdge } from '@/lib/geometry/offset';
import { getPathLength, simplifyPath } from '@/lib/geometry/path';
import { getCrossProduct, type Point, TOLERANCE_FT } from '@/lib/geometry/point';
import { listPathEdges } from '@/lib/geometry/polygon';
import {
  getDirection,
  getDistanceToSegment,
  getSegmentLength,
  type Segment,
} from '@/lib/geometry/segment';
import type { Lot, LotLineRole } from '@/lib/model/site';
import { memoizeByReference } from '@/lib/utils/memoize';
import { clampNumber } from '@/lib/utils/numbers';

import { getLotLinePath, isPointInLot, listLotEdges, type LotEdge } from './lotLines';

/** The distance to keep from a lot line with `role`, in feet. */
export type GetLotLineOffset = (role: LotLineRole, lotLineIndex: number) => number;

/** A chord may depart from a curved side by this fraction of the side's length, within the range. */
const CHORD_TOLERANCE = { fraction: 0.01, minFt: 1, maxFt: 3 };

const BEND_TOLERANCES_FT = [0.05, 0.2, 0.5];
const MIN_BEND_SPACING_FT = 50;
const MIN_BEND_EDGE_FT = 8;

/** `bulgeFt` is how far the vertices that the chord replaces reach past it into the lot. */
type Chord = LotEdge & { bulgeFt: number };

/** A side with a few slight bends keeps them, so that the offset is true. A curve becomes chords. */
function simplifySide(path: Point[]): Segment[] {
  const { fraction, minFt, maxFt } = CHORD_TOLERANCE;
  const lengthFt = getPathLength(path);
  const chords = listPathEdges(simplifyPath(path, clampNumber(lengthFt * fraction, minFt, maxFt)));
  const maxBendCount = Math.max(2, lengthFt / MIN_BEND_SPACING_FT);
  if (chords.length > maxBendCount) return chords;
  for (const toleranceFt of BEND_TOLERANCES_FT) {
    const edges = listPathEdges(simplifyPath(path, toleranceFt));
    const hasFewBends =
      edges.length - 1 <= maxBendCount &&
      edges.every((edge) => getSegmentLength(edge) >= MIN_BEND_EDGE_FT);
    if (hasFewBends) return edges;
  }
  return chords;
}

const listChords = memoizeByReference((lot: Lot): Chord[] =>
  lot.lotLines.flatMap((_, index) => listSideChords(lot, index)),
);

function listSideChords(lot: Lot, lotLineIndex: number): Chord[] {
  const path = getLotLinePath(lot, lot.lotLines[lotLineIndex]);
  return simplifySide(path).map((chord) => {
    const frame = getSegmentFrame(chord);
    const vertices = path.slice(path.indexOf(chord.start), path.lastIndexOf(chord.end));
    const bulgeFt = Math.max(0, ...vertices.map((vertex) => toFrame(frame, vertex).y));
    return { ...chord, lotLineIndex, bulgeFt };
  });
}

function isReflexCorner(incoming: Chord, outgoing: Chord): boolean {
  return getCrossProduct(getDirection(incoming), getDirection(outgoing)) < 0;
}

/** Both chords at a reflex corner pass its vertex, so both keep the larger of their two offsets. */
function listOffsetChords(lot: Lot, getOffset: GetLotLineOffset): (Chord & OffsetEdge)[] {
  const chords = listChords(lot);
  return chords.map((chord, index) => {
    const previous = chords[(index + chords.length - 1) % chords.length];
    const next = chords[(index + 1) % chords.length];
    const offsets = [
      chord,
      isReflexCorner(previous, chord) ? previous : chord,
      isReflexCorner(chord, next) ? next : chord,
    ].map(({ lotLineIndex }) => getOffset(lot.lotLines[lotLineIndex].role, lotLineIndex));
    return { ...chord, offsetFt: Math.max(...offsets) + chord.bulgeFt };
  });
}

/**
 * The lot's simplified boundary moved inward, as a closed counterclockwise chain. It crosses itself
 * where the lot is narrow, so `traceFace` extracts the usable area.
 */
export function listInsetEdges(lot: Lot, getOffset: GetLotLineOffset): LotEdge[] {
  const chords = listOffsetChords(lot, getOffset);
  const joints = chords.map((chord, index) =>
    joinOffsetEdges(chords[(index + chords.length - 1) % chords.length], chord),
  );
  return chords
    .flatMap(({ lotLineIndex }, index) => {
      const [end] = joints[(index + 1) % chords.length];
      return listPathEdges([...joints[index], end]).map((edge) => ({ ...edge, lotLineIndex }));
    })
    .filter(({ start, end }) => start.x !== end.x || start.y !== end.y);
}

/** Whether `point` is in the lot or on its boundary, and at least the offset from each lot line. */
export function isClearOfLotLines(lot: Lot, point: Point, getOffset: GetLotLineOffset): boolean {
  let isOnLot = isPointInLot(lot, point);
  for (const edge of listLotEdges(lot)) {
    const distanceFt = getDistanceToSegment(edge, point);
    if (
      distanceFt <
      getOffset(lot.lotLines[edge.lotLineIndex].role, edge.lotLineIndex) - 2 * TOLERANCE_FT
    )
      return false;
    isOnLot ||= distanceFt < 2 * TOLERANCE_FT;
  }
  return isOnLot;
}

import { doBoundsOverlap, expandBounds, getBounds } from '@/lib/geometry/bounds';
import { splitSegmentByRing } from '@/lib/geometry/clip';
import { getDistance, isSamePoint, type Point } from '@/lib/geometry/point';
import { listPathEdges } from '@/lib/geometry/polygon';
import {
  getDistanceToSegment,
  getPointAtFraction,
  intersectSegments,
  type Segment,
} from '@/lib/geometry/segment';
import type { FenceStyle } from '@/lib/model/fenceStyle';
import type { Gate, Plan } from '@/lib/model/plan';
import { getGateStyle } from '@/lib/plan/gates';
import { isBuilding, listWalls } from '@/lib/site/structures';
import { memoizeByReference } from '@/lib/utils/memoize';

import { buildFenceGeometry } from '../fenceGeometry';

/** A straight part of the standing fence that crosses no other part and enters no building. */
export type FencePiece = Segment & {
  segmentId: string;
  style: FenceStyle;
  heightFt: number;
  isNew: boolean;
  posts: Point[];
  gateKind: Gate['kind'] | null;
};

/** A fence this close to a wall runs along it, and stays. */
const WALL_TOLERANCE_FT = 0.05;
/** No real fence crosses itself this often. Past it, the rest is drawn uncut to bound the time. */
const MAX_CROSSING_COUNT = 200;

function listStandingPieces(plan: Plan): FencePiece[] {
  return buildFenceGeometry(plan).flatMap(({ segment, spans, linePosts, gates }) => {
    if (segment.constructionStatus === 'to_remove') return [];
    const { id: segmentId, heightFt, isNew, style } = segment;
    const panels = spans.map(({ start, end }): FencePiece => ({
      start,
      end,
      segmentId,
      style,
      heightFt,
      isNew,
      posts: [start, ...linePosts, end],
      gateKind: null,
    }));
    const leaves = gates.map(({ start, end, gate }): FencePiece => ({
      start,
      end,
      segmentId,
      heightFt,
      style: getGateStyle(plan, gate, segment),
      isNew: isNew || !gate.isExisting,
      posts: [start, end],
      gateKind: gate.kind,
    }));
    return [...panels, ...leaves];
  });
}

function removeIndoorParts(pieces: FencePiece[], { site }: Plan): FencePiece[] {
  const isAlongWall = (part: Segment): boolean =>
    listWalls(site).some((wall) =>
      [part.start, part.end].every((end) => getDistanceToSegment(wall, end) < WALL_TOLERANCE_FT),
    );
  return site.structures.filter(isBuilding).reduce((remainingPieces, { ring }) => {
    const bounds = getBounds(ring);
    return remainingPieces.flatMap((piece) => {
      if (!doBoundsOverlap(bounds, getBounds([piece.start, piece.end]))) return piece;
      const { inside, outside } = splitSegmentByRing(piece, ring);
      return [...outside, ...inside.filter(isAlongWall)].map((part) => ({ ...piece, ...part }));
    });
  }, pieces);
}

function splitAtCrossings(pieces: FencePiece[]): FencePiece[] {
  const boxes = pieces.map(({ start, end }) =>
    expandBounds(getBounds([start, end]), WALL_TOLERANCE_FT),
  );
  const indexes = [...pieces.keys()].sort((a, b) => boxes[a].minX - boxes[b].minX);
  const cuts = pieces.map((): Point[] => []);
  let crossingCount = 0;
  indexes.forEach((index, rank) => {
    for (
      let otherRank = rank + 1;
      otherRank < indexes.length && crossingCount < MAX_CROSSING_COUNT;
      otherRank++
    ) {
      const otherIndex = indexes[otherRank];
      if (boxes[otherIndex].minX > boxes[index].maxX) break;
      const crossing =
        doBoundsOverlap(boxes[index], boxes[otherIndex]) &&
        intersectSegments(pieces[index], pieces[otherIndex]);
      if (!crossing) continue;
      const point = getPointAtFraction(pieces[index], crossing.fractionA);
      for (const cutIndex of [index, otherIndex]) {
        const { start, end } = pieces[cutIndex];
        if (isSamePoint(point, start) || isSamePoint(point, end)) continue;
        cuts[cutIndex].push(point);
        crossingCount++;
      }
    }
  });
  return pieces.flatMap((piece, index) => {
    const points = cuts[index].sort(
      (a, b) => getDistance(piece.start, a) - getDistance(piece.start, b),
    );
    return listPathEdges([piece.start, ...points, piece.end]).map((part) => ({
      ...piece,
      ...part,
    }));
  });
}

/** The fence as it will stand: without what is to be removed, and cut so that it can be ordered by depth. */
export const listFencePieces = memoizeByReference((plan: Plan): FencePiece[] =>
  splitAtCrossings(removeIndoorParts(listStandingPieces(plan), plan)).map((piece) => ({
    ...piece,
    posts: piece.posts.filter((post) => getDistanceToSegment(piece, post) < WALL_TOLERANCE_FT),
  })),
);

// A placement is the rigid motion, given as a frame, that takes the user's drawing onto a new lot.
import { type Bounds, getBounds, getBoundsCenter } from '@/lib/geometry/bounds';
import { type Frame, fromFrame, PLANE_FRAME, toFrame } from '@/lib/geometry/frame';
import { getClosestPathPoint } from '@/lib/geometry/path';
import { addPoints, type Point, rotatePoint, subtractPoints } from '@/lib/geometry/point';
import { isPointInRing, listRingEdges } from '@/lib/geometry/polygon';
import { getPointAtFraction, type Segment } from '@/lib/geometry/segment';
import type { Plan } from '@/lib/model/plan';
import type { Lot, Site } from '@/lib/model/site';
import { listNewSegments, listPosts, type PlanSegment } from '@/lib/plan/segments';
import { getFrontFrame, isPointInLot, listLotEdges } from '@/lib/site/lotLines';
import { findHouse, isBuilding } from '@/lib/site/structures';
import { transformSite } from '@/lib/site/transformSite';

/** A fence may end at a wall or stand on a lot line, so it may be this far past either. */
const OVERLAP_TOLERANCE_FT = 0.5;
const SAMPLE_SPACING_FT = 2;
const MAX_SAMPLE_COUNT = 40;

export function getCenter(points: Point[]): Point {
  return getBoundsCenter(getBounds(points));
}

/** The placement that takes `source` to `target` and turns the drawing by `angleRad` around it. */
export function createPlacement(source: Point, target: Point, angleRad: number): Frame {
  return {
    origin: subtractPoints(target, rotatePoint(source, angleRad)),
    xAxis: rotatePoint(PLANE_FRAME.xAxis, angleRad),
  };
}

function moveLot(lot: Lot, movePoint: (point: Point) => Point): Lot {
  const moveRing = (ring: Point[]): Point[] => ring.map(movePoint);
  return {
    ...lot,
    ring: moveRing(lot.ring),
    holes: lot.holes.map(moveRing),
    otherParts: lot.otherParts.map(moveRing),
  };
}

/** Moves the fence and all else that the user drew. What came from the county stays. */
export function moveDrawing(plan: Plan, placement: Frame): Plan {
  const movePoint = (point: Point): Point => fromFrame(placement, point);
  const { lot, structures } = plan.site;
  const movedSite = transformSite(plan.site, movePoint);
  return {
    ...plan,
    runs: plan.runs.map((run) => ({
      ...run,
      posts: run.posts.map((post) => ({ ...post, ...movePoint(post) })),
    })),
    gates: plan.gates.map((gate) => ({ ...gate, lastCenter: movePoint(gate.lastCenter) })),
    site: {
      ...movedSite,
      lot: lot && lot.source !== 'county' ? moveLot(lot, movePoint) : lot,
      structures: structures.map((structure, index) =>
        structure.source === 'user' ? movedSite.structures[index] : structure,
      ),
    },
  };
}

function isPointMisplaced({ lot, structures }: Site, point: Point): boolean {
  const isPast = (edges: Segment[]): boolean =>
    !getClosestPathPoint(edges, point, OVERLAP_TOLERANCE_FT);
  if (lot && !isPointInLot(lot, point) && isPast(listLotEdges(lot))) return true;
  return structures.some(
    (structure) =>
      isBuilding(structure) &&
      isPointInRing(structure.ring, point) &&
      isPast(listRingEdges(structure.ring)),
  );
}

/** The new segments that leave the lot or run through a building. */
export function listMisplacedSegments(plan: Plan): PlanSegment[] {
  return listNewSegments(plan).filter((segment) => {
    const stepCount = Math.min(Math.ceil(segment.lengthFt / SAMPLE_SPACING_FT), MAX_SAMPLE_COUNT);
    return Array.from({ length: stepCount + 1 }).some((_, index) =>
      isPointMisplaced(plan.site, getPointAtFraction(segment, index / stepCount)),
    );
  });
}

/** The points of the user's drawing that a placement moves. */
export function listDrawnPoints(plan: Plan): Point[] {
  const { lot, structures, trees, notes } = plan.site;
  return [
    ...listPosts(plan),
    ...structures.flatMap(({ source, ring }) => (source === 'user' ? ring : [])),
    ...[...trees, ...notes].map(({ point }) => point),
    ...(lot?.source === 'survey' ? lot.ring : []),
  ];
}

/** Seen from the street: the middle of the lot's front, and that of the house's rear wall. */
function getAnchors(site: Site): { frame: Frame; front: Point | null; house: Point | null } {
  const frontFrame = site.lot && getFrontFrame(site.lot);
  const frame = frontFrame ?? PLANE_FRAME;
  const getLocalBounds = (ring: Point[]): Bounds =>
    getBounds(ring.map((point) => toFrame(frame, point)));
  const houseRing = findHouse(site)?.ring;
  const houseBounds = houseRing && getLocalBounds(houseRing);
  const lotBounds = frontFrame && site.lot && getLocalBounds(site.lot.ring);
  return {
    frame,
    front: lotBounds ? { x: getBoundsCenter(lotBounds).x, y: 0 } : null,
    house: houseBounds ? { x: getBoundsCenter(houseBounds).x, y: houseBounds.maxY } : null,
  };
}

function getAngle({ xAxis }: Frame): number {
  return Math.atan2(xAxis.y, xAxis.x);
}

/**
 * The placements of `plan` on `site` worth trying, best first. `isAligned` is true if the front and
 * the house are known on both sides; otherwise they are only a start for the user.
 */
export function listPlacements(
  plan: Plan,
  site: Site,
): { placements: Frame[]; isAligned: boolean } {
  const [source, target] = [plan.site, site].map(getAnchors);
  const angleRad = getAngle(target.frame) - getAngle(source.frame);
  const anchorPairs: [Point, Point][] = [];
  if (source.house && target.house) anchorPairs.push([source.house, target.house]);
  if (source.front && target.front) {
    if (source.house && target.house) {
      anchorPairs.push([
        addPoints(source.front, { x: 0, y: source.house.y }),
        addPoints(target.front, { x: 0, y: target.house.y }),
      ]);
    }
    anchorPairs.push([source.front, target.front]);
  }
  const placements = anchorPairs.map(([sourcePoint, targetPoint]) =>
    createPlacement(
      fromFrame(source.frame, sourcePoint),
      fromFrame(target.frame, targetPoint),
      angleRad,
    ),
  );
  const drawnPoints = plan.site.lot?.ring ?? listDrawnPoints(plan);
  if (placements.length === 0 && site.lot && drawnPoints.length > 0) {
    placements.push(createPlacement(getCenter(drawnPoints), getCenter(site.lot.ring), angleRad));
  }
  const isAligned = [source, target].every(({ front, house }) => front && house);
  return { placements, isAligned };
}

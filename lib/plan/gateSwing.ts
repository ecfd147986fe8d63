import { getDistance, type Point, translatePoint } from '@/lib/geometry/point';
import { isPointInRing } from '@/lib/geometry/polygon';
import { getLeftNormal, getPointAtFraction, type Segment } from '@/lib/geometry/segment';
import type { Site, Structure } from '@/lib/model/site';
import { isBuilding } from '@/lib/site/structures';

import type { GateOpening } from './layout';

export type GateGeometry = GateOpening & {
  center: Point;
  /** The unit vector toward the side that the gate opens to. */
  swingNormal: Point;
  /** Each leaf fully open, from its hinge to its tip. */
  leaves: Segment[];
  /** The path of each leaf's tip, from closed to open. */
  arcs: Point[][];
};

const ARC_STEP_COUNT = 10;

function buildSwingArc(hinge: Point, latch: Point, swingNormal: Point): Point[] {
  const radiusFt = getDistance(hinge, latch);
  return Array.from({ length: ARC_STEP_COUNT + 1 }, (_, step) => {
    const angleRad = (step / ARC_STEP_COUNT) * (Math.PI / 2);
    const base = getPointAtFraction({ start: hinge, end: latch }, Math.cos(angleRad));
    return translatePoint(base, swingNormal, radiusFt * Math.sin(angleRad));
  });
}

export function buildGateGeometry(opening: GateOpening): GateGeometry {
  const { gate, start, end } = opening;
  const center = getPointAtFraction(opening, 0.5);
  const swingNormal = getLeftNormal(
    gate.swingSide === 'left' ? opening : { start: end, end: start },
  );
  const isDouble = gate.kind === 'double';
  const hinges = isDouble ? [start, end] : [opening[gate.hingeEdge]];
  const latchEdge = gate.hingeEdge === 'start' ? end : start;
  const arcs = hinges.map((hinge) =>
    buildSwingArc(hinge, isDouble ? center : latchEdge, swingNormal),
  );
  const leaves = hinges.map((hinge, index) => ({ start: hinge, end: arcs[index][ARC_STEP_COUNT] }));
  return { ...opening, center, swingNormal, leaves, arcs };
}

/** The building that a gate's swing `arcs` enter. The ends of an arc may touch a wall. */
export function findSwingObstacle(site: Site, arcs: Point[][]): Structure | undefined {
  const points = arcs.flatMap((arc) => arc.slice(1, -1));
  return site.structures
    .filter(isBuilding)
    .find(({ ring }) => points.some((point) => isPointInRing(ring, point)));
}

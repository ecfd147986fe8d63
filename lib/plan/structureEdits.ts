import { doBoundsOverlap, getBounds } from '@/lib/geometry/bounds';
import { findCrossingPaths } from '@/lib/geometry/crossings';
import { fromFrame, toFrame } from '@/lib/geometry/frame';
import { simplifyPath } from '@/lib/geometry/path';
import { addPoints, isSamePoint, type Point } from '@/lib/geometry/point';
import { getSignedArea, listRingEdges } from '@/lib/geometry/polygon';
import { createRotation } from '@/lib/geometry/transform';
import type { Plan } from '@/lib/model/plan';
import type { Structure } from '@/lib/model/site';
import {
  createStructure,
  findHouse,
  getStructureBox,
  getStructureCenter,
  MIN_STRUCTURE_SIZE_FT,
} from '@/lib/site/structures';
import { formatNumber } from '@/lib/text/format';
import { clampNumber } from '@/lib/utils/numbers';

import { type EditResult, isRefusal } from './editResult';
import { validateSize } from './limits';
import { updateSite } from './siteEdits';

export const STRUCTURE_SIZE_RANGE = { minFt: MIN_STRUCTURE_SIZE_FT, maxFt: 1000 };
const MAX_STRUCTURE_COUNT = 50;
export const MAX_STRUCTURE_CORNER_COUNT = 100;

export function addStructure(plan: Plan, structure: Structure): EditResult {
  if (plan.site.structures.length >= MAX_STRUCTURE_COUNT) {
    return { message: `A plan can have up to ${MAX_STRUCTURE_COUNT} structures.` };
  }
  return updateSite(plan, { structures: [...plan.site.structures, structure] });
}

function updateRing(
  plan: Plan,
  structureId: string,
  getRing: (structure: Structure) => Point[],
): Plan {
  const target = plan.site.structures.find(({ id }) => id === structureId);
  if (!target) return plan;
  const ring = getRing(target);
  const isUnchanged =
    ring.length === target.ring.length &&
    ring.every((point, index) => isSamePoint(point, target.ring[index]));
  if (isUnchanged) return plan;
  const structures = plan.site.structures.map((structure): Structure =>
    structure === target ? { ...target, source: 'user', ring } : structure,
  );
  return updateSite(plan, { structures });
}

export function moveStructure(plan: Plan, structureId: string, delta: Point): Plan {
  return updateRing(plan, structureId, ({ ring }) => ring.map((point) => addPoints(point, delta)));
}

/** Scales the outline along its walls. The box corner at `fixedCornerIndex` does not move. */
function scaleRing(
  structure: Structure,
  fixedCornerIndex: number,
  widthFt: number,
  depthFt: number,
): Point[] {
  const box = getStructureBox(structure);
  const frame = { ...box.frame, origin: box.corners[fixedCornerIndex] };
  return structure.ring.map((point) => {
    const { x, y } = toFrame(frame, point);
    return fromFrame(frame, { x: (x * widthFt) / box.widthFt, y: (y * depthFt) / box.depthFt });
  });
}

/** Resizes to whole feet by moving one corner of `getStructureBox` toward `point`. */
export function dragStructureCorner(
  plan: Plan,
  structureId: string,
  cornerIndex: number,
  point: Point,
): Plan {
  return updateRing(plan, structureId, (structure) => {
    const box = getStructureBox(structure);
    const fixedCornerIndex = (cornerIndex + 2) % box.corners.length;
    const frame = { ...box.frame, origin: box.corners[fixedCornerIndex] };
    const [corner, target] = [toFrame(frame, box.corners[cornerIndex]), toFrame(frame, point)];
    const getSize = (axis: 'x' | 'y'): number =>
      clampNumber(
        Math.round(target[axis] * Math.sign(corner[axis])),
        STRUCTURE_SIZE_RANGE.minFt,
        STRUCTURE_SIZE_RANGE.maxFt,
      );
    return scaleRing(structure, fixedCornerIndex, getSize('x'), getSize('y'));
  });
}

export function setStructureSize(
  plan: Plan,
  structureId: string,
  widthFt: number,
  depthFt: number,
): EditResult {
  const message =
    validateSize('a width', widthFt, STRUCTURE_SIZE_RANGE) ??
    validateSize('a depth', depthFt, STRUCTURE_SIZE_RANGE);
  if (message) return { message };
  return updateRing(plan, structureId, (structure) => scaleRing(structure, 0, widthFt, depthFt));
}

/** Turns a structure counterclockwise about the center of its box. */
export function rotateStructure(plan: Plan, structureId: string, angleRad: number): Plan {
  return updateRing(plan, structureId, (structure) =>
    structure.ring.map(createRotation(getStructureCenter(structure), angleRad)),
  );
}

/** Gives a structure any outline, in either direction, that does not cross itself. */
export function setStructureOutline(plan: Plan, structureId: string, ring: Point[]): EditResult {
  if (ring.length < 3) return { message: 'An outline needs at least three corners.' };
  const oldCornerCount = plan.site.structures.find(({ id }) => id === structureId)?.ring.length;
  if (ring.length > Math.max(MAX_STRUCTURE_CORNER_COUNT, oldCornerCount ?? 0)) {
    return { message: `An outline can have up to ${MAX_STRUCTURE_CORNER_COUNT} corners.` };
  }
  const walls = listRingEdges(ring);
  if (walls.some(({ start, end }) => isSamePoint(start, end))) {
    return { message: 'There’s already a corner here.' };
  }
  const crossing = findCrossingPaths(walls.map(({ start, end }) => [start, end]));
  if (crossing) return { message: `Wall ${crossing[0] + 1} would cross wall ${crossing[1] + 1}.` };
  const area = getSignedArea(ring);
  const { minX, minY, maxX, maxY } = getBounds(ring);
  const { minFt, maxFt } = STRUCTURE_SIZE_RANGE;
  if (Math.abs(area) < minFt ** 2 || Math.max(maxX - minX, maxY - minY) > maxFt) {
    return { message: `A structure can be from ${minFt} to ${formatNumber(maxFt, 0)} ft across.` };
  }
  return updateRing(plan, structureId, () => (area > 0 ? ring : [...ring].reverse()));
}

const TRACING_TOLERANCE_FT = 0.1;

/** Adds a structure with the traced outline. A traced house replaces the house that it covers. */
export function addTracedStructure(plan: Plan, kind: Structure['kind'], ring: Point[]): EditResult {
  const simplifiedRing = simplifyPath([...ring, ring[0]], TRACING_TOLERANCE_FT).slice(0, -1);
  const house = findHouse(plan.site);
  const isCovered = house && doBoundsOverlap(getBounds(house.ring), getBounds(ring));
  if (kind === 'house' && isCovered) return setStructureOutline(plan, house.id, simplifiedRing);
  const structure = createStructure(plan.site, kind);
  // The outline is validated and oriented as a change to a default structure.
  const result = addStructure(plan, structure);
  return isRefusal(result) ? result : setStructureOutline(result, structure.id, simplifiedRing);
}

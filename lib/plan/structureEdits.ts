import { fromFrame, toFrame } from '@/lib/geometry/frame';
import { addPoints, isSamePoint, type Point } from '@/lib/geometry/point';
import type { Plan } from '@/lib/model/plan';
import type { Structure } from '@/lib/model/site';
import { getStructureBox, MIN_STRUCTURE_SIZE_FT } from '@/lib/site/structures';
import { clampNumber } from '@/lib/utils/numbers';

import type { EditResult } from './editResult';
import { validateSize } from './limits';
import { updateSite } from './siteEdits';

const SIZE_RANGE = { minFt: MIN_STRUCTURE_SIZE_FT, maxFt: 1000 };

export function addStructure(plan: Plan, structure: Structure): Plan {
  return updateSite(plan, { structures: [...plan.site.structures, structure] });
}

export function removeStructure(plan: Plan, structureId: string): Plan {
  const structures = plan.site.structures.filter(({ id }) => id !== structureId);
  return structures.length === plan.site.structures.length
    ? plan
    : updateSite(plan, { structures });
}

function updateRing(
  plan: Plan,
  structureId: string,
  getRing: (structure: Structure) => Point[],
): Plan {
  const target = plan.site.structures.find(({ id }) => id === structureId);
  if (!target) return plan;
  const ring = getRing(target);
  if (ring.every((point, index) => isSamePoint(point, target.ring[index]))) return plan;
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
        SIZE_RANGE.minFt,
        SIZE_RANGE.maxFt,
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
    validateSize('a width', widthFt, SIZE_RANGE) ?? validateSize('a depth', depthFt, SIZE_RANGE);
  if (message) return { message };
  return updateRing(plan, structureId, (structure) => scaleRing(structure, 0, widthFt, depthFt));
}

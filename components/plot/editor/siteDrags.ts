import { getClosestPathPoint } from '@/lib/geometry/path';
import { addPoints, getDistance } from '@/lib/geometry/point';
import { listPathEdges } from '@/lib/geometry/polygon';
import type { Plan } from '@/lib/model/plan';
import type { Structure } from '@/lib/model/site';
import { isRefusal } from '@/lib/plan/editResult';
import { hitTestStructure } from '@/lib/plan/hitTesting';
import { setFrontYardDepth } from '@/lib/plan/siteEdits';
import { snapDelta } from '@/lib/plan/snapping';
import { dragStructureCorner, moveStructure } from '@/lib/plan/structureEdits';
import { getStructureBox } from '@/lib/site/structures';
import { computeYardZones, getFrontYardDepthAt } from '@/lib/site/yardZones';
import { formatFeet, formatLength } from '@/lib/text/format';
import { MIN_TOUCH_SIZE } from '@/lib/theme/tokens';

import { describeMove } from './fenceDrags';
import { getSelectedStructure } from './selection';
import type { Drag, Selection } from './store';
import type { Touch } from './taps';

function findResizeDrag(plan: Plan, structure: Structure, { point, scale }: Touch): Drag | null {
  const { corners, widthFt, depthFt } = getStructureBox(structure);
  // The middle of a small structure must still move it.
  const radiusFt = Math.min(MIN_TOUCH_SIZE / 2 / scale, Math.hypot(widthFt, depthFt) / 3);
  const cornerIndex = corners.findIndex((corner) => getDistance(corner, point) <= radiusFt);
  if (cornerIndex < 0) return null;
  const selection: Selection = { kind: 'structure', id: structure.id };
  return {
    selection,
    getFrame(delta) {
      const anchor = addPoints(corners[cornerIndex], delta);
      const draft = dragStructureCorner(plan, structure.id, cornerIndex, anchor);
      const box = getStructureBox(getSelectedStructure(draft, selection) ?? structure);
      const readout = `${formatLength(box.widthFt)} × ${formatLength(box.depthFt)}`;
      return { plan: draft, anchor, readout };
    },
  };
}

function findMoveDrag(plan: Plan, { point, scale }: Touch): Drag | null {
  const structure = hitTestStructure(plan, point, scale);
  if (!structure) return null;
  return {
    selection: { kind: 'structure', id: structure.id },
    getFrame(rawDelta) {
      const delta = snapDelta(rawDelta);
      const draft = moveStructure(plan, structure.id, delta);
      return { plan: draft, anchor: addPoints(point, delta), readout: describeMove(delta) };
    },
  };
}

function findFrontYardDrag(plan: Plan, { point, scale }: Touch): Drag | null {
  const line = computeYardZones(plan.site).frontYards.at(0)?.line ?? [];
  const closest = getClosestPathPoint(listPathEdges(line), point, MIN_TOUCH_SIZE / 2 / scale);
  if (!closest) return null;
  return {
    selection: null,
    getFrame(delta) {
      const anchor = addPoints(closest.point, delta);
      const depthFt = Math.max(1, Math.round(getFrontYardDepthAt(plan.site, anchor) ?? 0));
      const result = setFrontYardDepth(plan, depthFt);
      if (isRefusal(result)) return null;
      return { plan: result, anchor, readout: `Front yard ${formatFeet(depthFt)} deep` };
    },
  };
}

export function findSiteDrag(plan: Plan, selection: Selection | null, touch: Touch): Drag | null {
  const structure = getSelectedStructure(plan, selection);
  return (
    (structure && findResizeDrag(plan, structure, touch)) ??
    findMoveDrag(plan, touch) ??
    findFrontYardDrag(plan, touch)
  );
}

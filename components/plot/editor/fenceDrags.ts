import type { CanvasTouch } from '@/components/plan/canvas/useCanvasGesture';
import type { DragTarget } from '@/lib/drawing/dragTargets';
import { getClosestPathPoint } from '@/lib/geometry/path';
import { addPoints, getDotProduct, type Point, translatePoint } from '@/lib/geometry/point';
import { getClosestPoint, getLeftNormal, getPointAtFraction } from '@/lib/geometry/segment';
import type { Gate, Plan, Post } from '@/lib/model/plan';
import { isRefusal } from '@/lib/plan/editResult';
import { findGateSegment, moveGate } from '@/lib/plan/gates';
import { hitTestFence } from '@/lib/plan/hitTesting';
import { computeLayout } from '@/lib/plan/layout';
import { movePost } from '@/lib/plan/postEdits';
import { moveRun } from '@/lib/plan/runEdits';
import { listPosts, type PlanSegment } from '@/lib/plan/segments';
import { snapDelta, snapPoint } from '@/lib/plan/snapping';
import { isPointInLot, listLotEdges } from '@/lib/site/lotLines';
import { formatFeet, formatLength } from '@/lib/text/format';
import { MIN_TOUCH_SIZE } from '@/lib/theme/tokens';
import { roundNumber } from '@/lib/utils/numbers';

import { listSegmentsAtPost, listSelectedSegments } from './selection';
import type { Drag, Selection } from './store';

const SNAP_NAMES: Record<ReturnType<typeof snapPoint>['kind'], string | undefined> = {
  post: 'On a post',
  corner: 'On the corner',
  lot_line: 'On the lot line',
  wall: 'Against the wall',
  fence: 'On the fence',
  right_angle: undefined,
  whole_foot: undefined,
};

function describeLotDistance({ site: { lot } }: Plan, point: Point): string | undefined {
  const closest = lot && getClosestPathPoint(listLotEdges(lot), point);
  if (!lot || !closest) return undefined;
  const { distanceFt } = closest;
  if (roundNumber(distanceFt, 1) === 0) return SNAP_NAMES.lot_line;
  const side = isPointInLot(lot, point) ? 'inside' : 'outside';
  return `${formatLength(distanceFt)} ${side} the lot line`;
}

function describeMove(delta: Point): string {
  return `Moved ${formatLength(Math.hypot(delta.x, delta.y))}`;
}

function createPostDrag(plan: Plan, post: Post, scale: number): Drag {
  return {
    selection: { kind: 'post', id: post.id },
    getFrame(delta) {
      const options = { pointsPerFoot: scale, movingPostId: post.id };
      const { point, kind, guides } = snapPoint(plan, addPoints(post, delta), options);
      const result = movePost(plan, post.id, point);
      if (isRefusal(result)) return null;
      const lengths = listSegmentsAtPost(result, post.id).map(({ lengthFt }) =>
        formatLength(lengthFt),
      );
      return {
        plan: result,
        anchor: point,
        readout: lengths.join(' · ') || describeMove(delta),
        readoutDetail: SNAP_NAMES[kind] ?? describeLotDistance(plan, point),
        guides,
        snapKey: kind === 'whole_foot' ? undefined : `${kind}-${guides.length}`,
      };
    },
  };
}

function createGateDrag(plan: Plan, gate: Gate, segment: PlanSegment): Drag {
  return {
    selection: null,
    getFrame(delta) {
      const result = moveGate(plan, gate.id, addPoints(gate.lastCenter, delta));
      if (isRefusal(result)) return null;
      const moved = result.gates.find(({ id }) => id === gate.id) ?? gate;
      const remainderFt = segment.lengthFt - moved.offsetFt - moved.widthFt;
      return {
        plan: result,
        anchor: moved.lastCenter,
        readout: `${formatFeet(gate.widthFt)} gate`,
        readoutDetail: `${formatLength(moved.offsetFt)} and ${formatLength(remainderFt)} from the ends`,
      };
    },
  };
}

/** Moves `segment` sideways by whole feet; its neighbors stretch to follow. */
function createSegmentDrag(plan: Plan, segment: PlanSegment, touchPoint: Point): Drag {
  const normal = getLeftNormal(segment);
  return {
    selection: { kind: 'segment', id: segment.id },
    getFrame(delta) {
      const offsetFt = Math.round(getDotProduct(delta, normal));
      let draft = plan;
      for (const post of [segment.start, segment.end]) {
        const result = movePost(draft, post.id, translatePoint(post, normal, offsetFt));
        if (isRefusal(result)) return null;
        draft = result;
      }
      const anchor = translatePoint(getClosestPoint(segment, touchPoint), normal, offsetFt);
      return {
        plan: draft,
        anchor,
        readout: describeMove({ x: offsetFt, y: 0 }),
        readoutDetail: describeLotDistance(plan, anchor),
      };
    },
  };
}

function createRunDrag(plan: Plan, runId: string, touchPoint: Point): Drag {
  return {
    selection: { kind: 'run', id: runId },
    getFrame(rawDelta) {
      const delta = snapDelta(rawDelta);
      const anchor = addPoints(touchPoint, delta);
      const result = moveRun(plan, runId, delta);
      return isRefusal(result) ? null : { plan: result, anchor, readout: describeMove(delta) };
    },
  };
}

/** Posts and gates always drag. A segment or a run drags only when selected, and otherwise pans. */
export function listFenceDragTargets(
  plan: Plan,
  selection: Selection | null,
  scale: number,
): DragTarget[] {
  const radiusFt = MIN_TOUCH_SIZE / 2 / scale;
  const paths = [
    ...listPosts(plan).map((post) => [post]),
    ...computeLayout(plan).segmentLayouts.flatMap(({ openings }) =>
      openings.map((opening) => {
        // A wide gate's target reaches its posts, and no farther.
        const reach = Math.max(0, 0.5 - radiusFt / opening.gate.widthFt);
        return [0.5 - reach, 0.5 + reach].map((fraction) => getPointAtFraction(opening, fraction));
      }),
    ),
    ...listSelectedSegments(plan, selection).map(({ start, end }) => [start, end]),
  ];
  return paths.map((path) => ({ path, radiusFt }));
}

/** What a touch on one of `listFenceDragTargets` moves. */
export function findFenceDrag(
  plan: Plan,
  selection: Selection | null,
  { point, scale }: CanvasTouch,
): Drag | null {
  const hit = hitTestFence(plan, point, scale);
  if (hit?.kind === 'gate') {
    const segment = findGateSegment(plan, hit.gate);
    return segment ? createGateDrag(plan, hit.gate, segment) : null;
  }
  if (hit?.kind === 'post' && hit.run.id !== selection?.id) {
    return createPostDrag(plan, hit.post, scale);
  }
  if (selection?.kind === 'run') return createRunDrag(plan, selection.id, point);
  const [segment] = listSelectedSegments(plan, selection);
  return segment ? createSegmentDrag(plan, segment, point) : null;
}

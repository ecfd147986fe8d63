import { getDotProduct, type Point } from '@/lib/geometry/point';
import { RADIANS_PER_DEGREE } from '@/lib/geometry/projection';
import { getDirection } from '@/lib/geometry/segment';
import type { Gate, Plan } from '@/lib/model/plan';
import {
  computeLayout,
  getGateInterval,
  getSpanSizeKey,
  listSpanIntervals,
} from '@/lib/plan/layout';
import { MIN_SEGMENT_LENGTH_FT } from '@/lib/plan/limits';
import type { Interval } from '@/lib/plan/overlaps';
import type { PlanSegment } from '@/lib/plan/segments';
import { groupValues } from '@/lib/utils/groupValues';
import { memoizeByReference } from '@/lib/utils/memoize';

import { isStepped } from './slope';

/** One end of a span or gate. Ends that need the same post are the same object. */
export type Connection = {
  index: number;
  segmentId: string;
  /** The segment's, also for a gate with its own style. */
  styleId: string;
  gate: Gate | null;
  /** The ground is lower here than at the other end of a level gate or stepped span. */
  isDownhill: boolean;
};

/** `count` positions at which the same `connections` meet. */
export type Joint = {
  connections: Connection[];
  /** The styles that have exactly two spans here, in a straight line. */
  straightStyleIds: string[];
  count: number;
};

/** `count` spans of one segment that have the same size. `exactFt` is the first one's length. */
export type SpanLength = { exactFt: number; count: number };

/** What a takeoff needs of the new fence's geometry. It holds for any material and spacing. */
export type FenceMeasures = {
  /** A segment that is not new has only its new gates. */
  segments: { segmentId: string; spanLengths: SpanLength[]; gates: Gate[] }[];
  joints: Joint[];
};

/** A connection, and its direction away from the post. The spans of a segment share two. */
type Arm = { connection: Connection; direction: Point };

/** The position of one post, and what meets there. */
type PostNode = Point & { arms: Arm[] };

/** A line post takes a bend of up to 10°. The margin keeps rounding from deciding that case. */
const MIN_STRAIGHT_COSINE = Math.cos(10.001 * RADIANS_PER_DEGREE);
/** The layout leaves out a shorter span, so its two ends are one post. */
const MERGE_DISTANCE_FT = MIN_SEGMENT_LENGTH_FT;
const CELLS_PER_FT = 2;
/** Makes one key of a cell's column and row. Distant cells may share a key. */
const CELL_KEY_FACTOR = 16_384;

/** Returns a function that gives the same object for ends that need the same post. */
function createConnectionCache(): (
  segment: PlanSegment,
  gate: Gate | null,
  isLower: boolean,
) => Connection {
  const connectionsByKey = new Map<string, Connection>();
  return (segment, gate, isLower) => {
    const { id: segmentId, style, heightFt } = segment;
    const isLevel = gate !== null || isStepped(segment);
    const key = isLevel ? `${segmentId}:${gate?.id}:${isLower}` : `${style.id}:${heightFt}`;
    const connection = connectionsByKey.get(key) ?? {
      index: connectionsByKey.size,
      segmentId,
      styleId: style.id,
      gate,
      isDownhill: isLevel && isLower,
    };
    connectionsByKey.set(key, connection);
    return connection;
  };
}

/** `getNode` finds or adds the node at a position. It runs for every span, so it takes scalars. */
function createNodeGrid(): { nodes: PostNode[]; getNode(x: number, y: number): PostNode } {
  const nodes: PostNode[] = [];
  const nodesByCell = new Map<number, PostNode[]>();
  const reach = MERGE_DISTANCE_FT * CELLS_PER_FT;
  const getNode = (x: number, y: number): PostNode => {
    const cellX = x * CELLS_PER_FT;
    const cellY = y * CELLS_PER_FT;
    const candidates = nodesByCell.get(Math.floor(cellX) * CELL_KEY_FACTOR + Math.floor(cellY));
    for (let index = 0; candidates && index < candidates.length; index++) {
      const dx = candidates[index].x - x;
      const dy = candidates[index].y - y;
      if (dx * dx + dy * dy < MERGE_DISTANCE_FT * MERGE_DISTANCE_FT) return candidates[index];
    }
    const node: PostNode = { x, y, arms: [] };
    nodes.push(node);
    // The node is listed in every cell that holds a point within reach of it.
    for (let column = Math.floor(cellX - reach); column <= cellX + reach; column++) {
      for (let row = Math.floor(cellY - reach); row <= cellY + reach; row++) {
        const cellNodes = nodesByCell.get(column * CELL_KEY_FACTOR + row);
        if (cellNodes) cellNodes.push(node);
        else nodesByCell.set(column * CELL_KEY_FACTOR + row, [node]);
      }
    }
    return node;
  };
  return { nodes, getNode };
}

type SegmentParts = { segment: PlanSegment; spanIntervals: Interval[]; gates: Gate[] };

function listNodes(segmentParts: SegmentParts[]): PostNode[] {
  const getConnection = createConnectionCache();
  const { nodes, getNode } = createNodeGrid();
  for (const { segment, spanIntervals, gates } of segmentParts) {
    const { start, elevationChangeFt } = segment;
    const { x, y } = getDirection(segment);
    const addArms = (intervals: Interval[], gate: Gate | null): void => {
      const forward = {
        connection: getConnection(segment, gate, elevationChangeFt > 0),
        direction: { x, y },
      };
      const backward = {
        connection:
          elevationChangeFt === 0
            ? forward.connection
            : getConnection(segment, gate, elevationChangeFt < 0),
        direction: { x: -x, y: -y },
      };
      let node: PostNode | undefined;
      let nodeOffsetFt = NaN;
      for (const { startFt, endFt } of intervals) {
        if (!node || startFt !== nodeOffsetFt)
          node = getNode(start.x + x * startFt, start.y + y * startFt);
        node.arms.push(forward);
        node = getNode(start.x + x * endFt, start.y + y * endFt);
        node.arms.push(backward);
        nodeOffsetFt = endFt;
      }
    };
    addArms(spanIntervals, null);
    for (const gate of gates) addArms([getGateInterval(gate)], gate);
  }
  return nodes;
}

function isStraight(arms: Arm[]): boolean {
  return (
    arms.length === 2 && -getDotProduct(arms[0].direction, arms[1].direction) >= MIN_STRAIGHT_COSINE
  );
}

function listStraightStyleIds(arms: Arm[]): string[] {
  if (arms.length <= 2 && !isStraight(arms)) return [];
  const spanArms = arms.filter(({ connection }) => connection.gate === null);
  return groupValues(spanArms, ({ connection }) => connection.styleId)
    .filter(isStraight)
    .map((group) => group[0].connection.styleId);
}

function listJoints(nodes: PostNode[]): Joint[] {
  const jointsByKey = new Map<string, Joint>();
  for (const { arms } of nodes) {
    let key = '';
    let isUniform = true;
    for (let index = 0; index < arms.length; index++) {
      key += `${arms[index].connection.index}:`;
      isUniform &&= arms[index].connection === arms[0].connection;
    }
    const straightStyleIds = isUniform && arms.length !== 2 ? [] : listStraightStyleIds(arms);
    if (straightStyleIds.length > 0) key += straightStyleIds.join();
    const joint = jointsByKey.get(key);
    if (joint) {
      joint.count++;
    } else {
      const connections = arms.map(({ connection }) => connection);
      jointsByKey.set(key, { connections, straightStyleIds, count: 1 });
    }
  }
  return [...jointsByKey.values()];
}

function countSpanLengths({ segment, spanIntervals }: SegmentParts): SpanLength[] {
  const lengthsFt = spanIntervals.map(({ startFt, endFt }) => endFt - startFt);
  return groupValues(lengthsFt, (exactFt) => getSpanSizeKey(segment, exactFt)).map((group) => ({
    exactFt: group[0],
    count: group.length,
  }));
}

export const measureFence = memoizeByReference((plan: Plan): FenceMeasures => {
  const segmentParts = computeLayout(plan).segmentLayouts.map((layout) => ({
    segment: layout.segment,
    spanIntervals: layout.segment.isNew ? listSpanIntervals(layout) : [],
    gates: layout.newOpenings.map(({ gate }) => gate),
  }));
  return {
    segments: segmentParts.map((parts) => ({
      segmentId: parts.segment.id,
      spanLengths: countSpanLengths(parts),
      gates: parts.gates,
    })),
    joints: listJoints(listNodes(segmentParts)),
  };
});

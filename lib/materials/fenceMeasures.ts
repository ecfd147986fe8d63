import { getDistance, getDotProduct, type Point } from '@/lib/geometry/point';
import { RADIANS_PER_DEGREE } from '@/lib/geometry/projection';
import { getDirection } from '@/lib/geometry/segment';
import type { Gate, Plan } from '@/lib/model/plan';
import { computeLayout, type SegmentLayout } from '@/lib/plan/layout';
import { MIN_SEGMENT_LENGTH_FT } from '@/lib/plan/limits';
import type { PlanSegment } from '@/lib/plan/segments';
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

/** What a takeoff needs of the new fence's geometry. It holds for any material and spacing. */
export type FenceMeasures = {
  /** `spanLengthsFt` are not rounded. A segment that is not new has only its new gates. */
  segments: { segmentId: string; spanLengthsFt: number[]; gates: Gate[] }[];
  joints: Joint[];
};

/** `direction` points away from the post. */
type Endpoint = Point & { direction: Point; connection: Connection };

/** A line post takes a bend of up to 10°. The margin keeps rounding from deciding that case. */
const MIN_STRAIGHT_COSINE = Math.cos(10.001 * RADIANS_PER_DEGREE);
/** The layout leaves out a shorter span, so its two ends are one post. */
const MERGE_DISTANCE_FT = MIN_SEGMENT_LENGTH_FT;
/** Makes one key of a cell's column and row. Distant cells may share a key. */
const CELL_KEY_FACTOR = 32_768;

function listEndpoints(layouts: SegmentLayout[]): Endpoint[] {
  const connectionsByKey = new Map<string, Connection>();
  const getConnection = (segment: PlanSegment, gate: Gate | null, isLower: boolean): Connection => {
    const { id: segmentId, style, heightFt } = segment;
    const isUnique = gate !== null || isStepped(segment);
    const key = isUnique ? `${segmentId}:${gate?.id}:${isLower}` : `${style.id}:${heightFt}`;
    const connection = connectionsByKey.get(key) ?? {
      index: connectionsByKey.size,
      segmentId,
      styleId: style.id,
      gate,
      isDownhill: isUnique && isLower,
    };
    connectionsByKey.set(key, connection);
    return connection;
  };

  const endpoints: Endpoint[] = [];
  for (const { segment, spans, newOpenings } of layouts) {
    const forward = getDirection(segment);
    const backward = { x: -forward.x, y: -forward.y };
    const addEndpoints = (parts: { start: Point; end: Point }[], gate: Gate | null): void => {
      const first = getConnection(segment, gate, segment.elevationChangeFt > 0);
      const last = getConnection(segment, gate, segment.elevationChangeFt < 0);
      for (const { start, end } of parts) {
        endpoints.push(
          { x: start.x, y: start.y, direction: forward, connection: first },
          { x: end.x, y: end.y, direction: backward, connection: last },
        );
      }
    };
    if (segment.isNew) addEndpoints(spans, null);
    for (const opening of newOpenings) addEndpoints([opening], opening.gate);
  }
  return endpoints;
}

/** Groups the endpoints that share a post, through a grid of 1 ft cells. */
function groupByPosition(endpoints: Endpoint[]): Endpoint[][] {
  const groups: Endpoint[][] = [];
  const groupsByCell = new Map<number, Endpoint[][]>();
  const addGroup = (endpoint: Endpoint): void => {
    const { x, y } = endpoint;
    const group = [endpoint];
    groups.push(group);
    // The group is listed in every cell that holds a point within reach of it.
    for (
      let column = Math.floor(x - MERGE_DISTANCE_FT);
      column <= x + MERGE_DISTANCE_FT;
      column++
    ) {
      for (let row = Math.floor(y - MERGE_DISTANCE_FT); row <= y + MERGE_DISTANCE_FT; row++) {
        const key = column * CELL_KEY_FACTOR + row;
        const cellGroups = groupsByCell.get(key);
        if (cellGroups) cellGroups.push(group);
        else groupsByCell.set(key, [group]);
      }
    }
  };
  for (const endpoint of endpoints) {
    const { x, y } = endpoint;
    const group = groupsByCell
      .get(Math.floor(x) * CELL_KEY_FACTOR + Math.floor(y))
      ?.find((other) => (other[0].x - x) ** 2 + (other[0].y - y) ** 2 < MERGE_DISTANCE_FT ** 2);
    if (group) group.push(endpoint);
    else addGroup(endpoint);
  }
  return groups;
}

function listStraightStyleIds(endpoints: Endpoint[]): string[] {
  const spanEnds = endpoints.filter(({ connection }) => connection.gate === null);
  const styleIds: string[] = [];
  for (let index = 0; index < spanEnds.length - 1; index++) {
    const { styleId } = spanEnds[index].connection;
    const pair = spanEnds.filter(({ connection }) => connection.styleId === styleId);
    if (pair.length === spanEnds.length && pair.length !== 2) break;
    if (pair.length !== 2 || pair[0] !== spanEnds[index]) continue;
    if (-getDotProduct(pair[0].direction, pair[1].direction) >= MIN_STRAIGHT_COSINE) {
      styleIds.push(styleId);
    }
  }
  return styleIds;
}

function listJoints(layouts: SegmentLayout[]): Joint[] {
  const jointsByKey = new Map<string, Joint>();
  for (const endpoints of groupByPosition(listEndpoints(layouts))) {
    const straightStyleIds = listStraightStyleIds(endpoints);
    let key = straightStyleIds.join();
    for (const { connection } of endpoints) key += `:${connection.index}`;
    const joint = jointsByKey.get(key);
    if (joint) {
      joint.count++;
    } else {
      const connections = endpoints.map(({ connection }) => connection);
      jointsByKey.set(key, { connections, straightStyleIds, count: 1 });
    }
  }
  return [...jointsByKey.values()];
}

export const measureFence = memoizeByReference((plan: Plan): FenceMeasures => {
  const layouts = computeLayout(plan).segmentLayouts.filter(
    ({ segment, newOpenings }) => segment.isNew || newOpenings.length > 0,
  );
  return {
    segments: layouts.map(({ segment, spans, newOpenings }) => ({
      segmentId: segment.id,
      spanLengthsFt: segment.isNew ? spans.map(({ start, end }) => getDistance(start, end)) : [],
      gates: newOpenings.map(({ gate }) => gate),
    })),
    joints: listJoints(layouts),
  };
});

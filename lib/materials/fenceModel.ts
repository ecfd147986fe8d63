import { getDotProduct, type Point, TOLERANCE_FT } from '@/lib/geometry/point';
import { RADIANS_PER_DEGREE } from '@/lib/geometry/projection';
import { getDirection, type Segment } from '@/lib/geometry/segment';
import type { Gate, Plan } from '@/lib/model/plan';
import { computeLayout, type SegmentLayout, type Span } from '@/lib/plan/layout';
import { listDistinctSizes } from '@/lib/text/sizes';
import { groupValues } from '@/lib/utils/groupValues';
import { memoizeByReference } from '@/lib/utils/memoize';
import { sumNumbers } from '@/lib/utils/numbers';

/** Three or more spans meet at a `junction`. A straight fence changes height at a `transition`. */
export const POST_ROLES = ['line', 'corner', 'junction', 'transition', 'end', 'gate'] as const;
export type PostRole = (typeof POST_ROLES)[number];

/** `count` identical posts. */
export type PostSet = {
  role: PostRole;
  count: number;
  /** The height of the tallest span or gate on the post. */
  heightFt: number;
  /** One entry for each span on the post, ascending. */
  spanHeightsFt: number[];
};

/** All spans of one height. */
export type HeightGroup = {
  heightFt: number;
  spansBySegment: Span[][];
  lengthFt: number;
  bayCount: number;
};

export type SizedGate = { gate: Gate; heightFt: number };

/** The new fence as countable parts, independent of any product. */
export type FenceModel = { postSets: PostSet[]; heightGroups: HeightGroup[]; gates: SizedGate[] };

/** One end of a span or gate. `direction` points away from the post. */
type PostConnection = { position: Point; direction: Point; heightFt: number; isGate: boolean };

/** A line post takes a bend of up to 10°. The margin keeps rounding from deciding that case. */
const MIN_STRAIGHT_COSINE = Math.cos(10.001 * RADIANS_PER_DEGREE);
/** Either of two gates at one post can stop up to `TOLERANCE_FT` short of it. */
const MERGE_DISTANCE_FT = 2.5 * TOLERANCE_FT;

function listAttachments({
  segment: { heightFt },
  spans,
  openings,
}: SegmentLayout): PostConnection[] {
  const listEnds = ({ start, end }: Segment, isGate: boolean): PostConnection[] => [
    { position: start, direction: getDirection({ start, end }), heightFt, isGate },
    { position: end, direction: getDirection({ start: end, end: start }), heightFt, isGate },
  ];
  return [
    ...spans.flatMap((span) => listEnds(span, false)),
    ...openings.flatMap((opening) => listEnds(opening, true)),
  ];
}

/** Splits `connections` at every gap along `axis` that exceeds `MERGE_DISTANCE_FT`. */
function splitAtGaps(connections: PostConnection[], axis: 'x' | 'y'): PostConnection[][] {
  const groups: PostConnection[][] = [];
  let previousCoordinate = -Infinity;
  for (const connection of [...connections].sort((a, b) => a.position[axis] - b.position[axis])) {
    const coordinate = connection.position[axis];
    if (coordinate - previousCoordinate > MERGE_DISTANCE_FT) groups.push([]);
    groups[groups.length - 1].push(connection);
    previousCoordinate = coordinate;
  }
  return groups;
}

/** Groups the connections that share a post. */
function groupByPosition(connections: PostConnection[]): PostConnection[][] {
  return splitAtGaps(connections, 'x').flatMap((column) => splitAtGaps(column, 'y'));
}

function classifyPost(connections: PostConnection[]): PostRole {
  if (connections.some(({ isGate }) => isGate)) return 'gate';
  if (connections.length === 1) return 'end';
  if (connections.length > 2) return 'junction';
  const [first, second] = connections;
  if (-getDotProduct(first.direction, second.direction) < MIN_STRAIGHT_COSINE) return 'corner';
  return first.heightFt === second.heightFt ? 'line' : 'transition';
}

function createSpanEndPost(connections: PostConnection[]): PostSet {
  return {
    role: classifyPost(connections),
    count: 1,
    heightFt: Math.max(...connections.map(({ heightFt }) => heightFt)),
    spanHeightsFt: connections
      .filter(({ isGate }) => !isGate)
      .map(({ heightFt }) => heightFt)
      .sort((a, b) => a - b),
  };
}

function createInteriorPosts({ heightFt, spansBySegment, bayCount }: HeightGroup): PostSet {
  const count = bayCount - spansBySegment.flat().length;
  return { role: 'line', count, heightFt, spanHeightsFt: [heightFt, heightFt] };
}

/** Merges identical posts. The tallest come first, in the order of `POST_ROLES`. */
function mergePostSets(postSets: PostSet[]): PostSet[] {
  return groupValues(postSets, (set) => `${set.role}:${set.heightFt}:${set.spanHeightsFt.join()}`)
    .map((sets) => ({ ...sets[0], count: countPosts(sets) }))
    .filter(({ count }) => count > 0)
    .sort(
      (a, b) =>
        b.heightFt - a.heightFt ||
        POST_ROLES.indexOf(a.role) - POST_ROLES.indexOf(b.role) ||
        sumNumbers(b.spanHeightsFt) - sumNumbers(a.spanHeightsFt),
    );
}

/** Tallest first. */
function groupSpansByHeight(layouts: SegmentLayout[]): HeightGroup[] {
  const fencedLayouts = layouts.filter(({ spans }) => spans.length > 0);
  const heightsFt = listDistinctSizes(fencedLayouts.map(({ segment }) => segment.heightFt));
  return heightsFt.reverse().map((heightFt) => {
    const spansBySegment = fencedLayouts
      .filter(({ segment }) => segment.heightFt === heightFt)
      .map(({ spans }) => spans);
    const spans = spansBySegment.flat();
    return {
      heightFt,
      spansBySegment,
      lengthFt: sumNumbers(spans.map((span) => span.lengthFt)),
      bayCount: sumNumbers(spans.map((span) => span.bayCount)),
    };
  });
}

export const buildFenceModel = memoizeByReference((plan: Plan): FenceModel => {
  const layouts = computeLayout(plan).segmentLayouts.filter(({ segment }) => segment.isNew);
  const heightGroups = groupSpansByHeight(layouts);
  return {
    postSets: mergePostSets([
      ...heightGroups.map(createInteriorPosts),
      ...groupByPosition(layouts.flatMap(listAttachments)).map(createSpanEndPost),
    ]),
    heightGroups,
    gates: layouts.flatMap(({ segment: { heightFt }, openings }) =>
      openings.map(({ gate }) => ({ gate, heightFt })),
    ),
  };
});

/** The number of posts with `role`, or of all posts. */
export function countPosts(postSets: readonly PostSet[], role?: PostRole): number {
  return sumNumbers(postSets.filter((set) => !role || set.role === role).map(({ count }) => count));
}

export function countBays({ heightGroups }: FenceModel): number {
  return sumNumbers(heightGroups.map(({ bayCount }) => bayCount));
}

/** The length of the new fence without its gates. */
export function getNetLength({ heightGroups }: FenceModel): number {
  return sumNumbers(heightGroups.map(({ lengthFt }) => lengthFt));
}

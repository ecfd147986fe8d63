import { getDistance, isSamePoint, type Point, TOLERANCE_FT } from '@/lib/geometry/point';
import { INCHES_PER_FOOT } from '@/lib/geometry/units';
import { getMaterial } from '@/lib/model/catalog';
import type { FenceStyle } from '@/lib/model/fenceStyle';
import {
  type ConstructionStatus,
  findStyle,
  getDefaultStyle,
  type Plan,
  type Post,
  type Run,
  type SlopeMethod,
} from '@/lib/model/plan';
import { concatArrays } from '@/lib/utils/concatArrays';
import { memoizeByReference, memoizeLatestCall } from '@/lib/utils/memoize';

export type PlanSegment = {
  /** The id of the start post. */
  id: string;
  runId: string;
  /** "A", "B", … "AA". Empty unless the segment is new. */
  label: string;
  start: Post;
  end: Post;
  /** Horizontal, as on a survey. */
  lengthFt: number;
  /** The user typed `lengthFt`. */
  isLengthFixed: boolean;
  style: FenceStyle;
  constructionStatus: ConstructionStatus;
  /** `constructionStatus` is `new`. */
  isNew: boolean;
  /** The height that the user chose. */
  heightFt: number;
  /** From the ground to the highest point, which rules test. Steps and a raised panel add to it. */
  testedHeightFt: number;
  /** The ground at `end` minus the ground at `start`. */
  elevationChangeFt: number;
  slopeMethod: SlopeMethod;
};

const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

function formatSegmentLabel(index: number): string {
  const prefixIndex = Math.floor(index / LETTERS.length) - 1;
  return (prefixIndex < 0 ? '' : formatSegmentLabel(prefixIndex)) + LETTERS[index % LETTERS.length];
}

function getConstructionStatus(startPost: Post): ConstructionStatus {
  return startPost.segmentSettings?.constructionStatus ?? 'new';
}

/** Boards are trimmed to leave the ground gap. A stock panel or fabric is raised by it. */
export function getRaisedHeight({ materialId, groundGapIn }: FenceStyle): number {
  const isRaised = getMaterial(materialId).stockHeightsFt && materialId !== 'split_rail';
  return isRaised ? groundGapIn / INCHES_PER_FOOT : 0;
}

/** An unchanged segment keeps its identity across edits. `labelIndex` is null unless it is new. */
const createSegment = memoizeLatestCall(
  (
    start: Post,
    end: Post,
    runId: string,
    heightFt: number,
    style: FenceStyle,
    labelIndex: number | null,
  ): PlanSegment => {
    const {
      elevationChangeFt = 0,
      slopeMethod = 'follow_ground',
      fixedLengthFt = Infinity,
    } = start.segmentSettings ?? {};
    const lengthFt = getDistance(start, end);
    // A stepped bay is level, so its downhill end is taller by the drop across one full bay.
    const stepFt =
      slopeMethod === 'stepped'
        ? Math.abs(elevationChangeFt) * Math.min(1, style.postSpacingFt / lengthFt)
        : 0;
    return {
      id: start.id,
      runId,
      label: labelIndex === null ? '' : formatSegmentLabel(labelIndex),
      start,
      end,
      lengthFt,
      isLengthFixed: Math.abs(fixedLengthFt - lengthFt) <= TOLERANCE_FT,
      style,
      constructionStatus: getConstructionStatus(start),
      isNew: labelIndex !== null,
      heightFt,
      testedHeightFt: heightFt + getRaisedHeight(style) + stepFt,
      elevationChangeFt,
      slopeMethod,
    };
  },
);

/** Plans that differ only in their gates or site share the result. */
const createSegments = memoizeLatestCall(
  (runs: Run[], styles: FenceStyle[], planHeightFt: number): PlanSegment[] => {
    const segments: PlanSegment[] = [];
    const defaultStyle = getDefaultStyle({ styles });
    let labelIndex = 0;
    for (const { id: runId, posts, isClosed } of runs) {
      const segmentCount = isClosed ? posts.length : posts.length - 1;
      for (let index = 0; index < segmentCount; index++) {
        const start = posts[index];
        const end = posts[(index + 1) % posts.length];
        const heightFt = start.segmentSettings?.heightFt ?? planHeightFt;
        const styleId = start.segmentSettings?.styleId;
        const style = (styleId && findStyle({ styles }, styleId)) || defaultStyle;
        const isNew = getConstructionStatus(start) === 'new';
        segments.push(
          createSegment(start, end, runId, heightFt, style, isNew ? labelIndex++ : null),
        );
      }
    }
    return segments;
  },
);

/** Every segment of every run, existing fence included. */
export const listSegments = memoizeByReference((plan: Plan): PlanSegment[] =>
  createSegments(plan.runs, plan.styles, plan.heightFt),
);

const filterNewSegments = memoizeByReference((segments: PlanSegment[]): PlanSegment[] =>
  segments.filter((segment) => segment.isNew),
);

/** The segments to be built. */
export function listNewSegments(plan: Plan): PlanSegment[] {
  return filterNewSegments(listSegments(plan));
}

/** The styles of the new segments, in the plan's order. Gates may use others. */
export function listNewStyles(plan: Plan): FenceStyle[] {
  const styles = new Set(listNewSegments(plan).map(({ style }) => style));
  return plan.styles.filter((style) => styles.has(style));
}

export function listRunSegments(plan: Plan, runId: string): PlanSegment[] {
  return listSegments(plan).filter((segment) => segment.runId === runId);
}

/** True if the post starts or ends a new segment, or is the first post of a run being drawn. */
export function isNewPost({ run, index, post }: PostLocation): boolean {
  const { posts, isClosed } = run;
  const previous = isClosed ? posts.at(index - 1) : posts[index - 1];
  const hasSegment = isClosed || index < posts.length - 1 || posts.length === 1;
  return [previous, hasSegment && post].some(
    (start) => start && getConstructionStatus(start) === 'new',
  );
}

const createSegmentIndex = memoizeByReference((segments: PlanSegment[]) => {
  const segmentsById = new Map<string, PlanSegment>();
  segments.forEach((segment) => segmentsById.set(segment.id, segment));
  return segmentsById;
});

export function indexSegments(plan: Plan): ReadonlyMap<string, PlanSegment> {
  return createSegmentIndex(listSegments(plan));
}

export function findSegment(plan: Plan, segmentId: string): PlanSegment | undefined {
  return indexSegments(plan).get(segmentId);
}

/** The segment whose ends are at `a` and `b`, in either order. New fence comes before old. */
export function findSegmentBetween(plan: Plan, a: Point, b: Point): PlanSegment | undefined {
  const isBetween = ({ start, end }: PlanSegment): boolean =>
    (isSamePoint(start, a) && isSamePoint(end, b)) ||
    (isSamePoint(start, b) && isSamePoint(end, a));
  return listNewSegments(plan).find(isBetween) ?? listSegments(plan).find(isBetween);
}

/** Every segment but those to be removed. */
export function listStandingSegments(plan: Plan): PlanSegment[] {
  return listSegments(plan).filter(({ constructionStatus }) => constructionStatus !== 'to_remove');
}

export type PostLocation = { run: Run; index: number; post: Post };

export function findPost(plan: Plan, postId: string): PostLocation | undefined {
  for (const run of plan.runs) {
    const index = run.posts.findIndex((post) => post.id === postId);
    if (index >= 0) return { run, index, post: run.posts[index] };
  }
  return undefined;
}

export const listPosts = memoizeByReference((plan: Plan): Post[] =>
  concatArrays(plan.runs.map((run) => run.posts)),
);

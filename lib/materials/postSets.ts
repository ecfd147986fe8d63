import type { FenceStyle } from '@/lib/model/fenceStyle';
import type { Plan } from '@/lib/model/plan';
import { getGateStyle } from '@/lib/plan/gates';
import { getRaisedHeight, type PlanSegment } from '@/lib/plan/segments';
import { groupValues } from '@/lib/utils/groupValues';
import { sumNumbers } from '@/lib/utils/numbers';

import type { Connection, Joint } from './fenceMeasures';
import { getPostWidth, POST_ROLES, type PostRole, type PostSite } from './posts';
import { getDownhillPostHeight, isStepped } from './slope';

/** `count` identical posts of `style`. */
export type PostSet = PostSite & {
  count: number;
  /** One entry for each span of `style` on the post, ascending. */
  spanHeightsFt: number[];
  /** The spans on its two sides are at different levels. */
  isStepped: boolean;
};

/** `mountedSpans` are the spans of other styles that end on each post. */
type JointPostSet = PostSet & { mountedSpans: { style: FenceStyle; heightFt: number }[] };

/** A connection with the sizes that its style gives it. */
type Member = {
  style: FenceStyle;
  heightFt: number;
  exposedFt: number;
  isGate: boolean;
  /** The downhill end of a stepped span. */
  hasStep: boolean;
};

function resolveMember(plan: Plan, segment: PlanSegment, connection: Connection): Member {
  const { gate, isDownhill } = connection;
  const style = gate ? getGateStyle(plan, gate, segment) : segment.style;
  const { heightFt } = segment;
  const uphillFt = heightFt + getRaisedHeight(style);
  const downhillFt = gate ? getDownhillPostHeight(gate, style, segment) : segment.testedHeightFt;
  return {
    style,
    heightFt,
    exposedFt: isDownhill ? downhillFt : uphillFt,
    isGate: gate !== null,
    hasStep: gate === null && isDownhill,
  };
}

/** Chain link fittings clamp to a pipe, and a pipe takes no other material's rails or hinges. */
function isChainLink({ materialId }: FenceStyle): boolean {
  return materialId === 'chain_link';
}

type SizedStyle = { style: FenceStyle; heightFt: number; isGate: boolean };

/** The style with the widest post supplies a shared one. Spans come before gates, then height. */
function selectPostStyle(members: SizedStyle[]): FenceStyle {
  if (members.every(({ style }) => style === members[0].style)) return members[0].style;
  return [...members].sort(
    (a, b) =>
      getPostWidth(b.style, b.heightFt) - getPostWidth(a.style, a.heightFt) ||
      Number(a.isGate) - Number(b.isGate) ||
      b.heightFt - a.heightFt ||
      (a.style.id < b.style.id ? -1 : 1),
  )[0].style;
}

/** The style of the posts on which a gate of `gateStyle` hangs, in a fence of `fenceStyle`. */
export function getGatePostStyle(
  gateStyle: FenceStyle,
  fenceStyle: FenceStyle,
  heightFt: number,
): FenceStyle {
  if (isChainLink(gateStyle) !== isChainLink(fenceStyle)) return gateStyle;
  return selectPostStyle([
    { style: gateStyle, heightFt, isGate: true },
    { style: fenceStyle, heightFt, isGate: false },
  ]);
}

/** Chain link fabric cannot pass a step, so it ends on a terminal post there. */
function getInlineRole(style: FenceStyle, hasStep: boolean): PostRole {
  return hasStep && isChainLink(style) ? 'transition' : 'line';
}

function classifyPost(spans: Member[], isStraight: boolean): PostRole {
  if (spans.length === 1) return 'end';
  if (spans.length > 2) return 'junction';
  if (!isStraight) return 'corner';
  const [first, second] = spans;
  if (first.heightFt !== second.heightFt) return 'transition';
  return getInlineRole(first.style, first.hasStep || second.hasStep);
}

function createSharedPost(members: Member[], { straightStyleIds, count }: Joint): JointPostSet {
  const style = selectPostStyle(members);
  const spans = members.filter(({ isGate }) => !isGate);
  const ownSpans = spans.filter((span) => span.style === style);
  const hasGate = spans.length < members.length;
  return {
    style,
    role: hasGate ? 'gate' : classifyPost(ownSpans, straightStyleIds.includes(style.id)),
    count,
    heightFt: Math.max(...members.map(({ heightFt }) => heightFt)),
    exposedFt: Math.max(...members.map(({ exposedFt }) => exposedFt)),
    spanHeightsFt: ownSpans.map(({ heightFt }) => heightFt).sort((a, b) => a - b),
    isStepped: ownSpans.length > 1 && ownSpans.some(({ hasStep }) => hasStep),
    mountedSpans: spans.filter((span) => span.style !== style),
  };
}

/** The posts at the ends of spans and gates: one per joint, and a second for chain link. */
export function listJointPosts(
  plan: Plan,
  joints: Joint[],
  getSegment: (segmentId: string) => PlanSegment,
): JointPostSet[] {
  const postSets: JointPostSet[] = [];
  joints.forEach((joint) => {
    const members = joint.connections.map((connection) =>
      resolveMember(plan, getSegment(connection.segmentId), connection),
    );
    const hasOneStyle = members.every(({ style }) => style === members[0].style);
    const groups = hasOneStyle
      ? [members]
      : groupValues(members, ({ style }) => isChainLink(style));
    groups.forEach((group) => postSets.push(createSharedPost(group, joint)));
  });
  return postSets;
}

/** `count` posts between the bays of the spans of `segment`. */
export function createInteriorPosts(segment: PlanSegment, count: number): PostSet {
  const { style, heightFt, testedHeightFt } = segment;
  return {
    style,
    role: getInlineRole(style, isStepped(segment)),
    count,
    heightFt,
    exposedFt: testedHeightFt,
    spanHeightsFt: [heightFt, heightFt],
    isStepped: isStepped(segment),
  };
}

function isSamePost(a: PostSet, b: PostSet): boolean {
  return (
    a.role === b.role &&
    a.heightFt === b.heightFt &&
    a.exposedFt === b.exposedFt &&
    a.isStepped === b.isStepped &&
    a.spanHeightsFt.length === b.spanHeightsFt.length &&
    a.spanHeightsFt.every((heightFt, index) => heightFt === b.spanHeightsFt[index])
  );
}

/** Merges the identical posts of one style. The tallest come first, in the order of `POST_ROLES`. */
export function mergePostSets(postSets: PostSet[]): PostSet[] {
  const mergedSets: PostSet[] = [];
  for (const set of postSets) {
    const mergedSet = mergedSets.find((other) => isSamePost(other, set));
    if (mergedSet) mergedSet.count += set.count;
    else mergedSets.push({ ...set });
  }
  return mergedSets.sort(
    (a, b) =>
      b.heightFt - a.heightFt ||
      POST_ROLES.indexOf(a.role) - POST_ROLES.indexOf(b.role) ||
      sumNumbers(b.spanHeightsFt) - sumNumbers(a.spanHeightsFt) ||
      a.exposedFt - b.exposedFt,
  );
}

/** The number of posts with `role`, or of all posts. */
export function countPosts(postSets: readonly PostSet[], role?: PostRole): number {
  return postSets.reduce((total, set) => total + (!role || set.role === role ? set.count : 0), 0);
}

// Where each post's center falls on a tape that is stretched along one segment.
import { TOLERANCE_FT } from '@/lib/geometry/point';
import { INCHES_PER_FOOT } from '@/lib/geometry/units';
import { getMaterial } from '@/lib/model/catalog';
import { getPlan, type Job } from '@/lib/model/job';
import type { Gate } from '@/lib/model/plan';
import { getGateStyle } from '@/lib/plan/gates';
import { listGateSummaries } from '@/lib/plan/gateSummaries';
import { computeLayout, measureSpan, type SegmentLayout } from '@/lib/plan/layout';
import type { PlanSegment } from '@/lib/plan/segments';

import { getGatePost } from '../construction';
import { getTakeoffSettings } from '../postDepth';
import { isStepped } from '../slope';

export type PostMark = { distanceFt: number; role: 'corner' | 'junction' | 'gate' | 'line' };

/** From the center of one post to the center of the next. */
export type TapeInterval = { startFt: number; endFt: number };

export type GateMark = TapeInterval & {
  gate: Gate;
  label: string;
  swingText: string;
  /** How much the opening and its posts exceed the room between the neighboring fixed posts. */
  shortfallFt: number;
};

export type SideLayout = {
  segment: PlanSegment;
  /** The tape lies on a slope, so its distances are longer than those on the plan. */
  isAlongGround: boolean;
  lengthFt: number;
  /** Ascending. In existing fence, only the posts of the new gates. */
  posts: PostMark[];
  gates: GateMark[];
  cutPanels: TapeInterval[];
};

type PlannedGate = Pick<GateMark, 'gate' | 'label' | 'swingText'> & { postWidthFt: number };

/** A panel that is short by less than this is not cut. */
const CUT_TOLERANCE_FT = 0.05;

/**
 * A gate's width is the clear opening, so its posts stand half their width outside it. Where that
 * leaves no room beside another post, the gate shifts to share that post.
 */
function placeGates(gates: PlannedGate[], section: TapeInterval): GateMark[] {
  let previousFt = section.startFt;
  return gates.map(({ postWidthFt, ...mark }) => {
    const spacingFt = mark.gate.widthFt + postWidthFt;
    let startFt = mark.gate.offsetFt - postWidthFt / 2;
    if (section.endFt - startFt - spacingFt < postWidthFt) startFt = section.endFt - spacingFt;
    if (startFt - previousFt < postWidthFt) startFt = previousFt;
    const isAtEnd = section.endFt - startFt - spacingFt < TOLERANCE_FT;
    const endFt = isAtEnd ? section.endFt : startFt + spacingFt;
    previousFt = endFt;
    return {
      ...mark,
      startFt,
      endFt,
      shortfallFt: isAtEnd ? Math.max(0, startFt + spacingFt - endFt) : 0,
    };
  });
}

/** The bays of the fence from `startFt` to `endFt`, which are horizontal. The result is on the tape. */
function listBays(segment: PlanSegment, span: TapeInterval, tapeFactor: number): TapeInterval[] {
  const lengthFt = span.endFt - span.startFt;
  if (lengthFt < TOLERANCE_FT) return [];
  const { bayLengthsFt } = measureSpan(segment, lengthFt);
  const { isPanel } = getMaterial(segment.style.materialId);
  const equalBayFt = (lengthFt * tapeFactor) / bayLengthsFt.length;
  let endFt = span.startFt * tapeFactor;
  return bayLengthsFt.map((bayFt, index) => {
    const startFt = endFt;
    const isLast = index === bayLengthsFt.length - 1;
    endFt = isLast ? span.endFt * tapeFactor : startFt + (isPanel ? bayFt : equalBayFt);
    return { startFt, endFt };
  });
}

function layOutSide(layout: SegmentLayout, plannedGates: PlannedGate[]): SideLayout {
  const { segment, junctionOffsetsFt = [] } = layout;
  const { lengthFt, elevationChangeFt, style, isNew } = segment;
  const tapeFactor = isStepped(segment) ? 1 : Math.hypot(1, elevationChangeFt / lengthFt);
  const stopsFt = [0, ...[...junctionOffsetsFt].sort((a, b) => a - b), lengthFt];
  const rolesByDistance = new Map<number, PostMark['role']>();
  const gates: GateMark[] = [];
  const bays: TapeInterval[] = [];
  stopsFt.slice(1).forEach((endFt, index) => {
    const section = { startFt: stopsFt[index], endFt };
    const sectionGates = plannedGates.filter(({ gate }) => {
      const centerFt = gate.offsetFt + gate.widthFt / 2;
      return centerFt > section.startFt && centerFt < endFt;
    });
    let startFt = section.startFt;
    for (const mark of placeGates(sectionGates, section)) {
      if (isNew) bays.push(...listBays(segment, { startFt, endFt: mark.startFt }, tapeFactor));
      gates.push({ ...mark, startFt: mark.startFt * tapeFactor, endFt: mark.endFt * tapeFactor });
      startFt = mark.endFt;
    }
    if (isNew) bays.push(...listBays(segment, { startFt, endFt }, tapeFactor));
  });

  // A later role replaces an earlier one at the same distance.
  for (const { endFt } of bays) rolesByDistance.set(endFt, 'line');
  for (const stopFt of isNew ? stopsFt : []) {
    const isCorner = stopFt === 0 || stopFt === lengthFt;
    rolesByDistance.set(stopFt * tapeFactor, isCorner ? 'corner' : 'junction');
  }
  for (const { startFt, endFt } of gates) rolesByDistance.set(startFt, 'gate').set(endFt, 'gate');
  const isCut = ({ startFt, endFt }: TapeInterval): boolean =>
    getMaterial(style.materialId).isPanel &&
    endFt - startFt < style.postSpacingFt - CUT_TOLERANCE_FT;
  return {
    segment,
    isAlongGround: tapeFactor > 1,
    lengthFt: lengthFt * tapeFactor,
    posts: [...rolesByDistance]
      .map(([distanceFt, role]) => ({ distanceFt, role }))
      .sort((a, b) => a.distanceFt - b.distanceFt),
    gates,
    cutPanels: bays.filter(isCut),
  };
}

/** Every new segment, and every existing one that gets a gate. */
export function listSideLayouts(job: Job): SideLayout[] {
  const plan = getPlan(job);
  const settings = getTakeoffSettings(job);
  const gatesBySegmentId = new Map<string, PlannedGate[]>();
  for (const { segment, ...summary } of listGateSummaries(plan)) {
    const { gate } = summary;
    const post = getGatePost({ gate, segment, style: getGateStyle(plan, gate, segment) }, settings);
    const plannedGate = { ...summary, postWidthFt: post.widthIn / INCHES_PER_FOOT };
    gatesBySegmentId.set(segment.id, [...(gatesBySegmentId.get(segment.id) ?? []), plannedGate]);
  }
  return computeLayout(plan)
    .segmentLayouts.filter(({ segment }) => segment.isNew || gatesBySegmentId.has(segment.id))
    .map((layout) => layOutSide(layout, gatesBySegmentId.get(layout.segment.id) ?? []));
}

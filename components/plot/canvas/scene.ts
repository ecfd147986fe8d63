import { getReadoutBox } from '@/components/plan/canvas/readoutLayout';
import type { CanvasLayout } from '@/components/plan/canvas/useCanvasLayout';
import { layOutCanvasLabels } from '@/lib/drawing/canvasLabels';
import type { CanvasLabel } from '@/lib/drawing/canvasLabels/label';
import { buildSiteGeometry } from '@/lib/drawing/siteGeometry';
import { getCanvasBounds } from '@/lib/drawing/viewport';
import type { Bounds, Size } from '@/lib/geometry/bounds';
import { listPathEdges } from '@/lib/geometry/polygon';
import type { Segment } from '@/lib/geometry/segment';
import { getPlan, type Job, replacePlan } from '@/lib/model/job';
import type { Plan, Post } from '@/lib/model/plan';
import { findSegment, type PlanSegment } from '@/lib/plan/segments';
import { findSiteCheck } from '@/lib/plan/siteChecks/listSiteChecks';
import { evaluateRules } from '@/lib/rules/evaluateRules';
import { withScratchCaches } from '@/lib/utils/memoize';

import { getActivePost, listSegmentsAtPost, listSelectedSegments } from '../editor/selection';
import type { EditorState } from '../editor/store';

type SceneState = Pick<EditorState, 'tool' | 'selection' | 'checkId' | 'dragFrame' | 'heldItem'>;

export type Scene = {
  /** The draft during a drag, otherwise the saved plan. */
  plan: Plan;
  labels: CanvasLabel[];
  activePost?: Post;
  selectedEdges: Segment[];
  failingEdges: Segment[];
  /** The parts that a highlighted check verdict refers to, else the lot lines of unknown role. */
  checkedEdges: Segment[];
};

/** `cornerSize` is the top right part of the view that the view switch covers. */
export type SceneLayout = CanvasLayout & { cornerSize: Size };

function getCornerBox({ maxX, minY }: Bounds, { width, height }: Size): Bounds {
  return { minX: maxX - width, minY, maxX, maxY: minY + height };
}

function listUnknownEdges({ site }: Plan): Segment[] {
  return buildSiteGeometry(site)
    .lotLines.filter(({ lotLine }) => lotLine.role === 'unknown')
    .flatMap(({ path }) => listPathEdges(path));
}

/** The labels of each job's last scene without a drag. A drag starts from them, so few of them move. */
const restingLabelsByJob = new WeakMap<Job, Map<PlanSegment, CanvasLabel>>();

function mapLabelsBySegment(plan: Plan, labels: CanvasLabel[]): Map<PlanSegment, CanvasLabel> {
  return new Map(
    labels.flatMap((label) => {
      const segment = label.segmentId && findSegment(plan, label.segmentId);
      return segment ? [[segment, label] as const] : [];
    }),
  );
}

/** What the canvas shows. Without a drag the result is deterministic, so hit testing builds it again. */
export function buildScene(
  savedJob: Job,
  { tool, selection, checkId, dragFrame, heldItem }: SceneState,
  layout: SceneLayout,
  fontScale: number,
): Scene {
  const { viewport, size, insets, cornerSize } = layout;
  const readout = dragFrame ?? heldItem;
  const job = dragFrame ? replacePlan(savedJob, dragFrame.plan) : savedJob;
  const plan = getPlan(job);
  const checks = dragFrame ? withScratchCaches(() => evaluateRules(job)) : evaluateRules(job);
  const shownCheck = checks.find((check) => check.id === checkId);
  const fails = (shownCheck ? [shownCheck] : checks).filter((check) => check.verdict === 'fail');
  const selectedEdges = listSelectedSegments(plan, selection);
  const changingSegments =
    dragFrame && selection?.kind === 'post' ? listSegmentsAtPost(plan, selection.id) : [];
  // Site checks trace enclosures, which is too slow for a drag frame.
  const siteCheck = dragFrame ? undefined : findSiteCheck(plan, checkId);
  const uncertainCheck = shownCheck?.verdict === 'check' ? shownCheck : siteCheck;
  const bounds = getCanvasBounds(viewport, size, insets);
  const labels = layOutCanvasLabels(job, {
    scale: viewport.scale,
    bounds,
    reservedBoxes: [
      getCornerBox(bounds, cornerSize),
      ...(readout ? [getReadoutBox(readout, layout, fontScale)] : []),
    ],
    fontScale,
    earlierLabels: dragFrame ? restingLabelsByJob.get(savedJob) : undefined,
    movingRunId: dragFrame && selection?.kind === 'run' ? selection.id : undefined,
    selectedSegmentIds: [...selectedEdges, ...changingSegments].map((segment) => segment.id),
    failingSegmentIds: fails.flatMap((check) => check.segmentIds),
    checkedSegmentIds: uncertainCheck?.segmentIds,
    hasLotLineLabels: tool === 'lotLine',
  });
  if (!readout) restingLabelsByJob.set(savedJob, mapLabelsBySegment(plan, labels));
  return {
    plan,
    labels,
    activePost: getActivePost(plan, tool, selection),
    selectedEdges,
    failingEdges: fails.flatMap((check) => check.highlights),
    checkedEdges: uncertainCheck?.highlights ?? listUnknownEdges(plan),
  };
}

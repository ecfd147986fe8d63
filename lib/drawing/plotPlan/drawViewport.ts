import type { Point } from '@/lib/geometry/point';
import type { Plan } from '@/lib/model/plan';
import { listNewSegments, type PlanSegment } from '@/lib/plan/segments';
import { formatList } from '@/lib/text/format';

import type { Shape } from '../shapes';
import { Annotator } from './annotator';
import { labelFenceDistances, labelHouseDistances } from './dimensions';
import { labelDetailReference, labelGates, labelOldFence, labelSegments } from './fenceLabels';
import { drawFence } from './fenceLayer';
import { labelGatePositions } from './gateDimensions';
import { hasManyLotLines } from './mainLotLines';
import {
  labelAdjoiningLots,
  labelEasements,
  labelLotLines,
  labelNotes,
  labelStructures,
  labelYards,
} from './siteLabels';
import { drawSite } from './siteLayer';
import { drawStreets } from './streets';
import type { View } from './view';

/** An overview leaves the fence's labels to the detail sheet, which shows only part of the site. */
export type SheetKind = 'whole' | 'overview' | 'detail';

type ViewportInput = { plan: Plan; sightTriangles: Point[][]; view: View; kind: SheetKind };

/** `omissions` state in words what the labels that found no room would have shown. */
type ViewportContent = { shapes: Shape[]; omissions: string[] };

/** Labels that come earlier in `order` get the better positions. */
type Layout = { order: ('lotLines' | 'distances' | 'segments')[]; showsFigures: boolean };

/** Without figures a segment has only its letter, which refers to the schedule. */
const DENSE_LAYOUT: Layout = { order: ['distances', 'segments', 'lotLines'], showsFigures: false };
const LAYOUTS: Layout[] = [
  { order: ['lotLines', 'distances', 'segments'], showsFigures: true },
  DENSE_LAYOUT,
  { order: ['segments', 'lotLines', 'distances'], showsFigures: false },
];
const MIN_DENSE_SEGMENT_COUNT = 30;

function describeUntaggedSegments(segments: PlanSegment[]): string[] {
  if (segments.length === 0) return [];
  const labels = formatList(segments.map(({ label }) => label));
  return [
    `${segments.length === 1 ? 'Segment' : 'Segments'} ${labels} (letters follow the fence in order)`,
  ];
}

function drawLayout(
  { plan, sightTriangles, view, kind }: ViewportInput,
  layout: Layout,
): ViewportContent & { omittedLabelCount: number } {
  const { site } = plan;
  const { toCanvas } = view;
  const annotator = new Annotator();
  const siteShapes = drawSite(site, sightTriangles, view, annotator);
  const fenceShapes = drawFence(plan, view, annotator);
  const streets = drawStreets(site, view, annotator);
  if (kind === 'overview') labelDetailReference(plan, view, annotator);
  const siteOmissions = [...streets.omissions, ...labelStructures(site, toCanvas, annotator)];
  const gateOmissions = kind === 'overview' ? [] : labelGates(plan, view, annotator);
  if (kind !== 'overview') labelGatePositions(plan, view, annotator);
  const untaggedSegments: PlanSegment[] = [];
  for (const group of layout.order) {
    if (group === 'lotLines') siteOmissions.push(...labelLotLines(site, toCanvas, annotator));
    else if (group === 'distances')
      siteOmissions.push(...labelFenceDistances(plan, view, annotator));
    else if (kind !== 'overview')
      untaggedSegments.push(...labelSegments(plan, view, annotator, layout));
  }
  siteOmissions.push(...labelEasements(site, toCanvas, annotator));
  siteOmissions.push(...labelNotes(site, toCanvas, annotator));
  if (kind !== 'overview') labelOldFence(plan, view, annotator);
  siteOmissions.push(...labelAdjoiningLots(site, toCanvas, annotator));
  if (kind !== 'overview') labelHouseDistances(plan, view, annotator);
  labelYards(site, toCanvas, annotator);

  const omissions = kind === 'detail' ? gateOmissions : [...gateOmissions, ...siteOmissions];
  return {
    shapes: [...streets.shapes, ...siteShapes, ...fenceShapes, ...annotator.shapes],
    omissions: [...describeUntaggedSegments(untaggedSegments), ...new Set(omissions)],
    omittedLabelCount: untaggedSegments.length + omissions.length,
  };
}

/** The labeled site and fence of one sheet, in the first layout that omits the fewest labels. */
export function drawViewport(input: ViewportInput): ViewportContent {
  const isDense = listNewSegments(input.plan).length >= MIN_DENSE_SEGMENT_COUNT;
  const [firstLayout, ...otherLayouts] = isDense ? [DENSE_LAYOUT] : LAYOUTS;
  if (hasManyLotLines(input.plan.site)) return drawLayout(input, firstLayout);
  let bestContent = drawLayout(input, firstLayout);
  for (const layout of otherLayouts) {
    if (bestContent.omittedLabelCount === 0) break;
    const content = drawLayout(input, layout);
    if (content.omittedLabelCount < bestContent.omittedLabelCount) bestContent = content;
  }
  return bestContent;
}

import type { Point } from '@/lib/geometry/point';
import { getDirection } from '@/lib/geometry/segment';
import type { Plan } from '@/lib/plan/schema';

import type { Drawing, Shape } from '../shapes';
import { Annotator } from './annotator';
import { labelDistances } from './dimensions';
import { labelDetailReference, labelGates, labelSegments } from './fenceLabels';
import { drawFence } from './fenceLayer';
import { SHEET } from './sheetLayout';
import { drawSidebar } from './sidebar';
import { labelEasements, labelLotLines, labelStructures, labelSurroundings } from './siteLabels';
import { drawSite } from './siteLayer';
import { drawStreets } from './streets';
import { drawScaleBar } from './symbols';
import { drawFrame, drawTitleBlock, type TitleBlock } from './titleBlock';
import { chooseViews, type View } from './view';

export type PlotPlanInput = {
  plan: Plan;
  /** A vector in the plan's plane; null when north is unknown. */
  north: Point | null;
  sightTriangles: Point[][];
  titleBlock: TitleBlock;
  /** Data credits and cautions. */
  notes: string[];
};

/** An overview leaves the fence's labels to the detail sheet that follows it. */
type SheetOptions = { title: string; view: View; isOverview: boolean };

const CROWDING_NOTE =
  'Segments are lettered in order along the fence. Some are too close together to tag.';

/**
 * Labels take their positions in the order of these calls. The compact layout tags the segments
 * before the lot lines, with letters only, and leaves their figures to the schedule.
 */
function drawViewport(
  { plan, sightTriangles }: PlotPlanInput,
  { view, isOverview }: SheetOptions,
  { isCompact }: { isCompact: boolean },
): { shapes: Shape[]; isCrowded: boolean } {
  const { site } = plan;
  const { toCanvas } = view;
  const annotator = new Annotator();
  const siteShapes = drawSite(site, sightTriangles, view, annotator);
  const fenceShapes = drawFence(plan, view, annotator);
  const streetShapes = drawStreets(site, toCanvas, annotator);
  labelStructures(site, toCanvas, annotator);
  if (!isOverview) labelGates(plan, view, annotator);
  if (!isCompact) labelLotLines(site, toCanvas, annotator);
  labelDistances(plan, view, annotator);
  if (isOverview) labelDetailReference(plan, view, annotator);
  const isCrowded =
    !isOverview && !labelSegments(plan, view, annotator, { showsFigures: !isCompact });
  if (isCompact) labelLotLines(site, toCanvas, annotator);
  labelEasements(site, toCanvas, annotator);
  labelSurroundings(site, toCanvas, annotator);
  return {
    shapes: [...streetShapes, ...siteShapes, ...fenceShapes, ...annotator.shapes],
    isCrowded,
  };
}

function drawSheet(
  input: PlotPlanInput,
  options: SheetOptions,
): { drawing: Drawing; isItemized: boolean } {
  const { plan, north, sightTriangles, titleBlock, notes } = input;
  const { toCanvas, feetPerInch } = options.view;
  const fullViewport = drawViewport(input, options, { isCompact: false });
  const viewport = fullViewport.isCrowded
    ? drawViewport(input, options, { isCompact: true })
    : fullViewport;
  const sidebar = drawSidebar(plan, {
    north: north && getDirection({ start: toCanvas({ x: 0, y: 0 }), end: toCanvas(north) }),
    hasSightTriangles: sightTriangles.length > 0,
    notes: viewport.isCrowded ? [CROWDING_NOTE, ...notes] : notes,
  });
  const shapes = [
    ...viewport.shapes,
    ...drawFrame(),
    ...drawScaleBar(feetPerInch),
    ...sidebar.shapes,
    ...drawTitleBlock(options.title, feetPerInch, titleBlock),
  ];
  return { drawing: { ...SHEET, shapes }, isItemized: sidebar.isItemized };
}

/** The plot plan's sheets, at a true scale when printed at one point per unit. */
export function drawPlotPlan(input: PlotPlanInput): {
  sheets: Drawing[];
  needsSchedulePage: boolean;
} {
  const { siteView, detailView } = chooseViews(input.plan);
  const sheets = [
    drawSheet(input, { title: 'Plot plan', view: siteView, isOverview: detailView !== null }),
  ];
  if (detailView)
    sheets.push(
      drawSheet(input, { title: 'Plot plan detail', view: detailView, isOverview: false }),
    );
  return {
    sheets: sheets.map(({ drawing }) => drawing),
    needsSchedulePage: sheets.some(({ isItemized }) => !isItemized),
  };
}

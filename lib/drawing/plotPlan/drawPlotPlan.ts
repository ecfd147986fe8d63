import type { Point } from '@/lib/geometry/point';
import { getDirection } from '@/lib/geometry/segment';
import type { Plan } from '@/lib/model/plan';

import type { Drawing } from '../shapes';
import { drawViewport, type SheetKind } from './drawViewport';
import { listLegendEntries } from './legend';
import { SHEET } from './sheetLayout';
import { drawSidebar } from './sidebar';
import { drawNorthArrow, drawScaleBar } from './symbols';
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

type Sheet = { drawing: Drawing; isItemized: boolean; omissions: string[] };

function drawSheet(input: PlotPlanInput, view: View, kind: SheetKind): Sheet {
  const { plan, north, sightTriangles, titleBlock, notes } = input;
  const { toCanvas, feetPerInch } = view;
  const { shapes: siteShapes, omissions } = drawViewport({ plan, sightTriangles, view, kind });
  const { shapes: sidebarShapes, isItemized } = drawSidebar(plan, {
    legendEntries: listLegendEntries(plan, sightTriangles, view),
    omissions,
    notes,
  });
  const shapes = [
    ...siteShapes,
    ...drawFrame(),
    ...drawScaleBar(feetPerInch),
    ...(north
      ? drawNorthArrow(getDirection({ start: toCanvas({ x: 0, y: 0 }), end: toCanvas(north) }))
      : []),
    ...sidebarShapes,
    ...drawTitleBlock(
      kind === 'detail' ? 'Plot plan detail' : 'Plot plan',
      feetPerInch,
      titleBlock,
    ),
  ];
  return { drawing: { ...SHEET, shapes }, isItemized, omissions };
}

/** The plot plan's sheets, at a true scale when printed at one point per unit. */
export function drawPlotPlan(input: PlotPlanInput): {
  sheets: Drawing[];
  needsSchedulePage: boolean;
  omissions: string[];
} {
  const { siteView, detailView } = chooseViews(input.plan);
  const sheets = detailView
    ? [drawSheet(input, siteView, 'overview'), drawSheet(input, detailView, 'detail')]
    : [drawSheet(input, siteView, 'whole')];
  return {
    sheets: sheets.map(({ drawing }) => drawing),
    needsSchedulePage: sheets.some(({ isItemized }) => !isItemized),
    omissions: sheets.flatMap(({ omissions }) => omissions),
  };
}

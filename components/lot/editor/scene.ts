import type { CanvasLayout } from '@/components/plan/canvas/useCanvasLayout';
import type { Palette } from '@/components/plan/palette';
import { layOutLotLabels } from '@/lib/drawing/canvasLabels';
import type { CanvasLabel } from '@/lib/drawing/canvasLabels/label';
import { buildSiteGeometry } from '@/lib/drawing/siteGeometry';
import { createToCanvas, getCanvasBounds } from '@/lib/drawing/viewport';
import { createBox, expandBounds, getBounds } from '@/lib/geometry/bounds';
import { getPointAtFraction } from '@/lib/geometry/segment';
import { getPlan, type Job } from '@/lib/model/job';
import { listOutsideParts } from '@/lib/rules/outsideLot';
import { getChord } from '@/lib/site/yards/frontages';

import { type Handle, listHandles } from './handles';
import type { Selection } from './store';

/** What the canvas shows over the site. Drawing and hit testing both use it. */
export type Scene = { handles: Handle[]; labels: CanvasLabel[] };

const HANDLE_BOX_SIZE = 22;
const CALL_BOX_SIZE = 48;
const CALL_FRACTIONS = [0.36, 0.5, 0.64];
const HIGHLIGHT_MARGIN = 6;

export function buildScene(
  job: Job,
  selection: Selection | null,
  { viewport, size, insets }: Pick<CanvasLayout, 'viewport' | 'size' | 'insets'>,
  { fontScale, palette }: { fontScale: number; palette: Palette },
): Scene {
  const { scale } = viewport;
  const handles = listHandles({ plan: getPlan(job), scale }, selection);
  const reservedBoxes = handles
    .filter(({ kind }) => kind !== 'marker')
    .map(({ point }) => createBox(createToCanvas(scale)(point), HANDLE_BOX_SIZE, HANDLE_BOX_SIZE));
  // A survey prints each side's length at its middle, where the user wants to compare it.
  const { site } = job.property;
  for (const { path } of palette.isOverSurvey ? buildSiteGeometry(site).lotLines : []) {
    for (const fraction of CALL_FRACTIONS) {
      const center = createToCanvas(scale)(getPointAtFraction(getChord(path), fraction));
      reservedBoxes.push(createBox(center, CALL_BOX_SIZE, CALL_BOX_SIZE));
    }
  }
  for (const { start, end } of listOutsideParts(getPlan(job))) {
    const partBounds = getBounds([start, end].map(createToCanvas(scale)));
    reservedBoxes.push(expandBounds(partBounds, HIGHLIGHT_MARGIN));
  }
  const bounds = getCanvasBounds(viewport, size, insets);
  return { handles, labels: layOutLotLabels(job, { scale, fontScale, bounds, reservedBoxes }) };
}

import {
  type Bounds,
  expandBounds,
  getBounds,
  getBoundsCenter,
  listBoundsCorners,
} from '@/lib/geometry/bounds';
import { PLANE_FRAME, toFrame } from '@/lib/geometry/frame';
import { type Point, translatePoint } from '@/lib/geometry/point';
import type { Plan } from '@/lib/model/plan';
import { listNewSegments, listPosts } from '@/lib/plan/segments';
import { getFrontFrame } from '@/lib/site/lotLines';

import { buildFenceGeometry } from '../fenceGeometry';
import { createCenteredToCanvas, getFitScale } from '../fit';
import type { ToCanvas } from '../paths';
import { buildSiteGeometry } from '../siteGeometry';
import { POINTS_PER_INCH, VIEWPORT } from './sheetLayout';
import { getStreetExtent } from './streets';

export type View = { feetPerInch: number; pointsPerFoot: number; toCanvas: ToCanvas };

/** The faces of an engineer's scale, at any power of ten. 15 is read on the 30 face. */
const SCALE_FACES = [1, 1.5, 2, 3, 4, 5, 6];
/** The index of 1 in = 5 ft. */
const FIRST_SCALE_INDEX = 5;
/** Room for labels around the drawn features, in points. */
const LABEL_MARGIN = 30;
/** Further room on the detail sheet for what stands around the fence. */
const DETAIL_CONTEXT_MARGIN = 24;
/** From this scale on, posts and gates are too small to read. */
const MIN_OVERVIEW_FEET_PER_INCH = 40;

const VIEWPORT_SIZE = {
  width: VIEWPORT.maxX - VIEWPORT.minX,
  height: VIEWPORT.maxY - VIEWPORT.minY,
};

function getFeetPerInch(scaleIndex: number): number {
  return (
    SCALE_FACES[scaleIndex % SCALE_FACES.length] * 10 ** Math.floor(scaleIndex / SCALE_FACES.length)
  );
}

/** The largest engineering scale that fits the points, with the front lot line at the bottom. */
function fitView(plan: Plan, listPoints: (pointsPerFoot: number) => Point[]): View {
  const frame = (plan.site.lot && getFrontFrame(plan.site.lot)) ?? PLANE_FRAME;
  const measureBounds = (pointsPerFoot: number): Bounds =>
    expandBounds(
      getBounds(listPoints(pointsPerFoot).map((point) => toFrame(frame, point))),
      LABEL_MARGIN / pointsPerFoot,
    );
  // With no margins, the points give an upper bound on the scale.
  const maxPointsPerFoot = getFitScale(measureBounds(Infinity), VIEWPORT_SIZE);
  for (let scaleIndex = FIRST_SCALE_INDEX; ; scaleIndex++) {
    const feetPerInch = getFeetPerInch(scaleIndex);
    const pointsPerFoot = POINTS_PER_INCH / feetPerInch;
    if (pointsPerFoot > maxPointsPerFoot) continue;
    const bounds = measureBounds(pointsPerFoot);
    if (getFitScale(bounds, VIEWPORT_SIZE) < pointsPerFoot) continue;

    const frameToCanvas = createCenteredToCanvas(bounds, pointsPerFoot, getBoundsCenter(VIEWPORT));
    const toCanvas: ToCanvas = (point) => frameToCanvas(toFrame(frame, point));
    return { feetPerInch, pointsPerFoot, toCanvas };
  }
}

/** The ends of the new segments and the tips of their open gates. */
function listFencePoints(plan: Plan): Point[] {
  const leaves = buildFenceGeometry(plan).flatMap(({ gates }) =>
    gates.flatMap((gate) => gate.leaves),
  );
  return [...listNewSegments(plan), ...leaves].flatMap(({ start, end }) => [start, end]);
}

/** The whole site, and an enlargement when the fence would be too small to read on it. */
export function chooseViews(plan: Plan): { siteView: View; detailView: View | null } {
  const { site } = plan;
  const fencePoints = listFencePoints(plan);
  const siteView = fitView(plan, (pointsPerFoot) => [
    ...fencePoints,
    ...listPosts(plan),
    ...site.structures.flatMap((structure) => structure.ring),
    ...[...site.trees, ...site.notes].map(({ point }) => point),
    ...(site.lot?.ring ?? []),
    ...buildSiteGeometry(site)
      .lotLines.filter(({ lotLine }) => getStreetExtent(lotLine) > 0)
      .flatMap(({ lotLine, path, outwardNormal }) =>
        path.map((point) =>
          translatePoint(point, outwardNormal, getStreetExtent(lotLine) / pointsPerFoot),
        ),
      ),
  ]);
  const detailView = fitView(plan, (pointsPerFoot) =>
    fencePoints.flatMap((point) =>
      listBoundsCorners(expandBounds(getBounds([point]), DETAIL_CONTEXT_MARGIN / pointsPerFoot)),
    ),
  );
  const needsDetail =
    siteView.feetPerInch >= Math.max(MIN_OVERVIEW_FEET_PER_INCH, 2 * detailView.feetPerInch);
  return { siteView, detailView: needsDetail ? detailView : null };
}

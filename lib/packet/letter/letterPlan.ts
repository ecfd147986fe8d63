import { buildFenceGeometry } from '@/lib/drawing/fenceGeometry';
import { createCenteredToCanvas, getFitScale } from '@/lib/drawing/fit';
import { formatPath, formatSegmentsPath } from '@/lib/drawing/paths';
import {
  createAlignedLabel,
  getPlacementBeside,
  listAnchors,
} from '@/lib/drawing/plotPlan/placements';
import { TEXT, type TextStyle } from '@/lib/drawing/plotPlan/text';
import { PRINT_COLORS } from '@/lib/drawing/printColors';
import type { Drawing, Paint, Shape } from '@/lib/drawing/shapes';
import { buildSiteGeometry } from '@/lib/drawing/siteGeometry';
import { getBounds, type Size } from '@/lib/geometry/bounds';
import type { Point } from '@/lib/geometry/point';
import { getSegmentLength, type Segment } from '@/lib/geometry/segment';
import type { Plan } from '@/lib/model/plan';
import { listPosts } from '@/lib/plan/segments';
import { isBuilding } from '@/lib/site/structures';
import { findMinimum } from '@/lib/utils/findMinimum';

import type { AdjoiningLot } from './adjoiningLots';

/** Room for a street's name or "Your lot" on any side, in points. */
const MARGIN = 20;
const LABEL_GAP = 6;

/** The theme's colors satisfy this type. */
type Palette = Record<
  'surface' | 'surfaceMuted' | 'buildingFill' | 'text' | 'textMuted' | 'fence',
  string
>;

const PRINT_PALETTE: Palette = {
  surface: PRINT_COLORS.paper,
  surfaceMuted: PRINT_COLORS.easement,
  buildingFill: PRINT_COLORS.rule,
  text: PRINT_COLORS.ink,
  textMuted: PRINT_COLORS.muted,
  fence: PRINT_COLORS.fence,
};

/** A small plan that shades `adjoiningLot` and marks the new fence along it. */
export function drawLetterPlan(
  plan: Plan,
  adjoiningLot: AdjoiningLot | null,
  { width, height, palette = PRINT_PALETTE }: Size & { palette?: Palette },
): Drawing {
  const lotLinePaint = { stroke: palette.textMuted, strokeWidth: 0.7, strokeDasharray: [3, 2] };
  const { lot, structures } = plan.site;
  const bounds = getBounds([...listPosts(plan), ...(lot?.ring ?? [])]);
  const scale = getFitScale(bounds, { width: width - 2 * MARGIN, height: height - 2 * MARGIN });
  const toCanvas = createCenteredToCanvas(bounds, scale, { x: width / 2, y: height / 2 });
  const drawRing = (ring: Point[], paint: Paint): Shape => ({
    kind: 'path',
    d: formatPath(ring, toCanvas, true),
    ...paint,
  });
  const drawLines = (lines: Segment[], paint: Paint): Shape => ({
    kind: 'path',
    d: formatSegmentsPath(lines, toCanvas),
    ...paint,
  });
  const drawLabel = (text: string, style: TextStyle, { start, end }: Segment): Shape[] =>
    listAnchors([start, end].map(toCanvas), [0.5]).flatMap((anchor) => {
      const label = createAlignedLabel([[text.toUpperCase(), style]], anchor);
      return label.drawAt(getPlacementBeside(label, anchor, LABEL_GAP).center);
    });

  const newSpans = buildFenceGeometry(plan)
    .filter(({ segment }) => segment.isNew)
    .flatMap(({ spans }) => spans);
  const stretches = adjoiningLot?.stretches.filter(({ segment }) => segment.isNew) ?? newSpans;
  const sharedEdge = findMinimum(
    adjoiningLot?.sharedEdges ?? [],
    (edge) => -getSegmentLength(edge),
  );
  const front = findMinimum(
    buildSiteGeometry(plan.site).lotLines.filter(({ lotLine }) => lotLine.role === 'front'),
    ({ lengthFt }) => -lengthFt,
  );
  const shapes = [
    ...(adjoiningLot?.rings ?? []).map((ring) =>
      drawRing(ring, { ...lotLinePaint, fill: palette.surfaceMuted }),
    ),
    drawRing(lot?.ring ?? [], { ...lotLinePaint, fill: palette.surface }),
    ...structures
      .filter(isBuilding)
      .map(({ ring }) => drawRing(ring, { fill: palette.buildingFill })),
    drawLines(newSpans, { stroke: palette.text, strokeWidth: 1 }),
    drawLines(stretches, { stroke: palette.fence, strokeWidth: 4, strokeLinecap: 'round' }),
    ...(sharedEdge
      ? drawLabel('Your lot', { ...TEXT.strong, fill: palette.text }, sharedEdge)
      : []),
    ...(front
      ? drawLabel(
          front.lotLine.streetName ?? 'Front',
          { ...TEXT.note, fill: palette.textMuted },
          {
            start: front.path[0],
            end: front.path[front.path.length - 1],
          },
        )
      : []),
  ];
  return { width, height, shapes };
}

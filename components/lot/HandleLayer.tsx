import type { ReactElement } from 'react';

import type { Palette, SvgLayerProps } from '@/components/plan/palette';
import { CroppedSvg, Highlight, Stroke } from '@/components/plan/primitives';
import { formatCircle, formatPath, formatPoint } from '@/lib/drawing/paths';
import { buildSiteGeometry } from '@/lib/drawing/siteGeometry';
import { createToCanvas } from '@/lib/drawing/viewport';
import type { CanvasPoint, Point } from '@/lib/geometry/point';
import { listPathEdges } from '@/lib/geometry/polygon';
import type { Plan } from '@/lib/model/plan';
import { listOutlineCorners } from '@/lib/plan/cornerEdits';

import { findSelectedStructure, type Handle } from './editor/handles';
import type { Selection } from './editor/store';

const BADGE_RADIUS = 11;
const GLYPHS: Partial<Record<Handle['kind'], string>> = {
  turn: 'm4.6 2a5 5 0 1 1 -0.6 -5m0.6 -3v3.6h-3.6',
  bend: 'm-5.5 2.5q5.5 -9 11 0',
  yard: 'm-3.5 -2l3.5 -3.5l3.5 3.5m0 4l-3.5 3.5l-3.5 -3.5',
};

function formatSquare({ x, y }: CanvasPoint): string {
  return `M${formatPoint({ x: x - 6, y: y - 6 })}h12v12h-12Z`;
}

function formatBadge(center: CanvasPoint): string {
  return formatCircle(center, BADGE_RADIUS);
}

const FORMATTERS: Record<Handle['kind'], (center: CanvasPoint) => string> = {
  corner: formatSquare,
  resize: (center) => formatCircle(center, 6),
  turn: formatBadge,
  bend: formatBadge,
  yard: formatBadge,
  marker: () => '',
};

/** A glyph is a path of its own, since as a subpath it would cut a hole in the badge's fill. */
function HandleShape({
  kind,
  center,
  palette,
}: {
  kind: Handle['kind'];
  center: CanvasPoint;
  palette: Palette;
}): ReactElement {
  const strokeProps = {
    color: kind === 'yard' ? palette.check : palette.primary,
    width: kind === 'corner' || kind === 'resize' ? 2.25 : 1.5,
    palette,
  };
  const glyph = GLYPHS[kind];
  return (
    <>
      <Stroke
        testID={`handle-${kind}`}
        d={FORMATTERS[kind](center)}
        fill={kind === 'yard' ? palette.checkContainer : palette.postFill}
        {...strokeProps}
      />
      {glyph !== undefined && <Stroke d={`M${formatPoint(center)}${glyph}`} {...strokeProps} />}
    </>
  );
}

/** The selected lot line, outline or point, as a path. */
function getSelectedPath(plan: Plan, selection: Selection | null): Point[] {
  const { site } = plan;
  if (selection?.kind === 'lotLine') {
    return buildSiteGeometry(site).lotLines.at(selection.lotLineIndex)?.path ?? [];
  }
  const point =
    selection?.kind === 'corner'
      ? listOutlineCorners(site, selection.structureId).at(selection.index)
      : [...site.trees, ...site.notes].find(({ id }) => id === selection?.id)?.point;
  return point ? [point, point] : [];
}

type Props = SvgLayerProps & { plan: Plan; selection: Selection | null; handles: Handle[] };

/** The selection, and whatever a finger can drag. */
export function HandleLayer({
  plan,
  selection,
  handles,
  bounds,
  ...layerProps
}: Props): ReactElement {
  const { scale, palette } = layerProps;
  const toCanvas = createToCanvas(scale);
  const path = getSelectedPath(plan, selection);
  const ring = findSelectedStructure(plan, selection)?.ring ?? [];
  const points = [...handles.map(({ point }) => point), ...path, ...ring];
  return (
    <CroppedSvg points={points} scale={scale} bounds={bounds}>
      <Highlight edges={listPathEdges(path)} color={palette.primary} {...layerProps} />
      <Stroke
        d={formatPath(ring, toCanvas, true)}
        color={palette.primary}
        width={2}
        palette={palette}
      />
      {handles.map(({ kind, point }, index) => (
        <HandleShape key={index} kind={kind} center={toCanvas(point)} palette={palette} />
      ))}
    </CroppedSvg>
  );
}

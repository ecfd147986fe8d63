import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { formatSegmentsPath } from '@/lib/drawing/paths';
import { createToCanvas } from '@/lib/drawing/viewport';
import { getCropBounds } from '@/lib/drawing/viewportCrop';
import { type Bounds, getBounds } from '@/lib/geometry/bounds';
import type { Point } from '@/lib/geometry/point';
import type { Segment } from '@/lib/geometry/segment';

import type { LayerProps, Palette } from './palette';

const OUTLINE_WIDTH = 1;

type CanvasSvgProps = {
  bounds: Bounds;
  parentBounds?: Bounds;
  testID?: string;
  children: ReactNode;
};

/** An SVG that shows the canvas-space `bounds` at one point per unit. */
export function CanvasSvg({
  bounds,
  parentBounds = bounds,
  testID,
  children,
}: CanvasSvgProps): ReactElement {
  const width = Math.round(bounds.maxX - bounds.minX);
  const height = Math.round(bounds.maxY - bounds.minY);
  const position = { left: bounds.minX - parentBounds.minX, top: bounds.minY - parentBounds.minY };
  return (
    <Svg
      testID={testID}
      width={width}
      height={height}
      viewBox={`${bounds.minX} ${bounds.minY} ${width} ${height}`}
      style={[styles.svg, position]}
    >
      {children}
    </Svg>
  );
}

type CroppedSvgProps = {
  points: readonly Point[];
  scale: number;
  bounds: Bounds;
  children: ReactNode;
};

/**
 * An SVG that covers only the part of `bounds` around `points`, which are in feet. On each change,
 * Android allocates and paints a bitmap of the SVG's whole size.
 */
export function CroppedSvg({ points, scale, bounds, children }: CroppedSvgProps): ReactNode {
  const cropBounds = getCropBounds(getBounds(points), scale, bounds);
  return (
    cropBounds && (
      <CanvasSvg bounds={cropBounds} parentBounds={bounds}>
        {children}
      </CanvasSvg>
    )
  );
}

type StrokeProps = {
  d: string;
  color: string;
  width: number;
  palette: Palette;
  dashes?: number[];
  fill?: string;
  /** False for a stroke that is painted onto another. */
  hasOutline?: boolean;
  testID?: string;
};

/** A line of the drawing. Over imagery it has a dark outline. */
export function Stroke({
  d,
  color,
  width,
  palette,
  dashes,
  fill = 'none',
  hasOutline = true,
  testID,
}: StrokeProps): ReactElement | null {
  if (d === '') return null;
  return (
    <>
      {palette.isOverImagery && hasOutline && (
        <Path
          d={d}
          fill="none"
          stroke={palette.scrim}
          strokeWidth={width + 2 * OUTLINE_WIDTH}
          strokeDasharray={dashes}
          strokeLinecap={dashes ? 'butt' : 'round'}
          strokeLinejoin="round"
        />
      )}
      <Path
        testID={testID}
        d={d}
        fill={fill}
        stroke={color}
        strokeWidth={width}
        strokeDasharray={dashes}
        strokeLinejoin="round"
      />
    </>
  );
}

type HighlightProps = LayerProps & { edges: readonly Segment[]; color: string; testID?: string };

/** A wide translucent band under `edges`. */
export function Highlight({
  edges,
  scale,
  palette,
  color,
  testID,
}: HighlightProps): ReactElement | null {
  if (edges.length === 0) return null;
  return (
    <Path
      testID={testID}
      d={formatSegmentsPath(edges, createToCanvas(scale))}
      fill="none"
      stroke={color}
      strokeOpacity={palette.isOverImagery ? 0.7 : 0.3}
      strokeWidth={18}
      strokeLinecap="round"
    />
  );
}

const styles = StyleSheet.create({ svg: { position: 'absolute' } });

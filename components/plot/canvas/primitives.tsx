import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { formatSegmentsPath } from '@/lib/drawing/paths';
import { createToCanvas } from '@/lib/drawing/viewport';
import type { Bounds } from '@/lib/geometry/bounds';
import type { Segment } from '@/lib/geometry/segment';

import type { Palette } from './palette';

const OUTLINE_WIDTH = 1;

type CanvasSvgProps = { bounds: Bounds; testID?: string; children: ReactNode };

/** An SVG that shows the canvas-space `bounds` at one point per unit. */
export function CanvasSvg({ bounds, testID, children }: CanvasSvgProps): ReactElement {
  const width = Math.round(bounds.maxX - bounds.minX);
  const height = Math.round(bounds.maxY - bounds.minY);
  return (
    <Svg
      testID={testID}
      width={width}
      height={height}
      viewBox={`${bounds.minX} ${bounds.minY} ${width} ${height}`}
      style={styles.svg}
    >
      {children}
    </Svg>
  );
}

type StrokeProps = {
  d: string;
  color: string;
  width: number;
  palette: Palette;
  dashes?: number[];
  fill?: string;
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
  testID,
}: StrokeProps): ReactElement | null {
  if (d === '') return null;
  return (
    <>
      {palette.isOverImagery && (
        <Path
          d={d}
          fill="none"
          stroke={palette.scrim}
          strokeWidth={width + 2 * OUTLINE_WIDTH}
          strokeDasharray={dashes}
          strokeLinecap="round"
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

type HighlightProps = { edges: readonly Segment[]; scale: number; color: string; testID?: string };

/** A wide translucent band under `edges`. */
export function Highlight({ edges, scale, color, testID }: HighlightProps): ReactElement | null {
  if (edges.length === 0) return null;
  return (
    <Path
      testID={testID}
      d={formatSegmentsPath(edges, createToCanvas(scale))}
      fill="none"
      stroke={color}
      strokeOpacity={0.3}
      strokeWidth={16}
      strokeLinecap="round"
    />
  );
}

const styles = StyleSheet.create({ svg: { position: 'absolute', top: 0, left: 0 } });

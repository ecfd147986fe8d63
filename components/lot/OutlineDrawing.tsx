import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Text as SvgText } from 'react-native-svg';

import { useViewSize } from '@/components/ui/useViewSize';
import { createCenteredToCanvas, getFitScale } from '@/lib/drawing/fit';
import { formatPath } from '@/lib/drawing/paths';
import { getBounds } from '@/lib/geometry/bounds';
import { getPathMidpoint } from '@/lib/geometry/path';
import { isSamePoint, type Point } from '@/lib/geometry/point';
import type { ColorName } from '@/lib/theme/colors';
import { useColors } from '@/lib/theme/hooks';
import { FONT_FAMILY } from '@/lib/theme/tokens';

/** A side, with an optional number at its middle. */
export type OutlinePath = { path: Point[]; badge?: string; color?: ColorName; isStreet?: boolean };

type Props = {
  paths: OutlinePath[];
  /** A corner to point out. */
  marker?: Point;
  accessibilityLabel: string;
  /** In points. */
  margin?: number;
};

const BADGE_RADIUS = 10;
const STREET_WIDTH = 22;

/** Continues along the next side if that is a street too, so that their corner is filled. */
function getStreetPath(paths: OutlinePath[], index: number): Point[] {
  const next = paths[(index + 1) % paths.length];
  return [...paths[index].path, ...(next.isStreet ? next.path.slice(1) : [])];
}

/** A chain of sides fitted to its parent. A dashed line shows the gap of one that does not close. */
export function OutlineDrawing({
  paths,
  marker,
  accessibilityLabel,
  margin = 18,
}: Props): ReactElement {
  const colors = useColors();
  const [{ width, height }, handleLayout] = useViewSize({ width: 0, height: 0 });
  const points = paths.flatMap(({ path }) => path);
  const bounds = getBounds(points);
  const scale = getFitScale(bounds, { width: width - 2 * margin, height: height - 2 * margin });
  const toCanvas = createCenteredToCanvas(bounds, scale, { x: width / 2, y: height / 2 });
  const ends = [points[0], points[points.length - 1]];
  const isClosed = points.length > 0 && isSamePoint(ends[0], ends[1]);
  const markerCenter = marker && toCanvas(marker);
  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      onLayout={handleLayout}
      style={styles.frame}
    >
      {width > 0 && points.length > 0 && (
        <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
          {paths.map(
            ({ isStreet }, index) =>
              isStreet &&
              isClosed && (
                <Path
                  key={index}
                  d={formatPath(getStreetPath(paths, index), toCanvas)}
                  fill="none"
                  stroke={colors.buildingFill}
                  strokeWidth={Math.min(STREET_WIDTH, 1.5 * margin)}
                />
              ),
          )}
          {isClosed && <Path d={formatPath(points, toCanvas, true)} fill={colors.lotFill} />}
          {!isClosed && paths.length > 2 && (
            <Path
              d={formatPath(ends, toCanvas)}
              stroke={colors.check}
              strokeWidth={1.5}
              strokeDasharray={[4, 4]}
            />
          )}
          {paths.map(({ path, color }, index) => (
            <Path
              key={index}
              d={formatPath(path, toCanvas)}
              fill="none"
              stroke={colors[color ?? 'text']}
              strokeWidth={color ? 3.5 : 1.75}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          ))}
          {paths.map(({ path, badge, color }, index) => {
            const { x, y } = toCanvas(getPathMidpoint(path).point);
            return (
              badge !== undefined && (
                <Fragment key={index}>
                  <Circle cx={x} cy={y} r={BADGE_RADIUS} fill={colors[color ?? 'text']} />
                  <SvgText
                    x={x}
                    y={y + 4}
                    fill={colors.surface}
                    fontFamily={FONT_FAMILY.semibold}
                    fontSize={11}
                    textAnchor="middle"
                  >
                    {badge}
                  </SvgText>
                </Fragment>
              )
            );
          })}
          {markerCenter && (
            <Circle
              cx={markerCenter.x}
              cy={markerCenter.y}
              r={6}
              fill={colors.primary}
              stroke={colors.surface}
              strokeWidth={2}
            />
          )}
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 } });

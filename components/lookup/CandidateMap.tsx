import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Polygon, Polyline, Rect, Text } from 'react-native-svg';

import type { LookupResponse, ParcelCandidate } from '@/lib/api/types';
import { createCenteredToCanvas, getFitScale } from '@/lib/drawing/fit';
import { LabelPlacer } from '@/lib/drawing/labelPlacer';
import { measureText } from '@/lib/drawing/measureText';
import { getBounds, getBoundsCenter, listBoundsCorners } from '@/lib/geometry/bounds';
import { splitSegmentByRing } from '@/lib/geometry/clip';
import type { CanvasPoint } from '@/lib/geometry/point';
import { isPointInRing, listPathEdges } from '@/lib/geometry/polygon';
import { RADIANS_PER_DEGREE } from '@/lib/geometry/projection';
import { getDirection, getPointAtFraction, getSegmentLength } from '@/lib/geometry/segment';
import { getNorthUpOrigin, projectRing } from '@/lib/jobs/parcelSite';
import { createStylesHook, useColors } from '@/lib/theme/hooks';
import { FONT_FAMILY, RADIUS } from '@/lib/theme/tokens';

import { getCandidateName } from './candidateNames';

const WIDTH = 360;
const HEIGHT = 300;
const MARGIN = 24;
const LABEL_AREA = listBoundsCorners<'canvas'>({
  minX: 8,
  minY: 8,
  maxX: WIDTH - 8,
  maxY: HEIGHT - 8,
});
const STREET_WIDTH = 12;
const MAX_TAP_DISTANCE = 10;
const LABEL_FONT_SIZE = 9;
const LABEL_HEIGHT = 11;
const LABEL_PADDING = 2;

type CandidateShape = {
  candidate: ParcelCandidate;
  ring: CanvasPoint[];
  center: CanvasPoint;
  label: string;
  labelWidth: number;
};

type Streets = LookupResponse['streets'];
type StreetLabel = { name: string; center: CanvasPoint; angleDeg: number };
type MapLayout = {
  shapes: CandidateShape[];
  streetPaths: CanvasPoint[][];
  streetLabels: StreetLabel[];
};

/** Writes each name once, along the longest stretch of its street that the view shows. */
function listStreetLabels(streets: Streets, paths: CanvasPoint[][]): StreetLabel[] {
  const stretches = streets.flatMap(({ name }, index) => {
    if (!name) return [];
    const edges = listPathEdges(paths[index]).flatMap(
      (edge) => splitSegmentByRing(edge, LABEL_AREA).inside,
    );
    return edges.map((edge) => ({ name, edge }));
  });
  return stretches
    .sort((a, b) => getSegmentLength(b.edge) - getSegmentLength(a.edge))
    .filter(({ name }, index, sorted) => sorted.findIndex((other) => other.name === name) === index)
    .filter(
      ({ name, edge }) => getSegmentLength(edge) > measureText(name, LABEL_FONT_SIZE, true) / 2,
    )
    .map(({ name, edge }) => {
      const { x, y } = getDirection(edge);
      return {
        name,
        center: getPointAtFraction(edge, 0.5),
        angleDeg: Math.atan(y / x) / RADIANS_PER_DEGREE,
      };
    });
}

/** Fits the lots in the view. */
function layOutMap(candidates: ParcelCandidate[], streets: Streets): MapLayout {
  const origin = getNorthUpOrigin(candidates.flatMap(({ polygon }) => polygon));
  const rings = candidates.map(({ polygon }) => projectRing(origin, polygon));
  const bounds = getBounds(rings.flat());
  const scale = getFitScale(bounds, { width: WIDTH - 2 * MARGIN, height: HEIGHT - 2 * MARGIN });
  const toCanvas = createCenteredToCanvas(bounds, scale, { x: WIDTH / 2, y: HEIGHT / 2 });
  const shapes = candidates.map((candidate, index) => {
    const ring = rings[index].map(toCanvas);
    const label = getCandidateName(candidate, candidates).mapLabel;
    const labelWidth = measureText(label, LABEL_FONT_SIZE, true);
    return {
      candidate,
      ring,
      center: getBoundsCenter<'canvas'>(getBounds(ring)),
      label,
      labelWidth,
    };
  });
  const streetPaths = streets.map(({ path }) => projectRing(origin, path).map(toCanvas));
  return { shapes, streetPaths, streetLabels: listStreetLabels(streets, streetPaths) };
}

function formatPoints(points: CanvasPoint[]): string {
  return points.map(({ x, y }) => `${x},${y}`).join(' ');
}

/** Of two colliding house numbers, keeps the selected one, else the likelier. */
function listLabeledShapes(
  shapes: CandidateShape[],
  selection: ParcelCandidate | null,
): CandidateShape[] {
  const placer = new LabelPlacer({ minX: 0, minY: 0, maxX: WIDTH, maxY: HEIGHT });
  return [
    ...shapes.filter(({ candidate }) => candidate === selection),
    ...shapes.filter(({ candidate }) => candidate !== selection),
  ].filter(
    ({ label, labelWidth, center }) =>
      label &&
      placer.reservePlacement([{ label: { width: labelWidth, height: LABEL_HEIGHT }, center }]),
  );
}

/** A selected label has its own background, since it can be wider than its lot. */
function HouseNumber({
  shape,
  isSelected,
}: {
  shape: CandidateShape;
  isSelected: boolean;
}): ReactElement {
  const colors = useColors();
  const { center, label, labelWidth } = shape;
  return (
    <>
      {isSelected && (
        <Rect
          x={center.x - labelWidth / 2 - LABEL_PADDING}
          y={center.y - LABEL_HEIGHT / 2}
          width={labelWidth + 2 * LABEL_PADDING}
          height={LABEL_HEIGHT}
          rx={3}
          fill={colors.primary}
        />
      )}
      <Text
        x={center.x}
        y={center.y + 3}
        textAnchor="middle"
        fontFamily={FONT_FAMILY.semibold}
        fontSize={LABEL_FONT_SIZE}
        fill={isSelected ? colors.onPrimary : colors.text}
      >
        {label}
      </Text>
    </>
  );
}

type Props = {
  candidates: ParcelCandidate[];
  streets: Streets;
  selection: ParcelCandidate | null;
  onSelect: (candidate: ParcelCandidate) => void;
};

/** Hidden from screen readers, which use the list beside it. */
export function CandidateMap({ candidates, streets, selection, onSelect }: Props): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const [viewWidth, setViewWidth] = useState(WIDTH);
  const { shapes, streetPaths, streetLabels } = useMemo(
    () => layOutMap(candidates, streets),
    [candidates, streets],
  );
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(({ x, y }) => {
      const point = { x: (x * WIDTH) / viewWidth, y: (y * WIDTH) / viewWidth };
      const shape = shapes.find(({ ring }) => isPointInRing(ring, point));
      if (shape) onSelect(shape.candidate);
    });
  return (
    <GestureDetector gesture={tap}>
      <View
        aria-hidden
        collapsable={false}
        onLayout={(event) => setViewWidth(event.nativeEvent.layout.width)}
        style={styles.frame}
      >
        <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
          {streetPaths.map((path, index) => (
            <Polyline
              key={index}
              points={formatPoints(path)}
              fill="none"
              stroke={colors.background}
              strokeWidth={STREET_WIDTH}
              strokeLinecap="round"
            />
          ))}
          {shapes.map(({ candidate, ring }) => (
            <Polygon
              key={candidate.candidateId}
              points={formatPoints(ring)}
              fill={candidate === selection ? colors.primary : colors.lotFill}
              stroke={colors.outline}
              strokeLinejoin="round"
            />
          ))}
          {streetLabels.map(({ name, center, angleDeg }) => (
            <Text
              key={name}
              y={3}
              transform={`translate(${center.x} ${center.y}) rotate(${angleDeg})`}
              textAnchor="middle"
              fontFamily={FONT_FAMILY.semibold}
              fontSize={LABEL_FONT_SIZE}
              fill={colors.textMuted}
            >
              {name}
            </Text>
          ))}
          {listLabeledShapes(shapes, selection).map((shape) => (
            <HouseNumber
              key={shape.candidate.candidateId}
              shape={shape}
              isSelected={shape.candidate === selection}
            />
          ))}
        </Svg>
      </View>
    </GestureDetector>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    aspectRatio: WIDTH / HEIGHT,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));

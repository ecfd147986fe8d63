import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { G, Polygon, Polyline, Rect, Text } from 'react-native-svg';

import type { ParcelCandidate } from '@/lib/api/types';
import type { CanvasPoint } from '@/lib/geometry/point';
import { isPointInRing } from '@/lib/geometry/polygon';
import { RADIANS_PER_DEGREE } from '@/lib/geometry/projection';
import { createStylesHook, useColors } from '@/lib/theme/hooks';
import { FONT_FAMILY, RADIUS } from '@/lib/theme/tokens';

import {
  LABEL_FONT_SIZE,
  LABEL_HEIGHT,
  layOutCandidates,
  MAP_SIZE,
  type MapLabel,
  type Streets,
} from './candidateLayout';

const { width: WIDTH, height: HEIGHT } = MAP_SIZE;
const STREET_WIDTH = 14;
const MAX_TAP_DISTANCE = 10;
const LABEL_PADDING = 2;
const NORTH_LABEL: MapLabel = {
  text: '↑ N',
  center: { x: 22, y: HEIGHT - 16 },
  label: { width: 22, height: LABEL_HEIGHT },
};

function formatPoints(points: CanvasPoint[]): string {
  return points.map(({ x, y }) => `${x},${y}`).join(' ');
}

type LabelProps = MapLabel & { color: string; background?: string };

function Label({ text, center, label, color, background }: LabelProps): ReactElement {
  const width = label.width + 2 * LABEL_PADDING;
  const angleDeg = (label.rotationRad ?? 0) / RADIANS_PER_DEGREE;
  return (
    <G transform={`translate(${center.x} ${center.y}) rotate(${angleDeg})`}>
      {background !== undefined && (
        <Rect
          x={-width / 2}
          y={-LABEL_HEIGHT / 2}
          width={width}
          height={LABEL_HEIGHT}
          rx={3}
          fill={background}
        />
      )}
      <Text
        y={3.5}
        textAnchor="middle"
        fontFamily={FONT_FAMILY.semibold}
        fontSize={LABEL_FONT_SIZE}
        fill={color}
      >
        {text}
      </Text>
    </G>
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
  const { lots, streetPaths, streetLabels } = useMemo(
    () => layOutCandidates(candidates, streets, selection),
    [candidates, streets, selection],
  );
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(({ x, y }) => {
      const point = { x: (x * WIDTH) / viewWidth, y: (y * WIDTH) / viewWidth };
      const lot = lots.find(({ ring }) => isPointInRing(ring, point));
      if (lot) onSelect(lot.candidate);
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
          {lots.map(({ candidate, ring }) => (
            <Polygon
              key={candidate.candidateId}
              points={formatPoints(ring)}
              fill={candidate === selection ? colors.primary : colors.lotFill}
              stroke={colors.outline}
              strokeLinejoin="round"
            />
          ))}
          {streetLabels.map((label) => (
            <Label key={label.text} {...label} color={colors.textMuted} />
          ))}
          {lots.map(
            ({ candidate, label }) =>
              label && (
                <Label
                  key={candidate.candidateId}
                  {...label}
                  color={candidate === selection ? colors.onPrimary : colors.text}
                  // A selected label can be wider than its lot.
                  background={candidate === selection ? colors.primary : undefined}
                />
              ),
          )}
          <Label {...NORTH_LABEL} color={colors.textMuted} background={colors.surface} />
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

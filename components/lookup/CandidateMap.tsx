import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Polygon, Text } from 'react-native-svg';

import type { ParcelCandidate } from '@/lib/api/types';
import { getBounds, getBoundsCenter } from '@/lib/geometry/bounds';
import type { Point } from '@/lib/geometry/point';
import { isPointInRing } from '@/lib/geometry/polygon';
import { getNorthUpOrigin, projectRing } from '@/lib/jobs/parcelSite';
import { createStylesHook, useColors } from '@/lib/theme/hooks';
import { FONT_FAMILY, RADIUS } from '@/lib/theme/tokens';

const WIDTH = 360;
const HEIGHT = 300;
const MARGIN = 14;
const MAX_TAP_DISTANCE = 10;
const LABEL_SIZE = { width: 30, height: 13 };

type CandidateShape = { candidate: ParcelCandidate; ring: Point[]; center: Point; label?: string };

/** Fits the lots in the view. The likelier of two colliding house numbers is kept. */
function layOutCandidates(candidates: ParcelCandidate[]): CandidateShape[] {
  const origin = getNorthUpOrigin(candidates.flatMap(({ polygon }) => polygon));
  const rings = candidates.map(({ polygon }) => projectRing(origin, polygon));
  const { maxX, maxY } = getBounds(rings.flat());
  const scale = Math.min((WIDTH / 2 - MARGIN) / maxX, (HEIGHT / 2 - MARGIN) / maxY);
  const shapes: CandidateShape[] = [];
  candidates.forEach((candidate, index) => {
    const ring = rings[index].map(({ x, y }) => ({
      x: WIDTH / 2 + x * scale,
      y: HEIGHT / 2 - y * scale,
    }));
    const center = getBoundsCenter(getBounds(ring));
    const hasCollision = shapes.some(
      (other) =>
        other.label &&
        Math.abs(other.center.x - center.x) < LABEL_SIZE.width &&
        Math.abs(other.center.y - center.y) < LABEL_SIZE.height,
    );
    const houseNumber = candidate.siteAddress?.match(/^\d+/)?.[0];
    shapes.push({ candidate, ring, center, label: hasCollision ? undefined : houseNumber });
  });
  return shapes;
}

type Props = {
  candidates: ParcelCandidate[];
  selection: ParcelCandidate | null;
  onSelect: (candidate: ParcelCandidate) => void;
};

/** Hidden from screen readers, which use the list beside it. */
export function CandidateMap({ candidates, selection, onSelect }: Props): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const [viewWidth, setViewWidth] = useState(WIDTH);
  const shapes = useMemo(() => layOutCandidates(candidates), [candidates]);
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
          {shapes.map(({ candidate, ring }) => (
            <Polygon
              key={candidate.candidateId}
              points={ring.map(({ x, y }) => `${x},${y}`).join(' ')}
              fill={candidate === selection ? colors.primary : colors.lotFill}
              stroke={colors.outline}
              strokeLinejoin="round"
            />
          ))}
          {shapes.map(({ candidate, center, label }) => (
            <Text
              key={candidate.candidateId}
              x={center.x}
              y={center.y + 3.5}
              textAnchor="middle"
              fontFamily={FONT_FAMILY.semibold}
              fontSize={10}
              fill={candidate === selection ? colors.onPrimary : colors.text}
            >
              {label}
            </Text>
          ))}
        </Svg>
      </View>
    </GestureDetector>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    aspectRatio: WIDTH / HEIGHT,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));

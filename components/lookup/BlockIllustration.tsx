import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { createStylesHook, useColors } from '@/lib/theme/hooks';
import { RADIUS, SPACING } from '@/lib/theme/tokens';

const WIDTH = 620;
const HEIGHT = 150;
const LOT_WIDTH = 84;
const LOT_INDEXES = [-4, -3, -2, -1, 1, 2, 3, 4];
const POSTS = [
  [-20, 66],
  [-35, 66],
  [-35, 21],
  [35, 21],
  [35, 66],
  [20, 66],
];

/** In a shorter window, or with large text, the address field needs the room. */
const MIN_WINDOW_HEIGHT = 700;

/** A street of lots, with the back yard of the middle one fenced. */
export function BlockIllustration(): ReactElement | null {
  const styles = useStyles();
  const colors = useColors();
  const { height, fontScale } = useWindowDimensions();
  if (height / fontScale < MIN_WINDOW_HEIGHT) return null;
  return (
    <View aria-hidden style={styles.frame}>
      <Svg
        width="100%"
        height={HEIGHT}
        viewBox={`${-WIDTH / 2} 0 ${WIDTH} ${HEIGHT}`}
        preserveAspectRatio="xMidYMid slice"
      >
        <Rect x={-WIDTH / 2} y={126} width={WIDTH} height={24} fill={colors.pavementFill} />
        <Path
          d={`M${-WIDTH / 2} 139h${WIDTH}`}
          stroke={colors.surface}
          strokeWidth={2}
          strokeDasharray={[12, 10]}
        />
        {LOT_INDEXES.map((index) => (
          <G key={index} transform={`translate(${index * LOT_WIDTH} 0)`}>
            <Rect
              x={-42}
              y={14}
              width={LOT_WIDTH}
              height={106}
              fill="none"
              stroke={colors.border}
            />
            <Rect
              x={-19}
              y={index % 2 ? 70 : 64}
              width={38}
              height={index % 2 ? 30 : 36}
              fill={colors.pavementFill}
            />
            <Circle
              cx={index > 0 ? 14 : -16}
              cy={index % 2 ? 38 : 34}
              r={11}
              fill={colors.lotFill}
            />
          </G>
        ))}
        <Rect
          x={-42}
          y={14}
          width={LOT_WIDTH}
          height={106}
          fill={colors.lotFill}
          stroke={colors.text}
          strokeWidth={1.25}
          strokeDasharray={[9, 3, 2, 3]}
        />
        <Rect
          x={-20}
          y={66}
          width={40}
          height={34}
          fill={colors.buildingFill}
          stroke={colors.outline}
        />
        <Path d={`M${POSTS.join('L')}`} fill="none" stroke={colors.fence} strokeWidth={3} />
        {POSTS.map(([x, y]) => (
          <Circle
            key={`${x},${y}`}
            cx={x}
            cy={y}
            r={4}
            fill={colors.surface}
            stroke={colors.fence}
            strokeWidth={2}
          />
        ))}
      </Svg>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    marginBottom: SPACING.sm,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));

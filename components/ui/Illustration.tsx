import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { createStylesHook, useColors } from '@/lib/theme/hooks';
import { RADIUS } from '@/lib/theme/tokens';

const PICKETS_PATH = [18, 36, 54, 132, 150, 168].map((x) => `M${x} 112V68l7-9 7 9v44z`).join('');

/** A line drawing of a picket fence, with `icon` standing in its gateway. */
export function Illustration({ icon: Icon }: { icon: LucideIcon }): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width={200} height={124}>
        <Path d="M38 114a72 72 0 1 1 124 0z" fill={colors.lotFill} />
        <Circle cx={146} cy={26} r={9} fill={colors.checkContainer} stroke={colors.gridMajor} />
        <G strokeWidth={2} strokeLinecap="round" strokeLinejoin="round" fill="none">
          <Path d="M10 80h62M10 100h62M128 80h62M128 100h62" stroke={colors.fence} />
          <Path d={PICKETS_PATH} stroke={colors.fence} fill={colors.surface} />
          <Path d="M2 114h196M30 121h24M76 121h48M146 121h24" stroke={colors.outline} />
        </G>
      </Svg>
      <View style={styles.badge}>
        <Icon size={26} color={colors.primary} />
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  badge: {
    position: 'absolute',
    top: 50,
    left: 76,
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
}));

import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import { useColors } from '@/lib/theme/hooks';

const PATHS = {
  application: {
    heading: 'M8 10h22',
    rules: 'M8 17h36v42H8zM8 27.5h36M8 38h36M8 48.5h36M29 17v21M24 38v10.5',
    values: 'M12 22.5h12M33 22.5h7M12 33h9M12 43.5h7M28 43.5h10',
  },
  city: {
    heading: 'M20 11l6-3.5 6 3.5zM22 14v2.5M26 14v2.5M30 14v2.5M20 19.5h12',
    rules: 'M8 32h36M8 41h16M28 41h16M8 50h36M8 59h22M34 59h10',
    values: 'M10 28.5h20M10 37.5h9M30 37.5h10M10 46.5h26',
  },
};

export function FormIllustration({ kind }: { kind: keyof typeof PATHS }): ReactElement {
  const colors = useColors();
  const { heading, rules, values } = PATHS[kind];
  return (
    <Svg width={52} height={67} fill="none" strokeLinecap="round" strokeLinejoin="round">
      <Rect
        x={0.5}
        y={0.5}
        width={51}
        height={66}
        rx={5}
        fill={colors.background}
        stroke={colors.gridMajor}
      />
      <Path d={rules} stroke={colors.outline} strokeWidth={0.75} />
      <Path d={heading} stroke={colors.text} strokeWidth={1.75} />
      <Path d={values} stroke={colors.primary} strokeWidth={2} />
    </Svg>
  );
}

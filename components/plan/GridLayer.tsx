import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { formatGridPaths } from '@/lib/drawing/viewportGrid';

import type { SvgLayerProps } from './palette';

export function GridLayer({ bounds, scale, palette }: SvgLayerProps): ReactElement {
  const { minor, major } = formatGridPaths(scale, bounds);
  return (
    <>
      <Path testID="grid" d={minor} fill="none" stroke={palette.gridMinor} />
      <Path d={major} fill="none" stroke={palette.gridMajor} />
    </>
  );
}

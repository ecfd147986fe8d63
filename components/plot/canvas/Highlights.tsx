import type { ReactElement } from 'react';

import { listEndpoints } from '@/components/plan/markers';
import type { SvgLayerProps } from '@/components/plan/palette';
import { CroppedSvg, Highlight } from '@/components/plan/primitives';

import type { Scene } from './scene';

export function Highlights({
  scene,
  bounds,
  ...layerProps
}: SvgLayerProps & { scene: Scene }): ReactElement {
  const { selectedEdges, checkedEdges, failingEdges } = scene;
  const { scale, palette } = layerProps;
  const points = listEndpoints([...selectedEdges, ...checkedEdges, ...failingEdges]);
  return (
    <CroppedSvg points={points} scale={scale} bounds={bounds}>
      <Highlight edges={selectedEdges} color={palette.fence} {...layerProps} />
      <Highlight edges={checkedEdges} color={palette.check} {...layerProps} />
      <Highlight
        testID="failing-fence"
        edges={failingEdges}
        color={palette.failHighlight}
        {...layerProps}
      />
    </CroppedSvg>
  );
}

import { memo, type ReactElement } from 'react';

import { DrawingView } from '@/components/ui/DrawingView';
import { drawSwatch } from '@/lib/drawing/swatch';
import { DEFAULT_STYLE, type FenceStyle } from '@/lib/model/fenceStyle';

type Props = Pick<FenceStyle, 'materialId'> &
  Partial<Pick<FenceStyle, 'variantId' | 'colorId'>> & { size: number };

/** Spread a `FenceStyle` into it to show that style's variant and color. */
export const MaterialSwatch = memo(function MaterialSwatch({
  size,
  ...style
}: Props): ReactElement {
  return (
    <DrawingView
      drawing={drawSwatch({ ...DEFAULT_STYLE, ...style })}
      style={{ width: size, height: size, borderRadius: size / 5, overflow: 'hidden' }}
    />
  );
});

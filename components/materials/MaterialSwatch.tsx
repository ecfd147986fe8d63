import { memo, type ReactElement } from 'react';

import { DrawingView } from '@/components/ui/DrawingView';
import { drawSwatch } from '@/lib/drawing/swatch';
import type { MaterialId } from '@/lib/model/takeoffInputs';

type Props = { materialId: MaterialId; size: number };

export const MaterialSwatch = memo(function MaterialSwatch({
  materialId,
  size,
}: Props): ReactElement {
  return (
    <DrawingView
      drawing={drawSwatch(materialId)}
      style={{ width: size, height: size, borderRadius: size / 5, overflow: 'hidden' }}
    />
  );
});

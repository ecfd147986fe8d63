import { memo, type ReactElement } from 'react';

import { DrawingView } from '@/components/ui/DrawingView';
import { drawPlanThumbnail } from '@/lib/drawing/thumbnail';
import type { Plan } from '@/lib/model/plan';
import { useColors } from '@/lib/theme/hooks';
import { RADIUS } from '@/lib/theme/tokens';

type Props = { plan: Plan; size: number };

export const PlanThumbnail = memo(function PlanThumbnail({ plan, size }: Props): ReactElement {
  const colors = useColors();
  return (
    <DrawingView
      drawing={drawPlanThumbnail(plan, { width: size, height: size, palette: colors })}
      style={{
        width: size,
        height: size,
        borderRadius: RADIUS.control,
        backgroundColor: colors.background,
        overflow: 'hidden',
      }}
    />
  );
});

import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Maximize from 'lucide-react-native/icons/maximize';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import type { ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';

import type { CanvasView } from '@/components/plan/canvas/useCanvasLayout';
import { FloatingSurface } from '@/components/ui/FloatingSurface';
import { IconButton } from '@/components/ui/IconButton';
import { panViewport, type Viewport } from '@/lib/drawing/viewport';
import type { Survey } from '@/lib/model/site';
import { createPlanToPage } from '@/lib/site/survey';
import { formatNumber } from '@/lib/text/format';

/** In points, so zooming in makes a step finer. */
const STEP_SIZE = 16;

/** The page pans against the direction in which the crosshair moves. */
const ARROWS = [
  { icon: ArrowLeft, label: 'Move left', panX: STEP_SIZE, panY: 0 },
  { icon: ArrowUp, label: 'Move up', panX: 0, panY: STEP_SIZE },
  { icon: ArrowDown, label: 'Move down', panX: 0, panY: -STEP_SIZE },
  { icon: ArrowRight, label: 'Move right', panX: -STEP_SIZE, panY: 0 },
];

function describePosition(survey: Survey, { centerX, centerY }: Viewport): string {
  const { x, y } = createPlanToPage(survey)({ x: centerX, y: centerY });
  const [across, down] = [x / survey.width, y / survey.height].map((fraction) =>
    formatNumber(100 * fraction, 1),
  );
  return `${across}% across the page, ${down}% down`;
}

type Props = {
  survey: Survey;
  view: CanvasView;
  viewport: Viewport;
  /** Null returns to the fitted view, which has no crosshair. */
  onViewChange: (view: CanvasView | null) => void;
};

/** Moves the crosshair without a gesture, for screen readers, switches and voice control. */
export function CrosshairControls({ survey, view, viewport, onViewChange }: Props): ReactElement {
  const moveCrosshair = (panX: number, panY: number): void => {
    const movedViewport = panViewport(viewport, panX, panY);
    onViewChange({ kind: 'stepped', viewport: movedViewport });
    AccessibilityInfo.announceForAccessibility(describePosition(survey, movedViewport));
  };
  return (
    <FloatingSurface role="toolbar" aria-label="Move the cross">
      {ARROWS.map(({ icon, label, panX, panY }) => (
        <IconButton
          key={label}
          icon={icon}
          accessibilityLabel={label}
          isRepeatable
          onPress={() => moveCrosshair(panX, panY)}
        />
      ))}
      <IconButton
        icon={ZoomIn}
        accessibilityLabel="Zoom in"
        isRepeatable
        onPress={() => onViewChange({ kind: 'zoomed', base: view })}
      />
      <IconButton
        icon={Maximize}
        accessibilityLabel="Show the whole page"
        onPress={() => onViewChange(null)}
      />
    </FloatingSurface>
  );
}

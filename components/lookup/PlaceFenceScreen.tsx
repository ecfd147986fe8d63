import { Stack } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import RotateCwSquare from 'lucide-react-native/icons/rotate-cw-square';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { OVERLAY_FONT_SCALE } from '@/components/ui/FloatingSurface';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { addPoints } from '@/lib/geometry/point';
import { RADIANS_PER_DEGREE } from '@/lib/geometry/projection';
import { finishPlacement } from '@/lib/jobs/countyLot';
import {
  createPlacement,
  getCenter,
  listDrawnPoints,
  listMisplacedSegments,
  moveDrawing,
} from '@/lib/jobs/placement';
import { getPlan, type Job, replacePlan } from '@/lib/model/job';
import { formatCount } from '@/lib/text/format';
import { createStylesHook, useColors } from '@/lib/theme/hooks';
import { RADIUS, SPACING } from '@/lib/theme/tokens';

import { type Motion, PlacementCanvas } from './PlacementCanvas';

const NO_MOTION: Motion = { x: 0, y: 0, angleRad: 0 };

const CONTROLS: { icon: LucideIcon; label: string; motion: Partial<Motion> }[] = [
  { icon: ArrowLeft, label: 'Move left 1 ft', motion: { x: -1 } },
  { icon: ArrowUp, label: 'Move up 1 ft', motion: { y: 1 } },
  { icon: ArrowDown, label: 'Move down 1 ft', motion: { y: -1 } },
  { icon: ArrowRight, label: 'Move right 1 ft', motion: { x: 1 } },
  { icon: RotateCcw, label: 'Turn left 1 degree', motion: { angleRad: RADIANS_PER_DEGREE } },
  { icon: RotateCw, label: 'Turn right 1 degree', motion: { angleRad: -RADIANS_PER_DEGREE } },
];

type Props = { job: Job; onSave: (job: Job) => void; onCancel: () => void };

/** Moves and turns the user's whole drawing on the lot of `job`, which is not saved yet. */
export function PlaceFenceScreen({ job, onSave, onCancel }: Props): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const [motion, setMotion] = useState(NO_MOTION);
  const addMotion = ({ x = 0, y = 0, angleRad = 0 }: Partial<Motion>): void =>
    setMotion((total) => ({ x: total.x + x, y: total.y + y, angleRad: total.angleRad + angleRad }));

  const center = getCenter(listDrawnPoints(getPlan(job)));
  const placement = createPlacement(center, addPoints(center, motion), motion.angleRad);
  const plan = moveDrawing(getPlan(job), placement);
  const misplacedSegments = listMisplacedSegments(plan);
  const isClear = misplacedSegments.length === 0;
  const status = isClear
    ? 'On the lot. Drag to adjust.'
    : `${formatCount(misplacedSegments.length, 'segment')} off the lot or in a building. Drag to move.`;
  const [StatusIcon, tone] = isClear
    ? [CircleCheck, 'pass' as const]
    : [TriangleAlert, 'fail' as const];
  useAnnouncement(status);

  const footer = (
    <>
      <Row isJustified style={styles.controls}>
        {CONTROLS.map(({ icon, label, motion: step }) => (
          <IconButton
            key={label}
            icon={icon}
            accessibilityLabel={label}
            isRepeatable
            onPress={() => addMotion(step)}
          />
        ))}
      </Row>
      <Button
        label="Place it here"
        onPress={() => onSave(replacePlan(job, finishPlacement(plan)))}
      />
    </>
  );
  return (
    <Screen
      header={<ScreenHeader title="Place your fence" onBack={onCancel} />}
      footer={footer}
      isScrollable={false}
    >
      {/* The iOS back swipe would compete with dragging. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      <Row gap="sm" style={styles.status}>
        <StatusIcon size={20} color={colors[tone]} />
        <Column isFlexible>
          <Text variant="captionStrong" color={tone} maxFontSizeMultiplier={OVERLAY_FONT_SCALE}>
            {status}
          </Text>
        </Column>
        <IconButton
          icon={RotateCwSquare}
          accessibilityLabel="Turn a quarter turn"
          isRepeatable
          onPress={() => addMotion({ angleRad: -Math.PI / 2 })}
          style={styles.controls}
        />
      </Row>
      <View style={styles.card}>
        <PlacementCanvas
          job={job}
          plan={plan}
          misplacedSegments={misplacedSegments}
          onMove={addMotion}
        />
      </View>
    </Screen>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    flex: 1,
    marginHorizontal: SPACING.lg,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  // Two lines of text fit, so that the canvas keeps its size when a drag changes the status.
  status: { minHeight: 56, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  controls: {
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));

import { Stack } from 'expo-router';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Undo from 'lucide-react-native/icons/undo-2';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { PlanCanvas } from '@/components/plan/canvas/PlanCanvas';
import type { CanvasHandlers } from '@/components/plan/canvas/useCanvasGesture';
import { type CanvasView, useCanvasLayout } from '@/components/plan/canvas/useCanvasLayout';
import { usePalette } from '@/components/plan/palette';
import { CanvasSvg, Stroke } from '@/components/plan/primitives';
import { SurveyLayer } from '@/components/plan/SurveyLayer';
import { Button } from '@/components/ui/Button';
import { FloatingSurface, OVERLAY_FONT_SCALE } from '@/components/ui/FloatingSurface';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toast';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useBackHandler } from '@/components/ui/useBackHandler';
import { useViewSize } from '@/components/ui/useViewSize';
import { formatCircle, formatPath } from '@/lib/drawing/paths';
import { createToCanvas } from '@/lib/drawing/viewport';
import type { Bounds } from '@/lib/geometry/bounds';
import { getDistance, type Point } from '@/lib/geometry/point';
import type { Survey } from '@/lib/model/site';
import { useColors } from '@/lib/theme/hooks';
import { SPACING } from '@/lib/theme/tokens';

import { CrosshairControls } from './CrosshairControls';

const SCREEN_OPTIONS = { gestureEnabled: false };
const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
const FIT_MARGINS = { top: 8, right: 8, bottom: 8, left: 8 };
const CROSSHAIR_SIZE = 64;
const CROSSHAIR_PATH = `${formatCircle({ x: 32, y: 32 }, 17)}M32 2V28M32 36V62M2 32H28M36 32H62`;
/** Marks closer than this many points are taken for a repeated press. */
const MIN_MARK_GAP = 4;

export type MarkAction = { label: string; isDisabled?: boolean; onMark: (point: Point) => void };

type Props = {
  title: string;
  survey: Survey;
  uri: string;
  /** What the view shows before each mark. */
  fitBounds: Bounds;
  marks: Point[];
  /** The line through the marks. */
  path: Point[];
  prompt: string;
  /** Beside the prompt. */
  illustration?: ReactNode;
  /** The last is the primary one. */
  actions: MarkAction[];
  /** Replaces the actions while the crosshair is hidden. */
  finishAction?: { isDisabled: boolean; onPress: () => void };
  /** Under the actions. */
  footer?: ReactNode;
  onUndo: () => void;
  onBack: () => void;
  /** Sheets and dialogs. */
  children?: ReactNode;
};

/** Marks points on a survey under a fixed crosshair, which no finger hides. A tap zooms in. */
export function MarkingScreen(props: Props): ReactElement {
  const { survey, uri, fitBounds, marks, path, prompt, actions, onUndo, onBack } = props;
  const palette = usePalette(false, true);
  const colors = useColors();
  const { width, height } = useWindowDimensions();
  const [size, handleLayout] = useViewSize({ width, height: height / 2 });
  const fittedView = useMemo(
    (): CanvasView => ({ kind: 'fitted', bounds: fitBounds }),
    [fitBounds],
  );
  const [movedView, setMovedView] = useState<CanvasView | null>(null);
  const view = movedView ?? fittedView;
  const layout = useCanvasLayout(view, { size, insets: NO_INSETS, fitMargins: FIT_MARGINS });
  const { centerX, centerY, scale } = layout.viewport;
  useAnnouncement(prompt);
  useBackHandler(true, onBack);

  const handlers = useMemo(
    (): CanvasHandlers => ({
      dragTargets: [],
      onViewChange: setMovedView,
      onTap({ point }) {
        const base: CanvasView = view.kind === 'fitted' ? { kind: 'zoomed', base: view } : view;
        setMovedView({ kind: 'zoomed', base, center: point });
        return false;
      },
      onDragBegin() {},
      onDrag() {},
      onDragEnd() {},
    }),
    [view],
  );
  const showCrosshair = (): void => setMovedView({ kind: 'stepped', viewport: layout.viewport });
  const handleMark = ({ onMark }: MarkAction): void => {
    const point = { x: centerX, y: centerY };
    if (marks.some((mark) => getDistance(mark, point) * scale < MIN_MARK_GAP)) {
      return showToast('That spot is already marked.');
    }
    setMovedView(null);
    onMark(point);
  };

  const toCanvas = createToCanvas(scale);
  const footer = (
    <>
      <Row gap="md" style={styles.prompt}>
        {props.illustration}
        <Text variant="item" maxFontSizeMultiplier={OVERLAY_FONT_SCALE}>
          {movedView ? 'Line up the cross exactly.' : prompt}
        </Text>
      </Row>
      {props.finishAction && !movedView ? (
        <Button label="Finish" maxFontScale={OVERLAY_FONT_SCALE} {...props.finishAction} />
      ) : (
        <Row gap="sm">
          {actions.map((action, index) => (
            <Button
              key={action.label}
              label={action.label}
              variant={index === actions.length - 1 ? 'primary' : 'secondary'}
              maxFontScale={OVERLAY_FONT_SCALE}
              isDisabled={action.isDisabled || !movedView}
              onPress={() => handleMark(action)}
              style={styles.action}
            />
          ))}
        </Row>
      )}
      {props.footer}
    </>
  );
  const undoButton = (
    <IconButton
      icon={Undo}
      accessibilityLabel="Undo"
      isRepeatable
      isDisabled={marks.length === 0}
      onPress={onUndo}
    />
  );
  return (
    <Screen
      header={<ScreenHeader title={props.title} actions={undoButton} onBack={onBack} />}
      footer={footer}
      isScrollable={false}
    >
      <Stack.Screen options={SCREEN_OPTIONS} />
      <View testID="marking-canvas" onLayout={handleLayout} style={styles.canvas}>
        <PlanCanvas
          layout={layout}
          handlers={handlers}
          palette={{ ...palette, background: colors.border }}
          accessibility={{
            label: 'Your survey',
            hint: 'Shows a cross, and buttons that move it. You can also type the lot from its plat or deed.',
            onActivate: showCrosshair,
          }}
        >
          <SurveyLayer
            survey={survey}
            uri={uri}
            bounds={layout.drawingBounds}
            scale={scale}
            opacity={1}
          />
          <CanvasSvg bounds={layout.drawingBounds}>
            <Stroke
              d={formatPath(path, toCanvas)}
              color={palette.lotLine}
              width={2}
              palette={palette}
            />
            <Stroke
              d={marks.map((mark) => formatCircle(toCanvas(mark), 4)).join('')}
              color={palette.surface}
              fill={palette.lotLine}
              width={1.5}
              palette={palette}
            />
          </CanvasSvg>
        </PlanCanvas>
        {movedView ? (
          <>
            <View style={styles.crosshair}>
              <Svg width={CROSSHAIR_SIZE} height={CROSSHAIR_SIZE}>
                <Path d={CROSSHAIR_PATH} fill="none" stroke={palette.surface} strokeWidth={4} />
                <Path d={CROSSHAIR_PATH} fill="none" stroke={palette.lotLine} strokeWidth={1.75} />
              </Svg>
            </View>
            <View style={styles.controls}>
              <CrosshairControls
                survey={survey}
                view={movedView}
                viewport={layout.viewport}
                onViewChange={setMovedView}
              />
            </View>
          </>
        ) : (
          <FloatingSurface style={styles.showButton}>
            <IconButton
              icon={Crosshair}
              accessibilityLabel="Show the cross"
              onPress={showCrosshair}
            />
          </FloatingSurface>
        )}
      </View>
      {props.children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1, overflow: 'hidden' },
  crosshair: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  controls: { position: 'absolute', bottom: SPACING.sm, alignSelf: 'center' },
  showButton: { position: 'absolute', top: SPACING.sm, right: SPACING.sm },
  // Constant, so that the page does not shift under the crosshair when the text changes.
  prompt: { height: 84 },
  action: { flex: 1 },
});

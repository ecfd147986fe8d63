import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { FenceLayer } from '@/components/plan/FenceLayer';
import { GridLayer } from '@/components/plan/GridLayer';
import { LabelLayer, useLabelFontScale } from '@/components/plan/LabelLayer';
import { usePalette } from '@/components/plan/palette';
import { CanvasSvg, Highlight } from '@/components/plan/primitives';
import { SiteLayer } from '@/components/plan/SiteLayer';
import { useViewSize } from '@/components/ui/useViewSize';
import { layOutCanvasLabels } from '@/lib/drawing/canvasLabels';
import { buildFenceGeometry } from '@/lib/drawing/fenceGeometry';
import { fitViewport, getCanvasBounds } from '@/lib/drawing/viewport';
import { getBounds } from '@/lib/geometry/bounds';
import type { Segment } from '@/lib/geometry/segment';
import { getCenter, listDrawnPoints } from '@/lib/jobs/placement';
import { getPlan, type Job, replacePlan } from '@/lib/model/job';
import type { Plan } from '@/lib/model/plan';
import { describeSideDistances } from '@/lib/site/structureDistances';

/** In feet, and counterclockwise about the center of the drawing. */
export type Motion = { x: number; y: number; angleRad: number };

const INSETS = { top: 48, right: 32, bottom: 48, left: 32 };

type Props = {
  /** As first proposed. It fixes the view and the labels. */
  job: Job;
  plan: Plan;
  misplacedSegments: Segment[];
  onMove: (motion: Partial<Motion>) => void;
};

/** The job with only what does not move. */
function removeDrawing(job: Job): Job {
  const plan = getPlan(job);
  const structures = plan.site.structures.filter(({ source }) => source !== 'user');
  const site = { ...plan.site, structures, trees: [], notes: [] };
  return replacePlan(job, { ...plan, runs: [], gates: [], site });
}

/** The lot stands still. One finger drags the drawing, and two turn it. */
export function PlacementCanvas({ job, plan, misplacedSegments, onMove }: Props): ReactElement {
  const palette = usePalette();
  const fontScale = useLabelFontScale();
  const [size, handleLayout] = useViewSize({ width: 358, height: 560 });
  const { scale, bounds, labels } = useMemo(() => {
    const points = [...listDrawnPoints(getPlan(job)), ...(job.property.site.lot?.ring ?? [])];
    const viewport = fitViewport(getBounds(points), size, INSETS);
    const view = { scale: viewport.scale, bounds: getCanvasBounds(viewport, size) };
    return { ...view, labels: layOutCanvasLabels(removeDrawing(job), { ...view, fontScale }) };
  }, [job, size, fontScale]);

  const { lot } = plan.site;
  const distances = lot ? describeSideDistances(lot, [getCenter(listDrawnPoints(plan))]) : '';

  const pan = Gesture.Pan()
    .runOnJS(true)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => onMove({ x: changeX / scale, y: -changeY / scale }));
  const rotation = Gesture.Rotation()
    .runOnJS(true)
    .onChange(({ rotationChange }) => onMove({ angleRad: -rotationChange }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pan, rotation)}>
      <View
        accessible
        role="img"
        aria-label={`Your fence. From its middle to the lot lines: ${distances}`}
        collapsable={false}
        onLayout={handleLayout}
        style={StyleSheet.absoluteFill}
      >
        <CanvasSvg bounds={bounds}>
          <GridLayer bounds={bounds} scale={scale} palette={palette} />
          <SiteLayer site={plan.site} sightTriangles={[]} scale={scale} palette={palette} />
          <Highlight
            edges={misplacedSegments}
            color={palette.fail}
            scale={scale}
            palette={palette}
          />
          <FenceLayer
            segments={buildFenceGeometry(plan)}
            styles={plan.styles}
            scale={scale}
            palette={palette}
          />
        </CanvasSvg>
        <LabelLayer labels={labels} bounds={bounds} palette={palette} />
      </View>
    </GestureDetector>
  );
}

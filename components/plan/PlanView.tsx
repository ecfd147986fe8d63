import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useViewSize } from '@/components/ui/useViewSize';
import { layOutCanvasLabels } from '@/lib/drawing/canvasLabels';
import { buildFenceGeometry, getPlanBounds } from '@/lib/drawing/fenceGeometry';
import { fitViewport, getCanvasBounds } from '@/lib/drawing/viewport';
import type { Bounds, Size } from '@/lib/geometry/bounds';
import type { Segment } from '@/lib/geometry/segment';
import { getPlan, type Job } from '@/lib/model/job';
import { computeSightTriangles } from '@/lib/rules/sightTriangles';
import { createStylesHook } from '@/lib/theme/hooks';
import { RADIUS } from '@/lib/theme/tokens';

import { FenceLayer } from './FenceLayer';
import { GridLayer } from './GridLayer';
import { LabelLayer, LeaderLayer, useLabelFontScale } from './LabelLayer';
import { DetachedParts } from './markers';
import { usePalette } from './palette';
import { CanvasSvg, Highlight } from './primitives';
import { SiteLayer } from './SiteLayer';

const LABELED_INSETS = { top: 48, right: 48, bottom: 48, left: 48 };
const COMPACT_INSETS = { top: 14, right: 14, bottom: 14, left: 14 };

type Props = {
  job: Job;
  /** Parts of the fence that a rule check refers to. */
  highlights?: readonly Segment[];
  selectedEdges?: readonly Segment[];
  /** The area to show, in feet. Defaults to the whole plan. */
  focusBounds?: Bounds;
  /** Omits the labels and their margins. */
  isCompact?: boolean;
  accessibilityLabel?: string;
};

function PlanDrawing({
  job,
  highlights = [],
  selectedEdges = [],
  focusBounds,
  isCompact,
  size,
}: Props & { focusBounds: Bounds; size: Size }): ReactElement {
  const palette = usePalette();
  const fontScale = useLabelFontScale();
  const viewport = fitViewport(focusBounds, size, isCompact ? COMPACT_INSETS : LABELED_INSETS);
  const { scale } = viewport;
  const bounds = getCanvasBounds(viewport, size);
  const labels = isCompact ? [] : layOutCanvasLabels(job, { scale, bounds, fontScale });
  return (
    <>
      <CanvasSvg bounds={bounds}>
        <GridLayer bounds={bounds} scale={scale} palette={palette} />
        <SiteLayer
          site={job.property.site}
          sightTriangles={computeSightTriangles(job)}
          scale={scale}
          palette={palette}
        />
        <Highlight edges={highlights} color={palette.fail} scale={scale} palette={palette} />
        <Highlight edges={selectedEdges} color={palette.primary} scale={scale} palette={palette} />
        <FenceLayer
          segments={buildFenceGeometry(getPlan(job))}
          styles={getPlan(job).styles}
          scale={scale}
          palette={palette}
        />
      </CanvasSvg>
      <DetachedParts plan={getPlan(job)} bounds={bounds} scale={scale} palette={palette} />
      <LeaderLayer labels={labels} bounds={bounds} palette={palette} />
      <LabelLayer labels={labels} bounds={bounds} palette={palette} />
    </>
  );
}

/** A read-only plan, fitted to a card that fills its parent. */
export function PlanView(props: Props): ReactElement {
  const styles = useStyles();
  const [size, handleLayout] = useViewSize({ width: 0, height: 0 });
  const focusBounds = props.focusBounds ?? getPlanBounds(getPlan(props.job));
  return (
    <View
      accessible
      role="img"
      aria-label={props.accessibilityLabel ?? 'Plan preview'}
      onLayout={handleLayout}
      style={styles.card}
    >
      {size.width > 0 && focusBounds && (
        <PlanDrawing {...props} focusBounds={focusBounds} size={size} />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
}));

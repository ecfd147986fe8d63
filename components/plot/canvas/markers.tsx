import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { type CanvasPoint, formatPath } from '@/lib/drawing/paths';
import { createToCanvas } from '@/lib/drawing/viewport';
import type { Site, Structure } from '@/lib/site/schema';
import { getStructureBox } from '@/lib/site/structures';
import { computeYardZones } from '@/lib/site/yardZones';
import { MIN_TOUCH_SIZE, RADIUS } from '@/lib/theme/tokens';

import { formatCircle, POST_RADIUS } from './FenceLayer';
import type { LayerProps, Palette } from './palette';
import { Stroke } from './primitives';

const ACTIVE_POST_SIZE = 2 * POST_RADIUS + 5;

/** The selected or newest post, which scales in. `center` is relative to the parent view. */
export function ActivePostMarker({
  center,
  palette,
}: {
  center: CanvasPoint;
  palette: Palette;
}): ReactElement {
  const position = { left: center.x - MIN_TOUCH_SIZE / 2, top: center.y - MIN_TOUCH_SIZE / 2 };
  return (
    <View testID="active-post" style={[styles.anchor, position]}>
      <Animated.View entering={ZoomIn.duration(160)} style={styles.marker}>
        <View style={[StyleSheet.absoluteFill, styles.halo, { backgroundColor: palette.fence }]} />
        <View
          style={[styles.post, { borderColor: palette.fence, backgroundColor: palette.postFill }]}
        />
      </Animated.View>
    </View>
  );
}

/** A circle with an up and a down chevron. */
function formatYardHandle(center: CanvasPoint): string {
  const start = `M${(center.x - 3.5).toFixed(2)} ${(center.y - 2).toFixed(2)}`;
  return `${formatCircle(center, 11)}${start}l3.5 -3.5l3.5 3.5m0 4l-3.5 3.5l-3.5 -3.5`;
}

type SiteHandlesProps = LayerProps & { site: Site; structure?: Structure };

/** The ends of the front yard line, and the corners of the selected `structure`. */
export function SiteHandles({ site, structure, scale, palette }: SiteHandlesProps): ReactElement {
  const toCanvas = createToCanvas(scale);
  const line = computeYardZones(site).frontYards.at(0)?.line ?? [];
  const lineEnds = [...line.slice(0, 1), ...line.slice(-1)];
  const corners = structure ? getStructureBox(structure).corners : [];
  return (
    <>
      <Stroke
        d={lineEnds.map((end) => formatYardHandle(toCanvas(end))).join('')}
        color={palette.check}
        fill={palette.checkContainer}
        width={1.5}
        palette={palette}
      />
      <Stroke
        d={formatPath(corners, toCanvas, true)}
        color={palette.primary}
        width={2}
        palette={palette}
      />
      <Stroke
        d={corners.map((corner) => formatCircle(toCanvas(corner), 6)).join('')}
        color={palette.primary}
        fill={palette.postFill}
        width={2.5}
        palette={palette}
      />
    </>
  );
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute' },
  marker: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  halo: { borderRadius: RADIUS.pill, opacity: 0.22 },
  post: {
    width: ACTIVE_POST_SIZE,
    height: ACTIVE_POST_SIZE,
    borderWidth: 3.5,
    borderRadius: RADIUS.pill,
  },
});

import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { G } from 'react-native-svg';

import { CanvasSvg } from '@/components/plan/primitives';
import { ShapeList } from '@/components/ui/DrawingView';
import { useViewSize } from '@/components/ui/useViewSize';
import { getCanvasBounds } from '@/lib/drawing/viewport';
import { getMapScale } from '@/lib/drawing/viewportCamera';
import { projectToPlane } from '@/lib/geometry/projection';
import { getJob } from '@/lib/jobs/store';
import type { MapViewProps } from '@/lib/services/map';
import { FONT_FAMILY } from '@/lib/theme/tokens';

import { drawSampleGround, LAWN_COLOR } from './sampleGround';

/** While this session storage key is set, the map never reports that its tiles have loaded. */
const WITHHOLD_TILES_KEY = 'withholdsMapTiles';

/** Draws an illustration of the open job's lot as it was when the map was mounted. */
export function MapView({ camera, padding, onTilesLoaded }: MapViewProps): ReactElement | null {
  const job = getJob(useLocalSearchParams<{ jobId: string }>().jobId);
  const [ground] = useState(
    () => job && <ShapeList shapes={drawSampleGround(job.property.site)} />,
  );
  const [size, handleLayout] = useViewSize({ width: 1, height: 1 });
  useEffect(() => {
    if (!sessionStorage.getItem(WITHHOLD_TILES_KEY)) onTilesLoaded();
  }, [onTilesLoaded]);
  if (!job?.property.origin) return null;

  const center = projectToPlane(job.property.origin, camera.center);
  const scale = getMapScale(job.property.origin, camera.zoom);
  return (
    <View onLayout={handleLayout} style={styles.map}>
      <CanvasSvg bounds={getCanvasBounds({ centerX: center.x, centerY: center.y, scale }, size)}>
        <G transform={`scale(${scale})`}>{ground}</G>
      </CanvasSvg>
      <Text
        maxFontSizeMultiplier={1}
        style={[styles.attribution, { left: padding.horizontal, bottom: padding.vertical }]}
      >
        Sample imagery
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, backgroundColor: LAWN_COLOR },
  attribution: {
    position: 'absolute',
    margin: 6,
    fontFamily: FONT_FAMILY.semibold,
    fontSize: 11,
    color: '#FFFFFF',
  },
});

import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { type SharedValue, useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Viewport } from '@/lib/drawing/viewport';
import { getMapCamera } from '@/lib/drawing/viewportCamera';
import { useServices } from '@/lib/services/context';
import type { MapViewProps } from '@/lib/services/map';

import type { MapState } from './useImagery';

/** The strip, above the map's bottom padding, in which it draws its logo and copyright notice. */
export const ATTRIBUTION_HEIGHT = 30;

type Props = Pick<MapViewProps, 'padding'> & {
  map: MapState;
  initialViewport: Viewport;
  liveViewport: SharedValue<Viewport>;
};

/** The map's camera follows the view. The map itself is never transformed, so its logo stays put. */
export function MapLayer({ map, padding, initialViewport, liveViewport }: Props): ReactElement {
  const { MapView } = useServices();
  const { origin, maxZoom, retryCount, ...callbacks } = map;
  const [viewport, setViewport] = useState(initialViewport);
  useAnimatedReaction(
    // An animation mutates the shared object, so each frame takes a copy.
    () => ({ ...liveViewport.get() }),
    (current) => scheduleOnRN(setViewport, current),
  );
  const camera = getMapCamera(origin, viewport, maxZoom);
  return (
    <View style={[StyleSheet.absoluteFill, styles.passive]}>
      {MapView && <MapView key={retryCount} camera={camera} padding={padding} {...callbacks} />}
    </View>
  );
}

const styles = StyleSheet.create({ passive: { pointerEvents: 'none' } });

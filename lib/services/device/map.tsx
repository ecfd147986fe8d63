import Constants from 'expo-constants';
import { type ReactElement, useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';
import NativeMapView, { PROVIDER_GOOGLE } from 'react-native-maps';

import type { MapViewProps } from '../map';
import type { Services } from '../types';

const CENTER_TOLERANCE_DEG = 1e-6;
const ZOOM_TOLERANCE = 0.001;

function SatelliteMapView({
  camera,
  padding,
  onTilesLoaded,
  onZoomClamped,
}: MapViewProps): ReactElement {
  const mapRef = useRef<NativeMapView>(null);
  const [latitude, longitude] = camera.center;
  const { horizontal, vertical } = padding;

  const detectZoomClamp = async (): Promise<void> => {
    // getCamera rejects once the native view is detached.
    const actual = await mapRef.current?.getCamera().catch(() => undefined);
    if (actual?.zoom === undefined) return;
    // A different center means that the result describes an earlier camera.
    const isCurrent =
      Math.abs(actual.center.latitude - latitude) < CENTER_TOLERANCE_DEG &&
      Math.abs(actual.center.longitude - longitude) < CENTER_TOLERANCE_DEG;
    if (isCurrent && actual.zoom < camera.zoom - ZOOM_TOLERANCE) onZoomClamped(actual.zoom);
  };

  return (
    <NativeMapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      mapType="satellite"
      camera={{
        center: { latitude, longitude },
        zoom: camera.zoom,
        heading: camera.headingDeg,
        pitch: 0,
      }}
      mapPadding={{ top: vertical, right: horizontal, bottom: vertical, left: horizontal }}
      paddingAdjustmentBehavior="never"
      scrollEnabled={false}
      zoomEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      showsCompass={false}
      showsIndoors={false}
      showsMyLocationButton={false}
      onMapLoaded={() => onTilesLoaded()}
      onRegionChangeComplete={detectZoomClamp}
      style={StyleSheet.absoluteFill}
    />
  );
}

/** Null without an API key for this platform, since the Google Maps SDK crashes without one. */
export function getMapView(): Services['MapView'] {
  return Constants.expoConfig?.extra?.hasMapKey?.[Platform.OS] ? SatelliteMapView : null;
}

import Constants from 'expo-constants';
import { type ReactElement, useEffect, useMemo, useRef, useState } from 'react';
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
  const [isReady, setIsReady] = useState(false);
  const [latitude, longitude] = camera.center;
  const { zoom, headingDeg } = camera;
  const nativeCamera = useMemo(
    () => ({ center: { latitude, longitude }, zoom, heading: headingDeg, pitch: 0 }),
    [latitude, longitude, zoom, headingDeg],
  );
  const requestedCameraRef = useRef(nativeCamera);
  // iOS ignores the `camera` prop until the previous move is idle. The command always applies.
  useEffect(() => {
    requestedCameraRef.current = nativeCamera;
    if (isReady) mapRef.current?.setCamera(nativeCamera);
  }, [isReady, nativeCamera]);

  const { horizontal, vertical } = padding;
  // Android dereferences a null map if `mapPadding` changes between layout and `onMapReady`.
  const mapPadding = isReady
    ? { top: vertical, right: horizontal, bottom: vertical, left: horizontal }
    : undefined;

  const detectZoomClamp = async (): Promise<void> => {
    // getCamera rejects once the native view is detached.
    const actual = await mapRef.current?.getCamera().catch(() => undefined);
    // During a gesture the camera changes on every frame, so `actual` may be a later one.
    if (actual?.zoom === undefined || requestedCameraRef.current !== nativeCamera) return;
    // A different center means that the result describes an earlier camera.
    const isCurrent =
      Math.abs(actual.center.latitude - latitude) < CENTER_TOLERANCE_DEG &&
      Math.abs(actual.center.longitude - longitude) < CENTER_TOLERANCE_DEG;
    if (isCurrent && actual.zoom < zoom - ZOOM_TOLERANCE) onZoomClamped(actual.zoom);
  };

  return (
    <NativeMapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      mapType="satellite"
      camera={nativeCamera}
      mapPadding={mapPadding}
      paddingAdjustmentBehavior="never"
      scrollEnabled={false}
      zoomEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      showsCompass={false}
      showsIndoors={false}
      showsMyLocationButton={false}
      onMapReady={() => setIsReady(true)}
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

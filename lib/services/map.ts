import type { MapCamera } from '@/lib/drawing/viewportCamera';

/** A passive satellite basemap that fills its parent. */
export type MapViewProps = {
  camera: MapCamera;
  /** Insets the attribution. Opposite sides are equal, so the camera stays at the view's center. */
  padding: { horizontal: number; vertical: number };
  onTilesLoaded: () => void;
  /** The provider clamped `camera.zoom` to `maxZoom`, which varies with the location. */
  onZoomClamped: (maxZoom: number) => void;
};

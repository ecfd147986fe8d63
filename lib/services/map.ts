import type { LatLon } from '@/lib/geometry/projection';

/** `zoom` is the Web Mercator level at which the world is 256 × 2^zoom points wide. */
export type MapCamera = { center: LatLon; zoom: number; headingDeg: number };

/** A passive satellite basemap that fills its parent. */
export type MapViewProps = { camera: MapCamera; onTilesLoaded: () => void };

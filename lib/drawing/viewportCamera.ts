import { getDistance } from '@/lib/geometry/point';
import {
  type LatLon,
  type Origin,
  projectToLatLon,
  projectToPlane,
  RADIANS_PER_DEGREE,
} from '@/lib/geometry/projection';

import type { Viewport } from './viewport';

/** `zoom` is the Web Mercator level at which the world is 256 × 2^zoom points wide. */
export type MapCamera = { center: LatLon; zoom: number; headingDeg: number };

const POINTS_PER_DEGREE_AT_ZOOM_0 = 256 / 360;

/**
 * The map's points per foot at `origin`. Web Mercator applies spherical formulas to ellipsoidal
 * coordinates, so its north and east scales differ by up to 0.7%. This is their geometric mean.
 */
export function getMapScale(origin: Origin, zoom: number): number {
  const { lat, lon } = origin;
  const measureFeet = (target: LatLon): number =>
    getDistance({ x: 0, y: 0 }, projectToPlane(origin, target));
  const eastScale = 1 / measureFeet([lat, lon + 1]);
  const northScale = 1 / (measureFeet([lat + 1, lon]) * Math.cos(lat * RADIANS_PER_DEGREE));
  return POINTS_PER_DEGREE_AT_ZOOM_0 * 2 ** zoom * Math.sqrt(eastScale * northScale);
}

/** The camera that aligns a map with `viewport`. Past `maxZoom` the camera stays at that level. */
export function getMapCamera(origin: Origin, viewport: Viewport, maxZoom: number): MapCamera {
  const zoom = Math.min(Math.log2(viewport.scale / getMapScale(origin, 0)), maxZoom);
  const center = projectToLatLon(origin, { x: viewport.centerX, y: viewport.centerY });
  return { center, zoom, headingDeg: origin.headingDeg };
}

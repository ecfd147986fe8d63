import CheapRuler from 'cheap-ruler';
import { z } from 'zod';

import { type Point, rotatePoint } from './point';

export type LatLon = readonly [lat: number, lon: number];

/**
 * The geographic position of the plane's (0, 0), and the compass bearing of its +y axis.
 * The bearing is chosen so that the front lot line is horizontal and at the bottom.
 */
export const originSchema = z.object({ lat: z.number(), lon: z.number(), headingDeg: z.number() });
export type Origin = z.infer<typeof originSchema>;

export const RADIANS_PER_DEGREE = Math.PI / 180;

export function projectToPlane(origin: Origin, [lat, lon]: LatLon): Point {
  const ruler = new CheapRuler(origin.lat, 'feet');
  const eastNorth = { x: (lon - origin.lon) * ruler.kx, y: (lat - origin.lat) * ruler.ky };
  return rotatePoint(eastNorth, origin.headingDeg * RADIANS_PER_DEGREE);
}

export function projectToLatLon(origin: Origin, point: Point): LatLon {
  const ruler = new CheapRuler(origin.lat, 'feet');
  const eastNorth = rotatePoint(point, -origin.headingDeg * RADIANS_PER_DEGREE);
  const [lon, lat] = ruler.offset([origin.lon, origin.lat], eastNorth.x, eastNorth.y);
  return [lat, lon];
}

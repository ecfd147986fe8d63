import { Geodesic } from 'geographiclib-geodesic';

import { convertViewToPlan } from '@/lib/drawing/viewport';
import { getMapCamera } from '@/lib/drawing/viewportCamera';

const SIZE = { width: 390, height: 700 };
const MAX_ZOOM = 21;
const RADIANS = Math.PI / 180;

const ORIGINS = [
  { lat: 42.38, lon: -82.93, headingDeg: 20 },
  { lat: 26.53, lon: -80.09, headingDeg: 0 },
  { lat: 48.5, lon: -122.61, headingDeg: 245 },
];

function projectToMercator([lat, lon], zoom) {
  const radius = (256 * 2 ** zoom) / (2 * Math.PI);
  return { east: radius * lon * RADIANS, north: radius * Math.atanh(Math.sin(lat * RADIANS)) };
}

/** Where a Web Mercator map draws `position` in the view. */
function projectToMapView(position, camera) {
  const center = projectToMercator(camera.center, camera.zoom);
  const target = projectToMercator(position, camera.zoom);
  const east = target.east - center.east;
  const north = target.north - center.north;
  const heading = camera.headingDeg * RADIANS;
  return {
    x: SIZE.width / 2 + east * Math.cos(heading) - north * Math.sin(heading),
    y: SIZE.height / 2 - east * Math.sin(heading) - north * Math.cos(heading),
  };
}

function locateOnEllipsoid(origin, { x, y }) {
  const azimuthDeg = origin.headingDeg + Math.atan2(x, y) / RADIANS;
  const distanceM = Math.hypot(x, y) * 0.3048;
  const { lat2, lon2 } = Geodesic.WGS84.Direct(origin.lat, origin.lon, azimuthDeg, distanceM);
  return [lat2, lon2];
}

describe.each(ORIGINS)('at latitude $lat, heading $headingDeg', (origin) => {
  test.each([0.5, 1, 2.5, 3.5])('map and canvas agree within 1.2 points at scale %d', (scale) => {
    const viewport = { centerX: 35, centerY: -60, scale };
    const mapCamera = getMapCamera(origin, viewport, MAX_ZOOM);

    for (const x of [0, SIZE.width / 2, SIZE.width]) {
      for (const y of [0, SIZE.height / 2, SIZE.height]) {
        const position = locateOnEllipsoid(origin, convertViewToPlan(viewport, SIZE, { x, y }));
        const onMap = projectToMapView(position, mapCamera);
        expect(Math.hypot(onMap.x - x, onMap.y - y)).toBeLessThan(1.2);
      }
    }
  });
});

test('the camera never exceeds the zoom limit', () => {
  const camera = getMapCamera(ORIGINS[0], { centerX: 0, centerY: 0, scale: 8 }, MAX_ZOOM);

  expect(camera.zoom).toBe(MAX_ZOOM);
});

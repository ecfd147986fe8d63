import type { Services } from '../types';

export function getMapView(): Services['MapView'] {
  return null;
}

import type { Point } from '@/lib/geometry/point';
import type { Job } from '@/lib/model/job';
import { listStreetCorners } from '@/lib/site/streetCorners';

import { getSightTriangle } from './clauses/regions';

/** One triangle for each street corner, where the city's size for it is on file. */
export function computeSightTriangles({ property: { city, site } }: Job): Point[][] {
  const { lot } = site;
  if (!city || !lot) return [];
  return city.rules.flatMap(({ category, limitValue }) => {
    if (category !== 'corner_visibility' || !limitValue) return [];
    return listStreetCorners(lot).map((corner) => getSightTriangle(corner, limitValue));
  });
}

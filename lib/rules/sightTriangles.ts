import { type Point, translatePoint } from '@/lib/geometry/point';
import type { Job } from '@/lib/model/job';
import { listStreetCorners } from '@/lib/site/streetCorners';

/** One triangle for each street corner, where the city's size for it is on file. */
export function computeSightTriangles({ city, plan }: Job): Point[][] {
  const { lot } = plan.site;
  if (!city || !lot) return [];
  return city.rules.flatMap(({ category, limitValue }) => {
    if (category !== 'corner_visibility' || !limitValue) return [];
    return listStreetCorners(lot).map(({ point, incoming, outgoing }) => [
      translatePoint(point, incoming, -limitValue),
      point,
      translatePoint(point, outgoing, limitValue),
    ]);
  });
}

import { type Point, translatePoint } from '@/lib/geometry/point';
import { getPlan, type Job } from '@/lib/model/job';
import { listStreetCorners } from '@/lib/site/streetCorners';

/** One triangle for each street corner, where the city's size for it is on file. */
export function computeSightTriangles(job: Job): Point[][] {
  const plan = getPlan(job);
  const { city } = job.property;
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

import { getMaterial } from '@/lib/model/catalog';
import { getDefaultStyle, type Plan } from '@/lib/model/plan';
import { formatHeights, listDistinctSizes } from '@/lib/text/sizes';

import { listNewSegments } from './segments';

/** The heights of the new fence in ascending order; the default height for an empty plan. */
export function listFenceHeights(plan: Plan): number[] {
  const heightsFt = listNewSegments(plan).map((segment) => segment.heightFt);
  return heightsFt.length > 0 ? listDistinctSizes(heightsFt) : [plan.heightFt];
}

/** "6 ft wood privacy" or "4 and 6 ft vinyl". */
export function describeFence(plan: Plan): string {
  const materialName = getMaterial(getDefaultStyle(plan).materialId).name.toLowerCase();
  return `${formatHeights(listFenceHeights(plan))} ${materialName}`;
}

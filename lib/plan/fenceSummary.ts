import { describeStyle } from '@/lib/model/catalog';
import type { FenceStyle } from '@/lib/model/fenceStyle';
import { getDefaultStyle, type Plan } from '@/lib/model/plan';
import { formatList } from '@/lib/text/format';
import { formatHeights, listDistinctSizes } from '@/lib/text/sizes';

import { listNewSegments, listNewStyles } from './segments';

/** The ascending heights of the new fence, or of its parts in `style`; else the default height. */
export function listFenceHeights(plan: Plan, style?: FenceStyle): number[] {
  const heightsFt = listNewSegments(plan)
    .filter((segment) => !style || segment.style === style)
    .map((segment) => segment.heightFt);
  return heightsFt.length > 0 ? listDistinctSizes(heightsFt) : [plan.heightFt];
}

/** "6 ft wood privacy", "4 and 6 ft vinyl" or "6 ft white vinyl and 4 ft black aluminum". */
export function describeFence(plan: Plan): string {
  const styles = listNewStyles(plan);
  return formatList(
    (styles.length > 0 ? styles : [getDefaultStyle(plan)]).map(
      (style) =>
        `${formatHeights(listFenceHeights(plan, style))} ${describeStyle(style).toLowerCase()}`,
    ),
  );
}

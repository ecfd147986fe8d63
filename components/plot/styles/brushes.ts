import { describeStyle } from '@/lib/model/catalog';
import type { FenceStyle } from '@/lib/model/fenceStyle';
import { type ConstructionStatus, getDefaultStyle, type Plan } from '@/lib/model/plan';
import { listNewSegments, listSegments, type PlanSegment } from '@/lib/plan/segments';
import { formatFeet } from '@/lib/text/format';
import { listDistinctSizes } from '@/lib/text/sizes';

export type StyleBrush = { constructionStatus: 'new'; styleId: string; heightFt: number };
/** What a tap with the Style tool sets on a segment. */
export type Brush = StyleBrush | { constructionStatus: Exclude<ConstructionStatus, 'new'> };

export const STATUS_NAMES: Record<ConstructionStatus, string> = {
  new: 'New',
  existing: 'Existing',
  neighbor: 'Neighbor’s',
  to_remove: 'To remove',
};

export function createStyleBrush(styleId: string, heightFt: number): StyleBrush {
  return { constructionStatus: 'new', styleId, heightFt };
}

export function describeStyleBrush(style: FenceStyle, { heightFt }: StyleBrush): string {
  return `${formatFeet(heightFt)} ${describeStyle(style).toLowerCase()}`;
}

export function listPaintedSegments(plan: Plan, { styleId, heightFt }: StyleBrush): PlanSegment[] {
  return listNewSegments(plan).filter(
    (segment) => segment.style.id === styleId && segment.heightFt === heightFt,
  );
}

/** Each style at each height that it is drawn in. A style that only old fence has is left out. */
export function listStyleBrushes(
  plan: Plan,
  activeBrush: Brush | null,
): { style: FenceStyle; brush: StyleBrush }[] {
  return plan.styles.flatMap((style) => {
    const segments = listSegments(plan).filter((segment) => segment.style === style);
    const heightsFt = segments.filter(({ isNew }) => isNew).map(({ heightFt }) => heightFt);
    if (activeBrush?.constructionStatus === 'new' && activeBrush.styleId === style.id)
      heightsFt.push(activeBrush.heightFt);
    if (style === getDefaultStyle(plan) || segments.length + heightsFt.length === 0)
      heightsFt.push(plan.heightFt);
    return listDistinctSizes(heightsFt)
      .reverse()
      .map((heightFt) => ({ style, brush: createStyleBrush(style.id, heightFt) }));
  });
}

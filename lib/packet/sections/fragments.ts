import { PRINT_COLORS } from '@/lib/drawing/printColors';
import { drawPlanThumbnail } from '@/lib/drawing/thumbnail';
import type { Plan } from '@/lib/plan/schema';

import { html, type Html } from '../html';
import { renderSvg } from '../svg';

const THUMBNAIL_PALETTE = {
  fence: PRINT_COLORS.fence,
  lotFill: PRINT_COLORS.paper,
  buildingFill: PRINT_COLORS.rule,
  textMuted: PRINT_COLORS.muted,
};

type SmallPlanOptions = { width: number; height: number; highlightedSegmentIds?: string[] };

export function renderSmallPlan(plan: Plan, options: SmallPlanOptions): Html {
  return renderSvg(drawPlanThumbnail(plan, { ...options, palette: THUMBNAIL_PALETTE }));
}

/** One paragraph for each line that is not empty. */
export function renderLines(lines: (Html | string | null)[]): Html[] {
  return lines.filter(Boolean).map((line) => html`<p>${line}</p>`);
}

/** Shows the address itself, since a link on paper cannot be followed otherwise. */
export function renderUrl(url: string): Html {
  return html`<a href="${url}">${url.replace(/^https?:\/\//, '')}</a>`;
}

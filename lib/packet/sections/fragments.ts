import { drawText, TEXT } from '@/lib/drawing/plotPlan/text';
import { PRINT_COLORS } from '@/lib/drawing/printColors';
import { drawPlanThumbnail } from '@/lib/drawing/thumbnail';
import type { Plan } from '@/lib/model/plan';
import { getFrontFrame } from '@/lib/site/lotLines';
import { html, type Html } from '@/lib/text/html';

import { renderSvg } from '../svg';

const THUMBNAIL_PALETTE = {
  fence: PRINT_COLORS.fence,
  lotFill: PRINT_COLORS.paper,
  buildingFill: PRINT_COLORS.rule,
  textMuted: PRINT_COLORS.muted,
};

/** In the thumbnail's bottom padding. */
const STREET_BASELINE_FRACTION = 0.96;

const MIN_URL_LAST_LINE_LENGTH = 10;

type SmallPlanOptions = { width: number; height: number; highlightedSegmentIds?: string[] };

/** The street's name when its lot line is the bottom one, as it is unless the user chose another. */
function getBottomStreetName({ site: { lot } }: Plan): string | undefined {
  const frontAlignment = (lot && getFrontFrame(lot))?.xAxis.x ?? 0;
  if (frontAlignment < Math.SQRT1_2) return undefined;
  return lot?.lotLines.find(({ role }) => role === 'front')?.streetName ?? 'Street';
}

export function renderSmallPlan(plan: Plan, options: SmallPlanOptions): Html {
  const drawing = drawPlanThumbnail(plan, { ...options, palette: THUMBNAIL_PALETTE });
  const streetName = getBottomStreetName(plan)?.toUpperCase() ?? '';
  const position = { x: options.width / 2, y: options.height * STREET_BASELINE_FRACTION };
  const caption = drawText(streetName, position, {
    ...TEXT.note,
    letterSpacing: 1,
    textAnchor: 'middle',
  });
  return renderSvg({ ...drawing, shapes: [...drawing.shapes, caption] });
}

/** One paragraph for each line that is not empty. */
export function renderLines(lines: (Html | string | null)[]): Html[] {
  return lines.filter(Boolean).map((line) => html`<p>${line}</p>`);
}

/** Shows the address itself, for readers on paper. It wraps before a separator. */
export function renderUrl(url: string): Html {
  const text = url.replace(/^https?:\/\/|\/$/g, '');
  const parts = text.slice(0, -MIN_URL_LAST_LINE_LENGTH).split(/(?=[/?&#])/);
  const head = parts.map((part) => html`<wbr />${part}`);
  const tail = text.slice(-MIN_URL_LAST_LINE_LENGTH);
  return html`<a href="${url}">${head}<span style="white-space: nowrap">${tail}</span></a>`;
}

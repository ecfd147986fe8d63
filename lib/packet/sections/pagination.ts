import { TEXT, wrapStyledText } from '@/lib/drawing/plotPlan/text';
import type { Html } from '@/lib/text/html';

/** `height` is an estimate in CSS points, of which WebKit fits 506 by 663 on a page. */
export type Block = { body: Html; height: number };

const LINE_SPACING = 1.4;

export function estimateTextHeight(
  text: string,
  { width, fontSize }: { width: number; fontSize: number },
): number {
  return wrapStyledText(text, width, { ...TEXT.body, fontSize }).length * fontSize * LINE_SPACING;
}

/**
 * Groups `blocks` into pages, so that each page gets a heading and the page count is known before
 * printing. If an estimate is low, the text flows on under a plain "continued" heading.
 */
export function paginateBlocks(blocks: Block[], pageHeight: number): Html[][] {
  const pages: Html[][] = [];
  let usedHeight = Infinity;
  for (const { body, height } of blocks) {
    if (usedHeight + height > pageHeight) {
      pages.push([]);
      usedHeight = 0;
    }
    pages[pages.length - 1].push(body);
    usedHeight += height;
  }
  return pages;
}

import { TEXT, wrapStyledText } from '@/lib/drawing/plotPlan/text';
import { html, type Html } from '@/lib/text/html';
import { sumNumbers } from '@/lib/utils/numbers';

/** `height` is an estimate in CSS points, of which WebKit fits 506 by 663 on a page. */
export type Block = { body: Html; height: number };

const LINE_SPACING = 1.4;
const LIMIT_STEP = 10;

export function estimateTextHeight(
  text: string,
  { width, fontSize }: { width: number; fontSize: number },
): number {
  return wrapStyledText(text, width, { ...TEXT.body, fontSize }).length * fontSize * LINE_SPACING;
}

export function joinBlocks(blocks: Block[]): Block {
  return {
    body: html`${blocks.map(({ body }) => body)}`,
    height: sumNumbers(blocks.map(({ height }) => height)),
  };
}

function splitBlocks(blocks: Block[], maxHeight: number): Block[][] {
  const parts: Block[][] = [];
  let usedHeight = Infinity;
  for (const block of blocks) {
    if (usedHeight + block.height > maxHeight) {
      parts.push([]);
      usedHeight = 0;
    }
    parts[parts.length - 1].push(block);
    usedHeight += block.height;
  }
  return parts;
}

/**
 * Groups `blocks` into pages, so that each page gets a heading and the page count is known before
 * printing. If an estimate is low, the text flows on under a plain "continued" heading.
 */
export function paginateBlocks(blocks: Block[], pageHeight: number): Html[][] {
  return splitBlocks(blocks, pageHeight).map((page) => page.map(({ body }) => body));
}

/** Splits `blocks` into the fewest parts of at most `maxHeight`, and of about equal height. */
export function splitEvenly(blocks: Block[], maxHeight: number): Block[][] {
  const partCount = splitBlocks(blocks, maxHeight).length;
  const meanHeight = sumNumbers(blocks.map(({ height }) => height)) / partCount;
  for (let limit = meanHeight; limit < maxHeight; limit += LIMIT_STEP) {
    const parts = splitBlocks(blocks, limit);
    if (parts.length === partCount) return parts;
  }
  return splitBlocks(blocks, maxHeight);
}

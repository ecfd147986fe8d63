import { BOLD_WIDTHS, REGULAR_WIDTHS } from './fontMetrics';

const UNITS_PER_EM = 1000;

/** The width of `text` in Inter, without kerning. An unlisted character counts as one em. */
export function measureText(text: string, fontSize: number, isBold = false): number {
  const widths = isBold ? BOLD_WIDTHS : REGULAR_WIDTHS;
  let totalWidth = 0;
  for (const character of text) {
    // An accented letter is as wide as its base letter.
    totalWidth +=
      widths.get(character) ?? widths.get(character.normalize('NFD')[0]) ?? UNITS_PER_EM;
  }
  return (totalWidth * fontSize) / UNITS_PER_EM;
}

/** Joins the leading `items` that fit whole in `maxWidth`. The first item is always included. */
export function joinFittingItems(items: string[], fontSize: number, maxWidth: number): string {
  const lines = items.map((_, index) => items.slice(0, index + 1).join(' · '));
  return (
    lines.findLast((line, index) => index === 0 || measureText(line, fontSize) <= maxWidth) ?? ''
  );
}

import type { Span } from '@/lib/plan/layout';
import { roundUpCount, sumNumbers } from '@/lib/utils/numbers';

/**
 * Cuts the panels for the `spans` of one segment and returns the piece lengths from each panel.
 * A span takes full panels and one shorter piece. The shorter pieces share panels by
 * first-fit decreasing, and no bay is filled with two pieces.
 */
export function cutPanels(spans: readonly Span[], panelWidthFt: number): number[][] {
  const lastPiecesFt = spans
    .map(({ lengthFt, bayCount }) =>
      Math.min(panelWidthFt, lengthFt - (bayCount - 1) * panelWidthFt),
    )
    .sort((a, b) => b - a);
  const sharedPanels: number[][] = [];
  for (const pieceFt of lastPiecesFt) {
    const panel = sharedPanels.find(
      (piecesFt) => roundUpCount((sumNumbers(piecesFt) + pieceFt) / panelWidthFt) <= 1,
    );
    if (panel) panel.push(pieceFt);
    else sharedPanels.push([pieceFt]);
  }
  const fullPanelCount = sumNumbers(spans.map(({ bayCount }) => bayCount - 1));
  return [...Array.from({ length: fullPanelCount }, () => [panelWidthFt]), ...sharedPanels];
}

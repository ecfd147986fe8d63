import type { SpanSet } from './fenceModel';

const FIT_TOLERANCE_FT = 1e-6;

/**
 * The panels to buy for the spans of one segment. Each bay takes one piece, and cut pieces
 * share panels by first-fit decreasing.
 */
export function countPanels(spanSets: readonly SpanSet[], panelWidthFt: number): number {
  let wholeCount = 0;
  const pieces: { pieceFt: number; count: number }[] = [];
  for (const { size, count } of spanSets) {
    for (const pieceFt of size.bayLengthsFt) {
      if (pieceFt < panelWidthFt) pieces.push({ pieceFt, count });
      else wholeCount += count;
    }
  }
  const remaindersFt: number[] = [];
  for (const { pieceFt, count } of pieces.sort((a, b) => b.pieceFt - a.pieceFt)) {
    for (let index = 0, uncutCount = count; uncutCount > 0; index++) {
      const remainderFt = remaindersFt[index] ?? panelWidthFt;
      const cutCount = Math.min(uncutCount, Math.floor((remainderFt + FIT_TOLERANCE_FT) / pieceFt));
      remaindersFt[index] = remainderFt - cutCount * pieceFt;
      uncutCount -= cutCount;
    }
  }
  return wholeCount + remaindersFt.length;
}

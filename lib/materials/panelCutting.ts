import type { SpanSize } from '@/lib/plan/layout';

const FIT_TOLERANCE_FT = 1e-6;

/**
 * The panels to buy for the `spans` of one segment. Each bay takes one piece, and cut pieces
 * share panels by first-fit decreasing.
 */
export function countPanels(spans: readonly SpanSize[], panelWidthFt: number): number {
  let wholeCount = 0;
  const piecesFt: number[] = [];
  for (const { bayLengthsFt } of spans) {
    for (const bayLengthFt of bayLengthsFt) {
      if (bayLengthFt < panelWidthFt) piecesFt.push(bayLengthFt);
      else wholeCount++;
    }
  }
  const remaindersFt: number[] = [];
  for (const pieceFt of Float64Array.from(piecesFt).sort().reverse()) {
    let index = 0;
    while (index < remaindersFt.length && remaindersFt[index] + FIT_TOLERANCE_FT < pieceFt) index++;
    remaindersFt[index] = (remaindersFt[index] ?? panelWidthFt) - pieceFt;
  }
  return wholeCount + remaindersFt.length;
}

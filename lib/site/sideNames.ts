import { PLANE_FRAME, toFrame } from '@/lib/geometry/frame';
import { getLeftNormal, getPointAtFraction } from '@/lib/geometry/segment';
import type { Lot } from '@/lib/model/site';
import { memoizeByReference } from '@/lib/utils/memoize';

import { getFrontFrame } from './lotLines';

export const LOT_SIDES = ['Front', 'Left', 'Right', 'Rear'] as const;
export type LotSide = (typeof LOT_SIDES)[number];

const listLotSides = memoizeByReference((lot: Lot): LotSide[] => {
  const frontFrame = getFrontFrame(lot);
  const frame = { ...PLANE_FRAME, xAxis: (frontFrame ?? PLANE_FRAME).xAxis };
  return lot.lotLines.map(({ role, startIndex, endIndex }) => {
    const chord = { start: lot.ring[startIndex], end: lot.ring[endIndex] };
    const { x, y } = toFrame(frame, getLeftNormal(chord));
    if (frontFrame ? role === 'front' : y > Math.abs(x)) return 'Front';
    if (-y > Math.abs(x)) return 'Rear';
    if (!frontFrame || y < Math.abs(x)) return x > 0 ? 'Left' : 'Right';
    // A side that faces the street from behind a neighbor is named by where it lies.
    return toFrame(frontFrame, getPointAtFraction(chord, 0.5)).x < 0 ? 'Left' : 'Right';
  });
});

/** As seen from the street. With no front lot line, as seen on the plan. */
export function getLotSide(lot: Lot, lotLineIndex: number): LotSide {
  return listLotSides(lot)[lotLineIndex];
}

const FRONTLESS_SIDE_NAMES = { Front: 'Bottom', Left: 'Left', Right: 'Right', Rear: 'Top' };

/** With no front lot line there is no rear either, so both are named as the plan shows them. */
export function getSideName(lot: Lot | null, side: LotSide): string {
  return lot && getFrontFrame(lot) ? side : FRONTLESS_SIDE_NAMES[side];
}

/** The side, numbered when several lot lines share it: "Front", "Rear 1", "Rear 2". */
export function getLotLineName(lot: Lot, lotLineIndex: number): string {
  const sides = listLotSides(lot);
  const side = sides[lotLineIndex];
  const name = getSideName(lot, side);
  if (sides.indexOf(side) === sides.lastIndexOf(side)) return name;
  return `${name} ${sides.slice(0, lotLineIndex + 1).filter((other) => other === side).length}`;
}

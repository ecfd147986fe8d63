import { PLANE_FRAME, toFrame } from '@/lib/geometry/frame';
import { RADIANS_PER_DEGREE } from '@/lib/geometry/projection';
import { getLeftNormal, getPointAtFraction, type Segment } from '@/lib/geometry/segment';
import type { Lot } from '@/lib/model/site';
import { memoizeByReference } from '@/lib/utils/memoize';

import { getCompassName } from './compass';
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

/** Clockwise from the plane's +y axis. */
const SIDE_BEARINGS_DEG: Record<LotSide, number> = { Rear: 0, Right: 90, Front: 180, Left: 270 };
const RELATIVE_NAMES = { Front: 'Near', Left: 'Left', Right: 'Right', Rear: 'Far' };

/**
 * A lot with no front lot line has no rear either. Its sides take compass names or, while north is
 * unknown, names relative to the plan's reader.
 */
export function getSideName(lot: Lot | null, side: LotSide): string {
  if (!lot || getFrontFrame(lot)) return side;
  if (lot.headingDeg === undefined) return RELATIVE_NAMES[side];
  const bearingRad = (lot.headingDeg + SIDE_BEARINGS_DEG[side]) * RADIANS_PER_DEGREE;
  return getCompassName({ x: Math.sin(bearingRad), y: Math.cos(bearingRad) });
}

/** The name of the end that `segment` runs toward: "Left", "Rear", "North". */
export function getEndName(lot: Lot | null, { start, end }: Segment): string {
  const { xAxis } = (lot && getFrontFrame(lot)) ?? PLANE_FRAME;
  const { x, y } = toFrame({ origin: start, xAxis }, end);
  const [sideways, lengthways] = [x < 0 ? 'Left' : 'Right', y < 0 ? 'Front' : 'Rear'] as const;
  return getSideName(lot, Math.abs(x) > Math.abs(y) ? sideways : lengthways);
}

/** The side, numbered when several lot lines share it: "Front", "Rear 1", "Rear 2". */
export function getLotLineName(lot: Lot, lotLineIndex: number): string {
  const sides = listLotSides(lot);
  const side = sides[lotLineIndex];
  const name = getSideName(lot, side);
  if (sides.indexOf(side) === sides.lastIndexOf(side)) return name;
  return `${name} ${sides.slice(0, lotLineIndex + 1).filter((other) => other === side).length}`;
}

import { getPathLength, getPathMidpoint } from '@/lib/geometry/path';
import { type Point, translatePoint } from '@/lib/geometry/point';
import { getInteriorPoint } from '@/lib/geometry/polygon';
import type { Easement, Lot, LotLine, Site, Structure } from '@/lib/model/site';
import { getLotLinePath, getLotLineStrip } from '@/lib/site/lotLines';
import { STRUCTURE_NAMES } from '@/lib/site/structures';
import { memoizeByReference, memoizeLatestCall } from '@/lib/utils/memoize';

export type LotLineGeometry = {
  index: number;
  lotLine: LotLine;
  path: Point[];
  lengthFt: number;
  midpoint: Point;
  outwardNormal: Point;
};
type EasementGeometry = {
  easement: Easement;
  ring: Point[];
  innerPath: Point[];
  labelPoint: Point;
};
type StructureGeometry = { structure: Structure; name: string; labelPoint: Point };
type SiteGeometry = {
  lotLines: LotLineGeometry[];
  easements: EasementGeometry[];
  structures: StructureGeometry[];
};

const buildLotLines = memoizeByReference((lot: Lot): LotLineGeometry[] =>
  lot.lotLines.map((lotLine, index) => {
    const path = getLotLinePath(lot, lotLine);
    const { point: midpoint, leftNormal } = getPathMidpoint(path);
    const outwardNormal = { x: -leftNormal.x, y: -leftNormal.y };
    return { index, lotLine, path, lengthFt: getPathLength(path), midpoint, outwardNormal };
  }),
);

const buildEasement = memoizeLatestCall((easement: Easement, lot: Lot): EasementGeometry => {
  const { lotLineIndex, widthFt } = easement;
  const { midpoint, outwardNormal } = buildLotLines(lot)[lotLineIndex];
  const labelPoint = translatePoint(midpoint, outwardNormal, -widthFt / 2);
  return { easement, ...getLotLineStrip(lot, lotLineIndex, widthFt), labelPoint };
});

const buildStructure = memoizeByReference((structure: Structure): StructureGeometry => ({
  structure,
  name: STRUCTURE_NAMES[structure.kind],
  labelPoint: getInteriorPoint(structure.ring),
}));

/** The lot lines, easements and structures in feet, with the positions of their labels. */
export const buildSiteGeometry = memoizeByReference(
  ({ lot, easements, structures }: Site): SiteGeometry => ({
    lotLines: lot ? buildLotLines(lot) : [],
    easements: lot ? easements.map((easement) => buildEasement(easement, lot)) : [],
    structures: structures.map(buildStructure),
  }),
);

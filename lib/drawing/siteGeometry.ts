import { splitSegmentByRing } from '@/lib/geometry/clip';
import { getPathLength, getPathMidpoint } from '@/lib/geometry/path';
import { type Point, translatePoint } from '@/lib/geometry/point';
import { getInteriorPoint, listPathEdges } from '@/lib/geometry/polygon';
import type { Easement, Lot, LotLine, Note, Site, Structure, Tree } from '@/lib/model/site';
import { chainSegments } from '@/lib/plan/fencePaths';
import { getLotLinePath, getLotLineStrip } from '@/lib/site/lotLines';
import { getLotLineName } from '@/lib/site/sideNames';
import { STRUCTURE_NAMES } from '@/lib/site/structures';
import { memoizeByReference, memoizeLatestCall } from '@/lib/utils/memoize';

export type LotLineGeometry = {
  index: number;
  /** "Front", "Left", "Rear 2". */
  name: string;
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
export type StructureGeometry = { structure: Structure; name: string; labelPoint: Point };
/** `ring` is the scalloped edge of the canopy. */
type TreeGeometry = { tree: Tree; ring: Point[] };
type SiteGeometry = {
  lotLines: LotLineGeometry[];
  easements: EasementGeometry[];
  structures: StructureGeometry[];
  trees: TreeGeometry[];
  notes: Note[];
};

/** The front of a landlocked lot adjoins a neighbor, so no street is drawn or named along it. */
export function isLandlockedFront({ role, streetName, adjoiningAddresses }: LotLine): boolean {
  return role === 'front' && streetName === null && adjoiningAddresses.length > 0;
}

const buildLotLines = memoizeByReference((lot: Lot): LotLineGeometry[] =>
  lot.lotLines.map((lotLine, index) => {
    const path = getLotLinePath(lot, lotLine);
    const { point: midpoint, leftNormal } = getPathMidpoint(path);
    const outwardNormal = { x: -leftNormal.x, y: -leftNormal.y };
    const name = getLotLineName(lot, index);
    return { index, name, lotLine, path, lengthFt: getPathLength(path), midpoint, outwardNormal };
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

const CANOPY = { lobeCount: 9, vertexCount: 54, lobeDepthFraction: 0.12 };

const buildTree = memoizeByReference((tree: Tree): TreeGeometry => {
  const { lobeCount, vertexCount, lobeDepthFraction } = CANOPY;
  const ring = Array.from({ length: vertexCount }, (_, index) => {
    const angleRad = (2 * Math.PI * index) / vertexCount;
    const fraction = 1 - lobeDepthFraction * (1 - Math.abs(Math.sin((angleRad * lobeCount) / 2)));
    const direction = { x: Math.cos(angleRad), y: Math.sin(angleRad) };
    return translatePoint(tree.point, direction, (fraction * tree.canopyWidthFt) / 2);
  });
  return { tree, ring };
});

/** Everything on the site in feet, with the positions of their labels. */
export const buildSiteGeometry = memoizeByReference(
  ({ lot, easements, structures, trees, notes }: Site): SiteGeometry => ({
    lotLines: lot ? buildLotLines(lot) : [],
    easements: lot ? easements.map((easement) => buildEasement(easement, lot)) : [],
    structures: structures.map(buildStructure),
    trees: trees.map(buildTree),
    notes,
  }),
);

/** The parts of a yard's `line` that are inside the lot. On a concave lot the line leaves and re-enters it. */
export function clipYardLine({ lot }: Site, line: Point[]): Point[][] {
  const edges = listPathEdges(line);
  return lot
    ? chainSegments(edges.flatMap((edge) => splitSegmentByRing(edge, lot.ring).inside))
    : [];
}

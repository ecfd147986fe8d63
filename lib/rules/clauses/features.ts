import { buildEdgeTree, type EdgeTree } from '@/lib/geometry/edgeTree';
import type { Point } from '@/lib/geometry/point';
import { listRingEdges } from '@/lib/geometry/polygon';
import { getDirection } from '@/lib/geometry/segment';
import type { Feature, LotLineKind } from '@/lib/model/clause';
import type { Lot, Site, Structure } from '@/lib/model/site';
import { getLotLinePath } from '@/lib/site/lotLines';
import { listStreetCorners } from '@/lib/site/streetCorners';
import { getChord } from '@/lib/site/yards/frontages';
import { memoizeByReference } from '@/lib/utils/memoize';

import { listBoundaries, listLotLineKinds } from '../lotBoundary';
import { andTruths, orTruths, testMembership } from './coverage';

/** `incoming` and `outgoing` are unit vectors along the lot lines that meet at `point`. */
export type Corner = { point: Point; incoming: Point; outgoing: Point };

/** One instance of a feature. It is not certain when a lot line's role is unknown. */
export type FeatureShape = { tree: EdgeTree; isCertain: boolean; corner?: Corner };

const STREET_KINDS: LotLineKind[] = ['front', 'street_side', 'rear_street'];

function buildLineShapes(lot: Lot, kinds: readonly LotLineKind[]): FeatureShape[] {
  return listBoundaries(lot).flatMap((boundary) => {
    const truth = testMembership(boundary.kinds, kinds);
    return truth === false ? [] : [{ tree: boundary.tree, isCertain: truth === true }];
  });
}

const getLineShapeCache = memoizeByReference((_lot: Lot) => new Map<string, FeatureShape[]>());

export function listLineShapes(lot: Lot, kinds: readonly LotLineKind[]): FeatureShape[] {
  const cache = getLineShapeCache(lot);
  const key = kinds.join();
  const shapes = cache.get(key) ?? buildLineShapes(lot, kinds);
  cache.set(key, shapes);
  return shapes;
}

function createPointTree(point: Point): EdgeTree {
  return buildEdgeTree([{ start: point, end: point }]);
}

/** The corners at which a lot line in `firstKinds` meets one in `secondKinds`, in either order. */
function listJunctionShapes(
  lot: Lot,
  firstKinds: readonly LotLineKind[],
  secondKinds: readonly LotLineKind[],
): FeatureShape[] {
  return lot.lotLines.flatMap((lotLine, index) => {
    const nextIndex = (index + 1) % lot.lotLines.length;
    const kinds = listLotLineKinds(lot, index);
    const nextKinds = listLotLineKinds(lot, nextIndex);
    const truth = orTruths(
      andTruths(testMembership(kinds, firstKinds), testMembership(nextKinds, secondKinds)),
      andTruths(testMembership(kinds, secondKinds), testMembership(nextKinds, firstKinds)),
    );
    if (truth === false) return [];
    const point = lot.ring[lotLine.endIndex];
    const incoming = getDirection(getChord(getLotLinePath(lot, lotLine)));
    const outgoing = getDirection(getChord(getLotLinePath(lot, lot.lotLines[nextIndex])));
    const corner = { point, incoming, outgoing };
    return [{ tree: createPointTree(point), isCertain: truth === true, corner }];
  });
}

/** A rounded corner has no single vertex, so the city may also measure from its apex. */
function listStreetCornerShapes(lot: Lot): FeatureShape[] {
  return [
    ...listStreetCorners(lot).flatMap((corner) => [
      { tree: createPointTree(corner.point), isCertain: true, corner },
      { tree: createPointTree(corner.apex), isCertain: false },
    ]),
    ...listJunctionShapes(lot, STREET_KINDS, STREET_KINDS).filter(({ isCertain }) => !isCertain),
  ];
}

const getLotFeatures = memoizeByReference((lot: Lot) => ({
  front_line: listLineShapes(lot, ['front']),
  street_side_line: listLineShapes(lot, ['street_side']),
  rear_street_line: listLineShapes(lot, ['rear_street']),
  alley: listLineShapes(lot, ['alley']),
  side_line: listLineShapes(lot, ['left', 'right']),
  rear_line: listLineShapes(lot, ['rear']),
  street_corner: listStreetCornerShapes(lot),
  alley_corner: listJunctionShapes(lot, ['alley'], STREET_KINDS),
  rear_corner: listJunctionShapes(lot, ['rear', 'alley'], ['street_side']),
}));

const getStructureShape = memoizeByReference(({ ring }: Structure): FeatureShape => ({
  tree: buildEdgeTree(listRingEdges(ring)),
  isCertain: true,
}));

/** Null when one of `features` belongs to the lot, and the plan has no lot. */
export function listFeatureShapes(site: Site, features: readonly Feature[]): FeatureShape[] | null {
  const shapes: FeatureShape[] = [];
  for (const feature of features) {
    if (feature === 'driveway' || feature === 'pool') {
      shapes.push(...site.structures.filter(({ kind }) => kind === feature).map(getStructureShape));
    } else if (site.lot) {
      shapes.push(...getLotFeatures(site.lot)[feature]);
    } else {
      return null;
    }
  }
  return shapes;
}

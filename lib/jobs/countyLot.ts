// What happens to a plan when a lookup brings a county lot, repeats it, or takes it away.
import { type Frame, fromFrame, PLANE_FRAME } from '@/lib/geometry/frame';
import { getClosestPathPoint } from '@/lib/geometry/path';
import { getDistance, type Point, subtractPoints } from '@/lib/geometry/point';
import { listRingEdges } from '@/lib/geometry/polygon';
import { type Origin, projectToLatLon, projectToPlane } from '@/lib/geometry/projection';
import type { Plan } from '@/lib/model/plan';
import {
  type Easement,
  EMPTY_SITE,
  type Lot,
  type LotLine,
  type LotOutline,
  type Site,
  type Structure,
} from '@/lib/model/site';
import { getLotLinePath } from '@/lib/site/lotLines';
import { getCountyOutline } from '@/lib/site/lotSource';
import { isBuilding } from '@/lib/site/structures';
import { findMinimum } from '@/lib/utils/findMinimum';

import { getCenter, moveDrawing } from './placement';

/** A county lot and its buildings, in the plane of `origin`. */
export type CountySite = { origin: Origin; lot: Lot; buildings: Structure[] };

/** Two lookups of one lot can simplify its outline differently. */
const SAME_OUTLINE_TOLERANCE_FT = 2;
const MAX_SIDE_DISPLACEMENT_FT = 10;

function isRingAlong(ring: Point[], otherRing: Point[]): boolean {
  const edges = listRingEdges(otherRing);
  return ring.every((point) => getClosestPathPoint(edges, point, SAME_OUTLINE_TOLERANCE_FT));
}

/** Whether `countyLot` is the one that `lot` came from, however the user has corrected it. */
export function isSameCountyLot(lot: Lot, countyLot: Lot): boolean {
  const ring = getCountyOutline(lot)?.ring;
  return !!ring && isRingAlong(ring, countyLot.ring) && isRingAlong(countyLot.ring, ring);
}

function findNearestSide(outline: LotOutline, point: Point): { index: number; distanceFt: number } {
  const sides = outline.lotLines.map((lotLine, index) => ({
    index,
    distanceFt: getDistance(point, getCenter(getLotLinePath(outline, lotLine))),
  }));
  return findMinimum(sides, ({ distanceFt }) => distanceFt) ?? sides[0];
}

/** Attaches each easement to the side of `lot` that is nearest to its previous side. */
function moveEasements(site: Site, lot: Lot, placement: Frame): Easement[] {
  const { lot: previousLot } = site;
  if (!previousLot) return [];
  return site.easements.map((easement) => {
    const path = getLotLinePath(previousLot, previousLot.lotLines[easement.lotLineIndex]);
    const { index } = findNearestSide(lot, fromFrame(placement, getCenter(path)));
    return { ...easement, lotLineIndex: index };
  });
}

/** Fills in what the sides of `outline` lack from the matching sides of `countyLot`. */
function completeLotLines(outline: LotOutline, countyLot: LotOutline): LotLine[] {
  return outline.lotLines.map((lotLine) => {
    const center = getCenter(getLotLinePath(outline, lotLine));
    const { index, distanceFt } = findNearestSide(countyLot, center);
    if (distanceFt > MAX_SIDE_DISPLACEMENT_FT) return lotLine;
    const countyLine = countyLot.lotLines[index];
    const role = lotLine.role === 'unknown' ? countyLine.role : lotLine.role;
    return {
      ...lotLine,
      role,
      streetName: lotLine.streetName ?? (role === countyLine.role ? countyLine.streetName : null),
      adjoiningAddresses: chooseLoaded(countyLine.adjoiningAddresses, lotLine.adjoiningAddresses),
    };
  });
}

function chooseLoaded<Item>(loadedItems: Item[], savedItems: Item[]): Item[] {
  return loadedItems.length > 0 ? loadedItems : savedItems;
}

/** The county's house and garage take the place of the ones that stood in for them. */
function addBuildings(structures: Structure[], buildings: Structure[]): Structure[] {
  const replacedKinds = buildings.map(({ kind }) => kind).filter((kind) => kind !== 'shed');
  return [
    ...structures.filter(({ kind }) => !replacedKinds.some((other) => other === kind)),
    ...buildings,
  ];
}

/** For a repeated lookup: keeps the user's corrections, and adds what the earlier one lacked. */
export function completeSite(site: Site, lot: Lot, county: CountySite): Site {
  const structures = addBuildings(site.structures, county.buildings);
  const surroundings = {
    neighbors: chooseLoaded(county.lot.neighbors, lot.neighbors),
    streets: chooseLoaded(county.lot.streets, lot.streets),
  };
  if (lot.source === 'county' && lot.lotLines.every(({ role }) => role === 'unknown')) {
    // Without roles, the earlier lookup could not tell where one side ends and the next begins.
    const easements = moveEasements(site, county.lot, PLANE_FRAME);
    return { ...site, structures, lot: { ...county.lot, ...surroundings }, easements };
  }
  const { countyOutline } = lot;
  const completedLot: Lot = {
    ...lot,
    lotLines: completeLotLines(lot, county.lot),
    ...surroundings,
    ...(countyOutline && {
      countyOutline: { ...countyOutline, lotLines: completeLotLines(countyOutline, county.lot) },
    }),
  };
  return { ...site, structures, lot: completedLot };
}

/** Removes the county's lot and buildings. A lot that was entered from a survey stays. */
export function removeCountySite(site: Site): Site {
  const structures = site.structures.filter(({ source }) => source === 'user');
  if (site.lot?.source !== 'survey') {
    return { ...site, structures, lot: null, easements: [], frontYardDepthFt: null };
  }
  const { countyOutline, ...lot } = site.lot;
  const lotLines = lot.lotLines.map((lotLine) => ({ ...lotLine, adjoiningAddresses: [] }));
  return { ...site, structures, lot: { ...lot, lotLines, neighbors: [], streets: [] } };
}

/** The placement that keeps a drawing in the plane of `previousOrigin` where it is on the ground. */
export function getGroundPlacement(previousOrigin: Origin, origin: Origin): Frame {
  const [start, end] = [PLANE_FRAME.origin, PLANE_FRAME.xAxis].map((point) =>
    projectToPlane(origin, projectToLatLon(previousOrigin, point)),
  );
  const axis = subtractPoints(end, start);
  const length = getDistance(start, end);
  return { origin: start, xAxis: { x: axis.x / length, y: axis.y / length } };
}

/** Puts the fence, and whatever else the user drew, on the `county` lot at `placement`. */
export function movePlanToCountyLot(plan: Plan, county: CountySite, placement: Frame): Plan {
  const moved = moveDrawing(plan, placement);
  const { lot } = moved.site;
  const structures = moved.site.structures.filter(({ source }) => source === 'user');
  if (lot?.source === 'survey') {
    // A survey is more exact than the county's map, which becomes the outline to return to.
    const { ring, holes, otherParts, lotLines, headingDeg, neighbors, streets } = county.lot;
    const countyOutline = { ring, holes, otherParts, lotLines };
    const site = {
      ...moved.site,
      lot: { ...lot, headingDeg, countyOutline, neighbors, streets },
      structures: structures.some(isBuilding) ? structures : [...structures, ...county.buildings],
    };
    return { ...moved, site };
  }
  const site: Site = {
    ...moved.site,
    lot: county.lot,
    structures: addBuildings(structures, county.buildings),
    easements: moveEasements(plan.site, county.lot, placement),
  };
  return { ...moved, site };
}

/** The last step of a placement: a surveyed lot learns its streets and neighbors from the county's. */
export function finishPlacement(plan: Plan): Plan {
  const { lot } = plan.site;
  if (!lot?.countyOutline) return plan;
  const lotLines = completeLotLines(lot, lot.countyOutline);
  return { ...plan, site: { ...plan.site, lot: { ...lot, lotLines } } };
}

export function getCountyOnlySite({ lot, buildings }: CountySite): Site {
  return { ...EMPTY_SITE, lot, structures: buildings };
}

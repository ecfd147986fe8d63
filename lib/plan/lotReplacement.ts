import { getBounds, getBoundsCenter } from '@/lib/geometry/bounds';
import { getClosestPathPoint, getPathLength, getPathMidpoint } from '@/lib/geometry/path';
import { getDotProduct, type Point, subtractPoints } from '@/lib/geometry/point';
import { listPathEdges, listRingEdges } from '@/lib/geometry/polygon';
import { getLeftNormal, type Segment } from '@/lib/geometry/segment';
import {
  createAlignment,
  createCentering,
  fitToEdges,
  type Transform,
} from '@/lib/geometry/transform';
import type { Plan } from '@/lib/model/plan';
import type { Lot, Plat } from '@/lib/model/site';
import { getHeading } from '@/lib/site/compass';
import { getCountyOutline } from '@/lib/site/lotSource';
import {
  getRing,
  joinSides,
  listSides,
  orientSides,
  type Side,
  transformSides,
  validateSides,
} from '@/lib/site/outline';
import { transformSite } from '@/lib/site/transformSite';
import { getChord, isStreetRole } from '@/lib/site/yards/frontages';
import { findMinimum } from '@/lib/utils/findMinimum';

import type { EditResult } from './editResult';
import { listPosts } from './segments';
import { updateSite } from './siteEdits';

const X_AXIS: Segment = { start: { x: 0, y: 0 }, end: { x: 1, y: 0 } };

function listDrawnPoints(plan: Plan): Point[] {
  return [...listPosts(plan), ...plan.site.structures.flatMap(({ ring }) => ring)];
}

/** The middle of the fence and the structures, on whole feet. */
export function getDrawingCenter(plan: Plan): Point {
  const points = listDrawnPoints(plan);
  const { x, y } = points.length > 0 ? getBoundsCenter(getBounds(points)) : X_AXIS.start;
  return { x: Math.round(x), y: Math.round(y) };
}

/** The side of `candidates` that runs nearest to the middle of `side` and faces the same way. */
function findMatchingSide(
  side: Side,
  candidates: Side[],
  otherRolePenaltyFt = 0,
): Side | undefined {
  const { point, leftNormal } = getPathMidpoint(side.path);
  return findMinimum(candidates, ({ path, role }) => {
    const closest = getClosestPathPoint(listPathEdges(path), point);
    const isFacing = closest && getDotProduct(getLeftNormal(closest.edge), leftNormal) > 0.5;
    if (!isFacing) return Infinity;
    return closest.distanceFt + (role === side.role ? 0 : otherRolePenaltyFt);
  });
}

/** Gives each side the street, neighbors and easement of the old side in its position. */
function inheritAttributes(sides: Side[], oldSides: Side[]): Side[] {
  const hasSideStreet = sides.some(({ role }) => role === 'street_side');
  const inherited = sides.map((side) => {
    const oldSide = findMatchingSide(side, oldSides);
    if (!oldSide) return side.role === 'front' ? { ...side, role: 'side_rear' as const } : side;
    const { path, radiusFt, ...attributes } = oldSide;
    const isRoleChosen =
      side.role === 'street_side' || (hasSideStreet && oldSide.role === 'street_side');
    return isRoleChosen && side.role !== oldSide.role
      ? { ...side, easementWidthFt: oldSide.easementWidthFt }
      : { ...side, ...attributes };
  });
  // The old lot says which side is the front, wherever the new one starts.
  return findFront(inherited)
    ? inherited
    : [{ ...inherited[0], role: 'front' }, ...inherited.slice(1)];
}

type Provenance = Pick<Lot, 'source' | 'headingDeg' | 'plat'>;

/** Replaces the outline with counterclockwise `sides`. Everything else on the plan stays. */
function replaceOutline(plan: Plan, sides: Side[], provenance: Provenance): Plan {
  const { lot: oldLot, easements: oldEasements } = plan.site;
  const oldSides = oldLot ? listSides(oldLot, oldEasements) : [];
  const { easements, ...outline } = joinSides(inheritAttributes(sides, oldSides));
  const lot: Lot = {
    neighbors: oldLot?.neighbors ?? [],
    streets: oldLot?.streets ?? [],
    countyOutline: (oldLot && getCountyOutline(oldLot)) ?? undefined,
    holes: [],
    otherParts: [],
    ...outline,
    ...provenance,
  };
  return updateSite(plan, { lot, easements });
}

function findFront(sides: Side[]): Side | undefined {
  return findMinimum(
    sides.filter(({ role }) => role === 'front'),
    ({ path }) => -getPathLength(path),
  );
}

/** A lot is laid along another street than the old front only if it fits that much better. */
const FRONT_PREFERENCE_FT = 10;

/**
 * Lays the first of `sides` on the old front, and fits the whole to the county's outline if there
 * is one. With no lot, the front goes at the bottom and the lot around what is drawn.
 */
function choosePlacement(plan: Plan, sides: Side[]): Transform {
  const { lot } = plan.site;
  const front = getChord(sides[0].path);
  if (!lot) {
    const level = createAlignment(front, X_AXIS);
    const center = createCentering(getRing(sides).map(level), getDrawingCenter(plan));
    return (point) => center(level(point));
  }
  const oldSides = listSides(lot);
  const oldFront = findFront(oldSides);
  const streetSides = oldSides.filter(({ role }) => isStreetRole(role));
  const alignments = (oldFront ? [oldFront, ...streetSides] : oldSides).map(({ path }) =>
    createAlignment(front, getChord(path)),
  );
  const countyOutline = getCountyOutline(lot);
  if (!countyOutline) return alignments[0];

  const edges = listRingEdges(countyOutline.ring);
  const points = sides.flatMap(({ path }) => [path[0], getPathMidpoint(path).point]);
  const getMisfit = (transform: Transform): number =>
    Math.max(
      ...points.map((point) => getClosestPathPoint(edges, transform(point))?.distanceFt ?? 0),
    );
  const bestAlignment = findMinimum(
    alignments,
    (alignment) => getMisfit(alignment) - (alignment === alignments[0] ? FRONT_PREFERENCE_FT : 0),
  );
  return fitToEdges(points, edges, bestAlignment ?? alignments[0]);
}

/** A first lot that is typed, not traced, has no known position on a survey that is already there. */
function unmatchSurvey(plan: Plan): Plan {
  const { lot, survey } = plan.site;
  return survey && !lot ? updateSite(plan, { survey: { ...survey, checkErrorFt: null } }) : plan;
}

/** Replaces the lot with a shape whose first side is the front. */
export function setShapedLot(plan: Plan, shape: Side[]): EditResult {
  const message = validateSides(shape, (index) => `side ${index + 1}`);
  if (message) return { message };
  const sides = orientSides(shape);
  const placedSides = transformSides(sides, choosePlacement(plan, sides));
  return replaceOutline(unmatchSurvey(plan), placedSides, {
    source: 'applicant',
    headingDeg: plan.site.lot?.headingDeg,
  });
}

/** Replaces the lot with the closed sides of `plat`, which have north up. */
export function setPlatLot(plan: Plan, platSides: Side[], plat: Plat): Plan {
  const sides = orientSides(platSides);
  const transform = choosePlacement(plan, sides);
  const north = subtractPoints(transform({ x: 0, y: 1 }), transform({ x: 0, y: 0 }));
  const headingDeg = getHeading(north);
  const placedSides = transformSides(sides, transform);
  return replaceOutline(unmatchSurvey(plan), placedSides, { source: 'survey', headingDeg, plat });
}

/** Replaces the lot with sides traced in place. On an empty plan, the front turns to the bottom. */
export function setTracedLot(plan: Plan, tracedSides: Side[]): EditResult {
  const message = validateSides(tracedSides, (index) => `side ${index + 1}`);
  if (message) return { message };
  const { lot, survey } = plan.site;
  const provenance: Provenance = {
    source: survey ? 'survey' : 'applicant',
    headingDeg: lot?.headingDeg,
  };
  const sides = orientSides(tracedSides);
  if (lot || listDrawnPoints(plan).length > 0) return replaceOutline(plan, sides, provenance);
  const transform = choosePlacement(plan, sides);
  const turnedPlan = { ...plan, site: transformSite(plan.site, transform) };
  return replaceOutline(turnedPlan, transformSides(sides, transform), provenance);
}

/** A side that the user moved farther than this no longer says what is beyond the county's side. */
const MAX_SIDE_SHIFT_FT = 10;
/** A side that replaced two of the county's belongs to the one whose role it took. */
const OTHER_ROLE_PENALTY_FT = 5;

/** Returns to the county's outline, keeping the streets, roles and easements that the user set. */
export function restoreCountyOutline(plan: Plan): Plan {
  const { lot, easements: oldEasements } = plan.site;
  if (!lot?.countyOutline) return plan;
  const { countyOutline, headingDeg, neighbors, streets } = lot;
  const countySides = listSides(countyOutline);
  const sides = [...countySides];
  const oldSides = listSides(lot, oldEasements);
  for (const oldSide of oldSides) {
    const countySide = findMatchingSide(oldSide, countySides, OTHER_ROLE_PENALTY_FT);
    if (!countySide) continue;
    const index = countySides.indexOf(countySide);
    const { role, streetName, formerStreetName, easementWidthFt } = oldSide;
    const hasSameRole = (side: Side): boolean =>
      side.role === role && side.streetName === streetName;
    // A side that replaced several of the county's has the role of one, which is no change.
    const isChanged =
      !hasSameRole(countySide) &&
      !countySides.some(
        (side) => hasSameRole(side) && findMatchingSide(side, oldSides) === oldSide,
      );
    const isAlong = getClosestPathPoint(
      listPathEdges(countySide.path),
      getPathMidpoint(oldSide.path).point,
      MAX_SIDE_SHIFT_FT,
    );
    sides[index] = {
      ...sides[index],
      ...(isChanged && isAlong && { role, streetName, formerStreetName }),
      ...(easementWidthFt !== undefined && { easementWidthFt }),
    };
  }
  const { easements, ...outline } = joinSides(sides);
  return updateSite(plan, {
    lot: { ...countyOutline, ...outline, source: 'county', headingDeg, neighbors, streets },
    easements,
  });
}

export function setNorth(plan: Plan, north: Point): Plan {
  const { lot } = plan.site;
  return lot ? updateSite(plan, { lot: { ...lot, headingDeg: getHeading(north) } }) : plan;
}

/** Removes a lot that the county did not give. */
export function removeLot(plan: Plan): Plan {
  const { lot } = plan.site;
  if (!lot || getCountyOutline(lot)) return plan;
  return updateSite(plan, { lot: null, easements: [], frontYardDepthFt: null });
}

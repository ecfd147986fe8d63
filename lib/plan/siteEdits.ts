import { getBounds, getBoundsCenter, listBoundsCorners } from '@/lib/geometry/bounds';
import type { Point } from '@/lib/geometry/point';
import type { Plan } from '@/lib/model/plan';
import type { Lot, LotLine, LotLineRole, Site } from '@/lib/model/site';
import { isStreetRole } from '@/lib/site/yards/frontages';
import { roundNumber } from '@/lib/utils/numbers';

import type { EditResult } from './editResult';
import { validateSize } from './limits';
import { listPosts } from './segments';

const LOT_SIZE_RANGE = { minFt: 10, maxFt: 5000 };
const EASEMENT_WIDTH_RANGE = { minFt: 1, maxFt: 100 };
const FRONT_YARD_DEPTH_RANGE = { minFt: 0, maxFt: LOT_SIZE_RANGE.maxFt };

export function updateSite(plan: Plan, changes: Partial<Site>): Plan {
  return { ...plan, site: { ...plan.site, ...changes } };
}

function changeRole({ formerStreetName, ...lotLine }: LotLine, role: LotLineRole): LotLine {
  const streetName = lotLine.streetName ?? formerStreetName ?? null;
  return isStreetRole(role) || streetName === null
    ? { ...lotLine, role, streetName }
    : { ...lotLine, role, streetName: null, formerStreetName: streetName };
}

/** A lot has one front, so choosing another makes the old one a street side. */
export function setLotLineRole(plan: Plan, lotLineIndex: number, role: LotLineRole): Plan {
  const { lot } = plan.site;
  if (!lot || lot.lotLines[lotLineIndex].role === role) return plan;
  const lotLines = lot.lotLines.map((lotLine, index): LotLine => {
    if (index === lotLineIndex) return changeRole(lotLine, role);
    return role === 'front' && lotLine.role === 'front'
      ? { ...lotLine, role: 'street_side' }
      : lotLine;
  });
  // A depth measured from one front does not apply to another.
  const isFrontChanged = role === 'front' || lot.lotLines[lotLineIndex].role === 'front';
  const frontYardDepthFt = isFrontChanged ? null : plan.site.frontYardDepthFt;
  return updateSite(plan, { lot: { ...lot, lotLines }, frontYardDepthFt });
}

export function setStreetName(plan: Plan, lotLineIndex: number, text: string): Plan {
  const { lot } = plan.site;
  const streetName = text.trim().replace(/\s+/g, ' ') || null;
  if (!lot || lot.lotLines[lotLineIndex].streetName === streetName) return plan;
  const lotLines = lot.lotLines.map((lotLine, index) =>
    index === lotLineIndex ? { ...lotLine, streetName } : lotLine,
  );
  return updateSite(plan, { lot: { ...lot, lotLines } });
}

/** With null, the front yard line follows the house. */
export function setFrontYardDepth(plan: Plan, depthFt: number | null): EditResult {
  const message =
    depthFt === null ? null : validateSize('a depth', depthFt, FRONT_YARD_DEPTH_RANGE);
  if (message) return { message };
  return depthFt === plan.site.frontYardDepthFt
    ? plan
    : updateSite(plan, { frontYardDepthFt: depthFt });
}

/** Sets the easement along a lot line; null removes it. */
export function setEasement(plan: Plan, lotLineIndex: number, widthFt: number | null): EditResult {
  const message = widthFt === null ? null : validateSize('a width', widthFt, EASEMENT_WIDTH_RANGE);
  if (message) return { message };
  const oldEasement = plan.site.easements.find(
    (easement) => easement.lotLineIndex === lotLineIndex,
  );
  if (!plan.site.lot || (oldEasement?.widthFt ?? null) === widthFt) return plan;
  const easements = plan.site.easements.filter((easement) => easement !== oldEasement);
  return updateSite(plan, {
    easements: widthFt === null ? easements : [...easements, { lotLineIndex, widthFt }],
  });
}

const RECTANGLE_LOT_LINES = [0, 1, 2, 3].map((index): LotLine => ({
  startIndex: index,
  endIndex: (index + 1) % 4,
  role: index === 0 ? 'front' : 'side_rear',
  streetName: null,
  adjoiningAddresses: [],
}));

/** The bottom left corner, on whole feet, that centers a new lot on what is already drawn. */
function getCenteredCorner(plan: Plan, widthFt: number, depthFt: number): Point {
  const points = [...listPosts(plan), ...plan.site.structures.flatMap(({ ring }) => ring)];
  if (points.length === 0) return { x: 0, y: 0 };
  const { x, y } = getBoundsCenter(getBounds(points));
  return { x: roundNumber(x - widthFt / 2, 0), y: roundNumber(y - depthFt / 2, 0) };
}

/** Adds the user's rectangular lot with its front at the bottom, or resizes it. */
export function setTypedLot(plan: Plan, widthFt: number, depthFt: number): EditResult {
  const oldLot = plan.site.lot;
  if (oldLot?.source === 'county') return { message: 'This plan already has recorded lot lines.' };
  const message =
    validateSize('a width', widthFt, LOT_SIZE_RANGE) ??
    validateSize('a depth', depthFt, LOT_SIZE_RANGE);
  if (message) return { message };
  const { x, y } = oldLot?.ring[0] ?? getCenteredCorner(plan, widthFt, depthFt);
  const lot: Lot = {
    source: 'applicant',
    ring: listBoundsCorners({ minX: x, minY: y, maxX: x + widthFt, maxY: y + depthFt }),
    holes: [],
    otherParts: [],
    lotLines: oldLot?.lotLines ?? RECTANGLE_LOT_LINES,
    neighbors: [],
    streets: [],
  };
  return updateSite(plan, { lot });
}

export function removeTypedLot(plan: Plan): Plan {
  if (plan.site.lot?.source !== 'applicant') return plan;
  return updateSite(plan, { lot: null, easements: [], frontYardDepthFt: null });
}

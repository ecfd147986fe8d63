import type { Plan } from '@/lib/model/plan';
import type { LotLine, LotLineRole, Site } from '@/lib/model/site';
import { isStreetRole } from '@/lib/site/yards/frontages';

import type { EditResult } from './editResult';
import { validateSize } from './limits';

export const EASEMENT_WIDTH_RANGE = { minFt: 1, maxFt: 100 };
const FRONT_YARD_DEPTH_RANGE = { minFt: 0, maxFt: 5000 };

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

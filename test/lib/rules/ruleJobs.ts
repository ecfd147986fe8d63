import { evaluateRules } from '@/lib/rules/evaluateRules';
import {
  changeJob,
  createCity,
  createClause,
  createCoveredJob,
  createRule,
} from '@/test/fixtures/jobs';
import { createLot, createPlan, createSite } from '@/test/fixtures/plans';
import { parseCoordinates, parsePoints } from '@/test/lib/plan/support';

export { parseCoordinates, parsePoints };

/** `rolesByIndex` gives the edges that are not side or rear lot lines. */
export function createShapedLot(ringText: string, rolesByIndex: object = { 0: 'front' }) {
  const ring = parsePoints(ringText);
  return createLot(
    ring.map((_, index) => rolesByIndex[index] ?? 'side_rear'),
    ring,
  );
}

/** The 60 x 120 ft site, whose edges are bottom (the front), right, top and left. */
export function createSiteWithRoles(rolesByIndex: object, overrides = {}) {
  const lot = createShapedLot('0,0 60,0 60,120 0,120', { 0: 'front', ...rolesByIndex });
  return createSite({ lot, ...overrides });
}

export const CORNER_SITE = createSiteWithRoles({ 1: 'street_side' });
export const NOTCHED_SITE = createSite({
  lot: createShapedLot('0,0 60,0 60,120 35,120 35,100 25,100 25,120 0,120'),
});

export function createHeightRule(zone, limitValue, overrides = {}) {
  return createRule({ category: `height_${zone}` as never, zone, limitValue, ...overrides });
}

export function createSetbackRule(zone, limitValue, overrides = {}) {
  return createRule({ category: 'setback', zone, limitValue, ...overrides });
}

export function createSightTriangleRule(distanceFt) {
  const inSightTriangle = { features: ['street_corner' as const], distanceFt };
  const clauses = [createClause({ inSightTriangle }, { outcome: 'prohibited' })];
  return createRule({
    category: 'corner_visibility',
    limitValue: distanceFt,
    outcome: 'allowed',
    clauses,
  });
}

/** A 6 ft privacy fence through `postsText`, on the default site and in the default city. */
export function createFenceJob(
  postsText: string,
  { rules = createCity().rules, ...planOverrides } = {},
) {
  const plan = createPlan(parseCoordinates(postsText), { site: createSite(), ...planOverrides });
  return createCoveredJob({ city: createCity({ rules }), plan });
}

export function findCheck(job, title: string) {
  return evaluateRules(job).find((check) => check.title === title);
}

export function enterLimit(job, title: string, value: number) {
  const limits = { ...job.property.limits, [findCheck(job, title).limitKey]: value };
  return changeJob(job, { limits });
}

import type { Point } from '@/lib/geometry/point';
import type { Plan } from '@/lib/model/plan';
import type { Site, Structure } from '@/lib/model/site';
import { listYardProposals, type ProposalLimits } from '@/lib/plan/backYard';
import { type EditResult, isRefusal } from '@/lib/plan/editResult';
import type { ListHeightLimits } from '@/lib/plan/proposal/heights';
import { listSegments } from '@/lib/plan/segments';
import { splitByZone } from '@/lib/site/yardZones';
import { roundNumber } from '@/lib/utils/numbers';
import { createPlan, createRectangle, type PlanOverrides } from '@/test/fixtures/plans';

/** The plan of an edit that must succeed. */
export function unwrapPlan(result: EditResult): Plan {
  if (isRefusal(result)) throw new Error(`The edit was refused: ${result.message}`);
  return result;
}

/** Parses the notation of an SVG polyline: "0,0 30,0 30,40". */
export function parseCoordinates(text: string) {
  return text.split(' ').map((pair) => pair.split(',').map(Number) as [number, number]);
}

export function parsePoints(text: string) {
  return parseCoordinates(text).map(([x, y]) => ({ x, y }));
}

export function parsePlan(text: string, overrides: PlanOverrides = {}) {
  return createPlan(parseCoordinates(text), overrides);
}

export function formatPoints(points: readonly Point[]) {
  return points.map(({ x, y }) => `${roundNumber(x, 2)},${roundNumber(y, 2)}`).join(' ');
}

/** One string for each run. A closed run ends with "Z". */
export function formatRuns(result: EditResult) {
  return unwrapPlan(result).runs.map((run) => formatPoints(run.posts) + (run.isClosed ? ' Z' : ''));
}

export function listHeights(result: EditResult) {
  return listSegments(unwrapPlan(result)).map((segment) => segment.heightFt);
}

export function createRectangularStructure(
  kind: Structure['kind'],
  ...bounds: Parameters<typeof createRectangle>
): Structure {
  return { id: kind, kind, source: 'recorded', ring: createRectangle(...bounds) };
}

/** Limits the height in the front yard of `site`. */
export function createFrontHeightLimit(site: Site, heightFt: number): ListHeightLimits {
  return (line) =>
    splitByZone(site, line)
      .filter(({ zones }) => zones.join() === 'front')
      .map(({ start, end }) => ({ start, end, heightFt }));
}

/** The proposal of `kind`, or the refusal. */
export function proposeYard(
  plan: Plan,
  limits: Partial<ProposalLimits> = {},
  kind = 'rear_corners',
): EditResult {
  const result = listYardProposals(plan, {
    getOffset: () => 2,
    listHeightLimits: () => [],
    ...limits,
  });
  if (!Array.isArray(result)) return result;
  return (
    result.find((proposal) => proposal.kind === kind)?.plan ?? { message: `No ${kind} proposal.` }
  );
}

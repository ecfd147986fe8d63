import { getInteriorPoint, listRingEdges } from '@/lib/geometry/polygon';
import type { Plan } from '@/lib/model/plan';
import type { Structure } from '@/lib/model/site';
import { formatFeet, formatList } from '@/lib/text/format';

import { createFenceParts } from '../fenceParts';
import type { PlanSegment } from '../segments';
import {
  type Enclosure,
  findEnclosure,
  listEnclosingSegments,
  listEnclosureGates,
} from './enclosures';
import { createSiteCheck, formatSubject, type SiteCheck } from './siteCheck';

/** International Residential Code, Appendix G. docs/rules.md lists the items that are tested. */
const MODEL_CODE = 'A model code (IRC\u00A0§\u00A0AG105.2)';
const MIN_BARRIER_HEIGHT_FT = 4;
const MAX_OPENING_IN = 4;

function checkSegments(plan: Plan, pool: Structure, enclosure: Enclosure): SiteCheck[] {
  const segments = listEnclosingSegments(enclosure);
  const tests = [
    {
      name: 'height',
      isFaulty: ({ heightFt }: PlanSegment) => heightFt < MIN_BARRIER_HEIGHT_FT,
      fault: 'too low for a pool',
      requirement: `asks for at least ${formatFeet(MIN_BARRIER_HEIGHT_FT)}`,
    },
    {
      name: 'openings',
      isFaulty: ({ style }: PlanSegment) =>
        style.materialId === 'split_rail' || style.groundGapIn > MAX_OPENING_IN,
      fault: 'too open for a pool',
      requirement: `allows no gap over ${MAX_OPENING_IN} in`,
    },
  ];
  return tests.flatMap(({ name, isFaulty, fault, requirement }) => {
    const parts = segments
      .filter(isFaulty)
      .flatMap((segment) => createFenceParts(segment, [segment]));
    if (parts.length === 0) return [];
    return createSiteCheck(`pool_${name}:${pool.id}`, parts, {
      message: `${formatSubject(plan, parts, ['is', 'are'])} ${fault}`,
      advice: `${MODEL_CODE} ${requirement}.`,
    });
  });
}

/** The code asks a gate for vehicles only to latch itself. A double gate is taken to be one. */
function checkGates(plan: Plan, enclosure: Enclosure): SiteCheck[] {
  return listEnclosureGates(plan, enclosure).flatMap((opening) => {
    const { gate, segment, side } = opening;
    const isWalkGate = gate.kind === 'single';
    const needs = [
      ...(isWalkGate && gate.swingSide === side ? ['swing away from the pool'] : []),
      ...(isWalkGate && !gate.isSelfClosing ? ['close itself'] : []),
      ...(gate.isSelfLatching ? [] : ['latch itself']),
    ];
    if (needs.length === 0) return [];
    const name = segment.isNew ? `pool gate in ${segment.label}` : 'pool gate';
    return createSiteCheck(`pool_gate:${gate.id}`, createFenceParts(segment, [opening]), {
      message: `The ${name} should ${formatList(needs)}`,
      advice: `${MODEL_CODE} asks for that.`,
      gate,
    });
  });
}

function checkPool(plan: Plan, pool: Structure): SiteCheck[] {
  const enclosure = findEnclosure(plan, getInteriorPoint(pool.ring));
  if (enclosure) return [...checkSegments(plan, pool, enclosure), ...checkGates(plan, enclosure)];
  const check = createSiteCheck(`pool_open:${pool.id}`, [], {
    message: 'The fence and house don’t enclose the pool',
    advice: `${MODEL_CODE} asks for a barrier all the way around.`,
  });
  return [{ ...check, highlights: listRingEdges(pool.ring) }];
}

export function checkPoolBarriers(plan: Plan): SiteCheck[] {
  const pools = plan.site.structures.filter(({ kind }) => kind === 'pool');
  if (pools.length === 0) return [];
  const reminder = createSiteCheck('pool_details', [], {
    message: 'Ask the city for its pool barrier rules',
    advice: 'The plan doesn’t show latch height, picket gaps, mesh size or door alarms.',
    isReminder: true,
  });
  return [...pools.flatMap((pool) => checkPool(plan, pool)), reminder];
}

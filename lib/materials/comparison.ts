import { type Material, MATERIALS } from '@/lib/model/catalog';
import { getPlan, type Job, replacePlan } from '@/lib/model/job';
import { getDefaultStyle } from '@/lib/model/plan';
import { selectMaterial } from '@/lib/plan/styleEdits';
import { evaluateRules } from '@/lib/rules/evaluateRules';
import type { RuleCheck } from '@/lib/rules/types';
import { formatCount } from '@/lib/text/format';

import { type Estimate, type Prices, priceTakeoff } from './pricing';
import { calculateTakeoff, sumQuantities, type Takeoff } from './takeoff';

export type MaterialComparison = {
  material: Material;
  spacingFt: number;
  postCount: number;
  /** "477 pickets" or "5 rolls". */
  infillText: string;
  bagCount: number;
  hasOverrides: boolean;
  estimate: Estimate;
  /** The rules that fail, then those that need a check although another material passes them. */
  ruleChecks: RuleCheck[];
};

function describeInfill(material: Material, takeoff: Takeoff): string {
  if (material.picketLayout) return formatCount(sumQuantities(takeoff, 'picket'), 'picket');
  if (material.isPanel) return formatCount(sumQuantities(takeoff, 'panel'), 'panel');
  if (material.id === 'split_rail') return formatCount(sumQuantities(takeoff, 'rail'), 'rail');
  return formatCount(sumQuantities(takeoff, 'fabric'), 'roll');
}

/** The job's plan in every material, exactly as it would be after choosing that material. */
export function compareMaterials(job: Job, prices: Prices): MaterialComparison[] {
  const variants = MATERIALS.map((material) => {
    const plan = selectMaterial(getPlan(job), material.id);
    return { material, plan, checks: evaluateRules(replacePlan(job, plan)) };
  });
  const passableIds = new Set(
    variants
      .flatMap(({ checks }) => checks)
      .filter(({ verdict }) => verdict === 'pass')
      .map(({ id }) => id),
  );
  return variants.map(({ material, plan, checks }) => {
    const takeoff = calculateTakeoff(plan, job.fence.takeoffInputs);
    return {
      material,
      spacingFt: getDefaultStyle(plan).postSpacingFt,
      postCount: sumQuantities(takeoff, 'post'),
      infillText: describeInfill(material, takeoff),
      bagCount: sumQuantities(takeoff, 'concrete'),
      hasOverrides: takeoff.lines.some(({ override }) => override !== null),
      estimate: priceTakeoff(takeoff, prices),
      ruleChecks: checks.filter(
        ({ id, verdict }) => verdict === 'fail' || (verdict === 'check' && passableIds.has(id)),
      ),
    };
  });
}

import { getMaterial, MATERIALS } from '@/lib/model/catalog';
import type { FenceStyle } from '@/lib/model/fenceStyle';
import { getPlan, type Job, replacePlan } from '@/lib/model/job';
import { listGateSummaries } from '@/lib/plan/gateSummaries';
import { listSegments } from '@/lib/plan/segments';
import { selectMaterial } from '@/lib/plan/styleEdits';
import { evaluateRestyledRules } from '@/lib/rules/evaluateRestyledRules';
import type { RuleCheck } from '@/lib/rules/types';
import { formatCount } from '@/lib/text/format';

import { measureFence } from './fenceMeasures';
import { type Estimate, type Prices, priceTakeoff } from './pricing';
import { calculateTakeoff, type StyleTakeoff, sumQuantities } from './takeoff';

/** The counts are the compared style's. The estimate and the rules are the whole job's. */
export type MaterialComparison = {
  style: FenceStyle;
  postCount: number;
  /** "477 pickets" or "5 rolls". */
  infillText: string;
  bagCount: number;
  hasOverrides: boolean;
  estimate: Estimate;
  /** The rules that fail, then those that need a check although another material passes them. */
  ruleChecks: RuleCheck[];
};

function describeInfill(takeoff: StyleTakeoff): string {
  const { style, model } = takeoff;
  const { id, picketLayout, isPanel } = getMaterial(style.materialId);
  if (model.heightGroups.length === 0) return formatCount(sumQuantities(takeoff, 'gate'), 'gate');
  if (picketLayout) {
    const noun = style.variantId === 'horizontal' ? 'board' : 'picket';
    return formatCount(sumQuantities(takeoff, 'picket'), noun);
  }
  if (isPanel) return formatCount(sumQuantities(takeoff, 'panel'), 'panel');
  if (id === 'split_rail') return formatCount(sumQuantities(takeoff, 'rail'), 'rail');
  return formatCount(sumQuantities(takeoff, 'fabric'), 'roll');
}

/**
 * The job with the style `styleId` in every material, exactly as it would be after choosing that
 * material. Empty if the new fence does not use the style.
 */
export function compareMaterials(job: Job, prices: Prices, styleId: string): MaterialComparison[] {
  const measures = measureFence(getPlan(job));
  const variants = MATERIALS.map(({ id }) => {
    const variantJob = replacePlan(job, selectMaterial(getPlan(job), id, styleId));
    return {
      takeoff: calculateTakeoff(variantJob, measures),
      checks: evaluateRestyledRules(variantJob, job),
    };
  });
  const passableIds = new Set(
    variants
      .flatMap(({ checks }) => checks)
      .filter(({ verdict }) => verdict === 'pass')
      .map(({ id }) => id),
  );
  return variants.flatMap(({ takeoff, checks }) =>
    takeoff.styles
      .filter(({ style }) => style.id === styleId)
      .map((styleTakeoff) => ({
        style: styleTakeoff.style,
        postCount: sumQuantities(styleTakeoff, 'post'),
        infillText: describeInfill(styleTakeoff),
        bagCount: sumQuantities(styleTakeoff, 'concrete'),
        hasOverrides: styleTakeoff.lines.some(({ override }) => override !== null),
        estimate: priceTakeoff(takeoff, prices),
        ruleChecks: [
          ...checks.filter(({ verdict }) => verdict === 'fail'),
          ...checks.filter(({ id, verdict }) => verdict === 'check' && passableIds.has(id)),
        ],
      })),
  );
}

/** Whether every part that causes the verdict of `check` has a style other than `styleId`. */
export function isCausedByOtherStyles(job: Job, check: RuleCheck, styleId: string): boolean {
  const plan = getPlan(job);
  const styledSegmentIds = new Set([
    ...listSegments(plan)
      .filter(({ style }) => style.id === styleId)
      .map(({ id }) => id),
    ...listGateSummaries(plan)
      .filter(({ gate }) => gate.styleId === styleId)
      .map(({ segment }) => segment.id),
  ]);
  const { highlights } = check;
  return (
    highlights.length > 0 && !highlights.some(({ segmentId }) => styledSegmentIds.has(segmentId))
  );
}

/** Takes out of `comparisons` the rules that fail in every material, which tell none apart. */
export function separateSharedFails(comparisons: MaterialComparison[]): {
  sharedFails: RuleCheck[];
  comparisons: MaterialComparison[];
} {
  const isShared = ({ id }: RuleCheck): boolean =>
    comparisons.every(({ ruleChecks }) =>
      ruleChecks.some((check) => check.id === id && check.verdict === 'fail'),
    );
  return {
    sharedFails: comparisons[0]?.ruleChecks.filter(isShared) ?? [],
    comparisons: comparisons.map((comparison) => ({
      ...comparison,
      ruleChecks: comparison.ruleChecks.filter((check) => !isShared(check)),
    })),
  };
}

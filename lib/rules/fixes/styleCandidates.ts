import { getSegmentLength, type Segment } from '@/lib/geometry/segment';
import { describeStyle } from '@/lib/model/catalog';
import type { FenceStyle } from '@/lib/model/fenceStyle';
import { getPlan, type Job } from '@/lib/model/job';
import type { Plan } from '@/lib/model/plan';
import type { EditResult } from '@/lib/plan/editResult';
import type { FencePart } from '@/lib/plan/fenceParts';
import { computeLayout } from '@/lib/plan/layout';
import { MIN_HEIGHT_FT } from '@/lib/plan/limits';
import { findOverlap, SAME_LINE_DISTANCE_FT } from '@/lib/plan/overlaps';
import { changeSegments } from '@/lib/plan/segmentEdits';
import { listNewSegments } from '@/lib/plan/segments';
import { createStyle, saveStyle } from '@/lib/plan/styleEdits';
import { formatFeet } from '@/lib/text/format';
import { findMinimum } from '@/lib/utils/findMinimum';

import { listHeightSpans } from '../limits';
import type { RuleCheck } from '../types';
import { type Candidate, createCandidate, listCheckedSegments } from './candidate';
import { applyEdits, changeParts, getLoweredHeight, mergeHeights } from './changeParts';

/** Styles are ranked on the longest failing parts. The result is verified on all of them. */
const SAMPLE_PART_COUNT = 8;

/** The job's other styles, then open styles from the catalog, the most like `style` first. */
function listAlternativeStyles(plan: Plan, style: FenceStyle): FenceStyle[] {
  const vinylPicket: FenceStyle = { ...createStyle('vinyl'), variantId: 'picket' };
  const [woodPicket, aluminum] = [createStyle('wood_picket'), createStyle('aluminum')];
  const catalogStyles =
    style.materialId === 'vinyl'
      ? [{ ...vinylPicket, colorId: style.colorId }, aluminum]
      : style.materialId === 'chain_link'
        ? [aluminum, woodPicket]
        : [woodPicket, aluminum];
  const isAlike = (a: FenceStyle, b: FenceStyle): boolean =>
    a.materialId === b.materialId && a.variantId === b.variantId;
  return [
    ...plan.styles.filter((other) => !isAlike(other, style)),
    ...catalogStyles.filter((other) => !plan.styles.some((own) => isAlike(own, other))),
  ];
}

/** The height up to which `style` meets the limits, or else up to which it does not fail. */
function findAllowedHeight(job: Job, parts: readonly FencePart[], style: FenceStyle): number {
  const spans = parts.flatMap((part) => listHeightSpans(job, part, style));
  const safeHeightFt = Math.min(...spans.map((span) => span.safeHeightFt));
  return safeHeightFt >= MIN_HEIGHT_FT
    ? safeHeightFt
    : Math.min(...spans.map((span) => span.maxHeightFt));
}

/** Gates in `parts` take their segment's style. */
function resetGateStyles(plan: Plan, parts: readonly Segment[]): Plan {
  const openings = computeLayout(plan)
    .segmentLayouts.flatMap((layout) => layout.openings)
    .filter(({ gate }) => gate.styleId !== null)
    .filter((opening) => parts.some((part) => findOverlap(opening, part, SAME_LINE_DISTANCE_FT)));
  if (openings.length === 0) return plan;
  const gates = plan.gates.map((gate) =>
    openings.some((opening) => opening.gate === gate) ? { ...gate, styleId: null } : gate,
  );
  return { ...plan, gates };
}

function restyleParts(
  plan: Plan,
  parts: readonly FencePart[],
  style: FenceStyle,
  limitFt: number,
): EditResult {
  const result = changeParts(
    resetGateStyles(plan, parts),
    parts,
    (segment) => ({ styleId: style.id, heightFt: getLoweredHeight(segment, limitFt) }),
    [(current) => saveStyle(current, style)],
  );
  return applyEdits(result, [mergeHeights]);
}

/** One style and one height for the whole fence: the longest segment's, and the lowest. */
function createUniformCandidate(job: Job): Candidate[] {
  const plan = getPlan(job);
  const segments = listNewSegments(plan);
  const style = findMinimum(segments, ({ lengthFt }) => -lengthFt)?.style;
  if (!style) return [];
  const heightFt = Math.min(...segments.map((segment) => segment.heightFt));
  const ids = segments.map(({ id }) => id);
  const edit = applyEdits(resetGateStyles(plan, segments), [
    (current) => changeSegments(current, ids, { styleId: style.id, heightFt }),
    mergeHeights,
  ]);
  const text = `${formatFeet(heightFt)} ${describeStyle(style).toLowerCase()}`;
  return [
    createCandidate(job, edit, { label: `Make it all ${text}`, message: `Made it all ${text}` }),
  ];
}

/** Changes of style that may end the fail, the best first. */
export function* listStyleCandidates(job: Job, check: RuleCheck): Generator<Candidate> {
  const { highlights, clause, fix, category } = check;
  if (clause?.when.isFinishedSideIn) {
    const result = { ...job, fence: { ...job.fence, isFinishedSideOut: true } };
    yield { label: 'Face it outward', message: 'Turned the finished side outward', result };
    return;
  }
  if (clause?.when.isMixed) {
    yield* createUniformCandidate(job);
    return;
  }
  const plan = getPlan(job);
  const segments = listCheckedSegments(plan, check);
  if (segments.length === 0 || check.verdict !== 'fail' || category === 'setback') return;
  const matchedPlan = resetGateStyles(plan, highlights);
  if (matchedPlan !== plan) {
    const texts = { label: 'Match the gate', message: 'Matched the gate to its fence' };
    yield createCandidate(job, matchedPlan, texts);
  }

  const sampleParts = [...highlights]
    .sort((a, b) => getSegmentLength(b) - getSegmentLength(a))
    .slice(0, SAMPLE_PART_COUNT);
  const tallestFt = Math.max(...segments.map(({ heightFt }) => heightFt));
  // A new style is worth offering only where it allows more height than lowering does.
  const loweredFt = fix?.kind === 'lower' ? fix.heightFt : 0;
  const options = listAlternativeStyles(plan, segments[0].style)
    .map((style) => ({ style, limitFt: findAllowedHeight(job, sampleParts, style) }))
    .filter(({ limitFt }) => limitFt >= MIN_HEIGHT_FT && limitFt > loweredFt)
    .sort((a, b) => Math.min(b.limitFt, tallestFt) - Math.min(a.limitFt, tallestFt));
  for (const { style, limitFt } of options) {
    const name = describeStyle(style).toLowerCase();
    const text = limitFt < tallestFt ? `${formatFeet(limitFt)} ${name}` : name;
    const texts = { label: `Use ${text}`, message: `Changed to ${text}` };
    yield createCandidate(job, restyleParts(plan, highlights, style, limitFt), texts);
  }
}

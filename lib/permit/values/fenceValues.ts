import { getPostSpecification, type PostSpecification } from '@/lib/materials/posts';
import { getMaterial } from '@/lib/model/catalog';
import { describeFence } from '@/lib/plan/fenceSummary';
import { listFenceHeights } from '@/lib/plan/fenceSummary';
import type { Job } from '@/lib/model/job';
import { listGateSummaries } from '@/lib/plan/gateSummaries';
import { computeTotals } from '@/lib/plan/layout';
import {
  formatCount,
  formatDollars,
  formatFeet,
  formatLength,
  formatList,
} from '@/lib/text/format';
import { parsePrice } from '@/lib/text/parsePrice';
import { formatHeights, formatInches } from '@/lib/text/sizes';

import { defineValues } from './formValue';

function formatTotalLength({ plan }: Job): string {
  return formatLength(computeTotals(plan).lengthFt);
}

/** "1 gate: 4 ft single" or "3 gates: 4 ft single (2) and 10 ft double". */
function describeGates({ plan }: Job): string {
  const sizes = listGateSummaries(plan).map(
    ({ gate }) => `${formatFeet(gate.widthFt)} ${gate.kind}`,
  );
  const groups = [...new Set(sizes)].map((size) => {
    const count = sizes.filter((other) => other === size).length;
    return count > 1 ? `${size} (${count})` : size;
  });
  return sizes.length === 0
    ? 'None'
    : `${formatCount(sizes.length, 'gate')}: ${formatList(groups)}`;
}

/** Lists each distinct result of `formatPost` over the fence's heights and kinds of post. */
function describePosts(
  { plan, takeoffInputs }: Job,
  formatPost: (post: PostSpecification) => string,
): string {
  const roles = ['line', computeTotals(plan).gateCount > 0 ? 'gate' : 'end'] as const;
  const texts = listFenceHeights(plan).flatMap((heightFt) =>
    roles.map((role) => formatPost(getPostSpecification(plan, takeoffInputs, heightFt, role))),
  );
  return formatList([...new Set(texts)]);
}

function describeProject(job: Job): string {
  const noun = job.permit.isReplacement ? 'replacement fence' : 'fence';
  return `${describeFence(job.plan)} ${noun}, ${formatTotalLength(job)} long`;
}

function formatWorkValue({ permit }: Job): string {
  const amount = parsePrice(permit.workValue);
  return amount === null ? permit.workValue : formatDollars(amount);
}

export const FENCE_VALUES = defineValues('fence', {
  work_description: ['Description of the work', describeProject],
  fence_material: ['Material', ({ plan }) => getMaterial(plan.materialId).name],
  fence_height: ['Height', ({ plan }) => formatHeights(listFenceHeights(plan))],
  fence_length: ['Total length', formatTotalLength],
  gates: ['Gates', describeGates],
  gate_count: ['Number of gates', ({ plan }) => String(computeTotals(plan).gateCount)],
  post_size: ['Post size', (job) => describePosts(job, (post) => post.sizeText)],
  post_depth: ['Post depth', (job) => describePosts(job, (post) => formatInches(post.depthIn))],
  post_spacing: ['Post spacing', ({ plan }) => `Up to ${formatFeet(plan.postSpacingFt)}`],
  work_value: ['Value of the work', formatWorkValue],
  work_amount: ['Value, without the $ sign', (job) => formatWorkValue(job).replace('$', '')],
});

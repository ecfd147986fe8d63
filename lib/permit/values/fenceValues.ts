import { getPostSpecification, type PostSpecification } from '@/lib/materials/posts';
import { getMaterial } from '@/lib/model/catalog';
import { getPlan, type Job } from '@/lib/model/job';
import { getDefaultStyle } from '@/lib/model/plan';
import { describeFence, listFenceHeights } from '@/lib/plan/fenceSummary';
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

function formatTotalLength(job: Job): string {
  const plan = getPlan(job);
  return formatLength(computeTotals(plan).lengthFt);
}

/** "1 gate: 4 ft single" or "3 gates: 4 ft single (2) and 10 ft double". */
function describeGates(job: Job): string {
  const plan = getPlan(job);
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
function describePosts(job: Job, formatPost: (post: PostSpecification) => string): string {
  const plan = getPlan(job);
  const { takeoffInputs } = job.fence;
  const roles = ['line', computeTotals(plan).gateCount > 0 ? 'gate' : 'end'] as const;
  const texts = listFenceHeights(plan).flatMap((heightFt) =>
    roles.map((role) =>
      formatPost(getPostSpecification(getDefaultStyle(plan), takeoffInputs, heightFt, role)),
    ),
  );
  return formatList([...new Set(texts)]);
}

function describeProject(job: Job): string {
  const noun = job.property.isReplacement ? 'replacement fence' : 'fence';
  return `${describeFence(getPlan(job))} ${noun}, ${formatTotalLength(job)} long`;
}

function formatWorkValue(job: Job): string {
  const amount = parsePrice(job.documents.workValue);
  return amount === null ? job.documents.workValue : formatDollars(amount);
}

export const FENCE_VALUES = defineValues('fence', {
  work_description: ['Description of the work', describeProject],
  fence_material: ['Material', (job) => getMaterial(getDefaultStyle(getPlan(job)).materialId).name],
  fence_height: ['Height', (job) => formatHeights(listFenceHeights(getPlan(job)))],
  fence_length: ['Total length', formatTotalLength],
  gates: ['Gates', describeGates],
  gate_count: ['Number of gates', (job) => String(computeTotals(getPlan(job)).gateCount)],
  post_size: ['Post size', (job) => describePosts(job, (post) => post.sizeText)],
  post_depth: ['Post depth', (job) => describePosts(job, (post) => formatInches(post.depthIn))],
  post_spacing: [
    'Post spacing',
    (job) => `Up to ${formatFeet(getDefaultStyle(getPlan(job)).postSpacingFt)}`,
  ],
  work_value: ['Value of the work', formatWorkValue],
  work_amount: ['Value, without the $ sign', (job) => formatWorkValue(job).replace('$', '')],
});

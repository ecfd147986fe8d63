import { describeHeight } from '@/lib/materials/construction';
import { buildStyleModels } from '@/lib/materials/fenceModel';
import { getTakeoffSettings } from '@/lib/materials/postDepth';
import { getPostSpecification, type PostSpecification } from '@/lib/materials/posts';
import { describeStyle, getStyleColor } from '@/lib/model/catalog';
import { getPlan, type Job } from '@/lib/model/job';
import { describeFence, listFenceHeights } from '@/lib/plan/fenceSummary';
import { listGateSummaries } from '@/lib/plan/gateSummaries';
import { computeTotals } from '@/lib/plan/layout';
import { listNewSegments, listNewStyles, listSegments } from '@/lib/plan/segments';
import {
  formatCount,
  formatDollars,
  formatFeet,
  formatLength,
  formatList,
} from '@/lib/text/format';
import { parsePrice } from '@/lib/text/parsePrice';
import { formatInches, formatSpacing } from '@/lib/text/sizes';
import { sumNumbers } from '@/lib/utils/numbers';

import { defineValues } from './formValue';
import { listFencedYards } from './yards';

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

/** Lists each distinct result of `formatPost` over the posts that the job needs. */
function describePosts(job: Job, formatPost: (post: PostSpecification) => string): string {
  const settings = getTakeoffSettings(job);
  const texts = buildStyleModels(getPlan(job))
    .flatMap(({ postSets }) => postSets)
    .map((post) => formatPost(getPostSpecification(post, settings)));
  return formatList([...new Set(texts)]);
}

/** "Vinyl", or "White vinyl and black aluminum". Gates of their own style count too. */
function describeMaterials(job: Job): string {
  const names = new Set(buildStyleModels(getPlan(job)).map(({ style }) => describeStyle(style)));
  return formatList([...names].map((name, index) => (index === 0 ? name : name.toLowerCase())));
}

/** Empty unless the user has chosen the color of every style. */
function describeColors(job: Job): string {
  const styles = buildStyleModels(getPlan(job)).map(({ style }) => style);
  if (styles.some(({ colorId }) => colorId === null)) return '';
  const names = new Set(styles.map((style) => getStyleColor(style).name));
  return formatList([...names].map((name, index) => (index === 0 ? name : name.toLowerCase())));
}

function describeHeights(job: Job): string {
  const plan = getPlan(job);
  const heightsFt = listFenceHeights(plan);
  const highestFt = Math.max(...listNewSegments(plan).map(({ testedHeightFt }) => testedHeightFt));
  return describeHeight(heightsFt, highestFt);
}

function describeSpacing(job: Job): string {
  const spacingsFt = listNewStyles(getPlan(job)).map(({ postSpacingFt }) => postSpacingFt);
  return spacingsFt.length > 0 ? `Up to ${formatSpacing(Math.max(...spacingsFt))}` : '';
}

/** "Rear yard", or "Side and rear yards". */
function describeLocation(job: Job): string {
  const yards = listFencedYards(job);
  if (yards.length === 0) return '';
  const text = `${formatList(yards)} ${yards.length > 1 ? 'yards' : 'yard'}`;
  return text[0].toUpperCase() + text.slice(1);
}

function describeProject(job: Job): string {
  const noun = job.property.isReplacement ? 'replacement fence' : 'fence';
  const removedLengthsFt = listSegments(getPlan(job))
    .filter(({ constructionStatus }) => constructionStatus === 'to_remove')
    .map(({ lengthFt }) => lengthFt);
  const removal =
    removedLengthsFt.length > 0
      ? `; remove ${formatLength(sumNumbers(removedLengthsFt))} of old fence`
      : '';
  return `${describeFence(getPlan(job))} ${noun}, ${formatTotalLength(job)} long${removal}`;
}

function formatWorkValue(job: Job): string {
  const amount = parsePrice(job.documents.workValue);
  return amount === null ? job.documents.workValue : formatDollars(amount);
}

export const FENCE_VALUES = defineValues('fence', {
  work_description: ['Description of the work', describeProject],
  fence_material: ['Material', describeMaterials],
  fence_height: ['Height', describeHeights],
  fence_length: ['Total length', formatTotalLength],
  fence_dimensions: [
    'Height and length',
    (job) => `${describeHeights(job)} high, ${formatTotalLength(job)} long`,
  ],
  fence_color: ['Color', describeColors],
  fence_location: ['Location on the lot', describeLocation],
  gates: ['Gates', describeGates],
  gate_count: ['Number of gates', (job) => String(computeTotals(getPlan(job)).gateCount)],
  post_size: ['Post size', (job) => describePosts(job, (post) => post.sizeText)],
  post_depth: ['Post depth', (job) => describePosts(job, (post) => formatInches(post.depthIn))],
  post_spacing: ['Post spacing', describeSpacing],
  work_value: ['Value of the work', formatWorkValue],
  today: ['Today’s date', () => new Date().toLocaleDateString('en-US')],
});

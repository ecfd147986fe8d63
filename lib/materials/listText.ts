import { describeStyle } from '@/lib/model/catalog';
import { getPlan, type Job } from '@/lib/model/job';
import type { Plan } from '@/lib/model/plan';
import { computeLayout } from '@/lib/plan/layout';
import { VERDICT_LABELS } from '@/lib/rules/verdicts';
import { formatCount, formatLength, formatNumber } from '@/lib/text/format';
import { formatHeights, formatSpacing } from '@/lib/text/sizes';

import { compareMaterials } from './comparison';
import { listModelHeights } from './fenceModel';
import { listOrderGroups } from './order';
import { EMPTY_PRICES } from './pricing';
import { calculateTakeoff, type StyleTakeoff } from './takeoff';

type Paragraph = (string | null | false)[];

/** Null when every gate of `plan` is valid. */
export function describeOmittedGates(plan: Plan): string | null {
  const gateCount = computeLayout(plan).invalidGates.length;
  return gateCount > 0 ? `${formatCount(gateCount, 'gate isn’t', 'gates aren’t')} counted` : null;
}

function formatMessage(job: Job, title: string, paragraphs: Paragraph[]): string {
  return [
    [title, job.name.trim(), job.property.addressText, describeOmittedGates(getPlan(job))],
    ...paragraphs,
    ['Planned with Cornerpost. Approximate: measure on site before you order.'],
  ]
    .map((rows) => rows.filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n');
}

/** The list as plain text for a supplier. It holds no price. */
export function formatListText(job: Job): string {
  const { tearOutFt } = calculateTakeoff(job);
  return formatMessage(job, 'Fence materials', [
    ...listOrderGroups(job).flatMap(({ title, summaryText, colorText, lines, notes }) => [
      [
        title.toUpperCase(),
        summaryText,
        colorText && `Color: ${colorText}`,
        ...lines.map(({ name, quantity }) => `• ${name}: ${formatNumber(quantity, 0)}`),
      ],
      notes,
    ]),
    [tearOutFt > 0 && `Old fence to take out: ${formatLength(tearOutFt)}`],
  ]);
}

/** "208.0 ft of fence + 1 gate, 6 ft high". */
export function describeComparedFence({ summaryText, model }: StyleTakeoff): string {
  return `${summaryText}, ${formatHeights(listModelHeights(model))} high`;
}

/** Every material of a comparison as plain text. It holds no price. */
export function formatComparisonText(job: Job, styleTakeoff: StyleTakeoff): string {
  const comparisons = compareMaterials(job, EMPTY_PRICES, styleTakeoff.style.id);
  return formatMessage(job, 'Fence materials compared', [
    [describeComparedFence(styleTakeoff)],
    ...comparisons.map(({ style, postCount, infillText, bagCount, ruleChecks }) => [
      `${describeStyle(style).toUpperCase()}, ${formatSpacing(style.postSpacingFt)} sections`,
      `${formatCount(postCount, 'post')}, ${infillText}, ${formatCount(bagCount, 'bag')} of concrete`,
      ...ruleChecks.map(({ verdict, title }) => `${VERDICT_LABELS[verdict]}: ${title}`),
    ]),
  ]);
}

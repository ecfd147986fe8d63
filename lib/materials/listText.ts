import { getPlan, type Job } from '@/lib/model/job';
import type { Plan } from '@/lib/model/plan';
import { describeFence } from '@/lib/plan/fenceSummary';
import { computeLayout } from '@/lib/plan/layout';
import { formatCount, formatDollars, formatLength, formatNumber } from '@/lib/text/format';

import {
  describeEstimate,
  type Estimate,
  type LineCost,
  type Prices,
  priceTakeoff,
} from './pricing';
import { calculateTakeoff, describeOverride, type TakeoffLine } from './takeoff';

/** "$12.50 each = $362.50". */
export function describeLineCost({ unitPrice, amount }: LineCost): string {
  return `${formatDollars(unitPrice)} each = ${formatDollars(amount)}`;
}

/** "212.0 ft × $15". */
export function describeLabor({ lengthFt, pricePerFt }: NonNullable<Estimate['labor']>): string {
  return `${formatLength(lengthFt)} × ${formatDollars(pricePerFt)}`;
}

/** Null when every gate of `plan` is valid. */
export function describeOmittedGates(plan: Plan): string | null {
  const gateCount = computeLayout(plan).invalidGates.length;
  return gateCount > 0 ? `${formatCount(gateCount, 'gate isn’t', 'gates aren’t')} counted` : null;
}

function formatLine(line: TakeoffLine, cost: LineCost | undefined): string {
  const notes = [line.detail, describeOverride(line), cost && describeLineCost(cost)];
  return [`${line.name}: ${formatNumber(line.quantity, 0)}`, ...notes.filter(Boolean)].join(
    '\n    ',
  );
}

function formatTotals(estimate: Estimate): string[] {
  if (!estimate.hasPrices) return [];
  const { labor } = estimate;
  const { label, note } = describeEstimate(estimate);
  return [
    `Materials: ${formatDollars(estimate.materialsAmount)}`,
    ...(labor ? [`Labor: ${formatDollars(labor.amount)} (${describeLabor(labor)})`] : []),
    `${label}: ${formatDollars(estimate.totalAmount)}`,
    `${note}.`,
  ];
}

/** The list as plain text for a message or an e-mail. */
export function formatListText(job: Job, prices: Prices): string {
  const takeoff = calculateTakeoff(getPlan(job), job.fence.takeoffInputs);
  const estimate = priceTakeoff(takeoff, prices);
  const heading = [
    `Materials for ${describeFence(getPlan(job))} fence`,
    job.name.trim(),
    job.property.addressText,
    takeoff.summaryText,
    describeOmittedGates(getPlan(job)),
  ];
  const paragraphs = [
    heading.filter(Boolean),
    ...takeoff.groups.map(({ title, lines }) => [
      title.toUpperCase(),
      ...lines.map((line) => formatLine(line, estimate.costByLineId[line.id])),
    ]),
    formatTotals(estimate),
    ['Planned with Cornerpost. Approximate: measure on site before you order.'],
  ];
  return paragraphs
    .filter((rows) => rows.length > 0)
    .map((rows) => rows.join('\n'))
    .join('\n\n');
}

// The plan that a quote was made from, and that plan as each option would build it.
import { type Fence, fenceSchema } from '@/lib/model/fence';
import type { FenceStyle } from '@/lib/model/fenceStyle';
import { createJob, getPlan, type Job, replacePlan } from '@/lib/model/job';
import type { Plan } from '@/lib/model/plan';
import type { Property } from '@/lib/model/property';
import { type Quote, type QuoteOption, quoteSchema, type Substitution } from '@/lib/model/quote';
import type { Site } from '@/lib/model/site';
import { updateSegmentSettings } from '@/lib/plan/segmentSettings';
import { listNewSegments, listNewStyles } from '@/lib/plan/segments';
import { evaluateRules } from '@/lib/rules/evaluateRules';
import type { RuleCheck } from '@/lib/rules/types';
import { joinUnits } from '@/lib/text/joinUnits';
import { memoizeByReference, memoizeLatestCall } from '@/lib/utils/memoize';

type Snapshot = Quote['snapshot'];

export function createSnapshot({ fence, property }: Job): Snapshot {
  const { survey, ...site } = property.site;
  return { fence, site, addressText: property.addressText, origin: property.origin };
}

/** True when the job's address or county lot is not the quoted one, whose yard must not be shown. */
export function hasPropertyChanged({ property }: Job, { snapshot }: Quote): boolean {
  return (
    property.addressText !== snapshot.addressText ||
    property.origin?.lat !== snapshot.origin?.lat ||
    property.origin?.lon !== snapshot.origin?.lon
  );
}

/** The height of the tallest new segment of the style `styleId`. */
export function getStyleHeight(plan: Plan, styleId: string): number {
  const segments = listNewSegments(plan).filter(({ style }) => style.id === styleId);
  return Math.max(0, ...segments.map(({ heightFt }) => heightFt));
}

/** The style with the id `styleId`, or the first one if no new fence uses that style. */
export function getReplacedStyle(plan: Plan, styleId?: string): FenceStyle {
  const styles = listNewStyles(plan);
  return styles.find(({ id }) => id === styleId) ?? styles[0];
}

/** The style's tallest segments take the new height. Lower ones, as in a front yard, never rise. */
export function applySubstitution(plan: Plan, substitution: Substitution | null): Plan {
  if (!substitution) return plan;
  const { style, heightFt } = substitution;
  const { id } = getReplacedStyle(plan, style.id);
  const styles = plan.styles.map((other) => (other.id === id ? { ...style, id } : other));
  if (heightFt === null) return { ...plan, styles };
  const tallestFt = getStyleHeight(plan, id);
  const segmentIds = listNewSegments(plan)
    .filter((segment) => segment.style.id === id)
    .filter((segment) => segment.heightFt === tallestFt || segment.heightFt > heightFt)
    .map((segment) => segment.id);
  return { ...updateSegmentSettings(plan, segmentIds, { heightFt }), styles };
}

const getSnapshotJob = memoizeLatestCall(({ fence, site }: Snapshot, property: Property): Job => ({
  ...createJob(),
  fence,
  property: { ...property, site: { ...site, survey: null } },
}));

const getSubstitutedJob = memoizeLatestCall((substitution: Substitution, job: Job): Job =>
  replacePlan(job, applySubstitution(getPlan(job), substitution)),
);

/** The quoted fence on the quoted site, under the job's current rules. It has no people or documents. */
export function getOptionJob(job: Job, quote: Quote, substitution: Substitution | null): Job {
  const snapshotJob = getSnapshotJob(quote.snapshot, job.property);
  return substitution ? getSubstitutedJob(substitution, snapshotJob) : snapshotJob;
}

export function listFailedRules(job: Job, quote: Quote, option: QuoteOption): RuleCheck[] {
  const checks = evaluateRules(getOptionJob(job, quote, option.substitution));
  return checks.filter(({ verdict }) => verdict === 'fail');
}

/** "Setback: at least 3 ft". It names no segment, since a quote has no lettered plan. */
export function describeFailedRule({ title, limitText }: RuleCheck): string {
  return joinUnits(
    limitText ? `${title}: ${limitText[0].toLowerCase()}${limitText.slice(1)}` : title,
  );
}

/** Parsing gives the keys one order. `savedSettings` describes materials that are not in use. */
const serializeFence = memoizeByReference((fence: Fence): string => {
  const parsed = fenceSchema.parse(fence);
  for (const style of parsed.design.styles) style.savedSettings = {};
  return JSON.stringify(parsed);
});

const serializeSite = memoizeByReference((site: Site | Snapshot['site']): string =>
  JSON.stringify(quoteSchema.shape.snapshot.shape.site.parse(site)),
);

export function isSameFence(a: Job, b: Job): boolean {
  return a.fence === b.fence || serializeFence(a.fence) === serializeFence(b.fence);
}

/** False while the job's plan is the one that was quoted, or one of the quote's options. */
export function hasPlanChanged(job: Job, quote: Quote): boolean {
  const substitutions = [null, ...quote.options.map(({ substitution }) => substitution)];
  return (
    hasPropertyChanged(job, quote) ||
    serializeSite(job.property.site) !== serializeSite(quote.snapshot.site) ||
    !substitutions.some((substitution) => isSameFence(job, getOptionJob(job, quote, substitution)))
  );
}

/** The accepted option, if building it would change the job's plan. */
export function findUnappliedOption(job: Job): QuoteOption | undefined {
  const { quote } = job.documents;
  const option = quote?.options.find(({ id }) => id === quote.acceptedOptionId);
  if (!quote || !option || hasPlanChanged(job, quote)) return undefined;
  return isSameFence(job, getOptionJob(job, quote, option.substitution)) ? undefined : option;
}

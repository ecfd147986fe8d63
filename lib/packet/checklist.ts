import { type Prices, priceTakeoff } from '@/lib/materials/pricing';
import { calculateTakeoff } from '@/lib/materials/takeoff';
import { getPlan, type Job } from '@/lib/model/job';
import { isSectionEnabled, listIncludedSections } from '@/lib/model/sections';
import { listMissingPermitItems, type MissingPermitItem } from '@/lib/permit/missingItems';
import { computeLayout } from '@/lib/plan/layout';
import { evaluateRules } from '@/lib/rules/evaluateRules';
import { isSurveyRequested } from '@/lib/rules/summary';
import type { FileService } from '@/lib/services/types';
import { findHouse } from '@/lib/site/structures';
import { formatCount } from '@/lib/text/format';

import { listStaleFigures } from './letter/letterText';
import { findStoredFiles } from './storedFiles';

/** Something to do before filing, and the screen on which to do it. */
export type ChecklistItem = {
  message: string;
  screenName:
    | MissingPermitItem['screenName']
    | 'plot'
    | 'lookup'
    | 'rules'
    | 'materials'
    | 'permit-form'
    | 'letter'
    | 'photos'
    | 'attachments';
  params?: Record<string, string>;
};

function listPlanItems(job: Job): ChecklistItem[] {
  const plan = getPlan(job);
  const { addressText } = job.property;
  const { site } = plan;
  const items: ChecklistItem[] = [];
  const addSiteItem = (message: string): void => {
    items.push({ message, screenName: 'plot', params: { tool: 'site' } });
  };
  const invalidGateCount = computeLayout(plan).invalidGates.length;
  if (invalidGateCount > 0) {
    const message = formatCount(invalidGateCount, 'gate no longer fits', 'gates no longer fit');
    items.push({ message, screenName: 'plot' });
  }
  if (!addressText) items.push({ message: 'Add the address', screenName: 'lookup' });
  if (!site.lot) addSiteItem('Add your lot lines to the plan');
  if (site.lot?.lotLines.some(({ role }) => role === 'unknown'))
    addSiteItem('Say which lot lines face a street');
  if (!findHouse(site)) addSiteItem('Add your house to the plan');
  return items;
}

function listRuleItems(job: Job): ChecklistItem[] {
  return evaluateRules(job)
    .filter((check) => check.verdict === 'fail')
    .map(({ title }) => ({
      message: `The ${title.toLowerCase()} rule fails`,
      screenName: 'rules',
    }));
}

function listDocumentItems(job: Job): ChecklistItem[] {
  const sectionIds = listIncludedSections(job);
  const items: ChecklistItem[] = [];
  if (sectionIds.includes('neighborLetter') && listStaleFigures(job).length > 0) {
    items.push({ message: 'Your letter is out of date', screenName: 'letter' });
  }
  if (
    job.property.city &&
    isSurveyRequested(job.property.city) &&
    !sectionIds.includes('attachments')
  ) {
    items.push({ message: 'Attach a survey, which the city lists', screenName: 'attachments' });
  }
  return items;
}

/** A price belongs to one size, so a change of height can turn a full total into a partial one. */
function listPriceItems(job: Job, prices: Prices): ChecklistItem[] {
  if (!job.documents.includesPrices || !isSectionEnabled(job, 'materials')) return [];
  const { unpricedLineCount } = priceTakeoff(
    calculateTakeoff(getPlan(job), job.fence.takeoffInputs),
    prices,
  );
  const message = `${formatCount(unpricedLineCount, 'material has', 'materials have')} no price`;
  return unpricedLineCount > 0 ? [{ message, screenName: 'materials' }] : [];
}

/** What is missing before filing. None of it blocks a build. */
export function listChecklistItems(job: Job, files: FileService, prices: Prices): ChecklistItem[] {
  return [
    ...listRuleItems(job),
    ...listPlanItems(job),
    ...listMissingPermitItems(job),
    ...listDocumentItems(job),
    ...listPriceItems(job, prices),
    ...(['photos', 'attachments'] as const)
      .filter((id) => isSectionEnabled(job, id))
      .flatMap((id) => findStoredFiles(job, id, files).warnings),
  ];
}

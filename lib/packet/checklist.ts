import { listFormItems } from '@/lib/formFill/formChecklist';
import { type Prices, priceTakeoff } from '@/lib/materials/pricing';
import { calculateTakeoff } from '@/lib/materials/takeoff';
import type { SectionId } from '@/lib/model/documents';
import { getPlan, type Job } from '@/lib/model/job';
import {
  isSectionEnabled,
  listAvailableSections,
  listIncludedSections,
  SECTION_TITLES,
} from '@/lib/model/sections';
import { getSelectedCityForm } from '@/lib/permit/formSelection';
import { listMissingPermitItems, type MissingPermitItem } from '@/lib/permit/missingItems';
import { computeLayout } from '@/lib/plan/layout';
import { listSiteChecks } from '@/lib/plan/siteChecks/listSiteChecks';
import { describeSiteCheck } from '@/lib/plan/siteChecks/siteCheck';
import { evaluateRules } from '@/lib/rules/evaluateRules';
import type { FileService } from '@/lib/services/types';
import { getFrontFrame } from '@/lib/site/lotLines';
import { findHouse } from '@/lib/site/structures';
import { formatCount } from '@/lib/text/format';

import { isConsentFiled } from './letter/recipients';
import { findStoredFiles } from './storedFiles';
import { listOpenSubmittals } from './submittals';

/** Something to do before filing, and the screen on which to do it. */
export type ChecklistItem = {
  message: string;
  screenName:
    | MissingPermitItem['screenName']
    | 'plot'
    | 'lot'
    | 'lookup'
    | 'rules'
    | 'materials'
    | 'quote'
    | 'packet'
    | 'permit-form'
    | 'form'
    | 'letter'
    | 'photos'
    | 'attachments';
  params?: Record<string, string>;
  /** The item is resolved by turning this section on. */
  disabledSectionId?: SectionId;
  /** The app cannot see whether it is done, so the user can check it off. */
  isCheckable?: boolean;
};

function listPlanItems(job: Job): ChecklistItem[] {
  const plan = getPlan(job);
  const { site } = plan;
  const items: ChecklistItem[] = [];
  const addLotItem = (message: string, params: Record<string, string>): void => {
    items.push({ message, screenName: 'lot', params });
  };
  const invalidGateCount = computeLayout(plan).invalidGates.length;
  if (invalidGateCount > 0) {
    const message = formatCount(invalidGateCount, 'gate no longer fits', 'gates no longer fit');
    items.push({ message, screenName: 'plot' });
  }
  if (!job.property.addressText) items.push({ message: 'Add the address', screenName: 'lookup' });
  if (!site.lot) addLotItem('Add your lot lines to the plan', { action: 'enterLot' });
  const unknownIndex = site.lot?.lotLines.findIndex(({ role }) => role === 'unknown') ?? -1;
  if (unknownIndex >= 0)
    addLotItem('Say which lot lines face a street', { lotLineIndex: String(unknownIndex) });
  else if (site.lot && !getFrontFrame(site.lot)) addLotItem('Mark the front of your lot', {});
  if (!findHouse(site)) addLotItem('Add your house to the plan', { action: 'addHouse' });
  return items;
}

function listSiteItems(job: Job): ChecklistItem[] {
  return listSiteChecks(getPlan(job)).map((check) => ({
    message: describeSiteCheck(check),
    screenName: 'plot',
    params: { checkId: check.id },
    isCheckable: true,
  }));
}

function listRuleItems(job: Job): ChecklistItem[] {
  const titles = evaluateRules(job)
    .filter((check) => check.verdict === 'fail')
    .map(({ title }) => title.toLowerCase());
  return [...new Set(titles)].map((title) => ({
    message: `The ${title} rule fails`,
    screenName: 'rules',
  }));
}

function listSubmittalItems(job: Job): ChecklistItem[] {
  const { city } = job.property;
  if (!city) {
    const message = 'Ask your city for its fence rules and its form';
    return [{ message, screenName: 'attachments', isCheckable: true }];
  }
  return listOpenSubmittals(job).map(({ text, kind }) => ({
    message: `Needed: ${text}`,
    screenName: kind === 'form' && city.formTemplate ? 'permit-form' : 'attachments',
    isCheckable: true,
  }));
}

/** Whether leaving the section out loses something that the user added or the city expects. */
function isSectionNeeded(job: Job, id: SectionId): boolean {
  if (id === 'photos' || id === 'attachments') return job.documents[id].length > 0;
  if (id === 'permitForm') return getSelectedCityForm(job) !== null;
  if (id === 'neighborLetter') return isConsentFiled(job);
  return id === 'plotPlan' || id === 'markedSurvey';
}

function listDisabledSectionItems(job: Job): ChecklistItem[] {
  return listAvailableSections(job)
    .filter((id) => !isSectionEnabled(job, id) && isSectionNeeded(job, id))
    .map((id) => ({
      message: `Turn on ${SECTION_TITLES[id]}, which the packet leaves out`,
      screenName: 'packet',
      disabledSectionId: id,
      isCheckable: true,
    }));
}

export function listLetterItems(job: Job): ChecklistItem[] {
  return job.documents.editedLetter?.hasUncheckedFigures
    ? [{ message: 'Check the figures in your message to neighbors', screenName: 'letter' }]
    : [];
}

/** A price belongs to one size, so a change of height can leave the list without a total. */
function listPriceItems(job: Job, prices: Prices): ChecklistItem[] {
  if (!job.documents.includesPrices || !isSectionEnabled(job, 'materials')) return [];
  const { missingPriceCount } = priceTakeoff(calculateTakeoff(job), prices);
  const message = `${formatCount(missingPriceCount, 'price is', 'prices are')} missing`;
  return missingPriceCount > 0 ? [{ message, screenName: 'materials' }] : [];
}

/** What is open before filing. None of it blocks a build. */
export function listChecklistItems(job: Job, files: FileService, prices: Prices): ChecklistItem[] {
  const sectionIds = listIncludedSections(job);
  return [
    ...listRuleItems(job),
    ...listPlanItems(job),
    ...listSiteItems(job),
    ...listMissingPermitItems(job),
    ...listFormItems(job),
    ...listSubmittalItems(job),
    ...listDisabledSectionItems(job),
    ...(sectionIds.includes('neighborLetter') ? listLetterItems(job) : []),
    ...listPriceItems(job, prices),
    ...(['photos', 'attachments'] as const)
      .filter((id) => sectionIds.includes(id))
      .flatMap((id) => findStoredFiles(job, id, files).warnings),
  ].filter(({ message }) => !job.property.checkedItemMessages.includes(message));
}

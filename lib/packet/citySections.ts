import type { SectionId } from '@/lib/model/documents';
import type { Job } from '@/lib/model/job';
import { listAvailableSections, listIncludedSections } from '@/lib/model/sections';

import { isConsentFiled } from './letter/recipients';

// Apart from the renderers, so that the Packet screen opens without loading the PDF libraries.

/** The others advise the applicant or have prices. */
const CITY_SECTION_IDS: SectionId[] = [
  'permitForm',
  'plotPlan',
  'markedSurvey',
  'elevations',
  'photos',
  'attachments',
];

function isForCity(job: Job, id: SectionId): boolean {
  return id === 'neighborLetter' ? isConsentFiled(job) : CITY_SECTION_IDS.includes(id);
}

/** The sections that the city's copy can have, whether or not they are on. */
export function listAvailableCitySections(job: Job): SectionId[] {
  return listAvailableSections(job).filter((id) => isForCity(job, id));
}

export function listIncludedCitySections(job: Job): SectionId[] {
  return listIncludedSections(job).filter((id) => isForCity(job, id));
}

import { SECTION_IDS, type SectionId } from './documents';
import type { Job } from './job';

export const SECTION_TITLES: Record<SectionId, string> = {
  cover: 'Cover',
  permitForm: 'Permit form',
  plotPlan: 'Plot plan',
  markedSurvey: 'Marked survey',
  elevations: 'Elevation summary',
  ordinanceCheck: 'Ordinance check',
  materials: 'Materials list',
  neighborLetter: 'Neighbor letter',
  photos: 'Photos',
  attachments: 'Attachments',
};

/** The sections that apply to `job`, each of which has a toggle. */
export function listAvailableSections(job: Job): SectionId[] {
  const { city } = job.property;
  return SECTION_IDS.filter((id) => {
    if (id === 'permitForm') return Boolean(city?.formTemplate);
    if (id === 'markedSurvey') return job.property.site.survey !== null;
    return id !== 'ordinanceCheck' || city !== null;
  });
}

export function isSectionEnabled(job: Job, sectionId: SectionId): boolean {
  return !job.documents.excludedSectionIds.includes(sectionId);
}

/** The enabled sections that have at least one page. */
export function listIncludedSections(job: Job): SectionId[] {
  return listAvailableSections(job).filter((id) => {
    const isEmpty = (id === 'photos' || id === 'attachments') && job.documents[id].length === 0;
    return isSectionEnabled(job, id) && !isEmpty;
  });
}

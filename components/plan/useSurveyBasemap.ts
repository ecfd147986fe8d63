import { z } from 'zod';

import type { Job } from '@/lib/model/job';
import { getJobFilePath } from '@/lib/model/jobFiles';
import { useServices } from '@/lib/services/context';
import { type Preference, setPreference, usePreference } from '@/lib/storage/preferences';

export const SHOWS_SURVEY: Preference<boolean> = {
  name: 'showsSurvey',
  schema: z.boolean(),
  defaultValue: true,
};

export type SurveyBasemap = {
  /** Null while the job has no matched survey, or it is hidden. */
  surveyUri: string | null;
  /** Undefined when the job has no matched survey. */
  toggleSurvey?: () => void;
};

export function useSurveyBasemap({ id, property }: Job): SurveyBasemap {
  const { files } = useServices();
  const showsSurvey = usePreference(SHOWS_SURVEY);
  const { survey } = property.site;
  if (!survey || survey.checkErrorFt === null) return { surveyUri: null };
  return {
    surveyUri: showsSurvey ? files.getUri(getJobFilePath(id, survey.fileName)) : null,
    toggleSurvey: () => setPreference(SHOWS_SURVEY, !showsSurvey),
  };
}

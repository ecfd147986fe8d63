import type { ReactElement } from 'react';

import { SurveyScreen } from '@/components/lot/survey/SurveyScreen';
import { JobRoute } from '@/components/navigation/JobRoute';

export default function SurveyRoute(): ReactElement {
  return <JobRoute screen={SurveyScreen} />;
}

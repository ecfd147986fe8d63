import type { ReactElement } from 'react';

import { JobRoute } from '@/components/navigation/JobRoute';
import { ApplicantScreen } from '@/components/permit/applicant/ApplicantScreen';

export default function ApplicantRoute(): ReactElement {
  return <JobRoute screen={ApplicantScreen} />;
}

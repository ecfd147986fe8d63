import type { ReactElement } from 'react';

import { JobLookupScreen } from '@/components/lookup/JobLookupScreen';
import { JobRoute } from '@/components/navigation/JobRoute';

export default function LookupRoute(): ReactElement {
  return <JobRoute screen={JobLookupScreen} />;
}

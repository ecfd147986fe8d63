import type { ReactElement } from 'react';

import { TraceScreen } from '@/components/lot/survey/TraceScreen';
import { JobRoute } from '@/components/navigation/JobRoute';

export default function TraceRoute(): ReactElement {
  return <JobRoute screen={TraceScreen} />;
}

import type { ReactElement } from 'react';

import { SendJobScreen } from '@/components/archive/SendJobScreen';
import { JobRoute } from '@/components/navigation/JobRoute';

export default function SendJobRoute(): ReactElement {
  return <JobRoute screen={SendJobScreen} />;
}

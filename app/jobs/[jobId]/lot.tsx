import type { ReactElement } from 'react';

import { LotScreen } from '@/components/lot/LotScreen';
import { JobRoute } from '@/components/navigation/JobRoute';

export default function LotRoute(): ReactElement {
  return <JobRoute screen={LotScreen} />;
}

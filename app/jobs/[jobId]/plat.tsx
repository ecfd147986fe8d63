import type { ReactElement } from 'react';

import { PlatScreen } from '@/components/lot/plat/PlatScreen';
import { JobRoute } from '@/components/navigation/JobRoute';

export default function PlatRoute(): ReactElement {
  return <JobRoute screen={PlatScreen} />;
}

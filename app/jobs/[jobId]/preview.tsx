import type { ReactElement } from 'react';

import { JobRoute } from '@/components/navigation/JobRoute';
import { PreviewScreen } from '@/components/packet/PreviewScreen';

export default function PreviewRoute(): ReactElement {
  return <JobRoute screen={PreviewScreen} requiresFence />;
}

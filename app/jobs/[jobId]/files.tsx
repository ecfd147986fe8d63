import type { ReactElement } from 'react';

import { JobRoute } from '@/components/navigation/JobRoute';
import { SeparateFilesScreen } from '@/components/packet/SeparateFilesScreen';

export default function SeparateFilesRoute(): ReactElement {
  return <JobRoute screen={SeparateFilesScreen} requiresFence />;
}

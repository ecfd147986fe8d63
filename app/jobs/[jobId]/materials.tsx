import type { ReactElement } from 'react';

import { MaterialsScreen } from '@/components/materials/MaterialsScreen';
import { JobRoute } from '@/components/navigation/JobRoute';

export default function MaterialsRoute(): ReactElement {
  return <JobRoute screen={MaterialsScreen} requiresFence />;
}

import type { ReactElement } from 'react';

import { JobRoute } from '@/components/navigation/JobRoute';
import { PlotScreen } from '@/components/plot/PlotScreen';

export default function PlotRoute(): ReactElement {
  return <JobRoute screen={PlotScreen} />;
}

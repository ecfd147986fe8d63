import type { ReactElement } from 'react';

import { JobRoute } from '@/components/navigation/JobRoute';
import { CityFormScreen } from '@/components/permit/editor/CityFormScreen';

export default function CityFormRoute(): ReactElement {
  return <JobRoute screen={CityFormScreen} requiresFence />;
}

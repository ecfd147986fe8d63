import type { ReactElement } from 'react';

import { JobRoute } from '@/components/navigation/JobRoute';
import { FormScreen } from '@/components/permit/editor/FormScreen';

export default function FormRoute(): ReactElement {
  return <JobRoute screen={FormScreen} requiresFence />;
}

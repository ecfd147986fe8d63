import type { ReactElement } from 'react';

import { JobRoute } from '@/components/navigation/JobRoute';
import { PermitFormScreen } from '@/components/permit/source/PermitFormScreen';

export default function PermitFormRoute(): ReactElement {
  return <JobRoute screen={PermitFormScreen} requiresFence />;
}

import type { ReactElement } from 'react';

import { JobRoute } from '@/components/navigation/JobRoute';
import { BlankCheckScreen } from '@/components/permit/source/BlankCheckScreen';

export default function BlankCheckRoute(): ReactElement {
  return <JobRoute screen={BlankCheckScreen} requiresFence />;
}

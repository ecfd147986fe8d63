import type { ReactElement } from 'react';

import { JobRoute } from '@/components/navigation/JobRoute';
import { RulesScreen } from '@/components/rules/RulesScreen';

export default function RulesRoute(): ReactElement {
  return <JobRoute screen={RulesScreen} requiresFence />;
}

import type { ReactElement } from 'react';

import { JobRoute } from '@/components/navigation/JobRoute';
import { LetterScreen } from '@/components/packet/LetterScreen';

export default function LetterRoute(): ReactElement {
  return <JobRoute screen={LetterScreen} requiresFence />;
}

import type { ReactElement } from 'react';

import { JobRoute } from '@/components/navigation/JobRoute';
import { QuoteScreen } from '@/components/quote/QuoteScreen';

export default function QuoteRoute(): ReactElement {
  return <JobRoute screen={QuoteScreen} requiresFence />;
}

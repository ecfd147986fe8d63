import type { ReactElement } from 'react';

import { JobRoute } from '@/components/navigation/JobRoute';
import { AttachmentsScreen } from '@/components/packet/AttachmentsScreen';

export default function AttachmentsRoute(): ReactElement {
  return <JobRoute screen={AttachmentsScreen} requiresFence />;
}

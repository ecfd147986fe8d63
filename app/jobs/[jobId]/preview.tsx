import type { ReactElement } from 'react';

import { FormJobRoute } from '@/components/navigation/FormJobRoute';
import { PreviewScreen } from '@/components/packet/PreviewScreen';

export default function PreviewRoute(): ReactElement {
  return <FormJobRoute screen={PreviewScreen} requiresFence />;
}

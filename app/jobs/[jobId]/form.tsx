import type { ReactElement } from 'react';

import { FormJobRoute } from '@/components/navigation/FormJobRoute';
import { FormScreen } from '@/components/permit/editor/FormScreen';

export default function FormRoute(): ReactElement {
  return <FormJobRoute screen={FormScreen} requiresFence />;
}

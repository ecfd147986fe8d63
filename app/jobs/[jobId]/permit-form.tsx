import type { ReactElement } from 'react';

import { FormJobRoute } from '@/components/navigation/FormJobRoute';
import { PermitFormScreen } from '@/components/permit/source/PermitFormScreen';

export default function PermitFormRoute(): ReactElement {
  return <FormJobRoute screen={PermitFormScreen} requiresFence />;
}

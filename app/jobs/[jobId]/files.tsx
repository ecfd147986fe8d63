import type { ReactElement } from 'react';

import { FormJobRoute } from '@/components/navigation/FormJobRoute';
import { SeparateFilesScreen } from '@/components/packet/SeparateFilesScreen';

export default function SeparateFilesRoute(): ReactElement {
  return <FormJobRoute screen={SeparateFilesScreen} requiresFence />;
}

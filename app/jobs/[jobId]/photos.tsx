import type { ReactElement } from 'react';

import { JobRoute } from '@/components/navigation/JobRoute';
import { PhotosScreen } from '@/components/packet/PhotosScreen';

export default function PhotosRoute(): ReactElement {
  return <JobRoute screen={PhotosScreen} requiresFence />;
}

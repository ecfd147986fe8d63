import type { ReactElement } from 'react';

import { JobRoute } from '@/components/navigation/JobRoute';
import { PacketScreen } from '@/components/packet/PacketScreen';

export default function PacketRoute(): ReactElement {
  return <JobRoute screen={PacketScreen} requiresFence />;
}

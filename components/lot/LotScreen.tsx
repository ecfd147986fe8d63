import type { ReactElement } from 'react';

import { PlanView } from '@/components/plan/PlanView';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import type { Job } from '@/lib/model/job';

export function LotScreen({ job }: { job: Job }): ReactElement {
  return (
    <Screen header={<ScreenHeader title="Lot" />}>
      <PlanView job={job} />
    </Screen>
  );
}

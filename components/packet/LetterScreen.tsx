import type { ReactElement } from 'react';

import { navigateBack } from '@/components/navigation/routes';
import { PlanView } from '@/components/plot/PlanView';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import type { Job } from '@/lib/jobs/schema';

import { LetterEditor } from './LetterEditor';
import { RecipientList } from './RecipientList';
import { StaleFiguresNotice } from './StaleFiguresNotice';

export function LetterScreen({ job }: { job: Job }): ReactElement {
  return (
    <Screen
      header={<ScreenHeader title="Neighbor letter" />}
      aside={<PlanView job={job} />}
      footer={
        <Button label="Done" accessibilityLabel="Done with the letter" onPress={navigateBack} />
      }
    >
      <StaleFiguresNotice job={job} />
      <RecipientList job={job} />
      <LetterEditor job={job} />
    </Screen>
  );
}

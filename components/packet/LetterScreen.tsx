import { type ReactElement, useState } from 'react';

import { PlanView } from '@/components/plan/PlanView';
import { Button } from '@/components/ui/Button';
import { navigateBack } from '@/components/ui/navigateBack';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Text } from '@/components/ui/Text';
import type { Job } from '@/lib/model/job';
import { MAX_MESSAGE_LENGTH } from '@/lib/packet/letter/message';
import { formatCount, formatNumber } from '@/lib/text/format';

import { LetterEditor } from './LetterEditor';
import { RecipientList } from './RecipientList';
import { UncheckedFiguresNotice } from './UncheckedFiguresNotice';

export function LetterScreen({ job }: { job: Job }): ReactElement {
  const [overlongText, setOverlongText] = useState<string>();
  // The field's own error is below pages of text, so the footer repeats the cause.
  const footer = (
    <>
      {overlongText !== undefined && (
        <Text variant="captionStrong" color="fail" isCentered>
          Not saved: {formatNumber(overlongText.length, 0)} of{' '}
          {formatCount(MAX_MESSAGE_LENGTH, 'character')}
        </Text>
      )}
      <Button label="Done" accessibilityLabel="Done with the letter" onPress={navigateBack} />
    </>
  );
  return (
    <Screen
      header={<ScreenHeader title="Neighbor letter" />}
      aside={<PlanView job={job} />}
      footer={footer}
    >
      <UncheckedFiguresNotice job={job} />
      <RecipientList job={job} />
      <LetterEditor job={job} overlongText={overlongText} setOverlongText={setOverlongText} />
    </Screen>
  );
}

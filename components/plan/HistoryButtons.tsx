import Redo from 'lucide-react-native/icons/redo-2';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { redoPlanEdit, undoPlanEdit, usePlanHistory } from '@/lib/jobs/history';

/** Undo and Redo for the plan. `onStep` precedes either, to drop a selection that it may remove. */
export function HistoryButtons({
  jobId,
  onStep,
}: {
  jobId: string;
  onStep: () => void;
}): ReactElement {
  const { canUndo, canRedo } = usePlanHistory(jobId);
  const stepHistory = (step: (jobId: string) => void): void => {
    onStep();
    step(jobId);
  };
  return (
    <>
      <IconButton
        icon={Undo}
        accessibilityLabel="Undo"
        isRepeatable
        isDisabled={!canUndo}
        onPress={() => stepHistory(undoPlanEdit)}
      />
      <IconButton
        icon={Redo}
        accessibilityLabel="Redo"
        isRepeatable
        isDisabled={!canRedo}
        onPress={() => stepHistory(redoPlanEdit)}
      />
    </>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { createSizeSchema } from '@/components/lot/sheets/fields';
import { fitToPlan, openSheet } from '@/components/plan/editor';
import { LengthField } from '@/components/ui/LengthField';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { getPlan } from '@/lib/model/job';
import type { Run } from '@/lib/model/plan';
import { getDisplacement } from '@/lib/plan/directions';
import { moveRun } from '@/lib/plan/runEdits';
import { SIDE_LENGTH_RANGE } from '@/lib/site/outline';
import { describeSideDistances } from '@/lib/site/structureDistances';
import { joinUnits } from '@/lib/text/joinUnits';

import { applyEdit } from '../editor/commands';
import type { EditorProps } from '../editor/store';
import { DirectionChoice } from './DirectionChoice';

const formSchema = z.object({
  distanceFt: createSizeSchema('a distance', { ...SIDE_LENGTH_RANGE, minFt: 0 }),
});

/** The typed alternative to dragging `run`. */
export function MoveRunSheet({ editor, run }: EditorProps & { run: Run }): ReactElement {
  const plan = getPlan(editor.job);
  const { lot } = plan.site;
  const [firstPost] = run.posts;
  const [bearingDeg, setBearingDeg] = useState(0);
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { distanceFt: '' },
  });
  const returnToList = (): void => openSheet(editor, { kind: 'segments', segmentId: firstPost.id });
  const submitForm = handleSubmit(({ distanceFt }) => {
    const result = moveRun(plan, run.id, getDisplacement(distanceFt, bearingDeg));
    if (!applyEdit(editor, result, (message) => setError('distanceFt', { message }))) return;
    fitToPlan(editor, result);
    returnToList();
  });
  return (
    <Sheet title="Move the run" onClose={returnToList} onSave={submitForm} saveLabel="Move">
      {lot && (
        <Text color="textMuted">
          {joinUnits(`First post to the lot lines:\n${describeSideDistances(lot, [firstPost])}`)}
        </Text>
      )}
      <LengthField control={control} name="distanceFt" label="Distance" returnKeyType="done" />
      <DirectionChoice value={bearingDeg} onChange={setBearingDeg} />
    </Sheet>
  );
}

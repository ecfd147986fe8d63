import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { usePlacementFields } from '@/components/lot/sheets/usePlacementFields';
import { fitToPlan, openSheet } from '@/components/plan/editor';
import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { LengthField, lengthSchema } from '@/components/ui/LengthField';
import { Sheet } from '@/components/ui/Sheet';
import { addPoints } from '@/lib/geometry/point';
import { getPlan } from '@/lib/model/job';
import { addSegment, getNewRunStart } from '@/lib/plan/directions';

import { applyEdit, selectTool } from '../editor/commands';
import { getActivePost } from '../editor/selection';
import type { EditorProps } from '../editor/store';
import { DirectionChoice } from './DirectionChoice';

const formSchema = z.object({ lengthFt: lengthSchema });

const START_OPTIONS = [
  { label: 'The last post', value: true },
  { label: 'A new run', value: false },
];

export function AddSegmentSheet({ editor }: EditorProps): ReactElement {
  const plan = getPlan(editor.job);
  const lastPost = getActivePost(plan, 'post', null);
  const isRunTool = editor.store.getState().tool === 'run';
  const [isContinuing, setIsContinuing] = useState(!isRunTool);
  const fromPostId = isContinuing && lastPost ? lastPost.id : null;
  const defaultStart = getNewRunStart(plan);
  const placement = usePlacementFields(
    plan.site.lot,
    [defaultStart],
    'First post to the lot lines',
  );
  const [bearingDeg, setBearingDeg] = useState(0);
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { lengthFt: '' },
  });
  const returnToList = (): void => openSheet(editor, { kind: 'segments', segmentId: lastPost?.id });
  const submitForm = handleSubmit(({ lengthFt }) => {
    const offset = fromPostId ? { x: 0, y: 0 } : placement.resolveOffset([defaultStart]);
    if (!offset) return;
    const newRunStart = addPoints(defaultStart, offset);
    const result = addSegment(plan, fromPostId, { lengthFt, bearingDeg }, newRunStart);
    if (!applyEdit(editor, result, (message) => setError('lengthFt', { message }))) return;
    if (isRunTool) selectTool(editor, 'post');
    fitToPlan(editor, result);
    returnToList();
  });
  return (
    <Sheet title="New segment" onClose={returnToList} onSave={submitForm} saveLabel="Add segment">
      <LengthField control={control} name="lengthFt" label="Length" returnKeyType="done" />
      <DirectionChoice value={bearingDeg} onChange={setBearingDeg} />
      {lastPost && (
        <ChoiceGroup
          label="Start from"
          options={START_OPTIONS}
          value={isContinuing}
          onChange={setIsContinuing}
        />
      )}
      {fromPostId === null && placement.fields}
    </Sheet>
  );
}

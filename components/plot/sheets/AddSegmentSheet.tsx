import { fitToPlan, openSheet } from '@/components/plan/editor';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { LengthField, lengthSchema } from '@/components/ui/LengthField';
import { Sheet } from '@/components/ui/Sheet';
import { getPlan } from '@/lib/model/job';
import { addSegment } from '@/lib/plan/directions';

import { applyEdit } from '../editor/commands';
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
  const [isContinuing, setIsContinuing] = useState(true);
  const [bearingDeg, setBearingDeg] = useState(0);
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { lengthFt: '' },
  });
  const returnToList = (): void => openSheet(editor, { kind: 'segments', segmentId: lastPost?.id });
  const submitForm = handleSubmit(({ lengthFt }) => {
    const fromPostId = isContinuing && lastPost ? lastPost.id : null;
    const result = addSegment(plan, fromPostId, { lengthFt, bearingDeg });
    if (!applyEdit(editor, result, (message) => setError('lengthFt', { message }))) return;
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
    </Sheet>
  );
}

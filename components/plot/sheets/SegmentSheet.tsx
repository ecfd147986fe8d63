import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '@/components/ui/Button';
import { formatLengthInput, LengthField, lengthSchema } from '@/components/ui/LengthField';
import { Sheet } from '@/components/ui/Sheet';
import { Column } from '@/components/ui/Stack';
import { getPlan } from '@/lib/model/job';
import { getSegmentBearing, setSegmentBearing } from '@/lib/plan/directions';
import { isRefusal } from '@/lib/plan/editResult';
import { deleteSegment, setSegmentHeight, setSegmentLength } from '@/lib/plan/segmentEdits';
import type { PlanSegment } from '@/lib/plan/segments';

import { applyDeletion, applyEdit } from '../editor/commands';
import type { EditorProps } from '../editor/store';
import { dismissDrawingHint } from '../preferences';
import { DirectionChoice } from './DirectionChoice';
import { HEIGHT_PRESETS_FT } from './FenceSettings';

const formSchema = z.object({ lengthFt: lengthSchema, heightFt: lengthSchema });

type Props = EditorProps & { segment: PlanSegment; isFromList?: boolean };

export function getSegmentTitle(segment: PlanSegment): string {
  return segment.isNew ? `Segment ${segment.label}` : 'Existing fence';
}

export function SegmentSheet({ editor, segment, isFromList }: Props): ReactElement {
  const plan = getPlan(editor.job);
  const [bearingDeg, setBearingDeg] = useState<number | null>(null);
  const defaultValues = {
    lengthFt: formatLengthInput(segment.lengthFt),
    heightFt: formatLengthInput(segment.heightFt),
  };
  const { control, handleSubmit, setError, getValues } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues,
  });
  const handleClose = (): void =>
    editor.store.setState({
      selection: null,
      sheet: isFromList ? { kind: 'segments', segmentId: segment.id } : null,
    });

  const submitForm = handleSubmit(({ lengthFt, heightFt }) => {
    // The default text is rounded, so saving an unedited field would change the plan.
    const isEdited = (name: keyof typeof defaultValues): boolean =>
      getValues(name) !== defaultValues[name];
    let result = bearingDeg === null ? plan : setSegmentBearing(plan, segment.id, bearingDeg);
    if (!isRefusal(result) && isEdited('lengthFt')) {
      result = setSegmentLength(result, segment.id, lengthFt);
    }
    if (isRefusal(result)) return setError('lengthFt', { message: result.message });
    if (isEdited('heightFt')) result = setSegmentHeight(result, segment.id, heightFt);
    if (!applyEdit(editor, result, (message) => setError('heightFt', { message }))) return;
    dismissDrawingHint();
    handleClose();
  });

  return (
    <Sheet title={getSegmentTitle(segment)} onClose={handleClose}>
      <LengthField
        control={control}
        name="lengthFt"
        label="Length"
        hint="Type what your tape says: 58, 58.5 or 58’ 6”."
        autoFocus={!isFromList}
        onSubmitEditing={() => submitForm()}
      />
      {isFromList && (
        <DirectionChoice
          value={bearingDeg ?? getSegmentBearing(segment)}
          onChange={setBearingDeg}
        />
      )}
      <LengthField
        control={control}
        name="heightFt"
        label="Height of this segment"
        presetsFt={HEIGHT_PRESETS_FT}
        onSubmitEditing={() => submitForm()}
      />
      <Column gap="sm">
        <Button label="Save" onPress={submitForm} />
        {isFromList && (
          <Button
            label="Delete segment"
            variant="destructive"
            onPress={() =>
              applyDeletion(editor, deleteSegment(plan, segment.id), 'Segment deleted')
            }
          />
        )}
      </Column>
    </Sheet>
  );
}

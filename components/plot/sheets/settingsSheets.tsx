import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { formatLengthInput, LengthField, lengthSchema } from '@/components/ui/LengthField';
import { LengthsSheet } from '@/components/ui/LengthsSheet';
import { Sheet } from '@/components/ui/Sheet';
import { updateJob } from '@/lib/jobs/store';
import { getPlan, MAX_JOB_NAME_LENGTH } from '@/lib/model/job';
import { validateLotLineOffset } from '@/lib/plan/limits';
import { setPlanHeight } from '@/lib/plan/segmentEdits';
import { getClearOffset } from '@/lib/rules/limits';

import { applyEdit, closeSheet } from '../editor/commands';
import type { EditorProps } from '../editor/store';
import { DefaultStyleChoices, describeHeightOverrides, HEIGHT_PRESETS_FT } from './FenceSettings';

const OFFSET_PRESETS_FT = [0, 0.5, 1, 2, 3, 5, 10];
const settingsSchema = z.object({ heightFt: lengthSchema, name: z.string().trim() });

/** The fence's height, material and post spacing, and the job's name. */
export function SettingsSheet({ editor }: EditorProps): ReactElement {
  const { job } = editor;
  const [draft, setDraft] = useState(getPlan(job));
  const initialHeightText = formatLengthInput(draft.heightFt);
  const { control, handleSubmit, setError, getValues } = useForm({
    resolver: zodResolver(settingsSchema),
    defaultValues: { heightFt: initialHeightText, name: job.name },
  });
  const submitForm = handleSubmit(({ heightFt, name }) => {
    // The initial text is rounded, so saving it unedited would change the height.
    const isHeightEdited = getValues('heightFt') !== initialHeightText;
    const result = isHeightEdited ? setPlanHeight(draft, heightFt) : draft;
    if (!applyEdit(editor, result, (message) => setError('heightFt', { message }))) return;
    if (name !== job.name) updateJob(job.id, () => ({ name }));
    closeSheet(editor);
  });
  return (
    <Sheet title="Your fence" onClose={() => closeSheet(editor)} onSave={submitForm}>
      <LengthField
        control={control}
        name="heightFt"
        label="Height"
        hint={describeHeightOverrides(draft)}
        presetsFt={HEIGHT_PRESETS_FT}
      />
      <DefaultStyleChoices plan={draft} onChange={setDraft} />
      <FormField
        control={control}
        name="name"
        label="Job name"
        placeholder="Optional, such as Back yard"
        maxLength={MAX_JOB_NAME_LENGTH}
        returnKeyType="done"
      />
    </Sheet>
  );
}

export function OffsetSheet({ editor }: EditorProps): ReactElement {
  const { job, store } = editor;
  const valueFt = store.getState().lotLineOffsetFt ?? getClearOffset(job, 'side_rear');
  const saveOffset = (lotLineOffsetFt: number | null): void =>
    store.setState({ lotLineOffsetFt, sheet: null });
  return (
    <LengthsSheet
      title="Distance inside the lot line"
      fields={[
        {
          label: 'Distance',
          valueFt,
          presetsFt: OFFSET_PRESETS_FT,
          validate: validateLotLineOffset,
        },
      ]}
      onSubmit={([offsetFt]) => saveOffset(offsetFt)}
      onClose={() => closeSheet(editor)}
    >
      <Button label="Use the suggested distance" variant="plain" onPress={() => saveOffset(null)} />
    </LengthsSheet>
  );
}

import { closeSheet } from '@/components/plan/editor';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { FormField } from '@/components/ui/FormField';
import { formatLengthInput, LengthField, lengthSchema } from '@/components/ui/LengthField';
import { Sheet } from '@/components/ui/Sheet';
import { renameJob } from '@/lib/jobs/lifecycle';
import type { FenceStyle } from '@/lib/model/fenceStyle';
import { getPlan, MAX_JOB_NAME_LENGTH } from '@/lib/model/job';
import { getDefaultStyle } from '@/lib/model/plan';
import { isRefusal } from '@/lib/plan/editResult';
import { validateLotLineOffset } from '@/lib/plan/limits';
import { setPlanHeight } from '@/lib/plan/segmentEdits';
import { saveStyle } from '@/lib/plan/styleEdits';
import { getClearOffset } from '@/lib/rules/limits';

import { applyEdit } from '../editor/commands';
import type { EditorProps } from '../editor/store';
import { addValidation, StyleFormSheet } from '../styles/StyleFormSheet';
import { describeHeightOverrides } from './FenceSettings';

const OFFSET_PRESETS_FT = [0, 0.5, 1, 2, 3, 5, 10];

/** The fence's height and default style, and the job's name. */
export function SettingsSheet({ editor }: EditorProps): ReactElement {
  const { job } = editor;
  const plan = getPlan(job);
  const { control, getValues } = useForm({ defaultValues: { name: job.name } });
  const handleSave = (
    style: FenceStyle,
    heightFt: number,
    showError: (message: string) => void,
  ): void => {
    const styledPlan = saveStyle(plan, style);
    const result = isRefusal(styledPlan) ? styledPlan : setPlanHeight(styledPlan, heightFt);
    if (!applyEdit(editor, result, showError)) return;
    renameJob(job.id, getValues('name'));
    closeSheet(editor);
  };
  return (
    <StyleFormSheet
      title="Your fence"
      style={getDefaultStyle(plan)}
      heightFt={plan.heightFt}
      heightHint={describeHeightOverrides(plan)}
      onSave={handleSave}
      onClose={() => closeSheet(editor)}
    >
      <FormField
        control={control}
        name="name"
        label="Job name"
        placeholder="Optional"
        maxLength={MAX_JOB_NAME_LENGTH}
        returnKeyType="done"
      />
    </StyleFormSheet>
  );
}

const offsetFormSchema = z.object({
  offsetFt: z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(addValidation(lengthSchema, validateLotLineOffset).nullable()),
});

/** An empty field restores the default, which is each lot line's own setback. */
export function OffsetSheet({ editor }: EditorProps): ReactElement {
  const { job, store } = editor;
  const suggestedFt = getClearOffset(job, 'side_rear');
  const initialFt = store.getState().lotLineOffsetFt ?? suggestedFt;
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(offsetFormSchema),
    defaultValues: { offsetFt: formatLengthInput(initialFt) },
  });
  const submitForm = handleSubmit(({ offsetFt }) =>
    store.setState({ lotLineOffsetFt: offsetFt, sheet: null }),
  );
  return (
    <Sheet title="Inside the lot line" onClose={() => closeSheet(editor)} onSave={submitForm}>
      <LengthField
        control={control}
        name="offsetFt"
        label="Distance"
        placeholder={formatLengthInput(suggestedFt)}
        hint="Clear it to use the suggested distance."
        presetsFt={OFFSET_PRESETS_FT}
        onSubmitEditing={() => submitForm()}
      />
    </Sheet>
  );
}

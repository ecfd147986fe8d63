import { type ReactElement, useState } from 'react';

import { MaterialPicker } from '@/components/materials/MaterialPicker';
import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { Field } from '@/components/ui/Field';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { updateJob } from '@/lib/jobs/store';
import { getMaterial } from '@/lib/model/catalog';
import { getPlan } from '@/lib/model/job';
import { getDefaultStyle } from '@/lib/model/plan';
import { setPlanHeight } from '@/lib/plan/segmentEdits';
import { listNewSegments } from '@/lib/plan/segments';
import { selectMaterial, setPostSpacing } from '@/lib/plan/styleEdits';
import { formatCount, formatFeet } from '@/lib/text/format';

import { applyEdit, openSheet } from '../editor/commands';
import type { EditorProps } from '../editor/store';
import { HEIGHT_PRESETS_FT, listFeetOptions } from './LengthField';

function HeightChoice({ editor }: EditorProps): ReactElement {
  const plan = getPlan(editor.job);
  const isPreset = HEIGHT_PRESETS_FT.includes(plan.heightFt);
  const overrideCount = listNewSegments(plan).filter(
    (segment) => segment.heightFt !== plan.heightFt,
  ).length;
  return (
    <Column gap="xs">
      <ChoiceGroup<number | 'other'>
        label="Height"
        options={[
          ...listFeetOptions(HEIGHT_PRESETS_FT),
          { label: isPreset ? 'Other' : formatFeet(plan.heightFt), value: 'other' },
        ]}
        value={isPreset ? plan.heightFt : 'other'}
        onChange={(value) =>
          value === 'other'
            ? openSheet(editor, { kind: 'height' })
            : applyEdit(editor, setPlanHeight(plan, value))
        }
      />
      {overrideCount > 0 && (
        <Text variant="caption" color="textMuted">
          {formatCount(overrideCount, 'segment keeps its', 'segments keep their')} own height.
        </Text>
      )}
    </Column>
  );
}

/** The fence's height, material and post spacing, and the job's name. Changes save at once. */
export function FenceSettings({ editor }: EditorProps): ReactElement {
  const { job } = editor;
  const plan = getPlan(job);
  // A sheet renders through a portal, one commit late, so a controlled input would drop keys.
  const [initialName] = useState(job.name);
  const material = getMaterial(getDefaultStyle(plan).materialId);
  return (
    <>
      <HeightChoice editor={editor} />
      <Column gap="xs">
        <Text variant="captionStrong" color="textMuted">
          Material
        </Text>
        <MaterialPicker
          value={getDefaultStyle(plan).materialId}
          onChange={(materialId) => applyEdit(editor, selectMaterial(plan, materialId))}
        />
      </Column>
      <ChoiceGroup
        label={material.isPanel ? 'Post spacing (panel width)' : 'Post spacing'}
        options={material.spacingOptionsFt.map((value) => ({
          label: `Every ${formatFeet(value)}`,
          value,
        }))}
        value={getDefaultStyle(plan).postSpacingFt}
        onChange={(postSpacingFt) => applyEdit(editor, setPostSpacing(plan, postSpacingFt))}
      />
      <Field
        label="Job name"
        placeholder="Optional, such as Back yard"
        defaultValue={initialName}
        returnKeyType="done"
        onChangeText={(name) => updateJob(job.id, () => ({ name }))}
      />
    </>
  );
}

import type { ReactElement } from 'react';

import { MaterialPicker } from '@/components/materials/MaterialPicker';
import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { getMaterial } from '@/lib/model/catalog';
import { getPlan } from '@/lib/model/job';
import { getDefaultStyle, type Plan } from '@/lib/model/plan';
import { setPlanHeight } from '@/lib/plan/segmentEdits';
import { listNewSegments } from '@/lib/plan/segments';
import { selectMaterial, setPostSpacing } from '@/lib/plan/styleEdits';
import { formatCount, formatFeet } from '@/lib/text/format';

import { applyEdit, openSheet } from '../editor/commands';
import type { EditorProps } from '../editor/store';

export const HEIGHT_PRESETS_FT = [3, 4, 5, 6, 8];

export function describeHeightOverrides(plan: Plan): string | undefined {
  const count = listNewSegments(plan).filter(({ heightFt }) => heightFt !== plan.heightFt).length;
  if (count === 0) return undefined;
  return `${formatCount(count, 'segment keeps its', 'segments keep their')} own height.`;
}

type StyleProps = { plan: Plan; onChange: (plan: Plan) => void };

/** The material and the post spacing of the plan's default style. */
export function DefaultStyleChoices({ plan, onChange }: StyleProps): ReactElement {
  const { materialId, postSpacingFt } = getDefaultStyle(plan);
  const material = getMaterial(materialId);
  return (
    <>
      <Column gap="xs">
        <Text variant="captionStrong" color="textMuted">
          Material
        </Text>
        <MaterialPicker
          value={materialId}
          onChange={(value) => onChange(selectMaterial(plan, value))}
        />
      </Column>
      <ChoiceGroup
        label={material.isPanel ? 'Post spacing (panel width)' : 'Post spacing'}
        options={material.spacingOptionsFt.map((value) => ({
          label: `Every ${formatFeet(value)}`,
          value,
        }))}
        value={postSpacingFt}
        onChange={(value) => onChange(setPostSpacing(plan, value))}
      />
    </>
  );
}

/** The side dock's choices, which save at once. Typing happens in a sheet, which outlives the dock. */
export function FenceSettings({ editor }: EditorProps): ReactElement {
  const plan = getPlan(editor.job);
  const isPreset = HEIGHT_PRESETS_FT.includes(plan.heightFt);
  const overrideNote = describeHeightOverrides(plan);
  return (
    <>
      <Column gap="xs">
        <ChoiceGroup<number | 'other'>
          label="Height"
          options={[
            ...HEIGHT_PRESETS_FT.map((value) => ({ label: formatFeet(value), value })),
            { label: isPreset ? 'Other' : formatFeet(plan.heightFt), value: 'other' },
          ]}
          value={isPreset ? plan.heightFt : 'other'}
          onChange={(value) =>
            value === 'other'
              ? openSheet(editor, { kind: 'settings' })
              : applyEdit(editor, setPlanHeight(plan, value))
          }
        />
        {overrideNote !== undefined && (
          <Text variant="caption" color="textMuted">
            {overrideNote}
          </Text>
        )}
      </Column>
      <DefaultStyleChoices plan={plan} onChange={(result) => applyEdit(editor, result)} />
    </>
  );
}

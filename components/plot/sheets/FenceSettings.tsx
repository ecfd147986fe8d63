import { openSheet } from '@/components/plan/editor';
import type { ReactElement } from 'react';

import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { FenceStyle } from '@/lib/model/fenceStyle';
import { getPlan } from '@/lib/model/job';
import { getDefaultStyle, type Plan } from '@/lib/model/plan';
import { setPlanHeight } from '@/lib/plan/segmentEdits';
import { listNewSegments } from '@/lib/plan/segments';
import { saveStyle } from '@/lib/plan/styleEdits';
import { formatCount, formatFeet } from '@/lib/text/format';

import { applyEdit } from '../editor/commands';
import type { EditorProps } from '../editor/store';
import { SpacingChoice, StyleChoices } from '../styles/StyleChoices';
import { HEIGHT_PRESETS_FT } from '../styles/StyleFormSheet';

export function describeHeightOverrides(plan: Plan): string | undefined {
  const count = listNewSegments(plan).filter(({ heightFt }) => heightFt !== plan.heightFt).length;
  if (count === 0) return undefined;
  return `${formatCount(count, 'segment keeps its', 'segments keep their')} own height.`;
}

/** The side dock's choices, which save at once. Typing happens in a sheet, which outlives the dock. */
export function FenceSettings({ editor }: EditorProps): ReactElement {
  const plan = getPlan(editor.job);
  const isPreset = HEIGHT_PRESETS_FT.includes(plan.heightFt);
  const overrideNote = describeHeightOverrides(plan);
  const styleProps = {
    style: getDefaultStyle(plan),
    onChange: (style: FenceStyle) => applyEdit(editor, saveStyle(plan, style)),
  };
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
      <StyleChoices {...styleProps} />
      <SpacingChoice
        {...styleProps}
        onTypeSpacing={() => openSheet(editor, { kind: 'settings' })}
      />
    </>
  );
}

import type { ReactElement } from 'react';

import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { editPlan } from '@/lib/jobs/history';
import { updateTakeoffInputs } from '@/lib/jobs/takeoffEdits';
import { getMaterial } from '@/lib/model/catalog';
import { getPlan, type Job } from '@/lib/model/job';
import { getDefaultStyle } from '@/lib/model/plan';
import { BAG_SIZES_LB } from '@/lib/model/takeoffInputs';
import { setPostSpacing } from '@/lib/plan/styleEdits';
import { formatFeet } from '@/lib/text/format';

import { NumberFormSheet } from './NumberFormSheet';
import { listSettingsFields } from './settingsFields';

const BAG_OPTIONS = BAG_SIZES_LB.map((value) => ({ label: `${value} lb`, value }));
const FOOTING_OPTIONS = [
  { label: 'Tamped earth', value: false },
  { label: 'Concrete', value: true },
];

export function SettingsSheet({ job, onClose }: { job: Job; onClose: () => void }): ReactElement {
  const material = getMaterial(getDefaultStyle(getPlan(job)).materialId);
  const saveSpacing = (postSpacingFt: number): void =>
    editPlan(job.id, (plan) => setPostSpacing(plan, postSpacingFt));
  return (
    <NumberFormSheet title="Settings" fields={listSettingsFields(job)} onClose={onClose}>
      <ChoiceGroup
        label={material.isPanel ? 'Panel width' : 'Post spacing'}
        options={material.spacingOptionsFt.map((value) => ({ label: formatFeet(value), value }))}
        value={getDefaultStyle(getPlan(job)).postSpacingFt}
        onChange={saveSpacing}
      />
      <ChoiceGroup
        label="Concrete bag size"
        options={BAG_OPTIONS}
        value={job.fence.takeoffInputs.bagSizeLb}
        onChange={(bagSizeLb) => updateTakeoffInputs(job.id, () => ({ bagSizeLb }))}
      />
      {material.id === 'split_rail' && (
        <ChoiceGroup
          label="Set line posts in"
          options={FOOTING_OPTIONS}
          value={job.fence.takeoffInputs.hasSplitRailFootings}
          onChange={(hasSplitRailFootings) =>
            updateTakeoffInputs(job.id, () => ({ hasSplitRailFootings }))
          }
        />
      )}
    </NumberFormSheet>
  );
}

import { updateTakeoffInputs } from '@/lib/jobs/takeoffEdits';
import {
  holeDiameterFieldSchema,
  picketGapFieldSchema,
  picketWidthFieldSchema,
  postDepthFieldSchema,
  railCountFieldSchema,
  wasteFieldSchema,
} from '@/lib/materials/fieldSchemas';
import { getPostSpecification } from '@/lib/materials/posts';
import { countRailsPerBay } from '@/lib/materials/rails';
import { getMaterial, getPicketLayout } from '@/lib/model/catalog';
import { getPlan, type Job } from '@/lib/model/job';
import { getDefaultStyle } from '@/lib/model/plan';
import { DEFAULT_TAKEOFF_INPUTS, type PicketLayout } from '@/lib/model/takeoffInputs';
import { listFenceHeights } from '@/lib/plan/fenceSummary';

import type { NumberField } from './numberField';

function listFootingFields(job: Job): NumberField[] {
  const plan = getPlan(job);
  const { id } = job;
  const { takeoffInputs } = job.fence;
  const heightFt = Math.max(...listFenceHeights(plan));
  const defaultPost = getPostSpecification(getDefaultStyle(plan), DEFAULT_TAKEOFF_INPUTS, heightFt);
  return [
    {
      props: {
        label: 'Post depth',
        placeholder: `Auto (${defaultPost.depthIn})`,
        suffix: 'in',
        hint: 'Cities with frost may ask for 36 to 42 in',
      },
      initialText: String(takeoffInputs.postDepthIn ?? ''),
      schema: postDepthFieldSchema,
      onSave: (postDepthIn) => updateTakeoffInputs(id, () => ({ postDepthIn })),
    },
    {
      props: {
        label: 'Hole width',
        placeholder: `Auto (${defaultPost.holeDiameterIn})`,
        suffix: 'in',
        hint: 'Never less than twice the post’s width',
      },
      initialText: String(takeoffInputs.holeDiameterIn ?? ''),
      schema: holeDiameterFieldSchema,
      onSave: (holeDiameterIn) => updateTakeoffInputs(id, () => ({ holeDiameterIn })),
    },
  ];
}

function listPicketFields(job: Job): NumberField[] {
  const plan = getPlan(job);
  const { id } = job;
  const { takeoffInputs } = job.fence;
  const { materialId } = getDefaultStyle(plan);
  const layout = getPicketLayout(materialId, takeoffInputs);
  if (!layout) return [];
  const saveLayout = (changes: Partial<PicketLayout>): void =>
    updateTakeoffInputs(id, ({ picketLayouts }) => ({
      picketLayouts: {
        ...picketLayouts,
        [materialId]: { ...layout, ...picketLayouts[materialId], ...changes },
      },
    }));
  const sizeFields: NumberField<number>[] = [
    {
      props: { label: 'Picket width', suffix: 'in' },
      initialText: String(layout.widthIn),
      schema: picketWidthFieldSchema,
      onSave: (widthIn) => saveLayout({ widthIn }),
    },
    {
      props: { label: 'Picket gap', suffix: 'in' },
      initialText: String(layout.gapIn),
      schema: picketGapFieldSchema,
      onSave: (gapIn) => saveLayout({ gapIn }),
    },
  ];
  const heightFt = Math.max(...listFenceHeights(plan));
  const defaultRailCount = countRailsPerBay(materialId, DEFAULT_TAKEOFF_INPUTS, heightFt);
  const railField: NumberField = {
    props: { label: 'Rails per section', placeholder: `Auto (${defaultRailCount})` },
    initialText: String(layout.railCount ?? ''),
    schema: railCountFieldSchema,
    onSave: (railCount) => saveLayout({ railCount: railCount ?? undefined }),
  };
  return [...sizeFields, railField];
}

function listWasteFields(job: Job): NumberField<number>[] {
  const plan = getPlan(job);
  const { id } = job;
  const { takeoffInputs } = job.fence;
  const partsField: NumberField<number> = {
    props: { label: 'Spare parts', suffix: '%', hint: 'Pickets and fasteners' },
    initialText: String(takeoffInputs.wastePercent),
    schema: wasteFieldSchema,
    onSave: (wastePercent) => updateTakeoffInputs(id, () => ({ wastePercent })),
  };
  const concreteField: NumberField<number> = {
    props: { label: 'Spare concrete', suffix: '%', hint: 'For uneven holes' },
    initialText: String(takeoffInputs.concreteWastePercent),
    schema: wasteFieldSchema,
    onSave: (concreteWastePercent) => updateTakeoffInputs(id, () => ({ concreteWastePercent })),
  };
  return getMaterial(getDefaultStyle(plan).materialId).hasRoutedPosts
    ? [concreteField]
    : [partsField, concreteField];
}

export function listSettingsFields(job: Job): NumberField[] {
  const fields = [...listFootingFields(job), ...listWasteFields(job), ...listPicketFields(job)];
  return fields.map((field) => ({ ...field, isHalfWidth: true }));
}

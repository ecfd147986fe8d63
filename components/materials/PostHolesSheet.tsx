import { type ReactElement, useState } from 'react';

import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { updateTakeoffInputs } from '@/lib/jobs/takeoffEdits';
import {
  holeDiameterFieldSchema,
  postDepthFieldSchema,
  wasteFieldSchema,
} from '@/lib/materials/fieldSchemas';
import { describeDepthSource, getPostDepth } from '@/lib/materials/postDepth';
import { getTallestHeight, type Takeoff } from '@/lib/materials/takeoff';
import { BAG_SIZES_LB, type TakeoffInputs } from '@/lib/model/takeoffInputs';

import { NumberFormSheet } from './NumberFormSheet';

type Props = { jobId: string; takeoff: Takeoff; onClose: () => void };
type Values = Pick<TakeoffInputs, 'postDepthIn' | 'holeDiameterIn' | 'concreteWastePercent'>;

const BAG_OPTIONS = BAG_SIZES_LB.map((value) => ({ label: `${value} lb`, value }));
const FOOTING_OPTIONS = [
  { label: 'Tamped earth', value: false },
  { label: 'Concrete', value: true },
];

export function PostHolesSheet({ jobId, takeoff, onClose }: Props): ReactElement {
  const { settings, styles } = takeoff;
  const [bagSizeLb, setBagSizeLb] = useState(settings.bagSizeLb);
  const [hasSplitRailFootings, setHasSplitRailFootings] = useState(settings.hasSplitRailFootings);
  const heightFt = getTallestHeight(takeoff);
  const autoSettings = { ...settings, postDepthIn: null };
  const saveSettings = (changes: Partial<Values>): void =>
    updateTakeoffInputs(jobId, () => ({ ...changes, bagSizeLb, hasSplitRailFootings }));
  return (
    <NumberFormSheet<Values>
      title="Post holes"
      fields={{
        postDepthIn: {
          props: {
            label: 'Depth',
            placeholder: `Auto (${getPostDepth(autoSettings, heightFt)})`,
            suffix: 'in',
            hint: describeDepthSource(autoSettings, heightFt) ?? 'Frost can call for 36 to 42 in',
          },
          initialText: String(settings.postDepthIn ?? ''),
          schema: postDepthFieldSchema,
        },
        holeDiameterIn: {
          props: {
            label: 'Width',
            placeholder: 'Auto',
            suffix: 'in',
            hint: 'At least twice the post',
          },
          initialText: String(settings.holeDiameterIn ?? ''),
          schema: holeDiameterFieldSchema,
        },
        concreteWastePercent: {
          props: { label: 'Spare concrete', suffix: '%' },
          initialText: String(settings.concreteWastePercent),
          schema: wasteFieldSchema,
        },
      }}
      onSave={saveSettings}
      onClose={onClose}
    >
      <ChoiceGroup
        label="Bag size"
        options={BAG_OPTIONS}
        value={bagSizeLb}
        onChange={setBagSizeLb}
      />
      {styles.some(({ style }) => style.materialId === 'split_rail') && (
        <ChoiceGroup
          label="Set split rail line posts in"
          options={FOOTING_OPTIONS}
          value={hasSplitRailFootings}
          onChange={setHasSplitRailFootings}
        />
      )}
    </NumberFormSheet>
  );
}

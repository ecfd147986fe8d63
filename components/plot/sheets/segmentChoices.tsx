import type { ReactElement } from 'react';

import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { Column } from '@/components/ui/Stack';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import type { Segment } from '@/lib/geometry/segment';
import type { Lot } from '@/lib/model/site';
import { getEndName } from '@/lib/site/sideNames';
import { MATERIALS } from '@/lib/model/catalog';
import type { SlopeMethod } from '@/lib/model/plan';
import type { MaterialId } from '@/lib/model/takeoffInputs';
import type { PlanSegment } from '@/lib/plan/segments';
import { formatLength } from '@/lib/text/format';

const SLOPE_METHOD_OPTIONS = [
  { label: 'Follows the ground', value: 'follow_ground' },
  { label: 'Stepped', value: 'stepped' },
] as const;

const MATERIAL_OPTIONS = MATERIALS.map(({ id, name }) => ({ label: name, value: id }));

/** The segment's two ends. The value is the sign of `elevationChangeFt` when that end is the lower. */
function listLowEndOptions(
  lot: Lot | null,
  { start, end }: Segment,
): { label: string; value: number }[] {
  const options = [
    { label: `${getEndName(lot, { start: end, end: start })} end`, value: 1 },
    { label: `${getEndName(lot, { start, end })} end`, value: -1 },
  ];
  return options.sort((a, b) => a.label.localeCompare(b.label));
}

type SlopeProps = {
  lot: Lot | null;
  /** With the draft's slope. */
  segment: PlanSegment;
  onChangeSign: (sign: number) => void;
  onChangeMethod: (slopeMethod: SlopeMethod) => void;
};

export function SlopeChoices({
  lot,
  segment,
  onChangeSign,
  onChangeMethod,
}: SlopeProps): ReactElement {
  return (
    <>
      <ChoiceGroup
        label="Lower end"
        options={listLowEndOptions(lot, segment)}
        value={Math.sign(segment.elevationChangeFt)}
        onChange={onChangeSign}
      />
      <Column gap="xs">
        <ChoiceGroup
          label="On the slope"
          options={SLOPE_METHOD_OPTIONS}
          value={segment.slopeMethod}
          onChange={onChangeMethod}
        />
        {segment.slopeMethod === 'stepped' && (
          <Text variant="caption" color="textMuted">
            Each step stands up to {formatLength(segment.testedHeightFt)} above the ground.
          </Text>
        )}
      </Column>
    </>
  );
}

type ReplacedProps = { value: MaterialId | null; onChange: (value: MaterialId | null) => void };

export function ReplacedFenceChoice({ value, onChange }: ReplacedProps): ReactElement {
  return (
    <Column gap="xs">
      <SwitchRow
        title="An old fence comes out here"
        value={value !== null}
        onChange={(isOn) => onChange(isOn ? 'chain_link' : null)}
      />
      {value !== null && (
        <ChoiceGroup
          label="The old fence is"
          options={MATERIAL_OPTIONS}
          value={value}
          onChange={onChange}
        />
      )}
    </Column>
  );
}

import type { ReactElement } from 'react';

import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { Column } from '@/components/ui/Stack';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { getDirection } from '@/lib/geometry/segment';
import { MATERIALS } from '@/lib/model/catalog';
import type { SlopeMethod } from '@/lib/model/plan';
import type { MaterialId } from '@/lib/model/takeoffInputs';
import type { PlanSegment } from '@/lib/plan/segments';
import { formatFeet } from '@/lib/text/format';

const SLOPE_METHOD_OPTIONS = [
  { label: 'Follows the ground', value: 'follow_ground' },
  { label: 'Stepped', value: 'stepped' },
] as const;

const MATERIAL_OPTIONS = MATERIALS.map(({ id, name }) => ({ label: name, value: id }));

/** The segment's two ends as they lie on the plan. The value is the sign of `elevationChangeFt`. */
function listLowEndOptions(segment: PlanSegment): { label: string; value: number }[] {
  const { x, y } = getDirection(segment);
  const [names, direction] =
    Math.abs(x) > Math.abs(y)
      ? [['Left', 'Right'], Math.sign(x)]
      : [['Front', 'Rear'], Math.sign(y)];
  return [
    { label: `${names[0]} end`, value: direction },
    { label: `${names[1]} end`, value: -direction },
  ];
}

type SlopeProps = {
  /** With the draft's slope. */
  segment: PlanSegment;
  onChangeSign: (sign: number) => void;
  onChangeMethod: (slopeMethod: SlopeMethod) => void;
};

export function SlopeChoices({ segment, onChangeSign, onChangeMethod }: SlopeProps): ReactElement {
  return (
    <>
      <ChoiceGroup
        label="Lower end, on the plan"
        options={listLowEndOptions(segment)}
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
            Each step stands up to {formatFeet(segment.testedHeightFt)} above the ground.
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

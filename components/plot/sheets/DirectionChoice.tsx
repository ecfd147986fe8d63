import type { ReactElement } from 'react';

import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { DIRECTIONS } from '@/lib/plan/directions';

const OPTIONS = DIRECTIONS.map(({ name, bearingDeg }) => ({ label: name, value: bearingDeg }));

type Props = { value: number; onChange: (bearingDeg: number) => void };

export function DirectionChoice({ value, onChange }: Props): ReactElement {
  return (
    <ChoiceGroup
      label="Direction on the plan"
      options={OPTIONS}
      value={value}
      onChange={onChange}
    />
  );
}

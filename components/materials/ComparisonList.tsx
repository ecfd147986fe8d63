import { type ReactElement, useMemo } from 'react';

import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { editPlan } from '@/lib/jobs/history';
import type { Job } from '@/lib/jobs/schema';
import { listFenceHeights, selectMaterial } from '@/lib/materials/catalog';
import { compareMaterials } from '@/lib/materials/comparison';
import type { Prices } from '@/lib/materials/pricing';
import { formatHeights } from '@/lib/materials/sizes';

import { ComparisonCard } from './ComparisonCard';

type Props = { job: Job; prices: Prices; summaryText: string };

export function ComparisonList({ job, prices, summaryText }: Props): ReactElement {
  const comparisons = useMemo(() => compareMaterials(job, prices), [job, prices]);
  const rulesText = job.city
    ? `Checked against the rules on file for ${job.city.name}.`
    : 'This job has no city rules to check against.';
  return (
    <>
      <Text variant="caption" color="textMuted" isCentered>
        {summaryText}, {formatHeights(listFenceHeights(job.plan))} high. Tap to choose.
      </Text>
      <Column role="radiogroup" aria-label="Material" gap="sm">
        {comparisons.map((comparison) => {
          const { id } = comparison.material;
          return (
            <ComparisonCard
              key={id}
              comparison={comparison}
              isSelected={id === job.plan.materialId}
              onSelect={() => editPlan(job.id, (plan) => selectMaterial(plan, id))}
            />
          );
        })}
      </Column>
      <Text variant="caption" color="textMuted" isCentered>
        {rulesText}
      </Text>
    </>
  );
}

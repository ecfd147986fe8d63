import { type ReactElement, useMemo } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { editPlan } from '@/lib/jobs/history';
import { compareMaterials } from '@/lib/materials/comparison';
import type { Prices } from '@/lib/materials/pricing';
import { MATERIALS } from '@/lib/model/catalog';
import { getPlan, type Job } from '@/lib/model/job';
import { getDefaultStyle } from '@/lib/model/plan';
import { listFenceHeights } from '@/lib/plan/fenceSummary';
import { selectMaterial } from '@/lib/plan/styleEdits';
import { joinUnits } from '@/lib/text/joinUnits';
import { formatHeights } from '@/lib/text/sizes';
import { SPACING } from '@/lib/theme/tokens';

import { ComparisonCard } from './ComparisonCard';

type Props = { job: Job; prices: Prices; summaryText: string; hasColumns: boolean };

const MIN_COLUMN_WIDTH = 144;

/** The card width that spreads the materials evenly over the fewest full-width rows. */
function useColumnWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const rowWidth = width - insets.left - insets.right - 2 * SPACING.lg + SPACING.sm;
  const maxColumnCount = Math.floor(rowWidth / (MIN_COLUMN_WIDTH * fontScale + SPACING.sm));
  const rowCount = Math.ceil(MATERIALS.length / maxColumnCount);
  return Math.floor(rowWidth / Math.ceil(MATERIALS.length / rowCount)) - SPACING.sm;
}

export function ComparisonList({ job, prices, summaryText, hasColumns }: Props): ReactElement {
  const columnWidth = useColumnWidth();
  const comparisons = useMemo(() => compareMaterials(job, prices), [job, prices]);
  const rulesText = job.property.city
    ? `Materials that fail a rule on file for ${job.property.city.name} are marked. See Rules for what’s left to check.`
    : 'This job has no city rules to check against.';
  return (
    <>
      <Text variant="caption" color="textMuted" isCentered>
        {summaryText}, {joinUnits(formatHeights(listFenceHeights(getPlan(job))))} high. Tap to
        choose.
      </Text>
      <Column role="radiogroup" aria-label="Material" gap="sm" style={hasColumns && styles.columns}>
        {comparisons.map((comparison) => {
          const { id } = comparison.material;
          return (
            <ComparisonCard
              key={id}
              comparison={comparison}
              isSelected={id === getDefaultStyle(getPlan(job)).materialId}
              columnWidth={hasColumns ? columnWidth : undefined}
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

const styles = StyleSheet.create({ columns: { flexDirection: 'row', flexWrap: 'wrap' } });

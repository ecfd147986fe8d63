import { router } from 'expo-router';
import CircleX from 'lucide-react-native/icons/circle-x';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getJobHref } from '@/components/navigation/routes';
import { Notice } from '@/components/ui/Notice';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { TextLink } from '@/components/ui/TextLink';
import { editPlan } from '@/lib/jobs/history';
import {
  compareMaterials,
  isCausedByOtherStyles,
  separateSharedFails,
} from '@/lib/materials/comparison';
import { describeComparedFence } from '@/lib/materials/listText';
import type { Prices } from '@/lib/materials/pricing';
import type { StyleTakeoff } from '@/lib/materials/takeoff';
import { MATERIALS } from '@/lib/model/catalog';
import type { Job } from '@/lib/model/job';
import { selectMaterial } from '@/lib/plan/styleEdits';
import { joinUnits } from '@/lib/text/joinUnits';
import { SPACING } from '@/lib/theme/tokens';

import { ComparisonCard } from './ComparisonCard';
import { PillTabs } from './PillTabs';

type Props = {
  job: Job;
  prices: Prices;
  styleTakeoffs: StyleTakeoff[];
  /** The one of `styleTakeoffs` whose material is being chosen. */
  compared: StyleTakeoff;
  hasColumns: boolean;
  onSelectStyle: (styleId: string) => void;
};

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

export function ComparisonList({
  job,
  prices,
  styleTakeoffs,
  compared,
  hasColumns,
  onSelectStyle,
}: Props): ReactElement {
  const columnWidth = useColumnWidth();
  const { id: styleId, materialId } = compared.style;
  const { sharedFails, comparisons } = useMemo(
    () => separateSharedFails(compareMaterials(job, prices, styleId)),
    [job, prices, styleId],
  );
  const ownFails = sharedFails.filter((check) => !isCausedByOtherStyles(job, check, styleId));
  const hasOwnFails = ownFails.length > 0;
  const isMixed = styleTakeoffs.length > 1;
  const hasCosts = comparisons.some(({ estimate }) => estimate.materialsCents !== null);
  return (
    <>
      {sharedFails.length > 0 && (
        <Notice
          tone="fail"
          icon={CircleX}
          title={hasOwnFails ? 'Fails in every material' : 'Another part of the fence fails'}
          message={(hasOwnFails ? ownFails : sharedFails).map(({ title }) => title).join(' · ')}
        >
          <TextLink
            label="Open Rules"
            onPress={() => router.navigate(getJobHref(job.id, 'rules'))}
          />
        </Notice>
      )}
      {isMixed && (
        <PillTabs
          label="Part of the fence"
          tabs={styleTakeoffs.map(({ style, title }) => ({ id: style.id, label: title }))}
          selectedId={styleId}
          isCentered
          onSelect={onSelectStyle}
        />
      )}
      <Text variant="caption" color="textMuted" isCentered>
        {joinUnits(describeComparedFence(compared))}
        {isMixed && hasCosts ? '. Costs are for the whole job.' : ''}
      </Text>
      <Column role="radiogroup" aria-label="Material" gap="sm" style={hasColumns && styles.columns}>
        {comparisons.map((comparison) => {
          const id = comparison.style.materialId;
          return (
            <ComparisonCard
              key={id}
              comparison={comparison}
              isSelected={id === materialId}
              columnWidth={hasColumns ? columnWidth : undefined}
              onSelect={() => editPlan(job.id, (plan) => selectMaterial(plan, id, styleId))}
            />
          );
        })}
      </Column>
      <Text variant="caption" color="textMuted" isCentered>
        {job.property.city
          ? `Checked against the rules on file for ${job.property.city.name}. See Rules for what’s left.`
          : 'Not checked against city rules.'}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({ columns: { flexDirection: 'row', flexWrap: 'wrap' } });

import Share from 'lucide-react-native/icons/share';
import Tag from 'lucide-react-native/icons/tag';
import { Fragment, type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { PlanView } from '@/components/plan/PlanView';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { showToast } from '@/components/ui/Toast';
import { WideContent } from '@/components/ui/WideContent';
import { PRICES } from '@/lib/jobs/prices';
import { formatListText } from '@/lib/materials/listText';
import { calculateTakeoff } from '@/lib/materials/takeoff';
import { getMaterial } from '@/lib/model/catalog';
import { getPlan, type Job } from '@/lib/model/job';
import { getDefaultStyle } from '@/lib/model/plan';
import { useServices } from '@/lib/services/context';
import { usePreference } from '@/lib/storage/preferences';
import { useIsShort, useIsWide } from '@/lib/theme/hooks';
import { SPACING } from '@/lib/theme/tokens';

import { ComparisonList } from './ComparisonList';
import { MaterialList } from './MaterialList';
import { OmittedGatesNotice } from './OmittedGatesNotice';
import { PricesSheet } from './PricesSheet';

const VIEWS = [
  { label: 'List', value: 'list' },
  { label: 'Compare', value: 'compare' },
] as const;

export function MaterialsScreen({ job }: { job: Job }): ReactElement {
  const plan = getPlan(job);
  const { takeoffInputs } = job.fence;
  const { sharing } = useServices();
  const prices = usePreference(PRICES);
  const [view, setView] = useState<'list' | 'compare'>('list');
  const [isEditingPrices, setIsEditingPrices] = useState(false);
  const takeoff = useMemo(() => calculateTakeoff(plan, takeoffInputs), [plan, takeoffInputs]);
  const isShort = useIsShort();
  const isLargeWindow = useIsWide() && !isShort;
  const hasColumns = isLargeWindow && view === 'compare';
  const Content = hasColumns ? WideContent : Fragment;

  const openPrices = (): void => setIsEditingPrices(true);
  const shareList = (): void => {
    sharing
      .shareText(formatListText(job, prices))
      .catch(() => showToast('Couldn’t share the list. Try again.'));
  };

  const viewControl = (
    <SegmentedControl label="View" options={VIEWS} value={view} onChange={setView} />
  );
  return (
    <>
      <Screen
        header={
          <>
            <ScreenHeader
              title="Materials"
              actions={
                <IconButton icon={Share} accessibilityLabel="Share list" onPress={shareList} />
              }
            />
            {isLargeWindow && <View style={styles.headerControl}>{viewControl}</View>}
          </>
        }
        footer={
          view === 'compare' && (
            <Button
              label={`Prices for ${getMaterial(getDefaultStyle(plan).materialId).name.toLowerCase()}`}
              icon={Tag}
              variant="secondary"
              onPress={openPrices}
            />
          )
        }
        aside={!hasColumns && <PlanView job={job} />}
        isScrollable={!hasColumns}
      >
        <Content>
          {!isLargeWindow && viewControl}
          <OmittedGatesNotice job={job} />
          {view === 'list' ? (
            <MaterialList job={job} takeoff={takeoff} prices={prices} onEditPrices={openPrices} />
          ) : (
            <ComparisonList
              job={job}
              prices={prices}
              summaryText={takeoff.summaryText}
              hasColumns={hasColumns}
            />
          )}
        </Content>
      </Screen>
      {/* Outside Screen, whose children remount when a resize changes `isScrollable`. */}
      {isEditingPrices && (
        <PricesSheet takeoff={takeoff} prices={prices} onClose={() => setIsEditingPrices(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  headerControl: { width: 360, alignSelf: 'center', paddingBottom: SPACING.sm },
});

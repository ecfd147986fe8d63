import { router } from 'expo-router';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Share from 'lucide-react-native/icons/share';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import Tag from 'lucide-react-native/icons/tag';
import { Fragment, type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getJobHref } from '@/components/navigation/routes';
import { PlanView } from '@/components/plan/PlanView';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Row } from '@/components/ui/Stack';
import { showToast } from '@/components/ui/Toast';
import { WideContent } from '@/components/ui/WideContent';
import { PRICES } from '@/lib/jobs/prices';
import { formatComparisonText, formatListText } from '@/lib/materials/listText';
import { calculateTakeoff } from '@/lib/materials/takeoff';
import { getMaterial } from '@/lib/model/catalog';
import type { Job } from '@/lib/model/job';
import { useServices } from '@/lib/services/context';
import { usePreference } from '@/lib/storage/preferences';
import { useIsShort, useIsWide } from '@/lib/theme/hooks';
import { SPACING } from '@/lib/theme/tokens';

import { ComparisonList } from './ComparisonList';
import { MaterialList } from './MaterialList';
import { OmittedGatesNotice, UnappliedOptionNotice } from './notices';
import { type OpenSheet, SheetHost } from './SheetHost';

const VIEWS = [
  { label: 'List', value: 'list' },
  { label: 'Compare', value: 'compare' },
] as const;

/** `job` has new fence. */
export function MaterialsScreen({ job }: { job: Job }): ReactElement {
  const { sharing } = useServices();
  const prices = usePreference(PRICES);
  const [view, setView] = useState<'list' | 'compare'>('list');
  const [sheet, setSheet] = useState<OpenSheet>();
  const [comparedStyleId, setComparedStyleId] = useState<string>();
  const takeoff = useMemo(() => calculateTakeoff(job), [job]);
  const compared =
    takeoff.styles.find(({ style }) => style.id === comparedStyleId) ?? takeoff.styles[0];
  const isComparing = view === 'compare';
  const isShort = useIsShort();
  const isLargeWindow = useIsWide() && !isShort;
  const hasColumns = isLargeWindow && isComparing;
  const Content = hasColumns ? WideContent : Fragment;

  const subject = isComparing ? 'comparison' : 'list';
  const shareText = (): void => {
    sharing
      .shareText(isComparing ? formatComparisonText(job, compared) : formatListText(job))
      .catch(() => showToast(`Couldn’t share the ${subject}. Try again.`));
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
                <IconButton
                  icon={Share}
                  accessibilityLabel={`Share ${subject}`}
                  onPress={shareText}
                />
              }
            />
            {isLargeWindow && <View style={styles.headerControl}>{viewControl}</View>}
          </>
        }
        footer={
          isComparing ? (
            <Button
              label={`Prices for ${getMaterial(compared.style.materialId).name.toLowerCase()}`}
              icon={Tag}
              variant="secondary"
              onPress={() => setSheet({ kind: 'prices' })}
            />
          ) : (
            <Row gap="sm" isWrapping>
              <Button
                label="Quote"
                icon={ReceiptText}
                variant="secondary"
                onPress={() => router.navigate(getJobHref(job.id, 'quote'))}
                style={styles.action}
              />
              <Button
                label="Order"
                icon={ShoppingCart}
                onPress={() => setSheet({ kind: 'order' })}
                style={styles.action}
              />
            </Row>
          )
        }
        aside={!hasColumns && <PlanView job={job} />}
        isScrollable={!hasColumns}
      >
        <Content>
          {!isLargeWindow && viewControl}
          <OmittedGatesNotice job={job} />
          <UnappliedOptionNotice job={job} />
          {isComparing ? (
            <ComparisonList
              job={job}
              prices={prices}
              styleTakeoffs={takeoff.styles}
              compared={compared}
              hasColumns={hasColumns}
              onSelectStyle={setComparedStyleId}
            />
          ) : (
            <MaterialList job={job} takeoff={takeoff} prices={prices} onOpenSheet={setSheet} />
          )}
        </Content>
      </Screen>
      {/* Outside Screen, whose children remount when a resize changes `isScrollable`. */}
      {sheet && (
        <SheetHost
          sheet={sheet}
          job={job}
          takeoff={takeoff}
          prices={prices}
          onClose={() => setSheet(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1, minWidth: '40%' },
  headerControl: { width: 360, alignSelf: 'center', paddingBottom: SPACING.sm },
});

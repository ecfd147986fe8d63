import { router } from 'expo-router';
import Share from 'lucide-react-native/icons/share';
import Tag from 'lucide-react-native/icons/tag';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useMemo, useState } from 'react';

import { getJobHref } from '@/components/navigation/routes';
import { PlanView } from '@/components/plot/PlanView';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TextLink } from '@/components/ui/TextLink';
import { showToast } from '@/components/ui/Toast';
import type { Job } from '@/lib/jobs/schema';
import { getMaterial } from '@/lib/materials/catalog';
import { describeOmittedGates, formatListText } from '@/lib/materials/listText';
import { calculateTakeoff } from '@/lib/materials/takeoff';
import { useServices } from '@/lib/services/context';
import { usePreference } from '@/lib/storage/preferences';

import { ComparisonList } from './ComparisonList';
import { MaterialList } from './MaterialList';
import { PRICES } from './pricePreference';
import { PricesSheet } from './PricesSheet';

const VIEWS = [
  { label: 'List', value: 'list' },
  { label: 'Compare', value: 'compare' },
] as const;

export function MaterialsScreen({ job }: { job: Job }): ReactElement {
  const { plan, takeoffInputs } = job;
  const { sharing } = useServices();
  const prices = usePreference(PRICES);
  const [view, setView] = useState<'list' | 'compare'>('list');
  const [isEditingPrices, setIsEditingPrices] = useState(false);
  const takeoff = useMemo(() => calculateTakeoff(plan, takeoffInputs), [plan, takeoffInputs]);
  const omittedGatesText = describeOmittedGates(plan);

  const openPrices = (): void => setIsEditingPrices(true);
  const shareList = (): void => {
    sharing
      .shareText(formatListText(job, prices))
      .catch(() => showToast('Couldn’t share the list. Try again.'));
  };

  return (
    <Screen
      header={
        <ScreenHeader
          title="Materials"
          actions={<IconButton icon={Share} accessibilityLabel="Share list" onPress={shareList} />}
        />
      }
      footer={
        view === 'compare' && (
          <Button
            label={`Prices for ${getMaterial(plan.materialId).name.toLowerCase()}`}
            icon={Tag}
            variant="secondary"
            onPress={openPrices}
          />
        )
      }
      aside={<PlanView job={job} />}
    >
      <SegmentedControl label="View" options={VIEWS} value={view} onChange={setView} />
      {omittedGatesText !== null && (
        <Notice
          tone="check"
          icon={TriangleAlert}
          title={omittedGatesText}
          message="A gate that no longer fits the fence is left out until you move or delete it."
        >
          <TextLink
            label="Open the plan"
            onPress={() => router.dismissTo(getJobHref(job.id, 'plot'))}
          />
        </Notice>
      )}
      {view === 'list' ? (
        <MaterialList job={job} takeoff={takeoff} prices={prices} onEditPrices={openPrices} />
      ) : (
        <ComparisonList job={job} prices={prices} summaryText={takeoff.summaryText} />
      )}
      {isEditingPrices && (
        <PricesSheet takeoff={takeoff} prices={prices} onClose={() => setIsEditingPrices(false)} />
      )}
    </Screen>
  );
}

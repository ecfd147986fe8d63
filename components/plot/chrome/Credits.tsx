import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Job } from '@/lib/jobs/schema';
import { SPACING } from '@/lib/theme/tokens';

import { usePalette } from '../canvas/palette';
import { SmallPrint } from './Legend';

/** The credits that the lot's data sources ask for; empty when there are none. */
export function formatCredits({ parcel }: Job): string {
  return [parcel?.credit, parcel?.buildingCredit].filter(Boolean).join(' · ');
}

type Props = { job: Job; isOverImagery: boolean };

/** The gap under the tool bar, with one line on the lot's source. The menu has the full credits. */
export function Credits({ job, isOverImagery }: Props): ReactElement {
  const palette = usePalette(isOverImagery);
  const isTypedLot = job.plan.site.lot?.source === 'user';
  return (
    <View style={styles.credits}>
      <SmallPrint
        text={isTypedLot ? 'Lot size entered by you' : formatCredits(job)}
        palette={palette}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  credits: { minHeight: SPACING.md, maxWidth: '100%', paddingVertical: 3, pointerEvents: 'none' },
});

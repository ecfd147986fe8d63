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

/** The gap under the tool bar, with one line of credits. The menu shows them in full. */
export function Credits({ job, isOverImagery }: Props): ReactElement {
  const palette = usePalette(isOverImagery);
  return (
    <View style={styles.credits}>
      <SmallPrint text={formatCredits(job)} palette={palette} />
    </View>
  );
}

const styles = StyleSheet.create({
  credits: { minHeight: SPACING.md, maxWidth: '100%', paddingVertical: 3, pointerEvents: 'none' },
});

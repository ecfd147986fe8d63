import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/components/plan/palette';
import { Text } from '@/components/ui/Text';
import type { Job } from '@/lib/model/job';
import { SPACING } from '@/lib/theme/tokens';

/** The credits that the lot's data sources ask for; empty when there are none. */
export function formatCredits(job: Job): string {
  const { parcel } = job.property;
  return [parcel?.credit, parcel?.buildingCredit].filter(Boolean).join(' · ');
}

type Props = { job: Job; isOverImagery: boolean };

/** The gap under the tool bar, with the lot's source. Licenses require a credit's whole text. */
export function Credits({ job, isOverImagery }: Props): ReactElement {
  const palette = usePalette(isOverImagery);
  const isTypedLot = job.property.site.lot?.source === 'applicant';
  const text = isTypedLot ? 'Lot size entered by you' : formatCredits(job);
  if (text === '') return <View style={styles.credits} />;
  const scrimStyle = {
    backgroundColor: palette.scrim,
    boxShadow: `0 0 36px 28px ${palette.scrim}`,
  };
  return (
    <View style={styles.credits}>
      {isOverImagery && <View style={[styles.scrim, scrimStyle]} />}
      <Text
        isCentered
        maxFontSizeMultiplier={1.1}
        style={[styles.text, { color: palette.textMuted }]}
      >
        {text}
      </Text>
    </View>
  );
}

/** Takes the scrim past the screen's side and bottom safe areas. */
const SCRIM_OVERHANG = 80;

const styles = StyleSheet.create({
  credits: {
    zIndex: -1,
    minHeight: SPACING.md,
    alignSelf: 'stretch',
    paddingVertical: SPACING.xs,
    pointerEvents: 'none',
  },
  scrim: {
    position: 'absolute',
    top: SPACING.sm,
    right: -SCRIM_OVERHANG,
    bottom: -SCRIM_OVERHANG,
    left: -SCRIM_OVERHANG,
    opacity: 0.75,
  },
  text: { fontSize: 10, lineHeight: 13 },
});

import { type ReactElement, useState } from 'react';
import { ScrollView, useColorScheme, useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { DrawingView } from '@/components/ui/DrawingView';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { ElevationOptions } from '@/lib/drawing/elevation';
import { describeConstruction } from '@/lib/materials/construction';
import { getPlan, type Job } from '@/lib/model/job';
import { describeFence } from '@/lib/plan/fenceSummary';
import { createStylesHook, useColors } from '@/lib/theme/hooks';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/lib/theme/tokens';

import { listElevationViews } from './elevationViews';

/** From this window width, the list's pane is wide enough for the larger drawing's text. */
const LARGE_DRAWING_MIN_WINDOW_WIDTH = 1000;

function useElevationOptions(): ElevationOptions {
  const colors = useColors();
  const isDark = useColorScheme() === 'dark';
  const isLarge = useWindowDimensions().width >= LARGE_DRAWING_MIN_WINDOW_WIDTH;
  return {
    ...(isLarge ? { width: 480, maxHeight: 220 } : { width: 310, maxHeight: 200 }),
    palette: {
      text: colors.textMuted,
      line: colors.outline,
      ground: colors.surfaceMuted,
      footing: colors.buildingFill,
      background: isDark ? 'dark' : 'light',
    },
  };
}

export function ElevationCard({
  job,
  summaryText,
}: {
  job: Job;
  summaryText: string;
}): ReactElement {
  const styles = useStyles();
  const options = useElevationOptions();
  const [selectedLabel, setSelectedLabel] = useState<string>();
  const views = listElevationViews(job);
  const selectedView = views.find(({ label }) => label === selectedLabel) ?? views[0];
  const details = describeConstruction(
    getPlan(job),
    job.fence.takeoffInputs,
    selectedView.heightFt,
  ).map(({ label, value }) => `${label}: ${value}`);
  return (
    <Card style={styles.card}>
      {views.length > 1 && (
        <ScrollView
          horizontal
          role="tablist"
          aria-label="Drawings"
          showsHorizontalScrollIndicator={false}
          style={styles.tabs}
          contentContainerStyle={styles.tabsContent}
        >
          {views.map((view) => (
            <Touchable
              key={view.label}
              role="tab"
              aria-label={view.label}
              aria-selected={view === selectedView}
              onPress={() => setSelectedLabel(view.label)}
              style={styles.tab}
            >
              <View style={[styles.pill, view === selectedView && styles.selected]}>
                <Text
                  variant="captionStrong"
                  color={view === selectedView ? 'primary' : 'textMuted'}
                >
                  {view.label}
                </Text>
              </View>
            </Touchable>
          ))}
        </ScrollView>
      )}
      <DrawingView
        drawing={selectedView.draw(options)}
        accessibilityLabel={[`Drawing of the ${selectedView.label}`, ...details].join('. ')}
      />
      <Row isJustified isWrapping style={styles.caption}>
        <Text role="heading" variant="heading">
          {describeFence(getPlan(job))}
        </Text>
        <Text variant="caption" color="textMuted">
          {summaryText}
        </Text>
      </Row>
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { gap: 0, paddingTop: SPACING.xs },
  tabs: { marginHorizontal: -SPACING.lg, marginBottom: SPACING.xs },
  tabsContent: { paddingHorizontal: SPACING.md },
  tab: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingVertical: SPACING.sm },
  pill: { paddingHorizontal: SPACING.md, paddingVertical: 5, borderRadius: RADIUS.pill },
  selected: { backgroundColor: colors.primaryContainer },
  caption: { columnGap: SPACING.md, paddingTop: SPACING.md },
}));

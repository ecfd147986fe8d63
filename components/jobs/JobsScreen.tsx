import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Info from 'lucide-react-native/icons/info';
import PencilRuler from 'lucide-react-native/icons/pencil-ruler';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState, LoadingState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { TextLink } from '@/components/ui/TextLink';
import { useJobStore } from '@/lib/jobs/store';
import { SPACING } from '@/lib/theme/tokens';

import { JobList } from './JobList';

const NOTICE_FONT_SCALE = 1.4;

function JobsContent(): ReactElement {
  const isLoaded = useJobStore((state) => state.isLoaded);
  const hasJobs = useJobStore((state) => state.jobsById.size + state.unreadableJobs.length > 0);
  if (hasJobs) return <JobList />;
  if (!isLoaded) return <LoadingState message="Opening your plans…" />;
  return (
    <ScrollView contentContainerStyle={styles.empty}>
      <EmptyState
        icon={PencilRuler}
        title="No fence plans yet"
        message="Type an address, draw your fence, and leave with a permit packet."
      >
        <Button
          label="Import a job or backup"
          variant="plain"
          isCompact
          onPress={() => router.navigate('/backup')}
        />
      </EmptyState>
    </ScrollView>
  );
}

export function JobsScreen(): ReactElement {
  const header = (
    <Row isJustified style={styles.header}>
      <Text role="heading" variant="display" maxFontSizeMultiplier={1.2}>
        Fence plans
      </Text>
      <Row>
        <IconButton
          icon={Archive}
          color="textMuted"
          accessibilityLabel="Back up and import"
          onPress={() => router.navigate('/backup')}
        />
        <IconButton
          icon={Info}
          color="textMuted"
          accessibilityLabel="About Cornerpost"
          onPress={() => router.navigate('/about')}
        />
      </Row>
    </Row>
  );
  const footer = (
    <>
      <Button label="New job" icon={Plus} onPress={() => router.navigate('/new-job')} />
      <Row gap="xs" style={styles.notice}>
        <Text
          variant="caption"
          color="textMuted"
          maxFontSizeMultiplier={NOTICE_FONT_SCALE}
          style={styles.noticeText}
        >
          Independent. Represents no city, county or state.
        </Text>
        <Row>
          <TextLink
            label="Sources"
            maxFontScale={NOTICE_FONT_SCALE}
            onPress={() => router.navigate('/sources')}
          />
        </Row>
      </Row>
    </>
  );
  return (
    <Screen header={header} footer={footer} isScrollable={false}>
      <JobsContent />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.xs,
    paddingLeft: SPACING.lg,
    paddingRight: 6,
  },
  empty: { flexGrow: 1 },
  notice: { justifyContent: 'center', paddingTop: 5 },
  noticeText: { fontSize: 12 },
});

import Download from 'lucide-react-native/icons/download';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { PlanThumbnail } from '@/components/plan/PlanThumbnail';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Section } from '@/components/ui/Section';
import { Column, Row } from '@/components/ui/Stack';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import type { JobGroups } from '@/lib/jobs/archive/importArchive';
import type { Archive } from '@/lib/jobs/archive/readArchive';
import { listSettingChanges } from '@/lib/jobs/archive/settings';
import { getJobSubtitle } from '@/lib/jobs/listing';
import { getJobTitle, getPlan, type Job } from '@/lib/model/job';
import { formatLongDate } from '@/lib/text/dates';
import { formatCount, formatNumber } from '@/lib/text/format';
import { SPACING } from '@/lib/theme/tokens';

import { ArchiveCard } from './ArchiveCard';
import { describeSettingChange, SETTING_LABELS } from './settingLabels';

const MAX_LISTED_JOB_COUNT = 3;

function JobGroup({
  title,
  jobs,
  children,
}: {
  title: string;
  jobs: Job[];
  children?: ReactNode;
}): ReactElement | null {
  if (jobs.length === 0) return null;
  const hiddenCount = jobs.length - MAX_LISTED_JOB_COUNT;
  return (
    <Section title={title}>
      <ListCard>
        {jobs.slice(0, MAX_LISTED_JOB_COUNT).map((job) => (
          <Row key={job.id} gap="md">
            <PlanThumbnail plan={getPlan(job)} size={44} />
            <Column isFlexible>
              <ListRow title={getJobTitle(job)} detail={getJobSubtitle(job)} />
            </Column>
          </Row>
        ))}
        {hiddenCount > 0 && (
          <Text variant="caption" color="textMuted" style={styles.hiddenCount}>
            And {formatNumber(hiddenCount, 0)} more
          </Text>
        )}
        {children}
      </ListCard>
    </Section>
  );
}

type Props = {
  fileName: string;
  archive: Archive;
  groups: JobGroups;
  onImport: (jobs: Job[]) => void;
  onClose: () => void;
};

/** Shows what an import would add, and offers to keep both of each job that is already here. */
export function ImportReview({
  fileName,
  archive,
  groups,
  onImport,
  onClose,
}: Props): ReactElement {
  const [keepsBoth, setKeepsBoth] = useState({ different: true, identical: false });
  const settingChanges = listSettingChanges(archive.settings);
  const jobs = [
    ...groups.new,
    ...(keepsBoth.different ? groups.different : []),
    ...(keepsBoth.identical ? groups.identical : []),
  ];
  const hasAdditions = jobs.length > 0 || settingChanges.some(({ addedCount }) => addedCount > 0);
  useAnnouncement(hasAdditions ? 'Ready to import' : 'Nothing new to import');

  const renderSwitch = (name: keyof typeof keepsBoth, title: string): ReactElement => (
    <SwitchRow
      title={title}
      detail={keepsBoth[name] ? 'Added as another option' : 'Skipped'}
      value={keepsBoth[name]}
      onChange={(value) => setKeepsBoth({ ...keepsBoth, [name]: value })}
    />
  );
  const importLabel =
    jobs.length > 0 ? `Import ${formatCount(jobs.length, 'job')}` : 'Import settings';
  const footer = hasAdditions ? (
    <Button label={importLabel} icon={Download} onPress={() => onImport(jobs)} />
  ) : (
    <Button label="Done" onPress={onClose} />
  );
  return (
    <Screen header={<ScreenHeader title="Import" onBack={onClose} />} footer={footer}>
      <ArchiveCard
        fileName={fileName}
        detail={`Made ${formatLongDate(new Date(archive.createdAt))}`}
      />
      <JobGroup title="New" jobs={groups.new} />
      <JobGroup title="Already here, with differences" jobs={groups.different}>
        {renderSwitch('different', 'Keep both versions')}
      </JobGroup>
      <JobGroup title="Already here, the same" jobs={groups.identical}>
        {renderSwitch('identical', 'Keep both copies')}
      </JobGroup>
      {settingChanges.length > 0 && (
        <Section title="Settings">
          <ListCard>
            {settingChanges.map((change) => {
              const { icon, title } = SETTING_LABELS[change.kind];
              return (
                <ListRow
                  key={change.kind}
                  icon={icon}
                  title={title}
                  detail={describeSettingChange(change)}
                />
              );
            })}
          </ListCard>
        </Section>
      )}
      <Text variant="caption" color="textMuted" isCentered>
        {hasAdditions ? 'Nothing on this device is replaced.' : 'Nothing new to import.'}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({ hiddenCount: { paddingVertical: SPACING.md } });

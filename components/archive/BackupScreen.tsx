import Archive from 'lucide-react-native/icons/archive';
import Download from 'lucide-react-native/icons/download';
import Fence from 'lucide-react-native/icons/fence';
import Share from 'lucide-react-native/icons/share';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { EmptyState, LoadingState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { FailureNotice, useAction } from '@/components/ui/useAction';
import { ARCHIVES_DIRECTORY } from '@/lib/jobs/archive/format';
import {
  countSettings,
  listSettings,
  type Setting,
  SETTING_KINDS,
} from '@/lib/jobs/archive/settings';
import { getBackupContents } from '@/lib/jobs/archive/writeArchive';
import { useJobStore } from '@/lib/jobs/store';
import { useServices } from '@/lib/services/context';
import { formatCount, formatNumber } from '@/lib/text/format';
import { createId } from '@/lib/utils/createId';

import { ExportScreen } from './ExportScreen';
import { ImportScreen, type PickedFile } from './ImportScreen';
import { SETTING_LABELS } from './settingLabels';

const TEXTS = {
  progressTitle: 'Making your backup',
  readyTitle: 'Now save it somewhere safe',
  readyMessage: 'Choose a cloud drive or a computer. Anyone with the file can read it.',
};

const PICK_FAILURES = {
  pick: {
    title: 'Couldn’t open that file',
    message: 'Check that it has downloaded and that this device has space.',
  },
};

function renderCount(count: number): ReactElement {
  return (
    <Text color="textMuted" isTabular style={styles.count}>
      {formatNumber(count, 0)}
    </Text>
  );
}

function BackupContents({
  jobCount,
  settings,
}: {
  jobCount: number;
  settings: Setting[];
}): ReactElement {
  return (
    <ListCard>
      <ListRow
        icon={Fence}
        title="Jobs"
        detail="With photos and files"
        trailing={renderCount(jobCount)}
      />
      {SETTING_KINDS.map((kind) => {
        const { icon, title, isCounted } = SETTING_LABELS[kind];
        const count = countSettings(settings, kind);
        return (
          count > 0 && (
            <ListRow
              key={kind}
              icon={icon}
              title={title}
              trailing={isCounted && renderCount(count)}
            />
          )
        );
      })}
    </ListCard>
  );
}

export function BackupScreen(): ReactElement {
  const { files, pickers } = useServices();
  const isLoaded = useJobStore((state) => state.isLoaded);
  const jobCount = useJobStore((state) => state.jobsById.size);
  const unreadableCount = useJobStore((state) => state.unreadableJobs.length);
  const { pendingName, failure, runAction } = useAction(PICK_FAILURES);
  const [pickedFile, setPickedFile] = useState<PickedFile | null>(null);

  const pickArchive = (): Promise<void> =>
    runAction('pick', async () => {
      setPickedFile(null);
      const path = `${ARCHIVES_DIRECTORY}/${createId()}.zip`;
      const picked = await pickers.pickFile(path);
      if (picked) setPickedFile({ path, name: picked.name });
    });

  if (pickedFile) {
    return (
      <ImportScreen
        file={pickedFile}
        onChooseAnother={pickArchive}
        onClose={() => setPickedFile(null)}
      />
    );
  }

  const settings = listSettings();
  const isEmpty = jobCount + settings.length === 0;
  const renderFooter = (startExport: () => void): ReactElement => (
    <>
      {!isEmpty && (
        <Button
          label="Back up everything"
          icon={Share}
          maxFontScale={1.5}
          isDisabled={pendingName !== undefined}
          onPress={startExport}
        />
      )}
      <Button
        label="Import"
        icon={Download}
        variant={isEmpty ? 'primary' : 'secondary'}
        maxFontScale={1.5}
        isBusy={pendingName !== undefined}
        onPress={pickArchive}
      />
    </>
  );
  return (
    <ExportScreen
      title="Back up and import"
      texts={TEXTS}
      getContents={() => getBackupContents(files)}
      renderFooter={(startExport) => isLoaded && renderFooter(startExport)}
    >
      <FailureNotice failure={failure} />
      {unreadableCount > 0 && (
        <Notice
          tone="check"
          icon={TriangleAlert}
          title={`${formatCount(unreadableCount, 'job')} can’t be opened`}
          message="A backup holds only jobs that open."
        />
      )}
      {!isLoaded && <LoadingState message="Opening your plans…" />}
      {isLoaded && (
        <EmptyState
          icon={isEmpty ? Download : Archive}
          title={isEmpty ? 'Bring your jobs here' : 'All your work in one file'}
          message={
            isEmpty
              ? 'Import a backup, or a job that someone sent you.'
              : 'For safekeeping, or a new phone.'
          }
        >
          {!isEmpty && <BackupContents jobCount={jobCount} settings={settings} />}
        </EmptyState>
      )}
    </ExportScreen>
  );
}

const styles = StyleSheet.create({ count: { flexShrink: 0 } });

import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { PlanView } from '@/components/plan/PlanView';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { FailureNotice, useAction } from '@/components/ui/useAction';
import { usePhotoPicker } from '@/components/ui/usePhotoPicker';
import { addPhoto, MAX_PHOTO_COUNT } from '@/lib/jobs/documentEdits';
import type { Job } from '@/lib/model/job';
import { DocumentError } from '@/lib/pdf/documentError';
import { useServices } from '@/lib/services/context';

import { PhotoCard } from './PhotoCard';

const LIMIT_MESSAGE = `A job holds ${MAX_PHOTO_COUNT} photos. Remove one to add another.`;

const SOURCE_BUTTONS = [
  { source: 'library', label: 'Library', icon: Images, variant: 'secondary' },
  { source: 'camera', label: 'Camera', icon: Camera, variant: 'primary' },
] as const;

const FAILURES = {
  camera: {
    title: 'Couldn’t add the photo',
    message: 'The camera isn’t available, or this device is out of space.',
  },
  library: {
    title: 'Couldn’t add every photo',
    message: 'A picture couldn’t be read, or this device is out of space.',
  },
};

export function PhotosScreen({ job }: { job: Job }): ReactElement {
  const { files } = useServices();
  const { pendingName, failure, runAction } = useAction(FAILURES);
  const { photos } = job.documents;
  const remainingCount = MAX_PHOTO_COUNT - photos.length;

  const addPhotos = async (jpegs: Uint8Array[]): Promise<void> => {
    for (const jpeg of jpegs.slice(0, remainingCount)) await addPhoto(job.id, jpeg, files);
    // Some Android pickers ignore the selection limit.
    if (jpegs.length > remainingCount) throw new DocumentError(LIMIT_MESSAGE);
  };
  const { pickPhotos, denialNotice } = usePhotoPicker({
    purpose: 'photo',
    maxCount: remainingCount,
    addPhotos,
    runAction,
  });

  const footer = (
    <>
      <FailureNotice failure={failure} />
      {denialNotice}
      <Row gap="sm" isWrapping>
        {SOURCE_BUTTONS.map(({ source, ...buttonProps }) => (
          <Button
            key={source}
            {...buttonProps}
            isBusy={pendingName === source}
            isDisabled={remainingCount <= 0 || (pendingName ?? source) !== source}
            onPress={() => pickPhotos(source)}
            style={styles.action}
          />
        ))}
      </Row>
      <Text variant="caption" color="textMuted" isCentered maxFontSizeMultiplier={1.4}>
        {remainingCount > 0
          ? `${photos.length} of ${MAX_PHOTO_COUNT} photos · Location data is removed`
          : LIMIT_MESSAGE}
      </Text>
    </>
  );

  return (
    <Screen header={<ScreenHeader title="Photos" />} aside={<PlanView job={job} />} footer={footer}>
      {photos.length === 0 ? (
        <EmptyState
          icon={Camera}
          title="No photos yet"
          message="Show where the fence will go, or the style you have in mind."
        />
      ) : (
        <Row gap="md" isWrapping isJustified style={styles.grid}>
          {photos.map((photo, index) => (
            <PhotoCard key={photo.id} jobId={job.id} photo={photo} photoNumber={index + 1} />
          ))}
        </Row>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 }, grid: { alignItems: 'flex-start' } });

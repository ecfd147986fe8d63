import ImageOff from 'lucide-react-native/icons/image-off';
import { memo, type ReactElement } from 'react';
import { Image, useWindowDimensions } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { Column, Row } from '@/components/ui/Stack';
import { setPhotoCaption } from '@/lib/jobs/documentEdits';
import type { Photo } from '@/lib/model/documents';
import { getJobFilePath } from '@/lib/model/jobFiles';
import { useServices } from '@/lib/services/context';
import { createStylesHook } from '@/lib/theme/hooks';
import { RADIUS, SPACING } from '@/lib/theme/tokens';

import { RemoveFileButton } from './RemoveFileButton';

/** What fits beside the photo on its page. */
const MAX_CAPTION_LENGTH = 300;
/** The window width at which the pane beside the plan holds two cards. */
const MIN_TWO_COLUMN_WIDTH = 1000;

type Props = { jobId: string; photo: Photo; photoNumber: number };

export const PhotoCard = memo(function PhotoCard({
  jobId,
  photo,
  photoNumber,
}: Props): ReactElement {
  const styles = useStyles();
  const isHalfWidth = useWindowDimensions().width >= MIN_TWO_COLUMN_WIDTH;
  const { files } = useServices();
  const path = getJobFilePath(jobId, photo.fileName);
  const isAtLimit = photo.caption.length >= MAX_CAPTION_LENGTH;
  return (
    <Card style={[styles.card, { width: isHalfWidth ? '48.5%' : '100%' }]}>
      {files.hasFile(path) ? (
        <Image
          accessible
          aria-label={`Photo ${photoNumber}`}
          source={{ uri: files.getUri(path) }}
          resizeMode="contain"
          style={styles.image}
        />
      ) : (
        <Notice
          tone="check"
          icon={ImageOff}
          title={`Photo ${photoNumber} is missing`}
          message="The PDF leaves it out. Remove it and add it again."
        />
      )}
      <Row gap="xs">
        <Column isFlexible>
          <Field
            label={`Caption for photo ${photoNumber}`}
            isLabelHidden
            placeholder={`Caption for photo ${photoNumber}`}
            value={photo.caption}
            maxLength={MAX_CAPTION_LENGTH}
            hint={isAtLimit ? `A caption holds ${MAX_CAPTION_LENGTH} characters.` : undefined}
            multiline
            submitBehavior="blurAndSubmit"
            returnKeyType="done"
            onChangeText={(caption) => setPhotoCaption(jobId, photo.id, caption)}
          />
        </Column>
        <RemoveFileButton
          jobId={jobId}
          fileName={photo.fileName}
          displayName={`photo ${photoNumber}`}
        />
      </Row>
    </Card>
  );
});

const useStyles = createStylesHook((colors) => ({
  card: { paddingHorizontal: SPACING.sm, paddingVertical: SPACING.sm, gap: SPACING.sm },
  image: {
    width: '100%',
    aspectRatio: 4 / 3,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surfaceMuted,
  },
}));

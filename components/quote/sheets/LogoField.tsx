import ImagePlus from 'lucide-react-native/icons/image-plus';
import { type ReactElement, useState } from 'react';
import { Image } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Stack';
import { FailureNotice, useAction } from '@/components/ui/useAction';
import { usePhotoPicker } from '@/components/ui/usePhotoPicker';
import { PRINT_COLORS } from '@/lib/drawing/printColors';
import { useServices } from '@/lib/services/context';
import { createStylesHook } from '@/lib/theme/hooks';
import { RADIUS } from '@/lib/theme/tokens';
import { createId } from '@/lib/utils/createId';

const FAILURES = { pick: { title: 'Couldn’t add the logo', message: 'Try another picture.' } };

type Props = { savedUri: string | undefined; onChange: (jpeg: Uint8Array | null) => void };

/** A picked logo stays in the cache until its sheet is saved. */
export function LogoField({ savedUri, onChange }: Props): ReactElement {
  const styles = useStyles();
  const { cache } = useServices();
  const { pendingName, failure, runAction } = useAction(FAILURES);
  const [uri, setUri] = useState(savedUri);
  const showLogo = async (jpegs: Uint8Array[]): Promise<void> => {
    const path = `logos/${createId()}.jpg`;
    await cache.writeBytes(path, jpegs[0]);
    setUri(cache.getUri(path));
    onChange(jpegs[0]);
  };
  const { pickPhotos, denialNotice } = usePhotoPicker({
    purpose: 'logo',
    maxCount: 1,
    addPhotos: showLogo,
    runAction: (_, action) => runAction('pick', action),
  });
  const pickLogo = (): Promise<void> => pickPhotos('library');
  const removeLogo = (): void => {
    setUri(undefined);
    onChange(null);
  };
  return (
    <>
      {uri ? (
        <Row gap="sm" isWrapping>
          <Image
            accessible
            source={{ uri }}
            resizeMode="contain"
            aria-label="Your logo"
            style={styles.logo}
          />
          <Button
            label="Change"
            accessibilityLabel="Change logo"
            variant="secondary"
            isCompact
            isBusy={pendingName === 'pick'}
            onPress={pickLogo}
          />
          <Button
            label="Remove"
            accessibilityLabel="Remove logo"
            variant="plain"
            isCompact
            onPress={removeLogo}
          />
        </Row>
      ) : (
        <Button
          label="Add a logo"
          icon={ImagePlus}
          variant="secondary"
          isBusy={pendingName === 'pick'}
          onPress={pickLogo}
        />
      )}
      {denialNotice}
      <FailureNotice failure={failure} />
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  logo: {
    width: 96,
    height: 64,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: PRINT_COLORS.paper,
  },
}));

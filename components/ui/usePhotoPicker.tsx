import { usePathname } from 'expo-router';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';

import { DocumentError } from '@/lib/pdf/documentError';
import { useServices } from '@/lib/services/context';
import type { PhotoPurpose } from '@/lib/services/photoFormat';
import type { PermissionDenial, PhotoSource, PickedPhotos } from '@/lib/services/types';
import { formatCount } from '@/lib/text/format';

import { PermissionNotice } from './PermissionNotice';
import { takeRecoveredPick, trackPhotoRequest } from './photoRecovery';

const DENIALS = {
  camera: {
    title: 'Camera access is off',
    message: 'Allow it to take a photo, or choose one from your library.',
  },
  library: {
    title: 'Photo access is off',
    message: 'Allow it to choose a photo, or take one with the camera.',
  },
};

type Options = {
  purpose: PhotoPurpose;
  maxCount: number;
  /** Receives the readable photos. It is not called with none. */
  addPhotos: (jpegs: Uint8Array[]) => Promise<void>;
  /** From `useAction`. The action throws a `DocumentError` if any photo was unreadable. */
  runAction: (source: PhotoSource, action: () => Promise<void>) => Promise<void>;
};

type PhotoPicker = {
  pickPhotos: (source: PhotoSource) => Promise<void>;
  denialNotice?: ReactElement;
};

/** Also adds the photos of a pick that this screen began before the app was destroyed. */
export function usePhotoPicker({ purpose, maxCount, addPhotos, runAction }: Options): PhotoPicker {
  const { pickers } = useServices();
  const pathname = usePathname();
  const [denial, setDenial] = useState<PermissionDenial & { source: PhotoSource }>();

  const addResult = async ({ photos, unreadableCount }: PickedPhotos): Promise<void> => {
    if (photos.length > 0) await addPhotos(photos);
    if (unreadableCount > 0) {
      throw new DocumentError(`${formatCount(unreadableCount, 'picture')} couldn’t be read.`);
    }
  };

  const addRecoveredPhotos = useEffectEvent((screenPathname: string) => {
    const pick = takeRecoveredPick(screenPathname);
    if (pick) void runAction(pick.source, () => addResult(pick.result));
  });
  useEffect(() => addRecoveredPhotos(pathname), [pathname]);

  return {
    pickPhotos: (source) =>
      runAction(source, async () => {
        setDenial(undefined);
        const result = await trackPhotoRequest({ pathname, source, purpose }, () =>
          pickers.pickPhotos(source, maxCount, purpose),
        );
        if (result.status === 'denied') setDenial({ ...result, source });
        else await addResult(result);
      }),
    denialNotice: denial && (
      <PermissionNotice {...DENIALS[denial.source]} canAskAgain={denial.canAskAgain} />
    ),
  };
}

import { type ReactElement, useState } from 'react';

import { DocumentError } from '@/lib/pdf/documentError';
import { useServices } from '@/lib/services/context';
import type { PermissionDenial, PhotoSource, PickerService } from '@/lib/services/types';
import { formatCount } from '@/lib/text/format';

import { PermissionNotice } from './PermissionNotice';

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

type PhotoPicker = {
  /** Passes the readable photos to `addPhotos`, then throws a `DocumentError` if any was not. */
  pickPhotos: (
    addPhotos: (jpegs: Uint8Array[]) => Promise<void>,
    ...options: Parameters<PickerService['pickPhotos']>
  ) => Promise<void>;
  denialNotice?: ReactElement;
};

export function usePhotoPicker(): PhotoPicker {
  const { pickers } = useServices();
  const [denial, setDenial] = useState<PermissionDenial & { source: PhotoSource }>();
  return {
    async pickPhotos(addPhotos, ...options) {
      setDenial(undefined);
      const result = await pickers.pickPhotos(...options);
      if (result.status === 'denied') return setDenial({ ...result, source: options[0] });
      await addPhotos(result.photos);
      if (result.unreadableCount > 0) {
        const countText = formatCount(result.unreadableCount, 'picture');
        throw new DocumentError(`${countText} couldn’t be read.`);
      }
    },
    denialNotice: denial && (
      <PermissionNotice {...DENIALS[denial.source]} canAskAgain={denial.canAskAgain} />
    ),
  };
}

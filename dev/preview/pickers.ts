import { getDownscaledSize, PHOTO_JPEG_QUALITY } from '@/lib/services/photoFormat';
import type { PickerService } from '@/lib/services/types';

function chooseFiles(accept: string, multiple: boolean): Promise<File[]> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept,
      multiple,
    });
    input.addEventListener('change', () => resolve(Array.from(input.files ?? [])));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

async function encodePhoto(file: File): Promise<Uint8Array> {
  const bitmap = await createImageBitmap(file);
  const { width, height } = getDownscaledSize(bitmap);
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, width, height);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: PHOTO_JPEG_QUALITY });
  return new Uint8Array(await blob.arrayBuffer());
}

export const pickers: PickerService = {
  async pickPhotos(source, maxCount) {
    const files = await chooseFiles('image/*', source === 'library');
    return {
      status: 'picked',
      photos: await Promise.all(files.slice(0, maxCount).map(encodePhoto)),
    };
  },

  async pickPdf() {
    const [file] = await chooseFiles('application/pdf', false);
    if (!file) return null;
    return {
      name: file.name,
      sizeBytes: file.size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    };
  },
};

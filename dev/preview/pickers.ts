import {
  encodePhotos,
  getDownscaledSize,
  PHOTO_FORMATS,
  type PhotoPurpose,
} from '@/lib/services/photoFormat';
import type { FileService, PickerService } from '@/lib/services/types';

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

async function encodePhoto(file: File, purpose: PhotoPurpose): Promise<Uint8Array> {
  const { maxEdgePixels, jpegQuality } = PHOTO_FORMATS[purpose];
  const bitmap = await createImageBitmap(file);
  const { width, height } = getDownscaledSize(bitmap, maxEdgePixels);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d') as OffscreenCanvasRenderingContext2D;
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.drawImage(bitmap, 0, 0, width, height);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: jpegQuality });
  return new Uint8Array(await blob.arrayBuffer());
}

async function isCameraDenied(): Promise<boolean> {
  return (await navigator.permissions.query({ name: 'camera' })).state === 'denied';
}

export const createPickers = (cache: FileService): PickerService => ({
  async pickPhotos(source, maxCount, purpose) {
    if (source === 'camera' && (await isCameraDenied()))
      return { status: 'denied', canAskAgain: false };
    const files = await chooseFiles('image/*', source === 'library');
    return encodePhotos(files.slice(0, maxCount), (file) => encodePhoto(file, purpose));
  },

  recoverPhotos: async () => null,

  async pickPdf() {
    const [file] = await chooseFiles('application/pdf', false);
    if (!file) return null;
    return {
      name: file.name,
      sizeBytes: file.size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    };
  },

  async pickFile(path) {
    const [file] = await chooseFiles('', false);
    if (!file) return null;
    await cache.writeBytes(path, new Uint8Array(await file.arrayBuffer()));
    return { name: file.name };
  },
});

import * as DocumentPicker from 'expo-document-picker';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { getDownscaledSize, PHOTO_JPEG_QUALITY } from '../photoFormat';
import type { PickerService } from '../types';
import { consumeTemporaryFile } from './files';

/** Decoding applies the EXIF orientation, and encoding writes none of the original metadata. */
async function encodePhoto(uri: string): Promise<Uint8Array> {
  const context = ImageManipulator.manipulate(uri);
  const original = await context.renderAsync();
  const downscaled = await context.resize(getDownscaledSize(original)).renderAsync();
  const result = await downscaled.saveAsync({
    format: SaveFormat.JPEG,
    compress: PHOTO_JPEG_QUALITY,
  });
  for (const nativeObject of [original, downscaled, context]) nativeObject.release();
  return consumeTemporaryFile(result.uri);
}

/** Encodes `assets`, then deletes the picker's cached copies, which may hold a location. */
async function consumePickedPhotos(assets: ImagePicker.ImagePickerAsset[]): Promise<Uint8Array[]> {
  try {
    const photos: Uint8Array[] = [];
    // One at a time, since a decoded camera image takes tens of megabytes.
    for (const { uri } of assets) photos.push(await encodePhoto(uri));
    return photos;
  } finally {
    // For a file of unknown type, Android returns the user's original as a content: URI.
    for (const { uri } of assets) if (uri.startsWith('file:')) new File(uri).delete();
  }
}

export const pickers: PickerService = {
  async pickPhotos(source, maxCount) {
    // The system photo picker needs no permission.
    if (source === 'camera') {
      const { granted, canAskAgain } = await ImagePicker.requestCameraPermissionsAsync();
      if (!granted) return { status: 'denied', canAskAgain };
    }
    const result = await (source === 'camera'
      ? ImagePicker.launchCameraAsync({ mediaTypes: 'images' })
      : ImagePicker.launchImageLibraryAsync({
          mediaTypes: 'images',
          allowsMultipleSelection: true,
          selectionLimit: maxCount,
        }));
    return { status: 'picked', photos: await consumePickedPhotos(result.assets ?? []) };
  },

  async pickPdf() {
    const result = await DocumentPicker.getDocumentAsync({ type: 'application/pdf' });
    if (result.canceled) return null;
    const [{ name, uri }] = result.assets;
    return { name, sizeBytes: new File(uri).size, readBytes: () => consumeTemporaryFile(uri) };
  },
};

import * as DocumentPicker from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { copyAsync } from 'expo-file-system/legacy';
import { ImageManipulator, SaveFormat, type SaveOptions } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';

import { createId } from '@/lib/utils/createId';

import { encodePhotos, getDownscaledSize, PHOTO_FORMATS, type PhotoPurpose } from '../photoFormat';
import type { PickedPhotos, PickerService } from '../types';
import { consumeTemporaryFile } from './files';
import { compositeOnWhite, hasTransparency } from './transparency';

/** Enough to find a transparent background without decoding the whole picture in JavaScript. */
const PROBE_EDGE_PIXELS = 64;

/** Decoding applies the EXIF orientation, and encoding writes none of the original metadata. */
async function saveDownscaled(
  uri: string,
  maxEdgePixels: number,
  options: SaveOptions,
): Promise<Uint8Array> {
  const context = ImageManipulator.manipulate(uri);
  const original = await context.renderAsync();
  const downscaled = await context.resize(getDownscaledSize(original, maxEdgePixels)).renderAsync();
  const result = await downscaled.saveAsync(options);
  for (const nativeObject of [original, downscaled, context]) nativeObject.release();
  return consumeTemporaryFile(result.uri);
}

async function encodePhoto(
  { uri, mimeType }: ImagePicker.ImagePickerAsset,
  purpose: PhotoPurpose,
): Promise<Uint8Array> {
  const { maxEdgePixels, jpegQuality } = PHOTO_FORMATS[purpose];
  const saveJpeg = (sourceUri: string): Promise<Uint8Array> =>
    saveDownscaled(sourceUri, maxEdgePixels, { format: SaveFormat.JPEG, compress: jpegQuality });
  const savePng = (edgePixels: number): Promise<Uint8Array> =>
    saveDownscaled(uri, edgePixels, { format: SaveFormat.PNG });
  if (mimeType === 'image/jpeg' || !hasTransparency(await savePng(PROBE_EDGE_PIXELS)))
    return saveJpeg(uri);

  // Android encodes transparent pixels as black, and the manipulator has no background color.
  const opaqueFile = new File(Paths.cache, `${createId()}.bmp`);
  opaqueFile.write(compositeOnWhite(await savePng(maxEdgePixels)));
  return saveJpeg(opaqueFile.uri).finally(() => opaqueFile.delete());
}

async function consumeAssets(
  assets: ImagePicker.ImagePickerAsset[],
  purpose: PhotoPurpose,
): Promise<PickedPhotos> {
  const picked = await encodePhotos(assets, (asset) => encodePhoto(asset, purpose));
  // The picker's cached copies may hold a location. A content: URI is the user's original.
  for (const { uri } of assets) if (uri.startsWith('file:')) new File(uri).delete();
  return picked;
}

/** Copies the file at an Android content `uri`, off the UI thread. */
async function copyContent(uri: string, destination: File): Promise<void> {
  await new File(uri).copy(destination);
  // A cloud drive may serve a pipe, whose size is 0, and `File.copy` stops at that size.
  // `copyAsync` reads to the end of the stream.
  if (destination.size === 0) await copyAsync({ from: uri, to: destination.uri });
}

export const pickers: PickerService = {
  async pickPhotos(source, maxCount, purpose) {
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
    return consumeAssets(result.assets ?? [], purpose);
  },

  async recoverPhotos(purpose) {
    const result = await ImagePicker.getPendingResultAsync();
    if (result && 'code' in result) throw new Error(`The picker failed with code ${result.code}.`);
    return result?.assets ? consumeAssets(result.assets, purpose) : null;
  },

  async pickPdf() {
    const result = await DocumentPicker.getDocumentAsync({ type: 'application/pdf' });
    if (result.canceled) return null;
    const [{ name, uri }] = result.assets;
    return { name, sizeBytes: new File(uri).size, readBytes: () => consumeTemporaryFile(uri) };
  },

  async pickFile(path) {
    // On Android the picker would copy the file on the UI thread.
    const copyToCacheDirectory = Platform.OS !== 'android';
    // Mail and cloud apps label a zip file with several media types, so none is filtered out.
    const result = await DocumentPicker.getDocumentAsync({ type: '*/*', copyToCacheDirectory });
    if (result.canceled) return null;
    const [{ name, uri }] = result.assets;
    const destination = new File(Paths.cache, path);
    destination.parentDirectory.create({ intermediates: true, idempotent: true });
    await (copyToCacheDirectory ? new File(uri).move(destination) : copyContent(uri, destination));
    return { name };
  },
};

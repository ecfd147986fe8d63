import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

import { FONT_ASSETS } from '../fontAssets';
import type { FontService, FontWeight } from '../types';

async function getFontFile(weight: FontWeight): Promise<File> {
  const { localUri } = await Asset.fromModule(FONT_ASSETS[weight]).downloadAsync();
  if (!localUri) throw new Error(`The font asset for weight "${weight}" has no localUri.`);
  return new File(localUri);
}

export const fonts: FontService = {
  readBytes: async (weight) => (await getFontFile(weight)).bytes(),
  readBase64: async (weight) => (await getFontFile(weight)).base64(),
};

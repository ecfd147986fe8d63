import * as Sharing from 'expo-sharing';
import { Share } from 'react-native';

import type { SharingService } from '../types';
import { cache } from './files';

export const sharing: SharingService = {
  sharePdf: (path) =>
    Sharing.shareAsync(cache.getUri(path), { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' }),

  shareFile: (path, { mimeType, uti }) =>
    Sharing.shareAsync(cache.getUri(path), { mimeType, UTI: uti }),

  async shareText(text) {
    await Share.share({ message: text });
  },
};

import * as Print from 'expo-print';
import { Platform } from 'react-native';

import { addPageRule } from '../pageRule';
import type { PrinterService } from '../types';
import { consumeTemporaryFile, files } from './files';

/** iOS rejects with this code when the user closes the print dialog. */
const CANCELLATION_CODE = 'ERR_PRINT_INCOMPLETE';

export const printer: PrinterService = {
  async renderPdf(html, margins) {
    // The default page is US Letter. iOS reads margins from the option and Android from CSS.
    // textZoom keeps Android's system font size from reflowing the pages.
    const options =
      Platform.OS === 'ios'
        ? { html, margins }
        : { html: addPageRule(html, margins), textZoom: 100 };
    const { uri } = await Print.printToFileAsync(options);
    return consumeTemporaryFile(uri);
  },

  async printFile(path) {
    await Print.printAsync({ uri: files.getUri(path) }).catch((error: { code?: string }) => {
      if (error.code !== CANCELLATION_CODE) throw error;
    });
  },
};

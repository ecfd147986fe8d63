import * as Print from 'expo-print';
import { Platform } from 'react-native';

import { addPageRule } from '../pageRule';
import type { PrinterService } from '../types';
import { cache, consumeTemporaryFile } from './files';
import { applyTimeout } from './timeout';

/** expo-print never settles if iOS terminates the web view's process, as under memory pressure. */
export const RENDER_TIMEOUT_MS = 90_000;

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
    const { uri } = await applyTimeout(Print.printToFileAsync(options), RENDER_TIMEOUT_MS);
    return consumeTemporaryFile(uri);
  },

  async printFile(path) {
    await Print.printAsync({ uri: cache.getUri(path) }).catch((error: { code?: string }) => {
      if (error.code !== CANCELLATION_CODE) throw error;
    });
  },
};

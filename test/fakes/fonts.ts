import { readFileSync } from 'node:fs';

import type { FontService } from '@/lib/services/types';

const FONT_PATHS = {
  regular: 'node_modules/@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf',
  bold: 'node_modules/@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf',
};

/** Reads the real font files from disk. */
export const diskFonts: FontService = {
  readBytes: async (weight) => new Uint8Array(readFileSync(FONT_PATHS[weight])),
  readBase64: async (weight) => readFileSync(FONT_PATHS[weight], 'base64'),
};

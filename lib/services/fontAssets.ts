import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';

import type { FontWeight } from './types';

export const FONT_ASSETS: Record<FontWeight, number> = {
  regular: Inter_400Regular,
  bold: Inter_700Bold,
};

import { type Colors, DARK_COLORS } from '@/lib/theme/colors';
import { useColors } from '@/lib/theme/hooks';
import { memoizeByReference } from '@/lib/utils/memoize';

export type Palette = Colors & {
  isOverImagery: boolean;
  lotLine: string;
  postFill: string;
  noteFill: string;
};

/** `scale` is in points per foot. */
export type LayerProps = { scale: number; palette: Palette };

/** Imagery is dark in either color scheme, so only the labels' surfaces follow the scheme. */
const getImageryPalette = memoizeByReference((colors: Colors): Palette => ({
  ...DARK_COLORS,
  isOverImagery: true,
  surface: colors.surface,
  border: DARK_COLORS.scrim,
  text: colors.text,
  textMuted: DARK_COLORS.text,
  lotLine: DARK_COLORS.lotLineOverImagery,
  postFill: DARK_COLORS.text,
  noteFill: DARK_COLORS.scrim,
}));

const getGridPalette = memoizeByReference((colors: Colors): Palette => ({
  ...colors,
  isOverImagery: false,
  lotLine: colors.text,
  postFill: colors.surface,
  noteFill: colors.background,
}));

export function usePalette(isOverImagery = false): Palette {
  const colors = useColors();
  return isOverImagery ? getImageryPalette(colors) : getGridPalette(colors);
}

import type { Bounds } from '@/lib/geometry/bounds';
import { type Colors, DARK_COLORS, LIGHT_COLORS } from '@/lib/theme/colors';
import { useColors } from '@/lib/theme/hooks';
import { memoizeByReference } from '@/lib/utils/memoize';

export type Palette = Colors & {
  isOverImagery: boolean;
  isOverSurvey?: boolean;
  /** Text that lies directly on a structure or the ground. */
  caption: string;
  lotLine: string;
  gate: string;
  failHighlight: string;
  postFill: string;
};

/** `scale` is in points per foot. */
export type LayerProps = { scale: number; palette: Palette };
/** `bounds` is the part of canvas space that the layer's parent shows. */
export type SvgLayerProps = LayerProps & { bounds: Bounds };

/** Imagery is dark in either color scheme, so only the labels' surfaces follow the scheme. */
const getImageryPalette = memoizeByReference((colors: Colors): Palette => ({
  ...DARK_COLORS,
  isOverImagery: true,
  surface: colors.surface,
  border: DARK_COLORS.scrim,
  text: colors.text,
  textMuted: DARK_COLORS.text,
  caption: DARK_COLORS.text,
  lotLine: DARK_COLORS.lotLineOverImagery,
  gate: DARK_COLORS.text,
  failHighlight: LIGHT_COLORS.fail,
  postFill: DARK_COLORS.text,
}));

const getGridPalette = memoizeByReference((colors: Colors): Palette => ({
  ...colors,
  isOverImagery: false,
  caption: colors.text,
  lotLine: colors.text,
  gate: colors.primary,
  failHighlight: colors.fail,
  postFill: colors.surface,
}));

/** A survey is black on white in either color scheme, so the lot line takes another color. */
const SURVEY_PALETTE: Palette = {
  ...getGridPalette(LIGHT_COLORS),
  isOverSurvey: true,
  lotLine: LIGHT_COLORS.pass,
};

export function usePalette(isOverImagery = false, isOverSurvey = false): Palette {
  const colors = useColors();
  if (isOverSurvey) return SURVEY_PALETTE;
  return isOverImagery ? getImageryPalette(colors) : getGridPalette(colors);
}

/** Over imagery or a survey there is no grid, and fills are translucent. */
export function hasBasemap({ isOverImagery, isOverSurvey = false }: Palette): boolean {
  return isOverImagery || isOverSurvey;
}

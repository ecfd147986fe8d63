import type { TextStyle } from 'react-native';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const RADIUS = { control: 12, button: 14, card: 16, sheet: 24, pill: 999 };
export const MIN_TOUCH_SIZE = 44;
export const BUTTON_HEIGHT = 52;
export const MAX_FONT_SCALE = 2;
export const MAX_CONTENT_WIDTH = 640;
export const TWO_PANE_MIN_WIDTH = 700;
export const FLOATING_SHADOW = '0 2px 12px rgba(23, 33, 28, 0.12)';

export const FONT_FAMILY = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

export const TEXT_STYLES = {
  display: { fontFamily: FONT_FAMILY.bold, fontSize: 30, lineHeight: 36, letterSpacing: -0.6 },
  figure: { fontFamily: FONT_FAMILY.bold, fontSize: 24, lineHeight: 29, letterSpacing: -0.4 },
  title: { fontFamily: FONT_FAMILY.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  heading: { fontFamily: FONT_FAMILY.semibold, fontSize: 17, lineHeight: 22 },
  label: { fontFamily: FONT_FAMILY.semibold, fontSize: 16, lineHeight: 21 },
  item: { fontFamily: FONT_FAMILY.medium, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: FONT_FAMILY.regular, fontSize: 16, lineHeight: 23 },
  caption: { fontFamily: FONT_FAMILY.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: FONT_FAMILY.semibold, fontSize: 13, lineHeight: 18 },
  footnote: { fontFamily: FONT_FAMILY.regular, fontSize: 11, lineHeight: 14 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

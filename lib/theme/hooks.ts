import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';

import { memoizeByReference } from '@/lib/utils/memoize';

import { type Colors, DARK_COLORS, LIGHT_COLORS } from './colors';
import { TWO_PANE_MIN_WIDTH } from './tokens';

/** In text-scaled points. */
const MIN_REGULAR_HEIGHT = 660;

export function useColors(): Colors {
  return useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
}

/** Returns a hook that gives the style sheet for the current color scheme. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (colors: Colors) => Styles,
): () => Styles {
  const getStyles = memoizeByReference(defineStyles);
  return function useStyles() {
    return getStyles(useColors());
  };
}

/** Depends on the window's width alone, so opening the keyboard does not change it. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= TWO_PANE_MIN_WIDTH;
}

/** True for a phone in landscape, a very small phone, or large text. */
export function useIsShort(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_REGULAR_HEIGHT;
}

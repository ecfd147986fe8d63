import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';

import { memoizeByReference } from '@/lib/utils/memoize';

import { type Colors, DARK_COLORS, LIGHT_COLORS } from './colors';
import { TWO_PANE_MIN_WIDTH } from './tokens';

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

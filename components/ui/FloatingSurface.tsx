import type { ComponentProps, ReactElement } from 'react';

import { createStylesHook } from '@/lib/theme/hooks';
import { FLOATING_SHADOW, RADIUS } from '@/lib/theme/tokens';

import { Row } from './Stack';

/** Controls over the canvas grow less than other text, so that the plan stays visible. */
export const OVERLAY_FONT_SCALE = 1.3;

/** A row of controls that floats over the canvas. */
export function FloatingSurface({ style, ...rowProps }: ComponentProps<typeof Row>): ReactElement {
  const styles = useStyles();
  return <Row {...rowProps} style={[styles.surface, style]} />;
}

const useStyles = createStylesHook((colors) => ({
  surface: {
    maxWidth: '100%',
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
    boxShadow: FLOATING_SHADOW,
  },
}));

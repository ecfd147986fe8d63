import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';

import { OVERLAY_FONT_SCALE } from '@/components/ui/FloatingSurface';
import { type CanvasLabel, LABEL_METRICS, type LabelKind } from '@/lib/drawing/canvasLabels/label';
import type { Bounds } from '@/lib/geometry/bounds';
import type { ColorName } from '@/lib/theme/colors';
import { FONT_FAMILY, RADIUS } from '@/lib/theme/tokens';
import { clampNumber } from '@/lib/utils/numbers';

import { hasBasemap, type Palette } from './palette';

const LABEL_COLORS: Record<LabelKind, { text: ColorName; fill?: ColorName; border?: ColorName }> = {
  length: { text: 'text', fill: 'surface', border: 'border' },
  selectedLength: { text: 'onFence', fill: 'fenceStrong' },
  failingLength: { text: 'fail', fill: 'failContainer', border: 'fail' },
  checkedLength: { text: 'check', fill: 'checkContainer', border: 'check' },
  existingLength: { text: 'textMuted', fill: 'background', border: 'border' },
  lotLine: { text: 'primary', fill: 'primaryContainer', border: 'primary' },
  question: { text: 'check', fill: 'checkContainer', border: 'check' },
  note: { text: 'textMuted' },
  zone: { text: 'check' },
  street: { text: 'textMuted' },
};

export function useLabelFontScale(): number {
  return clampNumber(useWindowDimensions().fontScale, 1, OVERLAY_FONT_SCALE);
}

const Label = memo(function Label({
  kind,
  text,
  x,
  y,
  width,
  height,
  rotationRad,
  palette,
}: CanvasLabel & { palette: Palette }): ReactElement {
  const colors = LABEL_COLORS[kind];
  const metrics = LABEL_METRICS[kind];
  const fontScale = height / metrics.height;
  const basemapFill = palette.isOverImagery ? 'scrim' : 'background';
  const fill = colors.fill ?? (hasBasemap(palette) ? basemapFill : undefined);
  const boxStyle = {
    left: x - width / 2,
    top: y - height / 2,
    width,
    height,
    transform: [{ rotate: `${rotationRad}rad` }],
    backgroundColor: fill && palette[fill],
    borderWidth: colors.border ? 1 : 0,
    borderColor: colors.border && palette[colors.border],
  };
  const textStyle = {
    // Wider than the box, so that a platform's own measurement never truncates the text.
    width: width * 2,
    color: palette[colors.text],
    fontSize: metrics.fontSize * fontScale,
    letterSpacing: metrics.letterSpacing * fontScale,
  };
  return (
    <View testID={`label-${text}`} style={[styles.box, boxStyle]}>
      {/* eslint-disable-next-line no-restricted-syntax -- textStyle already applies fontScale. */}
      <Text allowFontScaling={false} style={[styles.text, textStyle]}>
        {text}
      </Text>
    </View>
  );
});

type Props = { labels: CanvasLabel[]; bounds: Bounds; palette: Palette };

/** Positions `labels` in a parent that shows the canvas-space `bounds`. */
export function LabelLayer({ labels, bounds, palette }: Props): ReactElement[] {
  return labels.map((label) => (
    <Label
      key={label.id}
      {...label}
      x={label.x - bounds.minX}
      y={label.y - bounds.minY}
      palette={palette}
    />
  ));
}

const styles = StyleSheet.create({
  box: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  text: { fontFamily: FONT_FAMILY.semibold, textAlign: 'center', includeFontPadding: false },
});

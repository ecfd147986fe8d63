import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';

import { OVERLAY_FONT_SCALE } from '@/components/ui/FloatingSurface';
import { type CanvasLabel, LABEL_METRICS, type LabelKind } from '@/lib/drawing/canvasLabels/label';
import type { Bounds } from '@/lib/geometry/bounds';
import { type CanvasPoint, getDistance } from '@/lib/geometry/point';
import type { ColorName } from '@/lib/theme/colors';
import { FONT_FAMILY, RADIUS } from '@/lib/theme/tokens';
import { clampNumber } from '@/lib/utils/numbers';

import { hasBasemap, type Palette } from './palette';

const LABEL_COLORS: Record<
  LabelKind,
  { text: ColorName | 'caption'; fill?: ColorName; border?: ColorName }
> = {
  length: { text: 'text', fill: 'surface', border: 'border' },
  selectedLength: { text: 'onFence', fill: 'fenceStrong' },
  failingLength: { text: 'fail', fill: 'failContainer', border: 'fail' },
  checkedLength: { text: 'check', fill: 'checkContainer', border: 'check' },
  existingLength: { text: 'textMuted', fill: 'background', border: 'border' },
  lotLine: { text: 'primary', fill: 'primaryContainer', border: 'primary' },
  question: { text: 'check', fill: 'checkContainer', border: 'check' },
  note: { text: 'caption' },
  zone: { text: 'check' },
  street: { text: 'textMuted' },
};

const LEADER_WIDTH = 1;

export function useLabelFontScale(): number {
  return clampNumber(useWindowDimensions().fontScale, 1, OVERLAY_FONT_SCALE);
}

/** A line from a label's `center` to what it names, in the coordinates of the label's parent. */
function Leader({
  center,
  end,
  color,
}: {
  center: CanvasPoint;
  end: CanvasPoint;
  color: string;
}): ReactElement {
  const width = getDistance(center, end);
  const style = {
    left: (center.x + end.x - width) / 2,
    top: (center.y + end.y - LEADER_WIDTH) / 2,
    width,
    backgroundColor: color,
    transform: [{ rotate: `${Math.atan2(end.y - center.y, end.x - center.x)}rad` }],
  };
  return <View style={[styles.leader, style]} />;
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

function toParent({ x, y }: CanvasPoint, { minX, minY }: Bounds): CanvasPoint {
  return { x: x - minX, y: y - minY };
}

/** Positions `labels` in a parent that shows the canvas-space `bounds`. */
export function LabelLayer({ labels, bounds, palette }: Props): ReactElement[] {
  return labels.map((label) => (
    <Label key={label.id} {...label} {...toParent(label, bounds)} palette={palette} />
  ));
}

/** The leader lines of `labels`. It is a layer of its own, so that it can lie under the handles. */
export function LeaderLayer({ labels, bounds, palette }: Props): ReactElement[] {
  return labels.flatMap(({ id, x, y, leaderEnd }) =>
    leaderEnd ? (
      <Leader
        key={id}
        center={toParent({ x, y }, bounds)}
        end={toParent(leaderEnd, bounds)}
        color={palette.textMuted}
      />
    ) : (
      []
    ),
  );
}

const styles = StyleSheet.create({
  box: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  leader: { position: 'absolute', height: LEADER_WIDTH },
  text: { fontFamily: FONT_FAMILY.semibold, textAlign: 'center', includeFontPadding: false },
});

import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import Svg, { Circle, Path, Rect, Text } from 'react-native-svg';

import type { Drawing, Shape, TextShape } from '@/lib/drawing/shapes';
import { FONT_FAMILY } from '@/lib/theme/tokens';

function TextShapeView({ shape }: { shape: TextShape }): ReactElement {
  const { kind, text, isBold, rotationDeg, ...attributes } = shape;
  return (
    <Text
      {...attributes}
      fontFamily={isBold ? FONT_FAMILY.semibold : FONT_FAMILY.regular}
      transform={rotationDeg ? `rotate(${rotationDeg} ${shape.x} ${shape.y})` : undefined}
    >
      {text}
    </Text>
  );
}

function ShapeView({ shape }: { shape: Shape }): ReactElement {
  if (shape.kind === 'text') return <TextShapeView shape={shape} />;
  const { kind, fill = 'none', ...attributes } = shape;
  const Element = { path: Path, circle: Circle, rect: Rect }[kind];
  return <Element fill={fill} {...attributes} />;
}

/** Renders `shapes` inside an existing `Svg`. */
export function ShapeList({ shapes }: { shapes: readonly Shape[] }): ReactElement[] {
  return shapes.map((shape, index) => <ShapeView key={index} shape={shape} />);
}

type Props = {
  drawing: Drawing;
  /** Omit it for a decorative drawing. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

/** Scales `drawing` to the available width, or to the width in `style`. */
export function DrawingView({ drawing, accessibilityLabel, style }: Props): ReactElement {
  const { width, height, shapes } = drawing;
  const isDecorative = accessibilityLabel === undefined;
  return (
    <View
      role="img"
      accessible={!isDecorative}
      aria-hidden={isDecorative}
      aria-label={accessibilityLabel}
      style={[{ width: '100%', aspectRatio: width / height }, style]}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        <ShapeList shapes={shapes} />
      </Svg>
    </View>
  );
}

/** Makes the browser's font size setting act as a phone's text size setting. */
import type { ReactNode } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

type TextComponent = { render: (props: TextProps, ref: unknown) => ReactNode };

const DEFAULT_FONT_SIZE = 16;
const fontScale =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_FONT_SIZE;

for (const component of [Text, TextInput] as unknown as TextComponent[]) {
  const renderUnscaled = component.render;
  component.render = (props, ref) => {
    const scale =
      props.allowFontScaling === false
        ? 1
        : Math.min(fontScale, props.maxFontSizeMultiplier ?? Infinity);
    const { fontSize, lineHeight } = StyleSheet.flatten(props.style ?? {});
    const scaledStyle = {
      fontSize: fontSize && fontSize * scale,
      lineHeight: lineHeight && lineHeight * scale,
    };
    return renderUnscaled({ ...props, style: [props.style, scaledStyle] }, ref);
  };
}

const getUnscaledDimensions = Dimensions.get;
Dimensions.get = (name) => Object.assign(getUnscaledDimensions(name), { fontScale });

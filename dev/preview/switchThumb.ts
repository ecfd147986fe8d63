/** Applies `thumbColor` to a switch that is on, as a phone does. React Native for Web uses teal. */
import type { ReactNode } from 'react';
import { Switch, type SwitchProps } from 'react-native';

type WebSwitchProps = SwitchProps & { activeThumbColor?: SwitchProps['thumbColor'] };

const component = Switch as unknown as {
  render: (props: WebSwitchProps, ref: unknown) => ReactNode;
};
const renderWithDefaultThumb = component.render;
component.render = (props, ref) =>
  renderWithDefaultThumb({ ...props, activeThumbColor: props.thumbColor }, ref);

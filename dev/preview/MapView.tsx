import type { ReactElement } from 'react';
import { View } from 'react-native';

export function MapView(): ReactElement {
  return <View />;
}

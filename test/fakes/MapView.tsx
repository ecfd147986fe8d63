import { View } from 'react-native';

export function FakeMapView(props) {
  return <View testID="map-view" {...props} />;
}

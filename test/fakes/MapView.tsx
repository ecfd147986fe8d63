import { useEffect } from 'react';
import { View } from 'react-native';

/** A map whose tiles never load. */
export function StalledMapView(props) {
  return <View testID="map-view" {...props} />;
}

/** A blank map whose tiles load at once. */
export function FakeMapView(props) {
  const { onTilesLoaded } = props;
  useEffect(() => onTilesLoaded(), [onTilesLoaded]);
  return <StalledMapView {...props} />;
}

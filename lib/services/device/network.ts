import * as Network from 'expo-network';
import { AppState } from 'react-native';

export function subscribeToNetwork(listener: (isOnline: boolean) => void): () => void {
  // On Android, `isConnected` is also false for a working connection of an unknown type.
  const reportState = ({ type }: Network.NetworkState): void =>
    listener(type !== Network.NetworkStateType.NONE);
  const refreshState = (): void => void Network.getNetworkStateAsync().then(reportState);
  refreshState();
  const subscriptions = [
    Network.addNetworkStateListener(reportState),
    // Android can block a background app's network, and expo-network emits nothing when that ends.
    AppState.addEventListener('change', (status) => status === 'active' && refreshState()),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

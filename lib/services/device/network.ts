import * as Network from 'expo-network';

export function subscribeToNetwork(listener: (isOnline: boolean) => void): () => void {
  const reportState = (state: Network.NetworkState): void => listener(state.isConnected !== false);
  void Network.getNetworkStateAsync().then(reportState);
  const subscription = Network.addNetworkStateListener(reportState);
  return () => subscription.remove();
}

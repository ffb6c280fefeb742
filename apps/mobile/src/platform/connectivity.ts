import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

/** Calls `retry` whenever the server may have become reachable. Only our own server is ever asked. */
export function onNetworkReturn(serverUrl: string, retry: () => void): () => void {
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}/health`,
    reachabilityTest: (response) => Promise.resolve(response.ok),
    useNativeReachability: false,
  });
  const stopListening = NetInfo.addEventListener(({ isConnected }) => isConnected && retry());
  const foreground = AppState.addEventListener('change', (state) => state === 'active' && retry());
  return () => {
    stopListening();
    foreground.remove();
  };
}

export function onNetworkReturn(_serverUrl: string, retry: () => void) {
  addEventListener('online', retry);
  return () => removeEventListener('online', retry);
}

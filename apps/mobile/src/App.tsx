import { createClient } from '@kosher/sdk/client';
import { useFonts } from 'expo-font';
import { useEffect, useMemo, useState } from 'react';
import { Provider } from 'react-redux';
import { Root } from './navigation/Root';
import { defaultServerUrl } from './platform/address';
import { tokenStore } from './platform/token-store';
import { createStore, useStored, type Store } from './store';
import { savedPreferences } from './store/preferences';
import { fontFiles } from './themes/font-files';

function Connected() {
  const serverUrl = useStored((state) => state.preferences.serverUrl) ?? defaultServerUrl;
  const client = useMemo(() => createClient(serverUrl, tokenStore), [serverUrl]);
  return <Root key={serverUrl} client={client} />;
}

export function App() {
  const [fontsLoaded, fontsFailed] = useFonts(fontFiles);
  const [store, setStore] = useState<Store>();
  useEffect(() => void savedPreferences.load().then((saved) => setStore(createStore(saved))), []);
  if (!store || !(fontsLoaded || fontsFailed)) return null;
  return (
    <Provider store={store}>
      <Connected />
    </Provider>
  );
}

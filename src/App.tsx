import { useState } from 'react';
import { Provider } from 'react-redux';
import { ServicesContext } from './hooks/useServices';
import { AppShell } from './navigation/AppShell';
import { createAppStore, type AppStore } from './redux/store';
import type { Services } from './services';

export interface AppProps {
  services: Services;
  /** Default: a new store on `services`. */
  store?: AppStore;
}

export function App({ services, store: initialStore }: AppProps) {
  const [store] = useState(() => initialStore ?? createAppStore(services));
  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <AppShell />
      </Provider>
    </ServicesContext>
  );
}

import { type ReactNode, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import OverlayProvider from '@app/components/OverlayProvider';
import { FEATURES } from '@app/features';
import RootNavigator from '@app/navigation/RootNavigator';
import type { AppStore } from '@app/redux';
import { startStore } from '@app/redux/startStore';
import { type Services, ServicesContext } from '@app/services';
import { SystemThemeProvider } from '@app/theme';

export default function App({ services }: { services: Services }): ReactNode {
  const [store, setStore] = useState<AppStore>();

  useEffect(() => {
    const startup = startStore(services, FEATURES);
    void startup.then(runningStore => setStore(runningStore.store));
    return () => void startup.then(runningStore => runningStore.stop());
  }, [services]);

  if (!store) return null;
  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <SystemThemeProvider>
              <OverlayProvider>
                <RootNavigator />
                {FEATURES.map(
                  ({ RootComponent }, index) =>
                    RootComponent && <RootComponent key={index} />,
                )}
              </OverlayProvider>
            </SystemThemeProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </Provider>
    </ServicesContext>
  );
}

import type { PropsWithChildren } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { Provider } from 'react-redux';

import { AppearanceProvider } from '@/components/providers/AppearanceProvider';
import { ServicesContext } from '@/hooks/useServices';
import type { AppStore } from '@/redux/types';
import type { Services } from '@/types/services';

type AppProvidersProps = PropsWithChildren<{ services: Services; store: AppStore }>;

/** The providers that do not depend on navigation. */
export function AppProviders({ services, store, children }: AppProvidersProps) {
  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <GestureHandlerRootView>
          <KeyboardProvider>
            <AppearanceProvider>{children}</AppearanceProvider>
          </KeyboardProvider>
        </GestureHandlerRootView>
      </Provider>
    </ServicesContext>
  );
}

import { useState, type PropsWithChildren } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { Provider } from 'react-redux';

import { AppearanceProvider } from '@/components/providers/AppearanceProvider';
import { createDeferredAction, DeferredActionContext } from '@/hooks/useDeferredAction';
import { ServicesContext } from '@/hooks/useServices';
import type { AppStore } from '@/redux/types';
import type { Services } from '@/types/services';

type AppProvidersProps = PropsWithChildren<{ services: Services; store: AppStore }>;

/** The providers that do not depend on navigation. */
export function AppProviders({ services, store, children }: AppProvidersProps) {
  const [deferredAction] = useState(createDeferredAction);
  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <GestureHandlerRootView>
          <KeyboardProvider>
            <AppearanceProvider>
              <DeferredActionContext value={deferredAction}>{children}</DeferredActionContext>
            </AppearanceProvider>
          </KeyboardProvider>
        </GestureHandlerRootView>
      </Provider>
    </ServicesContext>
  );
}

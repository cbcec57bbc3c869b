import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';

import { AppProviders } from '@/components/providers/AppProviders';
import { useInitializedStore } from '@/hooks/useInitializedStore';
import { LaunchGate } from '@/screens/root/LaunchGate';
import type { Services } from '@/types/services';

const routeContext = require.context('./app');

void SplashScreen.preventAutoHideAsync();

export function Root({ services }: { services: Services }) {
  const store = useInitializedStore(services);

  return (
    <AppProviders services={services} store={store}>
      <LaunchGate>
        <ExpoRoot context={routeContext} />
      </LaunchGate>
    </AppProviders>
  );
}

import { registerRootComponent } from 'expo';

import { createDeviceServices } from '@/lib/services/deviceServices';
import { parseReleaseSettings } from '@/lib/parseReleaseSettings';
import { Root } from '@/Root';

const services = createDeviceServices(
  parseReleaseSettings({
    EXPO_PUBLIC_API_URL: process.env.EXPO_PUBLIC_API_URL,
    EXPO_PUBLIC_SENTRY_DSN: process.env.EXPO_PUBLIC_SENTRY_DSN,
  }),
);

function App() {
  return <Root services={services} />;
}

registerRootComponent(App);

import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { useEffect, useState } from 'react';

import { createDevelopmentServices } from '@/dev/createDevelopmentServices';
import { Root } from '@/Root';
import type { Services } from '@/types/services';

const servicesPromise = createDevelopmentServices();

function DevelopmentApp() {
  const [services, setServices] = useState<Services>();
  useEffect(() => void servicesPromise.then(setServices), []);
  return services && <Root services={services} />;
}

registerRootComponent(DevelopmentApp);

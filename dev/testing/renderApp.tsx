import path from 'node:path';

import { act, render } from '@testing-library/react-native';
import { ExpoRoot, useUnstableGlobalHref } from 'expo-router';
import { inMemoryContext, requireContext } from 'expo-router/internal/testing';
import type { ComponentProps, PropsWithChildren, ReactElement } from 'react';

import { AppProviders } from '@/components/providers/AppProviders';
import { registerCleanup } from '@/dev/testing/cleanups';
import { startTestApp, type TestAppOptions } from '@/dev/testing/startTestApp';
import type { AppStore } from '@/redux/types';
import { RootLayout } from '@/screens/root/RootLayout';

type RouteContext = ComponentProps<typeof ExpoRoot>['context'];

interface RenderOptions extends TestAppOptions {
  /** Runs after the launch and before the first render, to save records. */
  prepareStore?(store: AppStore): unknown;
}

async function renderRoutes(context: RouteContext, initialUrl: string, options: RenderOptions) {
  const app = await startTestApp(options);
  await options.prepareStore?.(app.store);
  let currentUrl = initialUrl;

  function UrlRecorder({ children }: PropsWithChildren) {
    currentUrl = useUnstableGlobalHref();
    return children;
  }

  const { unmount } = render(
    <AppProviders services={app.services} store={app.store}>
      <ExpoRoot context={context} location={initialUrl} wrapper={UrlRecorder} />
    </AppProviders>,
  );
  registerCleanup(unmount);

  return {
    ...app,
    getUrl: () => currentUrl,
    setOnline: (isOnline: boolean) => act(async () => app.setOnline(isOnline)),
  };
}

/** Renders the app with all of its routes. */
export function renderApp(initialUrl = '/', options: RenderOptions = {}) {
  return renderRoutes(requireContext(path.resolve(__dirname, '../../app')), initialUrl, options);
}

/** Renders `element` as the only screen. Every other route is blank. */
export function renderScreen(element: ReactElement, options: RenderOptions = {}) {
  const routes = { _layout: RootLayout, index: () => element, '[...path]': () => null };
  return renderRoutes(inMemoryContext(routes), '/', options);
}

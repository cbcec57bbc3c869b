import path from 'node:path';

import Ionicons from '@expo/vector-icons/Ionicons';
import { act, renderAsync } from '@testing-library/react-native';
import { ExpoRoot, useUnstableGlobalHref } from 'expo-router';
import { inMemoryContext, requireContext } from 'expo-router/internal/testing';
import type { ComponentProps, PropsWithChildren, ReactElement } from 'react';

import * as rootLayoutRoute from '@/app/_layout';
import { AppProviders } from '@/components/providers/AppProviders';
import { startTestApp, type TestAppOptions } from '@/dev/testing/startTestApp';
import type { AppStore } from '@/redux/types';

type RouteContext = ComponentProps<typeof ExpoRoot>['context'];

interface RenderOptions extends TestAppOptions {
  /** Runs after the launch and before the first render, to save records. */
  prepareStore?(store: AppStore): unknown;
}

async function renderRoutes(context: RouteContext, initialUrl: string, options: RenderOptions) {
  const app = await startTestApp(options);
  await options.prepareStore?.(app.store);
  // The app loads the font at launch. Otherwise each icon loads it, and renders outside `act`.
  await Ionicons.loadFont();
  let currentUrl = initialUrl;

  function UrlRecorder({ children }: PropsWithChildren) {
    currentUrl = useUnstableGlobalHref();
    return children;
  }

  await renderAsync(
    <AppProviders services={app.services} store={app.store}>
      <ExpoRoot context={context} location={initialUrl} wrapper={UrlRecorder} />
    </AppProviders>,
  );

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

/** Renders `element` as the first screen. A route that is not in `routes` is blank. */
export function renderScreen(
  element: ReactElement,
  { routes, ...options }: RenderOptions & { routes?: Record<string, () => ReactElement> } = {},
) {
  const context = inMemoryContext({
    _layout: rootLayoutRoute,
    index: () => element,
    '[...path]': () => null,
    ...routes,
  });
  return renderRoutes(context, '/', options);
}

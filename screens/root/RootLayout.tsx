import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';

import { OverlayProviders } from '@/components/providers/OverlayProviders';
import { useTheme } from '@/components/theme';

import { useRejectedSessionPrompt } from './useRejectedSessionPrompt';

// These routes slide up but are not native modals, which on iOS would cover sheets and toasts.
const SLIDE_UP_ROUTES = new Set([
  'sign-in',
  'copies/new',
  'copies/[copyId]/index',
  'my-mocs/new',
  'my-mocs/[mocId]',
  'import',
]);

export function RootLayout() {
  const { colors } = useTheme();
  useRejectedSessionPrompt();

  return (
    <OverlayProviders>
      <StatusBar style="light" />
      <Stack
        screenOptions={({ route }) => ({
          headerShown: false,
          contentStyle: { backgroundColor: colors.background },
          animation: SLIDE_UP_ROUTES.has(route.name) ? 'slide_from_bottom' : 'default',
        })}
      />
    </OverlayProviders>
  );
}

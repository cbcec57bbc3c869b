import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type PropsWithChildren } from 'react';

import { useAppFonts } from '@/components/theme/useAppFonts';
import { useAppSelector } from '@/hooks/useAppSelector';
import { selectIsInitialized } from '@/redux/slices/appStatusSlice';

/** Keeps the splash screen up until the fonts, the preferences and the session are loaded. */
export function LaunchGate({ children }: PropsWithChildren) {
  const areFontsLoaded = useAppFonts();
  const isReady = useAppSelector(selectIsInitialized) && areFontsLoaded;

  useEffect(() => {
    if (isReady) {
      SplashScreen.hide();
    }
  }, [isReady]);

  return isReady ? children : null;
}

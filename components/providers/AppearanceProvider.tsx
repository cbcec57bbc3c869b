import type { PropsWithChildren } from 'react';

import { ThemeProvider } from '@/components/theme';
import { useAppSelector } from '@/hooks/useAppSelector';
import { selectAppearance } from '@/redux/slices/preferencesSlice';

export function AppearanceProvider({ children }: PropsWithChildren) {
  const appearance = useAppSelector(selectAppearance);
  return <ThemeProvider appearance={appearance}>{children}</ThemeProvider>;
}

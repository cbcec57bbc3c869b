import { createContext, useContext, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { DARK_COLORS, LIGHT_COLORS, type Colors } from './colors';

interface Theme {
  colorScheme: 'light' | 'dark';
  colors: Colors;
}

interface ThemeProviderProps {
  appearance: Theme['colorScheme'] | 'system';
  children: ReactNode;
}

const LIGHT_THEME: Theme = { colorScheme: 'light', colors: LIGHT_COLORS };
const DARK_THEME: Theme = { colorScheme: 'dark', colors: DARK_COLORS };

const ThemeContext = createContext(LIGHT_THEME);

export function ThemeProvider({ appearance, children }: ThemeProviderProps) {
  const systemColorScheme = useColorScheme();
  const colorScheme = appearance === 'system' ? systemColorScheme : appearance;
  return (
    <ThemeContext value={colorScheme === 'dark' ? DARK_THEME : LIGHT_THEME}>
      {children}
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

import { DefaultTheme, LocaleProvider, ThemeProvider } from 'expo-router';
import type { ReactNode } from 'react';

import { useLocalizer } from '@/hooks/useLocalizer';
import { useTheme } from '@/hooks/useTheme';

import { SheetProvider } from '../ui/SheetProvider';

/** Gives the navigators the app's direction and background, and hosts the sheets above them. */
export function NavigationProviders({ children }: { children: ReactNode }): ReactNode {
  const { direction } = useLocalizer();
  const { colors, colorScheme } = useTheme();
  const navigationTheme = {
    ...DefaultTheme,
    dark: colorScheme === 'dark',
    colors: { ...DefaultTheme.colors, background: colors.background },
  };

  return (
    <LocaleProvider direction={direction}>
      <ThemeProvider value={navigationTheme}>
        <SheetProvider>{children}</SheetProvider>
      </ThemeProvider>
    </LocaleProvider>
  );
}

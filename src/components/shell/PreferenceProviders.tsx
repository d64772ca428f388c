import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useMemo } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { LocalizerContext } from '@/hooks/useLocalizer';
import { usePreference } from '@/hooks/usePreference';
import { ThemeContext } from '@/hooks/useTheme';
import { createLocalizer } from '@/i18n/createLocalizer';
import { THEMES } from '@/theme/tokens';

import { DirectionView } from '../ui/DirectionView';

/** Applies the language, direction, numerals and appearance that the user has chosen. */
export function PreferenceProviders({ children }: { children: ReactNode }): ReactNode {
  const locale = usePreference('locale');
  const numerals = usePreference('numerals');
  const appearance = usePreference('appearance');
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = THEMES[appearance === 'system' ? systemColorScheme : appearance];
  const localizer = useMemo(() => createLocalizer({ locale, numerals }), [locale, numerals]);

  return (
    <ThemeContext value={theme}>
      <LocalizerContext value={localizer}>
        <StatusBar style={theme.colorScheme === 'dark' ? 'light' : 'dark'} />
        <DirectionView style={styles.root}>{children}</DirectionView>
      </LocalizerContext>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });

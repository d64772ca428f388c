import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';

import { useAppContext } from './useAppContext';
import { usePreference } from './usePreference';
import { useTheme } from './useTheme';

/** Applies the chosen appearance to system-drawn views and to the window behind the screens. Mount it once. */
export function useSystemAppearance(): void {
  const { systemSettings, logError } = useAppContext().services;
  const appearance = usePreference('appearance');
  const { background } = useTheme().colors;

  useEffect(() => {
    systemSettings.setAppearance(appearance);
  }, [systemSettings, appearance]);

  useEffect(() => {
    setBackgroundColorAsync(background).catch(logError);
  }, [background, logError]);
}

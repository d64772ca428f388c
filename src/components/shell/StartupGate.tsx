import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import Database from 'lucide-react-native/icons/database';
import { type ReactNode, useEffect } from 'react';

import { useLocalizer } from '@/hooks/useLocalizer';
import { useStoredState } from '@/hooks/useStoredState';
import { FONT_ASSETS } from '@/theme/fontAssets';

import { StatusScreen } from '../ui/StatusScreen';

/** Keeps the splash screen until the fonts and the stored state are loaded, so that the first frame is final. */
export function StartupGate({ children }: { children: ReactNode }): ReactNode {
  const { t } = useLocalizer();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const { isFetched, isFetching, isSuccess, refetch } = useStoredState();
  const isReady = isFetched && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  if (isSuccess) return children;

  return (
    <StatusScreen
      icon={Database}
      tone="warning"
      title={t('errors.storage.title')}
      message={t('errors.storage.message')}
      action={{ label: t('common.retry'), isBusy: isFetching, onPress: refetch }}
    />
  );
}

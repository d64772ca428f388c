import { openURL } from 'expo-linking';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';

import { useAppContext } from '@/hooks/useAppContext';
import { useLocalizer } from '@/hooks/useLocalizer';

import { Banner } from '../ui/Banner';

export function UnlistedTribeNote(): ReactNode {
  const { t } = useLocalizer();
  const { config, logError } = useAppContext().services;
  const email = config.contactEmail;

  return (
    <Banner
      tone="accent"
      icon={Mail}
      title={t('tribes.unlisted.title')}
      message={email ? t('tribes.unlisted.contact', { email }) : t('tribes.unlisted.message')}
      action={
        email
          ? { label: t('tribes.unlisted.write'), onPress: () => openURL(`mailto:${email}`).catch(logError) }
          : undefined
      }
    />
  );
}

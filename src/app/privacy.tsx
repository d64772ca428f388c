import Cloud from 'lucide-react-native/icons/cloud';
import FileText from 'lucide-react-native/icons/file-text';
import Hash from 'lucide-react-native/icons/hash';
import Image from 'lucide-react-native/icons/image';
import Mails from 'lucide-react-native/icons/mails';
import Smartphone from 'lucide-react-native/icons/smartphone';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { Screen, ScreenContent } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Section } from '@/components/ui/Section';
import { useLocalizer } from '@/hooks/useLocalizer';

const ITEM_ICONS = {
  images: Image,
  events: Mails,
  cloud: Cloud,
  text: FileText,
  tribes: UsersRound,
  phone: Smartphone,
  installId: Hash,
};

const SECTIONS = [
  { name: 'local', items: ['images', 'events', 'cloud'] },
  { name: 'sent', items: ['text', 'tribes'] },
  { name: 'linked', items: ['phone', 'installId'] },
] as const;

export default function PrivacyScreen(): ReactNode {
  const { t } = useLocalizer();

  return (
    <Screen>
      <ScreenHeader title={t('privacy.title')} />
      <ScreenContent tabIndex={0}>
        <AppText color="textMuted">{t('privacy.introduction')}</AppText>
        {SECTIONS.map(({ name, items }) => (
          <Section key={name} title={t(`privacy.sections.${name}`)}>
            {items.map((item) => (
              <ListRow
                key={item}
                icon={ITEM_ICONS[item]}
                title={t(`privacy.items.${item}.title`)}
                subtitle={t(`privacy.items.${item}.message`)}
              />
            ))}
          </Section>
        ))}
      </ScreenContent>
    </Screen>
  );
}

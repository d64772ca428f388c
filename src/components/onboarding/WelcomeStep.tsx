import Bell from 'lucide-react-native/icons/bell';
import Lock from 'lucide-react-native/icons/lock';
import ScanText from 'lucide-react-native/icons/scan-text';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalizer } from '@/hooks/useLocalizer';

import { InvitationIllustration } from '../event/InvitationIllustration';
import { LanguageControl } from '../settings/preferenceControls';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
import { Panel } from '../ui/Panel';
import { OnboardingStep } from './OnboardingStep';

export function WelcomeStep({ onNext }: { onNext(): void }): ReactNode {
  const { t } = useLocalizer();

  return (
    <OnboardingStep
      header={
        <View style={styles.language}>
          <LanguageControl />
        </View>
      }
      illustration={<InvitationIllustration />}
      title={t('common.appName')}
      titleVariant="display"
      message={t('onboarding.tagline')}
      footer={<Button label={t('onboarding.start')} onPress={onNext} />}
    >
      <Panel>
        <ListRow icon={ScanText} title={t('onboarding.features.capture')} />
        <ListRow icon={Bell} title={t('onboarding.features.reminders')} />
        <ListRow icon={Lock} title={t('onboarding.features.privacy')} />
      </Panel>
    </OnboardingStep>
  );
}

const styles = StyleSheet.create({ language: { width: 172, alignSelf: 'flex-end' } });

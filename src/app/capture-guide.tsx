import BellRing from 'lucide-react-native/icons/bell-ring';
import Plus from 'lucide-react-native/icons/plus';
import ScanText from 'lucide-react-native/icons/scan-text';
import Share from 'lucide-react-native/icons/share-2';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';

import { AutoCaptureAction } from '@/components/capture/AutoCaptureAction';
import { CaptureIllustration } from '@/components/onboarding/illustrations';
import { ListRow } from '@/components/ui/ListRow';
import { Screen, ScreenContent } from '@/components/ui/Screen';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Section } from '@/components/ui/Section';
import { useLocalizer } from '@/hooks/useLocalizer';

const ITEM_ICONS = { screenshot: Smartphone, read: ScanText, review: BellRing, share: Share, add: Plus };

function GuideRow({ name }: { name: keyof typeof ITEM_ICONS }): ReactNode {
  const { t } = useLocalizer();
  return (
    <ListRow
      icon={ITEM_ICONS[name]}
      title={t(`captureGuide.items.${name}.title`)}
      subtitle={t(`captureGuide.items.${name}.message`)}
    />
  );
}

export default function CaptureGuideScreen(): ReactNode {
  const { t } = useLocalizer();

  return (
    <Screen>
      <ScreenHeader title={t('captureGuide.title')} />
      <ScreenContent tabIndex={0}>
        <CaptureIllustration />
        <Section title={t('capture.auto.title')}>
          <GuideRow name="screenshot" />
          <GuideRow name="read" />
          <GuideRow name="review" />
        </Section>
        <Section title={t('captureGuide.otherWays')}>
          <GuideRow name="share" />
          <GuideRow name="add" />
        </Section>
      </ScreenContent>
      <ScreenFooter>
        <AutoCaptureAction />
      </ScreenFooter>
    </Screen>
  );
}

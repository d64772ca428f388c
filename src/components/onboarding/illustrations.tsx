import BellRing from 'lucide-react-native/icons/bell-ring';
import ScanText from 'lucide-react-native/icons/scan-text';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLocalizer } from '@/hooks/useLocalizer';
import { createThemedStyles } from '@/hooks/useTheme';
import type { OccasionType } from '@/lib/event/Event';

import { IllustratedCard } from '../event/InvitationIllustration';
import { Illustration } from '../ui/Illustration';
import { ListRow, type ListRowProps } from '../ui/ListRow';
import { Panel } from '../ui/Panel';

interface NotificationIllustrationProps extends ListRowProps {
  occasionType: OccasionType;
}

/** A card with a notification floating over its lower edge. */
function NotificationIllustration({ occasionType, ...rowProps }: NotificationIllustrationProps): ReactNode {
  const styles = useStyles();
  return (
    <Illustration height={HALO_SIZE} style={styles.illustration}>
      <View style={styles.halo} />
      <IllustratedCard occasionType={occasionType} style={styles.card} />
      <Panel style={styles.notification}>
        <ListRow {...rowProps} />
      </Panel>
    </Illustration>
  );
}

export function ReminderIllustration(): ReactNode {
  const { t, formatList, formatTime } = useLocalizer();
  const subtitle = formatList([
    t('date.daysAhead', { count: 1 }),
    formatTime('20:00'),
    t('onboarding.sample.venue'),
  ]);
  return (
    <NotificationIllustration
      occasionType="wedding"
      icon={BellRing}
      title={t('onboarding.sample.title')}
      subtitle={subtitle}
    />
  );
}

export function CaptureIllustration(): ReactNode {
  const { t } = useLocalizer();
  return (
    <NotificationIllustration
      occasionType="engagement"
      icon={ScanText}
      title={t('common.appName')}
      subtitle={t('notifications.captured')}
    />
  );
}

const HALO_SIZE = 232;

const useStyles = createThemedStyles(({ colors, floatingShadow }) => ({
  illustration: { alignItems: 'center' },
  halo: {
    position: 'absolute',
    width: HALO_SIZE,
    height: HALO_SIZE,
    borderRadius: HALO_SIZE / 2,
    backgroundColor: colors.selectedBackground,
  },
  card: { marginTop: 20, transform: [{ rotate: '-6deg' }] },
  notification: { width: 280, marginTop: -36, boxShadow: floatingShadow },
}));

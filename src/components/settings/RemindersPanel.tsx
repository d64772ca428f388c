import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';

import { useAppContext } from '@/hooks/useAppContext';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useNotificationStatus } from '@/hooks/useNotificationStatus';

import { ListRow } from '../ui/ListRow';
import { Panel } from '../ui/Panel';
import { DefaultRemindersRow } from './DefaultRemindersRow';

export function RemindersPanel(): ReactNode {
  const { t } = useLocalizer();
  const { systemSettings, logError } = useAppContext().services;
  const { openExactAlarmSettings } = systemSettings;
  const { permission, changePermission } = useNotificationStatus();
  const isBlocked = permission !== null && permission !== 'granted';

  return (
    <Panel>
      <DefaultRemindersRow />
      <ListRow
        icon={isBlocked ? BellOff : BellRing}
        tone={isBlocked ? 'warning' : 'accent'}
        title={t('settings.notifications')}
        subtitle={permission === null ? undefined : t(`settings.notificationStatus.${permission}`)}
        onPress={changePermission}
      />
      {openExactAlarmSettings && (
        <ListRow
          icon={AlarmClock}
          title={t('settings.exactAlarms')}
          subtitle={t('settings.exactAlarmsHint')}
          onPress={() => openExactAlarmSettings().catch(logError)}
        />
      )}
    </Panel>
  );
}

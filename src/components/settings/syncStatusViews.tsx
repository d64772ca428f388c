import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Smartphone from 'lucide-react-native/icons/smartphone';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLocalizer } from '@/hooks/useLocalizer';
import { type DisplayedSyncStatus, useSyncStatus } from '@/hooks/useSyncStatus';
import { useWorkflow } from '@/hooks/useWorkflow';
import { syncSnapshots } from '@/workflows/sync/syncSnapshots';

import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import type { Tone } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { StatusView } from '../ui/StatusView';

const STATUS_STYLES: Record<DisplayedSyncStatus, { icon: LucideIcon; tone: Tone }> = {
  working: { icon: RefreshCw, tone: 'accent' },
  upToDate: { icon: CloudCheck, tone: 'accent' },
  deviceBackup: { icon: Smartphone, tone: 'accent' },
  offline: { icon: WifiOff, tone: 'accent' },
  unavailable: { icon: CloudOff, tone: 'warning' },
  quotaExceeded: { icon: CloudAlert, tone: 'warning' },
  updateRequired: { icon: CloudAlert, tone: 'warning' },
  corruptSnapshot: { icon: CloudAlert, tone: 'warning' },
  failed: { icon: CloudAlert, tone: 'warning' },
};

export function SyncStatusRow(): ReactNode {
  const { formatList } = useLocalizer();
  const { status, featureName, summary, time } = useSyncStatus();
  return (
    <ListRow
      {...STATUS_STYLES[status]}
      title={featureName}
      subtitle={formatList([summary, time])}
      onPress={() => router.navigate('/sync')}
    />
  );
}

export function SyncStatusView(): ReactNode {
  const { t } = useLocalizer();
  const { status, summary, time, explanation } = useSyncStatus();
  const { mutate: retrySync } = useWorkflow(syncSnapshots);
  const { icon, tone } = STATUS_STYLES[status];

  return (
    <View>
      <StatusView icon={icon} tone={tone} title={summary} message={explanation}>
        {tone === 'warning' && <Button label={t('common.retry')} onPress={retrySync} />}
        {time !== null && (
          <AppText variant="captionStrong" color="success" isCentered>
            {t('network.updatedAt', { time })}
          </AppText>
        )}
      </StatusView>
    </View>
  );
}

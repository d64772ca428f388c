import { router } from 'expo-router';
import Share from 'lucide-react-native/icons/share-2';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';

import { AutoCaptureRow } from '@/components/capture/AutoCaptureRow';
import { DisplayPanel } from '@/components/settings/DisplayPanel';
import { RemindersPanel } from '@/components/settings/RemindersPanel';
import { SyncStatusRow } from '@/components/settings/syncStatusViews';
import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { Panel } from '@/components/ui/Panel';
import { TabContent, TabHeader, TabScreen } from '@/components/ui/TabScreen';
import { useAppContext } from '@/hooks/useAppContext';
import { useLocalizer } from '@/hooks/useLocalizer';

export default function SettingsScreen(): ReactNode {
  const { t } = useLocalizer();
  const { config, sharing, logError } = useAppContext().services;

  const shareApp = (): void => {
    sharing.shareText([t('settings.shareMessage'), config.storeUrl].join('\n').trim()).catch(logError);
  };

  return (
    <TabScreen>
      <TabContent>
        <TabHeader title={t('common.tabs.settings')} />
        <DisplayPanel />
        <RemindersPanel />
        <Panel>
          <AutoCaptureRow />
          <SyncStatusRow />
        </Panel>
        <Panel>
          <ListRow
            icon={ShieldCheck}
            title={t('privacy.title')}
            subtitle={t('privacy.summary')}
            onPress={() => router.navigate('/privacy')}
          />
          <ListRow icon={Share} title={t('settings.share')} onPress={shareApp} />
        </Panel>
        <Panel>
          <ListRow
            icon={Trash}
            tone="danger"
            title={t('deleteAll.title')}
            onPress={() => router.navigate('/delete-all')}
          />
        </Panel>
        <AppText variant="caption" color="textMuted" isCentered>
          {t('settings.version', { version: config.version })}
        </AppText>
      </TabContent>
    </TabScreen>
  );
}

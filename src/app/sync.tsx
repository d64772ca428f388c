import type { ReactNode } from 'react';

import { BackupFileSection } from '@/components/settings/BackupFileSection';
import { SyncStatusView } from '@/components/settings/syncStatusViews';
import { Screen, ScreenContent } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useSyncStatus } from '@/hooks/useSyncStatus';

export default function SyncScreen(): ReactNode {
  const { featureName } = useSyncStatus();

  return (
    <Screen>
      <ScreenHeader title={featureName} />
      <ScreenContent>
        <SyncStatusView />
        <BackupFileSection />
      </ScreenContent>
    </Screen>
  );
}

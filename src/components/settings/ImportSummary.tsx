import CircleCheck from 'lucide-react-native/icons/circle-check';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Settings from 'lucide-react-native/icons/settings-2';
import type { ReactNode } from 'react';

import { useLocalizer } from '@/hooks/useLocalizer';
import { useWorkflow } from '@/hooks/useWorkflow';
import type { ImportPlan } from '@/lib/sync/planImport';
import type { SyncState } from '@/lib/sync/SyncState';
import { importBackup } from '@/workflows/sync/backupFile';

import { AppText } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
import { Panel } from '../ui/Panel';

interface ImportSummaryProps {
  backup: SyncState;
  plan: ImportPlan;
  onDone(): void;
}

/** The content of the sheet that says what an import changes, and carries it out. */
export function ImportSummary({
  backup,
  plan: { addedCount, updatedCount, hasPreferenceChanges },
  onDone,
}: ImportSummaryProps): ReactNode {
  const { t } = useLocalizer();
  const { mutate: runImport, isPending, isSuccess, isError } = useWorkflow(importBackup);
  const hasChanges = addedCount > 0 || updatedCount > 0 || hasPreferenceChanges;

  if (isSuccess || !hasChanges) {
    return (
      <>
        <Banner
          tone="accent"
          icon={CircleCheck}
          message={t(isSuccess ? 'backup.imported' : 'backup.nothingNew')}
        />
        <Button label={t('common.done')} onPress={onDone} />
      </>
    );
  }

  return (
    <>
      <Panel>
        {addedCount > 0 && (
          <ListRow icon={Plus} title={t('event.count', { count: addedCount })} subtitle={t('backup.toAdd')} />
        )}
        {updatedCount > 0 && (
          <ListRow
            icon={RefreshCw}
            title={t('event.count', { count: updatedCount })}
            subtitle={t('backup.toUpdate')}
          />
        )}
        {hasPreferenceChanges && (
          <ListRow icon={Settings} title={t('common.tabs.settings')} subtitle={t('backup.toUpdate')} />
        )}
      </Panel>
      <AppText variant="caption" color="textMuted">
        {t('backup.importNote')}
      </AppText>
      {isError && <Banner tone="danger" message={t('errors.changeFailed')} />}
      <Button label={t('backup.confirmImport')} isBusy={isPending} onPress={() => runImport(backup)} />
    </>
  );
}

import Download from 'lucide-react-native/icons/download';
import Upload from 'lucide-react-native/icons/upload';
import { type ReactNode, useState } from 'react';

import { useLocalizer } from '@/hooks/useLocalizer';
import { useWorkflow } from '@/hooks/useWorkflow';
import { MAX_SNAPSHOT_MEGABYTES } from '@/lib/sync/snapshotFile';
import { exportBackup, previewBackup } from '@/workflows/sync/backupFile';

import { Banner } from '../ui/Banner';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { Sheet } from '../ui/Sheet';
import { ImportSummary } from './ImportSummary';

export function BackupFileSection(): ReactNode {
  const { t } = useLocalizer();
  const exportFile = useWorkflow(exportBackup);
  const previewFile = useWorkflow(previewBackup);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);
  const preview = previewFile.data;
  const isBusy = exportFile.isPending || previewFile.isPending;
  const importError = previewFile.isError ? 'unreadable' : preview?.error;

  const handleExport = (): void => {
    if (!isBusy) exportFile.mutate();
  };

  const handleImport = (): void => {
    if (!isBusy)
      previewFile.mutate(undefined, { onSuccess: (result) => setIsSheetOpen(result?.error === null) });
  };

  return (
    <>
      <Section title={t('backup.title')}>
        <ListRow
          icon={Upload}
          title={t('backup.export')}
          subtitle={t('backup.exportHint')}
          onPress={handleExport}
        />
        <ListRow
          icon={Download}
          title={t('backup.import')}
          subtitle={t('backup.importHint')}
          onPress={handleImport}
        />
      </Section>
      {isBusy && <Banner tone="accent" isBusy message={t('backup.working')} />}
      {exportFile.isError && <Banner tone="danger" message={t('backup.exportFailed')} />}
      {importError && (
        <Banner
          tone="danger"
          message={t(`backup.errors.${importError}`, { maxMegabytes: MAX_SNAPSHOT_MEGABYTES })}
        />
      )}
      <Sheet title={t('backup.import')} isOpen={isSheetOpen} onClose={closeSheet}>
        {preview?.error === null && (
          <ImportSummary backup={preview.backup} plan={preview.plan} onDone={closeSheet} />
        )}
      </Sheet>
    </>
  );
}

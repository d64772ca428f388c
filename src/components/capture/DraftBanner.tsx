import { router } from 'expo-router';
import ScanText from 'lucide-react-native/icons/scan-text';
import type { ReactNode } from 'react';

import { useCaptureJobs } from '@/hooks/captureHooks';
import { useLocalizer } from '@/hooks/useLocalizer';
import { createThemedStyles } from '@/hooks/useTheme';
import { isDraft } from '@/lib/capture/CaptureJob';

import { ListRow } from '../ui/ListRow';
import { Panel } from '../ui/Panel';

export function DraftBanner(): ReactNode {
  const styles = useStyles();
  const { t } = useLocalizer();
  const drafts = useCaptureJobs().filter(isDraft);
  if (drafts.length === 0) return null;

  return (
    <Panel style={styles.banner}>
      <ListRow
        icon={ScanText}
        tone="warning"
        title={t('review.draftCount', { count: drafts.length })}
        subtitle={t('review.noRemindersYet')}
        onPress={() => router.navigate(drafts.length === 1 ? `/review/${drafts[0].id}` : '/review')}
      />
    </Panel>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  banner: { borderColor: colors.warningBorder, backgroundColor: colors.warningSurface },
}));

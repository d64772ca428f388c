import ScanText from 'lucide-react-native/icons/scan-text';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useCaptureJobs } from '@/hooks/captureHooks';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useTheme } from '@/hooks/useTheme';
import type { CaptureJob } from '@/lib/capture/CaptureJob';
import { getBatchPosition } from '@/lib/capture/draftQueries';
import { RADII } from '@/theme/tokens';

import { Button } from '../ui/Button';
import { Screen, ScreenContent } from '../ui/Screen';
import { ScreenFooter } from '../ui/ScreenFooter';
import { ScreenHeader } from '../ui/ScreenHeader';
import { StatusView } from '../ui/StatusView';
import { StepIndicator } from '../ui/StepIndicator';
import { StoredImage } from './StoredImage';

interface DraftProgressProps {
  draft: CaptureJob;
  onSkip(): void;
}

/** Shown in the position of the form while the draft's image is being read. */
export function DraftProgress({ draft, onSkip }: DraftProgressProps): ReactNode {
  const { t } = useLocalizer();
  const { colors } = useTheme();
  const position = getBatchPosition(useCaptureJobs(), draft);

  return (
    <Screen>
      <ScreenHeader title={t('review.title')} exitIcon="close" />
      <ScreenContent>
        {position && <StepIndicator stepNumber={position.current} stepCount={position.total} />}
        <StatusView
          illustration={
            <StoredImage imageId={draft.imageId} placeholderIcon={ScanText} style={styles.image} />
          }
          title={position ? t('review.readingBatch', position) : t('review.status.reading.title')}
          message={t('review.status.reading.message')}
        >
          <ActivityIndicator aria-label={t('common.loading')} color={colors.accent} />
        </StatusView>
      </ScreenContent>
      <ScreenFooter>
        <Button label={t('capture.methods.manual.title')} variant="secondary" onPress={onSkip} />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({ image: { width: 196, height: 252, borderRadius: RADII.card } });

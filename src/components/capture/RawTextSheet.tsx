import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useLocalizer } from '@/hooks/useLocalizer';
import { hasArabicLetter } from '@/lib/text/bidi';
import { SPACING } from '@/theme/tokens';

import { AppText } from '../ui/AppText';
import { CopyButton } from '../ui/CopyButton';
import { Panel } from '../ui/Panel';
import { Sheet, type SheetProps } from '../ui/Sheet';

interface RawTextSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  text: string;
}

export function RawTextSheet({ text, ...sheetProps }: RawTextSheetProps): ReactNode {
  const { t } = useLocalizer();
  return (
    <Sheet title={t('review.rawText')} {...sheetProps}>
      <Panel style={styles.panel}>
        <AppText selectable isCentered style={{ writingDirection: hasArabicLetter(text) ? 'rtl' : 'ltr' }}>
          {text}
        </AppText>
      </Panel>
      <CopyButton label={t('review.copyText')} text={text} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ panel: { padding: SPACING.lg } });

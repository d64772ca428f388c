import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/theme/tokens';

import { AppText } from './AppText';

/** The heading above a panel. */
export function SectionLabel({ children }: { children: string }): ReactNode {
  return (
    <AppText variant="captionStrong" color="textMuted" role="heading" style={styles.label}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: SPACING.xs, paddingBottom: SPACING.sm },
});

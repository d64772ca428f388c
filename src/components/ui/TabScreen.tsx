import type { ReactNode } from 'react';
import { type ScrollViewProps, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/hooks/useTheme';
import { SPACING } from '@/theme/tokens';

import { AppText } from './AppText';
import { Screen, ScreenContent } from './Screen';
import { StarPattern } from './StarPattern';

export const TAB_BAR_HEIGHT = 62;

/** Returns the distance from the bottom of the window to the floating tab bar. */
export function useTabBarOffset(): number {
  return Math.max(useSafeAreaInsets().bottom, SPACING.md);
}

/** Returns the bottom padding that lets the last row of a tab scroll clear of the tab bar. */
export function useTabBarClearance(): number {
  return useTabBarOffset() + TAB_BAR_HEIGHT + SPACING.lg;
}

export function TabScreen({ children }: { children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  return (
    <Screen>
      <StarPattern color={colors.accent} opacity={0.16} fadeEdge="bottom" style={styles.pattern} />
      {children}
    </Screen>
  );
}

/** The scrolling body of a tab. */
export function TabContent(scrollViewProps: ScrollViewProps): ReactNode {
  const paddingBottom = useTabBarClearance();
  return <ScreenContent {...scrollViewProps} contentContainerStyle={{ paddingBottom }} />;
}

interface TabHeaderProps {
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
}

export function TabHeader({ title, subtitle, trailing }: TabHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <View style={styles.text}>
        <AppText variant="title" role="heading" isCompact>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="textMuted">
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  pattern: { top: 0, start: 0, end: 0, height: 160 },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingTop: SPACING.sm },
  text: { flex: 1 },
});

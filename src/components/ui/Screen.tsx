import type { ReactNode } from 'react';
import { ScrollView, type ScrollViewProps, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/hooks/useTheme';
import { SPACING } from '@/theme/tokens';

/** Fills the window and keeps its children clear of the status bar. */
export function Screen({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return <View style={[styles.screen, { paddingTop: Math.max(insets.top, SPACING.md) }]}>{children}</View>;
}

/** The scrolling body of a screen, with the standard margins and gaps. It ends clear of the home indicator. */
export function ScreenContent({ contentContainerStyle, ...scrollViewProps }: ScrollViewProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...scrollViewProps}
      contentContainerStyle={[
        styles.content,
        { paddingBottom: insets.bottom + SPACING.xl },
        contentContainerStyle,
      ]}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, gap: SPACING.lg, paddingHorizontal: SPACING.lg },
}));

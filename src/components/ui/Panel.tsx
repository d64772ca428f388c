import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createThemedStyles } from '@/hooks/useTheme';
import { RADII } from '@/theme/tokens';

interface PanelProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** An outlined surface with a divider between its direct children. */
export function Panel({ children, style }: PanelProps): ReactNode {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) return null;

  return (
    <View style={[styles.panel, style]}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.panel,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  divider: { height: 1, backgroundColor: colors.border },
}));

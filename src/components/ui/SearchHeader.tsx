import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalizer } from '@/hooks/useLocalizer';
import { SPACING } from '@/theme/tokens';

import { IconButton } from './IconButton';
import { HeaderBar } from './ScreenHeader';
import { TextField } from './TextField';

interface SearchHeaderProps {
  label: string;
  placeholder: string;
  query: string;
  autoFocus?: boolean;
  onChange(query: string): void;
}

export function SearchHeader({
  label,
  placeholder,
  query,
  autoFocus,
  onChange,
}: SearchHeaderProps): ReactNode {
  const { t } = useLocalizer();

  const clearButton = query !== '' && (
    <View style={styles.clearButton}>
      <IconButton icon={X} label={t('search.clear')} variant="plain" onPress={() => onChange('')} />
    </View>
  );

  return (
    <HeaderBar>
      <TextField
        aria-label={label}
        placeholder={placeholder}
        icon={Search}
        value={query}
        autoFocus={autoFocus}
        autoCorrect={false}
        returnKeyType="search"
        trailing={clearButton}
        onChangeText={onChange}
        style={styles.field}
      />
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
  clearButton: { marginEnd: -SPACING.md },
});

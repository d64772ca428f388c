import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/hooks/useTheme';
import type { OccasionType } from '@/lib/event/Event';

interface StatusBarBackgroundProps {
  occasionType: OccasionType;
  /** True once the header, which is drawn under the status bar, has started to scroll away. */
  isOpaque: boolean;
}

/** Keeps the status bar light on the occasion's colour. */
export function StatusBarBackground({ occasionType, isOpaque }: StatusBarBackgroundProps): ReactNode {
  const isFocused = useIsFocused();
  const height = useSafeAreaInsets().top;
  const backgroundColor = useTheme().occasionColors[occasionType].card;

  return (
    <>
      {isFocused && <StatusBar style="light" />}
      {isOpaque && <View style={[styles.background, { height, backgroundColor }]} />}
    </>
  );
}

const styles = StyleSheet.create({ background: { position: 'absolute', top: 0, start: 0, end: 0 } });

import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { useLocalizer } from '@/hooks/useLocalizer';

/** Lays its children out in the direction of the app's language. Each native root needs one. */
export function DirectionView({ style, ...viewProps }: ViewProps): ReactNode {
  const { direction } = useLocalizer();
  return <View {...viewProps} style={[style, { direction }]} />;
}

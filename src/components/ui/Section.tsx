import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Panel } from './Panel';
import { SectionLabel } from './SectionLabel';

/** A panel of rows under a heading. */
export function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <View>
      <SectionLabel>{title}</SectionLabel>
      <Panel>{children}</Panel>
    </View>
  );
}

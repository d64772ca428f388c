import type { LucideIcon } from 'lucide-react-native';
import Hash from 'lucide-react-native/icons/hash';
import Languages from 'lucide-react-native/icons/languages';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalizer } from '@/hooks/useLocalizer';
import { SPACING } from '@/theme/tokens';

import { AppText } from '../ui/AppText';
import { IconTile } from '../ui/IconTile';
import { Panel } from '../ui/Panel';
import { AppearanceControl, LanguageControl, NumeralsControl } from './preferenceControls';

interface ControlRowProps {
  icon: LucideIcon;
  title: string;
  children: ReactNode;
}

/** The control moves under the title where both do not fit on one line. */
function ControlRow({ icon, title, children }: ControlRowProps): ReactNode {
  return (
    <View style={styles.row}>
      <View style={styles.title}>
        <IconTile icon={icon} />
        <AppText variant="rowTitle">{title}</AppText>
      </View>
      <View style={styles.control}>{children}</View>
    </View>
  );
}

export function DisplayPanel(): ReactNode {
  const { t } = useLocalizer();
  return (
    <Panel>
      <ControlRow icon={Languages} title={t('settings.locale')}>
        <LanguageControl />
      </ControlRow>
      <ControlRow icon={Hash} title={t('settings.numerals')}>
        <NumeralsControl />
      </ControlRow>
      <ControlRow icon={SunMoon} title={t('settings.appearance')}>
        <AppearanceControl />
      </ControlRow>
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  title: { flexGrow: 1000, minWidth: 110, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  control: { flexGrow: 1, flexBasis: 174 },
});

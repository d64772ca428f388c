import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createThemedStyles } from '@/hooks/useTheme';
import type { OccasionType } from '@/lib/event/Event';
import { RADII, SPACING } from '@/theme/tokens';

import { Icon } from '../ui/Icon';
import { Illustration } from '../ui/Illustration';
import { CardBackground } from './CardBackground';
import { OCCASION_ICONS } from './occasionIcons';

interface IllustratedCardProps {
  occasionType: OccasionType;
  style?: StyleProp<ViewStyle>;
}

/** A small card with bars in the position of its text. */
export function IllustratedCard({ occasionType, style }: IllustratedCardProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]}>
      <CardBackground occasionType={occasionType} archTop={12} archInset={10} />
      <Icon icon={OCCASION_ICONS[occasionType]} size="xl" color="cardAccent" />
      <View style={[styles.bar, styles.titleBar]} />
      <View style={styles.bar} />
      <View style={styles.bar} />
    </View>
  );
}

export function InvitationIllustration(): ReactNode {
  const styles = useStyles();
  return (
    <Illustration height={214} style={styles.illustration}>
      <IllustratedCard occasionType="engagement" style={styles.firstCard} />
      <IllustratedCard occasionType="aqeeqah" style={styles.secondCard} />
      <IllustratedCard occasionType="wedding" />
    </Illustration>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  illustration: { width: 288, alignSelf: 'center', alignItems: 'center' },
  card: {
    width: 134,
    height: 184,
    alignItems: 'center',
    gap: SPACING.sm,
    paddingTop: 46,
    borderWidth: 3,
    borderColor: colors.background,
    borderRadius: RADII.panel,
    overflow: 'hidden',
  },
  firstCard: {
    position: 'absolute',
    top: 22,
    transform: [{ translateX: -66 }, { rotate: '-13deg' }, { scale: 0.92 }],
  },
  secondCard: {
    position: 'absolute',
    top: 22,
    transform: [{ translateX: 66 }, { rotate: '13deg' }, { scale: 0.92 }],
  },
  bar: { width: 48, height: 4, borderRadius: RADII.pill, backgroundColor: colors.onPrimary, opacity: 0.4 },
  titleBar: { width: 64, height: 6, marginTop: SPACING.xs, opacity: 0.9 },
}));

import type { BottomTabBarProps } from 'expo-router/js-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Mails from 'lucide-react-native/icons/mails';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings-2';
import UsersRound from 'lucide-react-native/icons/users-round';
import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';

import { useLocalizer } from '@/hooks/useLocalizer';
import { useOpenAddSheet } from '@/hooks/useOpenAddSheet';
import { createThemedStyles } from '@/hooks/useTheme';
import { RADII, SPACING } from '@/theme/tokens';

import { AppText } from '../ui/AppText';
import { playSelectionHaptic } from '../ui/haptics';
import { Icon } from '../ui/Icon';
import { SlidingSelection } from '../ui/SlidingSelection';
import { TAB_BAR_HEIGHT, useTabBarOffset } from '../ui/TabScreen';
import { Touchable } from '../ui/Touchable';
import { TabBarScrim } from './TabBarScrim';

const TABS = {
  index: { icon: Mails, hasAddButton: true },
  calendar: { icon: CalendarDays, hasAddButton: true },
  tribes: { icon: UsersRound, hasAddButton: false },
  settings: { icon: Settings, hasAddButton: false },
};
type TabName = keyof typeof TABS;

const BAR_PADDING = 4;
/** Calendar is the usual second screen, so it renders in the background once Home has settled. */
const CALENDAR_PRELOAD_DELAY_MS = 600;

interface TabButtonProps {
  name: TabName;
  isSelected: boolean;
  onPress(): void;
}

function TabButton({ name, isSelected, onPress }: TabButtonProps): ReactNode {
  const styles = useStyles();
  const { t } = useLocalizer();
  const color = isSelected ? 'accent' : 'textMuted';

  return (
    <Touchable role="tab" aria-selected={isSelected} onPress={onPress} style={styles.tab}>
      <Icon icon={TABS[name].icon} size="lg" color={color} />
      <AppText variant="smallStrong" color={color} isCompact>
        {t(`common.tabs.${name}`)}
      </AppText>
    </Touchable>
  );
}

export function TabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const { t } = useLocalizer();
  const bottom = useTabBarOffset();
  const openAddSheet = useOpenAddSheet();
  const tabNames = state.routeNames as TabName[];

  useEffect(() => {
    const timer = setTimeout(() => navigation.preload('calendar'), CALENDAR_PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [navigation]);

  const selectTab = (name: TabName): void => {
    playSelectionHaptic();
    navigation.navigate(name);
  };

  return (
    <>
      <TabBarScrim />
      <View style={[styles.container, { bottom }]}>
        <View role="tablist" style={styles.bar}>
          <SlidingSelection
            selectedIndex={state.index}
            indicatorStyle={styles.indicator}
            itemStyle={styles.item}
          >
            {tabNames.map((name, index) => (
              <TabButton
                key={name}
                name={name}
                isSelected={index === state.index}
                onPress={() => selectTab(name)}
              />
            ))}
          </SlidingSelection>
        </View>
        {TABS[tabNames[state.index]].hasAddButton && (
          <Touchable aria-label={t('event.add')} onPress={openAddSheet} style={styles.addButton}>
            <Icon icon={Plus} size="xl" color="onPrimary" />
          </Touchable>
        )}
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors, floatingShadow }) => ({
  container: {
    position: 'absolute',
    start: SPACING.md,
    end: SPACING.md,
    flexDirection: 'row',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  bar: {
    flex: 1,
    padding: BAR_PADDING,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
    boxShadow: floatingShadow,
  },
  item: { flex: 1 },
  indicator: { borderRadius: RADII.card - BAR_PADDING, backgroundColor: colors.selectedBackground },
  tab: {
    height: TAB_BAR_HEIGHT - 2 * (BAR_PADDING + 1),
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: 2,
  },
  addButton: {
    width: TAB_BAR_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.primary,
    boxShadow: floatingShadow,
  },
}));

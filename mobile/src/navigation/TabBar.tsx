import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { spacing } from '@tsumoru/theme';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import House from 'lucide-react-native/icons/house';
import { memo, useContext } from 'react';
import { View } from 'react-native';
import { TIMER_BUTTON_SIZE, TimerTabButton } from '../features/timer/TimerTabButton';
import { useTranslation } from '../i18n/TranslationProvider';
import { createThemedStyles, Icon, Text, Touchable } from '../ui';
import type { TabRoutes } from './routes';

const TAB_ICONS = {
  Home: House,
  Plan: CalendarCheck,
  Records: ClipboardList,
  Analysis: ChartColumn,
};

/** How far the timer button rises above the bar. */
const BUTTON_OVERHANG = 14;

interface TabProps extends Pick<BottomTabBarProps, 'navigation'> {
  name: keyof TabRoutes;
  isSelected: boolean;
}

const Tab = memo(function Tab({ name, isSelected, navigation }: TabProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const tone = isSelected ? 'brand' : 'muted';
  return (
    <Touchable
      ignoresSecondTap
      role="tab"
      aria-selected={isSelected}
      onPress={() => navigation.navigate(name)}
      style={styles.tab}
    >
      <Icon icon={TAB_ICONS[name]} size={22} tone={tone} />
      <Text variant="tinyBold" tone={tone} maxFontSizeMultiplier={1.2}>
        {t(`tabs.${name}`)}
      </Text>
    </Touchable>
  );
});

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);

  function renderTab(name: keyof TabRoutes) {
    return (
      <Tab
        name={name}
        isSelected={state.routes[state.index]?.name === name}
        navigation={navigation}
      />
    );
  }

  return (
    <View
      style={[styles.container, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
    >
      <View style={styles.backdrop} />
      <View role="tablist" style={styles.bar}>
        {renderTab('Home')}
        {renderTab('Plan')}
        <View style={styles.buttonGap} />
        {renderTab('Records')}
        {renderTab('Analysis')}
      </View>
      <View style={styles.timerButton}>
        <TimerTabButton />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    bottom: 0,
    paddingTop: BUTTON_OVERHANG,
    pointerEvents: 'box-none',
  },
  // Hides the content that scrolls through the gap below the bar.
  backdrop: {
    position: 'absolute',
    top: 50,
    bottom: 0,
    left: -spacing.lg,
    right: -spacing.lg,
    backgroundColor: colors.page,
  },
  bar: {
    flexDirection: 'row',
    minHeight: 64,
    borderRadius: 22,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
    boxShadow: `0 2px 18px 4px ${colors.shadow}`,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xxs },
  buttonGap: { width: TIMER_BUTTON_SIZE },
  timerButton: { position: 'absolute', top: 0, alignSelf: 'center' },
}));

import { useNavigation } from '@react-navigation/native';
import { getStreak } from '@tsumoru/domain/totals';
import Flame from 'lucide-react-native/icons/flame';
import Settings from 'lucide-react-native/icons/settings';
import { useCallback } from 'react';
import { useWindowDimensions } from 'react-native';
import { formatDay } from '../../i18n/format';
import { useTranslation } from '../../i18n/TranslationProvider';
import { useAppState, useLogsValue, useToday } from '../../store/StoreContext';
import { Badge, IconButton, TabHeader } from '../../ui';

/** Below this window width the full streak label would wrap the greeting. */
const FULL_STREAK_MIN_WIDTH = 375;

function getPartOfDay(now: number) {
  const hour = new Date(now).getHours();
  if (hour < 4 || hour >= 18) return 'evening';
  return hour < 12 ? 'morning' : 'afternoon';
}

export function HomeHeader() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNarrow = useWindowDimensions().width < FULL_STREAK_MIN_WIDTH;
  const today = useToday();
  const partOfDay = useAppState((state) => getPartOfDay(state.now));
  const streak = useLogsValue(useCallback((logs) => getStreak(logs, today), [today]));

  return (
    <TabHeader
      caption={formatDay(today, 'longWeekdayMonthDay')}
      title={t(`home.greeting.${partOfDay}`)}
    >
      <Badge
        testID="streak"
        icon={Flame}
        tone={streak > 0 ? 'warning' : 'muted'}
        label={t(isNarrow ? 'home.shortStreak' : 'home.streak', { count: streak })}
      />
      <IconButton
        icon={Settings}
        label={t('settings.title')}
        onPress={() => navigation.navigate('Settings')}
      />
    </TabHeader>
  );
}

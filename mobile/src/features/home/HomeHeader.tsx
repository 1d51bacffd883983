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

// Beyond these limits, the greeting would wrap.
const FULL_TITLE_MIN_WIDTH = 360;
const FULL_LABEL_MIN_WIDTH = 390;
const FULL_LABEL_MAX_STREAK = 999;

function getPartOfDay(now: number) {
  const hour = new Date(now).getHours();
  if (hour < 4 || hour >= 18) return 'evening';
  return hour < 12 ? 'morning' : 'afternoon';
}

export function HomeHeader() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { width } = useWindowDimensions();
  const today = useToday();
  const partOfDay = useAppState((state) => getPartOfDay(state.now));
  const streak = useLogsValue(useCallback((logs) => getStreak(logs, today), [today]));
  const hasFullLabel = width >= FULL_LABEL_MIN_WIDTH && streak <= FULL_LABEL_MAX_STREAK;

  return (
    <TabHeader
      caption={formatDay(today, 'longWeekdayMonthDay')}
      title={t(`home.greeting.${partOfDay}`)}
      titleVariant={width >= FULL_TITLE_MIN_WIDTH ? 'title' : 'heading'}
    >
      <Badge
        testID="streak"
        icon={Flame}
        tone={streak > 0 ? 'warning' : 'muted'}
        label={t(hasFullLabel ? 'home.streak' : 'home.shortStreak', { count: streak })}
      />
      <IconButton
        icon={Settings}
        label={t('settings.title')}
        onPress={() => navigation.navigate('Settings')}
      />
    </TabHeader>
  );
}

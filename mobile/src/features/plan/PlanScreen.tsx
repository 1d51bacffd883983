import { useNavigation } from '@react-navigation/native';
import { addDays, getWeekStart } from '@tsumoru/domain/days';
import type { Day } from '@tsumoru/schema';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { PeriodStepper } from '../../components/PeriodStepper';
import { formatDayRange } from '../../i18n/format';
import { useTranslation } from '../../i18n/TranslationProvider';
import { useToday } from '../../store/StoreContext';
import { Button, IconButton, Screen, SegmentedControl, TabHeader } from '../../ui';
import { DayView } from './DayView';
import { useScrollController } from './useScrollController';
import { WeekView } from './WeekView';

const VIEWS = ['day', 'week'] as const;

export function PlanScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const [scrollProps, scrollController] = useScrollController();
  const [view, setView] = useState<(typeof VIEWS)[number]>('day');
  // `undefined` follows today, so the screen rolls over at midnight.
  const [chosenDay, setChosenDay] = useState<Day>();
  const day = chosenDay ?? today;
  const weekStart = getWeekStart(day);
  const selectDay = (newDay: Day) => setChosenDay(newDay === today ? undefined : newDay);

  const header = (
    <TabHeader title={t('tabs.Plan')} caption={formatDayRange(weekStart, addDays(weekStart, 6))}>
      <PeriodStepper unit="week" onStep={(offset) => selectDay(addDays(day, offset * 7))} />
      <IconButton
        kind="primary"
        icon={Plus}
        label={t('plan.add')}
        onPress={() => navigation.navigate('PlanForm', { date: day })}
      />
    </TabHeader>
  );

  return (
    <Screen header={header} {...scrollProps}>
      <SegmentedControl
        label={t('plan.viewLabel')}
        values={VIEWS}
        selectedValue={view}
        getLabel={(value) => t(`plan.view.${value}`)}
        onSelect={setView}
      />
      {view === 'day' ? (
        <DayView day={day} onSelectDay={selectDay} />
      ) : (
        <WeekView weekStart={weekStart} scrollController={scrollController} />
      )}
      {weekStart !== getWeekStart(today) && (
        <Button kind="link" label={t('plan.thisWeek')} onPress={() => selectDay(today)} />
      )}
    </Screen>
  );
}

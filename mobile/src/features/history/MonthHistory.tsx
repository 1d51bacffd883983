import { useNavigation } from '@react-navigation/native';
import { getMonth, type Month } from '@tsumoru/domain/days';
import {
  filterBySubject,
  listDayLogs,
  listMonthLogs,
  listStudiedMonths,
} from '@tsumoru/domain/totals';
import type { Day } from '@tsumoru/schema';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Search from 'lucide-react-native/icons/search';
import { useMemo, useState } from 'react';
import { LogListScreen } from '../../components/LogListScreen';
import { formatMonth } from '../../i18n/format';
import { useTranslation } from '../../i18n/TranslationProvider';
import { useStateFields } from '../../store/StoreContext';
import { Button, EmptyState, IconButton, ScreenHeader } from '../../ui';
import { MonthCalendar } from './MonthCalendar';
import { SubjectFilter, type HistoryViewProps } from './SubjectFilter';

export function MonthHistory({ subjectId, onSelectSubject, onToggleSearch }: HistoryViewProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { logs, today } = useStateFields('logs', 'today');
  const [selection, setSelection] = useState<{ month?: Month; day?: Day }>({});
  // Changing the key remounts the list, which scrolls it back to the calendar.
  const [listKey, setListKey] = useState(0);
  const { month = getMonth(today), day } = selection;

  const shownLogs = useMemo(
    () => filterBySubject(day ? listDayLogs(logs, day) : listMonthLogs(logs, month), subjectId),
    [logs, month, day, subjectId],
  );
  const earlierMonth = listStudiedMonths(logs).findLast((other) => other < month);
  const addLogAction = {
    label: t('home.addLog'),
    onPress: () => navigation.navigate('LogForm', { date: day }),
  };

  function showEarlierMonth() {
    setSelection({ month: earlierMonth });
    setListKey(listKey + 1);
  }

  function renderFooter() {
    if (day) return shownLogs.length > 0 ? <Button kind="tinted" {...addLogAction} /> : undefined;
    if (!earlierMonth) return undefined;
    const label = t('history.showMonth', { month: formatMonth(earlierMonth) });
    return <Button kind="tinted" label={label} onPress={showEarlierMonth} />;
  }

  return (
    <LogListScreen
      key={listKey}
      logs={shownLogs}
      initialNumToRender={6}
      header={
        <ScreenHeader
          title={t('history.title')}
          action={<IconButton icon={Search} label={t('history.search')} onPress={onToggleSearch} />}
        />
      }
      intro={
        <>
          <MonthCalendar
            month={month}
            subjectId={subjectId}
            selectedDay={day}
            onSelectMonth={(newMonth) => setSelection({ month: newMonth })}
            onPressDay={(pressedDay) =>
              setSelection({ month, day: pressedDay === day ? undefined : pressedDay })
            }
          />
          <SubjectFilter subjectId={subjectId} onSelectSubject={onSelectSubject} />
        </>
      }
      emptyState={
        <EmptyState
          icon={NotebookPen}
          title={t(day ? 'history.emptyDay' : 'history.emptyMonth')}
          message={t('history.emptyMessage')}
          action={addLogAction}
        />
      }
      footer={renderFooter()}
    />
  );
}

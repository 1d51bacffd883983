import { useNavigation } from '@react-navigation/native';
import { compareLogsNewestFirst, listDayLogs } from '@tsumoru/domain/totals';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { memo, useDeferredValue } from 'react';
import { LogRow } from '../../components/LogRow';
import { RecentActivities } from '../../components/RecentActivities';
import { useTranslation } from '../../i18n/TranslationProvider';
import type { AppState } from '../../store/state';
import { useStateFields } from '../../store/StoreContext';
import { Button, ListCard, ListRow, SectionHeader } from '../../ui';

const MAX_ROW_COUNT = 5;

interface LogListProps extends Pick<AppState, 'logs' | 'today'> {
  rowLimit: number;
}

const LogList = memo(function LogList({ logs, today, rowLimit }: LogListProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const todayLogs = [...listDayLogs(logs, today)].sort(compareLogsNewestFirst);

  if (todayLogs.length === 0) {
    return (
      <>
        <ListCard>
          <ListRow
            icon={NotebookPen}
            title={t('home.emptyTitle')}
            subtitle={t('home.emptyAction')}
            onPress={() => navigation.navigate('LogForm')}
          />
        </ListCard>
        <RecentActivities />
      </>
    );
  }

  return (
    <>
      <SectionHeader title={t('home.loggedToday')} />
      <ListCard>
        {todayLogs.slice(0, Math.min(rowLimit, MAX_ROW_COUNT)).map((log) => (
          <LogRow key={log.id} log={log} hasPlayButton />
        ))}
        {todayLogs.length > MAX_ROW_COUNT && (
          <Button
            kind="link"
            label={t('common.showAll', { total: todayLogs.length })}
            onPress={() => navigation.navigate('History')}
          />
        )}
      </ListCard>
    </>
  );
});

export function TodayLogs({ rowLimit }: { rowLimit: number }) {
  // Rendering a new row must not delay closing the form, which uncovers this list last.
  const { logs, today } = useDeferredValue(useStateFields('logs', 'today'));
  return <LogList logs={logs} today={today} rowLimit={rowLimit} />;
}

import { searchLogs } from '@tsumoru/domain/logs';
import { filterBySubject, sumMinutes } from '@tsumoru/domain/totals';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Search from 'lucide-react-native/icons/search';
import { useDeferredValue, useMemo, useState } from 'react';
import { LogListScreen } from '../../components/LogListScreen';
import { formatDuration, joinDetails } from '../../i18n/format';
import { useTranslation } from '../../i18n/TranslationProvider';
import { useStateFields } from '../../store/StoreContext';
import { EmptyState, IconButton, ScreenHeader, Text, TextField } from '../../ui';
import { SubjectFilter, type HistoryViewProps } from './SubjectFilter';

export function HistorySearch({ subjectId, onSelectSubject, onToggleSearch }: HistoryViewProps) {
  const { t } = useTranslation();
  const data = useStateFields('logs', 'textbooks');
  const [typedQuery, setTypedQuery] = useState('');
  const query = useDeferredValue(typedQuery.trim());
  const logs = useMemo(
    () => (query ? filterBySubject(searchLogs(data, query), subjectId) : []),
    [data, query, subjectId],
  );

  return (
    <LogListScreen
      logs={logs}
      header={
        <ScreenHeader
          title={t('history.title')}
          action={
            <IconButton
              icon={CalendarDays}
              label={t('history.showCalendar')}
              onPress={onToggleSearch}
            />
          }
        />
      }
      intro={
        <>
          <TextField
            aria-label={t('history.search')}
            placeholder={t('history.searchPlaceholder')}
            value={typedQuery}
            onChangeText={setTypedQuery}
            returnKeyType="search"
            autoFocus
          />
          <SubjectFilter subjectId={subjectId} onSelectSubject={onSelectSubject} />
          {logs.length > 0 && (
            <Text testID="search-summary" variant="caption" tone="muted">
              {joinDetails(
                t('logs.count', { count: logs.length }),
                formatDuration(sumMinutes(logs)),
              )}
            </Text>
          )}
        </>
      }
      emptyState={
        <EmptyState
          icon={Search}
          title={t(query ? 'history.noMatchTitle' : 'history.searchTitle')}
          message={t(query ? 'history.noMatchMessage' : 'history.searchMessage')}
        />
      }
    />
  );
}

import { MINUTE_MS } from '@tsumoru/domain/days';
import { getPendingMinutes } from '@tsumoru/domain/timer';
import { getDayMinutes } from '@tsumoru/domain/totals';
import { Figure } from '../../components/Figure';
import { formatDay, formatDuration } from '../../i18n/format';
import { useTranslation } from '../../i18n/TranslationProvider';
import { useStateFields } from '../../store/StoreContext';
import { Card, Row } from '../../ui';
import { useLiveTimer } from './useLiveTimer';

export function TimerTotals() {
  const { t } = useTranslation();
  const { logs, timer, today } = useStateFields('logs', 'timer', 'today');
  const runMinutes = useLiveTimer((run) => Math.floor(run.totalWorkMs / MINUTE_MS)) ?? 0;
  const unloggedMinutes = useLiveTimer(getPendingMinutes) ?? 0;
  // Past midnight, the work still counts towards the day on which it started.
  const day = timer?.pendingLog?.date ?? today;
  return (
    <Card>
      <Row>
        <Figure align="center" label={t('timer.runTotal')} value={formatDuration(runMinutes)} />
        <Figure
          align="center"
          label={
            day === today
              ? t('timer.todayTotal')
              : t('timer.dayTotal', { date: formatDay(day, 'monthDay') })
          }
          value={formatDuration(getDayMinutes(logs, day) + unloggedMinutes)}
        />
      </Row>
    </Card>
  );
}

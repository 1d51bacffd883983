import { MINUTE_MS } from '@tsumoru/domain/days';
import { getPendingMinutes } from '@tsumoru/domain/timer';
import { getDayMinutes } from '@tsumoru/domain/totals';
import { useTranslation } from 'react-i18next';
import { Figure } from '../../components/Figure';
import { formatDuration } from '../../i18n/format';
import { useStateFields } from '../../store/StoreContext';
import { Card, Row } from '../../ui';
import { useLiveTimer } from './useLiveTimer';

export function TimerTotals() {
  const { t } = useTranslation();
  const { logs, today } = useStateFields('logs', 'today');
  const runMinutes = useLiveTimer((run) => Math.floor(run.totalWorkMs / MINUTE_MS)) ?? 0;
  const unloggedMinutes =
    useLiveTimer((run) => (run.pendingLog?.date === today ? getPendingMinutes(run) : 0)) ?? 0;
  return (
    <Card>
      <Row>
        <Figure align="center" label={t('timer.runTotal')} value={formatDuration(runMinutes)} />
        <Figure
          align="center"
          label={t('timer.todayTotal')}
          value={formatDuration(getDayMinutes(logs, today) + unloggedMinutes)}
        />
      </Row>
    </Card>
  );
}

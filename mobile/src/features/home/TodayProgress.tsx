import { splitBySubject } from '@tsumoru/domain/analysis';
import { findHomeGoal } from '@tsumoru/domain/goals';
import { listDayLogs, sumMinutes } from '@tsumoru/domain/totals';
import { useDeferredValue, type ComponentProps } from 'react';
import { useGoalSummary } from '../../components/useGoalSummary';
import { useSubjectLookup } from '../../components/useSubjectLookup';
import { useStateFields } from '../../store/StoreContext';
import { Column, ProgressBar, Row, Text, useColors } from '../../ui';

/** Its transition starts at the old width, so closing the log form need not wait for it. */
function DeferredProgressBar(props: ComponentProps<typeof ProgressBar>) {
  return <ProgressBar {...useDeferredValue(props)} />;
}

/** The active goal's progress. Without a goal, today's split by subject. */
export function TodayProgress() {
  const colors = useColors();
  const getSubject = useSubjectLookup();
  const data = useStateFields('logs', 'goals', 'subjects', 'today');
  const goal = findHomeGoal(data, data.today);
  const summary = useGoalSummary(goal);
  const todayLogs = listDayLogs(data.logs, data.today);
  if (!goal && todayLogs.length === 0) return null;

  const isAllSubjectDailyGoal = goal?.type === 'dailyMinutes' && !goal.subjectId;
  const fullBarMinutes = Math.max(sumMinutes(todayLogs), goal?.targetValue ?? 0);
  const segments =
    summary && !isAllSubjectDailyGoal
      ? [{ ratio: summary.ratio, color: summary.color ?? colors.brand }]
      : splitBySubject(data, todayLogs).map(({ subjectId, minutes }) => ({
          ratio: minutes / fullBarMinutes,
          color: getSubject(subjectId).color,
        }));

  return (
    <Column gap="sm">
      <DeferredProgressBar height={10} segments={segments} />
      {summary && (
        <Row testID="home-goal" justify="spaceBetween" gap="xxs" wrap>
          <Text variant="caption" tone="muted">
            {summary.title}
          </Text>
          <Text variant="label" tone={goal?.status === 'achieved' ? 'success' : 'muted'}>
            {summary.remainingText}
          </Text>
        </Row>
      )}
    </Column>
  );
}

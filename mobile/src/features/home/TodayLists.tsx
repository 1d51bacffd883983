import { listDayPlanItems } from '@tsumoru/domain/plans';
import { useDeferredValue } from 'react';
import { useStateFields } from '../../store/StoreContext';
import { TodayLogs } from './TodayLogs';
import { TodayPlan } from './TodayPlan';

/** The rows that fit on the screen. Launch does not wait for the others. */
const INITIAL_ROW_COUNT = 5;

export function TodayLists() {
  const { plans, today } = useStateFields('plans', 'today');
  const rowLimit = useDeferredValue(Infinity, INITIAL_ROW_COUNT);
  const planItems = listDayPlanItems(plans, today);
  const hasPlan = planItems.length > 0;
  // The plan's heading is about as tall as a row.
  const planRowCount = hasPlan ? planItems.length + 1 : 0;

  return (
    <>
      {hasPlan && <TodayPlan items={planItems} rowLimit={rowLimit} />}
      <TodayLogs rowLimit={Math.max(0, rowLimit - planRowCount)} />
    </>
  );
}

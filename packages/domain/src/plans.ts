import type { Activity, Day, Draft, PlanItem, StudyLog } from '@tsumoru/schema';
import { v5 as createNameBasedUuid } from 'uuid';
import { compareText, memoizeByReference, sumBy } from './collections';
import { listDayRows } from './datedRows';
import { addDays, listDays } from './days';
import { getLogSummary } from './logSummary';
import { findRow, type Partition, type Table } from './table';

// Part of the stored format: changing it would duplicate every repeated and copied item.
const PLAN_ID_NAMESPACE = '7d0c5b5e-3f0a-4c56-9a53-6a1f0f6de2b1';

/** The same `sourceId` and `day` give the same id on every device. */
export function derivePlanItemId(sourceId: string, day: Day): string {
  return createNameBasedUuid(`${sourceId}/${day}`, PLAN_ID_NAMESPACE);
}

export function listDayPlanItems(plans: Table<PlanItem>, day: Day): PlanItem[] {
  return [...listDayRows(plans, day)].sort(
    (left, right) => left.createdAt - right.createdAt || compareText(left.id, right.id),
  );
}

const sumMinutesByPlanItem = memoizeByReference((partition: Partition<StudyLog>) => {
  const sums = new Map<string, number>();
  for (const shard of partition) {
    for (const [planItemId, minutes] of getLogSummary(shard).planItemMinutes) {
      sums.set(planItemId, (sums.get(planItemId) ?? 0) + minutes);
    }
  }
  return sums;
});

export function getLoggedMinutes(logs: Table<StudyLog>, planItemId: string): number {
  return sumBy(
    Object.values(logs),
    (partition) => sumMinutesByPlanItem(partition).get(planItemId) ?? 0,
  );
}

export function setPlanItemDone(item: PlanItem, done: boolean, now: number): PlanItem {
  return { ...item, done, doneAt: done ? now : undefined };
}

export function getPlanActivity({ id, subjectId, content, textbookId }: PlanItem): Activity {
  return { subjectId, content, textbookId, planItemId: id };
}

/** The fields that a copy or a repeat shares with its source. */
export function getPlanDetails({
  subjectId,
  content,
  textbookId,
  plannedMinutes,
}: Draft<PlanItem>) {
  return { subjectId, content, textbookId, plannedMinutes };
}

/** Copies of the previous week's one-off items that do not exist yet. */
export function listLastWeekCopies(plans: Table<PlanItem>, weekStart: Day): Draft<PlanItem>[] {
  const copies = listDays(addDays(weekStart, -7), 7)
    .flatMap((day) => listDayPlanItems(plans, day))
    .filter((item) => !item.ruleId)
    .map((item) => ({
      ...getPlanDetails(item),
      id: derivePlanItemId(item.id, weekStart),
      date: addDays(item.date, 7),
      done: false,
      // `createdAt` orders the items of a day.
      createdAt: item.createdAt,
    }));
  return copies.filter((copy) => !findRow(plans, copy.id));
}

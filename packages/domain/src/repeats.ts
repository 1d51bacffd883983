import type { Day, Draft, PlanItem } from '@tsumoru/schema';
import { createDerivedDeletion, type Change } from './change';
import { groupBy, memoizeByReference } from './collections';
import { REPEAT_RULES_PARTITION, type Tables } from './data';
import { addDays, countDaysBetween, getMonth, getWeekday, getWeekStart, listDays } from './days';
import { derivePlanItemId, getPlanDetails } from './plans';
import { findRow, getPartition, listPartitionRows, type Partition, type Table } from './table';

const HORIZON_DAYS = 28;

function getLaterDay(left: Day, right: Day): Day {
  return left > right ? left : right;
}

export function listRepeatRules(plans: Table<PlanItem>): readonly PlanItem[] {
  return listPartitionRows(getPartition(plans, REPEAT_RULES_PARTITION));
}

/** The Sunday that ends the fourth week after `day`, so no week is partly generated. */
export function getRepeatHorizon(day: Day): Day {
  return addDays(getWeekStart(day), HORIZON_DAYS + 6);
}

/** The first day generated for a new rule, which bounds the work for one dated far in the past. */
export function getEarliestRepeatDay(today: Day): Day {
  return addDays(today, -HORIZON_DAYS);
}

function listScheduleDays(rule: Draft<PlanItem>, fromDay: Day, today: Day): Day[] {
  const firstDay = getLaterDay(rule.date, fromDay);
  const horizon = getRepeatHorizon(getLaterDay(rule.date, today));
  const lastDay = rule.repeatUntil && rule.repeatUntil < horizon ? rule.repeatUntil : horizon;
  return listDays(firstDay, countDaysBetween(firstDay, lastDay) + 1);
}

function occursOn(rule: Draft<PlanItem>, day: Day): boolean {
  const hasEnded = rule.repeatUntil !== undefined && day > rule.repeatUntil;
  return !hasEnded && (rule.repeatWeekdays ?? []).includes(getWeekday(day));
}

function createOccurrence(rule: PlanItem, date: Day): PlanItem {
  return {
    ...getPlanDetails(rule),
    id: derivePlanItemId(rule.id, date),
    date,
    ruleId: rule.id,
    done: false,
    createdAt: rule.updatedAt,
    updatedAt: rule.updatedAt,
  };
}

/** True for an unedited item that another device generated from an older version of `rule`. */
function isStale(item: PlanItem, rule: PlanItem): boolean {
  return item.updatedAt === item.createdAt && item.updatedAt < rule.updatedAt;
}

/** Adds the missing items of `rule` from `fromDay` to the horizon, and corrects stale ones. */
export function generateOccurrences(
  data: Pick<Tables, 'plans' | 'deletions'>,
  rule: PlanItem,
  fromDay: Day,
  today: Day,
): Change {
  const expected = listScheduleDays(rule, fromDay, today)
    .filter((day) => occursOn(rule, day))
    .map((day) => createOccurrence(rule, day));
  const missingOrStale = expected.filter(({ id }) => {
    if (findRow(data.deletions, id)) return false;
    const existing = findRow(data.plans, id);
    return !existing || isStale(existing, rule);
  });
  const obsolete = listRuleItems(data.plans, rule.id, getLaterDay(rule.date, fromDay)).filter(
    (item) => isStale(item, rule) && !occursOn(rule, item.date),
  );
  return {
    derive: { plans: missingOrStale },
    deriveDeletions: obsolete.map((item) => createDerivedDeletion('plans', item)),
  };
}

const groupItemsByRule = memoizeByReference((partition: Partition<PlanItem>) =>
  groupBy(listPartitionRows(partition), (item) => item.ruleId),
);

/** Skips the months before `fromDay`, so launch does not decode them. */
function listRuleItems(plans: Table<PlanItem>, ruleId: string, fromDay: Day): PlanItem[] {
  return Object.entries(plans)
    .filter(([month]) => month >= getMonth(fromDay))
    .flatMap(([, partition]) => groupItemsByRule(partition).get(ruleId) ?? [])
    .filter((item) => item.date >= fromDay);
}

/** The other open items of `rule` from the date of `item` on. Done items are never rewritten. */
function listLaterItems(plans: Table<PlanItem>, rule: PlanItem, item: PlanItem): PlanItem[] {
  return listRuleItems(plans, rule.id, item.date).filter(
    (other) => other.id !== item.id && !other.done,
  );
}

function endRuleBefore(rule: PlanItem, day: Day): PlanItem {
  const lastDay = addDays(day, -1);
  const hasEndedEarlier = rule.repeatUntil !== undefined && rule.repeatUntil < lastDay;
  return hasEndedEarlier ? rule : { ...rule, repeatUntil: lastDay };
}

export function deleteThisAndLater(plans: Table<PlanItem>, rule: PlanItem, item: PlanItem): Change {
  const removed = [item, ...listLaterItems(plans, rule, item)];
  return {
    save: { plans: [endRuleBefore(rule, item.date)] },
    remove: { plans: removed.map(({ id }) => id) },
  };
}

/** An existing item keeps its id, done state and linked logs, and becomes the first of the series. */
export function startSeries(
  plans: Table<PlanItem>,
  item: Draft<PlanItem>,
  weekdays: number[],
  ruleId: string,
): Change {
  const { date, createdAt } = item;
  const rule = {
    ...getPlanDetails(item),
    id: ruleId,
    date,
    repeatWeekdays: weekdays,
    done: false,
    createdAt,
  };
  const isExisting = findRow(plans, item.id) !== undefined;
  return {
    save: {
      plans: isExisting
        ? [
            { ...rule, date: addDays(date, 1) },
            { ...item, ruleId },
          ]
        : [rule],
    },
  };
}

/** `weekdays` must be sorted. */
export function hasNewWeekdays(rule: PlanItem, weekdays: number[]): boolean {
  return weekdays.join() !== rule.repeatWeekdays?.join();
}

export interface SeriesEdit {
  rule: PlanItem;
  /** The opened item before and after editing. */
  original: PlanItem;
  edited: Draft<PlanItem>;
  /** An empty list ends the series after the edited item. */
  weekdays: number[];
}

export function editThisAndLater(plans: Table<PlanItem>, edit: SeriesEdit, today: Day): Change {
  const { rule, original, edited, weekdays } = edit;
  const laterItems = listLaterItems(plans, rule, original);
  if (weekdays.length === 0) {
    return {
      save: { plans: [endRuleBefore(rule, original.date), { ...edited, ruleId: undefined }] },
      remove: { plans: laterItems.map(({ id }) => id) },
    };
  }

  const details = getPlanDetails(edited);
  // An item that is not on its generated day already covers that day, so the rule starts after it.
  const isOnGeneratedDay = (item: Draft<PlanItem>) =>
    item.id === derivePlanItemId(rule.id, item.date);
  const firstDay = isOnGeneratedDay(original) ? original.date : addDays(original.date, 1);
  // Items before `rule.date` follow earlier weekdays, which only a change of weekdays replaces.
  const isRescheduled = hasNewWeekdays(rule, weekdays);
  const date = isRescheduled ? firstDay : getLaterDay(rule.date, firstDay);
  const editedRule = { ...rule, ...details, date, repeatWeekdays: weekdays };
  const isDropped = (item: Draft<PlanItem>) =>
    isRescheduled && isOnGeneratedDay(item) && !item.done && !occursOn(editedRule, item.date);
  const items = [edited, ...laterItems.map((item) => ({ ...item, ...details }))];

  // Saved as edits, to outrank the markers left when the same weekday was dropped earlier.
  const addedItems = listScheduleDays(editedRule, today, today)
    .filter((day) => occursOn(editedRule, day) && !occursOn(rule, day))
    .map((day) => createOccurrence(editedRule, day))
    .filter(({ id }) => !findRow(plans, id));

  return {
    save: { plans: [editedRule, ...addedItems, ...items.filter((item) => !isDropped(item))] },
    remove: { plans: items.filter(isDropped).map(({ id }) => id) },
  };
}

import { listChangedCollections } from '@tsumoru/domain/change';
import { addDays } from '@tsumoru/domain/days';
import { listLastWeekCopies, setPlanItemDone } from '@tsumoru/domain/plans';
import {
  deleteThisAndLater,
  editThisAndLater,
  generateOccurrences,
  getEarliestRepeatDay,
  getRepeatHorizon,
  listRepeatRules,
  startSeries,
  type SeriesEdit,
} from '@tsumoru/domain/repeats';
import { findRow } from '@tsumoru/domain/table';
import type { Day, Draft, PlanItem } from '@tsumoru/schema';
import type { AppStore } from '../createAppStore';
import { createId } from '../createId';
import { selectIsPlus } from '../state';

export function savePlanItem(store: AppStore, item: Draft<PlanItem>): void {
  store.commit({ save: { plans: [item] } });
}

export function togglePlanItem(store: AppStore, item: PlanItem): void {
  savePlanItem(store, setPlanItemDone(item, !item.done, store.now()));
}

export function movePlanItem(store: AppStore, itemId: string, date: Day): void {
  const item = findRow(store.getState().plans, itemId);
  if (item) savePlanItem(store, { ...item, date });
}

export function deletePlanItems(store: AppStore, itemIds: string[]): void {
  store.commit({ remove: { plans: itemIds } });
}

/** Returns the ids of the items added. */
export function copyLastWeek(store: AppStore, weekStart: Day): string[] {
  const copies = listLastWeekCopies(store.getState().plans, weekStart);
  store.commit({ save: { plans: copies } });
  return copies.map((copy) => copy.id);
}

function generateRuleItems(store: AppStore, rule: PlanItem, fromDay: Day): void {
  const state = store.getState();
  const change = generateOccurrences(state, rule, fromDay, state.today);
  // Most rules need nothing at a launch, and every commit re-evaluates the goals.
  if (listChangedCollections(change).length > 0) store.commit(change);
}

export function createRepeatRule(store: AppStore, item: Draft<PlanItem>, weekdays: number[]): void {
  const ruleId = createId();
  store.commit(startSeries(store.getState().plans, item, weekdays, ruleId));
  const { plans, today } = store.getState();
  const rule = findRow(plans, ruleId);
  if (rule) generateRuleItems(store, rule, getEarliestRepeatDay(today));
}

export function editSeries(store: AppStore, edit: SeriesEdit): void {
  const { plans, today } = store.getState();
  store.commit(editThisAndLater(plans, edit, today));
}

export function deleteSeries(store: AppStore, rule: PlanItem, fromItem: PlanItem): void {
  store.commit(deleteThisAndLater(store.getState().plans, rule, fromItem));
}

/** Extends every rule to the horizon, including the days on which the app was not opened. */
export function extendRepeatRules(store: AppStore): void {
  const state = store.getState();
  if (!selectIsPlus(state)) return;
  const { plus, today } = state;
  const generatedThrough = plus.repeatsGeneratedThrough;
  const fromDay =
    generatedThrough && generatedThrough < today ? addDays(generatedThrough, 1) : today;
  for (const rule of listRepeatRules(state.plans)) generateRuleItems(store, rule, fromDay);

  const horizon = getRepeatHorizon(today);
  if (generatedThrough !== horizon) {
    store.commit({ documents: { plus: { ...plus, repeatsGeneratedThrough: horizon } } });
  }
}

import { hasNewWeekdays, type SeriesEdit } from '@tsumoru/domain/repeats';
import { findRow } from '@tsumoru/domain/table';
import type { Draft, PlanItem } from '@tsumoru/schema';
import { requirePlus } from '../../components/paywallStore';
import { confirmDeletion } from '../../forms/DeleteButton';
import { i18n } from '../../i18n';
import {
  createRepeatRule,
  deletePlanItems,
  deleteSeries,
  editSeries,
  savePlanItem,
} from '../../store/actions/plans';
import type { AppStore } from '../../store/createAppStore';
import { showDialog } from '../../ui';

// Each function asks what it needs to, then returns the action to commit, or `undefined` on cancel.
type PendingAction = (() => void) | undefined;

const SCOPES = ['onlyThisOne', 'thisAndLater'] as const;
type Scope = (typeof SCOPES)[number];

function askForScope(title: string, scopes: readonly Scope[] = SCOPES) {
  return showDialog({
    title,
    choices: scopes.map((value) => ({ value, label: i18n.t(`plan.${value}`) })),
  });
}

/** Weekdays belong to the series and a date to one item, so changing either leaves one choice. */
function listEditScopes({ rule, original, edited, weekdays }: SeriesEdit): readonly Scope[] {
  if (hasNewWeekdays(rule, weekdays)) return ['thisAndLater'];
  return edited.date === original.date ? SCOPES : ['onlyThisOne'];
}

export async function resolvePlanSave(
  store: AppStore,
  original: PlanItem | undefined,
  edited: Draft<PlanItem>,
  weekdays: number[],
): Promise<PendingAction> {
  const saveSingleItem = () => savePlanItem(store, edited);
  const rule = findRow(store.getState().plans, original?.ruleId);
  if (!original || !rule) {
    if (weekdays.length === 0) return saveSingleItem;
    return requirePlus(store, 'repeat')
      ? () => createRepeatRule(store, edited, weekdays)
      : undefined;
  }

  const scope = await askForScope(
    i18n.t('plan.editSeriesTitle'),
    listEditScopes({ rule, original, edited, weekdays }),
  );
  if (scope === 'onlyThisOne') return saveSingleItem;
  if (!scope || !requirePlus(store, 'repeat')) return undefined;
  return () => editSeries(store, { rule, original, edited, weekdays });
}

export async function resolvePlanDeletion(store: AppStore, item: PlanItem): Promise<PendingAction> {
  const deleteSingleItem = () => deletePlanItems(store, [item.id]);
  const rule = findRow(store.getState().plans, item.ruleId);
  if (!rule)
    return (await confirmDeletion(i18n.t('plan.deleteTitle'))) ? deleteSingleItem : undefined;

  const scope = await askForScope(i18n.t('plan.deleteSeriesTitle'));
  if (!scope) return undefined;
  return scope === 'onlyThisOne' ? deleteSingleItem : () => deleteSeries(store, rule, item);
}

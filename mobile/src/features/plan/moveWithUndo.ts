import type { Day, PlanItem } from '@tsumoru/schema';
import { i18n } from '../../i18n';
import { formatDay } from '../../i18n/format';
import { movePlanItem } from '../../store/actions/plans';
import type { AppStore } from '../../store/createAppStore';
import { showToast } from '../../ui';

export function moveWithUndo(store: AppStore, item: PlanItem, day: Day): void {
  movePlanItem(store, item.id, day);
  showToast({
    message: i18n.t('plan.moved', { date: formatDay(day, 'weekdayMonthDay') }),
    action: {
      label: i18n.t('common.undo'),
      onPress: () => movePlanItem(store, item.id, item.date),
    },
  });
}

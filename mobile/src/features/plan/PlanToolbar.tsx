import { sumBy } from '@tsumoru/domain/collections';
import type { Day, PlanItem } from '@tsumoru/schema';
import { spacing } from '@tsumoru/theme';
import Copy from 'lucide-react-native/icons/copy';
import { StyleSheet } from 'react-native';
import { requirePlus } from '../../components/paywallStore';
import { formatDuration, joinDetails } from '../../i18n/format';
import { useTranslation } from '../../i18n/TranslationProvider';
import { copyLastWeek, deletePlanItems } from '../../store/actions/plans';
import { useAppStore } from '../../store/StoreContext';
import { Button, Row, showToast, Text } from '../../ui';

/** The totals of the items shown, and "Copy last week". */
export function PlanToolbar({ weekStart, items }: { weekStart: Day; items: PlanItem[] }) {
  const { t } = useTranslation();
  const store = useAppStore();
  const summary = joinDetails(
    t('plan.doneCount', { done: items.filter((item) => item.done).length, total: items.length }),
    t('plan.plannedTotal', {
      duration: formatDuration(sumBy(items, (item) => item.plannedMinutes)),
    }),
  );

  function handleCopy() {
    if (!requirePlus(store, 'copyWeek')) return;
    const copiedIds = copyLastWeek(store, weekStart);
    if (copiedIds.length === 0)
      return showToast({ kind: 'info', message: t('plan.nothingToCopy') });
    showToast({
      message: t('plan.copied', { count: copiedIds.length }),
      action: { label: t('common.undo'), onPress: () => deletePlanItems(store, copiedIds) },
    });
  }

  return (
    <Row style={styles.toolbar}>
      <Text testID="plan-summary" variant="caption" tone="muted" fill>
        {items.length > 0 && summary}
      </Text>
      <Button kind="link" icon={Copy} label={t('plan.copyLastWeek')} onPress={handleCopy} />
    </Row>
  );
}

const styles = StyleSheet.create({
  toolbar: { marginVertical: -spacing.sm },
});

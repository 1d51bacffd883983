import { useNavigation } from '@react-navigation/native';
import { getLoggedMinutes, getPlanActivity } from '@tsumoru/domain/plans';
import type { PlanItem } from '@tsumoru/schema';
import { memo, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDuration, joinDetails } from '../i18n/format';
import { useTranslation } from '../i18n/TranslationProvider';
import { togglePlanItem } from '../store/actions/plans';
import { useAppStore, useLogsValue } from '../store/StoreContext';
import { Checkbox, showToast } from '../ui';
import { ActivityRow, useActivityDisplay } from './ActivityRow';

export function useLoggedMinutes(item: PlanItem): number {
  return useLogsValue(useCallback((logs) => getLoggedMinutes(logs, item.id), [item.id]));
}

/** Ticking offers to log the minutes that are still missing. It never creates a log itself. */
export function PlanItemCheckbox({ item, title }: { item: PlanItem; title: string }) {
  const { t } = useTranslation();
  const store = useAppStore();
  const navigation = useNavigation();

  function handleToggle() {
    togglePlanItem(store, item);
    const { logs, today } = store.getState();
    const minutes = item.plannedMinutes - getLoggedMinutes(logs, item.id);
    if (item.done || minutes <= 0) return;
    const date = item.date < today ? item.date : today;
    showToast({
      message: t('plan.ticked'),
      detail: title,
      action: {
        label: t('plan.logMinutes', { duration: formatDuration(minutes) }),
        onPress: () =>
          navigation.navigate('LogForm', { activity: getPlanActivity(item), minutes, date }),
      },
    });
  }

  return <Checkbox label={title} isChecked={item.done} onPress={handleToggle} />;
}

export const PlanItemRow = memo(function PlanItemRow({ item }: { item: PlanItem }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { title } = useActivityDisplay(item);
  const loggedMinutes = useLoggedMinutes(item);
  const planned = formatDuration(item.plannedMinutes);
  const minutesText =
    loggedMinutes > 0
      ? t('plan.actualOfPlanned', { actual: formatDuration(loggedMinutes), planned })
      : planned;

  return (
    <ActivityRow
      activity={getPlanActivity(item)}
      details={joinDetails(minutesText, item.ruleId && t('plan.repeats'))}
      hasPlayButton={!item.done}
      onPress={() => navigation.navigate('PlanForm', { itemId: item.id })}
      leading={
        <View style={styles.checkbox}>
          <PlanItemCheckbox item={item} title={title} />
        </View>
      }
    />
  );
});

const styles = StyleSheet.create({
  checkbox: { marginLeft: -10 },
});

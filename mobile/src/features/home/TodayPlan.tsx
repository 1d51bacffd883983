import { listDayPlanItems } from '@tsumoru/domain/plans';
import { PlanItemRow } from '../../components/PlanItemRow';
import { useTranslation } from '../../i18n/TranslationProvider';
import { useStateFields } from '../../store/StoreContext';
import { ListCard, SectionHeader, Text } from '../../ui';

export function TodayPlan() {
  const { t } = useTranslation();
  const { plans, today } = useStateFields('plans', 'today');
  const items = listDayPlanItems(plans, today);
  if (items.length === 0) return null;

  const doneCount = items.filter((item) => item.done).length;
  return (
    <>
      <SectionHeader title={t('home.todayPlan')}>
        <Text variant="caption" tone="muted">
          {t('plan.doneCount', { done: doneCount, total: items.length })}
        </Text>
      </SectionHeader>
      <ListCard>
        {items.map((item) => (
          <PlanItemRow key={item.id} item={item} />
        ))}
      </ListCard>
    </>
  );
}

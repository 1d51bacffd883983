import type { PlanItem } from '@tsumoru/schema';
import { PlanItemRow } from '../../components/PlanItemRow';
import { useTranslation } from '../../i18n/TranslationProvider';
import { ListCard, SectionHeader, Text } from '../../ui';

interface TodayPlanProps {
  items: readonly PlanItem[];
  rowLimit: number;
}

export function TodayPlan({ items, rowLimit }: TodayPlanProps) {
  const { t } = useTranslation();
  const doneCount = items.filter((item) => item.done).length;
  return (
    <>
      <SectionHeader title={t('home.todayPlan')}>
        <Text variant="caption" tone="muted">
          {t('plan.doneCount', { done: doneCount, total: items.length })}
        </Text>
      </SectionHeader>
      <ListCard>
        {items.slice(0, rowLimit).map((item) => (
          <PlanItemRow key={item.id} item={item} />
        ))}
      </ListCard>
    </>
  );
}

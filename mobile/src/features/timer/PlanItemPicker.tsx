import { listDayPlanItems } from '@tsumoru/domain/plans';
import type { PlanItem } from '@tsumoru/schema';
import { memo } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { getActivityValues, type ActivityValues } from '../../components/activityFields';
import { useActivityDisplay } from '../../components/ActivityRow';
import { useTranslation } from '../../i18n/TranslationProvider';
import { useAppStore, useStateFields } from '../../store/StoreContext';
import { Chip, ChipScroller, Field } from '../../ui';

interface PlannedActivityValues extends ActivityValues {
  planItemId: string;
}

function PlanItemChip({ item }: { item: PlanItem }) {
  const store = useAppStore();
  const { control, getValues, reset, setValue } = useFormContext<PlannedActivityValues>();
  const [planItemId, subjectId] = useWatch({ control, name: ['planItemId', 'subjectId'] });
  const { subject, title } = useActivityDisplay(item);
  const isSelected = planItemId === item.id && subjectId === item.subjectId;

  function toggleItem() {
    if (isSelected) setValue('planItemId', '');
    else
      reset({ ...getValues(), ...getActivityValues(store.getState(), item), planItemId: item.id });
  }

  return (
    <Chip
      role="checkbox"
      label={title}
      color={subject.color}
      isSelected={isSelected}
      onPress={toggleItem}
    />
  );
}

/** Fills the surrounding form from one of today's open plan items, and links the run to it. */
export const PlanItemPicker = memo(function PlanItemPicker() {
  const { t } = useTranslation();
  const { plans, today } = useStateFields('plans', 'today');
  const items = listDayPlanItems(plans, today).filter((item) => !item.done);
  if (items.length === 0) return null;

  return (
    <Field label={t('home.todayPlan')}>
      <ChipScroller role="group" label={t('home.todayPlan')}>
        {items.map((item) => (
          <PlanItemChip key={item.id} item={item} />
        ))}
      </ChipScroller>
    </Field>
  );
});

import { findRow } from '@tsumoru/domain/table';
import { RANGES } from '@tsumoru/schema';
import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import * as z from 'zod';
import {
  ActivityContentField,
  activityFieldSchemas,
  ActivitySubjectField,
  ActivityTextbookField,
  getActivityValues,
} from '../../components/activityFields';
import { FormDateTimeField } from '../../components/DateTimeField';
import { MinutesField } from '../../components/MinutesField';
import { createNumberField } from '../../forms/fieldSchemas';
import { FormScreen } from '../../forms/FormScreen';
import { useLeaveGuard } from '../../forms/useLeaveGuard';
import { useSchemaForm } from '../../forms/useSchemaForm';
import { useTranslation } from '../../i18n/TranslationProvider';
import type { ScreenProps } from '../../navigation/routes';
import { createId } from '../../store/createId';
import { useAppStore, useInitialState } from '../../store/StoreContext';
import { Button, showToast } from '../../ui';
import { resolvePlanDeletion, resolvePlanSave } from './planEdits';
import { RepeatField } from './RepeatField';

const DEFAULT_PLANNED_MINUTES = 30;

const planFormSchema = z.object({
  ...activityFieldSchemas,
  minutes: createNumberField('integer', RANGES.plannedMinutes),
  date: z.string(),
  weekdays: z.array(z.number()),
});

type PlanFormOutput = z.output<typeof planFormSchema>;

export function PlanFormScreen({ route: { params = {} } }: ScreenProps<'PlanForm'>) {
  const { t } = useTranslation();
  const store = useAppStore();
  const existing = useInitialState((state) => findRow(state.plans, params.itemId));
  const [hasAddedItem, setHasAddedItem] = useState(false);

  const { form, formContext, submitForm } = useSchemaForm(
    () => planFormSchema,
    useInitialState((state) => ({
      ...getActivityValues(state, existing),
      minutes: String(existing?.plannedMinutes ?? DEFAULT_PLANNED_MINUTES),
      date: existing?.date ?? params.date ?? state.today,
      weekdays: findRow(state.plans, existing?.ruleId)?.repeatWeekdays ?? [],
    })),
  );
  const { isDirty } = form.formState;
  const finishForm = useLeaveGuard(isDirty);

  function startAnotherItem(commit: () => void) {
    commit();
    setHasAddedItem(true);
    form.reset({ ...form.getValues(), content: '', weekdays: [] });
  }

  async function saveItem(
    { minutes, weekdays, ...fields }: PlanFormOutput,
    finish: typeof finishForm,
  ) {
    // The form is unchanged since "Save and add another", so this is a double tap or a final Save.
    if (hasAddedItem && !isDirty) return finish(() => {});
    const base = existing ?? { id: createId(), done: false, createdAt: store.now() };
    const commit = await resolvePlanSave(
      store,
      existing,
      { ...base, ...fields, plannedMinutes: minutes },
      weekdays,
    );
    if (!commit) return;
    finish(commit);
    showToast({ message: t('plan.saved') });
  }

  async function handleDelete() {
    const commit = existing && (await resolvePlanDeletion(store, existing));
    if (commit) finishForm(commit);
  }

  const addAnotherButton = (
    <Button
      fill
      kind="tinted"
      label={t('plan.saveAndAddAnother')}
      onPress={() => submitForm((values) => saveItem(values, startAnotherItem))}
    />
  );

  return (
    <FormProvider {...formContext}>
      <FormScreen
        title={t(existing ? 'plan.edit' : 'plan.add')}
        onSave={() => submitForm((values) => saveItem(values, finishForm))}
        onDelete={existing && handleDelete}
        secondaryButton={!existing && addAnotherButton}
      >
        <ActivitySubjectField />
        <ActivityContentField />
        <MinutesField label={t('plan.plannedMinutes')} range={RANGES.plannedMinutes} />
        <FormDateTimeField
          control={form.control}
          name="date"
          mode="date"
          label={t('common.date')}
        />
        <ActivityTextbookField showsNextPage />
        <RepeatField />
      </FormScreen>
    </FormProvider>
  );
}

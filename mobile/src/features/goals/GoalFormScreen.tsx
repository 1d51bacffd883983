import type { GoalInput } from '@tsumoru/domain/goals';
import { findRow } from '@tsumoru/domain/table';
import { GOAL_TYPES, type Goal } from '@tsumoru/schema';
import { useState } from 'react';
import { FormProvider, useController, useFormContext, useWatch } from 'react-hook-form';
import { FormDateTimeField } from '../../components/DateTimeField';
import { MinutesField } from '../../components/MinutesField';
import { getStandardScoreWarning } from '../../components/standardScoreWarning';
import { SubjectField } from '../../components/SubjectField';
import { TextbookField } from '../../components/TextbookField';
import { confirmDeletion } from '../../forms/DeleteButton';
import { FormScreen } from '../../forms/FormScreen';
import { FormTextField } from '../../forms/FormTextField';
import { useLeaveGuard } from '../../forms/useLeaveGuard';
import { useSchemaForm } from '../../forms/useSchemaForm';
import { formatHours } from '../../i18n/format';
import { useTranslation } from '../../i18n/TranslationProvider';
import type { ScreenProps } from '../../navigation/routes';
import { deleteGoal, saveGoal } from '../../store/actions/goals';
import { createId } from '../../store/createId';
import { useAppStore, useInitialState, useToday } from '../../store/StoreContext';
import { Chip, ChipGroup, Field, showToast } from '../../ui';
import {
  createGoalFormSchema,
  getGoalFormValues,
  MINUTES_GOALS,
  type GoalFormValues,
} from './goalFormSchema';
import { GOAL_ICONS } from './goalIcons';

function TargetFields({ type }: { type: Goal['type'] }) {
  const { t } = useTranslation();
  const { control } = useFormContext<GoalFormValues>();
  const standardScore = useWatch({ control, name: 'standardScore' });

  if (type === 'textbookFinish') return <TextbookField />;
  if (type === 'standardScore') {
    return (
      <>
        <FormTextField
          control={control}
          name="standardScore"
          label={t('goals.targetStandardScore')}
          warning={getStandardScoreWarning(standardScore)}
          inputMode="decimal"
          isProminent
        />
        <SubjectField />
      </>
    );
  }
  return (
    <>
      <MinutesField
        label={t('goals.targetMinutes')}
        formatPreset={formatHours}
        {...MINUTES_GOALS[type]}
      />
      <SubjectField allLabel={t('goals.allSubjects')} />
    </>
  );
}

export function GoalFormScreen({ route: { params = {} } }: ScreenProps<'GoalForm'>) {
  const { t } = useTranslation();
  const store = useAppStore();
  const today = useToday();
  const existing = useInitialState((state) => findRow(state.goals, params.goalId));
  const [id] = useState(() => existing?.id ?? createId());

  const { form, formContext, submitForm } = useSchemaForm(
    (values: GoalFormValues) => createGoalFormSchema(store.getState(), id, values),
    getGoalFormValues(existing, params.textbookId),
  );
  const { field: type } = useController({ control: form.control, name: 'type' });
  const finishForm = useLeaveGuard(form.formState.isDirty);

  function handleSave(goal: GoalInput) {
    finishForm(() => {
      saveGoal(store, goal);
      showToast({ message: t('goals.saved') });
    });
  }

  async function handleDelete() {
    if (await confirmDeletion(t('goals.deleteTitle'))) finishForm(() => deleteGoal(store, id));
  }

  return (
    <FormProvider {...formContext}>
      <FormScreen
        title={t(existing ? 'goals.edit' : 'goals.add')}
        onSave={() => submitForm(handleSave)}
        onDelete={existing && handleDelete}
      >
        <Field label={t('goals.typeLabel')}>
          <ChipGroup label={t('goals.typeLabel')}>
            {GOAL_TYPES.map((value) => (
              <Chip
                key={value}
                icon={GOAL_ICONS[value]}
                label={t(`goals.type.${value}`)}
                isSelected={value === type.value}
                onPress={() => type.onChange(value)}
              />
            ))}
          </ChipGroup>
        </Field>
        <TargetFields type={type.value} />
        <FormDateTimeField
          control={form.control}
          name="deadline"
          mode="date"
          label={t(type.value === 'textbookFinish' ? 'goals.deadline' : 'goals.optionalDeadline')}
          minimum={today}
          isClearable
        />
      </FormScreen>
    </FormProvider>
  );
}

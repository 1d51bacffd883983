import { findRow } from '@tsumoru/domain/table';
import { listRecentOrganizers } from '@tsumoru/domain/tests';
import { TEST_TYPES, type Test } from '@tsumoru/schema';
import { useState } from 'react';
import { FormProvider, useController } from 'react-hook-form';
import { FormDateTimeField } from '../../components/DateTimeField';
import { confirmDeletion } from '../../forms/DeleteButton';
import { FormScreen } from '../../forms/FormScreen';
import { FormTextField } from '../../forms/FormTextField';
import { useLeaveGuard } from '../../forms/useLeaveGuard';
import { useSchemaForm } from '../../forms/useSchemaForm';
import { useTranslation } from '../../i18n/TranslationProvider';
import type { ScreenProps } from '../../navigation/routes';
import { commitTest, removeTest, type TestInput } from '../../store/actions/tests';
import { createId } from '../../store/createId';
import { useAppStore, useInitialState, useStateFields } from '../../store/StoreContext';
import { SegmentedControl, showToast } from '../../ui';
import { ResultRows } from './ResultRows';
import { createTestFormSchema } from './testFormSchema';
import { createNewTestRows, getTestFormValues, type TestFormValues } from './testFormValues';

export function TestFormScreen({ route: { params = {} } }: ScreenProps<'TestForm'>) {
  const { t } = useTranslation();
  const store = useAppStore();
  const existing = useInitialState((state) => findRow(state.tests, params.testId));
  const [id] = useState(() => existing?.id ?? createId());
  const initialValues = useInitialState((state) =>
    getTestFormValues(state, existing, existing?.type ?? params.type ?? 'regular'),
  );

  const { form, formContext, submitForm } = useSchemaForm(
    (values: TestFormValues) =>
      createTestFormSchema(values, { id, createdAt: existing?.createdAt ?? store.now() }),
    initialValues,
  );
  const { control } = form;
  const { isDirty, dirtyFields } = form.formState;
  const { field: type } = useController({ control, name: 'type' });
  const recentOrganizers = listRecentOrganizers(useStateFields('tests'), type.value);
  const finishForm = useLeaveGuard(isDirty);

  function selectType(newType: Test['type']) {
    type.onChange(newType);
    prefillRows();
  }

  function prefillRows() {
    const hasEditedRows = dirtyFields.rows?.some((row) => row && Object.values(row).includes(true));
    if (!existing && !hasEditedRows) {
      form.resetField('rows', {
        defaultValue: createNewTestRows(store.getState(), ...form.getValues(['type', 'organizer'])),
      });
    }
  }

  function focusFirstScore() {
    form.setFocus(`rows.${form.getValues('rows').findIndex((row) => row.isIncluded)}.score`);
  }

  function handleSave(input: TestInput) {
    finishForm(() => {
      commitTest(store, input);
      showToast({ message: t('tests.saved') });
    });
  }

  async function handleDelete() {
    if (await confirmDeletion(t('tests.deleteTitle'), t('tests.deleteMessage')))
      finishForm(() => removeTest(store, id));
  }

  // A school's own test rarely needs an organizer, so there the scores come first.
  const isRegular = type.value === 'regular';
  const organizerField = (
    <FormTextField
      control={control}
      name="organizer"
      label={t(type.value === 'pastPaper' ? 'tests.school' : 'tests.organizer')}
      suggestions={recentOrganizers}
      onSuggestionPicked={prefillRows}
    />
  );

  return (
    <FormProvider {...formContext}>
      <FormScreen
        title={t(existing ? 'tests.edit' : 'tests.add')}
        onSave={() => submitForm(handleSave)}
        onDelete={existing && handleDelete}
      >
        <SegmentedControl
          label={t('tests.typeLabel')}
          values={TEST_TYPES}
          selectedValue={type.value}
          getLabel={(value) => t(`tests.type.${value}`)}
          onSelect={selectType}
        />
        <FormTextField
          control={control}
          name="name"
          label={t('tests.name')}
          placeholder={t(`tests.namePlaceholder.${type.value}`)}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={focusFirstScore}
        />
        <FormDateTimeField control={control} name="date" mode="date" label={t('common.date')} />
        {!isRegular && organizerField}
        {type.value === 'pastPaper' && (
          <FormTextField
            control={control}
            name="paperYear"
            label={t('tests.paperYear')}
            inputMode="numeric"
          />
        )}
        <ResultRows />
        {isRegular && organizerField}
        <FormTextField control={control} name="note" label={t('common.note')} multiline />
      </FormScreen>
    </FormProvider>
  );
}

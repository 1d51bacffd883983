import { getDefaultSubjectId } from '@tsumoru/domain/logs';
import { findRow } from '@tsumoru/domain/table';
import { getHighestLoggedPage } from '@tsumoru/domain/textbooks';
import { TEXTBOOK_UNITS } from '@tsumoru/schema';
import { useState } from 'react';
import { FormProvider, useController } from 'react-hook-form';
import { SubjectField } from '../../components/SubjectField';
import { confirmDeletion } from '../../forms/DeleteButton';
import { toFieldText } from '../../forms/fieldSchemas';
import { FormScreen } from '../../forms/FormScreen';
import { FormTextField } from '../../forms/FormTextField';
import { useLeaveGuard } from '../../forms/useLeaveGuard';
import { useSchemaForm } from '../../forms/useSchemaForm';
import { useTranslation } from '../../i18n/TranslationProvider';
import type { ScreenProps } from '../../navigation/routes';
import { removeTextbook, saveTextbook } from '../../store/actions/textbooks';
import { createId } from '../../store/createId';
import { useAppStore, useInitialState } from '../../store/StoreContext';
import { SegmentedField, showToast } from '../../ui';
import { createTextbookFormSchema, type TextbookFormOutput } from './textbookFormSchema';

export function TextbookFormScreen({ route: { params = {} } }: ScreenProps<'TextbookForm'>) {
  const { t } = useTranslation();
  const store = useAppStore();
  const existing = useInitialState((state) => findRow(state.textbooks, params.textbookId));
  const [id] = useState(() => existing?.id ?? createId());

  const { form, formContext, submitForm } = useSchemaForm(
    () => createTextbookFormSchema(getHighestLoggedPage(store.getState().logs, id)),
    useInitialState((state) => ({
      title: existing?.title ?? '',
      subjectId: existing?.subjectId ?? (params.subjectId || getDefaultSubjectId(state)),
      unit: existing?.unit ?? 'page',
      total: toFieldText(existing?.total),
      current: toFieldText(existing?.current),
    })),
  );
  const { control } = form;
  const { field: unit } = useController({ control, name: 'unit' });
  const finishForm = useLeaveGuard(form.formState.isDirty);

  function handleSave(fields: TextbookFormOutput) {
    finishForm(() => {
      saveTextbook(store, { ...fields, id });
      showToast({ message: t('textbooks.saved') });
    });
  }

  async function handleDelete() {
    if (await confirmDeletion(t('textbooks.deleteTitle'), t('textbooks.deleteMessage'))) {
      finishForm(() => removeTextbook(store, id));
    }
  }

  return (
    <FormProvider {...formContext}>
      <FormScreen
        title={t(existing ? 'textbooks.edit' : 'textbooks.add')}
        onSave={() => submitForm(handleSave)}
        onDelete={existing && handleDelete}
      >
        <FormTextField
          control={control}
          name="title"
          label={t('textbooks.titleLabel')}
          placeholder={t('textbooks.titlePlaceholder')}
          autoFocus={!existing}
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('total')}
        />
        <SubjectField />
        <SegmentedField
          label={t('textbooks.unitLabel')}
          values={TEXTBOOK_UNITS}
          selectedValue={unit.value}
          getLabel={(value) => t(`units.${value}.name`)}
          onSelect={unit.onChange}
        />

        <FormTextField
          control={control}
          name="total"
          label={t(`units.${unit.value}.total`)}
          inputMode="numeric"
        />
        <FormTextField
          control={control}
          name="current"
          label={t(`units.${unit.value}.reached`)}
          hint={t('textbooks.currentHint')}
          inputMode="numeric"
        />
      </FormScreen>
    </FormProvider>
  );
}

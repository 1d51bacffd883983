import { isSubjectReferenced, listSubjects } from '@tsumoru/domain/subjects';
import { findRow } from '@tsumoru/domain/table';
import { useController } from 'react-hook-form';
import * as z from 'zod';
import { createSubjectNameField, getNextSubjectColor } from '../../components/subjectInput';
import { confirmDeletion } from '../../forms/DeleteButton';
import { FormScreen } from '../../forms/FormScreen';
import { FormTextField } from '../../forms/FormTextField';
import { useLeaveGuard } from '../../forms/useLeaveGuard';
import { useSchemaForm } from '../../forms/useSchemaForm';
import { useTranslation } from '../../i18n/TranslationProvider';
import type { ScreenProps } from '../../navigation/routes';
import { removeSubject, saveSubject } from '../../store/actions/subjects';
import { useAppState, useAppStore, useInitialState } from '../../store/StoreContext';
import { confirmAction } from '../../ui';
import { ColorPicker } from './ColorPicker';

export function SubjectFormScreen({ route }: ScreenProps<'SubjectForm'>) {
  const { t } = useTranslation();
  const store = useAppStore();
  const existing = useInitialState((state) => findRow(state.subjects, route.params?.subjectId));
  const others = useAppState(listSubjects).filter(({ id }) => id !== existing?.id);

  const { form, submitForm } = useSchemaForm(
    () => z.object({ name: createSubjectNameField(others), color: z.string() }),
    { name: existing?.name ?? '', color: existing?.color ?? getNextSubjectColor(others) },
  );
  const { field: color } = useController({ control: form.control, name: 'color' });
  const finishForm = useLeaveGuard(form.formState.isDirty);

  async function handleDelete() {
    if (!existing) return;
    const { name } = existing;
    const isConfirmed = isSubjectReferenced(store.getState(), existing.id)
      ? await confirmAction({
          title: t('subjects.archiveTitle', { name }),
          message: t('subjects.archiveMessage'),
          confirmLabel: t('subjects.archive'),
        })
      : await confirmDeletion(t('subjects.deleteTitle', { name }));
    if (isConfirmed) finishForm(() => removeSubject(store, existing));
  }

  return (
    <FormScreen
      title={t(existing ? 'subjects.edit' : 'subjects.add')}
      onSave={() => submitForm((input) => finishForm(() => saveSubject(store, existing, input)))}
      onDelete={existing && handleDelete}
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t('subjects.name')}
        autoFocus={!existing}
      />
      <ColorPicker value={color.value} onChange={color.onChange} />
    </FormScreen>
  );
}

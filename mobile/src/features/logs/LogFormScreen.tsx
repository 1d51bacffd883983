import { findRow } from '@tsumoru/domain/table';
import type { Draft, StudyLog } from '@tsumoru/schema';
import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { LogFields } from '../../components/logForm/LogFields';
import {
  createLogFormSchema,
  getLogFormValues,
  type LogFormValues,
} from '../../components/logForm/logFormSchema';
import { showLogSavedToast } from '../../components/logForm/showLogSavedToast';
import { SOURCE_ICONS } from '../../components/LogRow';
import { confirmDeletion } from '../../forms/DeleteButton';
import { FormScreen } from '../../forms/FormScreen';
import { useLeaveGuard } from '../../forms/useLeaveGuard';
import { useSchemaForm } from '../../forms/useSchemaForm';
import { useTranslation } from '../../i18n/TranslationProvider';
import type { ScreenProps } from '../../navigation/routes';
import { commitLog } from '../../store/actions/logs';
import { createId } from '../../store/createId';
import { useAppStore, useInitialState } from '../../store/StoreContext';
import { Icon, Row, Text } from '../../ui';
import { deleteLogWithUndo, offerProgressRollback } from './logCorrections';

export function LogFormScreen({ route: { params = {} } }: ScreenProps<'LogForm'>) {
  const { t } = useTranslation();
  const store = useAppStore();
  const existing = useInitialState((state) => findRow(state.logs, params.logId));
  const [id] = useState(() => existing?.id ?? createId());
  const activity = existing ?? params.activity;

  const { form, formContext, submitForm } = useSchemaForm(
    (values: LogFormValues) =>
      createLogFormSchema(store.getState(), values, {
        id,
        activity,
        source: existing?.source ?? 'manual',
        createdAt: existing?.createdAt ?? store.now(),
      }),
    useInitialState((state) => getLogFormValues(state, activity, existing ?? params)),
  );
  const finishForm = useLeaveGuard(form.formState.isDirty);

  function saveLog(log: Draft<StudyLog>) {
    finishForm(() => {
      commitLog(store, log);
      showLogSavedToast(log, store.getState().today);
      if (existing) void offerProgressRollback(store, existing);
    });
  }

  async function handleDelete() {
    if (existing && (await confirmDeletion(t('logs.deleteTitle')))) {
      finishForm(() => void deleteLogWithUndo(store, existing));
    }
  }

  return (
    <FormProvider {...formContext}>
      <FormScreen
        title={t(existing ? 'logs.edit' : 'logs.add')}
        onSave={() => submitForm(saveLog)}
        onDelete={existing && handleDelete}
      >
        {existing && (
          <Row gap="xs">
            <Icon icon={SOURCE_ICONS[existing.source]} size={15} tone="muted" />
            <Text variant="caption" tone="muted">
              {t(`logs.source.${existing.source}`)}
            </Text>
          </Row>
        )}
        <LogFields logId={id} isSubjectKnown={params.activity !== undefined} />
      </FormScreen>
    </FormProvider>
  );
}

import { getProfile } from '@tsumoru/domain/data';
import { FormProvider } from 'react-hook-form';
import {
  getTimerSettingsValues,
  TimerSettingsFields,
  timerSettingsFormSchema,
} from '../../components/TimerSettingsFields';
import { FormScreen } from '../../forms/FormScreen';
import { useLeaveGuard } from '../../forms/useLeaveGuard';
import { useSchemaForm } from '../../forms/useSchemaForm';
import { useTranslation } from '../../i18n/TranslationProvider';
import { updateProfile } from '../../store/actions/settings';
import { useAppStore, useInitialState } from '../../store/StoreContext';
import { Text } from '../../ui';

export function PomodoroDefaultsScreen() {
  const { t } = useTranslation();
  const store = useAppStore();
  const { form, formContext, submitForm } = useSchemaForm(
    () => timerSettingsFormSchema,
    useInitialState((state) => getTimerSettingsValues(getProfile(state).timerSettings)),
  );
  const finishForm = useLeaveGuard(form.formState.isDirty);

  return (
    <FormProvider {...formContext}>
      <FormScreen
        title={t('settings.pomodoro')}
        onSave={() =>
          submitForm((timerSettings) => finishForm(() => updateProfile(store, { timerSettings })))
        }
      >
        <TimerSettingsFields />
        <Text variant="caption" tone="muted">
          {t('settings.pomodoroHint')}
        </Text>
      </FormScreen>
    </FormProvider>
  );
}

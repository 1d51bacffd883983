import { getProfile } from '@tsumoru/domain/data';
import { TIMER_MODES, type TimerMode, type TimerSettings } from '@tsumoru/schema';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import {
  ActivityContentField,
  ActivitySubjectField,
  ActivityTextbookField,
  getActivityValues,
} from '../../components/activityFields';
import { RecentActivities } from '../../components/RecentActivities';
import {
  getTimerSettingsValues,
  TIMER_SETTING_NAMES,
  TimerSettingsFields,
} from '../../components/TimerSettingsFields';
import { useLeaveGuard } from '../../forms/useLeaveGuard';
import { useSchemaForm } from '../../forms/useSchemaForm';
import { useTranslation } from '../../i18n/TranslationProvider';
import { updatePreferences } from '../../store/actions/settings';
import { startRun } from '../../store/actions/timer';
import { useAppState, useAppStore, useInitialState } from '../../store/StoreContext';
import {
  Button,
  CardButton,
  Column,
  IconButton,
  KeyboardScreen,
  Row,
  ScreenHeader,
  SegmentedControl,
  Text,
} from '../../ui';
import { PlanItemPicker } from './PlanItemPicker';
import { TimerAlertNotice } from './TimerAlertNotice';
import { createTimerSetupSchema } from './timerSetupSchema';

function LengthsSummary({ settings, onPress }: { settings: TimerSettings; onPress: () => void }) {
  const { t } = useTranslation();
  return (
    <CardButton onPress={onPress}>
      <Row align="start" gap="xxs">
        {TIMER_SETTING_NAMES.map((name) => (
          <Column key={name} fill align="center">
            <Text variant="title">{settings[name]}</Text>
            <Text variant="caption" tone="muted" align="center">
              {t(`timer.settings.${name}`)}
            </Text>
          </Column>
        ))}
      </Row>
    </CardButton>
  );
}

export function TimerSetupForm() {
  const { t } = useTranslation();
  const store = useAppStore();
  const mode = useAppState((state) => state.preferences.timerMode);
  const defaultSettings = useInitialState((state) => getProfile(state).timerSettings);
  const [isEditingLengths, setIsEditingLengths] = useState(false);
  const { form, formContext, submitForm } = useSchemaForm(
    () => createTimerSetupSchema(store.getState()),
    {
      planItemId: '',
      ...useInitialState(getActivityValues),
      ...getTimerSettingsValues(defaultSettings),
    },
  );
  useLeaveGuard(form.formState.dirtyFields.content === true);
  const showsLengthsSummary = mode === 'pomodoro' && !isEditingLengths;
  const editLengths = () => setIsEditingLengths(true);

  function selectMode(timerMode: TimerMode) {
    // An invalid length that is no longer visible must not block Start.
    form.reset({ ...form.getValues(), ...getTimerSettingsValues(defaultSettings) });
    setIsEditingLengths(false);
    updatePreferences(store, { timerMode });
  }

  const lengthsButton = (
    <IconButton icon={SlidersHorizontal} label={t('timer.editLengths')} onPress={editLengths} />
  );

  return (
    <FormProvider {...formContext}>
      <KeyboardScreen
        header={
          <ScreenHeader
            title={t('timer.title')}
            exit="minimize"
            action={showsLengthsSummary && lengthsButton}
          />
        }
        footer={
          <Button
            size="large"
            label={t('timer.start')}
            onPress={() => submitForm((setup) => startRun(store, setup))}
          />
        }
      >
        <SegmentedControl
          label={t('timer.modeLabel')}
          values={TIMER_MODES}
          selectedValue={mode}
          getLabel={(value) => t(`timer.mode.${value}`)}
          onSelect={selectMode}
        />
        {showsLengthsSummary && <LengthsSummary settings={defaultSettings} onPress={editLengths} />}
        {isEditingLengths && (
          <>
            <TimerSettingsFields />
            <Text variant="caption" tone="muted">
              {t('timer.lengthsHint')}
            </Text>
          </>
        )}
        <PlanItemPicker />
        <ActivitySubjectField />
        <ActivityContentField />
        <ActivityTextbookField showsNextPage />
        {/* One-tap starts use the default lengths, so they are hidden once lengths are edited. */}
        {!isEditingLengths && <RecentActivities />}
        {mode === 'pomodoro' && <TimerAlertNotice />}
      </KeyboardScreen>
    </FormProvider>
  );
}

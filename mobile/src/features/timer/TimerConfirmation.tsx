import { canDeferLog, getOfferedMinutes, getPendingMinutes } from '@tsumoru/domain/timer';
import { formatTimerClock } from '@tsumoru/domain/timerClock';
import { RANGES, type Draft, type PendingLog, type StudyLog, type TimerRun } from '@tsumoru/schema';
import Coffee from 'lucide-react-native/icons/coffee';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LogFields } from '../../components/logForm/LogFields';
import {
  createLogFormSchema,
  getLogFormValues,
  type LogFormValues,
} from '../../components/logForm/logFormSchema';
import { showLogSavedToast } from '../../components/logForm/showLogSavedToast';
import { confirmDiscardChanges, useLeaveGuard } from '../../forms/useLeaveGuard';
import { useSchemaForm } from '../../forms/useSchemaForm';
import { formatDuration, joinDetails } from '../../i18n/format';
import { dispatchTimerEvent, saveTimerLog } from '../../store/actions/timer';
import { useAppStore, useInitialState, useToday } from '../../store/StoreContext';
import { Badge, Banner, Button, confirmAction, KeyboardScreen, Row, ScreenHeader } from '../../ui';
import { getPhaseLabel } from './timerText';
import { useLiveTimer } from './useLiveTimer';

function BreakCountdown() {
  const label = useLiveTimer((run) => joinDetails(getPhaseLabel(run), formatTimerClock(run))) ?? '';
  return (
    <Row justify="centered">
      <Badge tone="brand" icon={Coffee} label={label} />
    </Row>
  );
}

interface TimerConfirmationProps {
  run: TimerRun;
  pendingLog: PendingLog;
  onResolved: () => void;
}

export function TimerConfirmation({ run, pendingLog, onResolved }: TimerConfirmationProps) {
  const { t } = useTranslation();
  const store = useAppStore();
  const today = useToday();
  const { activity } = run;
  const measuredDuration = formatDuration(getPendingMinutes(run));

  const { form, formContext, submitForm } = useSchemaForm(
    (values: LogFormValues) =>
      createLogFormSchema(store.getState(), values, {
        id: pendingLog.id,
        activity,
        source: 'timer',
        createdAt: store.now(),
      }),
    useInitialState((state) =>
      getLogFormValues(state, activity, { ...pendingLog, minutes: getOfferedMinutes(run) }),
    ),
  );
  const { isDirty } = form.formState;
  const finishForm = useLeaveGuard(isDirty, onResolved);

  function saveLog(log: Draft<StudyLog>) {
    finishForm(() => {
      saveTimerLog(store, log);
      // While the cycle continues, a toast would cover the timer's controls.
      if (run.phase === 'stopped') showLogSavedToast(log, today);
    });
  }

  async function discardLog() {
    const isConfirmed = await confirmAction({
      title: t('timer.discardTitle', { duration: measuredDuration }),
      message: t('timer.discardMessage'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
    if (isConfirmed) finishForm(() => dispatchTimerEvent(store, { type: 'resolveLog' }));
  }

  async function deferLog() {
    if (!isDirty || (await confirmDiscardChanges()))
      dispatchTimerEvent(store, { type: 'deferLog' });
  }

  const discardButton = (
    <Button kind="link" label={t('common.discard')} onPress={() => void discardLog()} />
  );

  return (
    <FormProvider {...formContext}>
      <KeyboardScreen
        header={
          <ScreenHeader title={t('timer.confirmTitle')} exit="minimize" action={discardButton} />
        }
        footer={
          <Row align="stretch">
            {canDeferLog(run, today) && (
              <Button
                fill
                kind="tinted"
                label={t('timer.logLater')}
                onPress={() => void deferLog()}
              />
            )}
            <Button fill label={t('common.save')} onPress={() => submitForm(saveLog)} />
          </Row>
        }
      >
        {run.phase === 'break' && <BreakCountdown />}
        {getPendingMinutes(run) > RANGES.logMinutes.max && (
          <Banner
            title={t('timer.cappedTitle', { duration: measuredDuration })}
            message={t('timer.cappedMessage', { max: RANGES.logMinutes.max })}
          />
        )}
        <LogFields logId={pendingLog.id} />
      </KeyboardScreen>
    </FormProvider>
  );
}

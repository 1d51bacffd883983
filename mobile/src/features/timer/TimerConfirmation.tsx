import { canDeferLog, getOfferedMinutes, getPendingMinutes } from '@tsumoru/domain/timer';
import { formatTimerClock } from '@tsumoru/domain/timerClock';
import { RANGES, type Draft, type PendingLog, type StudyLog, type TimerRun } from '@tsumoru/schema';
import Coffee from 'lucide-react-native/icons/coffee';
import { useEffect } from 'react';
import { FormProvider } from 'react-hook-form';
import { LogFields } from '../../components/logForm/LogFields';
import {
  createLogFormSchema,
  getLogFormValues,
  type LogFormValues,
} from '../../components/logForm/logFormSchema';
import { showLogSavedToast } from '../../components/logForm/showLogSavedToast';
import { useSchemaForm } from '../../forms/useSchemaForm';
import { formatDuration, joinDetails } from '../../i18n/format';
import { useTranslation } from '../../i18n/TranslationProvider';
import {
  deferTimerLog,
  dispatchTimerEvent,
  saveConfirmationDraft,
  saveTimerLog,
} from '../../store/actions/timer';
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

  const measuredValues = useInitialState((state) =>
    getLogFormValues(state, activity, { ...pendingLog, minutes: getOfferedMinutes(run) }),
  );
  const { formContext, submitForm } = useSchemaForm(
    (values: LogFormValues) =>
      createLogFormSchema(store.getState(), values, {
        id: pendingLog.id,
        activity,
        source: 'timer',
        createdAt: store.now(),
      }),
    { ...measuredValues, ...pendingLog.draft },
  );

  useEffect(() => {
    function saveDraft({ values }: { values: LogFormValues }) {
      const fieldNames = Object.keys(values) as (keyof LogFormValues)[];
      const editedNames = fieldNames.filter((name) => values[name] !== measuredValues[name]);
      saveConfirmationDraft(
        store,
        editedNames.map((name) => [name, values[name]]),
      );
    }
    return formContext.subscribe({ formState: { values: true }, callback: saveDraft });
  }, [formContext, measuredValues, store]);

  function saveLog(log: Draft<StudyLog>) {
    saveTimerLog(store, log);
    // While the cycle continues, a toast would cover the timer's controls.
    if (run.phase === 'stopped') showLogSavedToast(log, today);
    onResolved();
  }

  async function discardLog() {
    const isConfirmed = await confirmAction({
      title: t('timer.discardTitle', { duration: measuredDuration }),
      message: t('timer.discardMessage'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    dispatchTimerEvent(store, { type: 'resolveLog' });
    onResolved();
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
                onPress={() => deferTimerLog(store)}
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
        <LogFields logId={pendingLog.id} isSubjectKnown />
      </KeyboardScreen>
    </FormProvider>
  );
}

import { useState } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { getQuickSetup, startRun } from '../../store/actions/timer';
import { useAppState, useAppStore } from '../../store/StoreContext';
import { RunningTimer } from './RunningTimer';
import { TimerConfirmation } from './TimerConfirmation';
import { TimerSetupForm } from './TimerSetupForm';

export function TimerScreen({ navigation, route }: ScreenProps<'Timer'>) {
  const store = useAppStore();
  const run = useAppState((state) => state.timer);
  const [isClosing, setIsClosing] = useState(false);

  function leaveIfRunEnded() {
    if (store.getState().timer) return;
    const nextActivity = route.params?.nextActivity;
    if (nextActivity) {
      navigation.setParams({ nextActivity: undefined });
      startRun(store, getQuickSetup(store.getState(), nextActivity));
    } else if (navigation.isFocused()) {
      setIsClosing(true);
      navigation.goBack();
    }
  }

  // Without this, the setup form would appear during the closing animation.
  if (isClosing) return null;
  if (!run) return <TimerSetupForm />;
  if (run.isConfirming && run.pendingLog) {
    return (
      <TimerConfirmation
        key={run.pendingLog.id}
        run={run}
        pendingLog={run.pendingLog}
        onResolved={leaveIfRunEnded}
      />
    );
  }
  return <RunningTimer run={run} onStopped={leaveIfRunEnded} />;
}

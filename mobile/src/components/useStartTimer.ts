import { useNavigation } from '@react-navigation/native';
import { getActivityKey } from '@tsumoru/domain/logs';
import type { Activity, TimerRun } from '@tsumoru/schema';
import { i18n } from '../i18n';
import { dispatchTimerEvent, getQuickSetup, startRun } from '../store/actions/timer';
import { useAppStore } from '../store/StoreContext';
import { confirmAction } from '../ui';

function isSameActivity(left: Activity, right: Activity): boolean {
  return getActivityKey(left) === getActivityKey(right) && left.planItemId === right.planItemId;
}

async function confirmSwitch(run: TimerRun): Promise<boolean> {
  if (run.phase !== 'work') return true;
  return confirmAction({
    title: i18n.t('timer.switchTitle'),
    message: i18n.t('timer.switchMessage'),
    confirmLabel: i18n.t('timer.switch'),
  });
}

/** Returns a function that starts a timer in one tap, after ending any other run. */
export function useStartTimer(): (activity: Activity) => void {
  const store = useAppStore();
  const navigation = useNavigation();

  function startActivity(activity: Activity) {
    dispatchTimerEvent(store, { type: 'stop' });
    const hasUnloggedRun = store.getState().timer !== null;
    if (hasUnloggedRun) return navigation.navigate('Timer', { nextActivity: activity });
    startRun(store, getQuickSetup(store.getState(), activity));
    navigation.navigate('Timer');
  }

  return (activity) => {
    const run = store.getState().timer;
    if (!run) return startActivity(activity);
    if (isSameActivity(run.activity, activity)) return navigation.navigate('Timer');
    void confirmSwitch(run).then((isConfirmed) => {
      if (isConfirmed) startActivity(activity);
    });
  };
}

import { useEffect, type ReactNode } from 'react';
import { LoadErrorScreen } from '../features/recovery/LoadErrorScreen';
import { useServices } from '../services/ServicesContext';
import { useAppState, useAppStore } from '../store/StoreContext';
import { watchAchievements } from './watchAchievements';
import { watchClock } from './watchClock';
import { combineSubscriptions } from './watchFields';
import { watchNotifications } from './watchNotifications';

/** Renders `children` and starts the lifecycle watchers once the stored data has loaded. */
export function LaunchGate({ children }: { children: ReactNode }) {
  const store = useAppStore();
  const services = useServices();
  const loadStatus = useAppState((state) => state.loadStatus);

  useEffect(() => {
    if (store.getState().loadStatus === 'loading') void store.load();
  }, [store]);

  useEffect(() => {
    if (loadStatus !== 'loading') services.hideSplash();
    if (loadStatus !== 'ready') return;
    return combineSubscriptions(
      watchClock(store),
      watchNotifications(store, services.notifications),
      watchAchievements(store),
    );
  }, [loadStatus, store, services]);

  if (loadStatus === 'loading') return null;
  return loadStatus === 'ready' ? children : <LoadErrorScreen cause={loadStatus} />;
}

import { useEffect, type ReactNode } from 'react';
import { LoadErrorScreen } from '../features/recovery/LoadErrorScreen';
import { useServices } from '../services/ServicesContext';
import { useAppState, useAppStore } from '../store/StoreContext';
import { preloadPartitions } from './preloadPartitions';
import { watchAchievements } from './watchAchievements';
import { watchClock } from './watchClock';
import { watchCloud } from './watchCloud';
import { combineSubscriptions } from './watchFields';
import { watchNotifications } from './watchNotifications';
import { watchPush } from './watchPush';

/** Renders `children` and starts the lifecycle watchers once the stored data has loaded. */
export function LaunchGate({ children }: { children: ReactNode }) {
  const store = useAppStore();
  const services = useServices();
  const loadStatus = useAppState((state) => state.loadStatus);

  useEffect(() => {
    if (loadStatus !== 'loading') services.hideSplash();
    if (loadStatus !== 'ready') return;
    return combineSubscriptions(
      preloadPartitions(store),
      watchClock(store),
      watchNotifications(store, services.notifications),
      watchAchievements(store),
      services.cloud && watchCloud(store, services, services.cloud),
      services.push && watchPush(services.push),
    );
  }, [loadStatus, store, services]);

  if (loadStatus === 'loading') return null;
  return loadStatus === 'ready' ? children : <LoadErrorScreen cause={loadStatus} />;
}

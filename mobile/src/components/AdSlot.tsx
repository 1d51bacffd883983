import { useState } from 'react';
import { useServices } from '../services/ServicesContext';
import { selectIsPlus } from '../store/state';
import { useAppState } from '../store/StoreContext';

/** Renders nothing for a Plus student, without an `AdBanner`, or after the ad fails to load. */
export function AdSlot() {
  const { AdBanner } = useServices();
  const isPlus = useAppState(selectIsPlus);
  const [hasFailed, setHasFailed] = useState(false);
  if (!AdBanner || isPlus || hasFailed) return null;
  return <AdBanner onLoadError={() => setHasFailed(true)} />;
}

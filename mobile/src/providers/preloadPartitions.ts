import { getIdIndex, listPartitionsDescending, type Row } from '@tsumoru/domain/table';
import type { AppStore } from '../store/createAppStore';
import type { Unsubscribe } from './watchFields';

/**
 * Decodes and indexes the history after launch, so the first save has none of this work left.
 * Each task handles one month, which lets taps through in between.
 */
export function preloadPartitions(store: AppStore): Unsubscribe {
  const { logs, plans } = store.getState();
  const partitions = [...listPartitionsDescending(logs), ...listPartitionsDescending(plans)];
  let timeout = setTimeout(preloadNextPartition, 0);

  function preloadNextPartition(): void {
    const partition = partitions.shift();
    if (!partition) return;
    getIdIndex<Row>(partition);
    timeout = setTimeout(preloadNextPartition, 0);
  }

  return () => clearTimeout(timeout);
}

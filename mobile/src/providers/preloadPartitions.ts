import { TABLE_NAMES } from '@tsumoru/domain/data';
import { getIdIndex, listPartitionsDescending, type Row } from '@tsumoru/domain/table';
import type { AppStore } from '../store/createAppStore';
import type { Unsubscribe } from './watchFields';

/** Logs are first, because saving one is the most likely first action. */
const TABLE_ORDER = [...new Set(['logs', ...TABLE_NAMES] as const)];

/**
 * Decodes and indexes the tables after launch, so the first save has none of this work left.
 * Each task handles one partition, which lets taps through in between.
 */
export function preloadPartitions(store: AppStore): Unsubscribe {
  const state = store.getState();
  const partitions = TABLE_ORDER.flatMap((name) => listPartitionsDescending<Row>(state[name]));
  let timeout = setTimeout(preloadNextPartition, 0);

  function preloadNextPartition(): void {
    const partition = partitions.shift();
    if (!partition) return;
    getIdIndex(partition);
    timeout = setTimeout(preloadNextPartition, 0);
  }

  return () => clearTimeout(timeout);
}

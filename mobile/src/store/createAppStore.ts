import { applyChange } from '@tsumoru/domain/applyChange';
import type { Change } from '@tsumoru/domain/change';
import { EMPTY_DATA, type AppData } from '@tsumoru/domain/data';
import { getLocalDay } from '@tsumoru/domain/days';
import { getPlusStatus } from '@tsumoru/domain/entitlement';
import { cloneTable } from '@tsumoru/domain/table';
import type { ClockReading } from '@tsumoru/domain/timerClock';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Clock, KeyValueStorage } from '../services/types';
import { getQuarantineKey } from './persistence/keys';
import { loadData } from './persistence/loadData';
import {
  createMoveTransactions,
  createRemoval,
  diffData,
  type KeyWrite,
} from './persistence/transaction';
import { createWriteQueue } from './persistence/writeQueue';
import type { AppState, SessionState } from './state';

export interface AppStore extends Omit<StoreApi<AppState>, 'setState'> {
  now(): number;
  /** Returns the reading of the previous call and the current one, for detecting clock jumps. */
  readClock(): { previous: ClockReading; current: ClockReading };
  /** Updates `now`, `today` and `plusStatus`. */
  refreshClock(): void;
  load(): Promise<void>;
  /** Applies `change` to the state at once and persists it atomically in the background. */
  commit(change: Change): void;
  /** Like `commit`, but stores `data` as it is, without assigning versions. */
  replaceData(data: AppData): void;
  /** Like `replaceData`, and deletes the quarantined values in the same transaction. */
  resetData(data: AppData): void;
  setSession(session: Partial<SessionState>): void;
  /** Retries failed writes. Resolves to whether everything committed so far is stored. */
  flush(): Promise<boolean>;
}

export function createAppStore(storage: KeyValueStorage, clock: Clock): AppStore {
  function getTimeDependentState(data: AppData) {
    const now = clock.now();
    return { now, today: getLocalDay(now), plusStatus: getPlusStatus(data.plus, now) };
  }

  const { setState, ...api } = createStore<AppState>(() => ({
    ...EMPTY_DATA,
    ...getTimeDependentState(EMPTY_DATA),
    loadStatus: 'loading',
    hasWriteFailed: false,
    quarantineKeys: [],
    syncStatus: { type: 'idle' },
    syncRequestCount: 0,
  }));

  const writeQueue = createWriteQueue(storage, (isStored) => {
    const hasWriteFailed = !isStored;
    if (api.getState().hasWriteFailed !== hasWriteFailed) setState({ hasWriteFailed });
  });

  let lastReading: ClockReading | undefined;

  function readClock() {
    const current = { wallMs: clock.now(), monotonicMs: clock.getMonotonicTime() };
    const previous = lastReading ?? current;
    lastReading = current;
    return { previous, current };
  }

  // The state's copy of this can lag by a microtask.
  let quarantineKeys: string[] = [];

  function listWrites(data: AppData): KeyWrite[] {
    const previous = api.getState();
    if (previous.loadStatus !== 'ready') {
      throw new Error(`Cannot write while loadStatus is "${previous.loadStatus}"`);
    }
    return diffData(previous, data);
  }

  function replaceData(data: AppData): void {
    writeQueue.enqueue(listWrites(data));
    setState({ ...data, ...getTimeDependentState(data) });
  }

  function resetData(data: AppData): void {
    // Listing the writes decodes the removed shards, which can add to `quarantineKeys`.
    const writes = listWrites(data);
    writeQueue.enqueue([...writes, ...quarantineKeys.map(createRemoval)]);
    quarantineKeys = [];
    setState({ ...data, ...getTimeDependentState(data), quarantineKeys });
  }

  /** A shard is decoded before it is changed, so the move is queued ahead of any write to `key`. */
  function quarantineShard(key: string, text: string): void {
    const quarantineKey = getQuarantineKey(key, quarantineKeys.length);
    quarantineKeys = [...quarantineKeys, quarantineKey];
    for (const writes of createMoveTransactions(key, quarantineKey, text))
      writeQueue.enqueue(writes);
    // Deferred because React may be rendering. The clone drops figures cached from the summary.
    queueMicrotask(() => setState(({ logs }) => ({ logs: cloneTable(logs), quarantineKeys })));
  }

  async function load(): Promise<void> {
    setState({ loadStatus: 'loading' });
    const result = await loadData(storage, quarantineShard).catch(() => ({
      status: 'readFailed' as const,
    }));
    if (result.status !== 'ready') return setState({ loadStatus: result.status });
    const { data } = result;
    quarantineKeys = result.quarantineKeys;
    setState({ ...data, ...getTimeDependentState(data), quarantineKeys, loadStatus: 'ready' });
  }

  return {
    ...api,
    now: () => clock.now(),
    readClock,
    refreshClock: () => setState(getTimeDependentState(api.getState())),
    load,
    commit: (change) => replaceData(applyChange(api.getState(), change, clock.now())),
    replaceData,
    resetData,
    setSession: (session) => setState(session),
    flush: () => writeQueue.flush(),
  };
}

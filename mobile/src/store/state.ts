import type { AppData } from '@tsumoru/domain/data';
import type { PlusStatus } from '@tsumoru/domain/entitlement';
import { hasRows } from '@tsumoru/domain/table';
import { advanceTimer } from '@tsumoru/domain/timer';
import type { Day, TimerRun } from '@tsumoru/schema';
import type { CloudErrorCode } from '../services/cloud';
import type { NotificationAccess } from '../services/notifications';

export type LoadStatus = 'loading' | 'ready' | 'readFailed' | 'newerFormat';

export type SyncStatus =
  | { type: 'idle' }
  | { type: 'checking' }
  | { type: 'restoring'; recordCount: number }
  | { type: 'uploading'; sentCount: number; totalCount: number }
  | { type: 'failed'; errorCode: CloudErrorCode }
  /** The device's records belong to another account or epoch; the student must choose. */
  | { type: 'conflict'; cause: 'otherAccount' | 'deletedElsewhere'; epoch: number };

/** State that is rebuilt at every launch. */
export interface SessionState {
  loadStatus: LoadStatus;
  /** The time of the last tick or commit. Ticks are each second while a timer runs. */
  now: number;
  today: Day;
  plusStatus: PlusStatus;
  hasWriteFailed: boolean;
  quarantineKeys: string[];
  /** `undefined` until the first answer from the system. */
  notificationAccess?: NotificationAccess;
  accountEmail?: string;
  syncStatus: SyncStatus;
  /** Incremented to ask for an entitlement check and a full sync. */
  syncRequestCount: number;
}

export interface AppState extends AppData, SessionState {}

export function selectIsPlus(state: AppState): boolean {
  return state.plusStatus === 'active';
}

export function selectHasUnsentChanges({ outbox }: AppState): boolean {
  return hasRows(outbox);
}

export function selectIsBackupPending(state: AppState): boolean {
  const { userId, link } = state.backup;
  if (!userId || !selectIsPlus(state)) return false;
  return link?.stage !== 'synced' || selectHasUnsentChanges(state);
}

/** The signed-in account's "Delete all data" request that has not reached the server. */
export function selectPendingDeletion({ backup }: AppState) {
  return backup.pendingDeletions.find((request) => request.userId === backup.userId);
}

export function selectHasNewQuarantine({ quarantineKeys, preferences }: AppState): boolean {
  return quarantineKeys.length > preferences.acknowledgedQuarantineCount;
}

/** Returns a new object on each call, so components must select a primitive from it. */
export function getLiveTimer({ timer, now }: AppState): TimerRun | null {
  return timer && advanceTimer(timer, now);
}

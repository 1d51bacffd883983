import type { AppData } from '@tsumoru/domain/data';
import type { PlusStatus } from '@tsumoru/domain/entitlement';
import { advanceTimer } from '@tsumoru/domain/timer';
import type { Day, TimerRun } from '@tsumoru/schema';
import type { CloudErrorCode } from '../services/cloud';
import type { NotificationAccess } from '../services/notifications';

export type LoadStatus = 'loading' | 'ready' | 'readFailed' | 'newerFormat';

export type SyncStatus =
  | { type: 'idle' }
  | { type: 'checking' }
  | { type: 'downloading'; recordCount: number }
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
}

export interface AppState extends AppData, SessionState {}

export function selectIsPlus(state: AppState): boolean {
  return state.plusStatus === 'active';
}

/** Returns a new object on each call, so components must select a primitive from it. */
export function getLiveTimer({ timer, now }: AppState): TimerRun | null {
  return timer && advanceTimer(timer, now);
}

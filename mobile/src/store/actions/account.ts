import { EMPTY_DATA, EMPTY_TABLES } from '@tsumoru/domain/data';
import type { Account, AccountService } from '../../services/cloud';
import type { Services } from '../../services/types';
import { createLink, updateBackupState } from '../backup/syncSession';
import type { AppStore } from '../createAppStore';
import { selectPendingDeletion } from '../state';

export function setAccount(store: AppStore, account: Account | null): void {
  store.setSession({ accountEmail: account?.email });
  if (account?.userId === store.getState().backup.userId) return;
  store.setSession({ syncStatus: { type: 'idle' } });
  updateBackupState(store, { userId: account?.userId });
}

/** Keeps the local records, and the link that says which account they belong to. */
export async function signOut(store: AppStore, service: AccountService): Promise<void> {
  await service.signOut();
  setAccount(store, null);
}

export async function deleteAccount(
  store: AppStore,
  service: AccountService,
  password: string,
): Promise<void> {
  const { userId } = store.getState().backup;
  await service.deleteAccount(password);
  const state = store.getState();
  const pendingDeletions = state.backup.pendingDeletions.filter(
    (request) => request.userId !== userId,
  );
  store.replaceData({ ...state, outbox: {}, backup: { pendingDeletions } });
}

export function requestFullSync(store: AppStore): void {
  store.setSession({ syncRequestCount: store.getState().syncRequestCount + 1 });
}

export function resolveSyncConflict(store: AppStore, choice: 'merge' | 'replace'): void {
  const state = store.getState();
  const { backup, syncStatus } = state;
  if (syncStatus.type !== 'conflict' || !backup.userId) return;
  const link = createLink({ userId: backup.userId, epoch: syncStatus.epoch });
  const records = choice === 'replace' ? { ...EMPTY_TABLES, timer: null } : {};
  store.replaceData({ ...state, ...records, backup: { ...backup, link } });
  store.setSession({ syncStatus: { type: 'idle' } });
  requestFullSync(store);
}

/** The account's current epoch if it can be fetched, else the last known one. */
async function findDeletionEpoch(store: AppStore, { cloud, network }: Services, userId: string) {
  const state = store.getState();
  const { link } = state.backup;
  const knownEpoch = link?.userId === userId ? link.epoch : selectPendingDeletion(state)?.epoch;
  if (!cloud || !(await network.isOnline())) return knownEpoch;
  return cloud.backup.fetchEpoch(userId).catch(() => knownEpoch);
}

/** Wipes the phone and records the cloud deletion, which the next sync performs first. */
export async function deleteAllData(store: AppStore, services: Services): Promise<void> {
  const { userId } = store.getState().backup;
  const requests = userId
    ? [{ userId, epoch: await findDeletionEpoch(store, services, userId) }]
    : [];
  const { backup, plus } = store.getState();
  const otherRequests = backup.pendingDeletions.filter((request) => request.userId !== userId);
  const keptBackup = { userId: backup.userId, pendingDeletions: [...otherRequests, ...requests] };

  store.resetData({ ...EMPTY_DATA, plus, backup: keptBackup });
  store.setSession({ syncStatus: { type: 'idle' } });
  requestFullSync(store);
  await services.files.deleteCachedFiles();
}

import type { AccountEpoch, BackupLink, BackupState } from '@tsumoru/schema';
import type { BackupService } from '../../services/cloud';
import type { AppStore } from '../createAppStore';

/** One run of the sync, bound to the account and epoch that it started with. */
export interface SyncSession {
  store: AppStore;
  service: BackupService;
  target: AccountEpoch;
}

export class SyncCancelledError extends Error {}

/** Call after every `await`: a sign-out or wipe in the meantime must stop the sync from writing. */
export function getActiveLink({ store, target }: SyncSession): BackupLink {
  const { userId, link } = store.getState().backup;
  if (userId !== target.userId || link?.userId !== target.userId || link.epoch !== target.epoch) {
    throw new SyncCancelledError(`The link to user ${target.userId}, epoch ${target.epoch} ended`);
  }
  return link;
}

/** Also lets the UI run between the steps of a long sync. */
export async function waitUntilStored(session: SyncSession): Promise<void> {
  if (!(await session.store.flush())) throw new Error('Sync stopped after a failed local write');
  getActiveLink(session);
}

export function updateBackupState(store: AppStore, fields: Partial<BackupState>): void {
  store.commit({ documents: { backup: { ...store.getState().backup, ...fields } } });
}

export function updateLink(session: SyncSession, fields: Partial<BackupLink>): void {
  updateBackupState(session.store, { link: { ...getActiveLink(session), ...fields } });
}

/** A link whose first sync compares every local record with the whole cloud copy. */
export function createLink({ userId, epoch }: AccountEpoch): BackupLink {
  return { userId, epoch, cursors: {}, stage: 'enqueue' };
}

import { getCloudErrorCode, type BackupService } from '../../services/cloud';
import type { AppStore } from '../createAppStore';
import {
  selectHasUnsentChanges,
  selectIsPlus,
  selectPendingDeletion,
  type SyncStatus,
} from '../state';
import { downloadChanges } from './download';
import {
  createLink,
  getActiveLink,
  SyncCancelledError,
  updateBackupState,
  type SyncSession,
} from './syncSession';
import { enqueueAllRecords, uploadOutbox } from './upload';

const IDLE: SyncStatus = { type: 'idle' };

async function finishPendingDeletion(store: AppStore, service: BackupService): Promise<void> {
  const request = selectPendingDeletion(store.getState());
  if (!request) return;
  const { userId, epoch = await service.fetchEpoch(userId) } = request;
  await service.deleteAll({ userId, epoch });
  const { pendingDeletions } = store.getState().backup;
  updateBackupState(store, {
    pendingDeletions: pendingDeletions.filter((other) => other !== request),
  });
}

/** Checks the epoch, downloads, and then uploads if the student has Plus. */
async function runFullSync(
  store: AppStore,
  service: BackupService,
  userId: string,
): Promise<SyncStatus> {
  store.setSession({ syncStatus: { type: 'checking' } });
  await finishPendingDeletion(store, service);
  const epoch = await service.fetchEpoch(userId);
  const state = store.getState();
  if (state.backup.userId !== userId || selectPendingDeletion(state)) return IDLE;

  const { link } = state.backup;
  if (link && link.userId !== userId) return { type: 'conflict', cause: 'otherAccount', epoch };
  if (link && link.epoch !== epoch) return { type: 'conflict', cause: 'deletedElsewhere', epoch };

  const session = { store, service, target: { userId, epoch } };
  if (!link) updateBackupState(store, { link: createLink(session.target) });
  if (getActiveLink(session).stage === 'enqueue') await enqueueAllRecords(session);
  await downloadChanges(session);
  if (selectIsPlus(store.getState())) await uploadOutbox(session, true);
  return IDLE;
}

/** Uploads without reading first. A refusal means that the cloud has changed, so it then reads. */
async function runUploadSync(session: SyncSession): Promise<SyncStatus> {
  const { store, service, target } = session;
  if (!selectIsPlus(store.getState()) || !selectHasUnsentChanges(store.getState())) return IDLE;
  try {
    await uploadOutbox(session, false);
    return IDLE;
  } catch (error) {
    if (getCloudErrorCode(error) !== 'refused') throw error;
    return runFullSync(store, service, target.userId);
  }
}

export type SyncScope = 'full' | 'upload';

/** Never rejects: the outcome is stored in `syncStatus`. Calls must not overlap. */
export async function syncWithCloud(
  store: AppStore,
  service: BackupService,
  scope: SyncScope,
): Promise<void> {
  const { userId, link } = store.getState().backup;
  if (!userId) return;
  const canSkipDownload = scope === 'upload' && link?.userId === userId && link.stage === 'synced';
  const sync = canSkipDownload
    ? runUploadSync({ store, service, target: { userId, epoch: link.epoch } })
    : runFullSync(store, service, userId);
  const syncStatus = await sync.catch((error): SyncStatus =>
    error instanceof SyncCancelledError
      ? IDLE
      : { type: 'failed', errorCode: getCloudErrorCode(error) },
  );
  store.setSession({ syncStatus });
}

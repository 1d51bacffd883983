import { i18n } from '../i18n';
import type { CloudServices } from '../services/cloud';
import type { Services } from '../services/types';
import { resolveSyncConflict, setAccount, signOut } from '../store/actions/account';
import { adoptDeviceReceipt, checkEntitlement } from '../store/actions/plus';
import { createLink, updateBackupState } from '../store/backup/syncSession';
import { syncWithCloud, type SyncScope } from '../store/backup/syncWithCloud';
import type { AppStore } from '../store/createAppStore';
import { selectHasNewQuarantine, selectIsBackupPending } from '../store/state';
import { showDialog } from '../ui';
import { combineSubscriptions, watchAppState, watchFields, type Unsubscribe } from './watchFields';

/** Collects a burst of edits into one upload. */
const UPLOAD_DELAY_MS = 2000;

/** For requests whose failure leaves a valid cached state. The next trigger retries them. */
function ignoreFailure(): void {}

/** Runs the entitlement check and the backup at launch, after edits and on reconnection. */
export function watchCloud(
  store: AppStore,
  { network, purchases }: Services,
  cloud: CloudServices,
): Unsubscribe {
  const queuedScopes = new Set<SyncScope>();
  let lastRun = restoreSignIn().catch(ignoreFailure);
  let uploadTimeout: ReturnType<typeof setTimeout> | undefined;

  async function restoreSignIn() {
    const state = store.getState();
    const { userId, link } = state.backup;
    // A full comparison brings back the records of a quarantined value from the cloud.
    if (link && selectHasNewQuarantine(state)) updateBackupState(store, { link: createLink(link) });
    if (userId) setAccount(store, await cloud.account.fetchAccount());
  }

  async function runSync(scope: SyncScope) {
    queuedScopes.delete(scope);
    if (store.getState().syncStatus.type === 'conflict') return;
    if (!(await network.isOnline())) {
      return store.setSession({ syncStatus: { type: 'failed', errorCode: 'unreachable' } });
    }
    if (scope === 'full') {
      if (purchases) await adoptDeviceReceipt(store, purchases).catch(ignoreFailure);
      await checkEntitlement(store, cloud).catch(ignoreFailure);
    }
    await syncWithCloud(store, cloud.backup, scope);
    // Firebase ends the sign-in when the account was deleted or its password changed elsewhere.
    if (store.getState().syncStatus.type === 'failed' && store.getState().backup.userId) {
      setAccount(store, await cloud.account.fetchAccount());
    }
  }

  function queueSync(scope: SyncScope) {
    if (queuedScopes.has(scope)) return;
    queuedScopes.add(scope);
    lastRun = lastRun.then(() => runSync(scope)).catch(ignoreFailure);
  }

  function scheduleUpload() {
    clearTimeout(uploadTimeout);
    if (selectIsBackupPending(store.getState()))
      uploadTimeout = setTimeout(() => queueSync('upload'), UPLOAD_DELAY_MS);
  }

  async function askAboutConflict(cause: 'otherAccount' | 'deletedElsewhere') {
    const choice = await showDialog({
      title: i18n.t(`backup.conflict.${cause}`),
      message: i18n.t('backup.conflict.message'),
      choices: [
        { value: 'merge', label: i18n.t('backup.conflict.merge'), kind: 'primary' },
        { value: 'replace', label: i18n.t('backup.conflict.replace'), kind: 'destructive' },
      ],
      cancelLabel: i18n.t('backup.conflict.cancel'),
    });
    if (choice) resolveSyncConflict(store, choice);
    else await signOut(store, cloud.account);
  }

  return combineSubscriptions(
    watchFields(store, ['syncRequestCount'], () => queueSync('full')),
    watchFields(store, ['outbox', 'plusStatus'], scheduleUpload),
    store.subscribe(({ backup, plusStatus, syncStatus }, previous) => {
      const hasPlusEnded = previous.plusStatus === 'active' && plusStatus !== 'active';
      if (backup.userId !== previous.backup.userId || hasPlusEnded) queueSync('full');
      if (syncStatus.type === 'conflict' && syncStatus !== previous.syncStatus)
        void askAboutConflict(syncStatus.cause);
    }),
    watchAppState('active', () => queueSync('full')),
    network.subscribe((isOnline) => isOnline && queueSync('full')),
    () => clearTimeout(uploadTimeout),
  );
}

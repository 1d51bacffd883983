import { i18n } from '../i18n';
import type { CloudServices } from '../services/cloud';
import type { Services } from '../services/types';
import { setAccount } from '../store/actions/account';
import { adoptDeviceReceipt, checkEntitlement } from '../store/actions/plus';
import { createLink, updateBackupState } from '../store/backup/syncSession';
import { syncWithCloud, type SyncScope } from '../store/backup/syncWithCloud';
import type { AppStore } from '../store/createAppStore';
import { selectHasNewQuarantine, selectIsBackupPending } from '../store/state';
import { showDialog } from '../ui';
import { askAboutSyncConflict } from './askAboutSyncConflict';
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
  let lastRun = prepareFirstSync().catch(ignoreFailure);
  let uploadTimeout: ReturnType<typeof setTimeout> | undefined;

  async function prepareFirstSync() {
    if (selectHasNewQuarantine(store.getState())) resetLink();
    await refreshAccount();
  }

  /** The next sync then compares every record, which restores those of a quarantined value. */
  function resetLink() {
    const { link } = store.getState().backup;
    if (link) updateBackupState(store, { link: createLink(link) });
  }

  /** Waits for a running sync, which would overwrite the reset cursors. */
  function queueRestore() {
    lastRun = lastRun.then(() => {
      resetLink();
      queueSync('full');
    });
  }

  /** Firebase ends a sign-in when the account is deleted or its password is changed elsewhere. */
  async function refreshAccount() {
    const { userId } = store.getState().backup;
    if (!userId) return;
    const account = await cloud.account.fetchAccount();
    if (store.getState().backup.userId !== userId) return;
    setAccount(store, account);
    if (account) return;
    void showDialog({
      title: i18n.t('account.signedOutTitle'),
      message: i18n.t('account.signedOutMessage'),
      choices: [],
      cancelLabel: i18n.t('common.ok'),
    });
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
    if (store.getState().syncStatus.type === 'failed') await refreshAccount();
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

  return combineSubscriptions(
    watchFields(store, ['syncRequestCount'], () => queueSync('full')),
    watchFields(store, ['outbox', 'plusStatus'], scheduleUpload),
    store.subscribe(({ backup, plusStatus }, previous) => {
      const hasPlusEnded = previous.plusStatus === 'active' && plusStatus !== 'active';
      if (backup.userId !== previous.backup.userId || hasPlusEnded) queueSync('full');
    }),
    store.subscribe(({ quarantineKeys }, previous) => {
      if (quarantineKeys.length > previous.quarantineKeys.length) queueRestore();
    }),
    watchFields(store, ['syncStatus'], () => void askAboutSyncConflict(store, cloud.account)),
    watchAppState('active', () => queueSync('full')),
    network.subscribe((isOnline) => isOnline && queueSync('full')),
    () => clearTimeout(uploadTimeout),
  );
}

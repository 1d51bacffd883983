import { useNavigation } from '@react-navigation/native';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import UserX from 'lucide-react-native/icons/user-x';
import { requirePlus } from '../../components/paywallStore';
import { i18n } from '../../i18n';
import { formatTimestamp, joinDetails } from '../../i18n/format';
import { useTranslation } from '../../i18n/TranslationProvider';
import { useServices } from '../../services/ServicesContext';
import { requestFullSync, signOut } from '../../store/actions/account';
import {
  selectIsBackupPending,
  selectIsPlus,
  selectPendingDeletion,
  type AppState,
} from '../../store/state';
import { useAppState, useAppStore } from '../../store/StoreContext';
import { confirmAction, ListCard, ListRow } from '../../ui';

function describeBackup(state: AppState): string {
  const { t } = i18n;
  const { syncStatus } = state;
  if (selectPendingDeletion(state)) return t('backup.deletionPending');
  if (syncStatus.type === 'checking') return t('backup.checking');
  if (syncStatus.type === 'restoring') return t('backup.restoring', syncStatus);
  if (syncStatus.type === 'uploading') return t('backup.uploading', syncStatus);
  if (!selectIsPlus(state)) return t('backup.needsPlus');

  const failure = syncStatus.type === 'failed' && t(`account.error.${syncStatus.errorCode}`);
  const lastBackupAt = state.backup.link?.lastBackupAt;
  if (selectIsBackupPending(state) || lastBackupAt === undefined)
    return joinDetails(t('backup.pending'), failure);
  return joinDetails(
    t('backup.lastBackup', { time: formatTimestamp(lastBackupAt, 'monthDayTime') }),
    failure,
  );
}

export function AccountSection() {
  const { t } = useTranslation();
  const store = useAppStore();
  const navigation = useNavigation();
  const { cloud } = useServices();
  const isSignedIn = useAppState((state) => state.backup.userId !== undefined);
  const email = useAppState((state) => state.accountEmail);
  const backupText = useAppState(describeBackup);
  if (!cloud) return null;

  if (!isSignedIn) {
    return (
      <ListCard>
        <ListRow
          icon={LogIn}
          title={t('account.signIn.title')}
          subtitle={t('account.purpose')}
          onPress={() => navigation.navigate('SignIn')}
        />
      </ListCard>
    );
  }

  const handleSignOut = async () => {
    const isConfirmed = await confirmAction({
      title: t('account.signOutTitle'),
      message: t(
        selectIsBackupPending(store.getState())
          ? 'account.signOutPendingMessage'
          : 'account.signOutMessage',
      ),
      confirmLabel: t('account.signOut'),
    });
    if (isConfirmed) await signOut(store, cloud.account);
  };

  return (
    <ListCard>
      <ListRow
        testID="backup-status"
        icon={CloudUpload}
        title={t('backup.now')}
        subtitle={backupText}
        trailing={null}
        onPress={() => requirePlus(store, 'backup') && requestFullSync(store)}
      />
      <ListRow
        icon={LogOut}
        title={t('account.signOut')}
        subtitle={email}
        trailing={null}
        onPress={() => void handleSignOut()}
      />
      <ListRow
        icon={UserX}
        title={t('account.delete')}
        isDestructive
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </ListCard>
  );
}

import Download from 'lucide-react-native/icons/download';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from '../../i18n/TranslationProvider';
import { useServices } from '../../services/ServicesContext';
import { deleteAllData } from '../../store/actions/account';
import { useAppStore } from '../../store/StoreContext';
import { confirmAction, ListCard, ListRow, SectionHeader, showToast } from '../../ui';
import { createCsvFiles } from './createCsvFiles';

type Task = 'export' | 'deleteAll';

export function DataSection() {
  const { t } = useTranslation();
  const store = useAppStore();
  const services = useServices();
  const [runningTask, setRunningTask] = useState<Task>();

  async function runTask(task: Task, perform: () => Promise<void>) {
    setRunningTask(task);
    await perform().catch(() => showToast({ kind: 'error', message: t(`data.${task}.failed`) }));
    setRunningTask(undefined);
  }

  function exportRecords() {
    return runTask('export', () => services.files.shareCsvFiles(createCsvFiles(store.getState())));
  }

  async function confirmAndDeleteAll() {
    const isSignedIn = store.getState().backup.userId !== undefined;
    const scope = t(isSignedIn ? 'data.deleteAll.phoneAndCloud' : 'data.deleteAll.phoneOnly');
    const isConfirmed = await confirmAction({
      title: t('data.deleteAll.question'),
      message: `${scope}\n\n${t('plus.subscriptionContinues')}`,
      confirmLabel: t('data.deleteAll.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await runTask('deleteAll', () => deleteAllData(store, services));
  }

  return (
    <>
      <SectionHeader title={t('data.title')} />
      <ListCard>
        <ListRow
          icon={Download}
          title={t('data.export.title')}
          subtitle={t('data.export.subtitle')}
          trailing={null}
          isBusy={runningTask === 'export'}
          onPress={() => void exportRecords()}
        />
        <ListRow
          icon={Trash}
          title={t('data.deleteAll.title')}
          trailing={null}
          isDestructive
          isBusy={runningTask === 'deleteAll'}
          onPress={() => void confirmAndDeleteAll()}
        />
      </ListCard>
    </>
  );
}

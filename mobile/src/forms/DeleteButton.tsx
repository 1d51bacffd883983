import Trash from 'lucide-react-native/icons/trash';
import { i18n } from '../i18n';
import { useTranslation } from '../i18n/TranslationProvider';
import { confirmAction, IconButton } from '../ui';

export function confirmDeletion(title: string, message?: string): Promise<boolean> {
  return confirmAction({
    title,
    message,
    confirmLabel: i18n.t('common.delete'),
    isDestructive: true,
  });
}

export function DeleteButton({ onDelete }: { onDelete: () => Promise<void> }) {
  const { t } = useTranslation();
  return <IconButton icon={Trash} label={t('common.delete')} onPress={() => void onDelete()} />;
}

import { listTextbookLogs } from '@tsumoru/domain/textbooks';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Pencil from 'lucide-react-native/icons/pencil';
import { useMemo } from 'react';
import { LogListScreen } from '../../components/LogListScreen';
import { useTextbook } from '../../components/TextbookField';
import { useCloseWhenMissing } from '../../components/useCloseWhenMissing';
import { useTranslation } from '../../i18n/TranslationProvider';
import type { ScreenProps } from '../../navigation/routes';
import { useAppState } from '../../store/StoreContext';
import { EmptyState, IconButton, ScreenHeader } from '../../ui';
import { TextbookSummary } from './TextbookSummary';

export function TextbookDetailScreen({ navigation, route }: ScreenProps<'TextbookDetail'>) {
  const { t } = useTranslation();
  const { textbookId } = route.params;
  const textbook = useTextbook(textbookId);
  const allLogs = useAppState((state) => state.logs);
  const logs = useMemo(() => listTextbookLogs(allLogs, textbookId), [allLogs, textbookId]);
  useCloseWhenMissing(textbook);
  if (!textbook) return null;

  const editButton = (
    <IconButton
      icon={Pencil}
      label={t('common.edit')}
      onPress={() => navigation.navigate('TextbookForm', { textbookId })}
    />
  );

  return (
    <LogListScreen
      logs={logs}
      header={<ScreenHeader title={t('activity.textbook')} action={editButton} />}
      intro={
        <TextbookSummary
          textbook={textbook}
          logs={logs}
          onOpenPass={(passId) => navigation.setParams({ textbookId: passId })}
        />
      }
      emptyState={
        <EmptyState
          icon={NotebookPen}
          title={t('textbooks.noLogsTitle')}
          message={t('textbooks.noLogsMessage')}
        />
      }
    />
  );
}

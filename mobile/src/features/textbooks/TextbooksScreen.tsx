import { isFinished, listTextbooks } from '@tsumoru/domain/textbooks';
import BookOpen from 'lucide-react-native/icons/book-open';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from '../../i18n/TranslationProvider';
import type { ScreenProps } from '../../navigation/routes';
import { useAppState } from '../../store/StoreContext';
import { EmptyState, IconButton, ListScreen, ScreenHeader, SegmentedControl } from '../../ui';
import { TextbookCard } from './TextbookCard';

const FILTERS = ['inProgress', 'finished'] as const;

export function TextbooksScreen({ navigation }: ScreenProps<'Textbooks'>) {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('inProgress');
  const textbooks = useAppState(listTextbooks).filter(
    (book) => isFinished(book) === (filter === 'finished'),
  );
  const addTextbook = () => navigation.navigate('TextbookForm');

  return (
    <ListScreen
      header={
        <ScreenHeader
          title={t('textbooks.title')}
          action={<IconButton icon={Plus} label={t('textbooks.add')} onPress={addTextbook} />}
        />
      }
      intro={
        <SegmentedControl
          label={t('textbooks.title')}
          values={FILTERS}
          selectedValue={filter}
          getLabel={(value) => t(`textbooks.${value}.label`)}
          onSelect={setFilter}
        />
      }
      data={textbooks}
      initialNumToRender={5}
      renderItem={({ item }) => <TextbookCard textbook={item} />}
      ListEmptyComponent={
        <EmptyState
          icon={BookOpen}
          title={t(`textbooks.${filter}.emptyTitle`)}
          message={t(`textbooks.${filter}.emptyMessage`)}
          action={{ label: t('textbooks.emptyAction'), onPress: addTextbook }}
        />
      }
    />
  );
}

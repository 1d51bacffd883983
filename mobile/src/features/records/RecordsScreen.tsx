import { useNavigation } from '@react-navigation/native';
import { findLastEditedTest, listTests } from '@tsumoru/domain/tests';
import { TEST_TYPES, type Test } from '@tsumoru/schema';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState } from 'react';
import { useTranslation } from '../../i18n/TranslationProvider';
import { useAppState } from '../../store/StoreContext';
import { EmptyState, IconButton, ListScreen, SegmentedControl, TabHeader } from '../../ui';
import { TestRow } from './TestRow';
import { listTestItems } from './testSections';

export function RecordsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const tests = useAppState(listTests);
  const lastEdited = findLastEditedTest(tests);
  const lastEditedAt = lastEdited?.updatedAt ?? 0;
  // A selection holds until a test is saved; the list then shows that test's type.
  const [selection, setSelection] = useState<{ type: Test['type']; lastEditedAt: number }>();
  const type =
    selection && selection.lastEditedAt >= lastEditedAt
      ? selection.type
      : (lastEdited?.type ?? 'regular');
  const items = useMemo(() => listTestItems(t, tests, type), [t, tests, type]);
  const addTest = () => navigation.navigate('TestForm', { type });

  return (
    <ListScreen
      header={
        <TabHeader title={t('tabs.Records')}>
          <IconButton kind="primary" icon={Plus} label={t('tests.add')} onPress={addTest} />
        </TabHeader>
      }
      intro={
        <SegmentedControl
          label={t('tests.typeLabel')}
          values={TEST_TYPES}
          selectedValue={type}
          getLabel={(value) => t(`tests.type.${value}`)}
          onSelect={(value) => setSelection({ type: value, lastEditedAt })}
        />
      }
      data={items}
      keyExtractor={(item) => item.test.id}
      renderItem={({ item }) => <TestRow {...item} />}
      ListEmptyComponent={
        <EmptyState
          icon={ClipboardList}
          title={t(`tests.emptyTitle.${type}`)}
          message={t('tests.emptyMessage')}
          action={{ label: t('tests.emptyAction'), onPress: addTest }}
        />
      }
    />
  );
}

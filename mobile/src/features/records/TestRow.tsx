import { useNavigation } from '@react-navigation/native';
import { getTestTotal, listTestResults, type TestTotal } from '@tsumoru/domain/tests';
import { spacing } from '@tsumoru/theme';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatPercentage } from '../../i18n/format';
import { useTranslation } from '../../i18n/TranslationProvider';
import { useStateFields } from '../../store/StoreContext';
import { Column, ListCardItem, ListRow, SectionHeader, Text } from '../../ui';
import type { TestListItem } from './testSections';
import { describeCoverage, describeTest } from './testText';

function TotalSummary({ total }: { total: TestTotal }) {
  return (
    <Column align="end">
      <Text variant="heading">
        {total.score}
        <Text variant="figureUnit" tone="muted">{` / ${total.maxScore}`}</Text>
      </Text>
      <Text variant="caption" tone="muted">
        {describeCoverage(total) ?? formatPercentage(total.percentage)}
      </Text>
    </Column>
  );
}

export const TestRow = memo(function TestRow({
  test,
  sectionTitle,
  isLastInSection,
}: TestListItem) {
  useTranslation();
  const navigation = useNavigation();
  const total = getTestTotal(listTestResults(useStateFields('results'), test.id));

  return (
    <>
      {sectionTitle !== undefined && (
        <View style={styles.sectionHeader}>
          <SectionHeader title={sectionTitle} />
        </View>
      )}
      <ListCardItem isFirst={sectionTitle !== undefined} isLast={isLastInSection}>
        <ListRow
          title={test.name}
          subtitle={describeTest(
            test.type === 'pastPaper' ? { ...test, organizer: undefined } : test,
          )}
          trailing={total && <TotalSummary total={total} />}
          onPress={() => navigation.navigate('TestDetail', { testId: test.id })}
        />
      </ListCardItem>
    </>
  );
});

const styles = StyleSheet.create({
  sectionHeader: { paddingVertical: spacing.md },
});

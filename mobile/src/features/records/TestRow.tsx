import { useNavigation } from '@react-navigation/native';
import { getTestTotal, listTestResults, type TestTotal } from '@tsumoru/domain/tests';
import type { TestResult } from '@tsumoru/schema';
import { spacing } from '@tsumoru/theme';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatPercentage } from '../../i18n/format';
import { useTranslation } from '../../i18n/TranslationProvider';
import { useStateFields } from '../../store/StoreContext';
import { Column, ListCardItem, ListRow, SectionHeader, Text } from '../../ui';
import type { TestListItem } from './testSections';
import { describeCoverage, describeStandardScores, describeTest } from './testText';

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

function StandardScoreSummary({ results }: { results: TestResult[] }) {
  const { t } = useTranslation();
  const scoresText = describeStandardScores(results);
  if (!scoresText) return null;

  return (
    <Column align="end">
      <Text variant="heading">{scoresText}</Text>
      <Text variant="caption" tone="muted">
        {t('tests.field.standardScore')}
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
  const results = listTestResults(useStateFields('results'), test.id);
  const total = getTestTotal(results);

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
          trailing={
            total ? <TotalSummary total={total} /> : <StandardScoreSummary results={results} />
          }
          onPress={() => navigation.navigate('TestDetail', { testId: test.id })}
        />
      </ListCardItem>
    </>
  );
});

const styles = StyleSheet.create({
  sectionHeader: { paddingVertical: spacing.md },
});

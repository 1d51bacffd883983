import { useNavigation } from '@react-navigation/native';
import { getTestTotal, listTestResults } from '@tsumoru/domain/tests';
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

function ScoreSummary({ results }: { results: TestResult[] }) {
  const { t } = useTranslation();
  const total = getTestTotal(results);
  const figure = total ? total.score : describeStandardScores(results);
  if (figure === undefined) return null;

  const caption = total
    ? (describeCoverage(total) ?? formatPercentage(total.percentage))
    : t('tests.field.standardScore');
  return (
    <Column align="end">
      <Text variant="heading">
        {figure}
        {total && <Text variant="figureUnit" tone="muted">{` / ${total.maxScore}`}</Text>}
      </Text>
      <Text variant="caption" tone="muted">
        {caption}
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
          trailing={<ScoreSummary results={results} />}
          onPress={() => navigation.navigate('TestDetail', { testId: test.id })}
        />
      </ListCardItem>
    </>
  );
});

const styles = StyleSheet.create({
  sectionHeader: { paddingVertical: spacing.md },
});

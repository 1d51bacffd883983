import { sortBySubjectOrder } from '@tsumoru/domain/subjects';
import { findRow } from '@tsumoru/domain/table';
import { compareWithPreviousTest, getTestTotal, listTestResults } from '@tsumoru/domain/tests';
import Pencil from 'lucide-react-native/icons/pencil';
import { StyleSheet } from 'react-native';
import { Figure } from '../../components/Figure';
import { useCloseWhenMissing } from '../../components/useCloseWhenMissing';
import { formatDifference, formatPercentage, formatShortDay, joinDetails } from '../../i18n/format';
import { useTranslation } from '../../i18n/TranslationProvider';
import type { ScreenProps } from '../../navigation/routes';
import { useStateFields } from '../../store/StoreContext';
import { Card, Column, IconButton, Row, Screen, ScreenHeader, SectionHeader, Text } from '../../ui';
import { ResultCard } from './ResultCard';
import { describeCoverage, describeTargetDifference, describeTest } from './testText';

export function TestDetailScreen({ navigation, route }: ScreenProps<'TestDetail'>) {
  const { t } = useTranslation();
  const { testId } = route.params;
  const data = useStateFields('tests', 'results', 'subjects', 'today');
  const test = findRow(data.tests, testId);
  useCloseWhenMissing(test);
  if (!test) return null;

  const results = sortBySubjectOrder(data, listTestResults(data, testId));
  const total = getTestTotal(results);
  const comparison = compareWithPreviousTest(data, test);
  const editButton = (
    <IconButton
      icon={Pencil}
      label={t('common.edit')}
      onPress={() => navigation.navigate('TestForm', { testId })}
    />
  );

  return (
    <Screen
      header={<ScreenHeader title={t(`tests.type.${test.type}`)} action={editButton} />}
      tabIndex={0}
    >
      <Column gap="xxs">
        <Text variant="title">{test.name}</Text>
        <Text variant="caption" tone="muted">
          {describeTest(test)}
        </Text>
      </Column>
      {total && (
        <Row align="stretch">
          <Card style={styles.figureCard}>
            <Figure
              testID="test-total"
              size="title"
              label={t('tests.total')}
              value={String(total.score)}
              unit={`/ ${total.maxScore}`}
              caption={joinDetails(
                formatPercentage(total.percentage),
                describeCoverage(total),
                describeTargetDifference(total),
              )}
            />
          </Card>
          {comparison && (
            <Card style={styles.figureCard}>
              <Figure
                testID="test-change"
                size="title"
                label={t('tests.sinceLast')}
                value={formatDifference(comparison.change, (points) => points.toFixed(1))}
                unit={t('tests.percentagePoints')}
                caption={t('tests.previousResult', {
                  percentage: formatPercentage(comparison.previousPercentage),
                  date: formatShortDay(comparison.previousDate, data.today),
                })}
              />
            </Card>
          )}
        </Row>
      )}
      <SectionHeader title={t('tests.againstTarget')} />
      {results.map((result) => (
        <ResultCard key={result.id} test={test} result={result} />
      ))}
      {test.note !== undefined && (
        <>
          <SectionHeader title={t('common.note')} />
          <Card>
            <Text selectable>{test.note}</Text>
          </Card>
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  figureCard: { flex: 1, flexDirection: 'row' },
});

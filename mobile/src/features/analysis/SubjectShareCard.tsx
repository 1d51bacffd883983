import { splitBySubject, toWholePercentages } from '@tsumoru/domain/analysis';
import { filterBySubject } from '@tsumoru/domain/totals';
import type { StudyLog } from '@tsumoru/schema';
import { MIN_TOUCH_SIZE, spacing } from '@tsumoru/theme';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { PieChart } from 'react-native-gifted-charts';
import { SubjectDot } from '../../components/SubjectDot';
import { useSubjectLookup } from '../../components/useSubjectLookup';
import { formatDuration } from '../../i18n/format';
import { useTranslation } from '../../i18n/TranslationProvider';
import { useStateFields } from '../../store/StoreContext';
import { Button, Card, Column, EmptyState, Row, Text, Touchable, useColors } from '../../ui';
import { ContentSheet } from './ContentSheet';

const PIE_RADIUS = 56;
const PIE_INNER_RADIUS = 35;
const COLLAPSED_ROW_COUNT = 6;
/** The gaps between slices would hide a slice that is smaller than this. */
const MIN_PERCENT_FOR_GAPS = 3;

export function SubjectShareCard({ logs }: { logs: StudyLog[] }) {
  const { t } = useTranslation();
  const colors = useColors();
  const getSubject = useSubjectLookup();
  const [openSubjectId, setOpenSubjectId] = useState<string>();
  const [rowCount, setRowCount] = useState(COLLAPSED_ROW_COUNT);
  const shares = splitBySubject(useStateFields('subjects'), logs).sort(
    (left, right) => right.minutes - left.minutes,
  );
  const percentages = toWholePercentages(shares.map((share) => share.minutes));

  if (shares.length === 0) {
    return (
      <Card>
        <EmptyState
          isCompact
          icon={ChartPie}
          title={t('analysis.share.emptyTitle')}
          message={t('analysis.share.emptyMessage')}
        />
      </Card>
    );
  }

  return (
    <Card testID="subject-share">
      <Row gap="lg" justify="centered" wrap>
        <View accessible role="figure" aria-label={t('analysis.share.title')}>
          <PieChart
            donut
            data={shares.map(({ subjectId, minutes }) => ({
              value: minutes,
              color: getSubject(subjectId).color,
            }))}
            radius={PIE_RADIUS}
            innerRadius={PIE_INNER_RADIUS}
            innerCircleColor={colors.card}
            strokeColor={colors.card}
            strokeWidth={
              shares.length > 1 && Math.min(...percentages) >= MIN_PERCENT_FOR_GAPS ? 2 : 0
            }
          />
        </View>
        <View style={styles.legend}>
          {shares.slice(0, rowCount).map(({ subjectId, minutes }, index) => (
            <Touchable
              key={subjectId}
              onPress={() => setOpenSubjectId(subjectId)}
              style={styles.legendRow}
            >
              <SubjectDot color={getSubject(subjectId).color} />
              <Column fill>
                <Text>{getSubject(subjectId).name}</Text>
                <Text variant="tiny" tone="muted">
                  {formatDuration(minutes)}
                </Text>
              </Column>
              <Text variant="bodyBold">{`${percentages[index] || '<1'}%`}</Text>
            </Touchable>
          ))}
          {shares.length > rowCount && (
            <Button
              kind="link"
              label={t('common.showAll', { total: shares.length })}
              onPress={() => setRowCount(Infinity)}
            />
          )}
        </View>
      </Row>
      {openSubjectId !== undefined && (
        <ContentSheet
          subjectId={openSubjectId}
          logs={filterBySubject(logs, openSubjectId)}
          onClose={() => setOpenSubjectId(undefined)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  // On a narrow phone the legend wraps below the pie.
  legend: { flexGrow: 1, flexBasis: 160 },
  legendRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
  },
});

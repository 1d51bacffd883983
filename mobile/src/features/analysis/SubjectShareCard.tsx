import { splitByContent, splitBySubject, toWholePercentages } from '@tsumoru/domain/analysis';
import { filterBySubject, sumMinutes } from '@tsumoru/domain/totals';
import type { StudyLog } from '@tsumoru/schema';
import { MIN_TOUCH_SIZE, spacing } from '@tsumoru/theme';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PieChart } from 'react-native-gifted-charts';
import { SubjectDot } from '../../components/SubjectDot';
import { useSubject, useSubjectLookup } from '../../components/useSubjectLookup';
import { formatDuration } from '../../i18n/format';
import { useStateFields } from '../../store/StoreContext';
import {
  Card,
  Column,
  EmptyState,
  ProgressBar,
  Row,
  SectionHeader,
  Sheet,
  Text,
  Touchable,
  useColors,
} from '../../ui';

const PIE_RADIUS = 56;
const PIE_INNER_RADIUS = 35;

interface ContentSheetProps {
  subjectId: string;
  logs: readonly StudyLog[];
  onClose: () => void;
}

function ContentSheet({ subjectId, logs, onClose }: ContentSheetProps) {
  const { t } = useTranslation();
  const { name, color } = useSubject(subjectId);
  const totalMinutes = sumMinutes(logs);
  return (
    <Sheet label={name} onClose={onClose}>
      <SectionHeader title={name}>
        <Text variant="heading">{formatDuration(totalMinutes)}</Text>
      </SectionHeader>
      {splitByContent(logs).map(({ content, minutes }) => (
        <Column key={content} gap="xs">
          <Row>
            <Text fill>{content || t('analysis.noContent')}</Text>
            <Text variant="label">{formatDuration(minutes)}</Text>
          </Row>
          <ProgressBar segments={[{ ratio: minutes / totalMinutes, color }]} />
        </Column>
      ))}
    </Sheet>
  );
}

export function SubjectShareCard({ logs }: { logs: StudyLog[] }) {
  const { t } = useTranslation();
  const colors = useColors();
  const getSubject = useSubjectLookup();
  const [openSubjectId, setOpenSubjectId] = useState<string>();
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
      <Row gap="lg" align={shares.length > 6 ? 'start' : 'center'}>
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
            strokeWidth={shares.length > 1 ? 2 : 0}
          />
        </View>
        <Column fill>
          {shares.map(({ subjectId, minutes }, index) => (
            <Touchable
              key={subjectId}
              onPress={() => setOpenSubjectId(subjectId)}
              style={styles.legendRow}
            >
              <SubjectDot color={getSubject(subjectId).color} />
              <Column fill>
                <Text numberOfLines={1}>{getSubject(subjectId).name}</Text>
                <Text variant="tiny" tone="muted">
                  {formatDuration(minutes)}
                </Text>
              </Column>
              <Text variant="bodyBold">{`${percentages[index] || '<1'}%`}</Text>
            </Touchable>
          ))}
        </Column>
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
  legendRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
  },
});

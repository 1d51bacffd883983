import { createScoreAxis } from '@tsumoru/domain/axis';
import type { ScoreMetric, ScoreTrend } from '@tsumoru/domain/scoreTrends';
import { subjectColors } from '@tsumoru/theme';
import ChartLine from 'lucide-react-native/icons/chart-line';
import { useState } from 'react';
import { PeriodStepper } from '../../components/PeriodStepper';
import { useSubject } from '../../components/useSubjectLookup';
import { formatDay, formatPercentage, formatStandardScore } from '../../i18n/format';
import { useTranslation } from '../../i18n/TranslationProvider';
import { Card, Chip, ChipGroup, Column, EmptyState, Row, Text } from '../../ui';
import { ScoreLines } from './ScoreLines';

/** The most points whose value labels fit side by side on a 320-point screen. */
const POINTS_PER_PAGE = 7;

interface ScoreTrendCardProps extends ScoreTrend {
  subjectId: string;
  metric: ScoreMetric;
}

export function ScoreTrendCard({ subjectId, metric, points, target }: ScoreTrendCardProps) {
  const { t } = useTranslation();
  const subjectColor = useSubject(subjectId).color;
  // Page 0 holds the latest tests.
  const [{ seriesKey, pageIndex }, setView] = useState<{ seriesKey?: string; pageIndex: number }>({
    pageIndex: 0,
  });

  const palette = [...new Set([subjectColor, ...Object.values(subjectColors).reverse()])];
  const organizers = new Map(points.map((point) => [point.seriesKey, point.test.organizer]));
  const seriesKeys = [...organizers.keys()];
  const getColor = (key: string) =>
    palette[seriesKeys.indexOf(key) % palette.length] ?? subjectColor;

  const isFiltered = seriesKey !== undefined && organizers.has(seriesKey);
  const shownPoints = isFiltered ? points.filter((point) => point.seriesKey === seriesKey) : points;
  const endIndex = Math.max(POINTS_PER_PAGE, shownPoints.length - pageIndex * POINTS_PER_PAGE);
  const pagePoints = shownPoints.slice(endIndex - POINTS_PER_PAGE, endIndex);
  const axisValues = [
    ...pagePoints.map((point) => point.value),
    ...(target === undefined ? [] : [target]),
  ];
  const isPercentage = metric === 'percentage';

  return (
    <Card testID={`trend-${metric}`}>
      <Row gap="xxs">
        <Column fill>
          <Text role="heading" variant="heading">
            {t(`analysis.${metric}.title`)}
          </Text>
          <Row wrap>
            <Text variant="caption" tone="muted">
              {[...new Set(pagePoints.map(({ test }) => formatDay(test.date, 'year')))].join(' – ')}
            </Text>
            {target !== undefined && (
              <Text variant="label" tone="warning">
                {t('tests.targetValue', {
                  target: isPercentage ? formatPercentage(target) : target,
                })}
              </Text>
            )}
          </Row>
        </Column>
        {shownPoints.length > POINTS_PER_PAGE && (
          <PeriodStepper
            kind="plain"
            unit="period"
            hasPrevious={endIndex > POINTS_PER_PAGE}
            hasNext={pageIndex > 0}
            onStep={(offset) => setView({ seriesKey, pageIndex: pageIndex - offset })}
          />
        )}
      </Row>
      {points.length > 0 ? (
        <ScoreLines
          points={pagePoints}
          target={target}
          axis={createScoreAxis(axisValues, isPercentage ? 100 : undefined)}
          getColor={getColor}
          formatValue={isPercentage ? formatPercentage : formatStandardScore}
        />
      ) : (
        <EmptyState
          isCompact
          icon={ChartLine}
          title={t(`analysis.${metric}.emptyTitle`)}
          message={t(`analysis.${metric}.emptyMessage`)}
        />
      )}
      {seriesKeys.length > 1 && (
        <ChipGroup label={t('csv.column.organizer')}>
          <Chip
            label={t('common.all')}
            isSelected={!isFiltered}
            onPress={() => setView({ pageIndex: 0 })}
          />
          {seriesKeys.map((key) => (
            <Chip
              key={key}
              label={organizers.get(key) ?? t('analysis.noOrganizer')}
              color={getColor(key)}
              isSelected={key === seriesKey}
              onPress={() => setView({ seriesKey: key, pageIndex: 0 })}
            />
          ))}
        </ChipGroup>
      )}
    </Card>
  );
}

import { getRawTarget, roundScore } from '@tsumoru/domain/tests';
import type { TestResult } from '@tsumoru/schema';
import { useTranslation } from 'react-i18next';
import { SubjectDot } from '../../components/SubjectDot';
import { useSubject } from '../../components/useSubjectLookup';
import { formatDifference, formatStandardScore, joinDetails } from '../../i18n/format';
import { Badge, Card, Column, ProgressBar, Row, Text } from '../../ui';

export function ResultCard({ result }: { result: TestResult }) {
  const { t } = useTranslation();
  const { name, color } = useSubject(result.subjectId);
  const { score, maxScore, standardScore, grade, targetScore } = result;
  const rawTarget = getRawTarget(result);
  const difference =
    score === undefined || rawTarget === undefined ? undefined : roundScore(score - rawTarget);
  const details = joinDetails(
    standardScore !== undefined &&
      t('goals.title.standardScore', { target: formatStandardScore(standardScore) }),
    grade && t('tests.gradeValue', { grade }),
  );

  return (
    <Card testID="result-card">
      <Column gap="sm">
        <Row>
          <SubjectDot color={color} />
          <Text variant="bodyBold" fill>
            {name}
          </Text>
          <Text variant="figure">
            {score ?? '–'}
            <Text variant="figureUnit" tone="muted">{` / ${maxScore}`}</Text>
          </Text>
          {difference !== undefined && (
            <Badge
              label={formatDifference(difference)}
              tone={difference >= 0 ? 'success' : 'warning'}
            />
          )}
        </Row>
        <ProgressBar
          segments={[{ ratio: (score ?? 0) / maxScore, color }]}
          markerRatio={rawTarget === undefined ? undefined : rawTarget / maxScore}
        />
        {(details !== '' || targetScore !== undefined) && (
          <Row align="start">
            <Text variant="caption" tone="muted" fill>
              {details}
            </Text>
            {targetScore !== undefined && (
              <Text variant="caption" tone="muted">
                {t('tests.targetValue', { target: targetScore })}
              </Text>
            )}
          </Row>
        )}
      </Column>
    </Card>
  );
}

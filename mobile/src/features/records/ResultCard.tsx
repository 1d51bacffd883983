import { findGoal } from '@tsumoru/domain/goals';
import { getRawTarget, getStandardScoreChange, roundScore } from '@tsumoru/domain/tests';
import type { Test, TestResult } from '@tsumoru/schema';
import { SubjectDot } from '../../components/SubjectDot';
import { useSubject } from '../../components/useSubjectLookup';
import { formatDifference, formatStandardScore, joinDetails } from '../../i18n/format';
import { useTranslation } from '../../i18n/TranslationProvider';
import { useStateFields } from '../../store/StoreContext';
import { Badge, Card, Column, ProgressBar, Row, Text } from '../../ui';

interface ResultCardProps {
  test: Test;
  result: TestResult;
}

function StandardScoreLine({ test, result }: ResultCardProps) {
  const { t } = useTranslation();
  const data = useStateFields('tests', 'results', 'goals');
  const { subjectId, score, standardScore, targetScore } = result;
  if (standardScore === undefined) return null;

  const change = getStandardScoreChange(data, test, result);
  const goal = findGoal(data, { type: 'standardScore', subjectId });
  const target = goal?.targetValue ?? (score === undefined ? targetScore : undefined);
  return (
    <Column>
      <Text variant="label">
        {t('goals.title.standardScore', { target: formatStandardScore(standardScore) })}
      </Text>
      <Text variant="caption" tone="muted">
        {joinDetails(
          change !== undefined &&
            t('tests.changeSinceLast', { change: formatDifference(change, formatStandardScore) }),
          target !== undefined && t('tests.targetValue', { target }),
        )}
      </Text>
    </Column>
  );
}

export function ResultCard({ test, result }: ResultCardProps) {
  const { t } = useTranslation();
  const { name, color } = useSubject(result.subjectId);
  const { score, maxScore, standardScore, grade } = result;
  const target = getRawTarget(result);
  const difference =
    score === undefined || target === undefined ? undefined : roundScore(score - target);
  const showsPoints = score !== undefined || standardScore === undefined;

  return (
    <Card testID="result-card">
      <Column gap="sm">
        <Row>
          <SubjectDot color={color} />
          <Text variant="bodyBold" fill>
            {name}
          </Text>
          {showsPoints && (
            <Text variant="figure">
              {score ?? '–'}
              <Text variant="figureUnit" tone="muted">{` / ${maxScore}`}</Text>
            </Text>
          )}
          {difference !== undefined && (
            <Badge
              label={formatDifference(difference)}
              tone={difference >= 0 ? 'success' : 'warning'}
            />
          )}
        </Row>
        {showsPoints && (
          <ProgressBar
            segments={[{ ratio: (score ?? 0) / maxScore, color }]}
            markerRatio={target === undefined ? undefined : target / maxScore}
          />
        )}
        {(standardScore ?? grade ?? target) !== undefined && (
          <Row align="start">
            <Column fill gap="xxs">
              <StandardScoreLine test={test} result={result} />
              {grade !== undefined && (
                <Text variant="caption" tone="muted">
                  {t('tests.gradeValue', { grade })}
                </Text>
              )}
            </Column>
            <Text variant="caption" tone="muted">
              {target !== undefined && t('tests.targetValue', { target })}
            </Text>
          </Row>
        )}
      </Column>
    </Card>
  );
}

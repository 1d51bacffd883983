import { getScoreTrend, listScoredSubjects } from '@tsumoru/domain/scoreTrends';
import { memo, useState } from 'react';
import { SubjectChips } from '../../components/SubjectChips';
import { useTranslation } from '../../i18n/TranslationProvider';
import { useStateFields } from '../../store/StoreContext';
import { ChipScroller, SectionHeader } from '../../ui';
import { ScoreTrendCard } from './ScoreTrendCard';

const METRICS = ['standardScore', 'percentage'] as const;

export const ScoreSection = memo(function ScoreSection() {
  const { t } = useTranslation();
  const data = useStateFields('tests', 'results', 'goals', 'subjects');
  const subjects = listScoredSubjects(data);
  const [chosenId, setChosenId] = useState<string>();
  const subjectId = (subjects.find(({ id }) => id === chosenId) ?? subjects[0])?.id ?? '';
  // An empty chart goes last.
  const trends = METRICS.map((metric) => ({
    metric,
    ...getScoreTrend(data, subjectId, metric),
  })).sort((left, right) => Math.sign(right.points.length) - Math.sign(left.points.length));

  return (
    <>
      <SectionHeader title={t('analysis.scores')} />
      {subjects.length > 0 && (
        <ChipScroller label={t('activity.subject')}>
          <SubjectChips subjects={subjects} selectedId={subjectId} onSelect={setChosenId} />
        </ChipScroller>
      )}
      {trends.map(({ metric, ...trend }) => (
        <ScoreTrendCard
          key={`${subjectId}/${metric}`}
          subjectId={subjectId}
          metric={metric}
          {...trend}
        />
      ))}
    </>
  );
});

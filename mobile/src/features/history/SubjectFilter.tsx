import { listSubjects } from '@tsumoru/domain/subjects';
import { SubjectChips } from '../../components/SubjectChips';
import { useTranslation } from '../../i18n/TranslationProvider';
import { useAppState } from '../../store/StoreContext';
import { ChipScroller } from '../../ui';

interface SubjectFilterProps {
  /** An empty string selects all subjects. */
  subjectId: string;
  onSelectSubject: (subjectId: string) => void;
}

export interface HistoryViewProps extends SubjectFilterProps {
  onToggleSearch: () => void;
}

export function SubjectFilter({ subjectId, onSelectSubject }: SubjectFilterProps) {
  const { t } = useTranslation();
  return (
    <ChipScroller label={t('activity.subject')}>
      <SubjectChips
        subjects={useAppState(listSubjects)}
        selectedId={subjectId}
        onSelect={onSelectSubject}
        allLabel={t('common.all')}
      />
    </ChipScroller>
  );
}

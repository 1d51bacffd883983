import { findRow } from '@tsumoru/domain/table';
import type { Subject } from '@tsumoru/schema';
import { subjectColors } from '@tsumoru/theme';
import { useTranslation } from '../i18n/TranslationProvider';
import { useAppState } from '../store/StoreContext';

type SubjectAppearance = Pick<Subject, 'name' | 'color'>;

/** A subject can be missing if its stored value was unreadable, or in the middle of a restore. */
export function useSubjectLookup(): (subjectId: string) => SubjectAppearance {
  const { t } = useTranslation();
  const subjects = useAppState((state) => state.subjects);
  return (subjectId) =>
    findRow(subjects, subjectId) ?? { name: t('subjects.unknown'), color: subjectColors.slate };
}

export function useSubject(subjectId: string): SubjectAppearance {
  return useSubjectLookup()(subjectId);
}

import { findLeastUsedColor, isSameName } from '@tsumoru/domain/subjects';
import { subjectColors } from '@tsumoru/theme';
import { MAX_LENGTH, MAX_SUBJECT_COUNT } from '@tsumoru/schema';
import { createRequiredTextField } from '../forms/fieldSchemas';
import { i18n } from '../i18n';

/** `otherSubjects` excludes the subject being renamed. */
export function createSubjectNameField(
  otherSubjects: readonly { name: string; archived?: boolean }[],
) {
  return createRequiredTextField(MAX_LENGTH.subjectName).superRefine((name, context) => {
    const duplicate = otherSubjects.find((other) => isSameName(other.name, name));
    if (duplicate) {
      context.addIssue(
        i18n.t(duplicate.archived ? 'subjects.duplicateArchived' : 'subjects.duplicate'),
      );
    } else if (otherSubjects.length >= MAX_SUBJECT_COUNT) {
      context.addIssue(i18n.t('subjects.tooMany', { max: MAX_SUBJECT_COUNT }));
    }
  });
}

export function getNextSubjectColor(subjects: readonly { color: string }[]): string {
  // Reversed, so the first colours stay free for the preset subjects that use them.
  const palette = Object.values(subjectColors).reverse();
  return findLeastUsedColor(
    palette,
    subjects.map((subject) => subject.color),
  );
}

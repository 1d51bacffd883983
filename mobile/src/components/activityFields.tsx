import { getDefaultSubjectId, listRecentContents } from '@tsumoru/domain/logs';
import { findRow } from '@tsumoru/domain/table';
import { MAX_LENGTH, type Activity, type Textbook } from '@tsumoru/schema';
import { memo, useRef, type ComponentProps } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { createTextField, optionalSelectionField, subjectField } from '../forms/fieldSchemas';
import { FormTextField } from '../forms/FormTextField';
import { useTranslation } from '../i18n/TranslationProvider';
import type { AppState } from '../store/state';
import { useAppStore, useStateFields } from '../store/StoreContext';
import { SubjectField } from './SubjectField';
import { TextbookField } from './TextbookField';

// The subject, content and textbook fields that the log, plan and timer forms share.

export interface ActivityValues {
  subjectId: string;
  content: string;
  textbookId: string;
}

export const activityFieldSchemas = {
  subjectId: subjectField,
  content: createTextField(MAX_LENGTH.content),
  textbookId: optionalSelectionField,
};

export function getActivityValues(state: AppState, activity?: Activity): ActivityValues {
  return {
    subjectId: activity?.subjectId ?? getDefaultSubjectId(state),
    content: activity?.content ?? '',
    textbookId: findRow(state.textbooks, activity?.textbookId)?.id ?? '',
  };
}

/** A textbook belongs to one subject, so another subject clears it and going back restores it. */
export const ActivitySubjectField = memo(function ActivitySubjectField() {
  const store = useAppStore();
  const { getValues, setValue } = useFormContext<ActivityValues>();
  const clearedTextbookRef = useRef<Textbook>(undefined);

  function handleChange(subjectId: string) {
    const textbook =
      findRow(store.getState().textbooks, getValues('textbookId')) ?? clearedTextbookRef.current;
    const isRestored = textbook?.subjectId === subjectId;
    clearedTextbookRef.current = isRestored ? undefined : textbook;
    setValue('textbookId', isRestored ? textbook.id : '');
  }

  return <SubjectField onChange={handleChange} />;
});

export function ActivityTextbookField({
  onChange,
  ...props
}: ComponentProps<typeof TextbookField>) {
  const { setValue } = useFormContext<ActivityValues>();

  function handleChange(textbook: Textbook | undefined) {
    if (textbook) setValue('subjectId', textbook.subjectId);
    onChange?.(textbook);
  }

  return <TextbookField onChange={handleChange} {...props} />;
}

export const ActivityContentField = memo(function ActivityContentField() {
  const { t } = useTranslation();
  const { control } = useFormContext<ActivityValues>();
  const subjectId = useWatch({ control, name: 'subjectId' });
  return (
    <FormTextField
      control={control}
      name="content"
      label={t('activity.content')}
      placeholder={t('activity.contentPlaceholder')}
      suggestions={listRecentContents(useStateFields('logs', 'subjects'), subjectId)}
    />
  );
});

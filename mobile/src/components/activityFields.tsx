import { getDefaultSubjectId, listRecentContents } from '@tsumoru/domain/logs';
import { findRow } from '@tsumoru/domain/table';
import { MAX_LENGTH, type Activity, type Textbook } from '@tsumoru/schema';
import type { ComponentProps } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { createTextField, optionalSelectionField, subjectField } from '../forms/fieldSchemas';
import { FormTextField } from '../forms/FormTextField';
import type { AppState } from '../store/state';
import { useStateFields } from '../store/StoreContext';
import { Chip, ChipScroller, Column } from '../ui';
import { SubjectField } from './SubjectField';
import { TextbookField } from './TextbookField';

// The subject, content and textbook fields that the log, plan and timer forms share.

const RECENT_CONTENT_COUNT = 4;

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

/** A textbook belongs to one subject, so changing the subject clears it. */
export function ActivitySubjectField() {
  const { setValue } = useFormContext<ActivityValues>();
  return <SubjectField onChange={() => setValue('textbookId', '')} />;
}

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

function RecentContentChips() {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<ActivityValues>();
  const subjectId = useWatch({ control, name: 'subjectId' });
  const contents = listRecentContents(
    useStateFields('logs', 'subjects'),
    subjectId,
    RECENT_CONTENT_COUNT,
  );
  if (contents.length === 0) return null;

  return (
    <ChipScroller role="group" label={t('activity.recent')}>
      {contents.map((content) => (
        <Chip
          key={content}
          role="button"
          label={content}
          onPress={() => setValue('content', content, { shouldDirty: true, shouldValidate: true })}
        />
      ))}
    </ChipScroller>
  );
}

export function ActivityContentField() {
  const { t } = useTranslation();
  const { control } = useFormContext<ActivityValues>();
  return (
    <Column gap="sm">
      <FormTextField
        control={control}
        name="content"
        label={t('activity.content')}
        placeholder={t('activity.contentPlaceholder')}
      />
      <RecentContentChips />
    </Column>
  );
}

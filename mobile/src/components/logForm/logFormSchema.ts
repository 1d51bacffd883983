import { findRow } from '@tsumoru/domain/table';
import { getNextPage } from '@tsumoru/domain/textbooks';
import { MAX_LENGTH, RANGES, type Activity, type Draft, type StudyLog } from '@tsumoru/schema';
import * as z from 'zod';
import {
  addFieldError,
  createNumberField,
  createOptionalNumberField,
  createOptionalTextField,
  hiddenField,
  optionalSelectionField,
  toFieldText,
} from '../../forms/fieldSchemas';
import { i18n } from '../../i18n';
import type { AppState } from '../../store/state';
import { activityFieldSchemas, getActivityValues, type ActivityValues } from '../activityFields';

export interface LogFormValues extends ActivityValues {
  minutes: string;
  pageFrom: string;
  pageTo: string;
  date: string;
  startTime: string;
  note: string;
}

/** The fields of the log that the form does not edit. */
type LogIdentity = Pick<StudyLog, 'id' | 'source' | 'createdAt'> & { activity?: Activity };

/** Created once, because the form's schema is rebuilt at every validation. */
const constantFieldSchemas = {
  ...activityFieldSchemas,
  minutes: createNumberField('integer', RANGES.logMinutes),
  startTime: optionalSelectionField,
  note: createOptionalTextField(MAX_LENGTH.note),
};

export function createLogFormSchema(state: AppState, values: LogFormValues, identity: LogIdentity) {
  const { id, source, createdAt, activity } = identity;
  const textbook = findRow(state.textbooks, values.textbookId);
  const pageField = textbook
    ? createOptionalNumberField('integer', { min: 1, max: textbook.total })
    : hiddenField;

  return z
    .object({
      ...constantFieldSchemas,
      pageFrom: pageField,
      pageTo: pageField,
      date: z.string().refine((date) => date <= state.today, i18n.t('logs.futureDate')),
    })
    .superRefine(({ pageFrom, pageTo }, context) => {
      if (pageFrom !== undefined && pageTo !== undefined && pageTo < pageFrom) {
        addFieldError(context, 'pageTo', i18n.t('logs.pageOrder', { pageFrom }));
      }
    })
    .transform((fields): Draft<StudyLog> => ({
      ...fields,
      id,
      source,
      createdAt,
      pageFrom: fields.pageTo === undefined ? undefined : fields.pageFrom,
      // Time spent on another subject does not count towards the plan item.
      planItemId: fields.subjectId === activity?.subjectId ? activity.planItemId : undefined,
    }));
}

export function getLogFormValues(
  state: AppState,
  activity: Activity | undefined,
  log: Partial<StudyLog>,
): LogFormValues {
  const textbook = findRow(state.textbooks, activity?.textbookId);
  const hasPages = log.pageTo !== undefined;
  return {
    ...getActivityValues(state, activity),
    minutes: toFieldText(log.minutes),
    pageFrom: toFieldText(hasPages ? log.pageFrom : textbook && getNextPage(textbook)),
    pageTo: toFieldText(log.pageTo),
    date: log.date ?? state.today,
    startTime: toFieldText(log.startTime),
    note: toFieldText(log.note),
  };
}

import { MAX_LENGTH, RANGES, TEXTBOOK_UNITS } from '@tsumoru/schema';
import * as z from 'zod';
import { formatPage } from '../../components/textbookText';
import {
  addFieldError,
  createNumberField,
  createOptionalNumberField,
  createRequiredTextField,
  subjectField,
} from '../../forms/fieldSchemas';
import { i18n } from '../../i18n';

export function createTextbookFormSchema(highestLoggedPage: number) {
  return z
    .object({
      title: createRequiredTextField(MAX_LENGTH.title),
      subjectId: subjectField,
      unit: z.enum(TEXTBOOK_UNITS),
      total: createNumberField('integer', RANGES.page),
      current: createOptionalNumberField('integer', RANGES.currentPage).transform(
        (page) => page ?? 0,
      ),
    })
    .superRefine(({ total, current, unit }, context) => {
      if (total < current) {
        addFieldError(context, 'current', i18n.t('validation.integer', { min: 0, max: total }));
        addFieldError(context, 'total', i18n.t('textbooks.totalBelowCurrent', { current }));
      }
      if (current < highestLoggedPage) {
        const page = formatPage(highestLoggedPage, unit);
        addFieldError(context, 'current', i18n.t('textbooks.currentBelowLog', { page }));
      }
    });
}

export type TextbookFormOutput = z.output<ReturnType<typeof createTextbookFormSchema>>;

import { parseNumber } from '@tsumoru/domain/input';
import { MAX_LENGTH, RANGES, TEST_TYPES, type Test } from '@tsumoru/schema';
import * as z from 'zod';
import {
  addFieldError,
  createNumberField,
  createOptionalNumberField,
  createOptionalTextField,
  createRequiredTextField,
  hiddenField,
} from '../../forms/fieldSchemas';
import { i18n } from '../../i18n';
import type { TestInput } from '../../store/actions/tests';
import type { ResultRowValues, TestFormValues } from './testFormValues';

/** Its upper limit is the row's max score, which the row's schema checks. */
const pointsField = z
  .string()
  .transform(parseNumber)
  .refine((points) => !Number.isNaN(points), { error: () => i18n.t('tests.pointsFormat') });

const includedRowSchema = z
  .object({
    isIncluded: z.literal(true),
    id: z.string(),
    subjectId: z.string(),
    score: pointsField,
    maxScore: createNumberField('decimal', RANGES.score),
    targetScore: pointsField,
    standardScore: createOptionalNumberField('decimal', RANGES.standardScore),
    targetStandardScore: createOptionalNumberField('decimal', RANGES.targetStandardScore),
    grade: createOptionalTextField(MAX_LENGTH.grade),
  })
  .superRefine((row, context) => {
    if (row.maxScore === 0) return addFieldError(context, 'maxScore', i18n.t('tests.maxScoreZero'));
    for (const fieldName of ['score', 'targetScore'] as const) {
      if ((row[fieldName] ?? 0) > row.maxScore) {
        addFieldError(
          context,
          fieldName,
          i18n.t('tests.aboveMaxScore', { maxScore: row.maxScore }),
        );
      }
    }
  });

/** An excluded row keeps its text in the form but is neither validated nor saved. */
const rowSchema = z.preprocess(
  (row: ResultRowValues) => row,
  z.discriminatedUnion('isIncluded', [
    includedRowSchema,
    z.object({ isIncluded: z.literal(false) }),
  ]),
);

export function createTestFormSchema(
  { type }: TestFormValues,
  identity: Pick<Test, 'id' | 'createdAt'>,
) {
  return z
    .object({
      name: createRequiredTextField(MAX_LENGTH.title),
      type: z.enum(TEST_TYPES),
      date: z.string(),
      organizer: createOptionalTextField(MAX_LENGTH.title),
      paperYear:
        type === 'pastPaper' ? createOptionalNumberField('integer', RANGES.paperYear) : hiddenField,
      note: createOptionalTextField(MAX_LENGTH.note),
      rows: z
        .array(rowSchema)
        .refine((rows) => rows.some((row) => row.isIncluded), i18n.t('validation.subject')),
    })
    .transform(({ rows, ...test }): TestInput => {
      const includedRows = rows.filter((row) => row.isIncluded);
      return {
        test: { ...test, ...identity },
        results: includedRows.map(({ isIncluded, targetStandardScore, ...result }) => ({
          ...result,
          testId: identity.id,
        })),
        standardScoreTargets: includedRows.map((row) => ({
          subjectId: row.subjectId,
          targetValue: row.targetStandardScore,
        })),
      };
    });
}

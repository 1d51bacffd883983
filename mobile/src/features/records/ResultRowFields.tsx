import { spacing } from '@tsumoru/theme';
import { memo } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { getStandardScoreWarning } from '../../components/standardScoreWarning';
import { SubjectDot } from '../../components/SubjectDot';
import { useSubject } from '../../components/useSubjectLookup';
import { FormTextField } from '../../forms/FormTextField';
import { useTranslation } from '../../i18n/TranslationProvider';
import { Column, Field, Row, Text } from '../../ui';
import {
  DETAIL_FIELDS,
  SCORE_FIELDS,
  type ResultFieldName,
  type TestFormValues,
} from './testFormValues';

interface ResultRowFieldsProps {
  subjectId: string;
  rowIndex: number;
  /** Return moves to the same field of this row. */
  nextRowIndex: number | undefined;
  showsDetails: boolean;
}

export const ResultRowFields = memo(function ResultRowFields({
  subjectId,
  rowIndex,
  nextRowIndex,
  showsDetails,
}: ResultRowFieldsProps) {
  const { t } = useTranslation();
  const subject = useSubject(subjectId);
  const { control, setFocus } = useFormContext<TestFormValues>();
  const errors = useFormState({ control, name: `rows.${rowIndex}` }).errors.rows?.[rowIndex];
  const standardScores = useWatch({
    control,
    name: [`rows.${rowIndex}.standardScore`, `rows.${rowIndex}.targetStandardScore`],
  });
  const warning = standardScores.map(getStandardScoreWarning).find(Boolean);
  const hasDetailError = DETAIL_FIELDS.some((name) => errors?.[name]);
  const hasNextRow = nextRowIndex !== undefined;

  // The fields are too narrow for their messages, so those span the row below them.
  function renderFields(names: readonly ResultFieldName[]) {
    return (
      <>
        <Row align="end">
          {names.map((name) => (
            <Column key={name} fill gap="xxs">
              <Text variant="tiny" tone="muted">
                {t(`tests.field.${name}`)}
              </Text>
              <FormTextField
                control={control}
                name={`rows.${rowIndex}.${name}`}
                aria-label={`${subject.name}: ${t(`tests.field.${name}`)}`}
                hidesMessage
                inputMode={name === 'grade' ? 'text' : 'decimal'}
                selectTextOnFocus
                returnKeyType={hasNextRow ? 'next' : 'done'}
                submitBehavior={hasNextRow ? 'submit' : 'blurAndSubmit'}
                onSubmitEditing={() => hasNextRow && setFocus(`rows.${nextRowIndex}.${name}`)}
              />
            </Column>
          ))}
        </Row>
        {names.map(
          (name) =>
            errors?.[name] && (
              <Field key={name} error={`${t(`tests.field.${name}`)}: ${errors[name].message}`} />
            ),
        )}
      </>
    );
  }

  return (
    <Column gap="xs" style={styles.row}>
      <Row>
        <SubjectDot color={subject.color} />
        <Text variant="bodyBold">{subject.name}</Text>
      </Row>
      {renderFields(SCORE_FIELDS)}
      {(showsDetails || hasDetailError) && renderFields(DETAIL_FIELDS)}
      {warning !== undefined && !hasDetailError && <Field warning={warning} />}
    </Column>
  );
});

const styles = StyleSheet.create({
  row: { paddingTop: spacing.md, paddingBottom: spacing.lg },
});

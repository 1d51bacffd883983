import { memo, useState } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { useSubjectLookup } from '../../components/useSubjectLookup';
import { useTranslation } from '../../i18n/TranslationProvider';
import { Chip, ChipGroup, Field, ListCard, SwitchRow } from '../../ui';
import { ResultRowFields } from './ResultRowFields';
import type { TestFormValues } from './testFormValues';

export const ResultRows = memo(function ResultRows() {
  const { t } = useTranslation();
  const getSubject = useSubjectLookup();
  const { control, setValue } = useFormContext<TestFormValues>();
  const { isSubmitted } = useFormState({ control });
  const [rows, type] = useWatch({ control, name: ['rows', 'type'] });
  const [hadDetails] = useState(() => rows.some((row) => row.standardScore || row.grade));
  const [detailsChoice, setDetailsChoice] = useState<boolean>();
  const showsDetails = detailsChoice ?? (hadDetails || type === 'mock');
  const includedRows = rows
    .map((row, rowIndex) => ({ ...row, rowIndex }))
    .filter((row) => row.isIncluded);

  return (
    <>
      <Field
        label={t('subjects.title')}
        error={isSubmitted && includedRows.length === 0 ? t('validation.subject') : undefined}
      >
        <ChipGroup role="group" label={t('subjects.title')}>
          {rows.map(({ id, subjectId, isIncluded }, rowIndex) => (
            <Chip
              key={id}
              role="checkbox"
              label={getSubject(subjectId).name}
              color={getSubject(subjectId).color}
              isSelected={isIncluded}
              onPress={() =>
                setValue(`rows.${rowIndex}.isIncluded`, !isIncluded, { shouldDirty: true })
              }
            />
          ))}
        </ChipGroup>
      </Field>
      <ListCard>
        <SwitchRow
          title={t('tests.showDetails')}
          isOn={showsDetails}
          onPress={() => setDetailsChoice(!showsDetails)}
        />
        {includedRows.map(({ id, subjectId, rowIndex }, position) => (
          <ResultRowFields
            key={id}
            subjectId={subjectId}
            rowIndex={rowIndex}
            nextRowIndex={includedRows[position + 1]?.rowIndex}
            showsDetails={showsDetails}
          />
        ))}
      </ListCard>
    </>
  );
});

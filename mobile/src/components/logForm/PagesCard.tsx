import { parseNumber } from '@tsumoru/domain/input';
import type { Textbook } from '@tsumoru/schema';
import { applyOpacity } from '@tsumoru/theme';
import { useFormContext, useWatch } from 'react-hook-form';
import { FormTextField } from '../../forms/FormTextField';
import { useTranslation } from '../../i18n/TranslationProvider';
import { Card, Column, ProgressBar, Row, Text } from '../../ui';
import { useTextbook } from '../TextbookField';
import { formatProgress } from '../textbookText';
import { useSubject } from '../useSubjectLookup';
import type { LogFormValues } from './logFormSchema';

function ProgressPreview({ textbook }: { textbook: Textbook }) {
  const { color } = useSubject(textbook.subjectId);
  const pageTo = parseNumber(useWatch<LogFormValues, 'pageTo'>({ name: 'pageTo' })) ?? 0;
  const { current, total } = textbook;
  const isAdvancing = Number.isInteger(pageTo) && pageTo > current && pageTo <= total;
  const addedRatio = isAdvancing ? (pageTo - current) / total : 0;

  return (
    <Column gap="sm">
      <Text testID="progress-preview" variant="caption" tone="muted">
        {isAdvancing ? `${current}/${total} → ` : formatProgress(textbook)}
        {isAdvancing && (
          <Text variant="label" tone="success">
            {formatProgress({ current: pageTo, total })}
          </Text>
        )}
      </Text>
      <ProgressBar
        segments={[
          { ratio: current / total, color },
          { ratio: addedRatio, color: applyOpacity(color, 0.45) },
        ]}
      />
    </Column>
  );
}

export function PagesCard() {
  const { t } = useTranslation();
  const { control, setFocus } = useFormContext<LogFormValues>();
  const textbook = useTextbook(useWatch({ control, name: 'textbookId' }));
  if (!textbook) return null;

  return (
    <Card>
      <ProgressPreview textbook={textbook} />
      <Row align="start">
        <FormTextField
          fill
          control={control}
          name="pageFrom"
          label={t(`units.${textbook.unit}.from`)}
          inputMode="numeric"
          selectTextOnFocus
          returnKeyType="next"
          onSubmitEditing={() => setFocus('pageTo')}
        />
        <FormTextField
          fill
          control={control}
          name="pageTo"
          label={t(`units.${textbook.unit}.to`)}
          inputMode="numeric"
        />
      </Row>
    </Card>
  );
}

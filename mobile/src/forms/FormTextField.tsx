import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from '../i18n/TranslationProvider';
import { Chip, ChipScroller, Column, TextField, type TextFieldProps } from '../ui';

const MAX_SUGGESTION_COUNT = 4;

export interface FormFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

interface InputProps extends Omit<TextFieldProps, 'value' | 'onChangeText' | 'ref'> {
  /** Recent values, offered as chips below the field. */
  suggestions?: string[];
  onSuggestionPicked?: () => void;
  /** Shares the width of a row equally with its siblings. */
  fill?: boolean;
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  suggestions = [],
  onSuggestionPicked,
  fill,
  ...props
}: FormFieldProps<Values, Output> & InputProps) {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });

  function pickSuggestion(text: string) {
    onChange(text);
    onSuggestionPicked?.();
  }

  return (
    <Column gap="sm" fill={fill}>
      <TextField
        ref={ref}
        value={value}
        onChangeText={onChange}
        error={error?.message}
        returnKeyType={props.multiline ? undefined : 'done'}
        {...props}
      />
      {suggestions.length > 0 && (
        <ChipScroller role="group" label={t('activity.recent')}>
          {suggestions.slice(0, MAX_SUGGESTION_COUNT).map((text) => (
            <Chip
              key={text}
              role="button"
              label={text}
              isSelected={text === value}
              onPress={() => pickSuggestion(text)}
            />
          ))}
        </ChipScroller>
      )}
    </Column>
  );
}

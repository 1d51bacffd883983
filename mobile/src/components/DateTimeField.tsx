import { getLocalTime } from '@tsumoru/domain/days';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { FormFieldProps } from '../forms/FormTextField';
import { formatRelativeDay } from '../i18n/format';
import { useTranslation } from '../i18n/TranslationProvider';
import { useServices } from '../services/ServicesContext';
import type { DateTimePickerProps } from '../services/types';
import { useAppStore, useToday } from '../store/StoreContext';
import { Icon, PickerField } from '../ui';

interface DateTimeFieldProps extends Pick<DateTimePickerProps, 'mode' | 'minimum' | 'maximum'> {
  label: string;
  /** An empty string means not set. */
  value: string;
  onChange: (value: string) => void;
  isClearable?: boolean;
  error?: string;
  warning?: string;
  trailing?: ReactNode;
}

export function DateTimeField({
  mode,
  minimum,
  maximum,
  value,
  onChange,
  isClearable,
  ...fieldProps
}: DateTimeFieldProps) {
  const { t } = useTranslation();
  const { DateTimePicker } = useServices();
  const store = useAppStore();
  const today = useToday();
  const [pickerValue, setPickerValue] = useState<string>();
  const isDate = mode === 'date';

  function openPicker() {
    setPickerValue(value || (isDate ? today : getLocalTime(store.now())));
  }

  function handleConfirm(pickedValue: string) {
    setPickerValue(undefined);
    onChange(pickedValue);
  }

  return (
    <>
      <PickerField
        valueText={(isDate && value ? formatRelativeDay(value, today) : value) || undefined}
        placeholder={t('common.notSet')}
        icon={<Icon icon={isDate ? Calendar : Clock} size={18} tone="muted" />}
        onPress={openPicker}
        onClear={isClearable ? () => onChange('') : undefined}
        {...fieldProps}
      />
      {pickerValue !== undefined && (
        <DateTimePicker
          mode={mode}
          title={fieldProps.label}
          value={pickerValue}
          minimum={minimum}
          maximum={maximum}
          onConfirm={handleConfirm}
          onCancel={() => setPickerValue(undefined)}
        />
      )}
    </>
  );
}

export function FormDateTimeField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormFieldProps<Values, Output> & Omit<DateTimeFieldProps, 'value' | 'onChange' | 'error'>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <DateTimeField
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

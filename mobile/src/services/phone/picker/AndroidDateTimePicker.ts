import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from '../../../i18n/TranslationProvider';
import type { DateTimePickerProps } from '../../types';
import { formatPickedDate, toPickerDates } from './pickerDates';

const MONDAY = 1;

/** Uses the imperative API: the library's component resets the dialog when a callback changes. */
export function AndroidDateTimePicker({ onConfirm, onCancel, ...input }: DateTimePickerProps) {
  const { t } = useTranslation();
  const { mode } = input;

  const handleConfirm = useEffectEvent((date: Date) => onConfirm(formatPickedDate(mode, date)));
  const handleCancel = useEffectEvent(() => onCancel());
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...toPickerDates(input),
      mode,
      is24Hour: true,
      firstDayOfWeek: MONDAY,
      positiveButton: { label: t('common.done') },
      negativeButton: { label: t('common.cancel') },
      onValueChange: (_event, date) => handleConfirm(date),
      onDismiss: () => handleCancel(),
      onError: () => handleCancel(),
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

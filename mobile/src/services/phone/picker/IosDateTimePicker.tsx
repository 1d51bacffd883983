import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { spacing } from '@tsumoru/theme';
import { useContext, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../../i18n/TranslationProvider';
import { PickerDialog, ThemeContext, useColors } from '../../../ui';
import type { DateTimePickerProps } from '../../types';
import { formatPickedDate, toPickerDates } from './pickerDates';

export function IosDateTimePicker({ title, onConfirm, onCancel, ...input }: DateTimePickerProps) {
  const { i18n } = useTranslation();
  const colorScheme = useContext(ThemeContext);
  const colors = useColors();
  const { mode } = input;
  const { value: initialDate, ...bounds } = toPickerDates(input);
  const [date, setDate] = useState(initialDate);

  return (
    <PickerDialog
      title={title}
      onDone={() => onConfirm(formatPickedDate(mode, date))}
      onCancel={onCancel}
    >
      <View style={styles.container}>
        <NativeDateTimePicker
          {...bounds}
          value={date}
          onValueChange={(_event, pickedDate) => setDate(pickedDate)}
          mode={mode}
          display={mode === 'date' ? 'inline' : 'spinner'}
          // en_GB has the 24-hour clock that the rest of the app shows.
          locale={i18n.language === 'ja' ? 'ja_JP' : 'en_GB'}
          themeVariant={colorScheme}
          accentColor={colors.brand}
          style={styles.picker}
        />
      </View>
    </PickerDialog>
  );
}

const styles = StyleSheet.create({
  // UIDatePicker needs 280 points. Covering the dialog's padding gives it 288 on a 320-wide phone.
  container: { marginHorizontal: -spacing.xl, alignItems: 'center' },
  // The native view overwrites `width` with its own measurement, but not `maxWidth`.
  picker: { maxWidth: '100%' },
});

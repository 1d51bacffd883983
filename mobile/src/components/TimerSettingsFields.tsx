import { RANGES, type TimerSettings } from '@tsumoru/schema';
import { useFormContext } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import * as z from 'zod';
import { createNumberField } from '../forms/fieldSchemas';
import { FormTextField } from '../forms/FormTextField';
import { useTranslation } from '../i18n/TranslationProvider';
import { Row } from '../ui';

export const TIMER_SETTING_NAMES = ['work', 'short', 'long', 'roundsBeforeLong'] as const;

export const timerSettingsFormSchema = z.object({
  work: createNumberField('integer', RANGES.phaseMinutes),
  short: createNumberField('integer', RANGES.phaseMinutes),
  long: createNumberField('integer', RANGES.phaseMinutes),
  roundsBeforeLong: createNumberField('integer', RANGES.rounds),
});

type TimerSettingsValues = z.input<typeof timerSettingsFormSchema>;

export function getTimerSettingsValues(settings: TimerSettings): TimerSettingsValues {
  return {
    work: String(settings.work),
    short: String(settings.short),
    long: String(settings.long),
    roundsBeforeLong: String(settings.roundsBeforeLong),
  };
}

export function TimerSettingsFields() {
  const { t } = useTranslation();
  const { control } = useFormContext<TimerSettingsValues>();
  return (
    <Row wrap align="start" gap="md">
      {TIMER_SETTING_NAMES.map((name) => (
        <View key={name} style={styles.cell}>
          <FormTextField
            control={control}
            name={name}
            label={t(`timer.settings.${name}`)}
            suffix={name === 'roundsBeforeLong' ? undefined : t('duration.minuteUnit')}
            inputMode="numeric"
            selectTextOnFocus
          />
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  cell: { flexBasis: '40%', flexGrow: 1 },
});

import { parseNumber } from '@tsumoru/domain/input';
import type { NumberRange } from '@tsumoru/schema';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useTranslation } from '../i18n/TranslationProvider';
import { Chip, Column, IconButton, Row, TextField } from '../ui';

const STEP_MINUTES = 5;
const DEFAULT_PRESETS = [15, 25, 30, 45, 60, 90];

interface MinutesFieldProps {
  label: string;
  range: NumberRange;
  presets?: number[];
  formatPreset?: (minutes: number) => string;
  warning?: string;
  hint?: string;
}

/** Edits `minutes` of the surrounding form. */
export function MinutesField({
  range,
  presets = DEFAULT_PRESETS,
  formatPreset = String,
  ...fieldProps
}: MinutesFieldProps) {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController<{ minutes: string }>({ name: 'minutes' });
  const minutes = parseNumber(value) || 0;

  function setMinutes(newMinutes: number) {
    onChange(String(Math.min(Math.max(Math.round(newMinutes), range.min), range.max)));
  }

  return (
    <Column gap="sm">
      <TextField
        ref={ref}
        value={value}
        onChangeText={onChange}
        error={error?.message}
        inputMode="numeric"
        selectTextOnFocus
        isProminent
        suffix={t('duration.minuteUnit')}
        leading={
          <IconButton
            icon={Minus}
            label={t('duration.decrease', { step: STEP_MINUTES })}
            onPress={() => setMinutes(minutes - STEP_MINUTES)}
            style={styles.stepButton}
          />
        }
        trailing={
          <IconButton
            icon={Plus}
            label={t('duration.increase', { step: STEP_MINUTES })}
            onPress={() => setMinutes(minutes + STEP_MINUTES)}
            style={styles.stepButton}
          />
        }
        {...fieldProps}
      />
      <Row gap="xs">
        {presets.map((preset) => (
          <Chip
            key={preset}
            fill
            role="button"
            label={formatPreset(preset)}
            isSelected={preset === minutes}
            onPress={() => setMinutes(preset)}
          />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  stepButton: { width: 48, height: 48 },
});

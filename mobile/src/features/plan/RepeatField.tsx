import { WEEKDAYS } from '@tsumoru/domain/days';
import { useController } from 'react-hook-form';
import { requirePlus } from '../../components/paywallStore';
import { formatWeekday } from '../../i18n/format';
import { useTranslation } from '../../i18n/TranslationProvider';
import { selectIsPlus } from '../../store/state';
import { useAppState, useAppStore } from '../../store/StoreContext';
import { Chip, Field, Row } from '../../ui';

/** Edits `weekdays` of the surrounding form. */
export function RepeatField() {
  const { t } = useTranslation();
  const store = useAppStore();
  const isPlus = useAppState(selectIsPlus);
  const { field } = useController<{ weekdays: number[] }, 'weekdays'>({ name: 'weekdays' });
  const selected = field.value;

  function toggleWeekday(weekday: number) {
    if (!requirePlus(store, 'repeat')) return;
    field.onChange(
      selected.includes(weekday)
        ? selected.filter((other) => other !== weekday)
        : [...selected, weekday].sort(),
    );
  }

  return (
    <Field label={t('plan.repeat')} hint={t(isPlus ? 'plan.repeatHint' : 'plan.repeatPlusHint')}>
      <Row gap="xs">
        {WEEKDAYS.map((weekday) => (
          <Chip
            key={weekday}
            fill
            role="checkbox"
            aria-label={formatWeekday(weekday, 'weekdayLong')}
            label={formatWeekday(weekday, 'weekdayNarrow')}
            isSelected={selected.includes(weekday)}
            onPress={() => toggleWeekday(weekday)}
          />
        ))}
      </Row>
    </Field>
  );
}

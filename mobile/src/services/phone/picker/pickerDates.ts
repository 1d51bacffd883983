import { getLocalDay, getLocalTime, toLocalDate } from '@tsumoru/domain/days';
import type { DateTimePickerProps } from '../../types';

type PickerInput = Pick<DateTimePickerProps, 'mode' | 'value' | 'minimum' | 'maximum'>;

interface PickerDates {
  value: Date;
  minimumDate: Date | undefined;
  maximumDate: Date | undefined;
}

/** Times are picked on a fixed day, because a daylight-saving change today would skip an hour. */
const REFERENCE_DAY = '2025-01-15';

/** `value` is clamped: iOS shows the nearest allowed date without reporting a change. */
export function toPickerDates({ mode, value, minimum, maximum }: PickerInput): PickerDates {
  const toDate = (text: string, timeOfDay?: string) =>
    mode === 'date' ? toLocalDate(text, timeOfDay) : toLocalDate(REFERENCE_DAY, text);

  let clampedValue = value;
  if (minimum && value < minimum) clampedValue = minimum;
  if (maximum && value > maximum) clampedValue = maximum;

  return {
    value: toDate(clampedValue),
    minimumDate: minimum ? toDate(minimum, '00:00') : undefined,
    maximumDate: maximum ? toDate(maximum, '23:59') : undefined,
  };
}

export function formatPickedDate(mode: PickerInput['mode'], date: Date): string {
  return mode === 'date' ? getLocalDay(date.getTime()) : getLocalTime(date.getTime());
}

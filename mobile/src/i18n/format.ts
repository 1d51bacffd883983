import { getMonth, getMonthStart, addDays, toLocalDate, type Month } from '@tsumoru/domain/days';
import { roundPercentage } from '@tsumoru/domain/tests';
import type { Day } from '@tsumoru/schema';
import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { ja } from 'date-fns/locale/ja';
import type { datePatterns } from './en';
import { i18n } from './index';

// These read the current language, so a calling component must also call `useTranslation`.

/** Any Monday. Weekday names are formatted from the days of its week. */
const REFERENCE_MONDAY = '2024-01-01';

type DatePattern = keyof typeof datePatterns;

export function formatTimestamp(timestamp: Date | number, pattern: DatePattern): string {
  const locale = i18n.language === 'ja' ? ja : enUS;
  return format(timestamp, i18n.t(`datePatterns.${pattern}`), { locale });
}

export function formatDay(day: Day, pattern: DatePattern): string {
  return formatTimestamp(toLocalDate(day), pattern);
}

export function formatMonth(month: Month): string {
  return formatDay(getMonthStart(month), 'yearMonth');
}

export function formatWeekday(
  weekday: number,
  pattern: 'weekdayNarrow' | 'weekday' | 'weekdayLong',
) {
  return formatDay(addDays(REFERENCE_MONDAY, weekday - 1), pattern);
}

function isSameYear(left: Day, right: Day): boolean {
  return left.slice(0, 4) === right.slice(0, 4);
}

/** `Jan 31`, with the year when it is not the current one. */
export function formatShortDay(day: Day, today: Day): string {
  return formatDay(day, isSameYear(day, today) ? 'monthDay' : 'yearMonthDay');
}

export function formatRelativeDay(day: Day, today: Day): string {
  if (day === today) return i18n.t('common.today');
  if (day === addDays(today, -1)) return i18n.t('common.yesterday');
  if (day === addDays(today, 1)) return i18n.t('common.tomorrow');
  return formatDay(day, isSameYear(day, today) ? 'weekdayMonthDay' : 'weekdayYearMonthDay');
}

export function formatDayRange(firstDay: Day, lastDay: Day): string {
  const isSameMonth = getMonth(firstDay) === getMonth(lastDay);
  return i18n.t('common.range', {
    first: formatDay(firstDay, 'monthDay'),
    last: formatDay(lastDay, isSameMonth ? 'dayOfMonth' : 'monthDay'),
  });
}

export function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return i18n.t('duration.minutes', { minutes });
  if (minutes === 0) return i18n.t('duration.hours', { hours });
  return i18n.t('duration.hoursAndMinutes', { hours, minutes });
}

/** The shortest form of a whole number of hours, for chips and chart axes. */
export function formatHours(totalMinutes: number): string {
  return i18n.t('duration.hoursCompact', { hours: totalMinutes / 60 });
}

/** At least one decimal place, and never rounded: 59.96 must not read as a target of 60. */
export function formatStandardScore(value: number): string {
  return Number.isInteger(value) ? value.toFixed(1) : String(value);
}

export function formatPercentage(value: number): string {
  return `${roundPercentage(value)}%`;
}

/** `+2`, `−16` or `±0`. `formatMagnitude` receives the absolute value. */
export function formatDifference(
  value: number,
  formatMagnitude: (value: number) => string = String,
) {
  if (value === 0) return `±${formatMagnitude(0)}`;
  return `${value > 0 ? '+' : '−'}${formatMagnitude(Math.abs(value))}`;
}

/** Joins the parts that are present with a middle dot. */
export function joinDetails(...parts: (string | false | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

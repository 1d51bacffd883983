import type { Day, TimeOfDay } from '@tsumoru/schema';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const MINUTES_PER_DAY = 1440;
export const DAY_MS = MINUTES_PER_DAY * MINUTE_MS;

/** ISO weekdays: 1 is Monday, 7 is Sunday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

/** A calendar month, `YYYY-MM`. */
export type Month = string;

export function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

export function getLocalDay(timestamp: number): Day {
  const date = new Date(timestamp);
  return `${date.getFullYear()}-${padTwoDigits(date.getMonth() + 1)}-${padTwoDigits(date.getDate())}`;
}

export function getLocalTime(timestamp: number): TimeOfDay {
  const date = new Date(timestamp);
  return `${padTwoDigits(date.getHours())}:${padTwoDigits(date.getMinutes())}`;
}

function splitDay(day: Day): [year: number, monthIndex: number, dayOfMonth: number] {
  return [Number(day.slice(0, 4)), Number(day.slice(5, 7)) - 1, getDayOfMonth(day)];
}

/** `time` defaults to noon, which no daylight-saving transition skips. */
export function toLocalDate(day: Day, time: TimeOfDay = '12:00'): Date {
  return new Date(...splitDay(day), Number(time.slice(0, 2)), Number(time.slice(3, 5)));
}

// Day arithmetic runs in UTC, where every day has 24 hours, so the device's zone cannot affect it.
function toUtcTimestamp(day: Day): number {
  return Date.UTC(...splitDay(day));
}

function fromUtcTimestamp(timestamp: number): Day {
  return new Date(timestamp).toISOString().slice(0, 10);
}

export function addDays(day: Day, dayCount: number): Day {
  return fromUtcTimestamp(toUtcTimestamp(day) + dayCount * DAY_MS);
}

/** Negative when `endDay` is before `startDay`. */
export function countDaysBetween(startDay: Day, endDay: Day): number {
  return (toUtcTimestamp(endDay) - toUtcTimestamp(startDay)) / DAY_MS;
}

export function listDays(firstDay: Day, dayCount: number): Day[] {
  return Array.from({ length: dayCount }, (_, index) => addDays(firstDay, index));
}

export function listDaysEndingOn(lastDay: Day, dayCount: number): Day[] {
  return listDays(addDays(lastDay, 1 - dayCount), dayCount);
}

export function getWeekday(day: Day): number {
  return new Date(toUtcTimestamp(day)).getUTCDay() || 7;
}

export function getWeekStart(day: Day): Day {
  return addDays(day, 1 - getWeekday(day));
}

export function listWeekDays(day: Day): Day[] {
  return listDays(getWeekStart(day), 7);
}

export function getDayOfMonth(day: Day): number {
  return Number(day.slice(8, 10));
}

export function getMonth(day: Day): Month {
  return day.slice(0, 7);
}

export function getMonthStart(month: Month): Day {
  return `${month}-01`;
}

export function addMonths(month: Month, monthCount: number): Month {
  const [year, monthIndex] = splitDay(getMonthStart(month));
  return getMonth(fromUtcTimestamp(Date.UTC(year, monthIndex + monthCount)));
}

export function listMonthDays(month: Month): Day[] {
  const firstDay = getMonthStart(month);
  return listDays(firstDay, countDaysBetween(firstDay, getMonthStart(addMonths(month, 1))));
}

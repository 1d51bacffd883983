import * as z from 'zod';
import type { NumberRange } from './limits';

export const idSchema = z.string().regex(/^[A-Za-z0-9-]{1,64}$/);

/** A local calendar day, `YYYY-MM-DD`. Lexical order equals chronological order. */
export type Day = string;
export const daySchema = z.iso.date();

/** A local wall-clock time, `HH:mm`. */
export type TimeOfDay = string;
export const timeOfDaySchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);

/** Milliseconds since the Unix epoch. */
export const timestampSchema = z.int().min(0);

export function createIntegerSchema({ min, max }: NumberRange) {
  return z.int().min(min).max(max);
}

export function createDecimalSchema({ min, max }: NumberRange) {
  return z.number().min(min).max(max);
}

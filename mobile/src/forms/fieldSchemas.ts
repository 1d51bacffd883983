import { parseNumber } from '@tsumoru/domain/input';
import type { NumberRange } from '@tsumoru/schema';
import * as z from 'zod';
import { i18n } from '../i18n';

// Each schema converts a field's text to its stored value. Messages are translated when parsing.

/** Trimmed text, which may be empty. */
export function createTextField(maxLength: number) {
  const getError = ({ input }: { input: unknown }) =>
    i18n.t('validation.tooLong', { max: maxLength, length: [...String(input)].length });
  return z.string().trim().max(maxLength, { error: getError });
}

export function createRequiredTextField(maxLength: number) {
  return createTextField(maxLength).min(1, { error: () => i18n.t('validation.required') });
}

export function createOptionalTextField(maxLength: number) {
  return createTextField(maxLength).transform((text) => text || undefined);
}

/** The value of a picker, where an empty string means that nothing is selected. */
export const optionalSelectionField = z.string().transform((value) => value || undefined);

/** A field that the form currently hides, so its text is neither validated nor saved. */
export const hiddenField = z.string().transform(() => undefined);

export const subjectField = z.string().min(1, { error: () => i18n.t('validation.subject') });

type NumberKind = 'integer' | 'decimal';

function getNumberError(kind: NumberKind, { min, max }: NumberRange): string {
  return i18n.t(`validation.${kind}`, { min, max });
}

/** Blank text becomes `undefined`, never 0. */
export function createOptionalNumberField(kind: NumberKind, range: NumberRange) {
  return z.string().transform((text, context) => {
    const value = parseNumber(text);
    if (value === undefined) return undefined;
    const isInRange = value >= range.min && value <= range.max;
    if (isInRange && (kind === 'decimal' || Number.isInteger(value))) return value;
    context.addIssue(getNumberError(kind, range));
    return z.NEVER;
  });
}

export function createNumberField(kind: NumberKind, range: NumberRange) {
  return createOptionalNumberField(kind, range).pipe(
    z.number({ error: () => getNumberError(kind, range) }),
  );
}

export function addFieldError(context: z.RefinementCtx, fieldName: string, message: string): void {
  context.addIssue({ code: 'custom', path: [fieldName], message });
}

export function toFieldText(value: number | string | undefined): string {
  return value === undefined ? '' : String(value);
}

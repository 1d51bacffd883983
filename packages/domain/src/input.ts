/** Folds full-width characters, case and surrounding spaces, for comparing and searching text. */
export function normalizeText(text: string): string {
  return text.normalize('NFKC').trim().toLowerCase();
}

const NUMBER_PATTERN = /^(\d+|[1-9]\d{0,2}(,\d{3})+)(\.\d+)?$/;

/**
 * Parses an unsigned decimal number, allowing full-width digits and thousands separators.
 * Returns `undefined` for blank text and `NaN` for anything else.
 */
export function parseNumber(text: string): number | undefined {
  const normalized = normalizeText(text);
  if (normalized === '') return undefined;
  return NUMBER_PATTERN.test(normalized) ? Number(normalized.replaceAll(',', '')) : NaN;
}

/** Folds full-width characters, case and surrounding spaces, for comparing text. */
export function normalizeText(text: string): string {
  return text.normalize('NFKC').trim().toLowerCase();
}

const KATAKANA_OFFSET = 'ア'.charCodeAt(0) - 'あ'.charCodeAt(0);

/** Also folds hiragana to katakana, so a word matches before the keyboard has converted it. */
export function normalizeSearchText(text: string): string {
  return normalizeText(text).replace(/[ぁ-ゖ]/g, (kana) =>
    String.fromCharCode(kana.charCodeAt(0) + KATAKANA_OFFSET),
  );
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

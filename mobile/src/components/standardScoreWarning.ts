import { parseNumber } from '@tsumoru/domain/input';
import { RANGES } from '@tsumoru/schema';
import { i18n } from '../i18n';

export function getStandardScoreWarning(text: string): string | undefined {
  const { min, max } = RANGES.typicalStandardScore;
  const value = parseNumber(text);
  const isUnusual = value !== undefined && (value < min || value > max);
  return isUnusual ? i18n.t('tests.unusualStandardScore', { min, max }) : undefined;
}

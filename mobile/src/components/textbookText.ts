import { getProgressPercent } from '@tsumoru/domain/textbooks';
import type { StudyLog, Textbook } from '@tsumoru/schema';
import { i18n } from '../i18n';

export function formatTextbookTitle({ title, pass }: Textbook): string {
  return pass > 1 ? `${title}${i18n.t('textbooks.passSuffix', { pass })}` : title;
}

export function formatProgress(progress: Pick<Textbook, 'current' | 'total'>): string {
  return `${progress.current}/${progress.total} (${getProgressPercent(progress)}%)`;
}

export function formatPage(page: number, unit: Textbook['unit']): string {
  return i18n.t(`units.${unit}.single`, { page });
}

export function formatPageRange({ pageFrom, pageTo }: StudyLog, unit: Textbook['unit']) {
  if (pageTo === undefined) return undefined;
  if (pageFrom === undefined || pageFrom === pageTo) return formatPage(pageTo, unit);
  return i18n.t(`units.${unit}.range`, { pageFrom, pageTo });
}

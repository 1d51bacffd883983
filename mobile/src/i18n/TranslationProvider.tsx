import type { ReactNode } from 'react';
// eslint-disable-next-line no-restricted-imports -- The one call that all components share.
import { useTranslation as useI18next, type UseTranslationResponse } from 'react-i18next';
import { i18n } from '.';
import { createRequiredContext } from '../lib/createRequiredContext';

const [TranslationContext, useTranslation] =
  createRequiredContext<UseTranslationResponse<'translation', undefined>>('TranslationContext');

export { useTranslation };

/** react-i18next's hook copies the i18next instance for every component, so it is called once. */
export function TranslationProvider({ children }: { children: ReactNode }) {
  // Metro evaluates a module on first use, so a globally registered instance would not exist yet.
  const translation = useI18next('translation', { i18n });
  return <TranslationContext value={translation}>{children}</TranslationContext>;
}

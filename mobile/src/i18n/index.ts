import 'intl-pluralrules';
import type { Preferences } from '@tsumoru/schema';
import { createInstance } from 'i18next';
import * as en from './en';
import * as ja from './ja';

type Language = 'en' | 'ja';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** The keys of the English catalogue, without the singular forms that Japanese does not have. */
type JapaneseCatalogue<Catalogue> = {
  [
    Key in keyof Catalogue as Key extends `${string}_one` ? never : Key
  ]: Catalogue[Key] extends string ? string : JapaneseCatalogue<Catalogue[Key]>;
};

export const i18n = createInstance();

void i18n.init({
  resources: {
    en: { translation: { ...en } },
    ja: { translation: { ...ja } satisfies JapaneseCatalogue<typeof en> },
  },
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // The default, but unless it is set, every lookup tests whether its key is a sentence.
  keySeparator: '.',
  // Strings are rendered as native text, never as HTML.
  interpolation: { escapeValue: false },
});

export function resolveLanguage(setting: Preferences['language'], deviceLocale: string): Language {
  if (setting !== 'system') return setting;
  return deviceLocale.startsWith('ja') ? 'ja' : 'en';
}

import { useEffect, type ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { i18n, resolveLanguage } from '../i18n';
import { TranslationProvider } from '../i18n/TranslationProvider';
import { useServices } from '../services/ServicesContext';
import { useAppState, useAppStore } from '../store/StoreContext';
import { ThemeContext } from '../ui';
import { watchFields } from './watchFields';

/** Applies the colour scheme and language preferences. */
export function AppearanceProvider({ children }: { children: ReactNode }) {
  const store = useAppStore();
  const { getLocale, setSystemAppearance } = useServices();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const appearance = useAppState((state) => state.preferences.appearance);
  const scheme = appearance === 'system' ? systemScheme : appearance;

  useEffect(() => setSystemAppearance(appearance), [appearance, setSystemAppearance]);

  // A store subscription runs before React renders, so no frame shows the wrong language.
  useEffect(
    () =>
      watchFields(store, ['preferences'], ({ preferences }) => {
        const language = resolveLanguage(preferences.language, getLocale());
        if (language !== i18n.language) void i18n.changeLanguage(language);
      }),
    [store, getLocale],
  );

  return (
    <ThemeContext value={scheme}>
      <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
      <TranslationProvider>{children}</TranslationProvider>
    </ThemeContext>
  );
}

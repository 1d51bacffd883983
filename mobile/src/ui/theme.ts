import { memoizeByReference } from '@tsumoru/domain/collections';
import { palettes, type Colors, type ColorScheme } from '@tsumoru/theme';
import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

export const ThemeContext = createContext<ColorScheme>('light');

export function useColors(): Colors {
  return palettes[useContext(ThemeContext)];
}

/** Returns a hook for a style sheet that is created once per colour scheme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: Colors) => Styles,
): () => Styles {
  const getStyles = memoizeByReference((colors: Colors) => StyleSheet.create(createStyles(colors)));
  return function useStyles() {
    return getStyles(useColors());
  };
}

import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { DARK_COLORS, LIGHT_COLORS, type Colors } from './colors';

export const IsDarkContext = createContext(false);

export function useColors(): Colors {
  return useContext(IsDarkContext) ? DARK_COLORS : LIGHT_COLORS;
}

/** Builds a style sheet once per theme, and returns the hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(createStyles(LIGHT_COLORS));
  const darkStyles = StyleSheet.create(createStyles(DARK_COLORS));
  return function useStyles() {
    return useContext(IsDarkContext) ? darkStyles : lightStyles;
  };
}

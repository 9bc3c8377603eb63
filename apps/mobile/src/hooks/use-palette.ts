import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { DARK, LIGHT, type Palette } from '@/constants/palette';

export const PaletteContext = createContext<Palette>(LIGHT);

export function usePalette(): Palette {
  return useContext(PaletteContext);
}

/** Builds a style sheet once for each theme, and returns the hook that picks between them. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(
  build: (palette: Palette) => T,
): () => T {
  const sheets: Partial<Record<Palette['scheme'], T>> = {};
  return function useStyles() {
    const { scheme } = usePalette();
    return (sheets[scheme] ??= StyleSheet.create(build(scheme === 'dark' ? DARK : LIGHT)));
  };
}

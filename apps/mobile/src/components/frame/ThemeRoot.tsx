import { DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useChosenPalette } from '@/hooks/use-chosen-palette';
import { PaletteContext } from '@/hooks/use-palette';

export function ThemeRoot({ children }: { children: ReactNode }): ReactElement {
  const palette = useChosenPalette();
  const dark = palette.scheme === 'dark';
  const navigationTheme = useMemo(() => {
    const surfaces = { background: palette.page, card: palette.card, primary: palette.teal };
    return { ...DefaultTheme, dark, colors: { ...DefaultTheme.colors, ...surfaces } };
  }, [dark, palette]);
  return (
    <PaletteContext value={palette}>
      <ThemeProvider value={navigationTheme}>
        <StatusBar style={dark ? 'light' : 'dark'} />
        {children}
      </ThemeProvider>
    </PaletteContext>
  );
}

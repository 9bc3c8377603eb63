import { DefaultTheme, ThemeProvider as NavigationTheme } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { ThemeProvider as PaperTheme, useTheme } from 'react-native-paper';
import type { Palette } from '@/constants/palette';
import { useChosenPalette } from '@/hooks/use-chosen-palette';
import { PaletteContext } from '@/hooks/use-palette';

/** The roles that Paper's buttons, switches and ripples draw with. */
function paperColours(palette: Palette): Record<string, string> {
  return {
    primary: palette.teal,
    onPrimary: palette.onTeal,
    background: palette.page,
    surface: palette.card,
    onSurface: palette.body,
    surfaceDisabled: palette.hairline,
    onSurfaceDisabled: palette.muted,
    outline: palette.controlBorder,
  };
}

export function ThemeRoot({ children }: { children: ReactNode }): ReactElement {
  const palette = useChosenPalette();
  const base = useTheme();
  const themes = useMemo(() => {
    const dark = palette.scheme === 'dark';
    const surfaces = { background: palette.page, card: palette.card, primary: palette.teal };
    return {
      paper: { ...base, dark, colors: { ...base.colors, ...paperColours(palette) } },
      navigation: { ...DefaultTheme, dark, colors: { ...DefaultTheme.colors, ...surfaces } },
    };
  }, [base, palette]);
  return (
    <PaletteContext value={palette}>
      <PaperTheme theme={themes.paper}>
        <NavigationTheme value={themes.navigation}>
          <StatusBar style={palette.scheme === 'dark' ? 'light' : 'dark'} />
          {children}
        </NavigationTheme>
      </PaperTheme>
    </PaletteContext>
  );
}

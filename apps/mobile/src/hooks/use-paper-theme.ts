import { useMemo } from 'react';
import { useTheme, type MD3Theme } from 'react-native-paper';
import { usePalette } from './use-palette';

/** Given to each Paper component: a provider at the root would load Paper before the first score. */
export function usePaperTheme(): MD3Theme {
  const palette = usePalette();
  const base = useTheme();
  return useMemo(
    () => ({
      ...base,
      dark: palette.scheme === 'dark',
      colors: {
        ...base.colors,
        primary: palette.teal,
        onPrimary: palette.onTeal,
        surface: palette.card,
        onSurface: palette.body,
        surfaceDisabled: palette.hairline,
        onSurfaceDisabled: palette.muted,
        outline: palette.controlBorder,
      },
    }),
    [base, palette],
  );
}

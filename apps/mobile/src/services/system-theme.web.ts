import type { ThemeChoice } from '@allergy-forecast/core';
import type { Palette } from '@/constants/palette';

export function applySystemTheme(_choice: ThemeChoice, palette: Palette): void {
  const { style } = document.documentElement;
  style.colorScheme = palette.scheme;
  style.backgroundColor = palette.page;
}

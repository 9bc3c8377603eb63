import type { ThemeChoice } from '@allergy-forecast/core';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';
import type { Palette } from '@/constants/palette';

/** Themes what the system draws: pickers, the keyboard and the window behind the screens. */
export function applySystemTheme(choice: ThemeChoice, palette: Palette): void {
  Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
  void setBackgroundColorAsync(palette.page);
}

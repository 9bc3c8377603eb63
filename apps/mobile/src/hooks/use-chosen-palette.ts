import { useLayoutEffect } from 'react';
import { useColorScheme } from 'react-native';
import { DARK, LIGHT, type Palette } from '@/constants/palette';
import { applySystemTheme } from '@/services/system-theme';
import { useProfileStore } from '@/store/profile-store';

export function useChosenPalette(): Palette {
  const choice = useProfileStore((state) => state.profile.theme);
  const system = useColorScheme();
  const palette = (choice === 'system' ? system : choice) === 'dark' ? DARK : LIGHT;
  useLayoutEffect(() => applySystemTheme(choice, palette), [choice, palette]);
  return palette;
}

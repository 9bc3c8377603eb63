import { loadAsync } from 'expo-font';
import { FONT_FILES } from '@/constants/font-files';

loadAsync(FONT_FILES).catch(() => {});

/** A browser redraws text when its font arrives, so nothing waits. */
export function useFontsReady(): boolean {
  return true;
}

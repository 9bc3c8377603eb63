import { loadAsync } from 'expo-font';
import { FONT_FILES } from '@/constants/font-files';

/** A browser redraws text when its font arrives, so nothing waits. */
export async function prepareFonts(): Promise<void> {
  loadAsync(FONT_FILES).catch(() => {});
}

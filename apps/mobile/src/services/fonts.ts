import { loadAsync } from 'expo-font';
import { FONT_FILES } from '@/constants/font-files';

/** A phone does not redraw text when its font arrives, so the first screen waits for them. */
export async function prepareFonts(): Promise<void> {
  // The system's fonts are better than no app.
  await loadAsync(FONT_FILES).catch(() => {});
}

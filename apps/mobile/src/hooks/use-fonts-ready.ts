import { useFonts } from 'expo-font';
import { FONT_FILES } from '@/constants/font-files';

/** A phone does not redraw text when its font arrives, so the first screen waits for them. */
export function useFontsReady(): boolean {
  const [isLoaded, error] = useFonts(FONT_FILES);
  // The system's fonts are better than no app.
  return isLoaded || error !== null;
}

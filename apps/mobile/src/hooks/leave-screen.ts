import { router } from 'expo-router';

/** Goes back, or to `fallback` when the screen was opened by a link and has nothing behind it. */
export function leaveScreen(fallback: string = '/'): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}

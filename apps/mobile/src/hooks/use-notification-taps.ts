import { router } from 'expo-router';
import { useEffect } from 'react';
import { notifier } from '@/services/notifier';

/** A tap that starts the app lands on Today by itself; this covers an app that is already open. */
export function useNotificationTaps(): void {
  useEffect(
    () =>
      notifier.listen(() => {
        if (router.canDismiss()) router.dismissAll();
        router.navigate('/');
      }),
    [],
  );
}

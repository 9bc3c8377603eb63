import { useEffect } from 'react';
import { leaveScreen } from './leave-screen';

/** Guards against closing the tab and the browser's Back, which both bypass the navigator. */
export function useBrowserExitGuard(isOn: boolean): void {
  useEffect(() => {
    if (!isOn) return undefined;
    const warn = (event: BeforeUnloadEvent): void => event.preventDefault();
    // Back is replayed through the navigator, which asks first.
    const reroute = (event: NavigateEvent): void => {
      if (event.navigationType !== 'traverse' || !event.cancelable) return;
      event.preventDefault();
      leaveScreen();
    };
    addEventListener('beforeunload', warn);
    window.navigation?.addEventListener('navigate', reroute);
    return () => {
      removeEventListener('beforeunload', warn);
      window.navigation?.removeEventListener('navigate', reroute);
    };
  }, [isOn]);
}

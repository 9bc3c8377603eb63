import { SplashScreen } from 'expo-router';
import { useEffect, useState } from 'react';
import { prepareFonts } from '@/services/fonts';
import { loadEssentials, runApp } from '@/store/lifecycle';
import { loadProfile, useProfileStore } from '@/store/profile-store';
import type { LoadStatus } from '@/store/slot-loader';

interface Launch {
  status: LoadStatus;
  isOnboarded: boolean;
  retry(): void;
}

export function useLaunch(): Launch {
  const [isLoaded, setLoaded] = useState(false);
  const status = useProfileStore((state) => (isLoaded ? state.status : 'loading'));
  const isOnboarded = useProfileStore((state) => state.profile.onboarded);

  useEffect(() => {
    // The splash screen stays until the stored theme is known, so the wrong one never shows.
    void SplashScreen.preventAutoHideAsync();
    void Promise.all([loadEssentials(), prepareFonts()]).then(() => setLoaded(true));
  }, []);

  useEffect(() => {
    if (status !== 'loading') void SplashScreen.hideAsync();
    return status === 'ready' ? runApp() : undefined;
  }, [status]);

  return { status, isOnboarded, retry: () => void loadProfile() };
}

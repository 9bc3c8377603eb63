import { isInFetchWindow } from '@allergy-forecast/core';
import { defineBackgroundWork } from '@/services/background-task';
import { loadEssentials } from './essentials';
import { fetchForecast } from './forecast-store';
import { reconcileNotification } from './notification-store';
import { currentProfile } from './profile-store';

defineBackgroundWork(async () => {
  await loadEssentials();
  const { notifyEnabled, notifyTime } = currentProfile();
  if (notifyEnabled && isInFetchWindow(notifyTime, Date.now())) await fetchForecast();
  await reconcileNotification({ mayCatchUp: true });
});

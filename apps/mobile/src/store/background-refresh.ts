import { isInFetchWindow } from '@allergy-forecast/core';
import { defineBackgroundWork } from '@/services/background-task';
import { fetchForecast, loadForecast } from './forecast-store';
import { reconcileNotification } from './notification-store';
import { currentProfile, loadProfile } from './profile-store';

defineBackgroundWork(async () => {
  await Promise.all([loadProfile(), loadForecast()]);
  const { notifyEnabled, notifyTime } = currentProfile();
  if (notifyEnabled && isInFetchWindow(notifyTime, Date.now())) await fetchForecast();
  await reconcileNotification({ mayCatchUp: true });
});

import { placeKeyOf, type Profile } from '@allergy-forecast/core';
import { AppState } from 'react-native';
import { wipeSlots } from '@/services/storage';
import { readClock, runClock } from './clock-store';
import { fillInPollen, forgetDiary, loadDiary, useDiaryStore } from './diary-store';
import {
  fetchForecast,
  fetchForecastIfDue,
  followPlace,
  forgetForecast,
  useForecastStore,
} from './forecast-store';
import { renewPosition, useLocationStore } from './location-store';
import { reconcileNotification, stopNotifying } from './notification-store';
import { forgetProfile, useProfileStore } from './profile-store';
import { forgetUnsaved, retryUnsaved } from './unsaved-store';

/** Work at launch waits this long, so that the first screen paints before it. */
const AFTER_FIRST_PAINT = 100;

const placeKeyIn = ({ place }: Profile): string | null => place && placeKeyOf(place);

function onProfileChange(profile: Profile, before: Profile): void {
  if (profile.place && placeKeyIn(profile) !== placeKeyIn(before)) void followPlace(profile.place);
  // The ledger is the reconcile's own record, so a change to it needs no further run.
  if (profile.notifyLedger === before.notifyLedger) void reconcileNotification();
}

function afterLaunch(): void {
  // Every launch tries one fetch, whatever the cache's age, so that being offline is noticed.
  void fetchForecast();
  void renewPosition();
  void reconcileNotification();
  void loadDiary();
}

function onForeground(): void {
  readClock();
  void fetchForecastIfDue();
  void renewPosition();
  void reconcileNotification();
  void retryUnsaved();
}

/** Keeps the stores in step with the clock, the phone and each other. Returns the way to stop. */
export function runApp(): () => void {
  const foreground = AppState.addEventListener('change', (state) => {
    if (state === 'active') onForeground();
  });
  const launchTimer = setTimeout(afterLaunch, AFTER_FIRST_PAINT);
  const stops = [
    () => foreground.remove(),
    () => clearTimeout(launchTimer),
    runClock(() => {
      if (AppState.currentState !== 'background') void fetchForecastIfDue();
    }),
    useProfileStore.subscribe((state, before) => onProfileChange(state.profile, before.profile)),
    useForecastStore.subscribe(({ cache }, before) => {
      if (cache === before.cache) return;
      fillInPollen();
      void reconcileNotification();
    }),
    useDiaryStore.subscribe(({ status }, before) => {
      if (status === 'ready' && before.status !== 'ready') fillInPollen();
    }),
  ];
  return () => stops.forEach((stop) => stop());
}

export async function refreshByHand(): Promise<void> {
  readClock();
  void renewPosition();
  await fetchForecast();
}

/** Resolves to whether the stored data is gone. If it is not, nothing has changed. */
export async function eraseEverything(): Promise<boolean> {
  if (!(await wipeSlots())) return false;
  forgetProfile();
  forgetForecast();
  forgetDiary();
  forgetUnsaved();
  useLocationStore.setState({ problem: null });
  await stopNotifying();
  return true;
}

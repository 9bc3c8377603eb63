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
  loadForecast,
  useForecastStore,
} from './forecast-store';
import { renewPosition, useLocationStore } from './location-store';
import { reconcileNotification, stopNotifying } from './notification-store';
import { forgetProfile, loadProfile, useProfileStore } from './profile-store';
import { forgetUnsaved, retryUnsaved } from './unsaved-store';

/** Long enough for the first screen to paint before a large diary is parsed. */
const DIARY_DELAY = 300;

/** Reads the two things that the first screen needs. */
export async function loadEssentials(): Promise<void> {
  await Promise.all([loadProfile(), loadForecast()]);
}

const placeKeyIn = ({ place }: Profile): string | null => place && placeKeyOf(place);

function onProfileChange(profile: Profile, before: Profile): void {
  if (profile.place && placeKeyIn(profile) !== placeKeyIn(before)) void followPlace(profile.place);
  // The ledger is the reconcile's own record, so a change to it needs no further run.
  if (profile.notifyLedger === before.notifyLedger) void reconcileNotification();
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
  const diaryTimer = setTimeout(loadDiary, DIARY_DELAY);
  const stops = [
    () => foreground.remove(),
    () => clearTimeout(diaryTimer),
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
  // Every launch tries one fetch, whatever the cache's age, so that being offline is noticed.
  void fetchForecast();
  void renewPosition();
  void reconcileNotification();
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

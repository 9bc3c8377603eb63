import { MINUTE, type Place } from '@allergy-forecast/core';
import * as Location from 'expo-location';
import { withDeadline } from './deadline';
import { placeAt } from './places';

export type LocationProblem = 'denied' | 'off' | 'no-fix';
export type Located = { place: Place } | { problem: LocationProblem };

const FIX_TIMEOUT = 10_000;
const RECENT_FIX = 10 * MINUTE;

async function isAllowed(mayAsk: boolean): Promise<boolean> {
  const { status } = await Location.getForegroundPermissionsAsync();
  // `canAskAgain` can stay true after a denial, so only an unanswered question is asked.
  if (status !== 'undetermined' || !mayAsk) return status === 'granted';
  return (await Location.requestForegroundPermissionsAsync()).status === 'granted';
}

async function takeFix(): Promise<Location.LocationObject> {
  const recent = await Location.getLastKnownPositionAsync({ maxAge: RECENT_FIX });
  // `maximumAge` is for browsers, which would otherwise return their first fix for ever.
  const options = {
    accuracy: Location.Accuracy.Low,
    mayShowUserSettingsDialog: false,
    maximumAge: RECENT_FIX,
  };
  return recent ?? Location.getCurrentPositionAsync(options);
}

/** A coarse position, named on the phone. Never rejects. */
export async function locateDevice({ mayAsk }: { mayAsk: boolean }): Promise<Located> {
  try {
    if (!(await Location.hasServicesEnabledAsync())) return { problem: 'off' };
    if (!(await isAllowed(mayAsk))) return { problem: 'denied' };
    const fix = await withDeadline(takeFix(), FIX_TIMEOUT, null);
    if (!fix) return { problem: 'no-fix' };
    const position = { lat: fix.coords.latitude, lon: fix.coords.longitude };
    return { place: await placeAt(position, Intl.DateTimeFormat().resolvedOptions().timeZone) };
  } catch {
    return { problem: 'no-fix' };
  }
}

import {
  ForecastError,
  cacheFor,
  isFetchDue,
  readCache,
  renewCache,
  seal,
  withPollenHistory,
  type FetchFailure,
  type ForecastCache,
  type Place,
} from '@allergy-forecast/core';
import { create } from 'zustand';
import { forecastSource } from '@/services/forecast-source';
import { readClock } from './clock-store';
import { currentProfile } from './profile-store';
import { slotLoader } from './slot-loader';
import { persist } from './unsaved-store';

interface ForecastState {
  isLoaded: boolean;
  /** It may be another place's: read it through `cacheFor`. */
  cache: ForecastCache | null;
  /** How the last fetch for the current place ended. Null until one has. */
  outcome: 'fetched' | FetchFailure | null;
  isFetching: boolean;
}

export const useForecastStore = create<ForecastState>(() => ({
  isLoaded: false,
  cache: null,
  outcome: null,
  isFetching: false,
}));

export const forecastCredit = forecastSource.credit;

const loader = slotLoader('forecast', readCache, (result) => {
  useForecastStore.setState({ isLoaded: true, cache: 'value' in result ? result.value : null });
});

export const loadForecast = loader.load;

let request: { controller: AbortController; done: Promise<void> } | null = null;

function lastFailure(): FetchFailure | null {
  const { outcome } = useForecastStore.getState();
  return outcome === 'fetched' ? null : outcome;
}

async function fetchInto(place: Place, signal: AbortSignal): Promise<void> {
  let result: Partial<ForecastState>;
  try {
    const hours = await forecastSource.getForecast(place, signal);

    const { allergens } = currentProfile();
    const fetched = { hours, source: forecastSource.id, place, allergens, now: Date.now() };
    result = { cache: renewCache(useForecastStore.getState().cache, fetched), outcome: 'fetched' };
  } catch (error) {
    const cause = error instanceof ForecastError ? error.failure : 'malformed';
    result = { outcome: { cause, at: Date.now(), streak: (lastFailure()?.streak ?? 0) + 1 } };
  }
  if (signal.aborted) return;
  request = null;
  readClock();
  useForecastStore.setState({ ...result, isFetching: false });
  if (result.cache) await persist('forecast', seal(result.cache));
}

/** Fetches now, or joins the request that is under way. */
export function fetchForecast(): Promise<void> {
  const { place } = currentProfile();
  if (!request && place?.region) {
    const controller = new AbortController();
    useForecastStore.setState({ isFetching: true });
    request = { controller, done: fetchInto(place, controller.signal) };
  }
  return request?.done ?? Promise.resolve();
}

export async function fetchForecastIfDue(): Promise<void> {
  const { place } = currentProfile();
  const cache = place && cacheFor(useForecastStore.getState().cache, place);
  if (isFetchDue(cache, lastFailure(), Date.now())) await fetchForecast();
}

function dropRequest(): void {
  request?.controller.abort();
  request = null;
  useForecastStore.setState({ outcome: null, isFetching: false });
}

export async function followPlace(place: Place): Promise<void> {
  dropRequest();
  const fetching = fetchForecast();
  const previous = useForecastStore.getState().cache;
  if (previous) {
    const cache = withPollenHistory(previous, place, Date.now());
    useForecastStore.setState({ cache });
    await persist('forecast', seal(cache));
  }
  await fetching;
}

export function forgetForecast(): void {
  dropRequest();
  loader.forget();
}

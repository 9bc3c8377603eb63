import { placeKeyOf, type Place } from '../places/place';
import { scoreOf } from '../score/hour-score';
import type { PollenType } from '../score/pollen';
import { HOUR } from '../time/calendar';
import { instantOf } from '../time/zone';
import { ForecastError, hasFigures, type ForecastCache, type HourlyPoint } from './forecast';
import { withPollenHistory } from './pollen-history';

interface Fetched {
  hours: HourlyPoint[];
  source: string;
  place: Place;
  allergens: readonly PollenType[];
  now: number;
}

/** Throws for a forecast with nothing to say from now on, so that it never replaces a good one. */
export function renewCache(previous: ForecastCache | null, fetched: Fetched): ForecastCache {
  const { hours, source, place, allergens, now } = fetched;
  const isUseful = (point: HourlyPoint): boolean =>
    hasFigures(point) && instantOf(point.time, place.timezone) + HOUR > now;
  if (!hours.some(isUseful)) throw new ForecastError('empty');

  const cache: ForecastCache = {
    placeKey: placeKeyOf(place),
    fetchedAt: new Date(now).toISOString(),
    hours: hours.map((point) => ({ ...point, score: scoreOf(point, allergens).score })),
    source,
    pollenHistory: previous?.pollenHistory,
  };
  return withPollenHistory(cache, place, now);
}

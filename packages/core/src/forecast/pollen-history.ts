import type { Place } from '../places/place';
import { UNKNOWN_POLLEN, countsFrom, type PollenCounts } from '../score/pollen';
import { meanOf, truncate } from '../text/numbers';
import { shiftDay, type Day } from '../time/calendar';
import { dayIn, instantOf, startsInDaylight } from '../time/zone';
import type { ForecastCache, HourlyPoint } from './forecast';
import { cacheFor } from './freshness';

const DAYS_KEPT = 30;

function daylightMeans(hours: readonly HourlyPoint[], zone: string): [Day, PollenCounts][] {
  const byDay = new Map<Day, PollenCounts[]>();
  for (const { time, pollen } of hours) {
    const start = instantOf(time, zone);
    if (!startsInDaylight(start, zone)) continue;
    const day = dayIn(start, zone);
    byDay.set(day, [...(byDay.get(day) ?? []), pollen]);
  }
  return [...byDay].map(([day, counts]) => [
    day,
    countsFrom((type) => {
      const known = counts.map((hour) => hour[type]).filter((count) => count !== null);
      // Truncating keeps the diary small without lifting a mean into the next level.
      return known.length > 0 ? truncate(meanOf(known), 3) : null;
    }),
  ]);
}

/**
 * Brings the history in line with the place now in use. Past days keep the place that they had.
 * From today on it holds this place's forecast, which stands if the app stays closed for some days.
 */
export function withPollenHistory(cache: ForecastCache, place: Place, now: number): ForecastCache {
  const today = dayIn(now, place.timezone);
  const oldest = shiftDay(today, -DAYS_KEPT);
  const pollenHistory: Record<Day, PollenCounts> = {};
  for (const [day, means] of Object.entries(cache.pollenHistory ?? {})) {
    if (day >= oldest) pollenHistory[day] = day < today ? means : UNKNOWN_POLLEN;
  }
  for (const [day, means] of daylightMeans(cacheFor(cache, place)?.hours ?? [], place.timezone)) {
    if (day >= today || (day >= oldest && !pollenHistory[day])) pollenHistory[day] = means;
  }
  return { ...cache, pollenHistory };
}

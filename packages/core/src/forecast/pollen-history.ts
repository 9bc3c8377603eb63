import { groupedBy } from '../lists/grouped-by';
import type { Place } from '../places/place';
import { UNKNOWN_POLLEN, countsFrom, type PollenCounts } from '../score/pollen';
import { meanOfKnown, truncate } from '../text/numbers';
import { shiftDay, type Day } from '../time/calendar';
import { dayIn, instantOf, startsInDaylight } from '../time/zone';
import type { ForecastCache, HourlyPoint } from './forecast';
import { cacheFor } from './freshness';

const DAYS_KEPT = 30;

function daylightMeans(hours: readonly HourlyPoint[], zone: string): [Day, PollenCounts][] {
  const daylight = hours.filter(({ time }) => startsInDaylight(instantOf(time, zone), zone));
  const byDay = groupedBy(daylight, ({ time }) => dayIn(instantOf(time, zone), zone));
  return [...byDay].map(([day, points]) => [
    day,
    countsFrom((type) => {
      const mean = meanOfKnown(points.map(({ pollen }) => pollen[type]));
      // Truncating keeps the diary small without lifting a mean into the next level.
      return mean === null ? null : truncate(mean, 3);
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

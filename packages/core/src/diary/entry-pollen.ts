import type { ForecastCache } from '../forecast/forecast';
import { cacheFor } from '../forecast/freshness';
import type { Place } from '../places/place';
import { UNKNOWN_POLLEN, hasAnyCount, type PollenCounts } from '../score/pollen';
import { HOUR, type Day } from '../time/calendar';
import { instantOf } from '../time/zone';
import { dayOfEntry, type DiaryEntry } from './entry';

export interface PollenContext {
  cache: ForecastCache | null;
  place: Place | null;
}

interface EntryPollen {
  pollenSnapshot: PollenCounts;
  dayPollen: PollenCounts;
}

function snapshotAt(at: number, { cache, place }: PollenContext): PollenCounts {
  if (!place) return UNKNOWN_POLLEN;
  let nearest = { pollen: UNKNOWN_POLLEN, distance: HOUR + 1 };
  for (const { time, pollen } of cacheFor(cache, place)?.hours ?? []) {
    const distance = Math.abs(instantOf(time, place.timezone) - at);
    if (distance < nearest.distance) nearest = { pollen, distance };
  }
  return nearest.pollen;
}

export function pollenAt(at: number, day: Day, context: PollenContext): EntryPollen {
  return {
    pollenSnapshot: snapshotAt(at, context),
    dayPollen: context.cache?.pollenHistory?.[day] ?? UNKNOWN_POLLEN,
  };
}

/** Gives pollen to entries that were saved without any. Returns `entries` itself if none gains. */
export function backfillPollen(entries: DiaryEntry[], context: PollenContext): DiaryEntry[] {
  const filled = entries.map((entry) => {
    if (hasAnyCount(entry.dayPollen) || hasAnyCount(entry.pollenSnapshot)) return entry;
    const day = dayOfEntry(entry);
    if (!hasAnyCount(context.cache?.pollenHistory?.[day])) return entry;
    return { ...entry, ...pollenAt(Date.parse(entry.at), day, context) };
  });
  return filled.some((entry, index) => entry !== entries[index]) ? filled : entries;
}

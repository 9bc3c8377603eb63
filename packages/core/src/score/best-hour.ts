import { HOUR, shiftDay, type Day } from '../time/calendar';
import { LAST_DAYLIGHT_START_MINUTE, dayIn, minuteOfDayIn } from '../time/zone';
import { daylightOn, type PersonalForecast, type RatedHour } from './personal-forecast';
import { MODERATE, type PollenType } from './pollen';

export type ScoredHour = RatedHour & { score: number };

export interface GentlerHour {
  type: PollenType;
  start: number;
  count: number;
  countAtBest: number;
}

export interface BestHour {
  hour: ScoredHour;
  day: Day;
  /** The hours that it was chosen from, gaps included. */
  choices: RatedHour[];
  /** The end of the unbroken run of hours that are just as good. */
  goodUntil: number;
  allAlike: boolean;
  /** A later hour with the same score and far less of the pollen that sets it. */
  gentler: GentlerHour | null;
}

export function isScored(hour: RatedHour): hour is ScoredHour {
  return hour.score !== null;
}

function gentlerAmong(best: ScoredHour, ties: RatedHour[]): GentlerHour | null {
  if (!best.worst || best.worst.level < MODERATE) return null;
  const { type, count: countAtBest } = best.worst;
  let gentler: GentlerHour | null = null;
  for (const { start, pollen } of ties) {
    const count = pollen[type];
    if (count !== null && 3 * count <= 2 * countAtBest && count < (gentler?.count ?? Infinity)) {
      gentler = { type, start, count, countAtBest };
    }
  }
  return gentler;
}

/** The best of a day's daylight hours that are still to come at `now`. */
export function bestHourOn(forecast: PersonalForecast, day: Day, now: number): BestHour | null {
  const isOver =
    day === dayIn(now, forecast.zone) &&
    minuteOfDayIn(now, forecast.zone) > LAST_DAYLIGHT_START_MINUTE;
  if (isOver) return null;

  const choices = daylightOn(forecast, day).filter(({ start }) => start + HOUR > now);
  // A gap counts as 0 in the score, so completeness is compared first: otherwise gaps would win.
  const [hour] = choices
    .filter(isScored)
    .sort((a, b) => a.missing.length - b.missing.length || b.score - a.score || a.start - b.start);
  if (!hour) return null;

  const ties = choices.filter(
    ({ score, missing }) => score === hour.score && missing.length === hour.missing.length,
  );
  let goodUntil = hour.start;
  for (const { start } of ties) if (start === goodUntil) goodUntil += HOUR;
  const allAlike = choices.length > 1 && ties.length === choices.length;
  return { hour, day, choices, goodUntil, allAlike, gentler: gentlerAmong(hour, ties) };
}

/** Today's best hour or, when today has none left, tomorrow's. */
export function nextBestHour(forecast: PersonalForecast, now: number): BestHour | null {
  const today = dayIn(now, forecast.zone);
  return bestHourOn(forecast, today, now) ?? bestHourOn(forecast, shiftDay(today, 1), now);
}

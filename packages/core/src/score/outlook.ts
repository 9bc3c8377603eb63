import { capitalise, listOf } from '../text/words';
import { HOUR, shiftDay, type Day } from '../time/calendar';
import { dayIn } from '../time/zone';
import { isScored } from './best-hour';
import type { ScoreInput } from './hour-score';
import { daylightOn, type PersonalForecast, type RatedHour } from './personal-forecast';
import { worseFirst, type PollenType } from './pollen';
import { NO_DATA, type Status } from './tone';
import { airCaveat, missingText, readingText, verdictOf } from './verdict';

const OUTLOOK_DAYS = 5;

export interface OutlookDay {
  day: Day;
  /** The lowest score among the day's daylight hours. */
  score: number | null;
  verdict: Status;
  worstAllergen: string;
  caveats: string[];
}

function worstText(hours: RatedHour[], complete: PollenType[]): string {
  const [worst] = hours.flatMap((hour) => hour.worst ?? []).sort(worseFirst);
  if (!worst) return `Worst allergen: ${NO_DATA.label}`;
  if (worst.level > 0) return capitalise(readingText(worst));
  return complete.length > 0
    ? `No ${listOf(complete, 'or')}`
    : `No ${worst.type} in the hours forecast`;
}

function summarise(day: Day, hours: RatedHour[], { allergens }: PersonalForecast): OutlookDay {
  const scores = hours.filter(isScored).map((hour) => hour.score);
  const score = scores.length > 0 ? Math.min(...scores) : null;
  const inputs: ScoreInput[] = [...allergens, 'air'];
  const missing = inputs.filter((input) => hours.some((hour) => hour.missing.includes(input)));

  const caveats = [
    score !== null && missing.length > 0 && `Partial data: no ${missingText(missing)}`,
    airCaveat(Math.max(...hours.map((hour) => hour.aqi ?? 0)))?.title,
  ];
  return {
    day,
    score,
    verdict: verdictOf({ score, missing }, allergens),
    worstAllergen: worstText(
      hours,
      allergens.filter((type) => !missing.includes(type)),
    ),
    caveats: caveats.filter((caveat) => typeof caveat === 'string'),
  };
}

/** The first five dates, from today on, that have daylight hours. */
export function outlookFrom(forecast: PersonalForecast, now: number): OutlookDay[] {
  const days: OutlookDay[] = [];
  const today = dayIn(now, forecast.zone);
  // 120 hours touch six dates at most.
  for (let ahead = 0; ahead <= OUTLOOK_DAYS && days.length < OUTLOOK_DAYS; ahead += 1) {
    const day = shiftDay(today, ahead);
    // An hour that the forecast leaves out is a gap only while it is still to come.
    const hours = daylightOn(forecast, day).filter(
      ({ isForecast, start }) => isForecast || start + HOUR > now,
    );
    if (hours.some((hour) => hour.isForecast)) days.push(summarise(day, hours, forecast));
  }
  return days;
}

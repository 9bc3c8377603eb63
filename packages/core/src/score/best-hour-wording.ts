import { HOUR } from '../time/calendar';
import { clockIn, dayIn } from '../time/zone';
import type { BestHour } from './best-hour';
import { bandOf } from './hour-score';
import { hourSpan, hourStartOf, type PersonalForecast } from './personal-forecast';
import { countText } from './pollen';
import { airCaveat, qualifierOf } from './verdict';

export interface BestHourWording {
  line: string;
  detail: string;
  notes: string[];
}

function lastingText({ hour, goodUntil, allAlike }: BestHour, zone: string): string {
  if (allAlike) return '; all hours score alike.';
  if (goodUntil === hour.start + HOUR) return '.';
  const alike = bandOf(hour.score) === 'Avoid' ? 'the same' : 'just as good';
  return `, and ${alike} until ${clockIn(goodUntil, zone)}.`;
}

export function wordBestHour(
  best: BestHour,
  { zone, allergens }: PersonalForecast,
  now: number,
): BestHourWording {
  const { hour, gentler } = best;
  const tomorrow = best.day === dayIn(now, zone) ? '' : 'Tomorrow ';
  const isNow = hour.start === hourStartOf(now);
  const opening =
    bandOf(hour.score) === 'Avoid'
      ? `The least bad hour${isNow ? ' is now' : ''}. `
      : isNow
        ? 'That is now. '
        : '';
  const qualifier = qualifierOf(hour.missing, allergens);
  const score = `Score ${hour.score}${qualifier ? `, ${qualifier.short}` : ''}`;

  const notes: string[] = [];
  if (gentler) {
    const { type, start, count, countAtBest } = gentler;
    const counts = `${countText(type, count)} against ${countText(type, countAtBest)} grains/m³`;
    notes.push(`Least ${type}: ${clockIn(start, zone)} (${counts})`);
  }
  const air = airCaveat(hour.aqi);
  if (air && !isNow) notes.push(`Even then: ${air.title.toLowerCase()}`);

  return {
    line: `Best: ${tomorrow}${hourSpan(hour.start, zone)}`,
    detail: `${opening}${score}${lastingText(best, zone)}`,
    notes,
  };
}

import { airCategory } from '../score/air';
import { nextBestHour } from '../score/best-hour';
import { hourAt, type PersonalForecast, type RatedHour } from '../score/personal-forecast';
import { adviceFor, airCaveat, missingText, readingText, verdictOf } from '../score/verdict';
import { dotted } from '../text/words';
import { clockIn, dayIn } from '../time/zone';

export interface MorningMessage {
  title: string;
  body: string;
}

/** The worst pollen; the air is named when it is unhealthy, or when there is no pollen to name. */
function reasonOf({ worst, aqi }: RatedHour): string {
  const air = aqi === null ? null : `air ${airCategory(aqi).label.toLowerCase()}`;
  if (!worst || worst.level === 0) return air ?? `no ${worst?.type}`;
  return airCaveat(aqi) ? `${readingText(worst)}, ${air}` : readingText(worst);
}

/** The notification as it should read at `at`. Null when the forecast has nothing to say then. */
export function morningMessage(
  forecast: PersonalForecast,
  at: number,
  { placeName, isSample }: { placeName: string; isSample: boolean },
): MorningMessage | null {
  const { zone, allergens } = forecast;
  const hour = hourAt(forecast, at);
  const best = nextBestHour(forecast, at);
  if (hour.score === null && !best) return null;

  const tomorrow = best?.day === dayIn(at, zone) ? '' : ' tomorrow';
  const missing = hour.score === null ? (best?.hour.missing ?? []) : hour.missing;
  const body = dotted(
    hour.score === null ? 'No data for now' : `Score ${hour.score}`,
    best ? `Best hour ${clockIn(best.hour.start, zone)}${tomorrow}` : 'Best hour: no data',
    hour.score !== null && `${verdictOf(hour, allergens).label}: ${reasonOf(hour)}`,
    missing.length > 0 && `Partial data: no ${missingText(missing)}`,
    isSample && 'Sample data',
  );
  return { title: `${placeName}: ${adviceFor(hour, allergens)}`, body };
}

import { capitalise, listOf, withCommas } from '../text/words';
import { airCategory, aqiText } from './air';
import { bandOf, type HourScore, type ScoreInput } from './hour-score';
import { isForecastHere, type PersonalForecast, type RatedHour } from './personal-forecast';
import { LEVEL_NAMES, type LevelledCount, type PollenType } from './pollen';
import { NO_DATA, type Status } from './tone';

interface Qualifier {
  short: string;
  inAdvice: string;
}

/** What a score with gaps rests on. */
export function qualifierOf(
  missing: readonly ScoreInput[],
  allergens: readonly PollenType[],
): Qualifier | null {
  if (missing.length === 0) return null;
  const lacksAir = missing.includes('air');
  const lacksAllPollen = allergens.every((type) => missing.includes(type));
  // Only a whole day can lack everything and still have a score.
  if (lacksAllPollen && lacksAir) return { short: 'some hours only', inAdvice: 'in some hours' };
  if (lacksAllPollen) return { short: 'air only', inAdvice: 'going by the air alone' };
  if (lacksAir && missing.length === 1) {
    return { short: 'pollen only', inAdvice: 'going by pollen alone' };
  }
  return { short: `without ${listOf(missing)}`, inAdvice: `leaving ${listOf(missing)} aside` };
}

/** Caution and Avoid stand with gaps, since more data could only lower the score. Safe does not. */
export function verdictOf(
  { score, missing }: Pick<HourScore, 'score' | 'missing'>,
  allergens: readonly PollenType[],
): Status {
  if (score === null) return NO_DATA;
  const band = bandOf(score);
  if (band !== 'Safe') return { label: band, tone: band === 'Avoid' ? 'avoid' : 'caution' };
  const qualifier = qualifierOf(missing, allergens);
  return qualifier
    ? { label: `Safe (${qualifier.short})`, tone: 'neutral' }
    : { label: band, tone: 'safe' };
}

export interface Caveat {
  title: string;
  text: string;
}

export function airCaveat(aqi: number | null): Caveat | null {
  const category = aqi === null ? null : airCategory(aqi);
  if (!category?.warning) return null;
  return { title: `The air is ${category.label.toLowerCase()}.`, text: category.warning };
}

export function adviceFor(hour: RatedHour, allergens: readonly PollenType[]): string {
  if (hour.score === null) return 'There is no score for this hour';
  const band = bandOf(hour.score);
  if (band === 'Avoid') return 'Better stay in';
  if (band === 'Caution') return 'Keep time outside short';
  return withCommas(
    'Good time to go out',
    qualifierOf(hour.missing, allergens)?.inAdvice,
    airCaveat(hour.aqi) && 'but take it gently in this air',
  );
}

/** "birch high". */
export function readingText({ type, level }: LevelledCount): string {
  return `${type} ${LEVEL_NAMES[level].toLowerCase()}`;
}

export function penaltyText(penalty: number): string {
  return penalty === 0 ? '0' : `−${penalty}`;
}

/** What cost how many points, a sentence for the pollen and one for the air. */
export function reasonsFor(hour: RatedHour, allergens: readonly PollenType[]): string[] {
  const cost = (penalty: number): string => (penalty > 0 ? ` (${penaltyText(penalty)})` : '');
  const reasons: string[] = [];
  if (hour.worst?.level === 0) {
    const known = allergens.filter((type) => !hour.missing.includes(type));
    reasons.push(`No ${listOf(known, 'or')} to speak of.`);
  } else if (hour.worst) {
    const level = LEVEL_NAMES[hour.worst.level].toLowerCase();
    reasons.push(`${capitalise(hour.worst.type)} is ${level}${cost(hour.pollenPenalty)}.`);
  }
  if (hour.aqi !== null) {
    const { label, warning } = airCategory(hour.aqi);
    // Unhealthy air is named in a line of its own.
    const air = warning
      ? `The AQI is ${aqiText(hour.aqi, hour.pm25)}`
      : `The air is ${label.toLowerCase()}`;
    reasons.push(`${air}${cost(hour.airPenalty)}.`);
  }
  return reasons;
}

export function missingText(missing: readonly ScoreInput[]): string {
  return listOf(
    missing.map((input) => (input === 'air' ? 'air quality' : input)),
    'or',
  );
}

export function gapCaveat(
  { missing, score }: RatedHour,
  forecast: PersonalForecast,
): Caveat | null {
  if (missing.length === 0) return null;
  const scope = missing.some((input) => isForecastHere(forecast, input)) ? 'hour' : 'place';
  const risks = [
    missing.some((input) => input !== 'air') && 'pollen may still be high',
    missing.includes('air') && 'the air may still be poor',
  ].filter((risk) => risk !== false);
  return {
    title: score === null ? 'Missing data.' : 'Partial data.',
    text: `There is no ${missingText(missing)} forecast for this ${scope}, so ${listOf(risks)}.`,
  };
}

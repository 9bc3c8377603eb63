import { capitalise, dotted } from '../text/words';
import { HOUR } from '../time/calendar';
import { clockIn } from '../time/zone';
import { airCategory, aqiText, pm25Text } from './air';
import type { ScoreInput } from './hour-score';
import {
  hoursFrom,
  isForecastHere,
  type PersonalForecast,
  type RatedHour,
} from './personal-forecast';
import { LEVEL_NAMES, countText, levelOf, type PollenType } from './pollen';
import { NO_DATA, levelTone, type Status } from './tone';
import { penaltyText } from './verdict';

/** One input of an hour's score, in words. */
export interface InputReading {
  input: ScoreInput;
  title: string;
  detail: string;
  status: Status;
  /** What it does to the score. */
  effect: string;
}

const TREND_HOURS = 12;
const NOTABLE_RATIO = 1.5;

export function pollenStatus(type: PollenType, count: number | null): Status {
  if (count === null) return NO_DATA;
  const level = levelOf(type, count);
  return { label: LEVEL_NAMES[level], tone: levelTone(level) };
}

export function airStatus(aqi: number | null): Status {
  return aqi === null ? NO_DATA : airCategory(aqi);
}

function pollenReading(
  type: PollenType,
  hour: RatedHour,
  forecast: PersonalForecast,
): InputReading {
  const count = hour.pollen[type];
  const reading = { input: type, title: capitalise(type), status: pollenStatus(type, count) };
  if (count === null) {
    const detail = isForecastHere(forecast, type) ? 'Not forecast this hour' : 'Not forecast here';
    return { ...reading, detail, effect: 'not counted' };
  }
  const lesserEffect = levelOf(type, count) === 0 ? penaltyText(0) : 'only the worst counts';
  return {
    ...reading,
    detail: `${countText(type, count)} grains/m³`,
    effect: type === hour.worst?.type ? penaltyText(hour.pollenPenalty) : lesserEffect,
  };
}

function airReading({ aqi, pm25, airPenalty }: RatedHour): InputReading {
  return {
    input: 'air',
    title: aqi === null ? 'AQI' : `AQI ${aqiText(aqi, pm25)}`,
    detail: pm25Text(pm25),
    status: airStatus(aqi),
    effect: aqi === null ? 'not counted' : penaltyText(airPenalty),
  };
}

export function readingsAt(hour: RatedHour, forecast: PersonalForecast): InputReading[] {
  const pollens = forecast.allergens.map((type) => pollenReading(type, hour, forecast));
  return [...pollens, airReading(hour)];
}

/** Where a count is heading. Null when the next hour is unknown: a gap is not "steady". */
function trendOf(
  type: PollenType,
  hour: RatedHour,
  ahead: RatedHour[],
  zone: string,
): string | null {
  const count = hour.pollen[type];
  const series: { start: number; count: number }[] = [];
  for (const { start, pollen } of ahead) {
    const later = pollen[type];
    if (later === null) break;
    series.push({ start, count: later });
  }
  if (count === null || series.length === 0) return null;

  const isNotablyMore = (more: number, less: number): boolean =>
    levelOf(type, more) > levelOf(type, less) || (more >= NOTABLE_RATIO * less && more - less >= 1);
  const peak = series.reduce((highest, next) => (next.count > highest.count ? next : highest));
  if (isNotablyMore(peak.count, count)) {
    return peak === series[series.length - 1] ? 'rising' : `peaks at ${clockIn(peak.start, zone)}`;
  }
  const easing = series.find((later) => isNotablyMore(count, later.count));
  return easing ? `eases by ${clockIn(easing.start, zone)}` : 'steady';
}

export function readingsWithTrends(hour: RatedHour, forecast: PersonalForecast): InputReading[] {
  const ahead = hoursFrom(forecast, hour.start + HOUR, TREND_HOURS);
  return readingsAt(hour, forecast).map((reading) =>
    reading.input === 'air'
      ? reading
      : {
          ...reading,
          detail: dotted(reading.detail, trendOf(reading.input, hour, ahead, forecast.zone)),
        },
  );
}

import type { ForecastCache, HourlyPoint } from '../forecast/forecast';
import type { PollenCounts } from '../score/pollen';
import { isDay, type Day } from '../time/calendar';
import { isFields, isFigure, isTimestamp, readCounts } from './checks';

function readPoint(data: unknown): HourlyPoint | undefined {
  if (!isFields(data)) return undefined;
  const { time, aqi, pm25, score } = data;
  const pollen = readCounts(data.pollen);
  if (!isTimestamp(time) || !pollen || !isFigure(aqi) || !isFigure(pm25)) return undefined;
  const isDaylight = data.isDaylight === true;
  return { time, pollen, aqi, pm25, isDaylight, score: isFigure(score) ? score : null };
}

function readHistory(data: unknown): Record<Day, PollenCounts> {
  const history: Record<Day, PollenCounts> = {};
  for (const [day, value] of Object.entries(isFields(data) ? data : {})) {
    const means = readCounts(value);
    if (isDay(day) && means) history[day] = means;
  }
  return history;
}

export function readCache(data: unknown): ForecastCache | undefined {
  if (!isFields(data) || !Array.isArray(data.hours)) return undefined;
  const { placeKey, fetchedAt, source } = data;
  const hours = data.hours.map(readPoint);
  const isValid =
    typeof placeKey === 'string' &&
    typeof source === 'string' &&
    isTimestamp(fetchedAt) &&
    hours.every((point) => point !== undefined);
  if (!isValid) return undefined;
  return { placeKey, fetchedAt, source, hours, pollenHistory: readHistory(data.pollenHistory) };
}

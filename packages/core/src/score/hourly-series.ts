import { capitalise } from '../text/words';
import { AIR_CATEGORIES, aqiText } from './air';
import { TOP_SCORE } from './hour-score';
import type { RatedHour } from './personal-forecast';
import { LEVEL_NAMES, LEVEL_STARTS, countText, type PollenType } from './pollen';
import { airStatus, pollenStatus } from './readings';
import type { Status } from './tone';
import { verdictOf } from './verdict';

export type HourlyTab = 'score' | PollenType | 'aqi';

export interface HourlyBar {
  hour: RatedHour;
  /** From 0 to 1; null for a gap. */
  height: number | null;
  text: string | null;
  status: Status;
}

export interface Threshold {
  height: number;
  label: string;
  from: number;
}

export interface HourlySeries {
  bars: HourlyBar[];
  thresholds: Threshold[];
}

export function tabName(tab: HourlyTab): string {
  return tab === 'aqi' ? 'AQI' : capitalise(tab);
}

export function scoreBars(hours: RatedHour[], allergens: readonly PollenType[]): HourlyBar[] {
  return hours.map((hour) => ({
    hour,
    height: hour.score === null ? null : hour.score / TOP_SCORE,
    text: hour.score === null ? null : String(hour.score),
    status: verdictOf(hour, allergens),
  }));
}

interface Measure {
  levels: { name: string; from: number }[];
  valueOf(hour: RatedHour): number | null;
  textOf(value: number, hour: RatedHour): string;
  statusOf(value: number | null): Status;
}

const SHORT_AIR_NAMES: Record<string, string> = {
  'Unhealthy for sensitive groups': 'Sensitive',
};

const AIR: Measure = {
  levels: AIR_CATEGORIES.slice(1).map(({ label, aqi }) => ({
    name: SHORT_AIR_NAMES[label] ?? label,
    from: aqi[0],
  })),
  valueOf: (hour) => hour.aqi,
  textOf: (aqi, hour) => aqiText(aqi, hour.pm25),
  statusOf: airStatus,
};

const pollenMeasure = (type: PollenType): Measure => ({
  levels: LEVEL_STARTS[type].map((from, index) => ({ name: LEVEL_NAMES[index + 1] ?? '', from })),
  valueOf: (hour) => hour.pollen[type],
  textOf: (count) => countText(type, count),
  statusOf: (count) => pollenStatus(type, count),
});

/**
 * Gives each level the same height. On a plain scale one high hour would squash the lower
 * thresholds together, and a quiet day would fill the chart.
 */
function measuredSeries(hours: RatedHour[], measure: Measure): HourlySeries {
  const highest = Math.max(0, ...hours.map((hour) => measure.valueOf(hour) ?? 0));
  // A threshold far above every hour would flatten the differences between them.
  const levels = measure.levels.filter(({ from }, index) => index < 2 || from <= 1.5 * highest);
  const steps = [0, ...levels.map(({ from }) => from)];
  const top = Math.max(...steps);
  if (highest >= top) steps.push(Math.max(1.05 * highest, 1.5 * top));

  const heightOf = (value: number): number => {
    const above = steps.findIndex((step) => step > value);
    const [from = 0, to = 1] = steps.slice(above - 1);
    return (above - 1 + (value - from) / (to - from)) / (steps.length - 1);
  };
  return {
    thresholds: levels.map(({ name, from }, index) => ({
      height: (index + 1) / (steps.length - 1),
      label: name,
      from,
    })),
    bars: hours.map((hour) => {
      const value = measure.valueOf(hour);
      return {
        hour,
        height: value === null ? null : heightOf(value),
        text: value === null ? null : measure.textOf(value, hour),
        status: measure.statusOf(value),
      };
    }),
  };
}

export function hourlySeries(
  tab: HourlyTab,
  hours: RatedHour[],
  allergens: readonly PollenType[],
): HourlySeries {
  if (tab === 'score') return { bars: scoreBars(hours, allergens), thresholds: [] };
  return measuredSeries(hours, tab === 'aqi' ? AIR : pollenMeasure(tab));
}

import {
  bestHourOn,
  dayIn,
  hourStartOf,
  hourlySeries,
  hoursFrom,
  hoursOn,
  isDay,
  nextBestHour,
  type BestHour,
  type Day,
  type HourlySeries,
  type HourlyTab,
  type RatedHour,
} from '@allergy-forecast/core';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import type { ReadyForecast } from './use-forecast';

const STRIP_HOURS = 24;

/** The day that the route asks for. Nonsense reads as none, which shows the next 24 hours. */
export function useRequestedDay(): Day | null {
  const { day } = useLocalSearchParams();
  return isDay(day) ? day : null;
}

interface Hourly {
  tabs: HourlyTab[];
  tab: HourlyTab;
  setTab(tab: HourlyTab): void;
  series: HourlySeries;
  best: BestHour | null;
  /** Undefined when the forecast does not reach the day. */
  chosen: RatedHour | undefined;
  choose(start: number): void;
}

export function useHourly({ forecast, now }: ReadyForecast, day: Day | null): Hourly {
  const params = useLocalSearchParams();
  const tabs: HourlyTab[] = ['score', ...forecast.allergens, 'aqi'];
  const [pickedTab, setTab] = useState<unknown>(params.tab);
  const [pickedStart, choose] = useState<number>();
  const tab = tabs.find((candidate) => candidate === pickedTab) ?? 'score';

  const hours = day ? hoursOn(forecast, day) : hoursFrom(forecast, now, STRIP_HOURS);
  const isUpcoming = day === null || day === dayIn(now, forecast.zone);
  const best = day ? bestHourOn(forecast, day, now) : nextBestHour(forecast, now);
  // Someone who came from a pollen or air row wants this hour; anyone else wants the best one.
  const cameFromRow = tabs.slice(1).some((candidate) => candidate === params.tab);
  const preferred = [pickedStart, !cameFromRow && best?.hour.start, isUpcoming && hourStartOf(now)];
  const chosen = hours.some((hour) => hour.isForecast || day === null)
    ? (preferred.map((start) => hours.find((hour) => hour.start === start)).find(Boolean) ??
      hours.find((hour) => hour.isDaylight))
    : undefined;

  const series = hourlySeries(tab, hours, forecast.allergens);
  return { tabs, tab, setTab, series, best, chosen, choose };
}

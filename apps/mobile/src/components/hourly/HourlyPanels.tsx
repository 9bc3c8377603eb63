import { tabName, wordBestHour, type Day, type HourlyTab } from '@allergy-forecast/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ReadyForecast } from '@/hooks/use-forecast';
import { useHourly } from '@/hooks/use-hourly';
import { Chips } from '../Chips';
import { LostPanel } from '../frame/LostPanel';
import { Panel } from '../Panel';
import { ThemedText } from '../ThemedText';
import { HourStrip } from './HourStrip';
import { ScoreSum } from './ScoreSum';

function captionOf(tab: HourlyTab): [title: string, unit: string] {
  if (tab === 'score') return ['Your score by hour', 'Higher is safer.'];
  if (tab === 'aqi') return ['Air quality by hour', 'US AQI: lower is cleaner.'];
  return [`${tabName(tab)} pollen by hour`, 'In grains/m³.'];
}

export function HourlyPanels({ day, ...ready }: ReadyForecast & { day: Day | null }): ReactElement {
  const { forecast, now } = ready;
  const { tabs, tab, setTab, series, best, chosen, choose } = useHourly(ready, day);
  if (!chosen)
    return (
      <LostPanel
        title="No forecast for this day"
        text="The forecast covers five days from today."
      />
    );

  const [title, unit] = captionOf(tab);
  const isBestOffStrip = best && !series.bars.some(({ hour }) => hour.start === best.hour.start);
  return (
    <>
      <Chips
        role="tab"
        label="Show"
        options={tabs}
        value={tab}
        onChange={setTab}
        textOf={tabName}
      />
      <Panel>
        <View>
          <ThemedText variant="cardTitle">{title}</ThemedText>
          <ThemedText variant="detail" ink="muted">
            {unit} Swipe for more hours.
            {isBestOffStrip && ` ${wordBestHour(best, forecast, now).line}.`}
          </ThemedText>
        </View>
        <HourStrip
          series={series}
          bestStart={best?.hour.start}
          chosenStart={chosen.start}
          onChoose={choose}
          zone={forecast.zone}
          now={now}
        />
      </Panel>
      <ScoreSum {...ready} hour={chosen} isBest={chosen.start === best?.hour.start} />
    </>
  );
}

import { hourAt, readingsWithTrends } from '@allergy-forecast/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { ReadyForecast } from '@/hooks/use-forecast';
import { ListRow } from '../ListRow';
import { RowPanel } from '../Panel';
import { BestHourPanel } from './BestHourPanel';
import { ScorePanel } from './ScorePanel';

export function TodayPanels(ready: ReadyForecast): ReactElement {
  const { forecast, now } = ready;
  const hour = hourAt(forecast, now);
  return (
    <>
      <ScorePanel hour={hour} forecast={forecast} />
      <BestHourPanel {...ready} />
      <RowPanel>
        {readingsWithTrends(hour, forecast).map(({ input, title, detail, status }) => (
          <ListRow
            key={input}
            icon={input}
            title={title}
            detail={detail}
            status={status}
            onPress={() => router.navigate(`/hourly?tab=${input === 'air' ? 'aqi' : input}`)}
          />
        ))}
      </RowPanel>
    </>
  );
}

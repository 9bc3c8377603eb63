import { nextBestHour, verdictOf, wordBestHour } from '@allergy-forecast/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ReadyForecast } from '@/hooks/use-forecast';
import { Panel, Spread } from '../Panel';
import { ThemedText } from '../ThemedText';
import { BestHourStrip } from './BestHourStrip';

export function BestHourPanel(ready: ReadyForecast): ReactElement {
  const { forecast, now } = ready;
  const best = nextBestHour(forecast, now);
  if (!best) {
    return (
      <Panel>
        <ThemedText variant="cardTitle">No best hour</ThemedText>
        <ThemedText variant="detail" ink="muted">
          No daylight hour of today or tomorrow has a score.
        </ThemedText>
      </Panel>
    );
  }

  const { line, detail, notes } = wordBestHour(best, forecast, now);
  const verdict = verdictOf(best.hour, forecast.allergens);
  const press = {
    label: [line, verdict.label, detail, ...notes, 'Open hourly scores'].join('. '),
    onPress: () => router.navigate('/hourly'),
  };
  return (
    <Panel press={press}>
      <View>
        <Spread>
          <ThemedText variant="cardTitle" testID="best-hour">
            {line}
          </ThemedText>
          <ThemedText variant="strong" ink={verdict.tone}>
            {verdict.label}
          </ThemedText>
        </Spread>
        <ThemedText variant="detail" ink="muted">
          {detail}
        </ThemedText>
      </View>
      <BestHourStrip {...ready} best={best} />
      {notes.map((note) => (
        <ThemedText key={note} variant="detail">
          {note}
        </ThemedText>
      ))}
    </Panel>
  );
}

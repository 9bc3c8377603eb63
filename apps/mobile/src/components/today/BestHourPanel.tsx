import { nextBestHour, verdictOf, wordBestHour } from '@allergy-forecast/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import type { ReadyForecast } from '@/hooks/use-forecast';
import { Panel, Spread } from '../Panel';
import { ThemedText } from '../ThemedText';
import { Touch } from '../Touch';
import { BestHourStrip } from './BestHourStrip';

const openHourly = (): void => router.navigate('/hourly');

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
  return (
    <Panel>
      <Touch
        label={[line, verdict.label, detail, 'Open hourly scores'].join(', ')}
        onPress={openHourly}
      >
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
      </Touch>
      {/* A finger can press the strip too; a screen reader needs to reach its text equivalent. */}
      <Pressable accessible={false} tabIndex={-1} onPress={openHourly}>
        <BestHourStrip {...ready} best={best} />
      </Pressable>
      {notes.map((note) => (
        <ThemedText key={note} variant="detail">
          {note}
        </ThemedText>
      ))}
    </Panel>
  );
}

import {
  adviceFor,
  airCaveat,
  gapCaveat,
  reasonsFor,
  verdictOf,
  type PersonalForecast,
  type RatedHour,
} from '@allergy-forecast/core';
import type { ReactElement } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { SPACE } from '@/constants/metrics';
import { usePalette } from '@/hooks/use-palette';
import { CaveatLine, CaveatPanel } from '../Caveat';
import { Panel } from '../Panel';
import { ThemedText } from '../ThemedText';
import { ScoreDial } from './ScoreDial';

const WORDS_WIDTH = 120;

export function ScorePanel({
  hour,
  forecast,
}: {
  hour: RatedHour;
  forecast: PersonalForecast;
}): ReactElement {
  const { label, tone } = verdictOf(hour, forecast.allergens);
  const { border } = usePalette()[tone];
  // With large text the words move below the ring.
  const flexBasis = WORDS_WIDTH * useWindowDimensions().fontScale;
  const air = airCaveat(hour.aqi);
  const gap = gapCaveat(hour, forecast);
  return (
    <Panel tone={tone} style={styles.panel}>
      <View style={styles.summary}>
        <ScoreDial score={hour.score} tone={tone} isPartial={gap !== null} />
        <View style={[styles.words, { flexBasis }]}>
          <ThemedText variant="headline" ink={tone === 'neutral' ? 'heading' : tone}>
            {label}
          </ThemedText>
          <ThemedText variant="strong">{adviceFor(hour, forecast.allergens)}</ThemedText>
          {reasonsFor(hour, forecast.allergens).map((reason) => (
            <ThemedText key={reason} variant="detail" ink="mutedOnFill">
              {reason}
            </ThemedText>
          ))}
        </View>
      </View>
      {air && <CaveatPanel tone="avoid" icon="air" {...air} />}
      {gap && (
        <View style={[styles.gap, { borderColor: border }]}>
          <CaveatLine {...gap} />
        </View>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACE.card },
  summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.card },
  words: { flexGrow: 1, gap: SPACE.hair },
  gap: { borderTopWidth: 1, paddingTop: SPACE.gap },
});

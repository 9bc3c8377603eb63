import {
  TOP_SCORE,
  airCaveat,
  dayIn,
  dotted,
  gapCaveat,
  hourSpan,
  nearbyDayName,
  readingsAt,
  verdictOf,
  type RatedHour,
} from '@allergy-forecast/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/metrics';
import type { ReadyForecast } from '@/hooks/use-forecast';
import { Badge } from '../Badge';
import { CaveatLine } from '../Caveat';
import { Cluster, Hairline, Panel, Spread } from '../Panel';
import { ThemedText } from '../ThemedText';

interface Props extends ReadyForecast {
  hour: RatedHour;
  isBest: boolean;
}

/** How one hour's score is made up. */
export function ScoreSum({ hour, isBest, forecast, now }: Props): ReactElement {
  const { zone, allergens } = forecast;
  const verdict = verdictOf(hour, allergens);
  const dayName = nearbyDayName(dayIn(hour.start, zone), dayIn(now, zone));
  const air = airCaveat(hour.aqi);
  const gap = gapCaveat(hour, forecast);
  return (
    <View aria-live="polite">
      <Panel style={styles.panel}>
        <Spread>
          <ThemedText variant="cardTitle">{hourSpan(hour.start, zone)}</ThemedText>
          <Cluster>
            {dayName && dayName !== 'Today' && <Badge label={dayName} />}
            {!hour.isDaylight && <Badge label="Night" />}
            {isBest && <Badge label="Best hour" />}
          </Cluster>
        </Spread>
        {readingsAt(hour, forecast).map(({ input, title, detail, status, effect }) => (
          <View key={input} style={styles.panel}>
            <Spread>
              <View style={styles.reading}>
                <ThemedText>{dotted(title, status.label)}</ThemedText>
                <ThemedText variant="detail" ink="muted">
                  {detail}
                </ThemedText>
              </View>
              {/\d/.test(effect) ? (
                <ThemedText variant="strong">{effect}</ThemedText>
              ) : (
                <ThemedText variant="detail" ink="muted">
                  {effect}
                </ThemedText>
              )}
            </Spread>
            <Hairline />
          </View>
        ))}
        <Spread>
          <ThemedText variant="strong">Score</ThemedText>
          <ThemedText variant="strong" ink={verdict.tone}>
            {dotted(hour.score !== null && `${hour.score} of ${TOP_SCORE}`, verdict.label)}
          </ThemedText>
        </Spread>
        {air && <CaveatLine tone="avoid" icon="air" {...air} />}
        {gap && <CaveatLine {...gap} />}
      </Panel>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACE.gap },
  reading: { flexGrow: 1, flexBasis: 130 },
});

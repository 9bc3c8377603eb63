import {
  clockIn,
  hourStartOf,
  withCommas,
  type HourlyBar,
  type HourlySeries,
  type Threshold,
} from '@allergy-forecast/core';
import { useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Svg, { G } from 'react-native-svg';
import { CORNER } from '@/constants/metrics';
import { ChartLabel } from '../ChartLabel';
import { Touch } from '../Touch';
import { HourColumn } from './HourColumn';
import { BASELINE, COLUMN, PLOT, STRIP_HEIGHT } from './strip-geometry';
import { StripBackdrop } from './StripBackdrop';

const AXIS_WIDTH = 62;
const WIDE_AXIS_WIDTH = 84;
const COLUMNS_BEFORE_CHOSEN = 3;

/** Stays put while the hours scroll. */
function ThresholdAxis({ thresholds }: { thresholds: Threshold[] }): ReactElement {
  const description = thresholds.map(({ label, from }) => `${label} from ${from}`).join(', ');
  return (
    <View accessible role="img" aria-label={`Levels: ${description}`}>
      <Svg
        width={thresholds.some(({ label }) => label.length > 10) ? WIDE_AXIS_WIDTH : AXIS_WIDTH}
        height={STRIP_HEIGHT}
      >
        {thresholds.map(({ label, from, height }) => (
          <G key={label}>
            <ChartLabel x={0} y={BASELINE - height * PLOT - 3} anchor="start">
              {label}
            </ChartLabel>
            <ChartLabel x={0} y={BASELINE - height * PLOT + 9} anchor="start" isBold>
              {`from ${from}`}
            </ChartLabel>
          </G>
        ))}
      </Svg>
    </View>
  );
}

interface Props {
  series: HourlySeries;
  bestStart: number | undefined;
  chosenStart: number;
  onChoose(start: number): void;
  zone: string;
  now: number;
}

export function HourStrip({
  series,
  bestStart,
  chosenStart,
  onChoose,
  zone,
  now,
}: Props): ReactElement {
  const { bars, thresholds } = series;
  const scroller = useRef<ScrollView>(null);
  const [firstShown] = useState(
    () => bars.findIndex(({ hour }) => hour.start === chosenStart) - COLUMNS_BEFORE_CHOSEN,
  );
  const hasScrolled = useRef(false);
  const showChosen = (): void => {
    if (!hasScrolled.current)
      scroller.current?.scrollTo({ x: Math.max(0, firstShown) * COLUMN, animated: false });
    hasScrolled.current = true;
  };

  const nameOf = ({ hour, text, status }: HourlyBar): string =>
    withCommas(
      clockIn(hour.start, zone),
      text,
      status.label,
      hour.start === bestStart && 'best hour',
      !hour.isDaylight && 'night',
    );

  return (
    <View style={styles.row}>
      {thresholds.length > 0 && <ThresholdAxis thresholds={thresholds} />}
      <ScrollView ref={scroller} horizontal onContentSizeChange={showChosen}>
        <View aria-hidden>
          <Svg width={bars.length * COLUMN} height={STRIP_HEIGHT}>
            <StripBackdrop series={series} bestStart={bestStart} zone={zone} />
            {bars.map((bar, index) => (
              <HourColumn
                key={bar.hour.start}
                bar={bar}
                x={index * COLUMN}
                label={
                  bar.hour.start === hourStartOf(now)
                    ? 'Now'
                    : clockIn(bar.hour.start, zone).slice(0, 2)
                }
                isChosen={bar.hour.start === chosenStart}
              />
            ))}
          </Svg>
        </View>
        {/* Presses on SVG shapes are unreliable, so real controls lie over the drawing. */}
        <View role="radiogroup" aria-label="Hour" style={[StyleSheet.absoluteFill, styles.row]}>
          {bars.map((bar) => (
            <Touch
              key={bar.hour.start}
              role="radio"
              label={nameOf(bar)}
              isOn={bar.hour.start === chosenStart}
              onPress={() => onChoose(bar.hour.start)}
              style={styles.hour}
            />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  hour: { width: COLUMN, borderRadius: CORNER.control },
});

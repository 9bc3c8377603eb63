import { clockIn, hourStartOf, scoreBars, type BestHour } from '@allergy-forecast/core';
import type { ReactElement } from 'react';
import { G } from 'react-native-svg';
import type { ReadyForecast } from '@/hooks/use-forecast';
import { Chart } from '../Chart';
import { ChartLabel } from '../ChartLabel';
import { BestHourFrame, HourBar } from '../forecast/HourBar';

const PLOT = 44;
const BASELINE = PLOT + 6;
const HEIGHT = BASELINE + 22;
const WIDEST_COLUMN = 56;
const LABEL_ROOM = 26;

/** The hours that the best one was chosen from. */
export function BestHourStrip({
  best,
  forecast,
  now,
}: ReadyForecast & { best: BestHour }): ReactElement {
  const bars = scoreBars(best.choices, forecast.allergens);
  const clock = (start: number): string => clockIn(start, forecast.zone);
  const description = bars
    .map(({ hour, text }) => `${clock(hour.start)} ${text ?? 'no data'}`)
    .join(', ');
  const bestIndex = bars.findIndex(({ hour }) => hour.start === best.hour.start);

  const draw = (width: number): ReactElement[] => {
    const column = Math.min(WIDEST_COLUMN, width / bars.length);
    const inset = column > 30 ? 4 : 3;
    // Labels keep a steady step, and always fall on the best hour.
    const step = Math.ceil((1.5 * LABEL_ROOM) / column);
    const firstFree = bars[0]?.hour.start === hourStartOf(now) ? LABEL_ROOM : 0;
    return bars.map((bar, index) => {
      const x = index * column;
      const isNow = bar.hour.start === hourStartOf(now);
      const isBest = index === bestIndex;
      const isLabelled =
        isBest ||
        (isNow
          ? bestIndex * column >= LABEL_ROOM
          : (index - bestIndex) % step === 0 && x >= firstFree);
      return (
        <G key={bar.hour.start}>
          {isBest && (
            <BestHourFrame x={x + 0.75} width={column - 1.5} y={1} height={BASELINE + 3} />
          )}
          <HourBar
            bar={bar}
            x={x + inset}
            width={column - 2 * inset}
            baseline={BASELINE}
            plotHeight={PLOT}
          />
          {isLabelled && (
            <ChartLabel
              x={Math.max(isNow ? 13 : 0, x + column / 2)}
              y={HEIGHT - 3}
              isBold={isBest}
              ink={isBest ? 'body' : 'muted'}
            >
              {isNow ? 'Now' : clock(bar.hour.start).slice(0, 2)}
            </ChartLabel>
          )}
        </G>
      );
    });
  };
  return <Chart description={`Score by hour: ${description}`} height={HEIGHT} draw={draw} />;
}

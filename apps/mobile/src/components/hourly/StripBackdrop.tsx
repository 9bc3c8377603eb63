import { dayIn, dayText, type HourlySeries } from '@allergy-forecast/core';
import type { ReactElement } from 'react';
import { G, Line, Rect } from 'react-native-svg';
import { usePalette } from '@/hooks/use-palette';
import { ChartLabel } from '../ChartLabel';
import { BestHourFrame } from '../forecast/HourBar';
import { BASELINE, COLUMN, FRAME_TOP, PLOT } from './strip-geometry';

interface Props {
  series: HourlySeries;
  bestStart: number | undefined;
  zone: string;
}

/** What lies behind the bars: night, the change of day, level thresholds and the best hour. */
export function StripBackdrop({
  series: { bars, thresholds },
  bestStart,
  zone,
}: Props): ReactElement {
  const { neutral, controlBorder } = usePalette();
  const bestX = COLUMN * bars.findIndex(({ hour }) => hour.start === bestStart);
  return (
    <G>
      {bars.map(({ hour }, index) => {
        const x = index * COLUMN;
        const previous = bars[index - 1]?.hour;
        const day = dayIn(hour.start, zone);
        const startsDay = previous && dayIn(previous.start, zone) !== day;
        const startsNight = !hour.isDaylight && (previous?.isDaylight ?? true);
        return (
          <G key={hour.start}>
            {!hour.isDaylight && (
              <Rect x={x} y={0} width={COLUMN + 0.5} height={BASELINE + 4} fill={neutral.fill} />
            )}
            {startsDay && <Line x1={x} x2={x} y1={0} y2={BASELINE + 4} stroke={controlBorder} />}
            {(startsDay || startsNight) && (
              <ChartLabel x={x + 6} y={13} anchor="start" isBold={startsDay}>
                {startsDay ? dayText(day, 'shortWeekday') : 'Night'}
              </ChartLabel>
            )}
          </G>
        );
      })}
      {thresholds.map(({ label, height }) => {
        const y = BASELINE - height * PLOT;
        return (
          <Line
            key={label}
            x1={0}
            x2={bars.length * COLUMN}
            y1={y}
            y2={y}
            stroke={neutral.border}
            strokeDasharray="4 4"
          />
        );
      })}
      {bestX >= 0 && (
        <G>
          <BestHourFrame
            x={bestX + 2}
            width={COLUMN - 4}
            y={FRAME_TOP}
            height={BASELINE + 4 - FRAME_TOP}
          />
          <ChartLabel x={bestX + COLUMN / 2} y={13} ink="teal" isBold>
            Best
          </ChartLabel>
        </G>
      )}
    </G>
  );
}

import { WORST_TOTAL, counted, type Insight, type TotalTallies } from '@allergy-forecast/core';
import type { ReactElement } from 'react';
import { G, Line } from 'react-native-svg';
import { usePalette } from '@/hooks/use-palette';
import { Chart } from '../Chart';
import { ChartLabel } from '../ChartLabel';
import { Dots } from './Dots';

const LABELS = 104;
const ROW = 42;
const DOT = 6;
const TALLEST_STACK = 10;
const HEIGHT = 2 * ROW + 16;

/** Each group's days along the 0–12 scale, with a tick at its mean. */
export function DayDots({
  insight,
  tallies,
}: {
  insight: Insight;
  tallies: TotalTallies;
}): ReactElement {
  const palette = usePalette();
  const groups = [
    {
      name: 'Exposed',
      days: insight.exposedDays,
      mean: insight.exposedMean,
      tally: tallies.exposed,
      fill: palette.caution.mark,
    },
    {
      name: 'Other',
      days: insight.otherDays,
      mean: insight.otherMean,
      tally: tallies.other,
      fill: palette.neutral.mark,
    },
  ];
  const isScaled = groups.some(({ tally }) => Math.max(...tally) > TALLEST_STACK);

  const draw = (width: number): ReactElement => {
    const xOf = (total: number): number => LABELS + (total / WORST_TOTAL) * (width - LABELS - 8);
    return (
      <G>
        {groups.map(({ name, days, mean, tally, fill }, row) => {
          const y = (row + 0.5) * ROW;
          // In a long diary a dot stands for several days, and each group keeps its own shape.
          const daysPerDot = Math.max(1, Math.max(...tally) / TALLEST_STACK);
          const points = tally.flatMap((count, total) => {
            const dots = Math.ceil(count / daysPerDot - 1e-9);
            const spacing = Math.min(DOT, (ROW - DOT) / dots);
            return Array.from({ length: dots }, (_, dot) => ({
              x: xOf(total),
              y: y + (dot - (dots - 1) / 2) * spacing,
            }));
          });
          return (
            <G key={name}>
              <ChartLabel x={0} y={y - 3} anchor="start">{`${name} · ${days} d`}</ChartLabel>
              <ChartLabel
                x={0}
                y={y + 11}
                anchor="start"
                ink="body"
                isBold
              >{`average ${mean.toFixed(1)}`}</ChartLabel>
              <Line x1={LABELS} x2={xOf(WORST_TOTAL)} y1={y} y2={y} stroke={palette.hairline} />
              <Dots points={points} size={DOT} colour={fill} />
              <Line
                x1={xOf(mean)}
                x2={xOf(mean)}
                y1={y - 12}
                y2={y + 12}
                stroke={palette.body}
                strokeWidth={2.5}
                strokeLinecap="round"
              />
            </G>
          );
        })}
        <ChartLabel x={xOf(0)} y={HEIGHT - 2}>
          0
        </ChartLabel>
        <ChartLabel x={xOf(WORST_TOTAL / 2)} y={HEIGHT - 2}>
          {isScaled ? 'dots scaled to fit' : 'symptoms each day'}
        </ChartLabel>
        <ChartLabel x={xOf(WORST_TOTAL)} y={HEIGHT - 2}>
          {String(WORST_TOTAL)}
        </ChartLabel>
      </G>
    );
  };
  const description = groups
    .map(
      ({ name, days, mean }) =>
        `${name}: ${counted(days, 'day')}, average ${mean.toFixed(1)} out of ${WORST_TOTAL}.`,
    )
    .join(' ');
  return <Chart description={description} height={HEIGHT} draw={draw} />;
}

import {
  WORST_TOTAL,
  capitalise,
  dayText,
  moderateFrom,
  pollenStatus,
  timelineText,
  type PollenType,
  type SymptomTimeline,
} from '@allergy-forecast/core';
import type { ReactElement } from 'react';
import { G, Line, Path, Rect } from 'react-native-svg';
import { usePalette } from '@/hooks/use-palette';
import { Chart } from '../Chart';
import { ChartLabel } from '../ChartLabel';
import { Dots } from './Dots';

const SYMPTOMS = { top: 22, bottom: 94 };
const POLLEN = { top: 122, bottom: 166 };
const AXIS = 18;

interface Props {
  timeline: SymptomTimeline;
  /** Null charts the symptoms alone. */
  type: PollenType | null;
}

export function TimelineChart({ timeline, type }: Props): ReactElement {
  const palette = usePalette();
  const { columns, columnCount, first, last, daysPerColumn } = timeline;
  const bottom = type ? POLLEN.bottom : SYMPTOMS.bottom + 4;
  const dateStyle = first.slice(0, 4) === last.slice(0, 4) ? 'short' : 'shortWithYear';
  const averages = daysPerColumn > 1 ? `, averaged over ${daysPerColumn} days` : '';
  // A root scale keeps low days visible beside a peak; its floor keeps a quiet spell looking quiet.
  const peak = Math.max(
    type ? 4 * moderateFrom(type) : 1,
    ...columns.map(({ pollen }) => pollen ?? 0),
  );

  const draw = (width: number): ReactElement => {
    const step = width / columnCount;
    const barWidth = Math.min(14, step * 0.7);
    const points = columns.map(({ index, total }) => ({
      x: (index + 0.5) * step,
      y: SYMPTOMS.bottom - (total / WORST_TOTAL) * (SYMPTOMS.bottom - SYMPTOMS.top),
    }));
    return (
      <G>
        {columns
          .filter(({ isExposed }) => isExposed)
          .flatMap(({ index }) =>
            [SYMPTOMS, POLLEN].map(({ top, bottom: base }) => (
              <Rect
                key={`${index} ${top}`}
                x={index * step}
                width={step + 0.3}
                y={top - 4}
                height={base - top + 4}
                fill={palette.exposure}
              />
            )),
          )}
        <Line
          x1={0}
          x2={width}
          y1={SYMPTOMS.bottom}
          y2={SYMPTOMS.bottom}
          stroke={palette.hairline}
        />
        <Line
          x1={0}
          x2={width}
          y1={SYMPTOMS.top}
          y2={SYMPTOMS.top}
          stroke={palette.hairline}
          strokeDasharray="3 4"
        />
        <Path
          d={points.map(({ x, y }) => `M${x} ${y}V${SYMPTOMS.bottom}`).join('')}
          stroke={palette.controlBorder}
          strokeOpacity={0.5}
        />
        <Dots points={points} size={Math.min(8, step * 0.84)} colour={palette.heading} />
        {columns.map(({ index, pollen }) => {
          if (!type || pollen === null) return null;
          const height = Math.max(2, Math.sqrt(pollen / peak) * (POLLEN.bottom - POLLEN.top));
          return (
            <Rect
              key={index}
              x={(index + 0.5) * step - barWidth / 2}
              width={barWidth}
              y={POLLEN.bottom - height}
              height={height}
              rx={Math.min(3, barWidth / 2, height / 2)}
              fill={palette[pollenStatus(type, pollen).tone].mark}
            />
          );
        })}
        <ChartLabel
          x={0}
          y={11}
          anchor="start"
        >{`Your symptoms, 0–${WORST_TOTAL}${averages}`}</ChartLabel>
        {type && (
          <ChartLabel x={0} y={POLLEN.top - 9} anchor="start">
            {`${capitalise(type)} pollen; shaded from moderate`}
          </ChartLabel>
        )}
        <ChartLabel x={0} y={bottom + AXIS - 3} anchor="start">
          {dayText(first, dateStyle)}
        </ChartLabel>
        <ChartLabel x={width} y={bottom + AXIS - 3} anchor="end">
          {dayText(last, dateStyle)}
        </ChartLabel>
      </G>
    );
  };
  return <Chart description={timelineText(timeline, type)} height={bottom + AXIS} draw={draw} />;
}

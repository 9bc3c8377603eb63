import type { HourlyBar } from '@allergy-forecast/core';
import type { ReactElement } from 'react';
import { Rect } from 'react-native-svg';
import { usePalette } from '@/hooks/use-palette';

/** A score of 0 still has a stub, so that it cannot be taken for a gap. */
const STUB = 4;
const GAP_HEIGHT = 14;

export function barHeight({ height }: HourlyBar, plotHeight: number): number {
  return height === null ? GAP_HEIGHT : Math.max(STUB, height * plotHeight);
}

interface Box {
  x: number;
  width: number;
}

interface BarProps extends Box {
  bar: HourlyBar;
  baseline: number;
  plotHeight: number;
}

/** A filled bar, or a dashed outline where there is no data. */
export function HourBar({ bar, baseline, plotHeight, ...box }: BarProps): ReactElement {
  const { mark } = usePalette()[bar.status.tone];
  const height = barHeight(bar, plotHeight);
  const paint =
    bar.height === null ? { fill: 'none', stroke: mark, strokeDasharray: '3 3' } : { fill: mark };
  return (
    <Rect {...box} {...paint} y={baseline - height} height={height} rx={Math.min(4, height / 2)} />
  );
}

export function BestHourFrame(box: Box & { y: number; height: number }): ReactElement {
  const { teal, tealTint } = usePalette();
  return <Rect {...box} rx={7} fill={tealTint} stroke={teal} strokeWidth={1.5} />;
}

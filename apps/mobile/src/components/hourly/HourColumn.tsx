import type { HourlyBar } from '@allergy-forecast/core';
import type { ReactElement } from 'react';
import { G, Rect } from 'react-native-svg';
import { usePalette } from '@/hooks/use-palette';
import { ChartLabel } from '../ChartLabel';
import { HourBar, barHeight } from '../forecast/HourBar';
import { BASELINE, COLUMN, PLOT } from './strip-geometry';

const INSET = 6;

interface Props {
  bar: HourlyBar;
  x: number;
  label: string;
  isChosen: boolean;
}

export function HourColumn({ bar, x, label, isChosen }: Props): ReactElement {
  const { teal } = usePalette();
  const centre = x + COLUMN / 2;
  return (
    <G>
      <HourBar
        bar={bar}
        x={x + INSET}
        width={COLUMN - 2 * INSET}
        baseline={BASELINE}
        plotHeight={PLOT}
      />
      <ChartLabel x={centre} y={BASELINE - barHeight(bar, PLOT) - 6} ink="body" isBold>
        {bar.text ?? '?'}
      </ChartLabel>
      {isChosen && (
        <Rect x={x + 4} y={BASELINE + 8} width={COLUMN - 8} height={20} rx={10} fill={teal} />
      )}
      <ChartLabel
        x={centre}
        y={BASELINE + 22}
        ink={isChosen ? 'onTeal' : 'muted'}
        isBold={isChosen}
      >
        {label}
      </ChartLabel>
    </G>
  );
}

import type { ReactElement } from 'react';
import { Text } from 'react-native-svg';
import { FAMILY, TYPE_SCALE } from '@/constants/type-scale';
import { usePalette } from '@/hooks/use-palette';
import { inkOf, type Ink } from './ThemedText';

interface Props {
  x: number;
  y: number;
  anchor?: 'start' | 'middle' | 'end';
  ink?: Ink;
  isBold?: boolean;
  children: string;
}

export function ChartLabel({
  anchor = 'middle',
  ink = 'muted',
  isBold,
  ...text
}: Props): ReactElement {
  return (
    <Text
      {...text}
      textAnchor={anchor}
      fill={inkOf(usePalette(), ink)}
      fontFamily={isBold ? FAMILY.bold : FAMILY.regular}
      fontSize={TYPE_SCALE.chart.fontSize}
    />
  );
}

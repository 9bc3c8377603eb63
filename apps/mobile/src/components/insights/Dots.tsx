import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

interface Props {
  points: { x: number; y: number }[];
  size: number;
  colour: string;
}

/** Many dots as one path, which is far quicker to mount than a shape for each. */
export function Dots({ points, size, colour }: Props): ReactElement {
  const outline = points.map(({ x, y }) => `M${x} ${y}h0.01`).join('');
  return <Path d={outline} stroke={colour} strokeWidth={size} strokeLinecap="round" />;
}

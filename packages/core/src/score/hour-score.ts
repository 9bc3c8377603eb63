import type { HourlyPoint } from '../forecast/forecast';
import { airCategory } from './air';
import { rankReadings, type LevelledCount, type PollenType } from './pollen';

export const TOP_SCORE = 10;
export type ScoreInput = PollenType | 'air';

export interface HourScore {
  /** Null when every input is missing. */
  score: number | null;
  missing: ScoreInput[];
  /** The chosen allergen that sets the pollen penalty. */
  worst: LevelledCount | null;
  pollenPenalty: number;
  airPenalty: number;
}

export function scoreOf(
  { pollen, aqi }: Pick<HourlyPoint, 'pollen' | 'aqi'>,
  allergens: readonly PollenType[],
): HourScore {
  const worst = rankReadings(pollen, allergens)[0] ?? null;
  const missing: ScoreInput[] = allergens.filter((type) => pollen[type] === null);
  if (aqi === null) missing.push('air');
  const pollenPenalty = 2 * (worst?.level ?? 0);
  const airPenalty = aqi === null ? 0 : airCategory(aqi).penalty;
  const score =
    worst === null && aqi === null ? null : Math.max(0, TOP_SCORE - pollenPenalty - airPenalty);
  return { score, missing, worst, pollenPenalty, airPenalty };
}

export type Band = 'Safe' | 'Caution' | 'Avoid';

export function bandOf(score: number): Band {
  if (score >= 8) return 'Safe';
  return score >= 4 ? 'Caution' : 'Avoid';
}

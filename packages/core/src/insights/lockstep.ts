import { DAYS_NEEDED } from './comparison';
import type { Doses } from './doses';

/** Any less variation than this is rounding error in a constant dose. */
const FLAT = 1e-9;

/** For each pair of types, how closely they rose and fell together: 1 is in lockstep. */
export function lockstepOf(doses: readonly Doses[]): (a: number, b: number) => number {
  const withEarlier = doses.map((a, i) => doses.slice(0, i).map((b) => correlation(a, b)));
  return (a, b) => withEarlier[Math.max(a, b)]![Math.min(a, b)] ?? 1;
}

/** Over the days on which both are known; 0 where those are too few or too flat to tell. */
function correlation(first: Doses, second: Doses): number {
  let days = 0;
  let sumA = 0;
  let sumB = 0;
  let sumAA = 0;
  let sumBB = 0;
  let sumAB = 0;
  for (let row = first.length - 1; row >= 0; row--) {
    const a = first[row] as number | null;
    const b = second[row] as number | null;
    if (a === null || b === null) continue;
    days += 1;
    sumA += a;
    sumB += b;
    sumAA += a * a;
    sumBB += b * b;
    sumAB += a * b;
  }
  const spreadA = sumAA - (sumA * sumA) / days;
  const spreadB = sumBB - (sumB * sumB) / days;
  if (days < DAYS_NEEDED || Math.min(spreadA, spreadB) < FLAT * days) return 0;
  return (sumAB - (sumA * sumB) / days) / Math.sqrt(spreadA * spreadB);
}

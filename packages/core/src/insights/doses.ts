import { moderateFrom, type PollenType } from '../score/pollen';
import { dayNumber } from '../time/calendar';
import type { LoggedDay } from './comparison';

/** A dose reaches one half at this many times the type's Moderate threshold. */
const HALF_DOSE = 3;
/** The part of a day's dose that is left over from the day before. */
const LINGERING = 0.3;

/** The diary as columns, one row for each day on which any of the types is known. */
export interface DoseTable {
  /** Days since the row before; infinite for the first. */
  gaps: number[];
  totals: number[];
  /** A column for each type, from 0 to 1. Null is unknown. */
  doses: (number | null)[][];
}

export function doseTableOf(days: readonly LoggedDay[], types: readonly PollenType[]): DoseTable {
  const rows = days.filter(({ pollen }) => types.some((type) => pollen[type] !== null));
  const dates = rows.map(({ day }) => dayNumber(day));
  return {
    gaps: dates.map((date, row) => date - (dates[row - 1] ?? -Infinity)),
    totals: rows.map(({ total }) => total),
    doses: types.map((type) => dosesOf(rows, dates, type)),
  };
}

function dosesOf(rows: LoggedDay[], dates: number[], type: PollenType): (number | null)[] {
  const half = HALF_DOSE * moderateFrom(type);
  let dose = 0;
  let lastKnown = -Infinity;
  return rows.map(({ pollen }, row) => {
    const count = pollen[type];
    if (count === null) return null;
    const fresh = count > 0 ? count / (count + half) : 0;
    dose = fresh + (dose - fresh) * LINGERING ** (dates[row]! - lastKnown);
    lastKnown = dates[row]!;
    return dose;
  });
}

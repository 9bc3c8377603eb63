import { moderateFrom, type PollenType } from '../score/pollen';
import { dayNumber } from '../time/calendar';
import type { LoggedDay } from './comparison';

/** A dose reaches one half at this many times the type's Moderate threshold. */
const HALF_DOSE = 3;
/** The part of a day's dose that is left over from the day before. */
const LINGERING = 0.3;
/** Allergies come and go over the years, and two years of days settle what a diary can settle. */
const GRADED_DAYS = 730;

/** How much of one type was felt on each day, from 0 to 1. Null is unknown. */
export type Doses = readonly (number | null)[];

/** The diary as columns, with a row for each recent day on which any of the types is known. */
export interface DoseTable {
  /** Days since the row before; infinite for the first. */
  gaps: number[];
  totals: number[];
  /** A column for each type, in the order given. */
  doses: Doses[];
}

export function doseTableOf(days: readonly LoggedDay[], types: readonly PollenType[]): DoseTable {
  const rows = days
    .filter(({ pollen }) => types.some((type) => pollen[type] !== null))
    .slice(-GRADED_DAYS);
  const dates = rows.map(({ day }) => dayNumber(day));
  return {
    gaps: dates.map((date, row) => date - (dates[row - 1] ?? -Infinity)),
    totals: rows.map(({ total }) => total),
    doses: types.map((type) => dosesOf(rows, dates, type)),
  };
}

function dosesOf(rows: readonly LoggedDay[], dates: readonly number[], type: PollenType): Doses {
  const half = HALF_DOSE * moderateFrom(type);
  let dose = 0;
  let lastKnown = -Infinity;
  return rows.map(({ pollen }, row) => {
    const count = pollen[type];
    if (count === null) return null;
    // Symptoms level off: twice the pollen is not twice as bad.
    const fresh = count > 0 ? 1 - half / (count + half) : 0;
    dose = fresh + (dose - fresh) * LINGERING ** (dates[row]! - lastKnown);
    lastKnown = dates[row]!;
    return dose;
  });
}

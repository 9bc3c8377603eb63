import type { DiaryEntry, Severity } from '../diary/entry';
import { UNKNOWN_POLLEN, type PollenCounts } from '../score/pollen';
import { shiftDay } from '../time/calendar';

/** For tests and simulations: an entry `dayOfYear` days after 1 January 2023, its total spread evenly. */
export function entryOn(
  dayOfYear: number,
  total: number,
  pollen: Partial<PollenCounts>,
): DiaryEntry {
  const day = shiftDay('2023-01-01', dayOfYear);
  const at = `${day}T12:00:00.000Z`;
  const quarter = (roundedUpBy: number) => Math.floor((total + roundedUpBy) / 4) as Severity;
  return {
    id: day,
    at,
    day,
    sneezing: quarter(3),
    congestion: quarter(2),
    itchyEyes: quarter(1),
    fatigue: quarter(0),
    note: '',
    pollenSnapshot: UNKNOWN_POLLEN,
    dayPollen: { ...UNKNOWN_POLLEN, ...pollen },
    createdAt: at,
    updatedAt: at,
  };
}

import { WORST_TOTAL } from '../diary/entry';
import { groupedBy } from '../lists/grouped-by';
import { moderateFrom, type PollenType } from '../score/pollen';
import { meanOf, meanOfKnown } from '../text/numbers';
import { dayFromNumber, dayNumber, type Day } from '../time/calendar';
import { dayText } from '../time/day-names';
import { mostExposedFirst, type DiaryComparison, type LoggedDay } from './comparison';

const MOST_COLUMNS = 56;
const COLUMN_DAYS = [1, 3, 7, 14, 30, 60, 90, 180, 365];

/** Averages of the logged days that a column covers. */
export interface TimelineColumn {
  index: number;
  total: number;
  pollen: number | null;
  isExposed: boolean;
}

export interface SymptomTimeline {
  first: Day;
  last: Day;
  daysPerColumn: number;
  columnCount: number;
  /** Only the columns with entries: the others stay empty. */
  columns: TimelineColumn[];
}

/** The number of dates from the first logged day to the last. */
export function spanOf(days: readonly LoggedDay[]): number {
  const [first, last] = [days[0], days[days.length - 1]];
  return first && last ? dayNumber(last.day) - dayNumber(first.day) + 1 : 0;
}

/** Charts the last `longest` days at most, in columns wide enough to stay readable. */
export function symptomTimeline(
  days: readonly LoggedDay[],
  type: PollenType | null,
  longest: number,
): SymptomTimeline {
  const span = Math.min(spanOf(days), longest);
  const last = days[days.length - 1]?.day ?? dayFromNumber(0);
  const start = dayNumber(last) - span + 1;
  const daysPerColumn =
    COLUMN_DAYS.find((width) => span / width <= MOST_COLUMNS) ?? Math.ceil(span / MOST_COLUMNS);

  const byColumn = groupedBy(days, ({ day }) =>
    Math.floor((dayNumber(day) - start) / daysPerColumn),
  );
  const columns = [...byColumn]
    .filter(([index]) => index >= 0)
    .map(([index, logged]) => {
      const pollen = type && meanOfKnown(logged.map((day) => day.pollen[type]));
      const isExposed = type !== null && pollen !== null && pollen >= moderateFrom(type);
      return { index, total: meanOf(logged.map(({ total }) => total)), pollen, isExposed };
    });
  const columnCount = Math.ceil(span / daysPerColumn);
  return { first: dayFromNumber(start), last, daysPerColumn, columnCount, columns };
}

export interface TotalTallies {
  /** How many days had each symptom total, from 0 to 12. */
  exposed: number[];
  other: number[];
}

export function tallyTotals(days: readonly LoggedDay[], type: PollenType): TotalTallies {
  const exposed = new Array<number>(WORST_TOTAL + 1).fill(0);
  const other = [...exposed];
  for (const { total, pollen } of days) {
    const count = pollen[type];
    if (count === null) continue;
    const tally = count >= moderateFrom(type) ? exposed : other;
    tally[total] = (tally[total] ?? 0) + 1;
  }
  return { exposed, other };
}

/** The timeline for someone who cannot see it. */
export function timelineText(
  { first, last, columns }: SymptomTimeline,
  type: PollenType | null,
): string {
  const range = (some: TimelineColumn[]): string => {
    const totals = some.map(({ total }) => Math.round(total));
    return `${Math.min(...totals)} to ${Math.max(...totals)} out of ${WORST_TOTAL}`;
  };
  const groups = [
    {
      some: columns.filter(({ isExposed }) => isExposed),
      when: `When ${type} was moderate or higher`,
    },
    {
      some: columns.filter(({ isExposed, pollen }) => !isExposed && pollen !== null),
      when: `When ${type} was lower`,
    },
    { some: columns.filter(({ pollen }) => pollen === null), when: 'With no pollen data' },
  ];
  return [
    `Your symptoms from ${dayText(first, 'shortWithYear')} to ${dayText(last, 'shortWithYear')}.`,
    ...groups
      .filter(({ some }) => some.length > 0)
      .map(({ some, when }) => `${when}: ${range(some)}.`),
  ].join(' ');
}

/** The types worth charting, most telling first: those that reached Moderate, or else the user's. */
export function chartableTypes(
  { clear, insights, unranked }: DiaryComparison,
  allergens: readonly PollenType[],
): PollenType[] {
  const findings = [...insights, ...mostExposedFirst(unranked)];
  const exposed = findings.filter(({ exposedDays }) => exposedDays > 0);
  const known = findings.filter(({ type, otherDays }) => otherDays > 0 && allergens.includes(type));
  return [
    ...new Set([...clear, ...(exposed.length > 0 ? exposed : known).map(({ type }) => type)]),
  ];
}

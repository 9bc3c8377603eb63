import type { Grade, LoggedDay, TypeFinding } from './comparison';
import type { ExposureGroups } from './day-groups';
import { doseTableOf } from './doses';
import { weighExplanations, type Explanation } from './explanations';
import { lockstepOf } from './lockstep';

/** Fewer bad days than this are as easily a cold. */
const CLEAR_EXPOSED_DAYS = 4;

const CLEAR_SUPPORT = 0.85;
/** Above the two thirds that pollen has before the diary is read. */
const SUGGESTIVE_SUPPORT = 0.75;

/** The odds of a trigger against none, shared among the types that could be graded clear. */
const TRIGGER_ODDS = 2;
/** A type that was barely in season stays a rival, but a lesser one. */
const BARELY_IN_SEASON = 0.3;

/** Types this closely in step are tangled whatever the symptoms say: a forecast is not that exact. */
const INSEPARABLE = 0.95;
/** Types this closely in step are tangled until the symptoms single one out. */
const SIMILAR = 0.7;

export interface Verdict extends Pick<TypeFinding, 'type' | 'tangledWith'> {
  grade: Grade;
}

/** Grades each type that had an exposed day, strongest effect first. */
export function gradeTypes(
  days: readonly LoggedDay[],
  groups: readonly ExposureGroups[],
): Verdict[] {
  const inSeason = groups.filter(({ exposedDays }) => exposedDays > 0);
  if (inSeason.length === 0) return [];

  const types = inSeason.map(({ type }) => type);
  const columns = [...types.keys()];
  const table = doseTableOf(days, types);
  const explanations = weighExplanations(table, oddsBeforehand(inSeason));
  const lockstep = lockstepOf(table.doses);
  const singledOut = columns.map((column) => supportFor([column], explanations) >= CLEAR_SUPPORT);
  const effects = columns.map((column) => effectOf(column, explanations));

  const areTangled = (a: number, b: number): boolean =>
    a !== b && lockstep(a, b) >= (singledOut[a] || singledOut[b] ? INSEPARABLE : SIMILAR);

  const verdictOn = (column: number): Verdict => {
    const group = inSeason[column]!;
    const tangled = columns.filter((other) => areTangled(column, other));
    const clear = singledOut[column] && tangled.length === 0 && canBeClear(group);
    const suggestive =
      group.contrast?.likelyTrigger ||
      supportFor([column, ...tangled], explanations) >= SUGGESTIVE_SUPPORT;
    return {
      type: group.type,
      grade: clear ? 'clear' : suggestive ? 'chance' : 'none',
      tangledWith: tangled.map((other) => types[other]!),
    };
  };
  return [...columns].sort((a, b) => effects[b]! - effects[a]!).map(verdictOn);
}

function hasEnoughExposure({ exposedDays }: ExposureGroups): boolean {
  return exposedDays >= CLEAR_EXPOSED_DAYS;
}

/** "Clear" never stands beside a card whose exposed days look no worse than the others. */
function canBeClear(group: ExposureGroups): boolean {
  return hasEnoughExposure(group) && (group.contrast === null || group.contrast.delta > 0);
}

function oddsBeforehand(inSeason: readonly ExposureGroups[]): number[] {
  const each = TRIGGER_ODDS / Math.max(1, inSeason.filter(hasEnoughExposure).length);
  return inSeason.map((group) => (hasEnoughExposure(group) ? each : each * BARELY_IN_SEASON));
}

/** The weight of the explanations that blame any of these types. */
function supportFor(columns: readonly number[], explanations: readonly Explanation[]): number {
  return explanations
    .filter(({ effects }) => columns.some((column) => effects.has(column)))
    .reduce((sum, { weight }) => sum + weight, 0);
}

function effectOf(column: number, explanations: readonly Explanation[]): number {
  return explanations.reduce(
    (sum, { effects, weight }) => sum + weight * (effects.get(column) ?? 0),
    0,
  );
}

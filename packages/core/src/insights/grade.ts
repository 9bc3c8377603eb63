import type { PollenType } from '../score/pollen';
import { GROUP_DAYS_NEEDED, type Grade, type LoggedDay } from './comparison';
import { doseTableOf } from './doses';
import { weighExplanations } from './explanations';
import type { ExposureGroups } from './exposure-groups';

export const G = { clear: 0.87 };

export interface Verdict {
  type: PollenType;
  grade: Grade;
  tangledWith: PollenType[];
}

export function gradeTypes(
  days: readonly LoggedDay[],
  groups: readonly ExposureGroups[],
): Verdict[] {
  const inSeason = groups.filter(({ exposedDays }) => exposedDays > 0);
  if (inSeason.length === 0) return [];
  const explanations = weighExplanations(
    doseTableOf(
      days,
      inSeason.map(({ type }) => type),
    ),
  );
  return inSeason.map(({ type, exposedDays, contrast }, i) => {
    const support = explanations.reduce((s, e) => s + (e.causes.includes(i) ? e.weight : 0), 0);
    const clear =
      support >= G.clear && exposedDays >= GROUP_DAYS_NEEDED && (!contrast || contrast.delta > 0);
    return {
      type,
      tangledWith: [],
      grade: clear ? 'clear' : support > 0.6 || contrast?.likelyTrigger ? 'chance' : 'none',
    };
  });
}

import type { DiaryEntry } from '../diary/entry';
import { POLLEN_TYPES } from '../score/pollen';
import { DAYS_NEEDED, type DiaryComparison, type Insight, type TypeFinding } from './comparison';
import { groupByExposure } from './day-groups';
import { gradeTypes } from './grade';
import { loggedDaysOf } from './logged-days';

/** Sets the diary's symptoms against each pollen type. docs/insights.md has the method. */
export function compareDiary(entries: readonly DiaryEntry[]): DiaryComparison {
  const days = loggedDaysOf(entries);
  const groups =
    days.length < DAYS_NEEDED ? [] : POLLEN_TYPES.map((type) => groupByExposure(days, type));
  const verdicts = gradeTypes(days, groups);

  const insights: Insight[] = [];
  const unranked: TypeFinding[] = [];
  for (const { contrast, ...group } of groups) {
    const verdict = verdicts.find(({ type }) => type === group.type);
    if (verdict && contrast) insights.push({ ...group, ...contrast, ...verdict });
    else unranked.push({ ...group, grade: null, tangledWith: [], ...verdict });
  }
  return {
    loggedDays: days.length,
    days,
    insights: insights.sort((a, b) => b.delta - a.delta),
    unranked,
    clear: verdicts.filter(({ grade }) => grade === 'clear').map(({ type }) => type),
  };
}

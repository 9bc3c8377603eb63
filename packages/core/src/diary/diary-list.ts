import { groupedBy } from '../lists/grouped-by';
import { LEVEL_NAMES, MODERATE, POLLEN_TYPES, countsFrom, rankReadings } from '../score/pollen';

import { capitalise, listOf } from '../text/words';
import type { Day } from '../time/calendar';
import { SYMPTOMS, SYMPTOM_NAMES, dayOfEntry, type DiaryEntry, type Severities } from './entry';
import { NO_SYMPTOMS_NOTE } from './draft';

export interface DiaryDay {
  day: Day;
  entries: DiaryEntry[];
}

/** Newest first, both the days and the entries within them. */
export function groupByDay(entries: readonly DiaryEntry[]): DiaryDay[] {
  const byDay = groupedBy(entries, dayOfEntry);
  return [...byDay.keys()]
    .sort()
    .reverse()
    .map((day) => ({
      day,
      entries: (byDay.get(day) ?? []).sort((a, b) => Date.parse(b.at) - Date.parse(a.at)),
    }));
}

/** "Sneezing 2", "Fatigue 1". */
export function symptomPhrases(severities: Severities): string[] {
  const felt = SYMPTOMS.filter((symptom) => severities[symptom] > 0);
  if (felt.length === 0) return [NO_SYMPTOMS_NOTE];
  return felt.map((symptom) => `${SYMPTOM_NAMES[symptom]} ${severities[symptom]}`);
}

/** The pollen that an entry was logged in, by the day's mean where there is one. */
export function entryPollenText({ dayPollen, pollenSnapshot }: DiaryEntry): string {
  const counts = countsFrom((type) => dayPollen?.[type] ?? pollenSnapshot[type]);
  const readings = rankReadings(counts, POLLEN_TYPES);
  if (readings.length === 0) return 'Pollen: no data';
  // Low types are left out beside worse ones.
  const least = readings.some(({ level }) => level >= MODERATE) ? MODERATE : 1;
  const present = readings.filter(({ level }) => level >= least);
  const phrases = [...new Set(present.map(({ level }) => level))].map((level) => {
    const types = present.filter((reading) => reading.level === level).map(({ type }) => type);
    return `${listOf(types)} ${LEVEL_NAMES[level].toLowerCase()}`;
  });
  if (phrases.length > 0) return capitalise(phrases.join(', '));
  return readings.length === POLLEN_TYPES.length ? 'No pollen' : 'Pollen: partial data';
}

import { SEVERITIES, SYMPTOMS, type DiaryEntry, type Severity } from '../diary/entry';
import { isDay } from '../time/calendar';
import { isFields, isTimestamp, readCounts } from './checks';

export interface StoredDiary {
  entries: DiaryEntry[];
  /** Items that are not valid entries. They are not shown, and are written back untouched. */
  damaged: unknown[];
}

function readEntry(item: unknown): DiaryEntry | undefined {
  if (!isFields(item)) return undefined;
  const pollenSnapshot = readCounts(item.pollenSnapshot);
  const dayPollen = readCounts(item.dayPollen);
  const isValid =
    typeof item.id === 'string' &&
    typeof item.note === 'string' &&
    isTimestamp(item.at) &&
    typeof item.createdAt === 'string' &&
    typeof item.updatedAt === 'string' &&
    (item.day === undefined || isDay(item.day)) &&
    SYMPTOMS.every((symptom) => SEVERITIES.includes(item[symptom] as Severity)) &&
    pollenSnapshot !== undefined &&
    dayPollen !== undefined;
  if (!isValid) return undefined;
  // Spreading keeps fields that this release does not know.
  const entry = { ...item, pollenSnapshot } as DiaryEntry;
  if (item.dayPollen !== undefined) entry.dayPollen = dayPollen;
  return entry;
}

export function readDiary(data: unknown): StoredDiary | undefined {
  if (!Array.isArray(data)) return undefined;
  const diary: StoredDiary = { entries: [], damaged: [] };
  const ids = new Set<string>();
  for (const item of data) {
    const entry = readEntry(item);
    // Two entries with one id would be edited and deleted together.
    if (entry && !ids.has(entry.id)) {
      ids.add(entry.id);
      diary.entries.push(entry);
    } else {
      diary.damaged.push(item);
    }
  }
  return diary;
}

export function diaryData({ entries, damaged }: StoredDiary): unknown[] {
  return [...entries, ...damaged];
}

import {
  backfillPollen,
  diaryData,
  entryFromDraft,
  outgrowsLimit,
  readDiary,
  sampleDiary,
  seal,
  utf8Size,
  type DiaryEntry,
  type EntryDraft,
  type PollenContext,
  type StoredDiary,
} from '@allergy-forecast/core';
import { create } from 'zustand';
import { isStorageReadOnly } from '@/services/storage';
import { useForecastStore } from './forecast-store';
import { currentProfile } from './profile-store';
import { slotLoader, type LoadStatus } from './slot-loader';
import { persist } from './unsaved-store';

interface DiaryState extends StoredDiary {
  status: LoadStatus;
  bytes: number;
}

export type DiaryRefusal = 'unreadable' | 'read-only' | 'full';

/** A change is either refused whole, or holds in memory at once and is being stored. */
export type DiaryChange = { refused: DiaryRefusal } | { stored: Promise<boolean> };

export const useDiaryStore = create<DiaryState>(() => ({
  status: 'loading',
  entries: [],
  damaged: [],
  bytes: 0,
}));

const loader = slotLoader('diary', readDiary, (result) => {
  useDiaryStore.setState(
    'problem' in result
      ? { status: result.problem }
      : {
          status: 'ready',
          entries: [],
          damaged: [],
          ...result.value,
          bytes: utf8Size(result.text),
        },
  );
});

export const { load: loadDiary, forget: forgetDiary } = loader;

function pollenContext(): PollenContext {
  return { cache: useForecastStore.getState().cache, place: currentProfile().place };
}

function replaceEntries(entries: DiaryEntry[]): DiaryChange {
  const before = useDiaryStore.getState();
  if (before.status !== 'ready') return { refused: 'unreadable' };
  // A restart ends read-only mode and empties memory, so the change could never be stored.
  if (isStorageReadOnly()) return { refused: 'read-only' };
  const text = seal(diaryData({ entries, damaged: before.damaged }));
  const bytes = utf8Size(text);
  if (outgrowsLimit(before.bytes, bytes)) return { refused: 'full' };
  useDiaryStore.setState({ entries, bytes });
  return { stored: persist('diary', text) };
}

export function newEntryId(): string {
  return `${Date.now().toString(36)}-${Math.random().toString(36).slice(2, 8)}`;
}

/** Saving the same id again replaces the entry, so a double tap cannot add two. */
export function saveEntry(id: string, draft: EntryDraft): DiaryChange {
  const { entries } = useDiaryStore.getState();
  const existing = entries.find((entry) => entry.id === id);
  const saved = entryFromDraft(draft, { ...pollenContext(), id, existing, now: Date.now() });
  return replaceEntries(
    existing ? entries.map((entry) => (entry === existing ? saved : entry)) : [...entries, saved],
  );
}

export function removeEntry(id: string): DiaryChange {
  return replaceEntries(useDiaryStore.getState().entries.filter((entry) => entry.id !== id));
}

export function addSampleEntries(): DiaryChange {
  const { entries } = useDiaryStore.getState();
  const isNew = ({ id }: DiaryEntry): boolean => !entries.some((entry) => entry.id === id);
  return replaceEntries([...entries, ...sampleDiary(Date.now()).filter(isNew)]);
}

/** If this is refused the entries stay as they were, and the next forecast tries again. */
export function fillInPollen(): void {
  const { entries } = useDiaryStore.getState();
  const filled = backfillPollen(entries, pollenContext());
  if (filled !== entries) replaceEntries(filled);
}

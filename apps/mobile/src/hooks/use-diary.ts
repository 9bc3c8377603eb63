import { diarySizeWarning, phoneDay, type Day, type DiaryEntry } from '@allergy-forecast/core';
import { useEffect } from 'react';
import { useClockStore } from '@/store/clock-store';
import { loadDiary, useDiaryStore, type DiaryRefusal } from '@/store/diary-store';
import type { LoadStatus } from '@/store/slot-loader';

export const REFUSAL_REASONS: Record<DiaryRefusal, string> = {
  unreadable: 'The diary could not be read, so it cannot be changed.',
  'read-only': 'Storage failed to read, so nothing is saved until you close and reopen the app.',
  full: 'The diary is full: a phone cannot read back a larger one. Delete old entries to make room.',
};

export interface Diary {
  status: LoadStatus;
  entries: DiaryEntry[];
  damagedCount: number;
  sizeWarning: string | null;
  today: Day;
  retry(): void;
}

export function useDiary(): Diary {
  const status = useDiaryStore((state) => state.status);
  const entries = useDiaryStore((state) => state.entries);
  const damagedCount = useDiaryStore((state) => state.damaged.length);
  const sizeWarning = useDiaryStore((state) => diarySizeWarning(state.bytes));
  const today = useClockStore((state) => phoneDay(state.now));
  useEffect(() => {
    if (status === 'loading') void loadDiary();
  }, [status]);
  return { status, entries, damagedCount, sizeWarning, today, retry: () => void loadDiary() };
}

import {
  draftFaults,
  draftOf,
  withChange,
  withoutSymptoms,
  type DiaryEntry,
  type DraftField,
  type EntryDraft,
} from '@allergy-forecast/core';
import { useEffect, useRef, useState } from 'react';
import { newEntryId, removeEntry, saveEntry, type DiaryChange } from '@/store/diary-store';
import { showToast } from '@/store/toast-store';
import { leaveScreen } from './leave-screen';
import { REFUSAL_REASONS } from './use-diary';
import { useLeaveGuard, type LeaveGuard } from './use-leave-guard';

interface EntryEditor {
  draft: EntryDraft;
  faults: Partial<Record<DraftField, string>>;
  refusal: string | null;
  guard: LeaveGuard;
  change(change: Partial<EntryDraft>): void;
  clearSymptoms(): void;
  save(): void;
  remove(): void;
}

export function useEntryEditor(existing: DiaryEntry | undefined): EntryEditor {
  const [id] = useState(() => existing?.id ?? newEntryId());
  const [initial] = useState(() => draftOf(existing, Date.now()));
  const [draft, setDraft] = useState(initial);
  const [checkedAt, setCheckedAt] = useState<number | null>(null);
  const [refusal, setRefusal] = useState<string | null>(null);
  const [isDone, setDone] = useState(false);
  // State would update too late to stop the second of two quick taps.
  const hasFinished = useRef(false);

  const isEdited = JSON.stringify(draft) !== JSON.stringify(initial);
  const guard = useLeaveGuard(isEdited && !isDone);
  useEffect(() => {
    if (isDone) leaveScreen('/diary');
  }, [isDone]);

  const finish = (apply: () => DiaryChange, confirmation: string): void => {
    if (hasFinished.current) return;
    const change = apply();
    if ('refused' in change) return setRefusal(REFUSAL_REASONS[change.refused]);
    hasFinished.current = true;
    setDone(true);
    void change.stored.then((isStored) => isStored && showToast(confirmation));
  };

  const edit = (update: (current: EntryDraft) => EntryDraft): void => {
    setDraft(update);
    setCheckedAt(null);
    setRefusal(null);
  };

  return {
    draft,
    // Length is reported while typing; the rest only once Save has been tried.
    faults:
      checkedAt === null
        ? { note: draftFaults(draft, draft.at).note }
        : draftFaults(draft, checkedAt),
    refusal,
    guard,
    change: (change) => edit((current) => withChange(current, change)),
    clearSymptoms: () => edit(withoutSymptoms),
    save() {
      const now = Date.now();
      if (Object.keys(draftFaults(draft, now)).length > 0) setCheckedAt(now);
      else finish(() => saveEntry(id, draft), 'Saved to your diary');
    },
    remove: () => finish(() => removeEntry(id), 'Entry deleted'),
  };
}

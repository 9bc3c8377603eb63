import { listOf } from '@allergy-forecast/core';
import { useToastStore } from '@/store/toast-store';
import { retryUnsaved, useUnsavedStore } from '@/store/unsaved-store';

const SLOT_NAMES = {
  diary: 'your diary',
  profile: 'your settings',
  forecast: 'the forecast',
} as const;

interface SaveFailure {
  text: string;
  /** Undefined where only a restart helps. */
  retry: (() => void) | undefined;
}

export function useSaveFailure(): SaveFailure | null {
  const unsaved = useUnsavedStore();
  const slots = (['diary', 'profile', 'forecast'] as const).filter((slot) => unsaved[slot]);
  if (slots.length === 0) return null;
  const what = listOf(slots.map((slot) => SLOT_NAMES[slot]));
  return slots.some((slot) => unsaved[slot] === 'read-only')
    ? {
        text: `Storage failed to read, so ${what} cannot be saved until you reopen the app.`,
        retry: undefined,
      }
    : {
        text: `Could not store ${what}. Closing the app would lose the change.`,
        retry: () => void retryUnsaved(),
      };
}

export function useToast(): string | null {
  return useToastStore((state) => state.message);
}

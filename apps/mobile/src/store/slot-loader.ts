import type { DataReader } from '@allergy-forecast/core';
import { readSlot, type ReadProblem, type ReadResult, type StorageSlot } from '@/services/storage';

export type LoadStatus = 'loading' | 'ready' | ReadProblem;

interface SlotLoader {
  /** Reads once. After a problem, calling it again is a retry. */
  load(): Promise<void>;
  /** For a wipe: the slot is known to be empty, and a read still under way is dropped. */
  forget(): void;
}

export function slotLoader<T>(
  slot: StorageSlot,
  readData: DataReader<T>,
  accept: (result: ReadResult<T>) => void,
): SlotLoader {
  let loading: Promise<void> | null = null;
  return {
    load() {
      if (loading) return loading;
      const attempt: Promise<void> = readSlot(slot, readData).then((result) => {
        if (loading !== attempt) return;
        // A cache that cannot be read is simply fetched again.
        if ('problem' in result && slot !== 'forecast') loading = null;
        accept(result);
      });
      loading = attempt;
      return attempt;
    },
    forget() {
      loading = Promise.resolve();
      accept({ value: null, text: '' });
    },
  };
}

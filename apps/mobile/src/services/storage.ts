import { unseal, type DataReader, type Unreadable } from '@allergy-forecast/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { IS_SAMPLE } from '@/constants/build';
import { withDeadline } from './deadline';

const SLOTS = ['profile', 'diary', 'forecast'] as const;
export type StorageSlot = (typeof SLOTS)[number];

export type ReadProblem = Unreadable | 'failed';
export type ReadResult<T> = { value: T | null; text: string } | { problem: ReadProblem };
export type WriteProblem = 'failed' | 'read-only';

const STALLED_AFTER = 10_000;

// Sample pollen must never reach a real diary.
const keyOf = (slot: StorageSlot): string =>
  `${IS_SAMPLE ? 'sample/' : ''}allergy-forecast/${slot}`;

// On iOS a read that throws drops its key from the index in memory. It then reads as null, and the
// next write to any key makes the loss permanent. So writes wait for reads, and stop after a throw.
let hasReadThrown = false;
const slotsBeingRead = new Set<StorageSlot>();
let wakeWrites: (() => void)[] = [];

const lastWrite = new Map<StorageSlot, Promise<unknown>>();
const writesUnderWay = new Set<Promise<unknown>>();
let wipeCount = 0;
let isWiping = false;

export function isStorageReadOnly(): boolean {
  return hasReadThrown;
}

/** Any answer for a slot will do, so that a retry frees the writes that a stalled read held up. */
function endRead(slot: StorageSlot): void {
  slotsBeingRead.delete(slot);
  wakeWrites.forEach((wake) => wake());
  wakeWrites = [];
}

async function readText(slot: StorageSlot): Promise<string | null | undefined> {
  const wipesBefore = wipeCount;
  slotsBeingRead.add(slot);
  try {
    const text = await AsyncStorage.getItem(keyOf(slot));
    return text === null && hasReadThrown ? undefined : text;
  } catch {
    if (wipeCount === wipesBefore) hasReadThrown = true;
    return undefined;
  } finally {
    endRead(slot);
  }
}

export async function readSlot<T>(
  slot: StorageSlot,
  readData: DataReader<T>,
): Promise<ReadResult<T>> {
  const text = await withDeadline(readText(slot), STALLED_AFTER, undefined);
  if (text === undefined) return { problem: 'failed' };
  if (text === null) return { value: null, text: '' };
  const opened = unseal(text, readData);
  return 'value' in opened ? { value: opened.value, text } : { problem: opened.unreadable };
}

/** Resolves to null once saved. Writes to a slot land in the order in which they were asked for. */
export function writeSlot(slot: StorageSlot, text: string): Promise<WriteProblem | null> {
  if (isWiping) return Promise.resolve('failed');
  const wipesBefore = wipeCount;
  const write = async (): Promise<WriteProblem | null> => {
    while (slotsBeingRead.size > 0) await new Promise<void>((wake) => wakeWrites.push(wake));
    if (hasReadThrown) return 'read-only';
    if (wipeCount !== wipesBefore) return 'failed';
    const writing = AsyncStorage.setItem(keyOf(slot), text);
    writesUnderWay.add(writing);
    await writing.finally(() => writesUnderWay.delete(writing));
    return null;
  };
  const result = (lastWrite.get(slot) ?? Promise.resolve())
    .then(write)
    .catch(() => 'failed' as const);
  lastWrite.set(slot, result);
  return withDeadline(result, STALLED_AFTER, 'failed');
}

/** Removes every slot, after the writes under way and in place of those still waiting. */
export async function wipeSlots(): Promise<boolean> {
  wipeCount += 1;
  isWiping = true;
  try {
    await Promise.allSettled(writesUnderWay);
    await AsyncStorage.multiRemove(SLOTS.map(keyOf));
    // Nothing is left that a write could destroy.
    hasReadThrown = false;
    SLOTS.forEach(endRead);
    return true;
  } catch {
    return false;
  } finally {
    isWiping = false;
  }
}

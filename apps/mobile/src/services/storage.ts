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
let readsUnderWay: Promise<unknown> = Promise.resolve();

const lastWrite = new Map<StorageSlot, Promise<unknown>>();
const writesUnderWay = new Set<Promise<unknown>>();
let wipeCount = 0;
let isWiping = false;

export function isStorageReadOnly(): boolean {
  return hasReadThrown;
}

async function readText(slot: StorageSlot): Promise<string | null | undefined> {
  const wipesBefore = wipeCount;
  try {
    const text = await AsyncStorage.getItem(keyOf(slot));
    return text === null && hasReadThrown ? undefined : text;
  } catch {
    if (wipeCount === wipesBefore) hasReadThrown = true;
    return undefined;
  }
}

export async function readSlot<T>(
  slot: StorageSlot,
  readData: DataReader<T>,
): Promise<ReadResult<T>> {
  const reading = readText(slot);
  readsUnderWay = Promise.all([readsUnderWay, reading]).then(() => undefined);
  const text = await withDeadline(reading, STALLED_AFTER, undefined);
  if (text === undefined) return { problem: 'failed' };
  if (text === null) return { value: null, text: '' };
  const opened = unseal(text, readData);
  return 'value' in opened ? { value: opened.value, text } : { problem: opened.unreadable };
}

async function awaitReads(): Promise<void> {
  let awaited;
  while (awaited !== readsUnderWay) {
    awaited = readsUnderWay;
    await awaited;
  }
}

/** Resolves to null once saved. Writes to a slot land in the order in which they were asked for. */
export function writeSlot(slot: StorageSlot, text: string): Promise<WriteProblem | null> {
  if (isWiping) return Promise.resolve('failed');
  const wipesBefore = wipeCount;
  const write = async (): Promise<WriteProblem | null> => {
    await awaitReads();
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
    readsUnderWay = Promise.resolve();
    lastWrite.clear();
    return true;
  } catch {
    return false;
  } finally {
    isWiping = false;
  }
}

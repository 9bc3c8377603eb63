import { create } from 'zustand';
import { writeSlot, type StorageSlot, type WriteProblem } from '@/services/storage';

type Unsaved = Partial<Record<StorageSlot, WriteProblem | null>>;

/** Why each slot's last write failed. Its data is still in memory. */
export const useUnsavedStore = create<Unsaved>(() => ({}));

const latestTexts = new Map<StorageSlot, { text: string }>();

/** Writes a slot, and puts a failure on screen. Resolves to whether it was saved. */
export async function persist(slot: StorageSlot, text: string): Promise<boolean> {
  const attempt = { text };
  latestTexts.set(slot, attempt);
  const problem = await writeSlot(slot, text);
  if (latestTexts.get(slot) === attempt) {
    if (!problem) latestTexts.delete(slot);
    useUnsavedStore.setState({ [slot]: problem });
  }
  return !problem;
}

export async function retryUnsaved(): Promise<void> {
  await Promise.all([...latestTexts].map(([slot, { text }]) => persist(slot, text)));
}

export function forgetUnsaved(): void {
  latestTexts.clear();
  useUnsavedStore.setState({}, true);
}

import { MINUTE } from '@allergy-forecast/core';
import { create } from 'zustand';

export const useClockStore = create<{ now: number }>(() => ({ now: Date.now() }));

export function readClock(): void {
  useClockStore.setState({ now: Date.now() });
}

/** Reads the clock now and as each minute turns. Returns the way to stop. */
export function runClock(onMinute: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  const tick = (): void => {
    readClock();
    timer = setTimeout(
      () => {
        tick();
        onMinute();
      },
      MINUTE - (Date.now() % MINUTE),
    );
  };
  tick();
  return () => clearTimeout(timer);
}

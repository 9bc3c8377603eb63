import { MINUTE } from '@allergy-forecast/core';
import { create } from 'zustand';

export const useClockStore = create<{ now: number }>(() => ({ now: Date.now() }));

const minuteOf = (instant: number): number => Math.floor(instant / MINUTE);

export function readClock(): void {
  // Screens show whole minutes, so a change within one is not worth a render.
  const now = Date.now();
  if (minuteOf(now) !== minuteOf(useClockStore.getState().now)) useClockStore.setState({ now });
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

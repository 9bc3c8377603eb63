export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** A calendar date with no zone, as `YYYY-MM-DD`. */
export type Day = string;

/** Days since 1 January 1970. */
export function dayNumber(day: Day): number {
  return Date.parse(day) / DAY;
}

export function dayFromNumber(days: number): Day {
  return new Date(days * DAY).toISOString().slice(0, 10);
}

export function shiftDay(day: Day, by: number): Day {
  return dayFromNumber(dayNumber(day) + by);
}

export function isDay(value: unknown): value is Day {
  if (typeof value !== 'string' || !/^\d{4}-\d\d-\d\d$/.test(value)) return false;
  // Date.parse rolls 30 February over into March.
  return new Date(value).getUTCDate() === Number(value.slice(8));
}

/** The date that the phone's own calendar shows at an instant. */
export function phoneDay(instant: number): Day {
  const offset = new Date(instant).getTimezoneOffset() * MINUTE;
  return dayFromNumber(Math.floor((instant - offset) / DAY));
}

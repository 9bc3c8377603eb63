import { countsFrom, type PollenCounts } from '../score/pollen';

export type Fields = Record<string, unknown>;

export function isFields(value: unknown): value is Fields {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

export function isBetween(value: unknown, from: number, to: number): value is number {
  return typeof value === 'number' && value >= from && value <= to;
}

/** Far above any real reading of pollen or air. */
export const LARGEST_FIGURE = 1_000_000;

export function isFigure(value: unknown): value is number | null {
  return value === null || isBetween(value, 0, LARGEST_FIGURE);
}

export function isTimestamp(value: unknown): value is string {
  return (
    typeof value === 'string' && /^\d{4}-\d\d-\d\dT/.test(value) && !Number.isNaN(Date.parse(value))
  );
}

/** Reads counts in which a type, or the whole, may be left out. Undefined if a figure is bad. */
export function readCounts(value: unknown): PollenCounts | undefined {
  const fields = value ?? {};
  if (!isFields(fields)) return undefined;
  let isValid = true;
  const counts = countsFrom((type) => {
    const count = fields[type] ?? null;
    if (isFigure(count)) return count;
    isValid = false;
    return null;
  });
  return isValid ? counts : undefined;
}

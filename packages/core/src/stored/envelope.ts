import { isFields } from './checks';

const FORMAT_VERSION = 1;

export type Unreadable = 'invalid' | 'newer';
export type Opened<T> = { value: T } | { unreadable: Unreadable };

/** Checks stored data. Undefined means that it is not valid. */
export type DataReader<T> = (data: unknown) => T | undefined;

export function seal(data: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, data });
}

export function unseal<T>(text: string, readData: DataReader<T>): Opened<T> {
  let envelope: unknown;
  try {
    envelope = JSON.parse(text);
  } catch {
    return { unreadable: 'invalid' };
  }
  if (!isFields(envelope) || typeof envelope.version !== 'number') return { unreadable: 'invalid' };
  if (envelope.version > FORMAT_VERSION) return { unreadable: 'newer' };
  const value = envelope.version === FORMAT_VERSION ? readData(envelope.data) : undefined;
  return value === undefined ? { unreadable: 'invalid' } : { value };
}

export function utf8Size(text: string): number {
  return new TextEncoder().encode(text).length;
}

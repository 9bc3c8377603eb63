import { set } from 'date-fns/set';

export interface MomentFieldProps {
  label: string;
  /** Which half of `value` it edits, on the phone's clock. The other half is kept. */
  mode: 'date' | 'time';
  value: number;
  onChange(value: number): void;
}

export function withPicked(
  { mode, value }: Pick<MomentFieldProps, 'mode' | 'value'>,
  picked: Date,
): number {
  const half =
    mode === 'date'
      ? { year: picked.getFullYear(), month: picked.getMonth(), date: picked.getDate() }
      : { hours: picked.getHours(), minutes: picked.getMinutes(), seconds: 0, milliseconds: 0 };
  return set(value, half).getTime();
}

import { phoneDay, shiftDay, type Day } from '@allergy-forecast/core';
import type { ReactElement } from 'react';
import { Chips } from '../Chips';
import { withPicked } from '../moment-field';
import { MomentField } from '../MomentField';
import { Cluster } from '../Panel';

const SHORTCUTS = { Today: 0, Yesterday: -1 };
const SHORTCUT_NAMES = ['Today', 'Yesterday'] as const;

interface Props {
  at: number;
  today: Day;
  onChange(at: number): void;
}

export function EntryMoment({ at, today, onChange }: Props): ReactElement {
  const dayOf = (name: keyof typeof SHORTCUTS): Day => shiftDay(today, SHORTCUTS[name]);
  const moveTo = (day: Day): void => {
    const moved = withPicked({ mode: 'date', value: at }, new Date(`${day}T12:00:00`));
    // Last night's hour has not come yet today.
    onChange(Math.min(moved, Date.now()));
  };
  return (
    <>
      <Cluster>
        <MomentField label="Date" mode="date" value={at} onChange={onChange} />
        <MomentField label="Time" mode="time" value={at} onChange={onChange} />
      </Cluster>
      <Chips
        label="Day"
        options={SHORTCUT_NAMES}
        value={SHORTCUT_NAMES.find((name) => dayOf(name) === phoneDay(at)) ?? null}
        onChange={(name) => moveTo(dayOf(name))}
        textOf={String}
      />
    </>
  );
}

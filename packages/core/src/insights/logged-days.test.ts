import { describe, expect, it } from 'vitest';
import { UNKNOWN_POLLEN } from '../score/pollen';
import { entryOn } from './diary-fixtures';
import { loggedDaysOf } from './logged-days';

const withSnapshot = (id, pollen) => ({
  ...entryOn(0, 1, {}),
  id,
  dayPollen: undefined,
  pollenSnapshot: { ...UNKNOWN_POLLEN, ...pollen },
});

describe('loggedDaysOf', () => {
  it('takes the worst entry of each day, not the worst of each symptom', () => {
    const sneezy = { ...entryOn(1, 0, {}), id: 'a', sneezing: 3 };
    const tired = { ...entryOn(1, 0, {}), id: 'b', fatigue: 3, congestion: 1 };
    expect(loggedDaysOf([sneezy, tired, entryOn(0, 0, {})])).toMatchObject([
      { day: '2023-01-01', total: 0 },
      { day: '2023-01-02', total: 4, severities: { sneezing: 0, congestion: 1, fatigue: 3 } },
    ]);
  });

  it("keeps an entry on its own day, and falls back on the phone's date", () => {
    const at = new Date(2023, 4, 10, 23, 30).toISOString();
    const entries = [
      { ...entryOn(0, 1, {}), at },
      { ...entryOn(1, 1, {}), at, day: undefined },
    ];
    expect(loggedDaysOf(entries).map(({ day }) => day)).toEqual(['2023-01-01', '2023-05-10']);
  });

  it('takes each type from the latest-updated day mean that knows it', () => {
    const earlier = { ...entryOn(0, 1, { birch: 90, grass: 7 }), id: 'a' };
    const later = { ...entryOn(0, 1, { birch: 0 }), id: 'b', updatedAt: '2023-01-01T08:00-05:00' };
    const [day] = loggedDaysOf([earlier, later, withSnapshot('c', { birch: 500, alder: 3 })]);
    expect(day.pollen).toEqual({ ...UNKNOWN_POLLEN, birch: 0, grass: 7, alder: 3 });
  });

  it('falls back on the highest snapshot, and keeps unknown apart from 0', () => {
    const [day] = loggedDaysOf([
      withSnapshot('a', { birch: 4, grass: 0 }),
      withSnapshot('b', { birch: 40 }),
      withSnapshot('c', { birch: 9 }),
    ]);
    expect(day.pollen).toEqual({ ...UNKNOWN_POLLEN, birch: 40, grass: 0 });
  });
});

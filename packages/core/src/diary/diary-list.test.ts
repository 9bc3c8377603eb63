import { expect, test } from 'vitest';
import { UNKNOWN_POLLEN, countsFrom } from '../score/pollen';
import { entryPollenText, groupByDay } from './diary-list';

test('days and their entries come newest first', () => {
  const entries = ['05T09', '06T08', '05T18'].map((time) => ({
    id: time,
    day: `2025-05-${time.slice(0, 2)}`,
    at: `2025-05-${time}:00Z`,
  }));
  expect(groupByDay(entries).map((day) => day.entries.map(({ id }) => id))).toEqual([
    ['06T08'],
    ['05T18', '05T09'],
  ]);
});

test.each([
  [{ birch: 100, grass: 6, alder: 2, olive: 15 }, 'Birch high, grass and olive moderate'],
  [{ alder: 2 }, 'Alder low'],
  [countsFrom(() => 0), 'No pollen'],
  [{ birch: 0 }, 'Pollen: partial data'],
  [{}, 'Pollen: no data'],
])('%j reads "%s"', (counts, text) => {
  expect(entryPollenText({ pollenSnapshot: { ...UNKNOWN_POLLEN, ...counts } })).toBe(text);
});

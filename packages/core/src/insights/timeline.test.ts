import { expect, test } from 'vitest';
import { shiftDay } from '../time/calendar';
import { symptomTimeline, tallyTotals, timelineText } from './timeline';

const logged = (offset, total, birch) => ({
  day: shiftDay('2025-05-01', offset),
  total,
  pollen: { birch },
});
const week = [logged(0, 6, 100), logged(1, 8, 15), logged(4, 1, 14.9), logged(6, 2, null)];

test('days without entries are left empty, and exposed days are marked', () => {
  const { columns, columnCount } = symptomTimeline(week, 'birch', Infinity);
  expect([columnCount, columns.map(({ index, isExposed }) => [index, isExposed])]).toEqual([
    7,
    [
      [0, true],
      [1, true],
      [4, false],
      [6, false],
    ],
  ]);
});

test.each([7, 56, 57, 400, 3000, 40_000])('%d days fit in at most 56 columns', (length) => {
  const { columns, columnCount } = symptomTimeline(
    [logged(0, 1, 0), logged(length - 1, 2, 0)],
    'birch',
    Infinity,
  );
  expect(columnCount).toBeLessThanOrEqual(56);
  expect(columns.map(({ index }) => index)).toEqual([0, columnCount - 1]);
});

test('a period keeps the latest days', () => {
  expect(symptomTimeline(week, 'birch', 3)).toMatchObject({
    first: '2025-05-05',
    last: '2025-05-07',
    columns: { length: 2 },
  });
});

test('the text equivalent tells the groups apart', () => {
  expect(timelineText(symptomTimeline(week, 'birch', Infinity), 'birch')).toBe(
    'Your symptoms from 1 May 2025 to 7 May 2025. When birch was moderate or higher: 6 to 8 out of 12. ' +
      'When birch was lower: 1 to 1 out of 12. With no pollen data: 2 to 2 out of 12.',
  );
});

test('a day of unknown pollen is in neither row of dots', () => {
  const { exposed, other } = tallyTotals(week, 'birch');
  expect([exposed.join(''), other.join('')]).toEqual(['0000001010000', '0100000000000']);
});

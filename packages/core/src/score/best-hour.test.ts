import { expect, test } from 'vitest';
import { nextBestHour } from './best-hour';
import { wordBestHour } from './best-hour-wording';
import { forecastWith, inMay } from './forecast-fixtures';

function bestAt(now, figuresAt, options) {
  const forecast = forecastWith(figuresAt, options);
  const best = nextBestHour(forecast, now);
  return best && wordBestHour(best, forecast, now);
}

const NINE = inMay(6, '09:00');
const grass = { allergens: ['grass'] };

test('the earliest top score wins, and says how long it lasts', () => {
  expect(bestAt(NINE, (hour) => ({ birch: [14, 15, 18].includes(hour) ? 2 : 50 }))).toEqual({
    line: 'Best: 14:00–15:00',
    detail: 'Score 8, and just as good until 16:00.',
    notes: [],
  });
});

test('night hours and hours that have ended do not count', () => {
  expect(
    bestAt(NINE, (hour) => ({ birch: hour < 9 || hour > 20 ? 0 : hour === 20 ? 2 : 50 })).line,
  ).toBe('Best: 20:00–21:00');
});

test.each([
  ['03:00', 'Best: 06:00–07:00'],
  ['09:59', 'Best: 09:00–10:00'],
  ['20:00', 'Best: 20:00–21:00'],
  ['20:01', 'Best: Tomorrow 06:00–07:00'],
  ['23:59', 'Best: Tomorrow 06:00–07:00'],
])('at %s: %s', (time, line) => {
  expect(bestAt(inMay(6, time), () => ({})).line).toBe(line);
});

test('in Chicago at 22:00, tomorrow is the next local date although UTC is there already', () => {
  const forecast = forecastWith(() => ({}), { zone: 'America/Chicago', from: '2025-09-02T00:00' });
  expect(nextBestHour(forecast, Date.parse('2025-09-03T03:00Z')).day).toBe('2025-09-03');
});

test('a gap does not win', () => {
  const best = bestAt(NINE, (hour) => ({ birch: hour === 16 ? 20 : hour < 12 ? null : 100 }));
  expect(best).toMatchObject({ line: 'Best: 16:00–17:00', detail: 'Score 6.' });
});

test('when every hour has the same gap, the best is qualified', () => {
  expect(bestAt(NINE, (hour) => ({ birch: null, aqi: hour === 19 ? 20 : 60 })).detail).toBe(
    'Score 10, air only.',
  );
});

test('with no score left today it is tomorrow’s, and with none at all there is none', () => {
  const nothing = { birch: null, aqi: null };
  expect(bestAt(NINE, (_, day) => (day === 0 ? nothing : {})).line).toContain('Tomorrow');
  expect(bestAt(NINE, () => nothing)).toBeNull();
});

test('it says when the best is now, when all are alike, and when even the best is Avoid', () => {
  expect(bestAt(NINE, () => ({})).detail).toBe('That is now. Score 10; all hours score alike.');
  expect(bestAt(NINE, (hour) => ({ birch: 2000, aqi: hour >= 19 ? 40 : 60 })).detail).toBe(
    'The least bad hour. Score 2, and the same until 21:00.',
  );
});

test('unhealthy air at the best hour is named', () => {
  expect(bestAt(NINE, (hour) => ({ aqi: hour === 12 ? 120 : 180 })).notes).toEqual([
    'Even then: the air is unhealthy for sensitive groups.',
  ]);
});

test('a later tie with far less of the pollen is pointed out, but the earliest stays best', () => {
  expect(
    bestAt(NINE, (hour) => ({ grass: { 15: 100, 19: 25 }[hour] ?? 190 }), grass),
  ).toMatchObject({
    line: 'Best: 09:00–10:00',
    notes: ['Least grass: 19:00 (25 against 190 grains/m³)'],
  });
});

test.each([
  ['at two thirds', 90, 60, 1],
  ['just above two thirds', 90, 61, 0],
  ['while the level is Low', 4, 1, 0],
])('the least-pollen line %s', (_, usual, later, lines) => {
  expect(
    bestAt(NINE, (hour) => ({ grass: hour === 19 ? later : usual }), grass).notes,
  ).toHaveLength(lines);
});

import { expect, test } from 'vitest';
import { BERLIN, inMay } from '../score/forecast-fixtures';
import { MINUTE } from '../time/calendar';
import { cacheFor, isFetchDue, updatedText } from './freshness';

const fetchedAt = inMay(5, '23:30');
const cache = {
  placeKey: '52.5,13.4',
  fetchedAt: new Date(fetchedAt).toISOString(),
  hours: [],
  source: 'test',
};
const after = (minutes) => fetchedAt + minutes * MINUTE;

test('a cache is stale after 60 minutes, or when the clock was set back', () => {
  expect([60, 61, -1].map((minutes) => isFetchDue(cache, null, after(minutes)))).toEqual([
    false,
    true,
    true,
  ]);
  expect(isFetchDue(null, null, after(0))).toBe(true);
});

test.each([
  ['unreachable', 1, 1],
  ['unreachable', 4, 8],
  ['busy', 1, 10],
  ['busy', 40, 60],
])('after %s × %d it waits %d minutes', (cause, streak, minutes) => {
  const failure = { cause, streak, at: fetchedAt };
  expect(
    [minutes - 0.1, minutes].map((waited) => isFetchDue(null, failure, after(waited))),
  ).toEqual([false, true]);
});

test('a cache belongs to one place', () => {
  expect([
    cacheFor(cache, { lat: 52.52, lon: 13.41 }),
    cacheFor(cache, { lat: 40.4, lon: -3.7 }),
  ]).toEqual([cache, null]);
});

test('the update time names its day unless that is today', () => {
  expect(
    [inMay(5, '23:50'), inMay(6, '07:00'), inMay(8, '07:00')].map((now) =>
      updatedText(cache, BERLIN, now),
    ),
  ).toEqual(['23:30', '23:30 yesterday', '23:30 on 5 May']);
});

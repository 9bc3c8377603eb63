import { expect, test } from 'vitest';
import { BERLIN, hoursWith, inMay } from '../score/forecast-fixtures';
import { POLLEN_TYPES } from '../score/pollen';
import { DAY } from '../time/calendar';
import { withPollenHistory } from './pollen-history';
import { renewCache } from './renew-cache';

const berlin = { lat: 52.5, lon: 13.4, timezone: BERLIN };
const munich = { lat: 48.1, lon: 11.6, timezone: BERLIN };
const birchOn = (cache, date) => cache.pollenHistory[`2025-05-0${date}`]?.birch;

function fetched(previous, place, date, figuresAt) {
  const hours = hoursWith(figuresAt, { from: `2025-05-0${date}T00:00` });
  return renewCache(previous, {
    hours,
    source: 'test',
    place,
    allergens: ['birch'],
    now: inMay(date, '09:00'),
  });
}

test('a day’s pollen is the mean of its known daylight hours', () => {
  const cache = fetched(null, berlin, 6, (hour) => ({
    birch: hour < 6 || hour > 20 ? 900 : hour === 13 ? null : hour,
    olive: null,
  }));
  expect(cache.pollenHistory['2025-05-06']).toMatchObject({ birch: 13, grass: 0, olive: null });
  expect(cache).toMatchObject({ placeKey: '52.5,13.4', hours: { 6: { score: 8 } } });
});

test('past days keep the place that was in use on them', () => {
  const cache = fetched(
    fetched(null, berlin, 5, () => ({ birch: 100 })),
    munich,
    8,
    () => ({ birch: 3 }),
  );
  expect([5, 6, 7, 8, 9].map((date) => birchOn(cache, date))).toEqual([100, 100, 100, 3, 3]);
});

test('days spent at a place that could not be fetched stay unknown, even after switching back', () => {
  const away = withPollenHistory(
    fetched(null, berlin, 5, () => ({ birch: 100 })),
    munich,
    inMay(6, '08:00'),
  );
  const back = withPollenHistory(away, berlin, inMay(8, '08:00'));
  expect([5, 6, 7, 8].map((date) => birchOn(back, date))).toEqual([100, null, null, 100]);
});

test('30 days are kept', () => {
  const cache = withPollenHistory(
    fetched(null, berlin, 5, () => ({})),
    berlin,
    inMay(6, '09:00') + 30 * DAY,
  );
  expect([5, 6].map((date) => birchOn(cache, date))).toEqual([undefined, 0]);
});

test('a forecast with nothing from now on is refused', () => {
  const nothing = { ...Object.fromEntries(POLLEN_TYPES.map((type) => [type, null])), aqi: null };
  expect(() =>
    fetched(null, berlin, 6, (hour, day) => (day === 0 && hour < 9 ? {} : nothing)),
  ).toThrow('no current figures');
});

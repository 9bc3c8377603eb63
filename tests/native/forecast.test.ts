import { HOUR, MINUTE } from '@allergy-forecast/core';
import { beforeEach, expect, jest, test } from '@jest/globals';
import { BIRCH_AND_BAD_AIR, TWO_BEST_HOURS } from '../support/acceptance-data';
import { NO_POLLEN_DATA, STOCKHOLM, may, replyWith } from '../support/stand-in';
import { profileWith } from '../support/stored';
import {
  app,
  launch,
  moveTo,
  phone,
  pull,
  returnAt,
  score,
  shows,
  store,
  stored,
  storedText,
  tap,
  wait,
} from './app';

const network = () => phone().network;

beforeEach(() => {
  store({ profile: profileWith() });
  network().succeed(BIRCH_AND_BAD_AIR);
});

test('a request holds a rounded position and nothing else about the user', async () => {
  await launch();
  expect(network().requests).toEqual([
    'https://forecast.test/v1/air-quality?latitude=52.1&longitude=5.1' +
      '&hourly=alder_pollen,birch_pollen,grass_pollen,mugwort_pollen,olive_pollen,ragweed_pollen,pm2_5,us_aqi' +
      '&forecast_days=5&timezone=auto&timeformat=unixtime',
  ]);
});

test('the cache shows at once, and a slow fetch gives up after 10 seconds', async () => {
  await launch();
  network().succeed(replyWith(), { delay: 60_000 });
  await launch();
  await wait(9_900);
  expect([score(), shows(/Offline/)]).toEqual([2, false]);
  await wait(100);
  expect([score(), shows('Offline — updated 09:00'), shows(/took too long/)]).toEqual([
    2,
    true,
    true,
  ]);
});

test('with no cache there is a skeleton, then the cause, and Retry works', async () => {
  network().succeed('<html>Sign in</html>', { delay: 500 });
  await launch();
  expect(app.getByLabelText('Loading the forecast')).toBeOnTheScreen();
  await wait(500);
  expect([score(), shows(/was not a forecast/)]).toEqual([null, true]);
  network().succeed();
  await tap('Retry');
  expect(score()).toBe(10);
});

test('a bad or empty reply never replaces a good cache', async () => {
  await launch();
  const before = storedText('forecast');
  const empty = replyWith(() => ({ ...NO_POLLEN_DATA, pm25: null }));
  for (const body of [replyWith().slice(0, 900), empty, replyWith(undefined, { hours: 0 })]) {
    network().succeed(body);
    await pull();
    expect([score(), shows(/^Offline — updated 09:00$/), storedText('forecast')]).toEqual([
      2,
      true,
      before,
    ]);
  }
});

test('after a 429 it backs off, though a pull always tries, one request at a time', async () => {
  network().refuse(429);
  await launch();
  await wait(9 * MINUTE);
  await returnAt(Date.now());
  expect([network().requests.length, shows(/too many requests/)]).toEqual([1, true]);
  network().succeed(replyWith(), { delay: 1000 });
  await pull();
  await pull();
  await wait(1000);
  expect([network().requests.length, score()]).toEqual([2, 10]);
});

test('an open screen moves on at the hour and at midnight, and fetches once an hour', async () => {
  network().succeed(replyWith((hour) => ({ birch: hour === 23 ? 100 : 0 })));
  jest.setSystemTime(may(6, '22:59'));
  await launch();
  await wait(MINUTE);
  expect([score(), network().requests.length]).toEqual([4, 1]);
  await wait(HOUR);
  expect([score(), shows('Wednesday 7 May · 00:00'), network().requests.length]).toEqual([
    10,
    true,
    2,
  ]);
  expect(app.getByTestId('best-hour')).toHaveTextContent('Best: 06:00–07:00');
});

test('on return it follows the clock, and a clock set back makes the cache stale', async () => {
  network().succeed(TWO_BEST_HOURS);
  await launch();
  await returnAt(may(6, '09:30'));
  expect(network().requests).toHaveLength(1);
  await returnAt(may(6, '14:05'));
  expect([score(), network().requests.length]).toEqual([8, 2]);
  await returnAt(may(6, '14:00'));
  expect(network().requests).toHaveLength(3);
});

test('offline, yesterday’s fetch says so, and one that has run out gives the retry screen', async () => {
  jest.setSystemTime(may(6, '23:30'));
  await launch();
  network().fail();
  jest.setSystemTime(may(7, '07:00'));
  await launch();
  expect([shows('Wednesday 7 May · 07:00'), shows('Offline — updated 23:30 yesterday')]).toEqual([
    true,
    true,
  ]);
  await returnAt(may(11, '00:00'));
  expect([score(), shows('Retry')]).toEqual([null, true]);
});

test('a fresh forecast with no current hour says No data and still has a best hour', async () => {
  network().succeed(replyWith(undefined, { from: may(6, '12:00') }));
  await launch();
  expect([score(), shows('No data')]).toEqual([null, true]);
  expect(app.getByTestId('best-hour')).toHaveTextContent('Best: 12:00–13:00');
});

test('after a switch of place offline, the old numbers are gone', async () => {
  store({ profile: profileWith({ place: STOCKHOLM }) });
  await launch();
  network().fail();
  await moveTo('madrid', 'Madrid, Spain');
  expect([shows('Madrid'), score(), shows('Retry')]).toEqual([true, null, true]);
});

test('a reply that arrives after a switch of place is dropped', async () => {
  store({ profile: profileWith({ place: STOCKHOLM }) });
  network().succeed(BIRCH_AND_BAD_AIR, { delay: 5000 });
  await launch();
  network().succeed();
  await moveTo('madrid', 'Madrid, Spain');
  await wait(6000);
  expect([score(), stored('forecast').placeKey]).toEqual([10, '40.4,-3.7']);
});

test('a row opens Hourly on its tab, and choosing an hour shows its sum', async () => {
  network().succeed(TWO_BEST_HOURS);
  await launch();
  await tap(/^AQI 58/);
  expect(app.getByRole('tab', { name: 'AQI' })).toBeSelected();
  expect(app.getAllByRole('radio')).toHaveLength(24);
  expect(shows('5 of 10 · Caution')).toBe(true);
  await tap('14:00, 40, Good, best hour', 'radio');
  expect([shows('14:00–15:00'), shows('Birch · Low'), shows('8 of 10 · Safe')]).toEqual([
    true,
    true,
    true,
  ]);
});

test('an Outlook card opens its day, and a day without pollen is qualified', async () => {
  network().succeed(replyWith((_, day) => (day === 4 ? NO_POLLEN_DATA : {})));
  await launch('/outlook');
  await tap(
    /^Score 10, Saturday, 10 May, Safe \(air only\), Worst allergen: No data, Partial data/,
  );
  expect([app.getPathnameWithParams(), shows('10 of 10 · Safe (air only)')]).toEqual([
    '/hourly?day=2025-05-10',
    true,
  ]);
});

test('sample mode says so, asks no server and keeps to keys of its own', async () => {
  process.env.EXPO_PUBLIC_FORECAST_URL = 'sample';
  const real = storedText('profile');
  phone().storage.disk.set('sample/allergy-forecast/profile', real);
  await launch('/insights');
  await tap('Load a sample diary');
  expect([shows('Sample data'), shows('Your symptoms follow birch'), network().requests]).toEqual([
    true,
    true,
    [],
  ]);
  expect([storedText('profile'), storedText('diary'), storedText('forecast')]).toEqual([
    real,
    undefined,
    undefined,
  ]);
});

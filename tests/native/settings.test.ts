import { expect, jest, test } from '@jest/globals';
import { GRASS_ONLY } from '../support/acceptance-data';
import { STOCKHOLM, TOKYO, UTRECHT, may } from '../support/stand-in';
import { profileWith } from '../support/stored';
import {
  app,
  launch,
  perform,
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

async function reachPlaceStep() {
  await launch();
  await tap('Birch', 'switch');
  await tap('Continue');
}

test('a link before onboarding leads to onboarding, which stores nothing until it ends', async () => {
  await launch('/insights');
  await tap('Birch', 'switch');
  await tap('Continue');
  await tap('Back');
  expect(app.getByRole('switch', { name: 'Birch' })).toBeChecked();
  expect([app.getPathname(), storedText('profile')]).toEqual(['/onboarding', undefined]);
});

test('with the device’s location, the first score takes four taps', async () => {
  phone().location.position = { lat: 52.0907, lon: 5.1214 };
  await reachPlaceStep();
  await tap('Use my location');
  await tap('Finish');
  expect(score()).toBe(10);
  expect(stored('profile')).toMatchObject({
    locationMode: 'device',
    notifyTime: '07:00',
    place: { name: 'Utrecht', lat: 52.1, lon: 5.1 },
  });
});

test('a position outside coverage is saved, and nothing is fetched', async () => {
  phone().location.position = TOKYO;
  await reachPlaceStep();
  await tap('Use my location');
  await tap('Finish');
  expect([shows("This area isn't covered yet"), phone().network.requests]).toEqual([true, []]);
  expect(stored('profile').place).toMatchObject({ name: 'Current location', region: null });
});

test('a denial is not asked again, and links to system settings', async () => {
  phone().location.answer = 'denied';
  await reachPlaceStep();
  await tap('Use my location');
  await tap('Use my location');
  await tap('Open system settings');
  expect([phone().location.prompts, phone().settingsOpened]).toEqual([1, 1]);
});

test('location that is off or hangs says why', async () => {
  phone().location.isOn = false;
  await reachPlaceStep();
  await tap('Use my location');
  expect(shows('Location is switched off on this device.')).toBe(true);
  phone().location.isOn = true;
  await tap('Use my location');
  await wait(10_000);
  expect(shows('Your position could not be found.')).toBe(true);
});

test('device mode renews the position on return and on a pull, without holding up the score', async () => {
  phone().location.status = 'granted';
  store({ profile: profileWith({ locationMode: 'device' }) });
  await launch();
  expect([shows('Utrecht'), score()]).toEqual([true, 10]);
  phone().location.position = STOCKHOLM;
  await returnAt(may(6, '09:05'));
  expect([shows('Stockholm'), stored('forecast').placeKey]).toEqual([true, '59.3,18.1']);
  phone().location.position = UTRECHT;
  await pull();
  expect(stored('forecast').placeKey).toBe('52.1,5.1');
  phone().location.status = 'denied';
  await pull();
  expect([shows('This is your last known place.'), phone().location.prompts]).toEqual([true, 0]);
});

test('an allergen change rescores from the cache, and the last one stays on', async () => {
  store({ profile: profileWith() });
  phone().network.succeed(GRASS_ONLY);
  await launch('/settings');
  await tap('Birch', 'switch');
  expect([shows(/at least one allergen/), stored('profile').allergens]).toEqual([true, ['birch']]);
  await tap('Grass', 'switch');
  await tap('Today', 'tab');
  expect([score(), phone().network.requests.length]).toEqual([2, 1]);
});

test('the theme applies at once, status bar included, and is there from the first frame', async () => {
  const barStyle = () =>
    app.UNSAFE_getByType(jest.requireActual('expo-status-bar').StatusBar).props.style;
  store({ profile: profileWith() });
  await launch('/settings');
  expect(barStyle()).toBe('dark');
  await tap('Dark', 'radio');
  expect(barStyle()).toBe('light');
  expect(app.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: '#E2E8F0' });
  let answer;
  const slowStorage = new Promise((resolve) => (answer = resolve));
  phone().storage.before = () => slowStorage;
  await launch();
  expect(app.queryAllByText(/./)).toEqual([]);
  await perform(answer);
  expect(barStyle()).toBe('light');
});
